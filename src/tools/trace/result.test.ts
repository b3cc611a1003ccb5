import { describe, expect, it } from 'vitest';
import type { EchoOutcome } from '../../ports/probe-primitives';
import { createTraceResult, reduceTraceEvent, type TraceEvent } from './result';
import { listHopRows } from './rows';

const ROUTER_IP = '203.0.113.1';
const TARGET_IP = '198.51.100.80';

function createReply(ttl: number, outcome: EchoOutcome, ip: string | null = null): TraceEvent {
  return { type: 'reply', ttl, reply: { outcome, ip, rttMs: ip === null ? null : 5 } };
}

function reduceEvents(events: TraceEvent[]) {
  const params = { host: TARGET_IP, family: null, maxHops: 30, keepRunning: true };
  return events.reduce(reduceTraceEvent, createTraceResult(params));
}

describe('reduceTraceEvent', () => {
  it('keeps a pending row for a hop that answers after a later one', () => {
    const { hops } = reduceEvents([createReply(2, 'time-exceeded', ROUTER_IP)]);

    expect(listHopRows(hops).map(({ kind }) => kind)).toEqual(['pending', 'answered']);
  });

  it('keeps all nine routers that answer at one hop', () => {
    const ips = Array.from({ length: 9 }, (_, index) => `203.0.113.${index + 1}`);
    const { hops } = reduceEvents(
      [...ips, ...ips].map((ip) => createReply(1, 'time-exceeded', ip)),
    );

    expect(hops[0]?.responders.map(({ ip }) => ip)).toEqual(ips);
  });

  it('ends the path at the lowest TTL that reached the target, in any order', () => {
    const { hops } = reduceEvents([
      createReply(5, 'reply', TARGET_IP),
      createReply(3, 'reply', TARGET_IP),
      createReply(4, 'reply', TARGET_IP),
      createReply(6, 'timeout'),
    ]);

    expect(hops).toHaveLength(3);
  });

  it('follows a path that becomes longer', () => {
    const result = reduceEvents([
      createReply(1, 'reply', TARGET_IP),
      createReply(1, 'time-exceeded', ROUTER_IP),
      createReply(2, 'reply', TARGET_IP),
    ]);

    expect(result).toMatchObject({ ending: 'reached', hops: [{ ttl: 1 }, { ttl: 2 }] });
  });

  it('reuses the name of a router that appears again in a loop', () => {
    const { hops } = reduceEvents([
      createReply(1, 'time-exceeded', ROUTER_IP),
      { type: 'named', ip: ROUTER_IP, hostname: 'router.example.net' },
      createReply(3, 'time-exceeded', ROUTER_IP),
    ]);

    expect(hops[2]?.responders).toEqual([{ ip: ROUTER_IP, hostname: 'router.example.net' }]);
  });
});
