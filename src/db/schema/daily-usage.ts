import { integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const dailyUsage = sqliteTable(
  'daily_usage',
  {
    /** YYYY-MM-DD in local time. */
    date: text('date').notNull(),
    tool: text('tool').notNull(),
    runs: integer('runs').notNull(),
  },
  (table) => [primaryKey({ columns: [table.date, table.tool] })],
);
