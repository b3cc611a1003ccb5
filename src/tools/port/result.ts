import * as v from 'valibot';
import { addPorts, countPorts } from '../../net/ports/port-ranges';
import type { PortParams } from './input';

/** Bounds the stored size for a host that greets on every port. */
const MAX_GREETING_COUNT = 200;

const rangesSchema = v.array(v.tuple([v.number(), v.number()]));

const openPortSchema = v.object({
  port: v.number(),
  service: v.nullable(v.string()),
  rttMs: v.nullable(v.number()),
  greeting: v.nullable(v.string()),
});

export const portResultSchema = v.object({
  host: v.string(),
  ip: v.nullable(v.string()),
  portCount: v.number(),
  /** In ascending order. */
  open: v.array(openPortSchema),
  closed: rangesSchema,
  filtered: rangesSchema,
  /** Ports that were silent in the quick pass. They have no state until the second pass. */
  deferredCount: v.number(),
});

export type OpenPort = v.InferOutput<typeof openPortSchema>;
export type PortResult = v.InferOutput<typeof portResultSchema>;

export type PortEvent =
  | { type: 'resolved'; ip: string }
  /** Repeated for the same port when its greeting arrives. */
  | { type: 'open'; openPort: OpenPort }
  | { type: 'closed' | 'filtered' | 'deferred'; port: number };

export function createPortResult({ host, ranges }: PortParams): PortResult {
  return {
    host,
    ip: null,
    portCount: countPorts(ranges),
    open: [],
    closed: [],
    filtered: [],
    deferredCount: 0,
  };
}

function mergeOpenPorts(existing: OpenPort[], updates: OpenPort[]): OpenPort[] {
  if (updates.length === 0) return existing;
  const openByPort = new Map(existing.map((openPort) => [openPort.port, openPort]));
  let greetingCount = existing.filter(({ greeting }) => greeting !== null).length;
  for (const update of updates) {
    const greeting = greetingCount < MAX_GREETING_COUNT ? update.greeting : null;
    if (greeting !== null) greetingCount += 1;
    openByPort.set(update.port, { ...update, greeting });
  }
  return [...openByPort.values()].sort((left, right) => left.port - right.port);
}

export function reducePortEvents(result: PortResult, events: PortEvent[]): PortResult {
  let { ip } = result;
  const openPorts: OpenPort[] = [];
  const ports: Record<'closed' | 'filtered' | 'deferred', number[]> = {
    closed: [],
    filtered: [],
    deferred: [],
  };
  for (const event of events) {
    if (event.type === 'resolved') ip = event.ip;
    else if (event.type === 'open') openPorts.push(event.openPort);
    else ports[event.type].push(event.port);
  }
  return {
    ...result,
    ip,
    open: mergeOpenPorts(result.open, openPorts),
    closed: addPorts(result.closed, ports.closed),
    filtered: addPorts(result.filtered, ports.filtered),
    deferredCount: result.deferredCount + ports.deferred.length,
  };
}

/** The number of ports that have a state. */
export function countCheckedPorts({ open, closed, filtered }: PortResult): number {
  return open.length + countPorts(closed) + countPorts(filtered);
}

/** The quick pass takes roughly this fraction of the time spent on a silent port. */
const QUICK_PASS_WEIGHT = 0.1;

export function getPortProgress(result: PortResult): number {
  const quickPassWork = result.deferredCount * QUICK_PASS_WEIGHT;
  return (countCheckedPorts(result) + quickPassWork) / (result.portCount + quickPassWork);
}
