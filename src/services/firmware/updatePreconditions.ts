import type { LoggerStatus } from '@/types/logger';

import { isLinkUp, type LoggerConnection } from '../logger/loggerConnection';
import { pollForResult } from './pollForResult';

export const MIN_UPDATE_BATTERY_PCT = 30;
/** Every new link starts a sync, which ends within this time when there is nothing to download. */
const SYNC_WAIT_TIMEOUT_MS = 3000;

export class UpdateRefusedError extends Error {
  constructor(
    readonly code: 'notConnected' | 'recording' | 'syncing' | 'batteryLow',
    readonly batteryPct: number | null = null,
  ) {
    super(`Firmware update refused with code ${code}`);
    this.name = 'UpdateRefusedError';
  }
}

/** Reads the status afresh, and returns it when the logger can take an update now. */
export async function fetchStatusForUpdate(
  connection: LoggerConnection,
  isRecordingManually: boolean,
): Promise<LoggerStatus> {
  const isSyncIdle = (): boolean => connection.store.getState().state !== 'syncing';
  if (!isSyncIdle()) await pollForResult(isSyncIdle, SYNC_WAIT_TIMEOUT_MS);
  if (!isLinkUp(connection.store.getState().state)) throw new UpdateRefusedError('notConnected');
  const status = await connection.sendRequest('getStatus', {});
  if (status.batteryPct < MIN_UPDATE_BATTERY_PCT) {
    throw new UpdateRefusedError('batteryLow', status.batteryPct);
  }
  if (isRecordingManually || status.recordingSid !== null) {
    throw new UpdateRefusedError('recording');
  }
  if (!isSyncIdle()) throw new UpdateRefusedError('syncing');
  return status;
}
