export type SqlValue = string | number | null;

/** One SQLite connection. */
export interface SqlConnection {
  /** Runs one statement and returns its rows as arrays of column values. */
  execute(sql: string, params: SqlValue[]): Promise<unknown[][]>;
}
