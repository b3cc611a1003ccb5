import { calculateRttStatistics } from '../../net/icmp/statistics';
import { formatCount, formatMs } from '../../text/numbers';
import type { PingSample } from './result';

/** Keeps the first few samples from stretching over the whole width. */
const MIN_SLOT_COUNT = 10;
/** Keeps sub-millisecond noise from looking like large swings. */
const MIN_AXIS_LIMIT_MS = 1;

export interface ChartPoint {
  seq: number;
  rttMs: number;
  /** False after a probe that is lost or still in flight, where the line has a gap. */
  isConnected: boolean;
}

export interface ChartModel {
  points: ChartPoint[];
  lostSeqs: number[];
  /** Each sample is centered in a slot one `seq` wide. */
  seqDomain: [min: number, max: number];
  axisLimitMs: number;
}

/** Rounds up to a limit whose half is also a round number. */
function calculateAxisLimitMs(maxRttMs: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(maxRttMs));
  return ([1, 2, 3, 4, 6, 8].find((step) => step * magnitude >= maxRttMs) ?? 10) * magnitude;
}

export function createChartModel(samples: readonly PingSample[]): ChartModel {
  const points: ChartPoint[] = [];
  const lostSeqs: number[] = [];
  for (const { seq, rttMs } of samples) {
    if (rttMs === null) lostSeqs.push(seq);
    else points.push({ seq, rttMs, isConnected: points.at(-1)?.seq === seq - 1 });
  }
  const firstSeq = samples[0]?.seq ?? 1;
  const lastSeq = Math.max(samples.at(-1)?.seq ?? 1, firstSeq + MIN_SLOT_COUNT - 1);
  const maxRttMs = Math.max(MIN_AXIS_LIMIT_MS, ...points.map(({ rttMs }) => rttMs));
  return {
    points,
    lostSeqs,
    seqDomain: [firstSeq - 0.5, lastSeq + 0.5],
    axisLimitMs: calculateAxisLimitMs(maxRttMs),
  };
}

/** What a screen reader says in place of the chart. */
export function describeChart(samples: readonly PingSample[]): string {
  const { minMs, maxMs, lastMs, lostCount } = calculateRttStatistics(
    samples.map(({ rttMs }) => rttMs),
  );
  const subject = `Chart of the last ${formatCount(samples.length, 'ping')}`;
  if (lastMs === null) return `${subject}: all lost`;
  return `${subject}: from ${formatMs(minMs)} to ${formatMs(maxMs)}, latest reply ${formatMs(lastMs)}, ${lostCount} lost`;
}
