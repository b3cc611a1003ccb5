import type { HttpTiming } from '../../net/http/request';
import { formatMs } from '../../text/numbers';

export interface Phase {
  label: string;
  /** Relative to the start of the hop. */
  startMs: number;
  durationMs: number;
}

/** Lays the phases that happened end to end, and appends the total. */
export function listPhases(timing: HttpTiming): Phase[] {
  const durations: [label: string, durationMs: number | null][] = [
    ['DNS', timing.dnsMs],
    ['Other addresses', timing.fallbackMs > 0 ? timing.fallbackMs : null],
    ['Connect', timing.connectMs],
    ['TLS', timing.tlsMs],
    ['First byte', timing.firstByteMs],
  ];
  const phases: Phase[] = [];
  let startMs = 0;
  for (const [label, durationMs] of durations) {
    if (durationMs === null) continue;
    phases.push({ label, startMs, durationMs });
    startMs += durationMs;
  }
  return [...phases, { label: 'Total', startMs: 0, durationMs: timing.totalMs }];
}

export function formatPhases(timing: HttpTiming): string {
  return listPhases(timing)
    .map(({ label, durationMs }) => `${label} ${formatMs(durationMs)}`)
    .join(', ');
}
