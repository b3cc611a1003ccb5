import type { Transport } from '../../ports/network';
import type { EndedRun } from '../../runs/tool';
import { formatCount, formatMeasurement } from '../../text/numbers';
import type { SpeedResult } from './result';

/** More points than this run together on a phone's width. */
const MAX_TREND_POINTS = 30;

export interface TrendPoint {
  startedAt: Date;
  downloadMbps: number;
  uploadMbps: number;
}

/**
 * The latest runs over `transport`, oldest first. `runs` is newest first. Other transports are left
 * out, because a switch from Wi-Fi to mobile data would look like a change in speed.
 */
export function listTrendPoints(
  runs: EndedRun<SpeedResult>[],
  transport: Transport | null,
): TrendPoint[] {
  return runs
    .filter(({ result }) => result.transport === transport)
    .flatMap(({ startedAt, result: { downloadMbps, uploadMbps } }) =>
      downloadMbps === null || uploadMbps === null ? [] : [{ startedAt, downloadMbps, uploadMbps }],
    )
    .slice(0, MAX_TREND_POINTS)
    .reverse();
}

/** The smallest round number (1, 2, 4, 6 or 8 times a power of ten) that holds every point. */
export function getAxisMaxMbps(points: TrendPoint[]): number {
  const peakMbps = Math.max(
    1,
    ...points.flatMap((point) => [point.downloadMbps, point.uploadMbps]),
  );
  const magnitude = 10 ** Math.floor(Math.log10(peakMbps));
  return magnitude * ([1, 2, 4, 6, 8].find((step) => step * magnitude >= peakMbps) ?? 10);
}

function describeSeries(speedsMbps: number[]): string {
  const range = `${formatMeasurement(Math.min(...speedsMbps))} to ${formatMeasurement(Math.max(...speedsMbps))}`;
  return `ranged from ${range} Mbps, most recently ${formatMeasurement(speedsMbps.at(-1) ?? null)}`;
}

/** The chart's spoken summary. */
export function describeTrend(points: TrendPoint[]): string {
  return [
    `Speed over ${formatCount(points.length, 'test')}.`,
    `Download ${describeSeries(points.map((point) => point.downloadMbps))}.`,
    `Upload ${describeSeries(points.map((point) => point.uploadMbps))}.`,
  ].join(' ');
}
