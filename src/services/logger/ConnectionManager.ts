import mitt from 'mitt';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { BluetoothState, LoggerTransport } from '@/adapters/loggerTransport';
import {
  clearPairedLogger,
  updateLoggerStatus,
  upsertPairedLogger,
} from '@/database/loggerRepository';
import { type ClientHandlers, LoggerClient } from '@/logger/LoggerClient';
import { LoggerError } from '@/logger/loggerErrors';
import type { ChunkMessage } from '@/logger/messages';
import type { LoggerStatus, PairedLogger } from '@/types/logger';
import type { Sample } from '@/types/recording';

import type { ServiceContext } from '../serviceContext';
import { BluetoothMonitor } from './BluetoothMonitor';
import { type DeviceEvent, getNextState } from './deviceStateMachine';
import {
  type ConnectionSnapshot,
  isLinkUp,
  type LoggerActivity,
  type LoggerConnection,
} from './loggerConnection';

const INITIAL_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 15_000;
/** Each database write refreshes every query on screen, so a changing status is not saved each time. */
const STATUS_SAVE_INTERVAL_MS = 60_000;

const ACTIVITY_EVENTS = { syncing: 'syncStarted', updating: 'updateStarted' } as const;

export class ConnectionManager implements LoggerConnection {
  readonly store: StoreApi<ConnectionSnapshot>;

  private readonly events = mitt<{ sample: Sample; chunk: ChunkMessage }>();
  private readonly bluetooth: BluetoothMonitor;
  /** Set from the start of a connection attempt until its link closes. */
  private client: LoggerClient | null = null;
  private activity: LoggerActivity | null = null;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private retryDelayMs = INITIAL_RETRY_DELAY_MS;
  private savedAtMs = 0;

  constructor(
    private readonly context: ServiceContext,
    private readonly transport: LoggerTransport,
    logger: PairedLogger | null,
  ) {
    this.store = createStore<ConnectionSnapshot>(() => ({
      state: logger ? 'disconnected' : 'unpaired',
      logger,
      bluetoothState: 'unknown',
    }));
    this.bluetooth = new BluetoothMonitor(transport, (state) => this.handleBluetoothState(state));
  }

  subscribeToSamples = (listener: (sample: Sample) => void): (() => void) => {
    this.events.on('sample', listener);
    return () => this.events.off('sample', listener);
  };

  subscribeToChunks = (listener: (chunk: ChunkMessage) => void): (() => void) => {
    this.events.on('chunk', listener);
    return () => this.events.off('chunk', listener);
  };

  sendRequest: LoggerConnection['sendRequest'] = async (command, parameters, options) => {
    if (!this.client || !isLinkUp(this.store.getState().state)) {
      throw new LoggerError('disconnected', `No link to send ${command}`);
    }
    return this.client.sendRequest(command, parameters, options);
  };

  acknowledgeChunk: LoggerConnection['acknowledgeChunk'] = (parameters) => {
    this.client?.acknowledgeChunk(parameters);
  };

  beginActivity = (activity: LoggerActivity): (() => void) => {
    const { state } = this.store.getState();
    if (state !== 'connected') throw new Error(`Cannot begin ${activity} in state ${state}`);
    this.activity = activity;
    this.dispatchEvents([ACTIVITY_EVENTS[activity]]);
    return () => {
      this.activity = null;
      this.dispatchEvents(['activityEnded']);
    };
  };

  requestBluetoothAccess = (): Promise<void> => this.bluetooth.requestAccess();

  pairLogger = async (deviceId: string): Promise<void> => {
    const { state } = this.store.getState();
    if (state !== 'unpaired') throw new Error(`Cannot pair ${deviceId} in state ${state}`);
    const client = this.createClient();
    try {
      const logger = await this.openLink(client, deviceId);
      await this.context.database.runTransaction(async (transaction) => {
        // A pairing whose link dropped during this write leaves its logger marked as paired.
        await clearPairedLogger(transaction);
        await upsertPairedLogger(transaction, logger);
      });
      this.establishLink(client, logger);
    } catch (error) {
      if (client === this.client) this.closeLink('pairingFailed');
      throw error;
    }
  };

  unpairLogger = async (): Promise<void> => {
    const isPaired = this.store.getState().logger !== null;
    // A pairing in progress stops first, so that it cannot store its logger afterwards.
    if (!isPaired) this.closeLink('loggerUnpaired');
    await clearPairedLogger(this.context.database);
    if (isPaired) this.closeLink('loggerUnpaired', { logger: null });
  };

