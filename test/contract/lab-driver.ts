// Runs the desktop primitives on the lab's phone for test/lab/tests/core.test.ts, and prints JSON.
// Usage: lab-driver.ts contract | watch-network | calls <JSON
import { text } from 'node:stream/consumers';
import {
  createDesktopNetworkMonitor,
  createDesktopPrimitives,
} from '../../dev/probe-host/desktop-module';
import { sleep } from '../../src/net/abort';
import type { ProbeError } from '../../src/ports/probe-error';
import type { BatchListener, ProbePrimitives } from '../../src/ports/probe-primitives';
import { LOOPBACK_IP } from './contract';
import type { CheckOutcome } from './suite';

const WATCH_DURATION_MS = 30_000;

export type BatchMethod =
  'sendEchoes' | 'connectEndpoints' | 'exchangeDatagrams' | 'probeNeighbors';
export type RequestOf<Method extends BatchMethod> = Parameters<ProbePrimitives[Method]>[0];
type ResultOf<Method extends BatchMethod> =
  Parameters<ProbePrimitives[Method]>[1] extends BatchListener<infer Result> ? Result : never;

export interface CallReport<Method extends BatchMethod> {
  results: (ResultOf<Method> & { deliveredAtMs: number })[];
  error: { code: string; message: string } | null;
  elapsedMs: number;
}

async function runCall(
  primitives: ProbePrimitives,
  method: BatchMethod,
  request: never,
): Promise<unknown> {
  const startMs = performance.now();
  const results: object[] = [];
  const error = await primitives[method](request, (batch: object[]) => {
    const deliveredAtMs = performance.now() - startMs;
    results.push(...batch.map((result) => ({ ...result, deliveredAtMs })));
  }).then(
    () => null,
    ({ code, message }: ProbeError) => ({ code, message }),
  );
  return { results, error, elapsedMs: performance.now() - startMs };
}

/** `json` holds a method and its requests, which run concurrently. */
function runCalls(json: string): Promise<unknown> {
  const { method, requests } = JSON.parse(json, (key, value) =>
    key === 'bytes' ? Uint8Array.from(Object.values(value)) : value,
  ) as { method: BatchMethod; requests: never[] };
  const primitives = createDesktopPrimitives();
  return Promise.all(requests.map((request) => runCall(primitives, method, request)));
}

async function runContract(): Promise<CheckOutcome[]> {
  const { LoopbackServers, startFixtures } = await import('./loopback-servers');
  const { runContractChecks } = await import('./suite');
  const servers = new LoopbackServers();
  const { fixtures, options } = await startFixtures(servers);
  const outcomes: CheckOutcome[] = [];
  await runContractChecks(
    createDesktopPrimitives(options),
    { ...fixtures, echoIps: [LOOPBACK_IP, '::1'] },
    (outcome) => outcomes.push(outcome),
  );
  servers.close();
  return outcomes;
}

const command = process.argv[2];
if (command === 'watch-network') {
  createDesktopNetworkMonitor().subscribe((state) => console.log(JSON.stringify(state)));
  await sleep(WATCH_DURATION_MS);
} else {
  console.log(
    JSON.stringify(
      await (command === 'contract' ? runContract() : runCalls(await text(process.stdin))),
    ),
  );
}
