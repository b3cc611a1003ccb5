import { and, eq, gt } from 'drizzle-orm';
import * as v from 'valibot';
import type { ServerContext } from '../context';
import { ignoreDatabaseOutage } from '../db/database';
import { whoisCache } from '../db/schema/whois';

export interface CacheOptions<Value> {
  keyPrefix: string;
  /** A stored value that no longer fits it counts as a miss. */
  schema: v.GenericSchema<unknown, Value>;
  /** The longest time to keep `value`, or null to not store it. */
  getTtlMs: (value: Value) => number | null;
}

/** A read-through cache in PostgreSQL. Concurrent callers of one key share one load. */
export class ReadThroughCache<Value> {
  readonly #context: Pick<ServerContext, 'database' | 'now'>;
  readonly #options: CacheOptions<Value>;
  readonly #pendingLoads = new Map<string, Promise<Value>>();

  constructor(context: Pick<ServerContext, 'database' | 'now'>, options: CacheOptions<Value>) {
    this.#context = context;
    this.#options = options;
  }

  getOrLoad(name: string, loadValue: () => Promise<Value>): Promise<Value> {
    const key = `${this.#options.keyPrefix}:${name}`;
    // The shared promise spans the read and the write, so no caller can miss both it and the row.
    const pendingLoad =
      this.#pendingLoads.get(key) ??
      this.#readOrLoad(key, loadValue).finally(() => this.#pendingLoads.delete(key));
    this.#pendingLoads.set(key, pendingLoad);
    return pendingLoad;
  }

  async #readOrLoad(key: string, loadValue: () => Promise<Value>): Promise<Value> {
    const { database, now } = this.#context;
    const isFresh = gt(whoisCache.expiresAt, new Date(now()));
    const [row] = await database.run((orm) =>
      orm
        .select()
        .from(whoisCache)
        .where(and(eq(whoisCache.key, key), isFresh)),
    );
    const stored = v.safeParse(this.#options.schema, row?.value);
    if (stored.success) return stored.output;

    const value = await loadValue();
    const ttlMs = this.#options.getTtlMs(value);
    if (ttlMs !== null) await this.#writeRow(key, value, ttlMs).catch(ignoreDatabaseOutage);
    return value;
  }

  async #writeRow(key: string, value: Value, ttlMs: number): Promise<void> {
    const nowMs = this.#context.now();
    const expiresAt = new Date(nowMs - (nowMs % (ttlMs / 2)) + ttlMs);
    await this.#context.database.run((orm) =>
      orm
        .insert(whoisCache)
        .values({ key, value, expiresAt })
        .onConflictDoUpdate({ target: whoisCache.key, set: { value, expiresAt } }),
    );
  }
}
