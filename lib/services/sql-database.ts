export type SqlValue = string | number | null;
export type SqlParameter = SqlValue | Uint8Array;

/** One SQLite connection. On a phone, every call crosses to native code. */
export interface SqlDatabase {
  /** Runs one or more statements that take no parameters. */
  executeScript(sql: string): Promise<void>;
  /** Runs one statement and returns the number of changed rows. */
  runStatement(sql: string, parameters?: SqlParameter[]): Promise<number>;
  queryRows<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
}
