import * as v from 'valibot';
import { TONES, type Tone } from '../../text/tone';
import { dnsTool } from '../dns/tool';
import { httpTool } from '../http/tool';
import { tlsTool } from '../tls/tool';
import { whoisTool } from '../whois/tool';

/** In the order in which a visitor would meet their faults. */
export const TOPICS = ['dns', 'connection', 'tls', 'http', 'whois'] as const;

const TONES_WORST_FIRST: Tone[] = ['bad', 'warning', 'neutral', 'good'];

const failureSchema = v.nullable(v.object({ message: v.string(), advice: v.string() }));

/** The result that a finding came from. A step that failed keeps what it had by then. */
const evidenceSchema = v.variant('kind', [
  v.object({ kind: v.literal('dns'), result: dnsTool.storage.schema, failure: failureSchema }),
  v.object({ kind: v.literal('tls'), result: tlsTool.storage.schema, failure: failureSchema }),
  v.object({ kind: v.literal('http'), result: httpTool.storage.schema, failure: failureSchema }),
  v.object({ kind: v.literal('whois'), result: whoisTool.storage.schema, failure: failureSchema }),
  v.object({
    kind: v.literal('connection'),
    result: v.object({
      ip: v.string(),
      port: v.number(),
      state: v.picklist(['open', 'closed', 'filtered']),
      rttMs: v.nullable(v.number()),
    }),
    failure: v.null(),
  }),
]);

const findingSchema = v.object({
  topic: v.picklist(TOPICS),
  /** Null for a finding about the name rather than one of its addresses. */
  ip: v.nullable(v.string()),
  tone: v.picklist(TONES),
  title: v.string(),
  /** What it means, or what to do. */
  advice: v.nullable(v.string()),
  /** True when the step could say nothing about the server. */
  isUnchecked: v.boolean(),
  evidence: v.nullable(evidenceSchema),
});

export const healthResultSchema = v.object({
  host: v.string(),
  /** The addresses being checked. Null until DNS has answered. */
  ips: v.nullable(v.array(v.string())),
  /** Worst first. There is at most one for each topic and address. */
  findings: v.array(findingSchema),
});

export type Topic = (typeof TOPICS)[number];
export type Evidence = v.InferOutput<typeof evidenceSchema>;
export type EvidenceOf<Kind extends Topic> = Extract<Evidence, { kind: Kind }>;
export type Finding = v.InferOutput<typeof findingSchema>;
export type HealthResult = v.InferOutput<typeof healthResultSchema>;

export type HealthEvent =
  { type: 'addresses'; ips: string[] } | { type: 'finding'; finding: Finding };

export function getFindingKey({ topic, ip }: Finding): string {
  return `${topic} ${ip}`;
}

export function isProblem({ tone }: Finding): boolean {
  return tone === 'bad' || tone === 'warning';
}

function reduceEvent(result: HealthResult, event: HealthEvent): HealthResult {
  if (event.type === 'addresses') return { ...result, ips: event.ips };
  const getAddressIndex = ({ ip }: Finding): number => result.ips?.indexOf(ip ?? '') ?? -1;
  const findings = [...result.findings, event.finding].sort(
    (first, second) =>
      TONES_WORST_FIRST.indexOf(first.tone) - TONES_WORST_FIRST.indexOf(second.tone) ||
      TOPICS.indexOf(first.topic) - TOPICS.indexOf(second.topic) ||
      getAddressIndex(first) - getAddressIndex(second),
  );
  return { ...result, findings };
}

export function reduceHealthEvents(result: HealthResult, events: HealthEvent[]): HealthResult {
  return events.reduce(reduceEvent, result);
}
