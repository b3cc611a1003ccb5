import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { RunStatus } from '../../runs/run-status';
import type { Tone } from '../../text/tone';

// The JSON columns are plain text and are parsed row by row, so one bad row fails no query.
export const historyEntries = sqliteTable(
  'history_entries',
  {
    id: text('id').primaryKey(),
    tool: text('tool').notNull(),
    target: text('target').notNull(),
    params: text('params').notNull(),
    status: text('status').$type<RunStatus>().notNull(),
    startedAt: integer('started_at', { mode: 'timestamp_ms' }).notNull(),
    durationMs: integer('duration_ms').notNull(),
    resultSummary: text('result_summary').notNull(),
    resultTone: text('result_tone').$type<Tone>().notNull(),
    failureMessage: text('failure_message'),
    failureAdvice: text('failure_advice'),
    // Last, so that SQLite lists the other columns without reading this one's overflow pages.
    resultJson: text('result_json'),
  },
  (table) => [index('history_entries_started_at').on(table.startedAt)],
);
