import type {
  AccelerationBest,
  AccelerationRun,
  AccelerationRunSummary,
  AccelerationTest,
  RunPoint,
} from '@/types/acceleration';

import { getFirstRow, type SqlExecutor } from './database';

const SUMMARY_COLUMNS = `
  id, vehicle_id AS vehicleId, test, result_ms AS resultMs, trap_kmh AS trapKmh,
  distance_m AS distanceM, peak_g AS peakG, invalid_reason AS invalidReason, note,
  created_at_ms AS createdAtMs`;

/** Newest first. */
export function listAccelerationRuns(
  executor: SqlExecutor,
  vehicleId: string,
  test: AccelerationTest,
): Promise<AccelerationRunSummary[]> {
  return executor.getRows(
    `SELECT ${SUMMARY_COLUMNS} FROM acceleration_runs WHERE vehicle_id = ? AND test = ?
    ORDER BY created_at_ms DESC, rowid DESC`,
    [vehicleId, test],
  );
}

export async function findAccelerationRun(
  executor: SqlExecutor,
  runId: string,
): Promise<AccelerationRun | null> {
  const row = await getFirstRow<AccelerationRunSummary & { traceJson: string }>(
    executor,
    `SELECT ${SUMMARY_COLUMNS}, trace_json AS traceJson FROM acceleration_runs WHERE id = ?`,
    [runId],
  );
  if (!row) return null;
  const { traceJson, ...summary } = row;
  return { ...summary, trace: JSON.parse(traceJson) as RunPoint[] };
}

/** Returns the best valid result of each vehicle in each test that it has run. */
export function listAccelerationBests(executor: SqlExecutor): Promise<AccelerationBest[]> {
  return executor.getRows(
    `SELECT vehicle_id AS vehicleId, test, MIN(result_ms) AS resultMs FROM acceleration_runs
    WHERE invalid_reason IS NULL GROUP BY vehicle_id, test ORDER BY MIN(result_ms)`,
  );
}

export function insertAccelerationRun(executor: SqlExecutor, run: AccelerationRun): Promise<void> {
  return executor.runStatement(
    `INSERT INTO acceleration_runs (id, vehicle_id, test, result_ms, trap_kmh, distance_m, peak_g,
      invalid_reason, trace_json, note, created_at_ms)
    VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`,
    [
      run.id,
      run.vehicleId,
      run.test,
      run.resultMs,
      run.trapKmh,
      run.distanceM,
      run.peakG,
      run.invalidReason,
      JSON.stringify(run.trace),
      run.note,
      run.createdAtMs,
    ],
  );
}

export function updateAccelerationRunNote(
  executor: SqlExecutor,
  runId: string,
  note: string,
): Promise<void> {
  return executor.runStatement('UPDATE acceleration_runs SET note = ? WHERE id = ?', [note, runId]);
}

export function deleteAccelerationRun(executor: SqlExecutor, runId: string): Promise<void> {
  return executor.runStatement('DELETE FROM acceleration_runs WHERE id = ?', [runId]);
}
