import { isSameIp } from '../../net/address';
import { countSamples, rateLoss } from '../../net/icmp/statistics';
import type { RunStatus } from '../../runs/run-status';
import type { Summary, Table } from '../../runs/tool';
import { formatCount, formatMs, formatPercent } from '../../text/numbers';
import { rateLatency } from '../../text/tone';
import { findLastAnsweringHop, type Hop, type Responder, type TraceResult } from './result';
import { listHopRows, type HopRow } from './rows';

/** Loss is left out of a single trace, whose three probes are too few to measure it. */
function summarizeDestination({ ttl, statistics }: Hop, keepRunning: boolean): Summary {
  const text = `Reached in ${formatCount(ttl, 'hop')}, ${formatMs(statistics.averageMs)}`;
  if (!keepRunning || statistics.lostCount === 0)
    return { text, tone: rateLatency(statistics.averageMs).tone };
  return {
    text: `${text}, ${formatPercent(statistics.lossPercent)} lost`,
    tone: rateLoss(statistics.lossPercent).tone,
  };
}

export function summarizeTraceResult(result: TraceResult, status: RunStatus): Summary {
  const lastHop = findLastAnsweringHop(result);
  if (!lastHop) return { text: 'No router answered', tone: 'bad' };
  if (result.ending === 'reached') return summarizeDestination(lastHop, result.keepRunning);
  if (result.ending === 'unreachable') {
    return { text: `Hop ${lastHop.ttl} says the host cannot be reached`, tone: 'bad' };
  }
  if (lastHop.ttl === result.maxHops) {
    return { text: `Not reached within ${formatCount(result.maxHops, 'hop')}`, tone: 'warning' };
  }
  const hasLaterTimeout = result.hops.length > lastHop.ttl;
  if (hasLaterTimeout) return { text: `No reply after hop ${lastHop.ttl}`, tone: 'warning' };
  const suffix = status === 'running' ? ' so far' : '';
  return { text: `${formatCount(lastHop.ttl, 'hop')} found${suffix}`, tone: 'neutral' };
}

function formatResponder({ ip, hostname }: Responder): string {
  return hostname === null ? ip : `${hostname} (${ip})`;
}

function formatRow(row: HopRow, keepRunning: boolean): string {
  if (row.kind !== 'answered') {
    const ttls = row.firstTtl === row.lastTtl ? row.firstTtl : `${row.firstTtl}-${row.lastTtl}`;
    return `${ttls}. ${row.kind === 'silent' ? 'No reply' : 'Not measured'}`;
  }
  const { ttl, responders, statistics } = row.hop;
  const line = `${ttl}. ${responders.map(formatResponder).join(', ')}: ${formatMs(statistics.averageMs)}`;
  if (!keepRunning) return line;
  const { lossPercent, minMs, maxMs } = statistics;
  return `${line} (best ${formatMs(minMs)}, worst ${formatMs(maxMs)}, ${formatPercent(lossPercent)} of ${countSamples(statistics)} lost)`;
}

export function formatTraceText({ ip, hops, keepRunning }: TraceResult): string {
  return [`Address: ${ip}`, ...listHopRows(hops).map((row) => formatRow(row, keepRunning))].join(
    '\n',
  );
}

export function createTraceTable({ hops }: TraceResult): Table {
  return {
    columns: [
      'Hop',
      'Address',
      'Name',
      'Sent',
      'Loss (%)',
      'Best (ms)',
      'Average (ms)',
      'Worst (ms)',
    ],
    rows: hops.flatMap(({ ttl, responders, statistics }) => {
      const { lossPercent, minMs, averageMs, maxMs } = statistics;
      const figures = [countSamples(statistics), lossPercent, minMs, averageMs, maxMs];
      if (responders.length === 0) return [[ttl, null, null, ...figures]];
      return responders.map(({ ip, hostname }) => [ttl, ip, hostname, ...figures]);
    }),
  };
}

export function findGatewayRtt(
  { hops: [firstHop] }: TraceResult,
  gatewayIp: string,
): number | null {
  return firstHop?.responders.some(({ ip }) => isSameIp(ip, gatewayIp))
    ? firstHop.statistics.lastMs
    : null;
}
