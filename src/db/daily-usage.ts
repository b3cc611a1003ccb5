import { and, eq, gte, sql } from 'drizzle-orm';
import type { BatchItem } from 'drizzle-orm/batch';
import pLimit from 'p-limit';
import type { Database } from './database';
import { dailyUsage } from './schema/daily-usage';

const FREE_RUNS_PER_DAY = 1;

/** Makes the check and the increment in `chargeFreeRun` one step. */
const runExclusively = pLimit(1);

/** Returns the IDs of the tools that have no free run left on `date`. */
export async function listUsedUpTools(database: Database, date: string): Promise<string[]> {
  const rows = await database
    .select({ tool: dailyUsage.tool })
    .from(dailyUsage)
    .where(and(eq(dailyUsage.date, date), gte(dailyUsage.runs, FREE_RUNS_PER_DAY)));
  return rows.map((row) => row.tool);
}

/** Uses one free run, atomically with `otherWrites`. Writes nothing and returns false if none is left. */
export function chargeFreeRun(
  database: Database,
  usage: { date: string; tool: string },
  otherWrites: BatchItem<'sqlite'>[] = [],
): Promise<boolean> {
  return runExclusively(async () => {
    if ((await listUsedUpTools(database, usage.date)).includes(usage.tool)) return false;
    const increment = database
      .insert(dailyUsage)
      .values({ ...usage, runs: 1 })
      .onConflictDoUpdate({
        target: [dailyUsage.date, dailyUsage.tool],
        set: { runs: sql`${dailyUsage.runs} + 1` },
      });
    await database.batch([increment, ...otherWrites]);
    return true;
  });
}
