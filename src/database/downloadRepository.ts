import type { Download } from '@/types/logger';

import { getFirstRow, type SqlExecutor } from './database';

const SELECT_DOWNLOADS = `
  SELECT id, serial, sid, crc32, boot_id AS bootId, started_at_ms AS startedAtMs,
    size_bytes AS sizeBytes, chunk_size_bytes AS chunkSizeBytes, vehicle_id AS vehicleId, state,
    session_id AS sessionId
  FROM downloads`;

export function findDownload(executor: SqlExecutor, downloadId: number): Promise<Download | null> {
  return getFirstRow(executor, `${SELECT_DOWNLOADS} WHERE id = ?`, [downloadId]);
}

export function listLoggerDownloads(executor: SqlExecutor, serial: string): Promise<Download[]> {
  return executor.getRows(`${SELECT_DOWNLOADS} WHERE serial = ? ORDER BY sid`, [serial]);
}

/** Newest first. A complete download needs no logger, so it is listed after an unpair too. */
export function listUnfinishedDownloads(executor: SqlExecutor): Promise<Download[]> {
  return executor.getRows(
    `${SELECT_DOWNLOADS}
    WHERE state = 'downloaded'
      OR (state = 'pending' AND serial IN (SELECT serial FROM loggers WHERE is_paired))
    ORDER BY sid DESC`,
  );
}

/** A `vehicleId` that is not in the garage is stored as null. */
export function insertDownload(
  executor: SqlExecutor,
  download: Omit<Download, 'id' | 'state' | 'sessionId'>,
): Promise<void> {
  const { serial, sid, crc32, bootId, startedAtMs, sizeBytes, chunkSizeBytes } = download;
  return executor.runStatement(
    `INSERT OR IGNORE INTO downloads
      (serial, sid, crc32, boot_id, started_at_ms, size_bytes, chunk_size_bytes, vehicle_id)
    VALUES (?, ?, ?, ?, ?, ?, ?, (SELECT id FROM vehicles WHERE id = ?))`,
    [serial, sid, crc32, bootId, startedAtMs, sizeBytes, chunkSizeBytes, download.vehicleId],
  );
}

export function updateDownloadState(
  executor: SqlExecutor,
  downloadId: number,
  state: Download['state'],
): Promise<void> {
  return executor.runStatement('UPDATE downloads SET state = ? WHERE id = ?', [state, downloadId]);
}

export function markDownloadImported(
  executor: SqlExecutor,
  downloadId: number,
  sessionId: string,
): Promise<void> {
  return executor.runStatement(
    `UPDATE downloads SET state = 'imported', session_id = ? WHERE id = ?`,
    [sessionId, downloadId],
  );
}

/** Does nothing when the stored state is no longer `state`, as after a concurrent import. */
export function requeueDownload(executor: SqlExecutor, { id, state }: Download): Promise<void> {
  return executor.runStatement(
    `UPDATE downloads SET state = 'pending' WHERE id = ? AND state = ?`,
    [id, state],
  );
}

export function moveSessionDownloads(
  executor: SqlExecutor,
  fromSessionId: string,
  toSessionId: string,
): Promise<void> {
  return executor.runStatement('UPDATE downloads SET session_id = ? WHERE session_id = ?', [
    toSessionId,
    fromSessionId,
  ]);
}

export function updateDownloadVehicles(
  executor: SqlExecutor,
  downloadIds: number[],
  vehicleId: string,
): Promise<void> {
  return executor.runStatement(
    'UPDATE downloads SET vehicle_id = ? WHERE id IN (SELECT value FROM json_each(?))',
    [vehicleId, JSON.stringify(downloadIds)],
  );
}

export function deleteDownload(executor: SqlExecutor, downloadId: number): Promise<void> {
  return executor.runStatement('DELETE FROM downloads WHERE id = ?', [downloadId]);
}
