import type { FastifyBaseLogger } from 'fastify';
import type { Budgets } from './budgets/budgets';
import type { Database } from './db/database';
import type { Settings } from './settings';

/** What every route file receives. */
export interface ServerContext {
  settings: Settings;
  database: Database;
  budgets: Budgets;
  /** Must never be given a caller's address, a URL, a header or a request body. */
  log: FastifyBaseLogger;
  /** Milliseconds since the Unix epoch. */
  now: () => number;
}
