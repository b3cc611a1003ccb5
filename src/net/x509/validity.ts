import { formatCount } from '../../text/numbers';
import { DAY_MS } from '../../text/time';
import type { Tone } from '../../text/tone';
import type { CertificateFields } from './certificate';

/** Automatic renewal has normally happened well before this. */
const EXPIRY_WARNING_MS = 14 * DAY_MS;
/** A certificate that lasts only days is not late until its renewal point has passed. */
const RENEWAL_LIFETIME_FRACTION = 1 / 3;

export const VALIDITY_STATUSES = ['valid', 'expiring', 'expired', 'not-yet-valid'] as const;

export interface Validity {
  status: (typeof VALIDITY_STATUSES)[number];
  tone: Tone;
  /** Such as "Expires in 54 days". */
  label: string;
}

function formatDays(durationMs: number): string {
  return durationMs < DAY_MS
    ? 'less than a day'
    : formatCount(Math.floor(durationMs / DAY_MS), 'day');
}

export function rateValidity(
  { notBefore, notAfter }: Pick<CertificateFields, 'notBefore' | 'notAfter'>,
  nowMs: number,
): Validity {
  const startMs = Date.parse(notBefore);
  const endMs = Date.parse(notAfter);
  if (nowMs > endMs) {
    return { status: 'expired', tone: 'bad', label: `Expired ${formatDays(nowMs - endMs)} ago` };
  }
  if (nowMs < startMs) {
    const label = `Not valid yet, starts in ${formatDays(startMs - nowMs)}`;
    return { status: 'not-yet-valid', tone: 'bad', label };
  }
  const label = `Expires in ${formatDays(endMs - nowMs)}`;
  const warningMs = Math.min(EXPIRY_WARNING_MS, (endMs - startMs) * RENEWAL_LIFETIME_FRACTION);
  return endMs - nowMs < warningMs
    ? { status: 'expiring', tone: 'warning', label }
    : { status: 'valid', tone: 'good', label };
}
