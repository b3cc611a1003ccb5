import { getHeader } from '../../net/http/headers';
import type { Tone } from '../../text/tone';
import type { HopResponse } from './result';

const REDIRECT_STATUSES = [301, 302, 303, 307, 308];

/** Null unless a browser would follow the response to another URL. */
export function getRedirectLocation({
  status,
  headers,
}: Pick<HopResponse, 'status' | 'headers'>): string | null {
  return (REDIRECT_STATUSES.includes(status) && getHeader(headers, 'location')) || null;
}

export function rateStatus(status: number): Tone {
  if (status >= 500) return 'bad';
  if (status >= 400) return 'warning';
  return status >= 200 && status < 300 ? 'good' : 'neutral';
}

export function formatStatus({ status, statusText }: HopResponse): string {
  return `${status} ${statusText}`.trim();
}
