import * as v from 'valibot';
import { sleep } from '../../src/net/abort';
import type { Tool } from '../../src/runs/tool';

type CounterTool = Tool<null, number, { total: number }>;

/** A minimal tool for tests of the life cycle. By default it counts once every 10 ms for 10 s. */
export function createCounterTool(overrides: Partial<CounterTool> = {}): CounterTool {
  return {
    id: 'counter',
    title: 'Counter',
    tagline: '',
    description: '',
    icon: 'activity',
    group: 'utilities',
    isPremium: false,
    requirement: 'network',
    getDefaultValues: () => ({ target: 'example.com' }),
    parseInput: ({ target }) =>
      target
        ? { ok: true, params: null, target, values: { target }, hosts: [target] }
        : { ok: false, errors: { target: 'Enter a host.' } },
    async run(_params, { emit, signal }) {
      for (let tickIndex = 0; tickIndex < 1000; tickIndex++) {
        await sleep(10, signal);
        emit(1);
      }
    },
    createResult: () => ({ total: 0 }),
    reduceEvents: ({ total }, events) => ({ total: total + events.length }),
    storage: { version: 1, schema: v.object({ total: v.number() }) },
    hasData: ({ total }) => total > 0,
    summarizeResult: ({ total }) => ({ text: `Counted ${total}`, tone: 'good' }),
    formatText: ({ total }) => `Total: ${total}`,
    loadUi: async () => ({ ResultView: () => null }),
    ...overrides,
  };
}
