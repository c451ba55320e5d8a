import type { SqlConnection } from '@/adapters/sqlConnection';

import { runInTransaction } from '../runInTransaction';
import { CREATE_VEHICLES } from './001_vehicles';
import { CREATE_SESSIONS } from './002_sessions';
import { CREATE_LOGGER } from './003_logger';
import { CREATE_FIRMWARE } from './004_firmware';
import { CREATE_LIVE } from './005_live';
import { CREATE_SHARING } from './006_sharing';

/** `PRAGMA user_version` counts the applied entries. A released entry never changes. */
const MIGRATIONS = [
  CREATE_VEHICLES,
  CREATE_SESSIONS,
  CREATE_LOGGER,
  CREATE_FIRMWARE,
  CREATE_LIVE,
  CREATE_SHARING,
];

export class NewerDatabaseError extends Error {
  constructor(storedVersion: number) {
    super(`Database version ${storedVersion} exceeds the supported version ${MIGRATIONS.length}`);
    this.name = 'NewerDatabaseError';
  }
}

/** Writes nothing to a database from a newer release. */
export async function migrateDatabase(connection: SqlConnection): Promise<void> {
  const [row] = await connection.getRows<{ user_version: number }>('PRAGMA user_version', []);
  const storedVersion = row?.user_version ?? 0;
  if (storedVersion > MIGRATIONS.length) throw new NewerDatabaseError(storedVersion);
  if (storedVersion === MIGRATIONS.length) return;

  await runInTransaction(connection, async () => {
    for (const migration of MIGRATIONS.slice(storedVersion)) {
      await connection.executeScript(migration);
    }
    await connection.executeScript(`PRAGMA user_version = ${MIGRATIONS.length}`);
  });
}
