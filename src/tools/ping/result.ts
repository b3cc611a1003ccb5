import * as v from 'valibot';
import {
  addRttSample,
  EMPTY_RTT_STATISTICS,
  rttStatisticsSchema,
  type RttStatistics,
} from '../../net/icmp/statistics';
import type { PingParams } from './input';

/** The chart's width. Older samples remain only in the statistics, so memory use is constant. */
export const MAX_SAMPLE_COUNT = 120;

const pingSampleSchema = v.object({
  /** Starts at 1. */
  seq: v.number(),
  /** Null for a lost probe. */
  rttMs: v.nullable(v.number()),
  /** The send time, in ISO 8601. */
  at: v.string(),
});

export const pingResultSchema = v.object({
  host: v.string(),
  ip: v.nullable(v.string()),
  count: v.nullable(v.number()),
  /** The most recent samples, ordered by `seq`. A probe that is still in flight has none. */
  samples: v.pipe(v.array(pingSampleSchema), v.maxLength(MAX_SAMPLE_COUNT)),
  /** Covers the whole run. */
  statistics: rttStatisticsSchema,
  /** Covers the samples that are no longer in `samples`. */
  evictedStatistics: rttStatisticsSchema,
  /** The last address that answered a probe with "destination unreachable". */
  unreachableReporterIp: v.nullable(v.string()),
});

export type PingSample = v.InferOutput<typeof pingSampleSchema>;
export type PingResult = v.InferOutput<typeof pingResultSchema>;

export type PingEvent =
  | { type: 'resolved'; ip: string }
  | { type: 'sample'; sample: PingSample }
  | { type: 'unreachable'; reporterIp: string | null };

export function createPingResult({ host, count }: PingParams): PingResult {
  return {
    host,
    ip: null,
    count,
    samples: [],
    statistics: EMPTY_RTT_STATISTICS,
    evictedStatistics: EMPTY_RTT_STATISTICS,
    unreachableReporterIp: null,
  };
}

function addSamples(statistics: RttStatistics, samples: PingSample[]): RttStatistics {
  return samples.map(({ rttMs }) => rttMs).reduce(addRttSample, statistics);
}

export function reducePingEvents(result: PingResult, events: PingEvent[]): PingResult {
  let { ip, unreachableReporterIp } = result;
  const allSamples = [...result.samples];
  for (const event of events) {
    if (event.type === 'resolved') ip = event.ip;
    else if (event.type === 'unreachable') unreachableReporterIp = event.reporterIp;
    else allSamples.push(event.sample);
  }

  // Timeouts and delayed replies arrive out of order, and jitter depends on the sending order.
  allSamples.sort((left, right) => left.seq - right.seq);
  const samples = allSamples.slice(-MAX_SAMPLE_COUNT);
  const evictedStatistics = addSamples(
    result.evictedStatistics,
    allSamples.slice(0, -MAX_SAMPLE_COUNT),
  );
  const statistics = addSamples(evictedStatistics, samples);
  return { ...result, ip, unreachableReporterIp, samples, statistics, evictedStatistics };
}
