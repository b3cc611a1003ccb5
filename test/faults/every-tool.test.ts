import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { decodeHistoryEntry, encodeHistoryRow } from '../../src/runs/history-entry';
import { INTERRUPTIONS } from '../../src/runs/interruption';
import { TOOLS } from '../../src/tools/registry';
import { expectReadableEntry } from './expectations';
import { PEER_FAULTS, type PeerFaultName } from './peer-faults';
import { createSimulatedPhone, type SimulatedPhone, type SimulatedRun } from './simulated-phone';
import { TOOL_CASES } from './tool-cases';

const PEER_FAULT_NAMES = Object.keys(PEER_FAULTS) as PeerFaultName[];
/** How long after the sockets fail the OS reports that the network is gone. */
const OFFLINE_REPORT_DELAY_MS = 300;
const MAX_STORED_LENGTH = 200_000;

let phone: SimulatedPhone;

beforeEach(async () => {
  vi.useFakeTimers();
  phone = await createSimulatedPhone();
});

afterEach(() => {
  vi.useRealTimers();
});

test('every registered tool has a case', () => {
  expect(Object.keys(TOOL_CASES).sort()).toEqual(TOOLS.map(({ id }) => id).sort());
});

describe.each(TOOLS.filter(({ id }) => id in TOOL_CASES))('$id', (tool) => {
  const { values, fatalFaults, midRunMs, expectedAfterDrop } = TOOL_CASES[tool.id]!;

  async function expectCleanEnd({ entry, saveError }: SimulatedRun) {
    expect(saveError).toBeNull();
    expectReadableEntry(tool, entry);
    expect(await phone.readEntry(tool, entry.id)).toEqual(entry);
    expect(JSON.stringify(entry).length).toBeLessThan(MAX_STORED_LENGTH);
    expect(phone.getOpenSocketCount()).toBe(0);
  }

  test('keeps its results and blames no peer when the network drops', async () => {
    const run = await phone.runTool(tool, values, {
      delayMs: midRunMs,
      begin() {
        phone.removeRoutes();
        setTimeout(phone.reportOffline, OFFLINE_REPORT_DELAY_MS);
      },
    });

    expect(run.entry).toMatchObject(expectedAfterDrop);
    expect(run.entry.failure).toEqual(
      run.entry.status === 'success' ? null : INTERRUPTIONS.networkLost,
    );
    await expectCleanEnd(run);
  });

  test('can reopen each intermediate result, as after the app is killed', async () => {
    const { updates } = await phone.runTool(tool, values);

    expect(updates.at(-1)?.status).toBe('success');
    for (const update of updates.filter(({ result }) => result !== null)) {
      const entry = {
        ...update,
        status: 'partial' as const,
        failure: INTERRUPTIONS.killed,
        summary: tool.summarizeResult(update.result, 'partial'),
      };
      expect(decodeHistoryEntry(tool, encodeHistoryRow(tool, entry))).toEqual(entry);
      expectReadableEntry(tool, entry);
    }
  });

  test('shows its result and keeps the earlier one when the database refuses writes', async () => {
    const earlierRun = await phone.runTool(tool, values);

    const run = await phone.runTool(tool, values, { delayMs: midRunMs, begin: phone.refuseWrites });

    expect(run).toMatchObject({ entry: { status: 'success' }, saveError: expect.any(Error) });
    expect(await phone.readEntry(tool, earlierRun.entry.id)).toEqual(earlierRun.entry);
  });

  test.each(PEER_FAULT_NAMES)('ends cleanly with peer fault "%s" from the start', async (name) => {
    phone.setPeerFault(PEER_FAULTS[name]);

    const run = await phone.runTool(tool, values);

    expect(run.entry.status).toBe(fatalFaults.includes(name) ? 'failed' : 'success');
    await expectCleanEnd(run);
  });

  test.each(PEER_FAULT_NAMES)('ends cleanly with peer fault "%s" in mid-run', async (name) => {
    const begin = () => phone.setPeerFault(PEER_FAULTS[name]);

    await expectCleanEnd(await phone.runTool(tool, values, { delayMs: midRunMs, begin }));
  });
});
