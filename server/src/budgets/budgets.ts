import { createHmac, randomBytes } from 'node:crypto';
import { eq, sql } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';
import { ApiError } from '../api-error';
import { getCallerNetwork } from '../caller-address';
import type { Database, Orm } from '../db/database';
import { budgetKeys, budgetUsage } from '../db/schema/budgets';

export const HOUR_MS = 3_600_000;

/** An allowance of requests or bytes for each caller in each fixed window. */
export interface Budget {
  name: string;
  limit: number;
  windowMs: number;
}

async function getOrCreateWindowKey(orm: Orm, expiresAt: Date): Promise<string> {
  const [existing] = await orm.select().from(budgetKeys).where(eq(budgetKeys.expiresAt, expiresAt));
  if (existing) return existing.key;
  // When another replica inserts first, the no-op update makes RETURNING yield that replica's key.
  const [stored] = await orm
    .insert(budgetKeys)
    .values({ expiresAt, key: randomBytes(32).toString('base64url') })
    .onConflictDoUpdate({ target: budgetKeys.expiresAt, set: { expiresAt } })
    .returning();
  if (!stored) throw new Error('Upsert into budget_keys returned no row');
  return stored.key;
}

/** Per-caller budgets that all replicas share through PostgreSQL. */
export class Budgets {
  readonly #database: Database;
  readonly #secret: string;
  readonly #now: () => number;

  constructor(database: Database, secret: string | null, now: () => number) {
    this.#database = database;
    this.#secret = secret ?? '';
    this.#now = now;
  }

  /**
   * Adds `amount` to the caller's usage. If that would pass the limit, adds nothing and throws a
   * 429 `ApiError`. Throws `DatabaseUnavailableError` during an outage.
   */
  async charge(request: Pick<FastifyRequest, 'ip'>, budget: Budget, amount = 1): Promise<void> {
    const subject = `${budget.name} ${getCallerNetwork(request)}`;
    const nowMs = this.#now();
    const remainingMs = budget.windowMs - (nowMs % budget.windowMs);
    const isAdmitted =
      amount <= budget.limit &&
      (await this.#addUsage(subject, amount, budget.limit, new Date(nowMs + remainingMs)));
    if (!isAdmitted) {
      const message = `The ${budget.name} budget of this address is used up`;
      throw new ApiError(429, 'budget-exceeded', message, Math.ceil(remainingMs / 1000));
    }
  }

  #addUsage(subject: string, amount: number, limit: number, expiresAt: Date): Promise<boolean> {
    return this.#database.run(async (orm) => {
      const hmacKey = this.#secret + (await getOrCreateWindowKey(orm, expiresAt));
      const callerHash = createHmac('sha256', hmacKey).update(subject).digest('base64url');
      const newTotal = sql`${budgetUsage.usedAmount} + ${amount}`;
      const { rowCount } = await orm
        .insert(budgetUsage)
        .values({ callerHash, usedAmount: amount, expiresAt })
        .onConflictDoUpdate({
          target: budgetUsage.callerHash,
          set: { usedAmount: newTotal },
          setWhere: sql`${newTotal} <= ${limit}`,
        });
      return rowCount === 1;
    });
  }
}
