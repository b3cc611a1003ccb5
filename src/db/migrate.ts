import type { SqlConnection } from '../ports/database';
import { runInTransaction } from './database';

/** What drizzle-kit generates: each migration's SQL, under keys that sort in order. */
export interface MigrationBundle {
  migrations: Record<string, string>;
}

const STATEMENT_SEPARATOR = '--> statement-breakpoint';

/**
 * Applies each pending migration in its own transaction. `user_version` counts the applied ones.
 * drizzle's own migrators need either the file system or its synchronous driver.
 */
export async function migrateDatabase(
  connection: SqlConnection,
  bundle: MigrationBundle,
): Promise<void> {
  // Overwrites deleted rows, so that cleared data cannot be read back from the file.
  await connection.execute('PRAGMA secure_delete = ON', []);
  const [versionRow] = await connection.execute('PRAGMA user_version', []);
  const appliedCount = Number(versionRow?.[0]);
  const migrations = Object.entries(bundle.migrations).sort(([first], [second]) =>
    first < second ? -1 : 1,
  );

  for (const [index, [, migrationSql]] of migrations.entries()) {
    if (index < appliedCount) continue;
    await runInTransaction(connection, async () => {
      for (const statement of migrationSql.split(STATEMENT_SEPARATOR)) {
        await connection.execute(statement, []);
      }
      await connection.execute(`PRAGMA user_version = ${index + 1}`, []);
    });
  }
}
