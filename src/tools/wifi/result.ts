import * as v from 'valibot';

/** From the phone outwards. Each link ends at the point with the same index in `POINT_NAMES`. */
export const LINKS = ['wifi', 'provider', 'internet'] as const;
export const POINT_NAMES = ['router', 'provider', 'internet'] as const;
export const PARTS = [...LINKS, 'dns'] as const;

/** In order of precedence: the first finding of a run is its verdict. */
export const FINDING_KINDS = [
  'portal',
  'router-down',
  'no-internet',
  'dns-dead',
  'undecided-outage',
  'wifi-loss',
  'provider-loss',
  'wifi-delay',
  'provider-delay',
  'dns-slow',
  'wifi-spikes',
  'wifi-queue',
  'provider-queue',
  'undecided-loss',
  'wifi-low-speed',
  'provider-low-speed',
  'undecided-queue',
  'undecided-delay',
  'undecided-low-speed',
  'backend-down',
] as const;

const PHASES = ['path', 'idle', 'download', 'upload', 'done'] as const;

const nullableNumber = v.nullable(v.number());
const lossCountsSchema = v.object({ sentCount: v.number(), lostCount: v.number() });

const pointSchema = v.object({
  ip: v.string(),
  /** The probes that were sent before the load. */
  ...lossCountsSchema.entries,
  /** The median. For a router that answers no probe, its best time in the trace. */
  idleMs: nullableNumber,
  idleP90Ms: nullableNumber,
  /** The medians under load. */
  downloadMs: nullableNumber,
  uploadMs: nullableNumber,
});

const evidenceSchema = v.object({
  isWired: v.boolean(),
  router: v.nullable(pointSchema),
  /** The first router outside the home. */
  provider: v.nullable(pointSchema),
  /** The backend or, when that does not answer, the furthest router that does. */
  internet: v.nullable(pointSchema),
  /** TCP handshakes with the router, sent when its ping replies cannot show loss. */
  routerHandshakes: v.nullable(lossCountsSchema),
  /** Null until it is known. `intercepted` means that something else answered in its place. */
  backend: v.nullable(
    v.picklist(['reachable', 'faulty', 'unreachable', 'intercepted', 'not-configured']),
  ),
  /** From this run or, when DNS gives none, from an earlier one. */
  backendIp: v.nullable(v.string()),
  /** Routers outside the home that answered the trace. Null without a trace. */
  outsideHopCount: nullableNumber,
  dns: v.nullable(
    v.object({ ...lossCountsSchema.entries, minMs: nullableNumber, medianMs: nullableNumber }),
  ),
  downloadMbps: nullableNumber,
  uploadMbps: nullableNumber,
  traceSkipReason: v.nullable(v.picklist(['used-up', 'vpn'])),
  loadSkipReason: v.nullable(v.picklist(['used-up', 'no-backend', 'loss', 'failed'])),
});

const findingSchema = v.object({
  kind: v.picklist(FINDING_KINDS),
  /** The part at fault or, for an undecided finding, every part that may be. */
  parts: v.array(v.picklist(PARTS)),
});

const partStatusSchema = v.picklist(['good', 'weak', 'down', 'blocked', 'suspect', 'unchecked']);

const verdictSchema = v.object({
  kind: v.picklist([...FINDING_KINDS, 'healthy']),
  findings: v.array(findingSchema),
  statuses: v.object(v.entriesFromList(PARTS, partStatusSchema)),
});

export const wifiResultSchema = v.object({
  ...evidenceSchema.entries,
  phase: v.picklist(PHASES),
  progress: v.number(),
  /** Null until the run finishes. It is stored, so that new thresholds leave History alone. */
  verdict: v.nullable(verdictSchema),
});

export type Link = (typeof LINKS)[number];
export type PointName = (typeof POINT_NAMES)[number];
export type Part = (typeof PARTS)[number];
export type Phase = (typeof PHASES)[number];
export type LossCounts = v.InferOutput<typeof lossCountsSchema>;
export type Point = v.InferOutput<typeof pointSchema>;
export type Evidence = v.InferOutput<typeof evidenceSchema>;
export type BackendState = NonNullable<Evidence['backend']>;
export type Finding = v.InferOutput<typeof findingSchema>;
export type PartStatus = v.InferOutput<typeof partStatusSchema>;
export type Verdict = v.InferOutput<typeof verdictSchema>;
export type WifiResult = v.InferOutput<typeof wifiResultSchema>;

/** The fields that changed. */
export type WifiEvent = Partial<WifiResult>;

export function createWifiResult(): WifiResult {
  return {
    phase: 'path',
    progress: 0,
    isWired: false,
    router: null,
    provider: null,
    internet: null,
    routerHandshakes: null,
    backend: null,
    backendIp: null,
    outsideHopCount: null,
    dns: null,
    downloadMbps: null,
    uploadMbps: null,
    traceSkipReason: null,
    loadSkipReason: null,
    verdict: null,
  };
}

export function reduceWifiEvent(result: WifiResult, event: WifiEvent): WifiResult {
  return { ...result, ...event };
}

export function hasAnswers(counts: LossCounts | null): boolean {
  return counts !== null && counts.lostCount < counts.sentCount;
}

/** Whether `internet` is the backend, and answered. */
export function isBackendMeasured({ internet, backendIp }: Evidence): boolean {
  return internet?.ip === backendIp && hasAnswers(internet);
}

export function isUndecided({ kind }: Finding): boolean {
  return kind.startsWith('undecided');
}
