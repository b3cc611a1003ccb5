import ipaddr from 'ipaddr.js';
import type { SubjectAltName } from '../../../src/net/x509/certificate';
import { parseCertificate } from '../../../src/net/x509/parse-certificate';
import { describeMismatch, findFieldMismatches, type CorpusSet } from '../corpus-set';

interface CertificateFile {
  certificates: Record<string, unknown>[];
}

const PEM_PATTERN = /-----BEGIN CERTIFICATE-----([^-]*)-----END CERTIFICATE-----/g;

/** The expected values use OpenSSL's spelling. */
const OPENSSL_KEY_NAMES: Partial<Record<string, string>> = {
  RSA: 'rsaEncryption',
  'RSA-PSS': 'rsassaPss',
  DSA: 'dsaEncryption',
  EC: 'id-ecPublicKey',
  Ed25519: 'ED25519',
  Ed448: 'ED448',
};

function formatSanLikeOpenssl({ type, value }: SubjectAltName): string {
  switch (type) {
    case 'dns':
      return `DNS:${value}`;
    case 'ip':
      return `IP Address:${ipaddr.parse(value).toNormalizedString().toUpperCase()}`;
    case 'email':
      return `email:${value}`;
    case 'uri':
      return `URI:${value}`;
    case 'directory':
      return `DirName:/${value.replace(/, (?=[\w.]+=)/g, '/')}`;
    case 'registered-id':
      return `Registered ID:${value}`;
    case 'other':
      return `othername: ${value}`;
  }
}

function describeCertificate(der: Uint8Array): Record<string, unknown> {
  const { fields, sha256 } = parseCertificate(der);
  if (!fields) return { sha256 };
  return {
    subjectCN: fields.subject.commonName,
    issuerCN: fields.issuer.commonName,
    notBefore: fields.notBefore,
    notAfter: fields.notAfter,
    sans: fields.sans.map(formatSanLikeOpenssl),
    sha256,
    version: fields.version,
    keyAlgorithm: OPENSSL_KEY_NAMES[fields.key.algorithm] ?? fields.key.algorithm,
  };
}

export const corpusSet: CorpusSet<CertificateFile> = {
  requiredScore: 1,
  parseSample: (bytes) => ({
    certificates: [...Buffer.from(bytes).toString().matchAll(PEM_PATTERN)].map(([, base64 = '']) =>
      describeCertificate(Buffer.from(base64, 'base64')),
    ),
  }),
  findMismatches({ certificates: actual }, { certificates: expected }) {
    if (actual.length !== expected.length) {
      return [describeMismatch('certificate count', actual.length, expected.length)];
    }
    return expected.flatMap((fields, index) =>
      findFieldMismatches(actual[index] ?? {}, fields).map((line) => `[${index}] ${line}`),
    );
  },
};
