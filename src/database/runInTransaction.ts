import type { SqlConnection } from '@/adapters/sqlConnection';

export async function runInTransaction<Result>(
  connection: SqlConnection,
  work: () => Promise<Result>,
): Promise<Result> {
  await connection.executeScript('BEGIN IMMEDIATE');
  try {
    const result = await work();
    await connection.executeScript('COMMIT');
    return result;
  } catch (error) {
    // SQLite rolls back by itself on some errors, such as a full disk. ROLLBACK then fails,
    // and its error must not replace the cause.
    await connection.executeScript('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
