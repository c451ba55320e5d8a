import type { StoreApi } from 'zustand/vanilla';

import type { BluetoothState } from '@/adapters/loggerTransport';
import type { LoggerClient } from '@/logger/LoggerClient';
import type { ChunkMessage } from '@/logger/messages';
import type { DeviceState, PairedLogger } from '@/types/logger';
import type { Sample } from '@/types/recording';

export interface ConnectionSnapshot {
  state: DeviceState;
  /** Null until a pairing has succeeded. */
  logger: PairedLogger | null;
  /** 'unknown' until a logger is paired or the user starts a scan. */
  bluetoothState: BluetoothState;
}

export type LoggerActivity = 'syncing' | 'updating';

/** The link to the paired logger, kept up across drops. */
export interface LoggerConnection {
  store: StoreApi<ConnectionSnapshot>;
  /** Each subscription returns its unsubscribe function, and outlives reconnections. */
  subscribeToSamples(listener: (sample: Sample) => void): () => void;
  subscribeToChunks(listener: (chunk: ChunkMessage) => void): () => void;
  /** Rejects with a `LoggerError`. `getStatus` also updates the store. */
  sendRequest: LoggerClient['sendRequest'];
  acknowledgeChunk: LoggerClient['acknowledgeChunk'];
  /**
   * Shows `activity` as the state whenever the link is up, until the returned function is called.
   * Throws unless the state is 'connected'.
   */
  beginActivity(activity: LoggerActivity): () => void;
  /** Prompts for the permission if needed, and starts following the Bluetooth state. */
  requestBluetoothAccess(): Promise<void>;
  /** Rejects when the connection fails; the state is then 'unpaired' again. */
  pairLogger(deviceId: string): Promise<void>;
  /** Also cancels a pairing in progress. */
  unpairLogger(): Promise<void>;
  /** Tries at once and resets the backoff; does nothing unless the state is 'disconnected'. */
  reconnectNow(): void;
}

export function isLinkUp(state: DeviceState): boolean {
  return state === 'connected' || state === 'syncing' || state === 'updating';
}
