import { Mutex } from 'async-mutex';
import { fromByteArray, toByteArray } from 'base64-js';
import { Platform } from 'react-native';
import { type BleManager, ConnectionPriority, type Subscription } from 'react-native-ble-plx';

import type { LinkHandlers, LoggerLink } from '../../loggerTransport';
import {
  NOTIFY_CHARACTERISTIC_UUID,
  UART_SERVICE_UUID,
  WRITE_CHARACTERISTIC_UUID,
} from './uartService';

/** Without a timeout, iOS waits for an absent device forever. */
const CONNECTION_TIMEOUT_MS = 10_000;
const REQUESTED_MTU = 247;
const ATT_HEADER_BYTES = 3;
/** Android 14 asks for an MTU of 517 whatever the app requests, and then refuses a longer write. */
const MAX_ATTRIBUTE_BYTES = 512;
const EMPTY_LINE_BASE64 = fromByteArray(Uint8Array.of(0x0a));

/** One connection to a logger, from `open` until it drops or `disconnect` is called. */
export class BleLink implements LoggerLink {
  private readonly writeMutex = new Mutex();
  private subscriptions: Subscription[] = [];
  private state: 'opening' | 'open' | 'closed' = 'opening';
  private packetSizeBytes = 0;

  constructor(
    private readonly manager: BleManager,
    private readonly deviceId: string,
    private readonly handlers: LinkHandlers,
  ) {}

  async open(): Promise<void> {
    const { manager, deviceId } = this;
    try {
      await manager.connectToDevice(deviceId, { timeout: CONNECTION_TIMEOUT_MS });
      this.subscriptions.push(manager.onDeviceDisconnected(deviceId, () => this.handleDrop()));
      if (Platform.OS === 'android') await this.requestFastLink();
      const { mtu } = await manager.discoverAllServicesAndCharacteristicsForDevice(deviceId);
      this.packetSizeBytes = Math.min(mtu - ATT_HEADER_BYTES, MAX_ATTRIBUTE_BYTES);
      await this.waitForBond();
      if (this.state === 'closed') throw new Error(`Device ${deviceId} dropped while connecting`);
      this.monitorNotifications();
      this.state = 'open';
    } catch (error) {
      await this.disconnect();
      throw error;
    }
  }

  writeBytes(bytes: Uint8Array): Promise<void> {
    return this.writeMutex.runExclusive(async () => {
      for (let offset = 0; offset < bytes.length; offset += this.packetSizeBytes) {
        // The device id may belong to a newer link by now.
        if (this.state !== 'open') throw new Error(`The link to device ${this.deviceId} is closed`);
        await this.manager.writeCharacteristicWithoutResponseForDevice(
          this.deviceId,
          UART_SERVICE_UUID,
          WRITE_CHARACTERISTIC_UUID,
          fromByteArray(bytes.subarray(offset, offset + this.packetSizeBytes)),
        );
      }
    });
  }

  async disconnect(): Promise<void> {
    if (this.state === 'closed') return;
    this.state = 'closed';
    this.subscriptions.forEach((subscription) => subscription.remove());
    // Rejects when the device is already disconnected.
    await this.manager.cancelDeviceConnection(this.deviceId).catch(() => undefined);
  }

  /** iOS negotiates both by itself. Either request may be refused, which only slows the link. */
  private async requestFastLink(): Promise<void> {
    const { manager, deviceId } = this;
    await manager.requestMTUForDevice(deviceId, REQUESTED_MTU).catch(() => undefined);
    await manager
      .requestConnectionPriorityForDevice(deviceId, ConnectionPriority.High)
      .catch(() => undefined);
  }

  /** An acknowledged write to the protected characteristic completes only once the phone is bonded. */
  private async waitForBond(): Promise<void> {
    await this.manager.writeCharacteristicWithResponseForDevice(
      this.deviceId,
      UART_SERVICE_UUID,
      WRITE_CHARACTERISTIC_UUID,
      EMPTY_LINE_BASE64,
    );
  }

  private monitorNotifications(): void {
    const subscription = this.manager.monitorCharacteristicForDevice(
      this.deviceId,
      UART_SERVICE_UUID,
      NOTIFY_CHARACTERISTIC_UUID,
      (error, characteristic) => {
        if (error) this.handleDrop();
        else if (characteristic?.value && this.state === 'open') {
          this.handlers.onData(toByteArray(characteristic.value));
        }
      },
    );
    this.subscriptions.push(subscription);
  }

  /** The library reports an intended disconnection as it does a drop, so `state` tells them apart. */
  private handleDrop(): void {
    const wasOpen = this.state === 'open';
    void this.disconnect();
    if (wasOpen) this.handlers.onDisconnect();
  }
}
