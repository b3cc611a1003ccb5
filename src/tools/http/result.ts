import * as v from 'valibot';
import { BODY_ENDS } from '../../net/http/response-body';
import { HTTP_METHODS } from './input';

const timingSchema = v.object({
  dnsMs: v.nullable(v.number()),
  fallbackMs: v.number(),
  connectMs: v.number(),
  tlsMs: v.nullable(v.number()),
  firstByteMs: v.nullable(v.number()),
  totalMs: v.number(),
});

const responseSchema = v.object({
  status: v.number(),
  statusText: v.string(),
  httpVersion: v.string(),
  /** In the order sent, with duplicates, and with cookie values and passwords hidden. */
  headers: v.array(v.object({ name: v.string(), value: v.string() })),
  /** Exceeds the length of `headers` when the server sent more than the limit. */
  sentHeaderCount: v.number(),
  /** Null until the body has ended. Its content is never kept. */
  body: v.nullable(v.object({ byteCount: v.number(), end: v.picklist(BODY_ENDS) })),
});

const hopSchema = v.object({
  url: v.string(),
  ip: v.string(),
  timing: timingSchema,
  /** Null when the certificate was rejected, so that no request was sent. */
  response: v.nullable(responseSchema),
  /** Why the certificate was rejected, such as "Expired 3 days ago". */
  certificateProblem: v.nullable(v.string()),
});

const securityHeaderSchema = v.object({
  name: v.string(),
  /** `covered` means that another header does the same job. */
  state: v.picklist(['present', 'missing', 'covered', 'needs-https']),
});

export const httpResultSchema = v.object({
  url: v.string(),
  method: v.picklist(HTTP_METHODS),
  hops: v.array(hopSchema),
  /** Why no further redirect was followed. Null while running, and after a failure or Stop. */
  outcome: v.nullable(
    v.picklist([
      'answered',
      'redirect-loop',
      'too-many-redirects',
      'invalid-redirect',
      'certificate-rejected',
    ]),
  ),
  /** Of the final response. Empty unless `outcome` is `answered`. */
  securityHeaders: v.array(securityHeaderSchema),
});

export type HopResponse = v.InferOutput<typeof responseSchema>;
export type HttpHop = v.InferOutput<typeof hopSchema>;
export type SecurityHeader = v.InferOutput<typeof securityHeaderSchema>;
export type HttpResult = v.InferOutput<typeof httpResultSchema>;
export type HttpOutcome = NonNullable<HttpResult['outcome']>;

export type HttpEvent =
  /** Sent when a hop's head arrives, and again when its body ends. */
  | { type: 'hop'; index: number; hop: HttpHop }
  | { type: 'end'; outcome: HttpOutcome; securityHeaders?: SecurityHeader[] };

function reduceEvent(result: HttpResult, event: HttpEvent): HttpResult {
  return event.type === 'hop'
    ? { ...result, hops: [...result.hops.slice(0, event.index), event.hop] }
    : { ...result, outcome: event.outcome, securityHeaders: event.securityHeaders ?? [] };
}

export function reduceHttpEvents(result: HttpResult, events: HttpEvent[]): HttpResult {
  return events.reduce(reduceEvent, result);
}
