import { countSamples, rateLoss } from '../../net/icmp/statistics';
import type { Summary, Table } from '../../runs/tool';
import { formatCount, formatMs, formatPercent } from '../../text/numbers';
import { formatFields } from '../../text/strings';
import { rateLatency } from '../../text/tone';
import type { PingResult } from './result';

export function summarizePingResult({ statistics }: PingResult): Summary {
  const { averageMs, lostCount, lossPercent } = statistics;
  if (averageMs === null) {
    return { text: `No reply to ${formatCount(lostCount, 'ping')}`, tone: 'bad' };
  }
  const tones = [rateLatency(averageMs).tone, rateLoss(lossPercent).tone];
  const worstTone = (['bad', 'warning'] as const).find((tone) => tones.includes(tone)) ?? 'good';
  const lossText = lostCount === 0 ? 'none' : formatPercent(lossPercent);
  return {
    text: `Replies in ${formatMs(averageMs)} on average, ${lossText} lost`,
    tone: worstTone,
  };
}

export function formatPingText({ ip, statistics, unreachableReporterIp }: PingResult): string {
  return formatFields([
    ['Address', ip],
    ['Sent', countSamples(statistics)],
    ['Answered', statistics.answeredCount],
    ['Loss', formatPercent(statistics.lossPercent)],
    ['Minimum', formatMs(statistics.minMs)],
    ['Average', formatMs(statistics.averageMs)],
    ['Maximum', formatMs(statistics.maxMs)],
    ['Jitter', formatMs(statistics.jitterMs)],
    ['Reported unreachable by', unreachableReporterIp],
  ]);
}

export function createPingTable({ samples }: PingResult): Table {
  return {
    columns: ['Ping', 'Sent at', 'Outcome', 'Round trip (ms)'],
    rows: samples.map(({ seq, at, rttMs }) => [
      seq,
      at,
      rttMs === null ? 'lost' : 'answered',
      rttMs,
    ]),
  };
}
