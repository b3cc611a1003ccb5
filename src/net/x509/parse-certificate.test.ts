import { X509Certificate } from 'node:crypto';
import { rootCertificates } from 'node:tls';
import { describe, expect, it } from 'vitest';
import { createAuthority, createCertificate } from '../../../test/support/certificates';
import { MAX_CERTIFICATE_BYTES, parseCertificate } from './parse-certificate';
import { formatPem } from './pem';

const { intermediate } = createAuthority();
const leaf = createCertificate({ sans: ['example.com'], issuer: intermediate });

describe('parseCertificate', () => {
  it('reads the same fields as OpenSSL', () => {
    const expected = new X509Certificate(leaf.der);
    const { fields, sha256 } = parseCertificate(leaf.der);
    expect(sha256).toBe(expected.fingerprint256);
    expect(fields).toMatchObject({
      subject: { text: expected.subject.replaceAll('\n', ', '), commonName: 'example.com' },
      issuer: { text: expected.issuer.replaceAll('\n', ', ') },
      notAfter: expected.validToDate.toISOString().replace('.000', ''),
      serialNumber: expected.serialNumber.match(/../g)?.join(':'),
      key: { algorithm: 'EC', curve: 'P-256', bitCount: 256 },
      signatureAlgorithm: 'ECDSA with SHA-256',
      isCa: false,
    });
  });

  it('reads the same RSA key size as OpenSSL', () => {
    const expected = rootCertificates
      .map((pem) => new X509Certificate(pem))
      .find(({ publicKey }) => publicKey.asymmetricKeyType === 'rsa')!;
    expect(parseCertificate(expected.raw).fields?.key).toEqual({
      algorithm: 'RSA',
      bitCount: expected.publicKey.asymmetricKeyDetails?.modulusLength,
      curve: null,
    });
  });

  it('shows every SAN of a certificate that has no common name', () => {
    const { der } = createCertificate({
      commonName: null,
      sans: ['*.example.com', '192.0.2.1', '2001:db8::1'],
    });
    expect(parseCertificate(der).fields).toMatchObject({
      subject: { commonName: null },
      sans: [
        { type: 'dns', value: '*.example.com' },
        { type: 'ip', value: '192.0.2.1' },
        { type: 'ip', value: '2001:db8::1' },
      ],
    });
  });

  it('reads a thousand SANs', () => {
    const sans = Array.from({ length: 1000 }, (_, index) => `host-${index}.example.com`);
    expect(parseCertificate(createCertificate({ sans }).der).fields?.sans).toHaveLength(1000);
  });

  it('escapes a NUL in a SAN, so that it cannot pass for another name', () => {
    const { der } = createCertificate({ sans: ['example.com\0'] });
    expect(parseCertificate(der).fields?.sans[0]?.value).toBe('example.com\\x00');
  });

  it('removes control characters from a name', () => {
    const { der } = createCertificate({ commonName: 'a\u001b[2J\u202eb' });
    expect(parseCertificate(der).fields?.subject.commonName).toBe('a [2J b');
  });

  it('keeps only the fingerprint of an oversized certificate', () => {
    expect(parseCertificate(new Uint8Array(MAX_CERTIFICATE_BYTES + 1))).toEqual({
      derBase64: null,
      fields: null,
      sha256: expect.stringMatching(/^([\dA-F]{2}:){31}[\dA-F]{2}$/),
    });
  });
});

describe('formatPem', () => {
  it('writes the same text as OpenSSL', () => {
    expect(formatPem([leaf.der, intermediate.der].map(parseCertificate))).toBe(
      leaf.pem + intermediate.pem,
    );
  });
});
