import { formatDate } from '../../text/time';
import type { WhoisRecord } from '../../wire/whois';

const NOT_PUBLISHED = 'Not published';

export interface Detail {
  label: string;
  value: string;
  isAddress: boolean;
}

/** Adds a local time, because a bare date parses as UTC and shows as the day before in the west. */
export function formatDay(day: string | null): string | null {
  return day === null ? null : formatDate(`${day}T12:00:00`);
}

function describeDnssec(isSigned: boolean | null): string | null {
  if (isSigned === null) return null;
  return isSigned ? 'Signed' : 'Not signed';
}

function createDetail(label: string, value: string | null, { isAddress = false } = {}): Detail[] {
  return value === null ? [] : [{ label, value, isAddress }];
}

/** The rows that the screen and the shared text both show. */
export function listDetails(record: WhoisRecord): Detail[] {
  const owner = record.owner ?? (record.isOwnerRedacted ? 'Redacted' : NOT_PUBLISHED);
  if (record.kind === 'network') {
    return [
      createDetail('Owner', owner),
      createDetail('Network', record.networkName),
      createDetail('Range', record.range, { isAddress: true }),
      createDetail('Country', record.country),
      createDetail('Registered', formatDay(record.createdOn)),
      createDetail('Last changed', formatDay(record.updatedOn)),
      createDetail('Report abuse to', record.abuseEmail, { isAddress: true }),
    ].flat();
  }
  return [
    createDetail('Registrar', record.registrar ?? NOT_PUBLISHED),
    createDetail('Owner', owner),
    createDetail('Registered', formatDay(record.createdOn) ?? NOT_PUBLISHED),
    createDetail('Expires', formatDay(record.expiresOn) ?? NOT_PUBLISHED),
    createDetail('Last changed', formatDay(record.updatedOn)),
    createDetail('DNSSEC', describeDnssec(record.isDnssecSigned)),
    createDetail('Report abuse to', record.abuseEmail, { isAddress: true }),
  ].flat();
}
