import type { Database } from '../../src/db/database';
import { buildHistoryInsert, type HistoryRow } from '../../src/db/history';

/** A successful run of the counter tool. */
export function createHistoryRow(overrides: Partial<HistoryRow> = {}): HistoryRow {
  return {
    id: 'run',
    tool: 'counter',
    target: 'example.com',
    params: '{"target":"example.com"}',
    status: 'success',
    startedAt: new Date(0),
    durationMs: 10,
    resultSummary: 'Counted 1',
    resultTone: 'good',
    failureMessage: null,
    failureAdvice: null,
    resultJson: '{"total":1,"version":1}',
    ...overrides,
  };
}

export async function insertHistoryRow(database: Database, overrides: Partial<HistoryRow> = {}) {
  await database.batch(buildHistoryInsert(database, createHistoryRow(overrides)));
}
