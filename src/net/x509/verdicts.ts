import * as v from 'valibot';
import type { TlsHandshake } from '../../ports/stream';
import { formatList, sanitizeLine } from '../../text/strings';
import { formatDate } from '../../text/time';
import { TONES } from '../../text/tone';
import { getShortName, type Certificate, type CertificateFields } from './certificate';
import { findMatchingSan, matchesDnsName } from './host-match';
import { buildPath, isSelfSigned, type PathEntry } from './path';
import { rateValidity, VALIDITY_STATUSES } from './validity';

const MAX_LISTED_NAMES = 3;

/** How each system says that no path to a trusted root exists. */
const UNKNOWN_ISSUER_PATTERNS = [
  // OpenSSL and the JDK.
  /unable.to.(get|verify|find)|self.signed/i,
  // Android, which does not localize exception messages.
  /Trust anchor for certification path not found/,
  // Apple's errSecNotTrusted and errSecCreateChainFailed. The text before the status is localized.
  /\(OSStatus -(67843|25318)\)$/,
];

const verdictEntries = { tone: v.picklist(TONES), label: v.string(), reason: v.string() };

export const verdictsSchema = v.object({
  trust: v.object({
    status: v.picklist(['trusted', 'self-signed', 'untrusted', 'unknown']),
    ...verdictEntries,
  }),
  name: v.object({ status: v.picklist(['match', 'mismatch', 'unknown']), ...verdictEntries }),
  dates: v.object({ status: v.picklist([...VALIDITY_STATUSES, 'unknown']), ...verdictEntries }),
});

export type Verdicts = v.InferOutput<typeof verdictsSchema>;

export type SystemVerdict = Pick<TlsHandshake, 'isChainTrusted' | 'trustError' | 'isAccepted'>;

export interface ChainEvidence {
  host: string;
  certificates: readonly Certificate[];
  system: SystemVerdict;
  nowMs: number;
}

const UNREADABLE_VERDICT = {
  status: 'unknown',
  tone: 'neutral',
  label: 'Unknown',
  reason: 'The server’s certificate could not be read.',
} as const;

function explainMismatch(host: string, leaf: CertificateFields): string {
  if (leaf.subject.commonName !== null && matchesDnsName(host, leaf.subject.commonName)) {
    return `Only its common name has ${host}. Phones and browsers need it among the alternative names.`;
  }
  const names = leaf.sans
    .filter(({ type }) => type === 'dns' || type === 'ip')
    .map(({ value }) => value);
  if (names.length === 0) return 'The certificate lists no host name or address.';
  const listedNames = names.slice(0, MAX_LISTED_NAMES);
  if (names.length > MAX_LISTED_NAMES) listedNames.push(`${names.length - MAX_LISTED_NAMES} more`);
  return `The certificate is for ${formatList(listedNames)}, not ${host}.`;
}

function judgeName(host: string, leaf: CertificateFields | undefined): Verdicts['name'] {
  if (!leaf) return UNREADABLE_VERDICT;
  const san = findMatchingSan(host, leaf.sans);
  if (!san) {
    return {
      status: 'mismatch',
      tone: 'bad',
      label: 'Wrong name',
      reason: explainMismatch(host, leaf),
    };
  }
  const reason = san.value.startsWith('*')
    ? `The wildcard ${san.value} covers ${host}.`
    : `The certificate lists ${san.value}.`;
  return { status: 'match', tone: 'good', label: 'Name matches', reason };
}

function judgeDates(path: PathEntry[], { system, nowMs }: ChainEvidence): Verdicts['dates'] {
  const [leaf] = path;
  if (!leaf) return UNREADABLE_VERDICT;
  // A system that trusts the chain has found a path around any outdated issuer that was sent.
  const candidates = system.isChainTrusted ? [leaf] : path;
  const { index, fields } =
    candidates.find((entry) => rateValidity(entry.fields, nowMs).tone === 'bad') ?? leaf;
  const validity = rateValidity(fields, nowMs);
  const period = `from ${formatDate(fields.notBefore)} to ${formatDate(fields.notAfter)}`;
  if (index === 0) return { ...validity, reason: `The certificate runs ${period}.` };
  return {
    ...validity,
    label: `Issuer ${validity.label.toLowerCase()}`,
    reason: `The certificate of “${getShortName(fields.subject)}” runs ${period}.`,
  };
}

function isUnknownIssuerError(trustError: string | null): boolean {
  return UNKNOWN_ISSUER_PATTERNS.some((pattern) => pattern.test(trustError ?? ''));
}

function explainDistrust(path: PathEntry[], trustError: string | null): string {
  if (!trustError) return 'This device rejected the chain.';
  const lastCertificate = path.at(-1)?.fields;
  return lastCertificate && isUnknownIssuerError(trustError)
    ? `The chain ends at “${getShortName(lastCertificate.issuer)}”, which is not a root that this device trusts.`
    : `This device rejected the chain. Its reason: ${sanitizeLine(trustError)}`;
}

function judgeTrust(
  path: PathEntry[],
  system: SystemVerdict,
  { name, dates }: Omit<Verdicts, 'trust'>,
): Verdicts['trust'] {
  const untrusted = { status: 'untrusted', tone: 'bad', label: 'Not trusted' } as const;
  if (system.isChainTrusted && !system.isAccepted && name.status === 'match') {
    const reason =
      'The issuer is trusted, but this device’s own rules refuse the certificate for this name.';
    return { ...untrusted, reason };
  }
  if (system.isChainTrusted) {
    const reason = 'The chain leads to an authority that this device trusts.';
    return { status: 'trusted', tone: 'good', label: 'Trusted', reason };
  }
  if (path[0] && isSelfSigned(path[0].fields)) {
    const reason = 'The server signed its own certificate, so no authority vouches for it.';
    return { status: 'self-signed', tone: 'bad', label: 'Self-signed', reason };
  }
  // The system reports one reason, and wrong dates can mask an unknown issuer.
  if (dates.tone === 'bad' && !isUnknownIssuerError(system.trustError)) {
    const reason =
      'This device rejects a chain with wrong dates without saying whether it would trust the issuer.';
    return { status: 'unknown', tone: 'neutral', label: 'Trust unknown', reason };
  }
  return { ...untrusted, reason: explainDistrust(path, system.trustError) };
}

/** Judges trust, name and dates separately. Only trust relies on the system's verdict. */
export function judgeChain(evidence: ChainEvidence): Verdicts {
  const path = buildPath(evidence.certificates);
  const name = judgeName(evidence.host, path[0]?.fields);
  const dates = judgeDates(path, evidence);
  return { trust: judgeTrust(path, evidence.system, { name, dates }), name, dates };
}

/** One sentence that names every failed verdict, or else reads "Trusted, expires in 54 days". */
export function summarizeVerdicts({ trust, name, dates }: Verdicts): string {
  const failedVerdicts = [trust, name, dates].filter(({ tone }) => tone === 'bad');
  if (failedVerdicts.length === 0 && dates.status === 'unknown') {
    return trust.label;
  }
  return (failedVerdicts.length > 0 ? failedVerdicts : [trust, dates])
    .map(({ label }, index) => (index === 0 ? label : label.toLowerCase()))
    .join(', ');
}
