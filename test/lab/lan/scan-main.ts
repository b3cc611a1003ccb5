// Runs one LAN scan on the lab's phone and prints a `ScanReport`. Unlike `probe`, it can withhold
// capabilities, which makes Linux take the iPhone's path, and it counts the process's sockets.
import { readdirSync, statSync } from 'node:fs';
import {
  createDesktopNetworkMonitor,
  createDesktopPrimitives,
} from '../../../dev/probe-host/desktop-module';
import { lanTool } from '../../../src/tools/lan/tool';
import { startTool } from '../../support/run-tool';
import type { ScanOptions, ScanReport } from './scan';

const SAMPLE_INTERVAL_MS = 20;

function countSockets(): number {
  return readdirSync('/proc/self/fd').filter((descriptor) =>
    statSync(`/proc/self/fd/${descriptor}`, { throwIfNoEntry: false })?.isSocket(),
  ).length;
}

const { target, capabilities } = JSON.parse(process.argv[2] ?? '{}') as ScanOptions;
const primitives = createDesktopPrimitives({ capabilities });
const network = await createDesktopNetworkMonitor().getState();
const initialSocketCount = countSockets();
let peakSocketCount = 0;
const sampler = setInterval(() => {
  peakSocketCount = Math.max(peakSocketCount, countSockets() - initialSocketCount);
}, SAMPLE_INTERVAL_MS);

const run = await startTool(lanTool, target === undefined ? {} : { target }, primitives, {
  network,
});
const { result, status, failure, durationMs } = await run.waitForEnd();
clearInterval(sampler);
if (status !== 'success' || result === null)
  throw new Error(`The scan ended with status=${status}: ${JSON.stringify(failure)}`);

const deviceCounts = run.updates.map((update) => update.result?.devices.length ?? 0);
const listedAtMs = run.updates[deviceCounts.indexOf(result.devices.length)]!.durationMs;
const report: ScanReport = { result, durationMs, listedAtMs, peakSocketCount };
console.log(JSON.stringify(report));
