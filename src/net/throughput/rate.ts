/** The bytes confirmed on all streams, `elapsedMs` after the load started. */
export interface ByteSample {
  elapsedMs: number;
  byteCount: number;
}

/** TCP's slow start, and any burst that the provider allows, fall in this share of a transfer. */
const WARM_UP_FRACTION = 1 / 3;
const MIN_WARM_SAMPLE_COUNT = 3;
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
 * The least-squares slope of bytes over time, or null when no bytes moved. Uploads are
 * confirmed a payload at a time, and those steps would bias a slope between two end points.
 */
export function calculateMbps(samples: readonly ByteSample[]): number | null {
  const meanMs = calculateMean(samples.map((sample) => sample.elapsedMs));
  const meanBytes = calculateMean(samples.map((sample) => sample.byteCount));
  const variance = calculateMean(samples.map((sample) => (sample.elapsedMs - meanMs) ** 2));
  const covariance = calculateMean(
    samples.map((sample) => (sample.elapsedMs - meanMs) * (sample.byteCount - meanBytes)),
  );
  return covariance > 0 ? convertToMbps(covariance / variance) : null;
}

export function discardWarmUp<Sample extends { elapsedMs: number }>(
  samples: readonly Sample[],
): Sample[] {
  const warmUpMs = (samples.at(-1)?.elapsedMs ?? 0) * WARM_UP_FRACTION;
  return samples.filter((sample) => sample.elapsedMs >= warmUpMs);
}

/** The rate after the warm-up or, for a transfer too short to have one, over all of it. */
export function estimateMbps(samples: readonly ByteSample[]): number | null {
  const warmSamples = discardWarmUp(samples);
  return calculateMbps(warmSamples.length >= MIN_WARM_SAMPLE_COUNT ? warmSamples : samples);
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
