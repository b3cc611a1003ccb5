import type { Direction } from '../../../net/throughput/transfers';
import { BUFFERBLOAT_THRESHOLD_MS } from '../../speed/ratings';
import { isBackendMeasured, type Evidence, type Finding, type Link, type Point } from '../result';
import { createLinkFinding, listSpans, type Span } from './spans';

/** The added idle round trip from which each link is poor. */
export const POOR_DELAY_MS: Record<Link, number> = {
  // Good Wi-Fi takes 2 to 10 ms.
  wifi: 25,
  // Fiber and cable take under 20 ms, and DSL with interleaving up to 45 ms.
  provider: 50,
  // Enough to reach another continent.
  internet: 150,
};
/** One round trip in ten above this is more than the radio's own channel scans cause. */
const POOR_WIFI_P90_MS = 120;
/** One HD stream leaves little of this. A 10 Mbit/s plan that delivers stays above it. */
const LOW_DOWNLOAD_MBPS = 7;
/** A queue forms only at the bottleneck. A smaller increase than this is noise. */
const MIN_BOTTLENECK_QUEUE_MS = 10;

/**
 * What each span adds to a time. A point counts for no more than any point beyond it, because a
 * router can be slow to answer and still forward at once.
 */
function listAddedTimes(
  evidence: Evidence,
  getTimeMs: (point: Point) => number | null,
): Span<number>[] {
  const spans = listSpans((pointName) => evidence[pointName] && getTimeMs(evidence[pointName]));
  const getPathMs = (index: number): number =>
    index < 0 ? 0 : Math.min(...spans.slice(index).map((span) => span.value));
  return spans.map((span, index) => ({ ...span, value: getPathMs(index) - getPathMs(index - 1) }));
}

export function listDelayFindings(evidence: Evidence): Finding[] {
  return listAddedTimes(evidence, (point) => point.idleMs)
    .filter(({ pointName }) => pointName !== 'internet' || isBackendMeasured(evidence))
    .filter(({ links, value }) => links.some((link) => value >= POOR_DELAY_MS[link]))
    .map(({ links }) => createLinkFinding('delay', links));
}

export function findWifiSpikes(evidence: Evidence): Finding | null {
  const [median] = listAddedTimes(evidence, (point) => point.idleMs);
  const [p90] = listAddedTimes(evidence, (point) => point.idleP90Ms);
  if (median === undefined || p90?.pointName !== 'router') return null;
  const hasSpikes = median.value < POOR_DELAY_MS.wifi && p90.value >= POOR_WIFI_P90_MS;
  return hasSpikes ? { kind: 'wifi-spikes', parts: ['wifi'] } : null;
}

/** The whole path's increase under load, and the span that holds most of it. */
function locateQueue(evidence: Evidence, direction: Direction): { queueMs: number; links: Link[] } {
  const spans = listAddedTimes(evidence, (point) => {
    const loadedMs = point[`${direction}Ms`];
    return loadedMs === null || point.idleMs === null ? null : Math.max(0, loadedMs - point.idleMs);
  });
  const queueMs = spans.reduce((sum, span) => sum + span.value, 0);
  const [largest] = spans.sort((left, right) => right.value - left.value);
  return { queueMs, links: largest?.links ?? [] };
}

export function findQueue(evidence: Evidence): Finding | null {
  const download = locateQueue(evidence, 'download');
  const upload = locateQueue(evidence, 'upload');
  const { queueMs, links } = upload.queueMs > download.queueMs ? upload : download;
  return queueMs >= BUFFERBLOAT_THRESHOLD_MS ? createLinkFinding('queue', links) : null;
}

export function findLowSpeed(evidence: Evidence): Finding | null {
  if (evidence.downloadMbps === null || evidence.downloadMbps >= LOW_DOWNLOAD_MBPS) return null;
  const { queueMs, links } = locateQueue(evidence, 'download');
  const isLocated = queueMs >= MIN_BOTTLENECK_QUEUE_MS;
  return createLinkFinding('low-speed', isLocated ? links : ['wifi', 'provider', 'internet']);
}
