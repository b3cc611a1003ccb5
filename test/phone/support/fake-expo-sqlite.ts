import { DatabaseSync } from 'node:sqlite';
import type { SqlValue } from '../../../src/ports/database';

// The part of expo-sqlite that the adapter uses, over an in-memory SQLite database.

export const defaultDatabaseDirectory = '/documents/SQLite';

export async function openDatabaseAsync(): Promise<unknown> {
  const database = new DatabaseSync(':memory:');
  return {
    prepareAsync: async (sql: string) => ({
      executeForRawResultAsync: async (params: SqlValue[]) => {
        const rows = database.prepare(sql).all(...params);
        return { getAllAsync: async () => Array.from(rows, (row) => Object.values(row)) };
      },
      finalizeAsync: async () => undefined,
    }),
  };
}
