import type * as FakeBle from '@dev/testing/FakeBleModule';
import type * as ReactNative from 'react-native';

import type * as BleTransport from './createBleTransport';
import { UART_SERVICE_UUID } from './uartService';

/** Loads the library afresh, because it keeps its native module and manager in module state. */
function setUpTransport(platform: 'android' | 'ios' = 'android') {
  jest.resetModules();
  const { NativeModules, PermissionsAndroid, Platform } =
    jest.requireActual<typeof ReactNative>('react-native');
  const { FakeBleModule, DEVICE_ID } = jest.requireActual<typeof FakeBle>(
    '@dev/testing/FakeBleModule',
  );
  const nativeModule = new FakeBleModule();
  NativeModules.BlePlx = nativeModule;
  Platform.OS = platform;
  const transport = jest
    .requireActual<typeof BleTransport>('./createBleTransport')
    .createBleTransport();
  const handlers = { onData: jest.fn(), onDisconnect: jest.fn() };
  const connectLogger = () => transport.connect(DEVICE_ID, handlers);
  return { transport, nativeModule, handlers, connectLogger, PermissionsAndroid, DEVICE_ID };
}

function flushPromises() {
  return new Promise(setImmediate);
}

describe('writing', () => {
  it.each([
    [23, Array(25).fill(20)],
    [185, [182, 182, 136]],
    [247, [244, 244, 12]],
  ])('splits 500 bytes to fit an MTU of %i', async (mtu, expectedSizes) => {
    const { nativeModule, connectLogger } = setUpTransport();
    nativeModule.supportedMtu = mtu;
    const link = await connectLogger();

    await link.writeBytes(new Uint8Array(500));

    expect(nativeModule.packets.map((packet) => packet.length)).toEqual(expectedSizes);
  });

  it('writes at most 512 bytes at an MTU of 517', async () => {
    const { nativeModule, connectLogger } = setUpTransport();
    nativeModule.supportedMtu = 517;
    const link = await connectLogger();

    await link.writeBytes(new Uint8Array(600));

    expect(nativeModule.packets.map((packet) => packet.length)).toEqual([512, 88]);
  });

  it('keeps the default MTU when the request fails', async () => {
    const { nativeModule, connectLogger } = setUpTransport();
    nativeModule.supportedMtu = null;
    const link = await connectLogger();

    await link.writeBytes(new Uint8Array(30));

    expect(nativeModule.packets.map((packet) => packet.length)).toEqual([20, 10]);
  });

  it('does not interleave concurrent writes', async () => {
    const { nativeModule, connectLogger } = setUpTransport();
    const link = await connectLogger();

    await Promise.all([1, 2].map((value) => link.writeBytes(new Uint8Array(300).fill(value))));

    expect(nativeModule.packets.map((packet) => packet[0])).toEqual([1, 1, 2, 2]);
  });

  it('refuses a write on a link that a newer one replaced', async () => {
    const { nativeModule, connectLogger } = setUpTransport();
    const droppedLink = await connectLogger();
    nativeModule.dropConnection();
    await connectLogger();

    await expect(droppedLink.writeBytes(Uint8Array.of(1))).rejects.toThrow('closed');
  });
});

describe('connecting', () => {
  it('passes a timeout on iOS', async () => {
    const { nativeModule, connectLogger, DEVICE_ID } = setUpTransport('ios');

    await connectLogger();

    expect(nativeModule.connectToDevice).toHaveBeenCalledWith(DEVICE_ID, { timeout: 10_000 });
  });

  it('discovers the services on every connection', async () => {
    const { nativeModule, connectLogger } = setUpTransport();

    await (await connectLogger()).disconnect();
    await connectLogger();

    expect(nativeModule.discoverAllServicesAndCharacteristicsForDevice).toHaveBeenCalledTimes(2);
  });

  it('releases the connection when bonding is refused', async () => {
    const { nativeModule, connectLogger } = setUpTransport();
    nativeModule.writeCharacteristicForDevice.mockRejectedValue(new Error('{"errorCode":401}'));

    await expect(connectLogger()).rejects.toMatchObject({ errorCode: 401 });

    expect(nativeModule.isConnected).toBe(false);
  });

  it('delivers each notification as bytes', async () => {
    const { nativeModule, handlers, connectLogger } = setUpTransport();
    await connectLogger();

    nativeModule.sendNotification(Uint8Array.of(123, 34, 255));

    expect([...handlers.onData.mock.lastCall[0]]).toEqual([123, 34, 255]);
  });
});

