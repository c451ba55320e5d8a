import type { SqlExecutor } from './database';

/** An inclusive range of `Sample.t` in one boot of one logger. */
export interface LoggerTimeRange {
  serial: string;
  bootId: number;
  startT: number;
  endT: number;
}

export interface RecordedRange extends LoggerTimeRange {
  /** Null when the user has deleted the session. */
  sessionId: string | null;
}

/** Earliest first. */
export function listOverlappingRanges(
  executor: SqlExecutor,
  { serial, bootId, startT, endT }: LoggerTimeRange,
): Promise<RecordedRange[]> {
  return executor.getRows(
    `SELECT session_id AS sessionId, serial, boot_id AS bootId, start_t AS startT, end_t AS endT
    FROM recorded_ranges
    WHERE serial = ? AND boot_id = ? AND start_t <= ? AND end_t >= ?
    ORDER BY start_t`,
    [serial, bootId, endT, startT],
  );
}

export function upsertRecordedRange(executor: SqlExecutor, range: RecordedRange): Promise<void> {
  return executor.runStatement(
    `INSERT OR REPLACE INTO recorded_ranges (session_id, serial, boot_id, start_t, end_t)
    VALUES (?, ?, ?, ?, ?)`,
    [range.sessionId, range.serial, range.bootId, range.startT, range.endT],
  );
}
