import { sql } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import type { ServerContext } from '../context';

export function registerHealthRoutes(app: FastifyInstance, { database }: ServerContext): void {
  // For load balancers. It ignores the database, because echo and speed outlive an outage.
  app.get('/health', () => ({ status: 'ok' }));

  app.get('/health/database', async () => {
    await database.run((orm) => orm.execute(sql`SELECT 1`));
    return { status: 'ok' };
  });
}
