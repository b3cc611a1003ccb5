import * as v from 'valibot';
import { getReverseName } from '../../net/dns/reverse';
import type { RdnsParams } from './input';

/** Whether a name resolves back to the address. `unchecked` is a look-up that has not ended. */
const FORWARD_CHECKS = ['unchecked', 'confirmed', 'mismatch', 'no-address', 'failed'] as const;

const nameSchema = v.object({
  hostname: v.string(),
  /** In seconds. */
  ttl: v.number(),
  forwardCheck: v.picklist(FORWARD_CHECKS),
  /** What the name resolves to, in the family of the address that was looked up. */
  addresses: v.array(v.string()),
});

const responseSchema = v.object({
  status: v.string(),
  server: v.nullable(v.string()),
  elapsedMs: v.number(),
  /** Records that were malformed or beyond the limit. */
  omittedNameCount: v.number(),
});

export const resultSchema = v.object({
  ip: v.string(),
  reverseName: v.string(),
  serverLabel: v.string(),
  response: v.nullable(responseSchema),
  names: v.array(nameSchema),
});

export type ReverseName = v.InferOutput<typeof nameSchema>;
export type ForwardCheck = ReverseName['forwardCheck'];
export type ForwardResult = Pick<ReverseName, 'forwardCheck' | 'addresses'>;
export type RdnsResult = v.InferOutput<typeof resultSchema>;

export type RdnsEvent =
  | { kind: 'response'; response: v.InferOutput<typeof responseSchema>; names: ReverseName[] }
  | { kind: 'forward'; hostname: string; forward: ForwardResult };

export function createResult({ ip, serverLabel }: RdnsParams): RdnsResult {
  return { ip, reverseName: getReverseName(ip), serverLabel, response: null, names: [] };
}

function applyEvent(result: RdnsResult, event: RdnsEvent): RdnsResult {
  if (event.kind === 'response') return { ...result, response: event.response, names: event.names };
  const names = result.names.map((name) =>
    name.hostname === event.hostname ? { ...name, ...event.forward } : name,
  );
  return { ...result, names };
}

export function reduceEvents(result: RdnsResult, events: RdnsEvent[]): RdnsResult {
  return events.reduce(applyEvent, result);
}