  reconnectNow = (): void => {
    this.retryDelayMs = INITIAL_RETRY_DELAY_MS;
    void this.attemptReconnection();
  };

  /** For launch and foreground: the permission may have changed in the system settings. */
  async resumeConnection(): Promise<void> {
    if (this.store.getState().logger) this.bluetooth.startMonitoring();
    await this.bluetooth.refreshPermission();
    this.reconnectNow();
  }

  dispose(): void {
    this.bluetooth.dispose();
    this.closeLink('linkLost', { bluetoothState: 'unknown' });
  }

  private async attemptReconnection(): Promise<void> {
    const { state, logger, bluetoothState } = this.store.getState();
    if (state !== 'disconnected' || !logger || bluetoothState !== 'poweredOn') return;
    const client = this.createClient();
    const reachedLogger = await this.openLink(client, logger.deviceId).catch(() => null);
    if (client !== this.client) return;
    if (reachedLogger?.status.serial !== logger.status.serial) return this.handleLinkLoss();
    this.saveLogger(reachedLogger);
    this.establishLink(client, reachedLogger);
  }

  private createClient(): LoggerClient {
    clearTimeout(this.retryTimer);
    const client = new LoggerClient({
      onMessage: (message) => this.handleMessage(message),
      onDisconnect: () => this.handleLinkLoss(),
    });
    this.client = client;
    this.dispatchEvents(['connectionStarted']);
    return client;
  }

  private async openLink(client: LoggerClient, deviceId: string): Promise<PairedLogger> {
    await client.connect(this.transport, deviceId);
    const status = await client.sendRequest('getStatus', {});
    return { deviceId, status, lastSeenAtMs: Date.now() };
  }

  private establishLink(client: LoggerClient, logger: PairedLogger): void {
    if (client !== this.client) {
      throw new LoggerError('disconnected', `The link to ${logger.deviceId} closed while pairing`);
    }
    this.retryDelayMs = INITIAL_RETRY_DELAY_MS;
    const activityEvents = this.activity ? [ACTIVITY_EVENTS[this.activity]] : [];
    this.dispatchEvents(['linkEstablished', ...activityEvents], { logger });
  }

  private handleLinkLoss(): void {
    const { state, logger } = this.store.getState();
    if (!logger) return this.closeLink('pairingFailed');
    const lastSeenLogger = isLinkUp(state) ? { ...logger, lastSeenAtMs: Date.now() } : logger;
    if (isLinkUp(state)) this.saveLogger(lastSeenLogger);
    this.closeLink('linkLost', { logger: lastSeenLogger });
    this.retryTimer = setTimeout(() => void this.attemptReconnection(), this.retryDelayMs);
    this.retryDelayMs = Math.min(2 * this.retryDelayMs, MAX_RETRY_DELAY_MS);
  }

  private closeLink(event: DeviceEvent, changes?: Partial<ConnectionSnapshot>): void {
    clearTimeout(this.retryTimer);
    this.client?.close();
    this.client = null;
    this.dispatchEvents([event], changes);
  }

  private handleBluetoothState(bluetoothState: BluetoothState): void {
    this.store.setState({ bluetoothState });
    if (bluetoothState === 'poweredOn') this.reconnectNow();
    else if (this.client) this.handleLinkLoss();
  }

  private handleMessage(message: Parameters<ClientHandlers['onMessage']>[0]): void {
    const { state, logger } = this.store.getState();
    if (!logger || !isLinkUp(state)) return;
    if (message.type === 'chunk') return this.events.emit('chunk', message.chunk);
    if (message.type === 'status') return this.updateStatus(logger, message.status);
    if (message.batteryPct !== logger.status.batteryPct) {
      this.updateStatus(logger, { ...logger.status, batteryPct: message.batteryPct });
    }
    this.events.emit('sample', message.sample);
  }

  private updateStatus(previousLogger: PairedLogger, status: LoggerStatus): void {
    if (status.serial !== previousLogger.status.serial) return;
    const logger = { ...previousLogger, status, lastSeenAtMs: Date.now() };
    if (Date.now() - this.savedAtMs >= STATUS_SAVE_INTERVAL_MS) this.saveLogger(logger);
    this.store.setState({ logger });
  }

  private saveLogger(logger: PairedLogger): void {
    this.savedAtMs = Date.now();
    updateLoggerStatus(this.context.database, logger).catch(this.context.reportError);
  }

  /** Subscribers see only the state after the last event. */
  private dispatchEvents(events: DeviceEvent[], changes?: Partial<ConnectionSnapshot>): void {
    this.store.setState(({ state }) => ({ ...changes, state: events.reduce(getNextState, state) }));
  }
}
