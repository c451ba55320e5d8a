import type { LoggerStatus } from '@/types/logger';

import { isLinkUp, type LoggerConnection } from '../logger/loggerConnection';

export const MIN_UPDATE_BATTERY_PCT = 30;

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
  if (!isLinkUp(connection.store.getState().state)) throw new UpdateRefusedError('notConnected');
  const status = await connection.sendRequest('getStatus', {});
  if (status.batteryPct < MIN_UPDATE_BATTERY_PCT) {
    throw new UpdateRefusedError('batteryLow', status.batteryPct);
  }
  if (isRecordingManually || status.recordingSid !== null) {
    throw new UpdateRefusedError('recording');
  }
  if (connection.store.getState().state === 'syncing') throw new UpdateRefusedError('syncing');
  return status;
}
