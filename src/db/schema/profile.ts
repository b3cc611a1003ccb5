import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const GOALS = ['fix-wifi', 'map-devices', 'inspect-servers', 'plan-networks'] as const;
export type Goal = (typeof GOALS)[number];

export const profiles = sqliteTable('profiles', {
  id: text('id').primaryKey(),
  goals: text('goals', { mode: 'json' }).$type<Goal[]>().notNull(),
  onboardedAt: integer('onboarded_at', { mode: 'timestamp_ms' }).notNull(),
  noticeAcceptedAt: integer('notice_accepted_at', { mode: 'timestamp_ms' }).notNull(),
  theme: text('theme', { enum: ['system', 'dark', 'light'] }).notNull(),
  pingIntervalMs: integer('ping_interval_ms').notNull(),
});

export type Profile = typeof profiles.$inferSelect;
