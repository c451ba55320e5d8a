import { getFirstRow, type SqlExecutor } from './database';

/** Returns the id of the session that was imported from the inbox item, if any. */
export async function findImportedSessionId(
  executor: SqlExecutor,
  itemId: string,
): Promise<string | null> {
  const row = await getFirstRow<{ sessionId: string }>(
    executor,
    'SELECT session_id AS sessionId FROM imported_inbox_items WHERE item_id = ?',
    [itemId],
  );
  return row?.sessionId ?? null;
}

export function insertImportedItem(
  executor: SqlExecutor,
  itemId: string,
  sessionId: string,
): Promise<void> {
  return executor.runStatement(
    'INSERT INTO imported_inbox_items (item_id, session_id) VALUES (?, ?)',
    [itemId, sessionId],
  );
}
