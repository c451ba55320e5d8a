import type { SqlValue } from '@/adapters/sqlConnection';
import type { Session, SessionSummary } from '@/types/session';
import type { Vehicle } from '@/types/vehicle';

import { getFirstRow, type SqlExecutor } from './database';

interface SessionRow extends Omit<Session, 'channels' | 'gpsOffset' | 'peaks' | 'routeOutline'> {
  channelsJson: string;
  gpsOffsetJson: string;
  peaksJson: string;
  routeOutlineJson: string;
}

interface SessionSummaryRow extends Omit<SessionSummary, 'routeOutline'> {
  routeOutlineJson: string;
}

export interface VehicleSessionCounts {
  vehicleId: string;
  sessionCount: number;
  lapCount: number;
}

const SUMMARY_COLUMNS = `id, track_id AS trackId, vehicle_id AS vehicleId,
  vehicle_name_snapshot AS vehicleNameSnapshot, source, sender_handle AS senderHandle,
  started_at_ms AS startedAtMs, duration_s AS durationS, route_outline_json AS routeOutlineJson`;

const SELECT_SESSIONS = `
  SELECT ${SUMMARY_COLUMNS}, vehicle_type_snapshot AS vehicleTypeSnapshot,
    sample_file_path AS sampleFilePath, sample_count AS sampleCount,
    sample_rate_hz AS sampleRateHz, analysis_version AS analysisVersion, note,
    channels_json AS channelsJson, gps_offset_json AS gpsOffsetJson, peaks_json AS peaksJson
  FROM sessions`;

const COUNT_LAPS = '(SELECT COUNT(*) FROM laps WHERE session_id = sessions.id)';

export async function findSession(
  executor: SqlExecutor,
  sessionId: string,
): Promise<Session | null> {
  const row = await getFirstRow<SessionRow>(executor, `${SELECT_SESSIONS} WHERE id = ?`, [
    sessionId,
  ]);
  return row && parseSessionRow(row);
}

/** Returns the newest first. A null `trackId` selects the sessions without a track. */
export async function listTrackSessions(
  executor: SqlExecutor,
  trackId: string | null,
): Promise<Session[]> {
  const rows = await executor.getRows<SessionRow>(
    `${SELECT_SESSIONS} WHERE track_id IS ? ORDER BY started_at_ms DESC`,
    [trackId],
  );
  return rows.map(parseSessionRow);
}

export async function countTrackSessions(executor: SqlExecutor, trackId: string): Promise<number> {
  const row = await getFirstRow<{ sessionCount: number }>(
    executor,
    'SELECT COUNT(*) AS sessionCount FROM sessions WHERE track_id = ?',
    [trackId],
  );
  return row?.sessionCount ?? 0;
}

/** Returns own and received sessions, the newest first. */
export async function listSessionSummaries(executor: SqlExecutor): Promise<SessionSummary[]> {
  const rows = await executor.getRows<SessionSummaryRow>(
    `SELECT ${SUMMARY_COLUMNS}, ${COUNT_LAPS} AS lapCount,
      (SELECT MIN(time_ms) FROM laps WHERE session_id = sessions.id AND invalid_reason IS NULL)
        AS bestLapMs
    FROM sessions WHERE source <> 'receivedReference'
    ORDER BY started_at_ms DESC, rowid DESC`,
  );
  return rows.map(({ routeOutlineJson, ...columns }) => ({
    ...columns,
    routeOutline: JSON.parse(routeOutlineJson),
  }));
}

/** Has no entry for a vehicle without sessions. */
export function listVehicleSessionCounts(executor: SqlExecutor): Promise<VehicleSessionCounts[]> {
  return executor.getRows(
    `SELECT vehicle_id AS vehicleId, COUNT(*) AS sessionCount, SUM(${COUNT_LAPS}) AS lapCount
    FROM sessions WHERE vehicle_id IS NOT NULL GROUP BY vehicle_id`,
  );
}

/** Returns the own sessions analysed before `analysisVersion`, the newest first. */
export async function listOutdatedSessionIds(
  executor: SqlExecutor,
  analysisVersion: number,
): Promise<string[]> {
  const rows = await executor.getRows<{ id: string }>(
    `SELECT id FROM sessions WHERE source = 'own' AND analysis_version < ?
    ORDER BY started_at_ms DESC`,
    [analysisVersion],
  );
  return rows.map((row) => row.id);
}

export async function listSampleFilePaths(executor: SqlExecutor): Promise<string[]> {
  const rows = await executor.getRows<{ path: string }>(
    'SELECT sample_file_path AS path FROM sessions',
  );
  return rows.map((row) => row.path);
}

export function insertSession(executor: SqlExecutor, session: Session): Promise<void> {
  return executor.runStatement(
    `INSERT INTO sessions (track_id, started_at_ms, duration_s, sample_file_path, sample_count,
      sample_rate_hz, analysis_version, channels_json, gps_offset_json, peaks_json,
      route_outline_json, id, vehicle_id, vehicle_name_snapshot, vehicle_type_snapshot, source,
      sender_handle, note)
    VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`,
    [
      ...listAnalysisValues(session),
      session.id,
      session.vehicleId,
      session.vehicleNameSnapshot,
      session.vehicleTypeSnapshot,
      session.source,
      session.senderHandle,
      session.note,
    ],
  );
}

/** Leaves the vehicle and the note, which the user may have changed during the analysis. */
export function updateSessionAnalysis(executor: SqlExecutor, session: Session): Promise<void> {
  return executor.runStatement(
    `UPDATE sessions SET track_id = ?, started_at_ms = ?, duration_s = ?, sample_file_path = ?,
      sample_count = ?, sample_rate_hz = ?, analysis_version = ?, channels_json = ?,
      gps_offset_json = ?, peaks_json = ?, route_outline_json = ?
    WHERE id = ?`,
    [...listAnalysisValues(session), session.id],
  );
}

export function updateSessionVehicle(
  executor: SqlExecutor,
  sessionId: string,
  vehicle: Vehicle,
): Promise<void> {
  return executor.runStatement(
    `UPDATE sessions SET vehicle_id = ?, vehicle_name_snapshot = ?, vehicle_type_snapshot = ?
    WHERE id = ?`,
    [vehicle.id, vehicle.name, vehicle.type, sessionId],
  );
}

export function updateSessionNote(
  executor: SqlExecutor,
  sessionId: string,
  note: string,
): Promise<void> {
  return executor.runStatement('UPDATE sessions SET note = ? WHERE id = ?', [note, sessionId]);
}

/** Cascades to the session's laps. */
export function deleteSessionRow(executor: SqlExecutor, sessionId: string): Promise<void> {
  return executor.runStatement('DELETE FROM sessions WHERE id = ?', [sessionId]);
}

function listAnalysisValues(session: Session): SqlValue[] {
  return [
    session.trackId,
    session.startedAtMs,
    session.durationS,
    session.sampleFilePath,
    session.sampleCount,
    session.sampleRateHz,
    session.analysisVersion,
    JSON.stringify(session.channels),
    JSON.stringify(session.gpsOffset),
    JSON.stringify(session.peaks),
    JSON.stringify(session.routeOutline),
  ];
}

function parseSessionRow(row: SessionRow): Session {
  const { channelsJson, gpsOffsetJson, peaksJson, routeOutlineJson, ...columns } = row;
  return {
    ...columns,
    channels: JSON.parse(channelsJson),
    gpsOffset: JSON.parse(gpsOffsetJson),
    peaks: JSON.parse(peaksJson),
    routeOutline: JSON.parse(routeOutlineJson),
  };
}
