import { bigint, index, pgTable, text, timestamp } from 'drizzle-orm/pg-core';

/** One random key for each window end. Once it is deleted, its hashes cannot be recomputed. */
export const budgetKeys = pgTable('budget_keys', {
  expiresAt: timestamp('expires_at', { withTimezone: true }).primaryKey(),
  key: text('key').notNull(),
});

export const budgetUsage = pgTable(
  'budget_usage',
  {
    /** An HMAC of the budget's name and the caller's network. */
    callerHash: text('caller_hash').primaryKey(),
    usedAmount: bigint('used_amount', { mode: 'number' }).notNull(),
    /** The window's end. It is the same for all callers, so it does not date a request. */
    expiresAt: timestamp('expires_at', { withTimezone: true }).notNull(),
  },
  (table) => [index('budget_usage_expires_at_index').on(table.expiresAt)],
);
