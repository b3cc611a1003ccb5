import { formatHostBothWays } from '../../net/host';
import {
  getShortName,
  type Certificate,
  type PublicKey,
  type SubjectAltName,
} from '../../net/x509/certificate';
import { isSelfSigned } from '../../net/x509/path';
import type { Verdicts } from '../../net/x509/verdicts';
import type { TlsConnection } from './result';

export const VERDICT_TOPICS: { key: keyof Verdicts; topic: string }[] = [
  { key: 'trust', topic: 'Trust' },
  { key: 'name', topic: 'Name' },
  { key: 'dates', topic: 'Dates' },
];

export const SAN_TYPE_LABELS: Record<SubjectAltName['type'], string> = {
  dns: 'Name',
  ip: 'IP address',
  email: 'Email',
  uri: 'URI',
  directory: 'Directory name',
  'registered-id': 'Registered ID',
  other: 'Other name',
};

export function formatSan({ type, value }: SubjectAltName): string {
  if (type === 'dns') return formatHostBothWays(value);
  return type === 'ip' ? value : `${SAN_TYPE_LABELS[type]} ${value}`;
}

export function formatPublicKey({ algorithm, curve, bitCount }: PublicKey): string {
  if (curve !== null) return `${algorithm} ${curve}`;
  return bitCount === null ? algorithm : `${algorithm} ${bitCount}-bit`;
}

export function getCertificateTitle({ fields }: Certificate): string {
  if (!fields) return 'Unreadable certificate';
  return (
    fields.subject.commonName ??
    fields.sans[0]?.value ??
    (getShortName(fields.subject) || 'No name')
  );
}

export function getCertificateRole({ fields }: Certificate, index: number): string {
  if (index === 0) return 'Server';
  if (!fields) return 'Unknown';
  if (isSelfSigned(fields)) return 'Root';
  return fields.isCa ? 'Intermediate' : 'Other';
}

/** A null ALPN means "none" only after a handshake that got as far as agreeing a version. */
export function describeNegotiation({
  tlsVersion,
  cipher,
  alpn,
}: TlsConnection): Record<'tlsVersion' | 'cipher' | 'alpn', string> {
  return {
    tlsVersion: tlsVersion?.replace('TLSv', 'TLS ') ?? 'Unknown',
    cipher: cipher ?? 'Unknown',
    alpn: alpn ?? (tlsVersion === null ? 'Unknown' : 'None'),
  };
}
