import { Mutex } from 'async-mutex';
import mitt from 'mitt';

import { StorageFullError } from '@/adapters/fileStore';
import type { SqlConnection, SqlValue } from '@/adapters/sqlConnection';

import { migrateDatabase } from './migrations/migrateDatabase';
import { runInTransaction } from './runInTransaction';

/** What a repository function needs: the database, or an open transaction. */
export interface SqlExecutor {
  runStatement(sql: string, parameters?: SqlValue[]): Promise<void>;
  getRows<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
}

export interface Database extends SqlExecutor {
  /** `work` must use only its `transaction`: a call on the database would wait for it forever. */
  runTransaction<Result>(work: (transaction: SqlExecutor) => Promise<Result>): Promise<Result>;
  /** Calls `listener` after each committed write; returns the unsubscribe function. */
  subscribeToChanges(listener: () => void): () => void;
}

/** Migrates the schema, then serialises access so that no query joins another's transaction. */
export async function openDatabase(connection: SqlConnection): Promise<Database> {
  await migrateDatabase(connection);
  await connection.executeScript('PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON;');

  // Reads are serialised too: on Android, Expo looks a statement up without the lock that guards
  // the insertion of the next one (SharedObjectRegistry.toNativeObject).
  const mutex = new Mutex();
  const events = mitt<{ change: undefined }>();
  const executor: SqlExecutor = {
    runStatement: (sql, parameters = []) => connection.runStatement(sql, parameters),
    getRows: (sql, parameters = []) => connection.getRows(sql, parameters),
  };

  async function runWrite<Result>(write: () => Promise<Result>): Promise<Result> {
    const result = await mutex.runExclusive(write).catch(rethrowWriteError);
    events.emit('change');
    return result;
  }

  return {
    getRows: (sql, parameters) => mutex.runExclusive(() => executor.getRows(sql, parameters)),
    runStatement: (sql, parameters) => runWrite(() => executor.runStatement(sql, parameters)),
    runTransaction: (work) => runWrite(() => runInTransaction(connection, () => work(executor))),
    subscribeToChanges(listener) {
      events.on('change', listener);
      return () => events.off('change', listener);
    },
  };
}

export async function getFirstRow<Row>(
  executor: SqlExecutor,
  sql: string,
  parameters?: SqlValue[],
): Promise<Row | null> {
  const rows = await executor.getRows<Row>(sql, parameters);
  return rows[0] ?? null;
}

/** SQLite reports SQLITE_FULL only in its message. */
function rethrowWriteError(error: unknown): never {
  const isFull = error instanceof Error && error.message.includes('database or disk is full');
  throw isFull ? new StorageFullError('the database', { cause: error }) : error;
}
