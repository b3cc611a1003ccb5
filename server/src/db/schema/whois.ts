import { index, json, pgTable, text, timestamp } from 'drizzle-orm/pg-core';

/** Registries' answers and IANA's bootstrap files. No column refers to a caller. */
export const whoisCache = pgTable(
  'whois_cache',
  {
    key: text('key').primaryKey(),
    /** Not jsonb, which rejects the escape \u0000. */
    value: json('value').notNull(),
    /** Rounded to a boundary that many rows share, so it does not date a request. */
    expiresAt: timestamp('expires_at', { withTimezone: true }).notNull(),
  },
  (table) => [index('whois_cache_expires_at_index').on(table.expiresAt)],
);