describe('disconnecting', () => {
  it('reports a drop once', async () => {
    const { nativeModule, handlers, connectLogger } = setUpTransport();
    await connectLogger();

    nativeModule.dropConnection();
    await flushPromises();

    expect(handlers.onDisconnect).toHaveBeenCalledTimes(1);
  });

  it('reports neither an intended disconnection nor its cancelled subscription', async () => {
    const { handlers, connectLogger } = setUpTransport();
    const link = await connectLogger();

    await link.disconnect();
    await flushPromises();

    expect(handlers.onDisconnect).not.toHaveBeenCalled();
  });

  it('tears down only once', async () => {
    const { nativeModule, connectLogger } = setUpTransport();
    const link = await connectLogger();

    await Promise.all([link.disconnect(), link.disconnect()]);

    expect(nativeModule.cancelDeviceConnection).toHaveBeenCalledTimes(1);
  });
});

describe('scanning', () => {
  const createScanHandlers = () => ({ onDiscover: jest.fn(), onError: jest.fn() });

  it('filters by the UART service', () => {
    const { transport, nativeModule } = setUpTransport();

    transport.startScan(createScanHandlers());

    expect(nativeModule.startDeviceScan).toHaveBeenCalledWith(
      [UART_SERVICE_UUID],
      expect.anything(),
    );
  });

  it('reports the advertisements that carry a serial', () => {
    const { transport, nativeModule, DEVICE_ID } = setUpTransport();
    const scanHandlers = createScanHandlers();
    transport.startScan(scanHandlers);

    nativeModule.sendAdvertisement(null, -70);
    nativeModule.sendAdvertisement('KL-20417', -55);

    expect(scanHandlers.onDiscover.mock.calls).toEqual([
      [{ deviceId: DEVICE_ID, serial: 'KL-20417', rssiDbm: -55 }],
    ]);
  });

  it('runs one scan at a time', () => {
    const { transport, nativeModule } = setUpTransport();
    const replacedHandlers = createScanHandlers();
    transport.startScan(replacedHandlers);

    transport.startScan(createScanHandlers());
    nativeModule.sendAdvertisement('KL-20417', -55);

    expect(replacedHandlers.onDiscover).not.toHaveBeenCalled();
  });

  it('stops scanning to connect', async () => {
    const { transport, nativeModule, connectLogger } = setUpTransport();
    transport.startScan(createScanHandlers());

    await connectLogger();

    expect(nativeModule.isScanning).toBe(false);
  });
});

describe('permission', () => {
  it('asks Android for scanning and connecting, and not for location', async () => {
    const { transport, PermissionsAndroid } = setUpTransport();
    const request = jest
      .spyOn(PermissionsAndroid, 'requestMultiple')
      .mockResolvedValue({} as never);

    await transport.requestPermission();

    expect(request).toHaveBeenCalledWith([
      'android.permission.BLUETOOTH_SCAN',
      'android.permission.BLUETOOTH_CONNECT',
    ]);
  });

  it('is missing when Android grants only one of the two', async () => {
    const { transport, PermissionsAndroid } = setUpTransport();
    jest.spyOn(PermissionsAndroid, 'check').mockResolvedValueOnce(true).mockResolvedValue(false);

    expect(await transport.checkPermission()).toBe(false);
  });

  it('does not prompt on iOS before Bluetooth is used', async () => {
    const { transport, nativeModule } = setUpTransport('ios');

    await transport.checkPermission();

    expect(nativeModule.createClient).not.toHaveBeenCalled();
  });

  it('reports the unauthorized state of iOS', async () => {
    const { transport, nativeModule } = setUpTransport('ios');
    nativeModule.state.mockResolvedValue('Unauthorized');
    const listener = jest.fn();

    transport.subscribeToBluetoothState(listener);
    await flushPromises();

    expect(listener).toHaveBeenCalledWith('unauthorized');
  });
});
