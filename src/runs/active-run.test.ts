import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { openMemoryDatabase } from '../../dev/node-sqlite';
import { createCannedPrimitives } from '../../test/canned/create-canned-primitives';
import { createCounterTool } from '../../test/support/counter-tool';
import {
  CELLULAR_LINK,
  CELLULAR_NETWORK,
  createLink,
  OFFLINE_NETWORK,
} from '../../test/support/network';
import { startTool } from '../../test/support/run-tool';
import { findHistoryRow, settleRunningRows } from '../db/history';
import { ProbeError } from '../ports/probe-error';
import { CHECKPOINT_INTERVAL_MS } from './active-run';
import { decodeHistoryEntry } from './history-entry';
import { INTERRUPTIONS } from './interruption';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

async function startCounter(overrides = {}) {
  const tool = createCounterTool(overrides);
  const database = await openMemoryDatabase();
  const subscribeToNetwork = vi.fn(() => () => undefined);
  const subscribeToForeground = vi.fn(() => () => undefined);
  const run = await startTool(tool, {}, createCannedPrimitives(), {
    database,
    subscribeToNetwork,
    subscribeToForeground,
  });
  return {
    ...run,
    database,
    setNetwork: subscribeToNetwork.mock.calls[0][0],
    setForeground: subscribeToForeground.mock.calls[0][0],
    readStoredEntry: async () =>
      decodeHistoryEntry(tool, await findHistoryRow(database, run.updates[0].id)),
  };
}

test('a hundred events in a second cause ten redraws', async () => {
  const run = await startCounter();
  await vi.advanceTimersByTimeAsync(1000);
  expect(run.updates.slice(1)).toHaveLength(10);
});

test('a finished run is stored as it was shown', async () => {
  const run = await startCounter();
  await vi.advanceTimersByTimeAsync(10_000);
  const entry = await run.waitForEnd();
  expect(entry).toMatchObject({ status: 'success', durationMs: 10_000, result: { total: 1000 } });
  expect(await run.readStoredEntry()).toEqual(entry);
});

test('Stop saves the events that were not drawn yet', async () => {
  const run = await startCounter();
  await vi.advanceTimersByTimeAsync(155);
  run.stop();
  await run.waitForEnd();
  expect(await run.readStoredEntry()).toMatchObject({ status: 'cancelled', result: { total: 15 } });
});

test('Stop does not wait for a tool that ignores its signal', async () => {
  const run = await startCounter({ run: () => new Promise(() => undefined) });
  run.stop();
  expect((await run.waitForEnd()).summary.text).toBe('Stopped');
});

test('a run ends once, for its first cause', async () => {
  const run = await startCounter();
  run.stop();
  run.setNetwork(OFFLINE_NETWORK);
  await vi.advanceTimersByTimeAsync(5000);
  expect(run.updates.map(({ status }) => status)).toEqual(['running', 'cancelled']);
});

test('an ended run leaves no timer', async () => {
  const run = await startCounter();
  run.stop();
  await run.waitForEnd();
  expect(vi.getTimerCount()).toBe(0);
});

test.each([
  ['losing the network', (run) => run.setNetwork(OFFLINE_NETWORK), INTERRUPTIONS.networkLost],
  [
    'moving to mobile data',
    (run) => run.setNetwork(CELLULAR_NETWORK),
    INTERRUPTIONS.networkChanged,
  ],
  ['suspension', (run) => run.setForeground(false), INTERRUPTIONS.suspended],
])('%s ends a run as partial', async (_name, interruptRun, failure) => {
  const run = await startCounter();
  await vi.advanceTimersByTimeAsync(35);
  interruptRun(run);
  expect(await run.waitForEnd()).toMatchObject({
    status: 'partial',
    failure,
    result: { total: 3 },
  });
});

test('an interrupted run with no results is failed', async () => {
  const run = await startCounter();
  run.setNetwork(OFFLINE_NETWORK);
  expect(await run.waitForEnd()).toMatchObject({
    status: 'failed',
    summary: { text: 'The connection was lost' },
  });
});

test('an idle link that comes up does not end a run', async () => {
  const run = await startCounter();
  run.setNetwork({ links: [createLink(), { ...CELLULAR_LINK, isDefault: false }] });
  await vi.advanceTimersByTimeAsync(500);
  expect(run.updates.at(-1).status).toBe('running');
});

test('a probe error is worded for the user', async () => {
  const run = await startCounter({
    run: () => Promise.reject(new ProbeError('name-not-found', 'EAI_NONAME')),
  });
  expect(await run.waitForEnd()).toMatchObject({
    status: 'failed',
    failure: { message: 'No such name' },
  });
});

test('a reducer that throws fails the run', async () => {
  const run = await startCounter({
    reduceEvents: () => {
      throw new Error('reducer defect');
    },
  });
  await vi.advanceTimersByTimeAsync(200);
  expect((await run.waitForEnd()).failure.advice).toContain('reducer defect');
});

test('a killed run is settled as partial with its last checkpoint', async () => {
  const run = await startCounter();
  await vi.advanceTimersByTimeAsync(CHECKPOINT_INTERVAL_MS + 50);
  await settleRunningRows(run.database, INTERRUPTIONS.killed);
  const entry = await run.readStoredEntry();
  expect(entry).toMatchObject({ status: 'partial', failure: INTERRUPTIONS.killed });
  expect(entry.result.total).toBeGreaterThan(180);
});

test('a run killed before its first checkpoint is settled as failed', async () => {
  const run = await startCounter();
  await settleRunningRows(run.database, INTERRUPTIONS.killed);
  expect(await run.readStoredEntry()).toMatchObject({ status: 'failed', result: null });
});
