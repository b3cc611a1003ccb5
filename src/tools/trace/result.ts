import * as v from 'valibot';
import { addRttSample, EMPTY_RTT_STATISTICS, rttStatisticsSchema } from '../../net/icmp/statistics';
import type { HopReply } from '../../ports/probes';
import { MAX_HOP_COUNT, type TraceParams } from './input';

/** Bounds the stored size. It equals the widest usual equal-cost multipath group. */
const MAX_RESPONDER_COUNT = 64;

const responderSchema = v.object({ ip: v.string(), hostname: v.nullable(v.string()) });

const hopSchema = v.object({
  ttl: v.number(),
  /** Every address that answered at this TTL, in order of first answer. */
  responders: v.array(responderSchema),
  statistics: rttStatisticsSchema,
});

export const traceResultSchema = v.object({
  host: v.string(),
  ip: v.nullable(v.string()),
  maxHops: v.number(),
  keepRunning: v.boolean(),
  /** One hop for each TTL from 1. A hop whose probes are all in flight has no samples. */
  hops: v.pipe(v.array(hopSchema), v.maxLength(MAX_HOP_COUNT)),
  /** What the last hop answered, or null while the end of the path is unknown. */
  ending: v.nullable(v.picklist(['reached', 'unreachable'])),
});

export type Responder = v.InferOutput<typeof responderSchema>;
export type Hop = v.InferOutput<typeof hopSchema>;
export type TraceResult = v.InferOutput<typeof traceResultSchema>;

export type TraceEvent =
  | { type: 'resolved'; ip: string }
  | { type: 'reply'; ttl: number; reply: HopReply }
  | { type: 'named'; ip: string; hostname: string };

export function createTraceResult({ host, maxHops, keepRunning }: TraceParams): TraceResult {
  return { host, ip: null, maxHops, keepRunning, hops: [], ending: null };
}

export function findLastAnsweringHop({ hops }: TraceResult): Hop | undefined {
  return hops.filter(({ responders }) => responders.length > 0).at(-1);
}

function addResponder(result: TraceResult, { responders }: Hop, ip: string | null): Responder[] {
  const hasSameIp = (responder: Responder): boolean => responder.ip === ip;
  if (ip === null || responders.some(hasSameIp) || responders.length >= MAX_RESPONDER_COUNT) {
    return responders;
  }
  // An address that answered at another hop, as in a routing loop, may already have its name.
  const knownResponder = result.hops.flatMap((hop) => hop.responders).find(hasSameIp);
  return [...responders, knownResponder ?? { ip, hostname: null }];
}

function addReply(result: TraceResult, ttl: number, { ip, rttMs, outcome }: HopReply): TraceResult {
  const isPastEnd = result.ending !== null && ttl > result.hops.length;
  if (isPastEnd && outcome !== 'time-exceeded') return result;

  const hops = Array.from({ length: Math.max(result.hops.length, ttl) }, (_, index): Hop => {
    const hop = result.hops[index] ?? {
      ttl: index + 1,
      responders: [],
      statistics: EMPTY_RTT_STATISTICS,
    };
    if (hop.ttl !== ttl) return hop;
    return {
      ttl,
      responders: addResponder(result, hop, ip),
      statistics: addRttSample(hop.statistics, rttMs),
    };
  });

  switch (outcome) {
    case 'reply':
      return { ...result, hops: hops.slice(0, ttl), ending: 'reached' };
    case 'unreachable':
      return { ...result, hops: hops.slice(0, ttl), ending: 'unreachable' };
    case 'time-exceeded':
      // A router at the former end of the path means that the path has become longer.
      return { ...result, hops, ending: ttl === hops.length ? null : result.ending };
    case 'timeout':
      return { ...result, hops };
  }
}

function addHostname(result: TraceResult, ip: string, hostname: string): TraceResult {
  const hops = result.hops.map((hop) => ({
    ...hop,
    responders: hop.responders.map((responder) =>
      responder.ip === ip ? { ip, hostname } : responder,
    ),
  }));
  return { ...result, hops };
}

export function reduceTraceEvent(result: TraceResult, event: TraceEvent): TraceResult {
  switch (event.type) {
    case 'resolved':
      return { ...result, ip: event.ip };
    case 'reply':
      return addReply(result, event.ttl, event.reply);
    case 'named':
      return addHostname(result, event.ip, event.hostname);
  }
}
