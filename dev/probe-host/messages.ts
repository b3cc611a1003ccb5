// The WebSocket protocol between the probe host and a page. Both sides import this file.
import { Buffer } from 'buffer';
import * as v from 'valibot';
import type { RawEvents, RawNetProbeModule } from '../../modules/net-probe/src/raw-module';
import type { ProbeCapabilities } from '../../src/ports/probe-primitives';

export const REMOTE_METHODS = [
  'startCoreCall',
  'cancelCall',
  'setMulticastLock',
  'openStream',
  'readStream',
  'writeStream',
  'discardStreamBytes',
  'writeRandomStreamBytes',
  'querySystemDns',
  'browseServices',
  'getNetworkState',
] as const satisfies (keyof RawNetProbeModule)[];

export type RemoteMethod = (typeof REMOTE_METHODS)[number];

export const clientMessageSchema = v.object({
  requestId: v.number(),
  method: v.picklist(REMOTE_METHODS),
  args: v.array(v.unknown()),
});

export type ClientMessage = v.InferOutput<typeof clientMessageSchema>;

export type HostMessage =
  | { kind: 'ready'; capabilities: ProbeCapabilities }
  | { kind: 'event'; eventName: keyof RawEvents; event: unknown }
  | { kind: 'result'; requestId: number; value: unknown }
  | { kind: 'error'; requestId: number; code: string; message: string };

export function encodeMessage(message: ClientMessage | HostMessage): string {
  // `value` has already passed through Buffer's toJSON, so the replacer reads the holder.
  return JSON.stringify(message, function (this: Record<string, unknown>, key, value: unknown) {
    const original = this[key];
    return original instanceof Uint8Array
      ? { $base64: Buffer.from(original).toString('base64') }
      : value;
  });
}

export function decodeMessage(text: string): unknown {
  return JSON.parse(text, (_key, value: { $base64?: unknown } | null) =>
    typeof value?.$base64 === 'string'
      ? new Uint8Array(Buffer.from(value.$base64, 'base64'))
      : value,
  );
}
