import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import type { SqlConnection } from '../ports/database';

const DATABASE_NAME = 'toolkit.db';

/** Opens the database at its first query, and again at the next one if that failed. */
export function openExpoSqlite(): SqlConnection {
  let opening: Promise<SQLiteDatabase> | null = null;
  return {
    async execute(sql, params) {
      opening ??= openDatabaseAsync(DATABASE_NAME).catch((error: unknown) => {
        opening = null;
        throw error;
      });
      const statement = await (await opening).prepareAsync(sql);
      try {
        const result = await statement.executeForRawResultAsync<Record<string, unknown>>(params);
        return await result.getAllAsync();
      } finally {
        await statement.finalizeAsync();
      }
    },
  };
}
