import * as v from 'valibot';
import type { WolParams } from './input';

/** `unavailable` means that the OS would send neither a ping nor a connection to the device. */
const WATCH_STATES = ['waiting', 'already-awake', 'woke', 'no-answer', 'unavailable'] as const;

const watchSchema = v.object({
  state: v.picklist(WATCH_STATES),
  /** Time since the packet was sent. */
  elapsedMs: v.number(),
});

export const resultSchema = v.object({
  mac: v.string(),
  name: v.string(),
  broadcastIp: v.string(),
  port: v.number(),
  deviceIp: v.nullable(v.string()),
  isSent: v.boolean(),
  /** Null when there is no `deviceIp` to watch. */
  watch: v.nullable(watchSchema),
});

export type Watch = v.InferOutput<typeof watchSchema>;
export type WolResult = v.InferOutput<typeof resultSchema>;
export type WolEvent = { kind: 'sent' } | { kind: 'watch'; watch: Watch };

export function createResult(params: WolParams): WolResult {
  return { ...params, isSent: false, watch: null };
}

function applyEvent(result: WolResult, event: WolEvent): WolResult {
  return event.kind === 'sent' ? { ...result, isSent: true } : { ...result, watch: event.watch };
}

export function reduceEvents(result: WolResult, events: WolEvent[]): WolResult {
  return events.reduce(applyEvent, result);
}
