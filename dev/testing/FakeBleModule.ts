import { fromByteArray, toByteArray } from 'base64-js';
import { DeviceEventEmitter } from 'react-native';

export const DEVICE_ID = 'C4:7F:51:00:20:17';

const DEFAULT_MTU = 23;
const OPERATION_CANCELLED = 2;
const DEVICE_NOT_CONNECTED = 205;

function createNativeError(errorCode: number): Error {
  return new Error(JSON.stringify({ errorCode }));
}

/**
 * The native half of react-native-ble-plx with one device in range. The library's own JavaScript
 * runs on top of it.
 */
export class FakeBleModule {
  readonly ScanEvent = 'ScanEvent';
  readonly ReadEvent = 'ReadEvent';
  readonly StateChangeEvent = 'StateChangeEvent';
  readonly DisconnectionEvent = 'DisconnectionEvent';

  /** The MTU that the device agrees to; null refuses the request. */
  supportedMtu: number | null = 247;
  isConnected = false;
  isScanning = false;
  /** The payloads of the writes without response. */
  packets: Uint8Array[] = [];

  private mtu = DEFAULT_MTU;
  private monitor: { transactionId: string; reject: (error: Error) => void } | null = null;

  addListener = jest.fn();
  removeListeners = jest.fn();
  createClient = jest.fn();
  state = jest.fn(async () => 'PoweredOn');
  isDeviceConnected = jest.fn(async () => this.isConnected);
  servicesForDevice = jest.fn(async () => []);
  requestConnectionPriorityForDevice = jest.fn(async () => this.getDevice());
  discoverAllServicesAndCharacteristicsForDevice = jest.fn(async () => this.getDevice());
  startDeviceScan = jest.fn(async () => void (this.isScanning = true));
  stopDeviceScan = jest.fn(async () => void (this.isScanning = false));

  connectToDevice = jest.fn(async () => {
    this.isConnected = true;
    this.mtu = DEFAULT_MTU;
    return this.getDevice();
  });

  /** Like Android 14, ignores the requested value. */
  requestMTUForDevice = jest.fn(async () => {
    if (this.supportedMtu === null) throw createNativeError(OPERATION_CANCELLED);
    this.mtu = this.supportedMtu;
    return this.getDevice();
  });

  cancelDeviceConnection = jest.fn(async () => {
    const device = this.getDevice();
    this.dropConnection();
    return device;
  });

  writeCharacteristicForDevice = jest.fn(
    async (...[, , , value, hasResponse]: [string, string, string, string, boolean]) => {
      this.getDevice();
      if (!hasResponse) this.packets.push(toByteArray(value));
      return {};
    },
  );

  monitorCharacteristicForDevice = jest.fn(
    (...[, , , transactionId]: string[]) =>
      new Promise((_resolve, reject) => (this.monitor = { transactionId: transactionId!, reject })),
  );

  cancelTransaction = jest.fn(async () => {
    this.monitor?.reject(createNativeError(OPERATION_CANCELLED));
  });

  sendAdvertisement(localName: string | null, rssi: number): void {
    DeviceEventEmitter.emit(this.ScanEvent, [null, { id: DEVICE_ID, localName, rssi }]);
  }

  sendNotification(bytes: Uint8Array): void {
    const characteristic = { value: fromByteArray(bytes) };
    DeviceEventEmitter.emit(this.ReadEvent, [null, characteristic, this.monitor?.transactionId]);
  }

  /** Like the library, fails the monitor and reports the disconnection with a null error. */
  dropConnection(): void {
    this.isConnected = false;
    this.monitor?.reject(createNativeError(DEVICE_NOT_CONNECTED));
    DeviceEventEmitter.emit(this.DisconnectionEvent, [null, { id: DEVICE_ID }]);
  }

  private getDevice(): { id: string; mtu: number } {
    if (!this.isConnected) throw createNativeError(DEVICE_NOT_CONNECTED);
    return { id: DEVICE_ID, mtu: this.mtu };
  }
}
