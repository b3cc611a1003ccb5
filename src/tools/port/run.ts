import { splitIntoChunks } from '../../net/chunks';
import { listPorts } from '../../net/ports/port-ranges';
import { loadServiceNames, type ServiceNames } from '../../net/ports/service-names';
import { TaskGroup } from '../../net/task-group';
import { ProbeError } from '../../ports/probe-error';
import type { RunContext } from '../../runs/tool';
import { decodeGreeting } from './greeting';
import type { PortParams } from './input';
import { COMMON_PORTS } from './presets';
import type { PortEvent } from './result';

/** Leaves most of iOS's 256 descriptors to the rest of the app. */
export const MAX_SOCKET_COUNT = 100;
/** Covers one retransmission of the SYN, after 1 s. Only this timeout marks a port filtered. */
export const PORT_TIMEOUT_MS = 1500;
/** A service that speaks first does so one round trip after it accepts. */
const GREETING_TIMEOUT_MS = 1000;

/** The ports most likely to answer. They get the full timeout at once, and measure the RTT. */
const PILOT_PORTS = [443, 80, 22, 445, 3389, 8080, 53, 25];
/** Each call has its own native thread. On a fast link, one thread's system calls are the limit. */
const QUICK_PASS_CALL_COUNT = 2;
/** The pilot ports and one ping may still be in flight during the quick pass. */
const SOCKETS_PER_QUICK_CALL = Math.floor(
  (MAX_SOCKET_COUNT - PILOT_PORTS.length - 1) / QUICK_PASS_CALL_COUNT,
);
/** The longest that the quick pass waits for an RTT. */
const RTT_TIMEOUT_MS = 250;
/** Assumed when nothing has answered. Too low a guess only defers ports to the second pass. */
const DEFAULT_RTT_MS = 35;
/** Leaves room for jitter and for the queue that the scan itself builds. */
const QUICK_TIMEOUT_RTT_MULTIPLIER = 3;
/** Limits unanswered SYNs to under 2,000 a second. */
const MIN_QUICK_TIMEOUT_MS = 50;

interface ScanContext extends RunContext<PortEvent> {
  ip: string;
  serviceNames: ServiceNames;
}

interface PassOptions {
  timeoutMs: number;
  maxSockets: number;
  onRtt?: (rttMs: number) => void;
}

function sortByLikelihood(ports: number[]): number[] {
  const requestedPorts = new Set(ports);
  const likelyPorts = [...PILOT_PORTS, ...COMMON_PORTS].filter((port) => requestedPorts.has(port));
  return [...new Set([...likelyPorts, ...ports])];
}

function calculateQuickTimeoutMs(rttMs: number): number {
  const timeoutMs = Math.ceil(rttMs * QUICK_TIMEOUT_RTT_MULTIPLIER);
  return Math.min(Math.max(timeoutMs, MIN_QUICK_TIMEOUT_MS), PORT_TIMEOUT_MS);
}

/** Emits the state of each port, and returns those that still need the full timeout. */
async function scanPorts(
  { probes, ip, signal, emit, serviceNames }: ScanContext,
  ports: number[],
  { timeoutMs, maxSockets, onRtt }: PassOptions,
): Promise<number[]> {
  if (ports.length === 0) return [];
  const deferredPorts: number[] = [];
  const endpoints = ports.map((port) => ({ ip, port }));
  await probes.connectEndpoints(
    { endpoints, timeoutMs, maxSockets, greetingTimeoutMs: GREETING_TIMEOUT_MS, signal },
    (results) => {
      for (const { endpointIndex, state, rttMs, greeting } of results) {
        const port = ports[endpointIndex];
        if (port === undefined) continue;
        if (rttMs !== null) onRtt?.(rttMs);

        if (state === 'open') {
          const service = serviceNames.get(port) ?? null;
          emit({
            type: 'open',
            openPort: { port, service, rttMs, greeting: decodeGreeting(greeting) },
          });
        } else if (state === 'filtered' && timeoutMs < PORT_TIMEOUT_MS) {
          deferredPorts.push(port);
          emit({ type: 'deferred', port });
        } else {
          emit({ type: state, port });
        }
      }
    },
  );
  return deferredPorts;
}

/** The RTT of a pilot port or of a ping, whichever answers first. Null if neither does in time. */
async function measureFirstRtt(
  { probes, ip, signal }: ScanContext,
  pilotRtt: Promise<number>,
): Promise<number | null> {
  const pingController = new AbortController();
  const pingOptions = { signal: AbortSignal.any([signal, pingController.signal]) };
  try {
    const pingRtt = probes.ping(ip, RTT_TIMEOUT_MS, pingOptions).then(({ rttMs }) => rttMs);
    return await Promise.race([pilotRtt, pingRtt]);
  } catch (error) {
    // The scan does not depend on ICMP, so a system that refuses it only costs the measurement.
    if (error instanceof ProbeError) return null;
    throw error;
  } finally {
    pingController.abort();
  }
}

/** Scans the pilot ports, and the rest with a short timeout once the first RTT is known. */
async function runQuickPass(parentContext: ScanContext, ports: number[]): Promise<number[]> {
  const tasks = new TaskGroup(parentContext.signal);
  const context = { ...parentContext, signal: tasks.signal };
  const pilotPorts = ports.slice(0, PILOT_PORTS.length);
  const otherPorts = ports.slice(PILOT_PORTS.length);
  const deferredPorts = new Set<number>();

  function startScan(scannedPorts: number[], options: PassOptions): void {
    void tasks.startTask(async () => {
      for (const port of await scanPorts(context, scannedPorts, options)) deferredPorts.add(port);
    });
  }

  const pilotRtt = new Promise<number>((onRtt) => {
    startScan(pilotPorts, { timeoutMs: PORT_TIMEOUT_MS, maxSockets: pilotPorts.length, onRtt });
  });
  if (otherPorts.length > 0) {
    void tasks.startTask(async () => {
      const rttMs = await measureFirstRtt(context, pilotRtt);
      const timeoutMs = calculateQuickTimeoutMs(rttMs ?? DEFAULT_RTT_MS);
      const chunkSize = Math.ceil(otherPorts.length / QUICK_PASS_CALL_COUNT);
      for (const chunk of splitIntoChunks(otherPorts, chunkSize)) {
        startScan(chunk, { timeoutMs, maxSockets: SOCKETS_PER_QUICK_CALL });
      }
    });
  }

  await tasks.waitForAll();
  return ports.filter((port) => deferredPorts.has(port));
}

export async function runPortScan(
  { host, ranges }: PortParams,
  runContext: RunContext<PortEvent>,
): Promise<void> {
  const [[ip], serviceNames] = await Promise.all([
    runContext.probes.resolveHost(host, { signal: runContext.signal }),
    loadServiceNames(),
  ]);
  runContext.emit({ type: 'resolved', ip });

  const context = { ...runContext, ip, serviceNames };
  const deferredPorts = await runQuickPass(context, sortByLikelihood(listPorts(ranges)));
  await scanPorts(context, deferredPorts, {
    timeoutMs: PORT_TIMEOUT_MS,
    maxSockets: MAX_SOCKET_COUNT,
  });
}
