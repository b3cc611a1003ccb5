/** The bytes confirmed so far, `elapsedMs` after the load started. */
export interface ByteSample {
  elapsedMs: number;
  byteCount: number;
}

/** TCP's slow start, and any burst that the provider allows, fall in this share of a transfer. */
const WARM_UP_FRACTION = 1 / 3;
/** A stream that has confirmed nothing for this share of a transfer is taken to have stalled. */
const STALL_FRACTION = 0.3;
const FIT_POINT_COUNT = 24;
/** The figure is steady once it has stayed within the tolerance for this long. */
const STEADY_WINDOW_MS = 1000;
const STEADY_TOLERANCE = 0.01;

function convertToMbps(bytesPerMs: number): number {
  return (bytesPerMs * 8) / 1000;
}

function calculateMean(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

/**
 * The least-squares slope of bytes over time, or null when no bytes moved. TCP delivers in bursts
 * after a loss, and one burst would bias a slope between two end points.
 */
export function calculateMbps(samples: readonly ByteSample[]): number | null {
  const meanMs = calculateMean(samples.map((sample) => sample.elapsedMs));
  const meanBytes = calculateMean(samples.map((sample) => sample.byteCount));
  const variance = calculateMean(samples.map((sample) => (sample.elapsedMs - meanMs) ** 2));
  const covariance = calculateMean(
    samples.map((sample) => (sample.elapsedMs - meanMs) * (sample.byteCount - meanBytes)),
  );
  const hasProgress = samples.at(-1)?.byteCount !== samples[0]?.byteCount;
  return hasProgress ? convertToMbps(covariance / variance) : null;
}

export function discardWarmUp<Sample extends { elapsedMs: number }>(
  samples: readonly Sample[],
): Sample[] {
  const warmUpMs = (samples.at(-1)?.elapsedMs ?? 0) * WARM_UP_FRACTION;
  return samples.filter((sample) => sample.elapsedMs >= warmUpMs);
}

/** One stream's bytes at `elapsedMs`, taking each confirmation to cover the time since the last. */
function interpolateBytes(samples: readonly ByteSample[], elapsedMs: number): number {
  const nextIndex = samples.findIndex((sample) => sample.elapsedMs > elapsedMs);
  const next = samples[nextIndex];
  if (next === undefined) return samples.at(-1)?.byteCount ?? 0;
  const previous = samples[nextIndex - 1] ?? { elapsedMs: 0, byteCount: 0 };
  const fraction = (elapsedMs - previous.elapsedMs) / (next.elapsedMs - previous.elapsedMs);
  return previous.byteCount + fraction * (next.byteCount - previous.byteCount);
}

/**
 * The combined rate of `streams`, from the end of the warm-up until the last moment that all of
 * them have accounted for. Later bytes are partly unconfirmed, and would lower the figure.
 */
export function estimateMbps(streams: readonly ByteSample[][], elapsedMs: number): number | null {
  const accountedMs = Math.min(...streams.map((samples) => samples.at(-1)?.elapsedMs ?? 0));
  const startMs = elapsedMs * WARM_UP_FRACTION;
  const endMs = Math.max(accountedMs, elapsedMs * (1 - STALL_FRACTION));
  const points = Array.from({ length: FIT_POINT_COUNT }, (_, index) => {
    const pointMs = startMs + ((endMs - startMs) * index) / (FIT_POINT_COUNT - 1);
    const byteCount = streams.reduce((sum, samples) => sum + interpolateBytes(samples, pointMs), 0);
    return { elapsedMs: pointMs, byteCount };
  });
  return calculateMbps(points);
}

export interface RateEstimate {
  elapsedMs: number;
  mbps: number | null;
}

export function isRateSteady(estimates: readonly RateEstimate[]): boolean {
  const { elapsedMs = 0, mbps: latestMbps } = estimates.at(-1) ?? {};
  if (!latestMbps || elapsedMs < STEADY_WINDOW_MS) return false;
  return estimates
    .filter((estimate) => estimate.elapsedMs >= elapsedMs - STEADY_WINDOW_MS)
    .every(({ mbps }) => mbps !== null && Math.abs(mbps / latestMbps - 1) <= STEADY_TOLERANCE);
}
