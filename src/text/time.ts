import { formatCount, formatInteger } from './numbers';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

type DateInput = Date | number | string;

export function formatDate(date: DateInput): string {
  return new Date(date).toLocaleDateString(undefined, {
    day: 'numeric',
    month: 'short',
    year: 'numeric',
  });
}

export function formatDateTime(date: DateInput): string {
  const time = new Date(date).toLocaleTimeString(undefined, { hour: 'numeric', minute: '2-digit' });
  return `${formatDate(date)}, ${time}`;
}

/** Hermes has no `Intl.RelativeTimeFormat`. */
export function formatAge(date: DateInput, nowMs: number): string {
  const ageMs = nowMs - new Date(date).getTime();
  if (ageMs < MINUTE_MS) return 'just now';
  if (ageMs < HOUR_MS) return `${Math.floor(ageMs / MINUTE_MS)} min ago`;
  if (ageMs < DAY_MS) return `${formatCount(Math.floor(ageMs / HOUR_MS), 'hour')} ago`;
  return `${formatCount(Math.floor(ageMs / DAY_MS), 'day')} ago`;
}

export function formatDuration(durationMs: number): string {
  if (durationMs < 1000) return `${formatInteger(durationMs)} ms`;
  if (durationMs < MINUTE_MS) return `${(durationMs / 1000).toFixed(1)} s`;
  return `${Math.floor(durationMs / MINUTE_MS)} min ${Math.floor((durationMs % MINUTE_MS) / 1000)} s`;
}

/** Whole days until `date`, rounded down: negative once it has passed. */
export function countDaysLeft(date: DateInput, nowMs: number): number {
  return Math.floor((new Date(date).getTime() - nowMs) / DAY_MS);
}

/** Returns YYYY-MM-DD in the local time zone. */
export function formatLocalDay(timeMs: number): string {
  const offsetMs = new Date(timeMs).getTimezoneOffset() * MINUTE_MS;
  return new Date(timeMs - offsetMs).toISOString().slice(0, 10);
}
