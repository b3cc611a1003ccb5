import { readdirSync, readFileSync } from 'node:fs';
import { DatabaseSync } from 'node:sqlite';
import { createDatabase, type Database } from '../src/db/database';
import { migrateDatabase, type MigrationBundle } from '../src/db/migrate';
import type { SqlConnection } from '../src/ports/database';

const MIGRATIONS_DIRECTORY = new URL('../src/db/migrations/', import.meta.url);

/** Reads the migrations that Metro inlines into the app. */
export function readMigrationBundle(): MigrationBundle {
  const fileNames = readdirSync(MIGRATIONS_DIRECTORY)
    .filter((name) => name.endsWith('.sql'))
    .sort();
  return {
    migrations: Object.fromEntries(
      fileNames.map((name) => [name, readFileSync(new URL(name, MIGRATIONS_DIRECTORY), 'utf8')]),
    ),
  };
}

export function openMemoryConnection(): SqlConnection {
  const sqlite = new DatabaseSync(':memory:');
  return {
    async execute(sql, params) {
      // The app's queries have no joins, so column names are unique and keep their order.
      return sqlite
        .prepare(sql)
        .all(...params)
        .map((row) => Object.values(row));
    },
  };
}

/** Opens an empty, migrated copy of the app's database in memory. */
export async function openMemoryDatabase(connection = openMemoryConnection()): Promise<Database> {
  await migrateDatabase(connection, readMigrationBundle());
  return createDatabase(connection);
}
