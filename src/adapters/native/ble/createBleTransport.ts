import { PermissionsAndroid, Platform } from 'react-native';
import { BleManager, ScanMode, State } from 'react-native-ble-plx';

import type { BluetoothState, LoggerTransport } from '../../loggerTransport';
import { BleLink } from './BleLink';
import { UART_SERVICE_UUID } from './uartService';

const BLUETOOTH_STATES: Record<State, BluetoothState> = {
  [State.Unknown]: 'unknown',
  [State.Resetting]: 'unknown',
  [State.Unsupported]: 'unsupported',
  [State.Unauthorized]: 'unauthorized',
  [State.PoweredOff]: 'poweredOff',
  [State.PoweredOn]: 'poweredOn',
};

const ANDROID_PERMISSIONS = [
  'android.permission.BLUETOOTH_SCAN',
  'android.permission.BLUETOOTH_CONNECT',
] as const;

/** iOS reports a missing permission as the state 'unauthorized' instead. */
async function checkPermission(): Promise<boolean> {
  if (Platform.OS !== 'android') return true;
  const results = ANDROID_PERMISSIONS.map((permission) => PermissionsAndroid.check(permission));
  return (await Promise.all(results)).every(Boolean);
}

async function requestPermission(): Promise<boolean> {
  if (Platform.OS !== 'android') return true;
  const results = await PermissionsAndroid.requestMultiple([...ANDROID_PERMISSIONS]);
  return ANDROID_PERMISSIONS.every((permission) => results[permission] === 'granted');
}

export function createBleTransport(): LoggerTransport {
  let manager: BleManager | undefined;
  let stopActiveScan: (() => void) | null = null;

  /** Creating the manager shows the permission prompt on iOS, so it waits for its first use. */
  function getManager(): BleManager {
    return (manager ??= new BleManager());
  }

  return {
    checkPermission,
    requestPermission,

    subscribeToBluetoothState(listener) {
      const subscription = getManager().onStateChange(
        (state) => listener(BLUETOOTH_STATES[state]),
        true,
      );
      return () => subscription.remove();
    },

    startScan({ onDiscover, onError }) {
      stopActiveScan?.();
      const options = { scanMode: ScanMode.LowLatency };
      getManager()
        .startDeviceScan([UART_SERVICE_UUID], options, (error, device) => {
          if (error) onError(error);
          // `name` may be cached by the system; `localName` is what the logger advertises.
          else if (device?.localName && device.rssi !== null) {
            onDiscover({ deviceId: device.id, serial: device.localName, rssiDbm: device.rssi });
          }
        })
        .catch(onError);

      function stopScan(): void {
        if (stopActiveScan !== stopScan) return;
        stopActiveScan = null;
        getManager().stopDeviceScan().catch(onError);
      }
      stopActiveScan = stopScan;
      return stopScan;
    },

    async connect(deviceId, handlers) {
      stopActiveScan?.();
      const link = new BleLink(getManager(), deviceId, handlers);
      await link.open();
      return link;
    },
  };
}
