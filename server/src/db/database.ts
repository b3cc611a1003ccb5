import { DrizzleQueryError } from 'drizzle-orm';
import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import type { FastifyBaseLogger } from 'fastify';
import pg from 'pg';

/** Bounds how long a request waits for a database that has stopped answering. */
const QUERY_TIMEOUT_MS = 2000;
const CONNECT_TIMEOUT_MS = 2000;
const RECONNECT_INTERVAL_MS = 1000;
/** An arbitrary advisory lock ID that serializes migrations across replicas. */
const MIGRATION_LOCK_ID = 7_231_004;
/**
 * SQLSTATE classes of an outage: connection, authorization, missing database, resources, a database
 * that refuses connections, and operator intervention.
 */
const OUTAGE_SQLSTATE = /^(08|28|3D|53|55000|57)/;

export type Orm = NodePgDatabase;

export class DatabaseUnavailableError extends Error {
  constructor(options?: ErrorOptions) {
    super('The database is unavailable', options);
    this.name = 'DatabaseUnavailableError';
  }
}

/** Returns the driver's error when `error` means an outage, and null for a faulty query or task. */
function findOutageCause(error: unknown): Error | null {
  const cause = error instanceof DrizzleQueryError ? (error.cause ?? null) : null;
  if (cause instanceof pg.DatabaseError && !OUTAGE_SQLSTATE.test(cause.code ?? '')) return null;
  return cause;
}

/** pg reports a dropped connection to the pending query, and again as an `error` event. */
function ignoreDuplicateError(): void {}

/**
 * A connection pool with a circuit breaker. During an outage `run` fails at once, while a
 * background loop reconnects and applies pending migrations.
 */
export class Database {
  readonly #url: string | null;
  readonly #migrationsDirectory: string;
  readonly #log: FastifyBaseLogger;
  readonly #pool: pg.Pool;
  #state: 'starting' | 'available' | 'unavailable' | 'closed' = 'starting';
  #reconnectTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(url: string | null, migrationsDirectory: string, log: FastifyBaseLogger) {
    this.#url = url;
    this.#migrationsDirectory = migrationsDirectory;
    this.#log = log;
    this.#pool = new pg.Pool({
      connectionString: url ?? undefined,
      connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
      query_timeout: QUERY_TIMEOUT_MS,
    });
    this.#pool.on('connect', (client) => client.on('error', ignoreDuplicateError));
    this.#pool.on('error', (error) => log.debug({ err: error }, 'Idle database connection lost'));
  }

  /** Makes one attempt to connect and migrate, and schedules another if it fails. Never rejects. */
  async connect(): Promise<void> {
    if (this.#url === null) {
      this.#log.warn('DATABASE_URL is not set: routes that need the database answer 503');
      return;
    }
    try {
      await this.#applyMigrations(this.#url);
      if (this.#state === 'closed') return;
      this.#state = 'available';
      this.#log.info('Database connected');
    } catch (error) {
      this.#scheduleReconnect(error);
    }
  }

  /**
   * Runs `task` on one pooled connection, so `task` must await nothing but its queries.
   * Rejects with `DatabaseUnavailableError` during an outage.
   */
  async run<Value>(task: (orm: Orm) => PromiseLike<Value>): Promise<Value> {
    if (this.#state !== 'available') throw new DatabaseUnavailableError();
    const client = await this.#pool.connect().catch((error: unknown) => this.#failFast(error));
    let outageCause: Error | null = null;
    try {
      return await task(drizzle(client));
    } catch (error) {
      outageCause = findOutageCause(error);
      if (outageCause !== null) this.#failFast(outageCause);
      throw error;
    } finally {
      // Passing an error destroys the connection instead of returning it to the pool.
      client.release(outageCause ?? undefined);
    }
  }

  async close(): Promise<void> {
    this.#state = 'closed';
    clearTimeout(this.#reconnectTimer);
    await this.#pool.end();
  }

  /** Uses its own connection, because a migration may outlast the pool's query timeout. */
  async #applyMigrations(connectionString: string): Promise<void> {
    const client = new pg.Client({
      connectionString,
      connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
      keepAlive: true,
    });
    client.on('error', ignoreDuplicateError);
    await client.connect();
    try {
      await client.query('SELECT pg_advisory_lock($1)', [MIGRATION_LOCK_ID]);
      await migrate(drizzle(client), { migrationsFolder: this.#migrationsDirectory });
    } finally {
      await client.end();
    }
  }

  #failFast(cause: unknown): never {
    if (this.#state === 'available') this.#scheduleReconnect(cause);
    throw new DatabaseUnavailableError({ cause });
  }

  #scheduleReconnect(cause: unknown): void {
    if (this.#state === 'closed') return;
    if (this.#state !== 'unavailable') {
      this.#log.warn(`PostgreSQL at DATABASE_URL is unavailable, retrying: ${String(cause)}`);
    }
    this.#state = 'unavailable';
    this.#reconnectTimer = setTimeout(() => void this.connect(), RECONNECT_INTERVAL_MS);
  }
}

/** For `.catch()` on work that a route can do without: turns an outage into null. */
export function ignoreDatabaseOutage(error: unknown): null {
  if (error instanceof DatabaseUnavailableError) return null;
  throw error;
}
