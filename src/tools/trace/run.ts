import { sleep } from '../../net/abort';
import { lookUpHostname } from '../../net/dns/reverse';
import { describeMissingFamily } from '../../net/icmp/family-choice';
import { TaskGroup } from '../../net/task-group';
import { hasProbeErrorCode } from '../../ports/probe-error';
import type { HopReply } from '../../ports/probes';
import { RunFailure } from '../../runs/run-failure';
import type { RunContext } from '../../runs/tool';
import type { TraceParams } from './input';
import {
  createTraceResult,
  findLastAnsweringHop,
  reduceTraceEvent,
  type TraceEvent,
  type TraceResult,
} from './result';

/** The same as a ping's timeout. */
export const HOP_TIMEOUT_MS = 2000;
/** Three probes a hop, so that one lost packet does not make a router look silent. */
const ROUND_COUNT = 3;
/** Long enough for most of the path to answer first, and short enough to finish within 3 s. */
const ROUND_INTERVAL_MS = 250;
/** Routers commonly limit "time exceeded" to one a second, which a faster rate would show as loss. */
const CONTINUOUS_ROUND_INTERVAL_MS = 1000;
/** Keeps the first round's probes in TTL order without sending them as one burst. */
const PROBE_INTERVAL_MS = 2;
/** While the end of the path is unknown, later rounds probe this far past the last answer. */
const LOOKAHEAD_HOP_COUNT = 5;
const MAX_FLOW_ID = 0xffff;

function listTtls(maxTtl: number): number[] {
  return Array.from({ length: maxTtl }, (_, index) => index + 1);
}

function getMaxSampledTtl(path: TraceResult): number {
  if (path.ending !== null) return path.hops.length;
  return Math.min((findLastAnsweringHop(path)?.ttl ?? 0) + LOOKAHEAD_HOP_COUNT, path.maxHops);
}

export async function runTrace(
  params: TraceParams,
  context: RunContext<TraceEvent>,
): Promise<void> {
  const { host, family, maxHops, keepRunning } = params;
  const { probes, emit } = context;
  const tasks = new TaskGroup(context.signal);
  const { signal } = tasks;
  const [ip] = await probes
    .resolveHost(host, { family: family ?? undefined, signal })
    .catch((error: unknown) => {
      if (family === null || !hasProbeErrorCode(error, 'name-not-found')) throw error;
      throw new RunFailure(...describeMissingFamily(family), { cause: error });
    });
  emit({ type: 'resolved', ip });

  // Load balancers hash every probe of one flow onto the same path.
  const flowId = 1 + Math.floor(Math.random() * MAX_FLOW_ID);
  const probeOptions = { flowId, timeoutMs: HOP_TIMEOUT_MS, signal };
  const seenIps = new Set<string>();
  let path = createTraceResult(params);

  function startHostnameLookup(responderIp: string): void {
    seenIps.add(responderIp);
    void tasks.startTask(async () => {
      const hostname = await lookUpHostname(probes, responderIp, { signal });
      if (hostname !== null) emit({ type: 'named', ip: responderIp, hostname });
    });
  }

  function handleReply(ttl: number, reply: HopReply): void {
    const event: TraceEvent = { type: 'reply', ttl, reply };
    path = reduceTraceEvent(path, event);
    emit(event);
    if (reply.ip !== null && !seenIps.has(reply.ip)) startHostnameLookup(reply.ip);
  }

  /** The first round probes every TTL at once, from one socket. */
  function discoverPath(): Promise<void> {
    const echoProbes = listTtls(maxHops).map((ttl) => ({ ip, ttl }));
    return probes.sendEchoes(
      { ...probeOptions, probes: echoProbes, probeIntervalMs: PROBE_INTERVAL_MS },
      (echoes) => echoes.forEach((echo) => handleReply(echo.probeIndex + 1, echo)),
    );
  }

  /** Later rounds follow the known path. Each starts without waiting for earlier timeouts. */
  async function samplePath(): Promise<void> {
    for (let roundIndex = 1; keepRunning || roundIndex < ROUND_COUNT; roundIndex++) {
      await sleep(keepRunning ? CONTINUOUS_ROUND_INTERVAL_MS : ROUND_INTERVAL_MS, signal);
      for (const ttl of listTtls(getMaxSampledTtl(path))) {
        void tasks.startTask(async () =>
          handleReply(ttl, await probes.traceHop(ip, ttl, probeOptions)),
        );
      }
    }
  }

  void tasks.startTask(discoverPath);
  void tasks.startTask(samplePath);
  await tasks.waitForAll();
}
