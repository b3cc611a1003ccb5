import { TRANSPORT_LABELS } from '../../net/links';
import type { RunStatus } from '../../runs/run-status';
import type { Summary, Table } from '../../runs/tool';
import { formatBytes, formatMeasurement, formatMs, MISSING_VALUE } from '../../text/numbers';
import { formatFields } from '../../text/strings';
import { getOverallTone, rateActivities } from './ratings';
import { isPhaseComplete, type SpeedResult } from './result';

export function formatMbps(mbps: number | null): string {
  return mbps === null ? MISSING_VALUE : `${formatMeasurement(mbps)} Mbps`;
}

export function summarizeResult(result: SpeedResult, status: RunStatus): Summary {
  const downloadText = `${formatMbps(result.downloadMbps)} down`;
  const latencyText = `${formatMs(result.latencyMs)} latency`;
  if (result.phase === 'done') {
    return {
      text: `${downloadText}, ${formatMbps(result.uploadMbps)} up, ${latencyText}`,
      tone: getOverallTone(result),
    };
  }
  if (status === 'running') return { text: `Measuring ${result.phase}…`, tone: 'neutral' };
  const textByPhase = {
    latency: 'Ended before any speed was measured',
    download: `${latencyText}, download not finished`,
    upload: `${downloadText}, ${latencyText}, upload not finished`,
  };
  return { text: textByPhase[result.phase], tone: 'neutral' };
}

export function formatText(result: SpeedResult): string {
  function formatSpeed(phase: 'download' | 'upload', mbps: number | null): string | null {
    if (mbps === null) return null;
    return formatMbps(mbps) + (isPhaseComplete(result, phase) ? '' : ' (not finished)');
  }

  return formatFields([
    ['Download', formatSpeed('download', result.downloadMbps)],
    ['Upload', formatSpeed('upload', result.uploadMbps)],
    ['Latency', formatMs(result.latencyMs)],
    ['Jitter', formatMs(result.jitterMs)],
    ['Latency while downloading', formatMs(result.downloadLatencyMs)],
    ['Latency while uploading', formatMs(result.uploadLatencyMs)],
    ...rateActivities(result).map(({ title, label, reason }): [string, string] => [
      title,
      `${label}. ${reason}`,
    ]),
    ['Connection', result.transport && TRANSPORT_LABELS[result.transport]],
    ['Data used', formatBytes(result.dataUsedBytes)],
  ]);
}

export function toTable(result: SpeedResult): Table {
  const figures: [string, number | null, string][] = [
    ['Download', isPhaseComplete(result, 'download') ? result.downloadMbps : null, 'Mbps'],
    ['Upload', isPhaseComplete(result, 'upload') ? result.uploadMbps : null, 'Mbps'],
    ['Latency', result.latencyMs, 'ms'],
    ['Jitter', result.jitterMs, 'ms'],
    ['Latency while downloading', result.downloadLatencyMs, 'ms'],
    ['Latency while uploading', result.uploadLatencyMs, 'ms'],
    ['Data used', result.dataUsedBytes / 1e6, 'MB'],
  ];
  return {
    columns: ['Measurement', 'Value', 'Unit'],
    rows: figures.map(([name, value, unit]) => [
      name,
      value === null ? null : Number(value.toFixed(2)),
      unit,
    ]),
  };
}
