import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';
import { nanoid } from 'nanoid/non-secure';
import pLimit from 'p-limit';
import type { SqlConnection, SqlValue } from '../ports/database';

/**
 * Use `batch` for atomic writes. `transaction` is left out: on one shared connection, unrelated
 * queries would run inside it.
 */
export type Database = Omit<SqliteRemoteDatabase, 'transaction'>;

interface Query {
  sql: string;
  params: SqlValue[];
  method: 'run' | 'all' | 'values' | 'get';
}

export function createRowId(): string {
  return nanoid();
}

export async function runInTransaction<Value>(
  connection: SqlConnection,
  task: () => Promise<Value>,
): Promise<Value> {
  await connection.execute('BEGIN', []);
  try {
    const value = await task();
    await connection.execute('COMMIT', []);
    return value;
  } catch (error) {
    // After errors such as SQLITE_FULL, SQLite has already rolled back and ROLLBACK itself fails.
    await connection.execute('ROLLBACK', []).catch(() => undefined);
    throw error;
  }
}

export function createDatabase(connection: SqlConnection): Database {
  const runExclusively = pLimit(1);

  async function executeQuery({ sql, params, method }: Query): Promise<{ rows: unknown[] }> {
    const rows = await connection.execute(sql, params);
    // For `get`, drizzle expects the first row itself, or undefined when there is none.
    return { rows: method === 'get' ? (rows[0] as unknown[]) : rows };
  }

  async function executeBatch(queries: Query[]): Promise<{ rows: unknown[] }[]> {
    const results = [];
    for (const query of queries) results.push(await executeQuery(query));
    return results;
  }

  return drizzle(
    (sql, params: SqlValue[], method) =>
      runExclusively(() => executeQuery({ sql, params, method })),
    (queries: Query[]) =>
      runExclusively(() => runInTransaction(connection, () => executeBatch(queries))),
  );
}
