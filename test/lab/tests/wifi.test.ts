import { it, vi } from 'vitest';
import { listWronglyBlamedParts, MAX_CHECK_MS, runScenario } from '../wifi/run-scenario';
import { SCENARIOS } from '../wifi/scenarios';

// A check mostly waits, so all of them run at once.
vi.setConfig({ maxConcurrency: SCENARIOS.length });

it.concurrent.for(SCENARIOS)('gives $expectedKind for $name', async (scenario, { expect }) => {
  const { resultJson, durationMs } = await runScenario(scenario);

  expect(resultJson.verdict?.kind, JSON.stringify(resultJson)).toBe(scenario.expectedKind);
  expect(listWronglyBlamedParts(scenario, resultJson)).toEqual([]);
  expect(durationMs).toBeLessThan(MAX_CHECK_MS);
});
