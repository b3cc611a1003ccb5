import { expect, test } from 'vitest';
import { openMemoryDatabase } from '../../dev/node-sqlite';
import { createCounterTool } from '../../test/support/counter-tool';
import { createHistoryRow, insertHistoryRow } from '../../test/support/history';
import { decodeHistoryEntry } from './history-entry';
import { compareWithPreviousRun } from './past-runs';

const tool = createCounterTool({ compareRuns: () => [] });
const entry = decodeHistoryEntry(tool, createHistoryRow({ startedAt: new Date(50) }));

test('the baseline is the last earlier success on the same target', async () => {
  const database = await openMemoryDatabase();
  await insertHistoryRow(database, { id: 'older', startedAt: new Date(10) });
  await insertHistoryRow(database, { id: 'baseline', startedAt: new Date(20) });
  await insertHistoryRow(database, { id: 'stopped', startedAt: new Date(30), status: 'cancelled' });
  await insertHistoryRow(database, {
    id: 'other-target',
    startedAt: new Date(40),
    target: 'example.org',
  });
  await insertHistoryRow(database, { id: 'later', startedAt: new Date(60) });
  expect(await compareWithPreviousRun(database, tool, entry)).toEqual({
    previousStartedAt: new Date(20),
    changes: [],
  });
});

test('a stopped run never claims that nothing changed', async () => {
  const database = await openMemoryDatabase();
  await insertHistoryRow(database);
  expect(
    await compareWithPreviousRun(database, tool, { ...entry, status: 'cancelled' }),
  ).toBeNull();
});
