import {
  and,
  desc,
  eq,
  getTableColumns,
  isNotNull,
  isNull,
  lt,
  notInArray,
  sql,
} from 'drizzle-orm';
import type { BatchItem } from 'drizzle-orm/batch';
import type { FailureText } from '../runs/run-failure';
import type { Database } from './database';
import { historyEntries } from './schema/history';

export const MAX_HISTORY_ENTRIES = 500;

export type HistoryRow = typeof historyEntries.$inferSelect;

/** A row without its result, which can be large. */
export type HistoryListRow = Omit<HistoryRow, 'resultJson'>;

// Insertion order, not `startedAt`: after the clock is set back, the newest run must still be first.
const NEWEST_FIRST = desc(sql`rowid`);

/** The statements that add a row and prune the oldest, to be run in one batch. */
export function buildHistoryInsert(
  database: Database,
  row: HistoryRow,
): [BatchItem<'sqlite'>, BatchItem<'sqlite'>] {
  const newestIds = database
    .select({ id: historyEntries.id })
    .from(historyEntries)
    .orderBy(NEWEST_FIRST)
    .limit(MAX_HISTORY_ENTRIES);
  return [
    database.insert(historyEntries).values(row),
    database.delete(historyEntries).where(notInArray(historyEntries.id, newestIds)),
  ];
}

export async function updateHistoryRow(
  database: Database,
  { id, ...columns }: HistoryRow,
): Promise<void> {
  await database.update(historyEntries).set(columns).where(eq(historyEntries.id, id));
}

export async function listHistoryRows(database: Database): Promise<HistoryListRow[]> {
  const { resultJson, ...listColumns } = getTableColumns(historyEntries);
  return database.select(listColumns).from(historyEntries).orderBy(NEWEST_FIRST);
}

export async function findHistoryRow(
  database: Database,
  id: string,
): Promise<HistoryRow | undefined> {
  return database.select().from(historyEntries).where(eq(historyEntries.id, id)).get();
}

export interface SuccessfulRunQuery {
  toolId: string;
  target?: string;
  startedBefore?: Date;
  limit: number;
}

export async function listSuccessfulRows(
  database: Database,
  query: SuccessfulRunQuery,
): Promise<HistoryRow[]> {
  const filter = and(
    eq(historyEntries.tool, query.toolId),
    eq(historyEntries.status, 'success'),
    query.target === undefined ? undefined : eq(historyEntries.target, query.target),
    query.startedBefore === undefined
      ? undefined
      : lt(historyEntries.startedAt, query.startedBefore),
  );
  return database
    .select()
    .from(historyEntries)
    .where(filter)
    .orderBy(NEWEST_FIRST)
    .limit(query.limit);
}

/** Ends the rows that a killed process left running: partial with a checkpoint, else failed. */
export async function settleRunningRows(database: Database, failure: FailureText): Promise<void> {
  const isRunning = eq(historyEntries.status, 'running');
  const failureColumns = { failureMessage: failure.message, failureAdvice: failure.advice };
  await database.batch([
    database
      .update(historyEntries)
      .set({ ...failureColumns, status: 'partial' })
      .where(and(isRunning, isNotNull(historyEntries.resultJson))),
    database
      .update(historyEntries)
      .set({
        ...failureColumns,
        status: 'failed',
        resultSummary: failure.message,
        resultTone: 'bad',
      })
      .where(and(isRunning, isNull(historyEntries.resultJson))),
  ]);
}

export async function deleteHistoryRow(database: Database, id: string): Promise<void> {
  await database.delete(historyEntries).where(eq(historyEntries.id, id));
}

export async function deleteAllHistoryRows(database: Database): Promise<void> {
  await database.delete(historyEntries);
}
