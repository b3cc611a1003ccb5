import { formatPem } from '../../net/x509/pem';
import type { Certificate } from '../../net/x509/certificate';
import { summarizeVerdicts } from '../../net/x509/verdicts';
import type { SharedFile } from '../../ports/device';
import type { Summary, Table } from '../../runs/tool';
import { formatMs } from '../../text/numbers';
import { formatFields } from '../../text/strings';
import { countDaysLeft } from '../../text/time';
import {
  describeNegotiation,
  formatPublicKey,
  formatSan,
  getCertificateRole,
  VERDICT_TOPICS,
} from './labels';
import type { TlsResult } from './result';

type CertificateColumn = [
  label: string,
  getValue: (certificate: Certificate, checkedAtMs: number) => string | number | null,
];

/** Shared by the text and the table. */
const CERTIFICATE_COLUMNS: CertificateColumn[] = [
  ['Subject', ({ fields }) => fields?.subject.text ?? 'Could not be read'],
  ['Issuer', ({ fields }) => fields && fields.issuer.text],
  ['Valid from', ({ fields }) => fields && fields.notBefore],
  ['Valid until', ({ fields }) => fields && fields.notAfter],
  ['Days left', ({ fields }, checkedAtMs) => fields && countDaysLeft(fields.notAfter, checkedAtMs)],
  ['Alternative names', ({ fields }) => fields && fields.sans.map(formatSan).join(', ')],
  ['Key', ({ fields }) => fields && formatPublicKey(fields.key)],
  ['Signature', ({ fields }) => fields && fields.signatureAlgorithm],
  ['Serial number', ({ fields }) => fields && fields.serialNumber],
  ['SHA-256 fingerprint', ({ sha256 }) => sha256],
];

export function summarizeTlsResult({ inspection }: TlsResult): Summary {
  if (!inspection) return { text: 'No certificate arrived', tone: 'neutral' };
  const { verdicts, faults } = inspection;
  const tones = Object.values(verdicts).map(({ tone }) => tone);
  const [fault] = faults;
  const text = summarizeVerdicts(verdicts);
  if (tones.includes('bad')) {
    // The one fault that explains a failed verdict.
    const cause = fault?.kind === 'missing-issuer' ? `, ${fault.label.toLowerCase()}` : '';
    return { text: text + cause, tone: 'bad' };
  }
  if (fault) return { text: `${text}, ${fault.label.toLowerCase()}`, tone: 'warning' };
  return { text, tone: tones.includes('warning') ? 'warning' : 'good' };
}

export function formatTlsText({ inspection }: TlsResult): string {
  if (!inspection) return '';
  const { verdicts, faults, connection, chain, checkedAtMs } = inspection;
  const negotiation = describeNegotiation(connection);
  const verdictLines = [
    ...VERDICT_TOPICS.map(
      ({ key, topic }) => `${topic}: ${verdicts[key].label}. ${verdicts[key].reason}`,
    ),
    ...faults.map(({ label, reason }) => `Chain: ${label}. ${reason}`),
  ];
  const connectionText = formatFields([
    ['Address', connection.ip],
    ['Version', negotiation.tlsVersion],
    ['Cipher', negotiation.cipher],
    ['ALPN', negotiation.alpn],
    ['Connect', formatMs(connection.connectMs)],
    ['Handshake', formatMs(connection.handshakeMs)],
  ]);
  const certificateTexts = chain.map((certificate, index) => {
    const fields = formatFields(
      CERTIFICATE_COLUMNS.map(([label, getValue]) => [label, getValue(certificate, checkedAtMs)]),
    );
    return `Certificate ${index + 1} (${getCertificateRole(certificate, index).toLowerCase()})\n${fields}`;
  });
  return [verdictLines.join('\n'), connectionText, ...certificateTexts].join('\n\n');
}

export function createChainTable({ inspection }: TlsResult): Table {
  return {
    columns: ['Position', 'Role', ...CERTIFICATE_COLUMNS.map(([label]) => label)],
    rows:
      inspection?.chain.map((certificate, index) => [
        index + 1,
        getCertificateRole(certificate, index),
        ...CERTIFICATE_COLUMNS.map(([, getValue]) => getValue(certificate, inspection.checkedAtMs)),
      ]) ?? [],
  };
}

export function createPemFile({ host, inspection }: TlsResult): SharedFile & { label: string } {
  return {
    label: 'Share as PEM',
    name: `${host.replace(/[^\w.-]/g, '-')}-chain.pem`,
    mimeType: 'application/x-pem-file',
    content: formatPem(inspection?.chain ?? []),
  };
}
