import * as v from 'valibot';
import { TRANSPORTS } from '../../ports/network';

export const PHASES = ['latency', 'download', 'upload', 'done'] as const;

export type Phase = (typeof PHASES)[number];
export type MeasuringPhase = Exclude<Phase, 'done'>;

const figureSchema = v.nullable(v.number());

export const resultSchema = v.object({
  /** The phase in progress. Its figures are provisional, and those of earlier phases are final. */
  phase: v.picklist(PHASES),
  /** From 0 to 1, over the whole run. */
  progress: v.number(),
  latencyMs: figureSchema,
  jitterMs: figureSchema,
  downloadMbps: figureSchema,
  uploadMbps: figureSchema,
  /** Latency under load. */
  downloadLatencyMs: figureSchema,
  uploadLatencyMs: figureSchema,
  dataUsedBytes: v.number(),
  transport: v.nullable(v.picklist(TRANSPORTS)),
  serverIp: v.nullable(v.string()),
});

export type SpeedResult = v.InferOutput<typeof resultSchema>;

/** The fields that changed. */
export type SpeedEvent = Partial<SpeedResult>;

export function createResult(): SpeedResult {
  return {
    phase: 'latency',
    progress: 0,
    latencyMs: null,
    jitterMs: null,
    downloadMbps: null,
    uploadMbps: null,
    downloadLatencyMs: null,
    uploadLatencyMs: null,
    dataUsedBytes: 0,
    transport: null,
    serverIp: null,
  };
}

export function reduceEvents(result: SpeedResult, events: SpeedEvent[]): SpeedResult {
  return events.reduce<SpeedResult>((merged, event) => ({ ...merged, ...event }), result);
}

export function isPhaseComplete(result: SpeedResult, phase: MeasuringPhase): boolean {
  return PHASES.indexOf(result.phase) > PHASES.indexOf(phase);
}

export function getWorstLoadedLatencyMs(result: SpeedResult): number | null {
  const latenciesMs = [result.downloadLatencyMs, result.uploadLatencyMs].filter(
    (ms) => ms !== null,
  );
  return latenciesMs.length > 0 ? Math.max(...latenciesMs) : null;
}
