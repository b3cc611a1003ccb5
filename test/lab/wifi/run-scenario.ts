import { limitRate, runProbe, startBackend, withLab, type Lab, type ProbeEntry } from '..';
import { PARTS, type Part, type Verdict, type WifiResult } from '../../../src/tools/wifi/result';

export const MAX_CHECK_MS = 20_000;

/** Where `startBackend` listens. */
const BACKEND_URL = 'http://api.example.net:8080';
/** A home line. Unshaped, the load would measure this machine's processor. */
const DEFAULT_LINE = { megabitsPerSecond: 40, queueMs: 20 };

export interface Scenario {
  name: string;
  /** The rate and queue of the link to the provider. */
  line?: Parameters<typeof limitRate>[2];
  /**
   * `absent` starts no backend process, which also saves time where a fault hides the backend.
   * `not-configured` gives the app no address either.
   */
  backend?: 'absent' | 'not-configured';
  faults: ((lab: Lab) => Promise<unknown>)[];
  expectedKind: Verdict['kind'];
  /** Every other part is healthy, and must not be blamed. */
  faultyParts: Part[];
}

async function prepareLab(lab: Lab, scenario: Scenario): Promise<Record<string, string>> {
  const url = scenario.backend ? BACKEND_URL : (await startBackend(lab)).url;
  await limitRate(lab, 'provider', scenario.line ?? DEFAULT_LINE);
  for (const addFault of scenario.faults) await addFault(lab);
  return scenario.backend === 'not-configured' ? {} : { API_URL: url };
}

/** Runs the check once, in a lab of its own. */
export function runScenario(scenario: Scenario): Promise<ProbeEntry<WifiResult>> {
  return withLab({ parts: ['dns', 'backend'] }, async (lab) => {
    const env = await prepareLab(lab, scenario);
    return (await runProbe<WifiResult>(lab, 'wifi', '', {}, { env })).entry;
  });
}

export function listWronglyBlamedParts({ faultyParts }: Scenario, { verdict }: WifiResult): Part[] {
  return PARTS.filter((part) => {
    const status = verdict?.statuses[part];
    return (status === 'weak' || status === 'down') && !faultyParts.includes(part);
  });
}
