import type { LoggerStatus, PairedLogger } from '@/types/logger';

import { getFirstRow, type SqlExecutor } from './database';

export async function findPairedLogger(executor: SqlExecutor): Promise<PairedLogger | null> {
  const row = await getFirstRow<{ deviceId: string; statusJson: string; lastSeenAtMs: number }>(
    executor,
    `SELECT device_id AS deviceId, status_json AS statusJson, last_seen_at_ms AS lastSeenAtMs
    FROM loggers WHERE is_paired`,
  );
  if (!row) return null;
  const status = JSON.parse(row.statusJson) as LoggerStatus;
  return { deviceId: row.deviceId, status, lastSeenAtMs: row.lastSeenAtMs };
}

export function upsertPairedLogger(executor: SqlExecutor, logger: PairedLogger): Promise<void> {
  return executor.runStatement(
    `INSERT INTO loggers (serial, device_id, is_paired, status_json, last_seen_at_ms)
    VALUES (?, ?, 1, ?, ?)
    ON CONFLICT (serial) DO UPDATE SET device_id = excluded.device_id, is_paired = 1,
      status_json = excluded.status_json, last_seen_at_ms = excluded.last_seen_at_ms`,
    [logger.status.serial, logger.deviceId, JSON.stringify(logger.status), logger.lastSeenAtMs],
  );
}

export function updateLoggerStatus(executor: SqlExecutor, logger: PairedLogger): Promise<void> {
  return executor.runStatement(
    'UPDATE loggers SET status_json = ?, last_seen_at_ms = ? WHERE serial = ?',
    [JSON.stringify(logger.status), logger.lastSeenAtMs, logger.status.serial],
  );
}

export function clearPairedLogger(executor: SqlExecutor): Promise<void> {
  return executor.runStatement('UPDATE loggers SET is_paired = 0');
}

export async function findLastSyncTime(
  executor: SqlExecutor,
  serial: string,
): Promise<number | null> {
  const row = await getFirstRow<{ lastSyncAtMs: number | null }>(
    executor,
    'SELECT last_sync_at_ms AS lastSyncAtMs FROM loggers WHERE serial = ?',
    [serial],
  );
  return row?.lastSyncAtMs ?? null;
}

export function updateLastSyncTime(
  executor: SqlExecutor,
  serial: string,
  lastSyncAtMs: number,
): Promise<void> {
  return executor.runStatement('UPDATE loggers SET last_sync_at_ms = ? WHERE serial = ?', [
    lastSyncAtMs,
    serial,
  ]);
}
