import { onTestFinished } from 'vitest';
import { createTestDatabase, type TestDatabase } from '../../dev/database/test-database';
import type { Environment } from '../src/environment';
import { startServer, type RunningServer, type ServerDependencies } from '../src/server';
import { parseSettings } from '../src/settings';

export interface ReplicaOptions {
  environment?: Environment;
  dependencies?: ServerDependencies;
}

export interface TestBackend {
  /** The first replica's base URL. */
  url: string;
  database: TestDatabase;
  /** What every replica has logged, at the debug level. */
  logLines: string[];
  /** Starts another replica on the same database, by default with the first one's options. */
  startReplica(options?: ReplicaOptions): Promise<RunningServer>;
  /** Every row of every table, as text. */
  dumpTables(): Promise<string>;
  /** Stops the replicas and drops the database. */
  close(): Promise<void>;
}

async function dumpTables(database: TestDatabase): Promise<string> {
  const tables = await database.query<{ name: string }>(
    "SELECT quote_ident(tablename) AS name FROM pg_tables WHERE schemaname = 'public'",
  );
  const rows = await Promise.all(tables.map(({ name }) => database.query(`TABLE ${name}`)));
  return JSON.stringify(rows);
}

/** Starts the real server on a loopback port, with a new database. The caller closes it. */
export async function startBackend(options: ReplicaOptions = {}): Promise<TestBackend> {
  const database = await createTestDatabase();
  const logLines: string[] = [];
  const replicas: RunningServer[] = [];

  async function startReplica({ environment, dependencies } = options): Promise<RunningServer> {
    const replica = await startServer(
      parseSettings({ PORT: '0', DATABASE_URL: database.url, LOG_LEVEL: 'debug', ...environment }),
      { logStream: { write: (line) => logLines.push(line) }, ...dependencies },
    );
    replicas.push(replica);
    return replica;
  }

  async function close(): Promise<void> {
    await Promise.all(replicas.map((replica) => replica.close()));
    await database.drop();
  }

  try {
    const { url } = await startReplica();
    return { url, database, logLines, startReplica, dumpTables: () => dumpTables(database), close };
  } catch (error) {
    await close();
    throw error;
  }
}

/** Like `startBackend`, and closes it when the current test ends. */
export async function startTestBackend(options: ReplicaOptions = {}): Promise<TestBackend> {
  const backend = await startBackend(options);
  onTestFinished(() => backend.close());
  return backend;
}

/** Starts the real server with no DATABASE_URL until the current test ends, and returns its URL. */
export async function startServerWithoutDatabase(environment: Environment = {}): Promise<string> {
  const server = await startServer(
    parseSettings({ PORT: '0', LOG_LEVEL: 'silent', ...environment }),
  );
  onTestFinished(() => server.close());
  return server.url;
}
