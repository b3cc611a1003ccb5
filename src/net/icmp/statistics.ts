import * as v from 'valibot';
import type { Tone } from '../../text/tone';

/** Running statistics of constant size. A probe that is still in flight is not counted. */
export const rttStatisticsSchema = v.object({
  answeredCount: v.number(),
  lostCount: v.number(),
  /** Null until a probe is answered or lost. */
  lossPercent: v.nullable(v.number()),
  /** The most recent answered sample. This and the next three are null until there is one. */
  lastMs: v.nullable(v.number()),
  minMs: v.nullable(v.number()),
  averageMs: v.nullable(v.number()),
  maxMs: v.nullable(v.number()),
  /** Mean absolute difference of consecutive answered samples. Null below two of them. */
  jitterMs: v.nullable(v.number()),
});

export type RttStatistics = v.InferOutput<typeof rttStatisticsSchema>;

export const EMPTY_RTT_STATISTICS: RttStatistics = {
  answeredCount: 0,
  lostCount: 0,
  lossPercent: null,
  lastMs: null,
  minMs: null,
  averageMs: null,
  maxMs: null,
  jitterMs: null,
};

function calculateLossPercent(answeredCount: number, lostCount: number): number {
  return (lostCount * 100) / (answeredCount + lostCount);
}

/** `count` includes `value`. */
function updateMean(mean: number | null, value: number, count: number): number {
  return mean === null ? value : mean + (value - mean) / count;
}

/** Returns `statistics` with one more sample. `rttMs` is null for a lost probe. */
export function addRttSample(statistics: RttStatistics, rttMs: number | null): RttStatistics {
  if (rttMs === null) {
    const lostCount = statistics.lostCount + 1;
    const lossPercent = calculateLossPercent(statistics.answeredCount, lostCount);
    return { ...statistics, lostCount, lossPercent };
  }

  const { lostCount, lastMs, minMs, averageMs, maxMs, jitterMs } = statistics;
  const answeredCount = statistics.answeredCount + 1;
  return {
    answeredCount,
    lostCount,
    lossPercent: calculateLossPercent(answeredCount, lostCount),
    lastMs: rttMs,
    minMs: Math.min(minMs ?? rttMs, rttMs),
    averageMs: updateMean(averageMs, rttMs, answeredCount),
    maxMs: Math.max(maxMs ?? rttMs, rttMs),
    jitterMs:
      lastMs === null ? null : updateMean(jitterMs, Math.abs(rttMs - lastMs), answeredCount - 1),
  };
}

/** `samplesMs` is in sending order, with null for each lost probe. */
export function calculateRttStatistics(samplesMs: readonly (number | null)[]): RttStatistics {
  return samplesMs.reduce(addRttSample, EMPTY_RTT_STATISTICS);
}

/** The median of the values that are not null, or null if there are none. */
export function calculateMedian(values: readonly (number | null)[]): number | null {
  const sorted = values.filter((value) => value !== null).sort((left, right) => left - right);
  const lower = sorted[Math.ceil(sorted.length / 2) - 1];
  const upper = sorted[Math.floor(sorted.length / 2)];
  return lower === undefined || upper === undefined ? null : (lower + upper) / 2;
}

export function countSamples({ answeredCount, lostCount }: RttStatistics): number {
  return answeredCount + lostCount;
}

/** Calls and games degrade audibly above this loss. */
const HIGH_LOSS_PERCENT = 5;

export function rateLoss(lossPercent: number | null): { tone: Tone; label: string } {
  if (lossPercent === null || lossPercent === 0) return { tone: 'good', label: 'None' };
  return lossPercent > HIGH_LOSS_PERCENT
    ? { tone: 'bad', label: 'High' }
    : { tone: 'warning', label: 'Some' };
}
