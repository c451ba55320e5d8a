import initSqlJs from 'sql.js';

import type { SqlConnection } from '@/adapters/sqlConnection';

export interface SqlJsConnection extends SqlConnection {
  /** Returns the database file. sql.js reopens the database, which resets its pragmas. */
  exportBytes(): Uint8Array;
}

/** Opens real SQLite in memory, empty or from the bytes of a database file. */
export async function openSqlJsConnection(databaseBytes?: Uint8Array): Promise<SqlJsConnection> {
  const sqlJs = await initSqlJs();
  const database = new sqlJs.Database(databaseBytes);
  return {
    async executeScript(sql) {
      database.exec(sql);
    },
    async runStatement(sql, parameters) {
      database.run(sql, parameters);
    },
    async getRows<Row>(...[sql, parameters]: Parameters<SqlConnection['getRows']>) {
      const statement = database.prepare(sql, parameters);
      const rows: Row[] = [];
      while (statement.step()) rows.push(statement.getAsObject() as Row);
      statement.free();
      return rows;
    },
    exportBytes: () => database.export(),
  };
}
