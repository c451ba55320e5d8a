import type { Track, TrackSummary } from '@/types/session';

import { getFirstRow, type SqlExecutor } from './database';

interface TrackSummaryRow extends Omit<TrackSummary, 'isConfirmed' | 'outline'> {
  isConfirmed: number;
  outlineJson: string;
}

interface TrackRow extends TrackSummaryRow {
  layoutJson: string;
}

const SUMMARY_COLUMNS = `id, name, number, source, is_confirmed AS isConfirmed,
  length_m AS lengthM, created_at_ms AS createdAtMs, outline_json AS outlineJson`;
const SELECT_TRACKS = `SELECT ${SUMMARY_COLUMNS}, layout_json AS layoutJson FROM tracks`;

export async function findTrack(executor: SqlExecutor, trackId: string): Promise<Track | null> {
  const row = await getFirstRow<TrackRow>(executor, `${SELECT_TRACKS} WHERE id = ?`, [trackId]);
  return row && parseTrackRow(row);
}

/** Parses every layout; a list on screen uses `listTrackSummaries`. */
export async function listTracks(
  executor: SqlExecutor,
  source: Track['source'] = 'own',
): Promise<Track[]> {
  const rows = await executor.getRows<TrackRow>(
    `${SELECT_TRACKS} WHERE source = ? ORDER BY rowid`,
    [source],
  );
  return rows.map(parseTrackRow);
}

/** Returns own and received tracks. */
export async function listTrackSummaries(executor: SqlExecutor): Promise<TrackSummary[]> {
  const rows = await executor.getRows<TrackSummaryRow>(
    `SELECT ${SUMMARY_COLUMNS} FROM tracks ORDER BY rowid`,
  );
  return rows.map(parseSummaryRow);
}

export async function getNextTrackNumber(executor: SqlExecutor): Promise<number> {
  const row = await getFirstRow<{ lastNumber: number | null }>(
    executor,
    `SELECT MAX(number) AS lastNumber FROM tracks WHERE source = 'own'`,
  );
  return (row?.lastNumber ?? 0) + 1;
}

/** Inserts the track, or updates the one with its id. */
export function upsertTrack(executor: SqlExecutor, track: Track): Promise<void> {
  return executor.runStatement(
    `INSERT INTO tracks
      (id, name, number, source, is_confirmed, length_m, created_at_ms, outline_json, layout_json)
    VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?)
    ON CONFLICT (id) DO UPDATE SET name = excluded.name, is_confirmed = excluded.is_confirmed,
      length_m = excluded.length_m, outline_json = excluded.outline_json,
      layout_json = excluded.layout_json`,
    [
      track.id,
      track.name,
      track.number,
      track.source,
      Number(track.isConfirmed),
      track.lengthM,
      track.createdAtMs,
      JSON.stringify(track.outline),
      JSON.stringify(track.layout),
    ],
  );
}

export function updateTrackName(
  executor: SqlExecutor,
  trackId: string,
  name: string,
): Promise<void> {
  return executor.runStatement('UPDATE tracks SET name = ? WHERE id = ?', [name, trackId]);
}

/** Cascades to the track's sessions and their laps. */
export function deleteTrackRow(executor: SqlExecutor, trackId: string): Promise<void> {
  return executor.runStatement('DELETE FROM tracks WHERE id = ?', [trackId]);
}

/** Deletes the detected tracks that have no session, no name and no confirmed line. */
export function deleteUnusedTracks(executor: SqlExecutor): Promise<void> {
  return executor.runStatement(
    `DELETE FROM tracks WHERE name = '' AND NOT is_confirmed
      AND NOT EXISTS (SELECT 1 FROM sessions WHERE track_id = tracks.id)`,
  );
}

function parseSummaryRow({ isConfirmed, outlineJson, ...columns }: TrackSummaryRow): TrackSummary {
  return { ...columns, isConfirmed: isConfirmed === 1, outline: JSON.parse(outlineJson) };
}

function parseTrackRow({ layoutJson, ...summaryRow }: TrackRow): Track {
  return { ...parseSummaryRow(summaryRow), layout: JSON.parse(layoutJson) };
}
