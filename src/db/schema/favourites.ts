import { integer, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';
import type { FormValues } from '../../runs/tool';

export const favourites = sqliteTable(
  'favourites',
  {
    id: text('id').primaryKey(),
    tool: text('tool').notNull(),
    target: text('target').notNull(),
    params: text('params', { mode: 'json' }).$type<FormValues>().notNull(),
    label: text('label').notNull(),
    createdAt: integer('created_at', { mode: 'timestamp_ms' }).notNull(),
  },
  (table) => [uniqueIndex('favourites_tool_target').on(table.tool, table.target)],
);

export type Favourite = typeof favourites.$inferSelect;
