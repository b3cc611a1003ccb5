import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 10;
/** Long enough for a daemon to start on a fully loaded machine. */
const WAIT_TIMEOUT_MS = 60_000;

export async function waitUntil(
  isSatisfied: () => boolean | Promise<boolean>,
  describeCondition: () => string,
): Promise<void> {
  const deadline = performance.now() + WAIT_TIMEOUT_MS;
  while (!(await isSatisfied())) {
    if (performance.now() > deadline) {
      throw new Error(`Timed out after ${WAIT_TIMEOUT_MS} ms waiting for ${describeCondition()}`);
    }
    await sleep(POLL_INTERVAL_MS);
  }
}
