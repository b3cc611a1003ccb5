import { randomBytes } from 'node:crypto';
import type pg from 'pg';
import { getLocalPostgresUrl, replaceDatabaseName, runWithClient } from './postgres';

const NAME_PREFIX = 'network_analyzer_test_';
/** No test run lasts this long, so an older database was left by a run that was killed. */
const STALE_AGE_MS = 6 * 3_600_000;

export interface TestDatabase {
  url: string;
  query<Row extends pg.QueryResultRow>(text: string, values?: unknown[]): Promise<Row[]>;
  /** False starts an outage: it ends this database's connections and refuses new ones. */
  setAvailable(isAvailable: boolean): Promise<void>;
  drop(): Promise<void>;
}

async function dropDatabase(client: pg.Client, name: string): Promise<void> {
  await client.query(`DROP DATABASE IF EXISTS ${client.escapeIdentifier(name)} WITH (FORCE)`);
}

async function dropStaleDatabases(client: pg.Client): Promise<void> {
  const { rows } = await client.query<{ name: string }>(
    `SELECT datname AS name FROM pg_database
     WHERE starts_with(datname, $1) AND pg_get_userbyid(datdba) = current_user`,
    [NAME_PREFIX],
  );
  for (const { name } of rows) {
    const createdAtMs = Number.parseInt(name.slice(NAME_PREFIX.length), 10);
    if (Date.now() - createdAtMs > STALE_AGE_MS) await dropDatabase(client, name);
  }
}

/** Creates an empty, uniquely named database beside DATABASE_URL's, or on the local PostgreSQL. */
export async function createTestDatabase(): Promise<TestDatabase> {
  const adminUrl = process.env.DATABASE_URL || getLocalPostgresUrl();
  const name = `${NAME_PREFIX}${Date.now()}_${randomBytes(4).toString('hex')}`;
  const url = replaceDatabaseName(adminUrl, name);
  await runWithClient(adminUrl, async (client) => {
    await dropStaleDatabases(client);
    await client.query(`CREATE DATABASE ${name} TEMPLATE template0 ENCODING 'UTF8'`);
  });

  return {
    url,
    query: (text, values) =>
      runWithClient(url, async (client) => (await client.query(text, values)).rows),
    setAvailable: (isAvailable) =>
      runWithClient(adminUrl, async (client) => {
        await client.query(`ALTER DATABASE ${name} ALLOW_CONNECTIONS ${isAvailable}`);
        if (isAvailable) return;
        await client.query(
          'SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = $1',
          [name],
        );
      }),
    drop: () => runWithClient(adminUrl, (client) => dropDatabase(client, name)),
  };
}
