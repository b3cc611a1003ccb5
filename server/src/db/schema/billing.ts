import { index, json, pgTable, text, timestamp } from 'drizzle-orm/pg-core';
import type { PurchaseState } from '../../../../src/wire/billing';

/** Purchases that were premium at their last check. No column refers to a caller. */
export const premiumPurchases = pgTable(
  'premium_purchases',
  {
    idHash: text('id_hash').primaryKey(),
    state: json('state').$type<PurchaseState>().notNull(),
    /** Rounded to midnight UTC, so it does not give the time of a request. */
    expiresAt: timestamp('expires_at', { withTimezone: true }).notNull(),
  },
  (table) => [index('premium_purchases_expires_at_index').on(table.expiresAt)],
);

/** Google Play tokens and orders that grant nothing, whatever the store still reports for them. */
export const retiredPurchases = pgTable('retired_purchases', {
  idHash: text('id_hash').primaryKey(),
  status: text('status', { enum: ['replaced', 'refunded'] }).notNull(),
});
