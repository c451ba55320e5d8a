import type { ManualRecording } from '@/types/manualRecording';

import { getFirstRow, type SqlExecutor } from './database';

const SELECT_RECORDINGS = `
  SELECT id, serial, boot_id AS bootId, vehicle_id AS vehicleId, started_at_ms AS startedAtMs
  FROM manual_recordings`;

export function listManualRecordings(executor: SqlExecutor): Promise<ManualRecording[]> {
  return executor.getRows(`${SELECT_RECORDINGS} ORDER BY started_at_ms`);
}

export function findManualRecording(
  executor: SqlExecutor,
  recordingId: string,
): Promise<ManualRecording | null> {
  return getFirstRow(executor, `${SELECT_RECORDINGS} WHERE id = ?`, [recordingId]);
}

/** A `vehicleId` that is not in the garage is stored as null. */
export function insertManualRecording(
  executor: SqlExecutor,
  { id, serial, bootId, vehicleId, startedAtMs }: ManualRecording,
): Promise<void> {
  return executor.runStatement(
    `INSERT INTO manual_recordings (id, serial, boot_id, vehicle_id, started_at_ms)
    VALUES (?, ?, ?, (SELECT id FROM vehicles WHERE id = ?), ?)`,
    [id, serial, bootId, vehicleId, startedAtMs],
  );
}

export function deleteManualRecording(executor: SqlExecutor, recordingId: string): Promise<void> {
  return executor.runStatement('DELETE FROM manual_recordings WHERE id = ?', [recordingId]);
}
