// Runs and stops the first tool 200 times, then runs the second to its end and prints its entry.
import { setTimeout as sleep } from 'node:timers/promises';
import { ROUND_COUNT, startToolById, toolIds } from './tool-runs';

/** Lets the run's first native call begin. */
const STOP_DELAY_MS = 2;

const [stoppedToolId = '', finalToolId = ''] = toolIds;
for (let roundIndex = 0; roundIndex < ROUND_COUNT; roundIndex++) {
  const run = await startToolById(stoppedToolId);
  await sleep(STOP_DELAY_MS);
  run.stop();
  await run.waitForEnd();
}

const finalRun = await startToolById(finalToolId);
// Blocked native calls would keep the process alive.
process.stdout.write(JSON.stringify(await finalRun.waitForEnd()), () => process.exit());
