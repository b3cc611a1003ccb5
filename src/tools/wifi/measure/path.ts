import { runWithTimeout } from '../../../net/abort';
import { isLocalHost } from '../../../net/links';
import { isInSubnet, type Subnet } from '../../../net/subnet';
import { hasProbeErrorCode } from '../../../ports/probe-error';
import { DEFAULT_MAX_HOPS, type TraceParams } from '../../trace/input';
import { createTraceResult, reduceTraceEvent, type TraceResult } from '../../trace/result';
import { runTrace } from '../../trace/run';
import type { StepContext } from './step-context';

/** Covers the trace's three rounds, without waiting for silent hops to time out. */
const TRACE_DURATION_MS = 1200;
/** Traced when the backend has no known address. No host has it (RFC 5737), so only routers see it. */
const UNASSIGNED_IP = '192.0.2.1';
/** Reaches into the provider's network, which discards the unassigned address soon after. */
const UNASSIGNED_MAX_HOPS = 6;
/** A hop here is a second router in the home. Providers number theirs from other private ranges. */
const HOME_SUBNET: Subnet = { ip: '192.168.0.0', prefixLength: 16 };
/** Beyond this, the first router that answers may already be in another country. */
const MAX_PROVIDER_TTL = 4;

interface PathHop {
  ttl: number;
  ip: string;
  rttMs: number | null;
}

export interface Path {
  routerRttMs: number | null;
  /** The routers outside the home that answered, nearest first. */
  outsideHops: PathHop[];
  providerHop: PathHop | undefined;
}

async function collectTrace(params: TraceParams, context: StepContext): Promise<TraceResult> {
  let trace = createTraceResult(params);
  try {
    await runWithTimeout(TRACE_DURATION_MS, context.signal, (signal) =>
      runTrace(params, {
        ...context,
        signal,
        emit: (event) => {
          trace = reduceTraceEvent(trace, event);
        },
      }),
    );
  } catch (error) {
    if (!hasProbeErrorCode(error, 'timeout', 'no-route')) throw error;
  }
  return trace;
}

export async function tracePath(backendIp: string | null, context: StepContext): Promise<Path> {
  const host = backendIp ?? UNASSIGNED_IP;
  const maxHops = backendIp === null ? UNASSIGNED_MAX_HOPS : DEFAULT_MAX_HOPS;
  const trace = await collectTrace({ host, maxHops, family: null, keepRunning: false }, context);

  const [firstHop, ...laterHops] = trace.hops;
  const seenIps = new Set([trace.ip, firstHop?.responders[0]?.ip]);
  const outsideHops: PathHop[] = [];
  for (const { ttl, responders, statistics } of laterHops) {
    const ip = responders[0]?.ip;
    if (ip === undefined || seenIps.has(ip)) continue;
    seenIps.add(ip);
    const isInHome = isLocalHost(ip, context.network) || isInSubnet(ip, HOME_SUBNET);
    if (!isInHome) outsideHops.push({ ttl, ip, rttMs: statistics.minMs });
  }
  const providerHop = outsideHops.find(({ ttl }) => ttl <= MAX_PROVIDER_TTL);
  return { routerRttMs: firstHop?.statistics.minMs ?? null, outsideHops, providerHop };
}
