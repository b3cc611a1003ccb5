import { openMemoryDatabase } from '../../dev/node-sqlite';
import { createProbes } from '../../src/net/create-probes';
import type { NetworkState } from '../../src/ports/network';
import type { ProbePrimitives } from '../../src/ports/probe-primitives';
import type { HistoryEntry } from '../../src/runs/history-entry';
import type { RunEnvironment } from '../../src/runs/run-environment';
import { startRun } from '../../src/runs/start-run';
import type { AnyTool, FormValues, Tool } from '../../src/runs/tool';
import { WIFI_NETWORK } from './network';

export type RunOptions = Partial<RunEnvironment> & { network?: NetworkState };

export async function createRunEnvironment(
  primitives: ProbePrimitives,
  { network = WIFI_NETWORK, ...overrides }: RunOptions = {},
): Promise<RunEnvironment> {
  return {
    probes: createProbes(primitives),
    apiUrl: null,
    database: overrides.database ?? (await openMemoryDatabase()),
    now: () => Date.now(),
    isPremium: () => true,
    getFormEnvironment: () => ({ network, pingIntervalMs: 1000 }),
    requestLocalNetwork: async () => 'granted',
    subscribeToNetwork: () => () => undefined,
    subscribeToForeground: () => () => undefined,
    ...overrides,
  };
}

/** Starts a tool through the real run life cycle. Throws if the run is refused or cannot be saved. */
export async function startTool<Params, Event, Result extends object>(
  tool: Tool<Params, Event, Result>,
  values: FormValues,
  primitives: ProbePrimitives,
  options?: RunOptions,
) {
  const updates: HistoryEntry<Result>[] = [];
  const outcome = await startRun(
    {
      tool: tool as AnyTool,
      values,
      isConfirmed: true,
      onUpdate: (entry) => updates.push(entry as HistoryEntry<Result>),
    },
    await createRunEnvironment(primitives, options),
  );
  if (outcome.kind !== 'started')
    throw new Error(`The run was refused: ${JSON.stringify(outcome)}`);
  const { run } = outcome;

  async function waitForEnd() {
    const { entry, saveError } = await run.ended;
    if (saveError) throw saveError;
    return entry as HistoryEntry<Result>;
  }

  return { updates, waitForEnd, stop: () => run.stop() };
}

/** Runs a tool to its end and returns its history entry. */
export async function runTool<Params, Event, Result extends object>(
  ...args: Parameters<typeof startTool<Params, Event, Result>>
) {
  return (await startTool(...args)).waitForEnd();
}
