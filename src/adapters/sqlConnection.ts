export type SqlValue = string | number | null;

/** One SQLite connection. Callers serialise access; see `openDatabase`. */
export interface SqlConnection {
  /** Executes statements without parameters. */
  executeScript(sql: string): Promise<void>;
  runStatement(sql: string, parameters: SqlValue[]): Promise<void>;
  getRows<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]>;
}
