import { getTableName, sql } from 'drizzle-orm';
import type { Database } from './database';
import { entitlements } from './schema/entitlement';

/** Empties every table but the entitlement. It asks SQLite for the tables, so it misses none. */
export async function clearAllData(database: Database): Promise<void> {
  const tableRows = await database.values<[string]>(
    sql`SELECT name FROM sqlite_master WHERE type = 'table' AND name NOT LIKE 'sqlite_%' AND name <> ${getTableName(entitlements)}`,
  );
  const [firstDelete, ...otherDeletes] = tableRows.map(([name]) =>
    database.run(sql`DELETE FROM ${sql.identifier(name)}`),
  );
  if (firstDelete) await database.batch([firstDelete, ...otherDeletes]);
}
