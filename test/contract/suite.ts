import type { ProbePrimitives } from '../../src/ports/probe-primitives';
import {
  canRunCheck,
  CHECK_TIMEOUT_MS,
  type ContractCheck,
  type ContractFixtures,
} from './contract';
import { PROBE_CHECKS } from './probe-checks';
import { STREAM_CHECKS, TLS_CHECKS } from './stream-checks';
import { CALL_CHECKS, SYSTEM_CHECKS } from './system-checks';

/** What every `ProbePrimitives` must do. It uses neither a test runner nor Node. */
export const CONTRACT_CHECKS = [
  ...SYSTEM_CHECKS,
  ...CALL_CHECKS,
  ...PROBE_CHECKS,
  ...STREAM_CHECKS,
  ...TLS_CHECKS,
];

/** Ends a check whose native promise never settles. */
const WATCHDOG_MS = 2 * CHECK_TIMEOUT_MS;

export interface CheckOutcome {
  name: string;
  /** Null when the check passed. */
  failure: string | null;
}

async function runCheck(
  check: ContractCheck,
  primitives: ProbePrimitives,
  fixtures: Partial<ContractFixtures>,
): Promise<CheckOutcome> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const failure = await new Promise<string | null>((resolve) => {
    timer = setTimeout(() => resolve(`Did not finish in ${WATCHDOG_MS} ms`), WATCHDOG_MS);
    check.run(primitives, fixtures).then(
      () => resolve(null),
      (error: unknown) => resolve(String(error)),
    );
  });
  clearTimeout(timer);
  return { name: check.name, failure };
}

/** Runs, one at a time, every check whose fixtures are present. */
export async function runContractChecks(
  primitives: ProbePrimitives,
  fixtures: Partial<ContractFixtures>,
  onOutcome: (outcome: CheckOutcome) => void,
): Promise<void> {
  for (const check of CONTRACT_CHECKS) {
    if (canRunCheck(check, fixtures)) onOutcome(await runCheck(check, primitives, fixtures));
  }
}
