import { lte } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import type { FastifyInstance } from 'fastify';
import type { ServerContext } from '../context';
import { ignoreDatabaseOutage } from './database';

/** Also the longest that an expired row stays on disk while a replica is running. */
const EXPIRY_INTERVAL_MS = 60_000;

/** Deletes the rows of `table` whose `expiresAt` has passed, at start and then periodically. */
export function scheduleRowExpiry(
  app: FastifyInstance,
  { database, log, now }: ServerContext,
  table: PgTable & { expiresAt: PgColumn },
): void {
  async function deleteExpiredRows(): Promise<void> {
    await database
      .run((orm) => orm.delete(table).where(lte(table.expiresAt, new Date(now()))))
      .catch(ignoreDatabaseOutage)
      .catch((error: unknown) => log.error({ err: error }, 'Deleting expired rows failed'));
  }

  const timer = setInterval(() => void deleteExpiredRows(), EXPIRY_INTERVAL_MS);
  app.addHook('onReady', deleteExpiredRows);
  app.addHook('onClose', async () => clearInterval(timer));
}
