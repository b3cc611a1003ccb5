// Runs and stops each tool 200 times, all tools at once, and prints a `RunAndStopReport`.
import { readdirSync } from 'node:fs';
import { setTimeout as sleep } from 'node:timers/promises';
import { ROUND_COUNT, startToolById, toolIds } from './tool-runs';

/** Reaches the speed test's download. */
const MAX_STOP_DELAY_MS = 1500;
const MAX_RELEASE_POLL_COUNT = 200;
const RELEASE_POLL_INTERVAL_MS = 50;

interface ResourceCounts {
  descriptorCount: number;
  threadCount: number;
}

export interface RunAndStopReport {
  before: ResourceCounts;
  after: ResourceCounts;
  /** "tool: message" for each distinct failure. */
  failures: string[];
}

const failures = new Set<string>();

function countResources(): ResourceCounts {
  return {
    descriptorCount: readdirSync('/proc/self/fd').length,
    threadCount: readdirSync('/proc/self/task').length,
  };
}

/** Odd rounds stop in the first 10 ms. Even rounds sweep the later phases. */
function getStopDelayMs(roundIndex: number): number {
  return roundIndex % 2 === 1 ? roundIndex % 10 : MAX_STOP_DELAY_MS / (1 + roundIndex / 2);
}

async function runRounds(toolId: string): Promise<void> {
  for (let roundIndex = 0; roundIndex < ROUND_COUNT; roundIndex++) {
    const run = await startToolById(toolId);
    const stopTimer = setTimeout(run.stop, getStopDelayMs(roundIndex));
    const { failure } = await run.waitForEnd();
    clearTimeout(stopTimer);
    if (failure) failures.add(`${toolId}: ${failure.message}`);
  }
}

/** Native threads close their sockets after the run has ended. */
async function waitForRelease(baseline: ResourceCounts): Promise<void> {
  for (let pollCount = 0; pollCount < MAX_RELEASE_POLL_COUNT; pollCount++) {
    const { descriptorCount, threadCount } = countResources();
    if (descriptorCount <= baseline.descriptorCount && threadCount <= baseline.threadCount) return;
    await sleep(RELEASE_POLL_INTERVAL_MS);
  }
}

// libuv opens a spare descriptor with its first stream, so standard output must exist by now.
const { stdout } = process;
const before = countResources();
await Promise.all(toolIds.map(runRounds));
await waitForRelease(before);

const report: RunAndStopReport = { before, after: countResources(), failures: [...failures] };
// A leaked socket would keep the process alive.
stdout.write(JSON.stringify(report), () => process.exit());
