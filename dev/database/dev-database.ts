import type pg from 'pg';
import {
  getLocalPostgresUrl,
  PostgresUnreachableError,
  replaceDatabaseName,
  runWithClient,
} from './postgres';

const DEV_DATABASE_NAME = 'network_analyzer_dev';

async function createDevDatabase(client: pg.Client): Promise<void> {
  // The lock makes the check and the creation atomic across concurrent starts.
  await client.query('SELECT pg_advisory_lock(hashtext($1))', [DEV_DATABASE_NAME]);
  const { rowCount } = await client.query('SELECT FROM pg_database WHERE datname = $1', [
    DEV_DATABASE_NAME,
  ]);
  if (rowCount === 0) await client.query(`CREATE DATABASE ${DEV_DATABASE_NAME}`);
}

/**
 * Returns DATABASE_URL if it is set, or else the URL of a database that it creates on the local
 * PostgreSQL. Throws `PostgresUnreachableError` if that fails.
 */
export async function prepareDevDatabase(): Promise<string> {
  if (process.env.DATABASE_URL) return process.env.DATABASE_URL;
  const postgresUrl = getLocalPostgresUrl();
  await runWithClient(postgresUrl, (client) =>
    createDevDatabase(client).catch((error: unknown) => {
      throw new PostgresUnreachableError(error);
    }),
  );
  return replaceDatabaseName(postgresUrl, DEV_DATABASE_NAME);
}
