import type { LapChoice } from '@/types/session';

import type { SqlExecutor } from './database';

/** Returns the choices in the order that they were made. */
export function listLapChoices(executor: SqlExecutor, sessionId: string): Promise<LapChoice[]> {
  return executor.getRows(
    'SELECT epoch_ms AS epochMs, decision FROM lap_choices WHERE session_id = ? ORDER BY rowid',
    [sessionId],
  );
}

export function insertLapChoice(
  executor: SqlExecutor,
  sessionId: string,
  choice: LapChoice,
): Promise<void> {
  return executor.runStatement(
    'INSERT INTO lap_choices (session_id, epoch_ms, decision) VALUES (?, ?, ?)',
    [sessionId, choice.epochMs, choice.decision],
  );
}

export function moveLapChoices(
  executor: SqlExecutor,
  fromSessionId: string,
  toSessionId: string,
): Promise<void> {
  return executor.runStatement(
    'UPDATE OR IGNORE lap_choices SET session_id = ? WHERE session_id = ?',
    [toSessionId, fromSessionId],
  );
}

/** Deletes the choices from `startEpochMs` up to, and excluding, `endEpochMs`. */
export function deleteLapChoices(
  executor: SqlExecutor,
  sessionId: string,
  startEpochMs: number,
  endEpochMs: number,
): Promise<void> {
  return executor.runStatement(
    'DELETE FROM lap_choices WHERE session_id = ? AND epoch_ms >= ? AND epoch_ms < ?',
    [sessionId, startEpochMs, endEpochMs],
  );
}
