import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlConnection } from '../sqlConnection';

const DATABASE_FILE_NAME = 'kerbline.db';

export async function openExpoSqlConnection(): Promise<SqlConnection> {
  const database = await openDatabaseAsync(DATABASE_FILE_NAME);
  return {
    executeScript: (sql) => database.execAsync(sql),
    async runStatement(sql, parameters) {
      await database.runAsync(sql, parameters);
    },
    getRows: (sql, parameters) => database.getAllAsync(sql, parameters),
  };
}
