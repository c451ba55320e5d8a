import type { Lap, LapSummary } from '@/types/session';

import { getFirstRow, type SqlExecutor } from './database';

interface LapRow extends Omit<Lap, 'sectorTimesMs' | 'measurements'> {
  sectorTimesJson: string;
  measurementsJson: string;
}

/** Selects sessions on one track. An absent property selects all of them. */
export interface BestLapFilter {
  trackId: string;
  vehicleId?: string;
  sessionId?: string;
  startedBeforeMs?: number;
  minSampleRateHz?: number;
}

/** Each statement is a call to the native module, so a re-analysis inserts laps in batches. */
const LAPS_PER_INSERT = 50;

const SUMMARY_COLUMNS = `laps.id, session_id AS sessionId, number, time_ms AS timeMs,
  invalid_reason AS invalidReason`;

const SELECT_LAPS = `
  SELECT ${SUMMARY_COLUMNS}, detected_invalid_reason AS detectedInvalidReason,
    start_time_ms AS startTimeMs, start_index AS startIndex, end_index AS endIndex,
    sector_times_json AS sectorTimesJson, measurements_json AS measurementsJson
  FROM laps`;

export async function findLap(executor: SqlExecutor, lapId: string): Promise<Lap | null> {
  const row = await getFirstRow<LapRow>(executor, `${SELECT_LAPS} WHERE id = ?`, [lapId]);
  return row && parseLapRow(row);
}

export async function listSessionLaps(executor: SqlExecutor, sessionId: string): Promise<Lap[]> {
  const rows = await executor.getRows<LapRow>(
    `${SELECT_LAPS} WHERE session_id = ? ORDER BY number`,
    [sessionId],
  );
  return rows.map(parseLapRow);
}

/** Returns the newest session's laps first, each session's in the order driven. */
export function listLapSummaries(
  executor: SqlExecutor,
  sessionIds: string[],
): Promise<LapSummary[]> {
  return executor.getRows(
    `SELECT ${SUMMARY_COLUMNS}, vehicle_id AS vehicleId, started_at_ms AS startedAtMs
    FROM sessions JOIN laps ON session_id = sessions.id
    WHERE sessions.id IN (SELECT value FROM json_each(?))
    ORDER BY started_at_ms DESC, session_id, number`,
    [JSON.stringify(sessionIds)],
  );
}

/** Returns the fastest valid lap; of equal laps, the one driven first. */
export async function findFastestLap(
  executor: SqlExecutor,
  filter: BestLapFilter,
): Promise<Lap | null> {
  const row = await getFirstRow<LapRow>(
    executor,
    `${SELECT_LAPS} WHERE rowid = (
      SELECT laps.rowid FROM sessions JOIN laps ON session_id = sessions.id
      WHERE track_id = ?1 AND invalid_reason IS NULL
        AND (?2 IS NULL OR vehicle_id = ?2)
        AND (?3 IS NULL OR sessions.id = ?3)
        AND (?4 IS NULL OR started_at_ms < ?4)
        AND (?5 IS NULL OR sample_rate_hz >= ?5)
      ORDER BY time_ms, started_at_ms, sessions.rowid, laps.rowid LIMIT 1)`,
    [
      filter.trackId,
      filter.vehicleId ?? null,
      filter.sessionId ?? null,
      filter.startedBeforeMs ?? null,
      filter.minSampleRateHz ?? null,
    ],
  );
  return row && parseLapRow(row);
}

/** `laps` must be in the order driven. */
export async function insertLaps(executor: SqlExecutor, laps: readonly Lap[]): Promise<void> {
  for (let startIndex = 0; startIndex < laps.length; startIndex += LAPS_PER_INSERT) {
    const batch = laps.slice(startIndex, startIndex + LAPS_PER_INSERT);
    await executor.runStatement(
      `INSERT INTO laps (id, session_id, number, time_ms, invalid_reason, detected_invalid_reason,
        start_time_ms, start_index, end_index, sector_times_json, measurements_json)
      VALUES ${batch.map(() => '(?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)').join(', ')}`,
      batch.flatMap((lap) => [
        lap.id,
        lap.sessionId,
        lap.number,
        lap.timeMs,
        lap.invalidReason,
        lap.detectedInvalidReason,
        lap.startTimeMs,
        lap.startIndex,
        lap.endIndex,
        JSON.stringify(lap.sectorTimesMs),
        JSON.stringify(lap.measurements),
      ]),
    );
  }
}

export function updateLapValidity(
  executor: SqlExecutor,
  lapId: string,
  invalidReason: Lap['invalidReason'],
): Promise<void> {
  return executor.runStatement('UPDATE laps SET invalid_reason = ? WHERE id = ?', [
    invalidReason,
    lapId,
  ]);
}

export function deleteSessionLaps(executor: SqlExecutor, sessionId: string): Promise<void> {
  return executor.runStatement('DELETE FROM laps WHERE session_id = ?', [sessionId]);
}

function parseLapRow({ sectorTimesJson, measurementsJson, ...columns }: LapRow): Lap {
  return {
    ...columns,
    sectorTimesMs: JSON.parse(sectorTimesJson),
    measurements: JSON.parse(measurementsJson),
  };
}
