import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** Holds at most one row. */
export const entitlements = sqliteTable('entitlements', {
  id: integer('id').primaryKey(),
  premium: integer('premium', { mode: 'boolean' }).notNull(),
  plan: text('plan', { enum: ['none', 'monthly', 'yearly', 'lifetime'] }).notNull(),
  expiresAt: integer('expires_at', { mode: 'timestamp_ms' }),
  inTrial: integer('in_trial', { mode: 'boolean' }).notNull(),
  lastCheckedAt: integer('last_checked_at', { mode: 'timestamp_ms' }).notNull(),
  purchaseToken: text('purchase_token'),
});
