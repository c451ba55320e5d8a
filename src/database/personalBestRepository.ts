import type { Lap, PersonalBest } from '@/types/session';

import type { SqlExecutor } from './database';
import { findFastestLap } from './lapRepository';
import { listTrackSummaries } from './trackRepository';

interface PersonalBestRow extends Omit<PersonalBest, 'track'> {
  trackId: string;
}

/** Only own sessions have a vehicle, so a received lap is never a personal best. */
export function findPersonalBestLap(
  executor: SqlExecutor,
  trackId: string,
  vehicleId: string,
  minSampleRateHz?: number,
): Promise<Lap | null> {
  return findFastestLap(executor, { trackId, vehicleId, minSampleRateHz });
}

/** Returns one entry per track and vehicle, the most recently set first. */
export async function listPersonalBests(executor: SqlExecutor): Promise<PersonalBest[]> {
  const rows = await executor.getRows<PersonalBestRow>(
    `WITH session_bests AS (
      SELECT rowid AS position, id, track_id, vehicle_id, vehicle_name_snapshot,
        vehicle_type_snapshot, started_at_ms,
        (SELECT MIN(time_ms) FROM laps WHERE session_id = sessions.id AND invalid_reason IS NULL)
          AS time_ms
      FROM sessions WHERE vehicle_id IS NOT NULL
    ), ranked_bests AS (
      SELECT *, ROW_NUMBER() OVER (
        PARTITION BY track_id, vehicle_id ORDER BY time_ms, started_at_ms, position) AS ranking
      FROM session_bests WHERE time_ms IS NOT NULL
    )
    SELECT track_id AS trackId, vehicle_id AS vehicleId, vehicle_name_snapshot AS vehicleName,
      vehicle_type_snapshot AS vehicleType, time_ms AS timeMs, id AS sessionId,
      started_at_ms AS startedAtMs
    FROM ranked_bests WHERE ranking = 1 ORDER BY started_at_ms DESC`,
  );
  const tracks = await listTrackSummaries(executor);
  return rows.flatMap(({ trackId, ...columns }) => {
    const track = tracks.find((candidate) => candidate.id === trackId);
    return track ? [{ ...columns, track }] : [];
  });
}
