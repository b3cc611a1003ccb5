import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import pg from 'pg';

/** Where Linux packages, and Homebrew or Postgres.app, put the socket. */
const SOCKET_DIRECTORIES = ['/run/postgresql', '/var/run/postgresql', '/tmp'];
const CONNECT_TIMEOUT_MS = 3000;

export class PostgresUnreachableError extends Error {
  constructor(cause: unknown) {
    const reason = cause instanceof AggregateError ? cause.errors[0] : cause;
    super(
      `PostgreSQL cannot be used (${String(reason)}): start it, or set DATABASE_URL=postgresql://USER:PASSWORD@HOST/DATABASE.`,
    );
    this.name = 'PostgresUnreachableError';
  }
}

/** Prefers the Unix socket, which needs no password and is also reachable from the lab. */
export function getLocalPostgresUrl(): string {
  const port = process.env.PGPORT ?? '5432';
  const socketDirectory = SOCKET_DIRECTORIES.find((directory) =>
    existsSync(`${directory}/.s.PGSQL.${port}`),
  );
  const host = process.env.PGHOST ?? socketDirectory ?? '127.0.0.1';
  const user = encodeURIComponent(process.env.PGUSER ?? userInfo().username);
  return `postgresql://${user}@localhost:${port}/postgres?host=${host}`;
}

/** Works on the text, because `URL` rejects the valid form `postgresql://user@/name?host=...`. */
export function replaceDatabaseName(url: string, databaseName: string): string {
  return url.replace(/^(\w+:\/\/[^/?]*)[^?]*/, `$1/${databaseName}`);
}

/** Runs `task` on a new connection to `url`, and closes it. */
export async function runWithClient<Value>(
  url: string,
  task: (client: pg.Client) => Promise<Value>,
): Promise<Value> {
  const client = new pg.Client({
    connectionString: url,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
  });
  await client.connect().catch((error: unknown) => {
    throw new PostgresUnreachableError(error);
  });
  try {
    return await task(client);
  } finally {
    await client.end();
  }
}
