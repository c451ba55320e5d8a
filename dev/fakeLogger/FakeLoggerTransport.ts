import type {
  BluetoothState,
  DiscoveredLogger,
  LinkHandlers,
  LoggerLink,
  LoggerTransport,
  ScanHandlers,
} from '@/adapters/loggerTransport';
import { createLineDecoder } from '@/logger/lineCodec';
import { waitForDelay } from '@/utils/steps';

import { FAKE_SERIAL, type FakeLogger } from './FakeLogger';
import { SimulatedChannel } from './SimulatedChannel';

export const FAKE_DEVICE_ID = 'fake-logger';

const ADVERTISING_INTERVAL_MS = 500;

/** The second logger is someone else's: it advertises, and nobody confirms its bond. */
const ADVERTISEMENTS: DiscoveredLogger[] = [
  { deviceId: FAKE_DEVICE_ID, serial: FAKE_SERIAL, rssiDbm: -52 },
  { deviceId: 'other-logger', serial: 'KL-31882', rssiDbm: -86 },
];

export class FakeLoggerTransport implements LoggerTransport {
  constructor(private readonly logger: FakeLogger) {
    logger.settings.subscribe(() => {
      if (!this.isReachable()) logger.link?.drop();
    });
  }

  subscribeToBluetoothState(listener: (state: BluetoothState) => void): () => void {
    let state = this.getBluetoothState();
    listener(state);
    return this.logger.settings.subscribe(() => {
      if (state === this.getBluetoothState()) return;
      state = this.getBluetoothState();
      listener(state);
    });
  }

  async checkPermission(): Promise<boolean> {
    return this.logger.settings.getState().isPermissionGranted;
  }

  requestPermission(): Promise<boolean> {
    return this.checkPermission();
  }

  startScan({ onDiscover, onError }: ScanHandlers): () => void {
    const timer = setInterval(() => {
      if (this.logger.settings.getState().failsScans) onError(new Error('failsScans is set'));
      else if (this.isReachable())
        ADVERTISEMENTS.forEach((advertisement) => onDiscover(advertisement));
    }, ADVERTISING_INTERVAL_MS);
    return () => clearInterval(timer);
  }

  async connect(deviceId: string, handlers: LinkHandlers): Promise<LoggerLink> {
    const { settings } = this.logger;
    await waitForDelay(settings.getState().connectDelayMs);
    const isAccepted = deviceId === FAKE_DEVICE_ID && settings.getState().acceptsConnections;
    if (!isAccepted || !this.isReachable()) throw new Error(`Cannot connect to ${deviceId}`);
    this.logger.link?.drop();
    return this.openLink(handlers);
  }

  private openLink({ onData, onDisconnect }: LinkHandlers): LoggerLink {
    const { logger } = this;
    const toPhone = new SimulatedChannel(logger.settings, onData);
    const toLogger = new SimulatedChannel(
      logger.settings,
      createLineDecoder((line) => logger.handleLine(line)),
    );
    let isOpen = true;

    function closeLink(): void {
      if (!isOpen) return;
      isOpen = false;
      toPhone.close();
      toLogger.close();
      logger.setLink(null);
    }

    logger.setLink({
      sendBytes: (bytes, timeScale) => toPhone.sendBytes(bytes, timeScale),
      drop() {
        closeLink();
        onDisconnect();
      },
    });
    return {
      async writeBytes(bytes) {
        if (!isOpen) throw new Error(`Cannot write ${bytes.length} bytes to a closed link`);
        toLogger.sendBytes(bytes);
      },
      disconnect: async () => closeLink(),
    };
  }

  private getBluetoothState(): BluetoothState {
    const { isBluetoothSupported, isPermissionGranted, isBluetoothOn } =
      this.logger.settings.getState();
    if (!isBluetoothSupported) return 'unsupported';
    if (!isPermissionGranted) return 'unauthorized';
    return isBluetoothOn ? 'poweredOn' : 'poweredOff';
  }

  private isReachable(): boolean {
    const isPoweredOn = this.getBluetoothState() === 'poweredOn';
    return isPoweredOn && this.logger.settings.getState().isInRange && !this.logger.isBooting;
  }
}
