import type { Tone } from '../../text/tone';
import { getWorstLoadedLatencyMs, type SpeedResult } from './result';

/** An increase under load that people notice in a call or a game. */
export const BUFFERBLOAT_THRESHOLD_MS = 100;

interface Metric {
  getValue: (result: SpeedResult) => number | null;
  isHigherBetter: boolean;
  problem: string;
}

const METRICS = {
  download: {
    getValue: (result) => result.downloadMbps,
    isHigherBetter: true,
    problem: 'Download speed is low',
  },
  upload: {
    getValue: (result) => result.uploadMbps,
    isHigherBetter: true,
    problem: 'Upload speed is low',
  },
  latency: {
    getValue: (result) => result.latencyMs,
    isHigherBetter: false,
    problem: 'Latency is high',
  },
  jitter: {
    getValue: (result) => result.jitterMs,
    isHigherBetter: false,
    problem: 'Latency is uneven',
  },
  loadedLatency: {
    getValue: getWorstLoadedLatencyMs,
    isHigherBetter: false,
    problem: 'Lags when the connection is busy',
  },
} satisfies Record<string, Metric>;

/** The limits are in the metric's unit: Mbit/s or milliseconds. */
interface Criterion {
  metric: Metric;
  good: number;
  fair: number;
}

export type ActivityId = 'calls' | 'streaming' | 'gaming';

const ACTIVITIES: { id: ActivityId; title: string; goodText: string; criteria: Criterion[] }[] = [
  {
    id: 'calls',
    title: 'Video calls',
    goodText: 'Clear and smooth in HD',
    criteria: [
      { metric: METRICS.download, good: 4, fair: 1 },
      { metric: METRICS.upload, good: 3, fair: 0.8 },
      { metric: METRICS.latency, good: 150, fair: 300 },
      { metric: METRICS.jitter, good: 30, fair: 60 },
      { metric: METRICS.loadedLatency, good: 300, fair: Infinity },
    ],
  },
  {
    id: 'streaming',
    title: '4K streaming',
    goodText: 'Plays without buffering',
    criteria: [{ metric: METRICS.download, good: 25, fair: 15 }],
  },
  {
    id: 'gaming',
    title: 'Online gaming',
    goodText: 'Quick and steady',
    criteria: [
      { metric: METRICS.latency, good: 50, fair: 100 },
      { metric: METRICS.jitter, good: 15, fair: 40 },
      { metric: METRICS.download, good: 3, fair: 1 },
      { metric: METRICS.upload, good: 1, fair: 0.5 },
      { metric: METRICS.loadedLatency, good: 150, fair: Infinity },
    ],
  },
];

export interface ActivityRating {
  id: ActivityId;
  title: string;
  tone: Tone;
  label: 'Good' | 'Fair' | 'Poor';
  reason: string;
}

/** A figure that was not measured misses no limit. */
function missesLimit(result: SpeedResult, metric: Metric, limit: number): boolean {
  const value = metric.getValue(result);
  return value !== null && (metric.isHigherBetter ? value < limit : value > limit);
}

/** What the link is good for. Empty unless every phase finished. */
export function rateActivities(result: SpeedResult): ActivityRating[] {
  if (result.phase !== 'done') return [];
  return ACTIVITIES.map(({ id, title, goodText, criteria }): ActivityRating => {
    const belowFair = criteria.find(({ metric, fair }) => missesLimit(result, metric, fair));
    if (belowFair)
      return { id, title, tone: 'bad', label: 'Poor', reason: belowFair.metric.problem };
    const belowGood = criteria.find(({ metric, good }) => missesLimit(result, metric, good));
    if (belowGood)
      return { id, title, tone: 'warning', label: 'Fair', reason: belowGood.metric.problem };
    return { id, title, tone: 'good', label: 'Good', reason: goodText };
  });
}

export function getOverallTone(result: SpeedResult): Tone {
  const tones = rateActivities(result).map((rating) => rating.tone);
  const isGoodForAny = tones.includes('good');
  if (tones.includes('bad')) return isGoodForAny ? 'warning' : 'bad';
  return isGoodForAny && findBufferbloatMs(result) === null ? 'good' : 'warning';
}

/** How much latency rises under load, or null when that is unknown or too little to notice. */
export function findBufferbloatMs(result: SpeedResult): number | null {
  const loadedLatencyMs = getWorstLoadedLatencyMs(result);
  if (result.phase !== 'done' || loadedLatencyMs === null || result.latencyMs === null) return null;
  const increaseMs = loadedLatencyMs - result.latencyMs;
  return increaseMs >= BUFFERBLOAT_THRESHOLD_MS ? increaseMs : null;
}
