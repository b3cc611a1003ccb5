import { describe, expect, test } from 'vitest';
import { openMemoryConnection, openMemoryDatabase } from '../../dev/node-sqlite';
import { createCannedPrimitives } from '../../test/canned/create-canned-primitives';
import { createCounterTool } from '../../test/support/counter-tool';
import { CELLULAR_NETWORK, OFFLINE_NETWORK } from '../../test/support/network';
import { createRunEnvironment } from '../../test/support/run-tool';
import { listHistoryRows } from '../db/history';
import { dailyUsage } from '../db/schema/daily-usage';
import { startRun } from './start-run';

const CONFIRMATION = { title: 'Use mobile data?', message: '', confirmLabel: 'Run' };
const denyPermission = async () => 'denied';

async function setUp({ tool: toolOverrides = {}, options = {}, values = {} } = {}) {
  const connection = openMemoryConnection();
  const database = await openMemoryDatabase(connection);
  const environment = await createRunEnvironment(createCannedPrimitives(), {
    database,
    isPremium: () => false,
    ...options,
  });
  const tool = createCounterTool({
    isPremium: true,
    run: async (_params, { emit }) => emit(1),
    ...toolOverrides,
  });

  async function requestRun() {
    const outcome = await startRun(
      { tool, values, isConfirmed: false, onUpdate: () => undefined },
      environment,
    );
    return outcome.kind === 'started'
      ? { kind: outcome.kind, ...(await outcome.run.ended) }
      : outcome;
  }

  return { connection, database, requestRun };
}

describe.each([
  [
    'invalid input',
    { values: { target: '' } },
    { kind: 'invalid-input', errors: { target: 'Enter a host.' } },
  ],
  [
    'no network',
    { options: { network: OFFLINE_NETWORK } },
    { kind: 'blocked', blocker: 'offline' },
  ],
  [
    'a LAN tool on cellular',
    { tool: { requirement: 'lan' }, options: { network: CELLULAR_NETWORK } },
    { kind: 'blocked', blocker: 'needs-lan' },
  ],
  [
    'a local target without permission',
    { values: { target: '192.168.1.1' }, options: { requestLocalNetwork: denyPermission } },
    { kind: 'blocked', blocker: 'permission-denied' },
  ],
  [
    'an unanswered question',
    { tool: { getConfirmation: () => CONFIRMATION } },
    { kind: 'needs-confirmation', confirmation: CONFIRMATION },
  ],
])('%s', (_name, scenario, expected) => {
  test('is refused with its reason', async () => {
    const { requestRun } = await setUp(scenario);
    expect(await requestRun()).toEqual(expected);
  });

  test('costs no free run and leaves no history', async () => {
    const { database, requestRun } = await setUp(scenario);
    await requestRun();
    expect(await listHistoryRows(database)).toEqual([]);
    expect(await database.select().from(dailyUsage)).toEqual([]);
  });
});

test('a remote target needs no local network permission', async () => {
  const { requestRun } = await setUp({ options: { requestLocalNetwork: denyPermission } });
  expect((await requestRun()).kind).toBe('started');
});

test('a tool that needs no network runs offline', async () => {
  const { requestRun } = await setUp({
    tool: { requirement: 'none' },
    options: { network: OFFLINE_NETWORK },
  });
  expect(await requestRun()).toMatchObject({ entry: { status: 'success' } });
});

describe('free runs', () => {
  test('two requests at once charge one run', async () => {
    const { database, requestRun } = await setUp();
    const outcomes = await Promise.all([requestRun(), requestRun()]);
    expect(outcomes.map(({ kind }) => kind)).toEqual(['started', 'needs-premium']);
    expect(await listHistoryRows(database)).toHaveLength(1);
  });

  test('the run comes back at local midnight', async () => {
    let nowMs = new Date(2027, 0, 8, 23, 59, 59).getTime();
    const { requestRun } = await setUp({ options: { now: () => nowMs } });
    await requestRun();
    expect((await requestRun()).kind).toBe('needs-premium');
    nowMs += 1000;
    expect((await requestRun()).kind).toBe('started');
  });

  test('a premium user has no limit', async () => {
    const { requestRun } = await setUp({ options: { isPremium: () => true } });
    await requestRun();
    expect((await requestRun()).kind).toBe('started');
  });

  test('a guided check gets each premium step once a day', async () => {
    const claims = [];
    const run = async (_params, { claimPremiumStep }) =>
      void claims.push(await claimPremiumStep('tls'));
    const { requestRun } = await setUp({ tool: { isPremium: false, run } });
    await requestRun();
    await requestRun();
    expect(claims).toEqual([true, false]);
  });
});

describe('when the database refuses writes', () => {
  test('a metered run does not start', async () => {
    const { connection, requestRun } = await setUp();
    await connection.execute('PRAGMA query_only = ON', []);
    expect(await requestRun()).toEqual({ kind: 'storage-failed' });
  });

  test('another run gives its result and reports that it was not saved', async () => {
    const { connection, requestRun } = await setUp({ tool: { isPremium: false } });
    await connection.execute('PRAGMA query_only = ON', []);
    expect(await requestRun()).toMatchObject({
      entry: { result: { total: 1 } },
      saveError: expect.any(Error),
    });
  });
});
