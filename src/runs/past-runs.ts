import type { Database } from '../db/database';
import { listSuccessfulRows, type SuccessfulRunQuery } from '../db/history';
import { decodeHistoryEntry, type HistoryEntry } from './history-entry';
import type { AnyTool, Change, EndedRun } from './tool';

export interface RunComparison {
  previousStartedAt: Date;
  changes: Change[];
}

/** Loads the tool's successful runs, newest first, skipping unreadable ones. */
export async function loadSuccessfulRuns(
  database: Database,
  tool: AnyTool,
  query: Omit<SuccessfulRunQuery, 'toolId'>,
): Promise<EndedRun<object>[]> {
  const rows = await listSuccessfulRows(database, { ...query, toolId: tool.id });
  return rows
    .map((row) => decodeHistoryEntry(tool, row))
    .flatMap(({ result, status, startedAt }) => (result ? [{ result, status, startedAt }] : []));
}

/** Compares an ended run with the last successful one on its target. Null if there is none. */
export async function compareWithPreviousRun(
  database: Database,
  tool: AnyTool,
  entry: HistoryEntry,
): Promise<RunComparison | null> {
  const { result, status, startedAt, target } = entry;
  if (!tool.compareRuns || !result || status === 'running') return null;
  const [previous] = await loadSuccessfulRuns(database, tool, {
    target,
    startedBefore: startedAt,
    limit: 1,
  });
  const changes = previous && tool.compareRuns(previous, { result, status, startedAt });
  // An incomplete run cannot show that nothing changed.
  if (!changes || (changes.length === 0 && status !== 'success')) return null;
  return { previousStartedAt: previous.startedAt, changes };
}
