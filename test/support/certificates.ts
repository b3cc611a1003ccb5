import { createHash, generateKeyPairSync, randomBytes, sign, X509Certificate } from 'node:crypto';
import { isIP } from 'node:net';
import { AsnConvert, OctetString } from '@peculiar/asn1-schema';
import * as x509 from '@peculiar/asn1-x509';

const DAY_MS = 86_400_000;
const ECDSA_WITH_SHA256 = new x509.AlgorithmIdentifier({ algorithm: '1.2.840.10045.4.3.2' });
const COMMON_NAME_OID = '2.5.4.3';
const ORGANIZATION_OID = '2.5.4.10';

export interface TestCertificate {
  der: Uint8Array;
  pem: string;
  keyPem: string;
  subject: x509.Name;
  keyId: Uint8Array;
}

export interface CertificateOptions {
  /** Null leaves the subject without a common name. Defaults to the first SAN. */
  commonName?: string | null;
  /** DNS names and IP literals. */
  sans?: string[];
  /** Self-signed when omitted. */
  issuer?: TestCertificate;
  /** Adds an Authority Information Access extension, as public authorities do. */
  issuerUrl?: string;
  isCa?: boolean;
  /** Defaults to 30 days ago. */
  notBefore?: Date;
  /** Defaults to 60.5 days from now, which reads as 60 days left for the length of a test. */
  notAfter?: Date;
}

export function getDateInDays(dayCount: number): Date {
  return new Date(Date.now() + dayCount * DAY_MS);
}

function createName(commonName: string | null): x509.Name {
  const attributes = [{ type: ORGANIZATION_OID, text: 'Example' }];
  if (commonName !== null) attributes.push({ type: COMMON_NAME_OID, text: commonName });
  return new x509.Name(
    attributes.map(({ type, text }) => {
      const value = new x509.AttributeValue({ utf8String: text });
      return new x509.RelativeDistinguishedName([new x509.AttributeTypeAndValue({ type, value })]);
    }),
  );
}

function createExtension(extnID: string, value: unknown, critical = false): x509.Extension {
  const extnValue = new OctetString(AsnConvert.serialize(value));
  return new x509.Extension({ extnID, critical, extnValue });
}

function createExtensions(options: CertificateOptions, keyId: Uint8Array): x509.Extensions {
  const { sans = [], isCa = false, issuer, issuerUrl } = options;
  const keyIdentifier = new x509.KeyIdentifier(issuer?.keyId ?? keyId);
  const keyUsage = isCa ? x509.KeyUsageFlags.keyCertSign : x509.KeyUsageFlags.digitalSignature;
  const extensions = [
    createExtension(x509.id_ce_basicConstraints, new x509.BasicConstraints({ cA: isCa }), true),
    createExtension(x509.id_ce_keyUsage, new x509.KeyUsage(keyUsage), true),
    createExtension(x509.id_ce_subjectKeyIdentifier, new x509.SubjectKeyIdentifier(keyId)),
    createExtension(
      x509.id_ce_authorityKeyIdentifier,
      new x509.AuthorityKeyIdentifier({ keyIdentifier }),
    ),
  ];
  if (sans.length > 0) {
    const names = sans.map(
      (san) => new x509.GeneralName(isIP(san) ? { iPAddress: san } : { dNSName: san }),
    );
    extensions.push(
      createExtension(x509.id_ce_subjectAltName, new x509.SubjectAlternativeName(names)),
    );
  }
  if (issuerUrl) {
    const description = new x509.AccessDescription({
      accessMethod: x509.id_ad_caIssuers,
      accessLocation: new x509.GeneralName({ uniformResourceIdentifier: issuerUrl }),
    });
    extensions.push(
      createExtension(
        x509.id_pe_authorityInfoAccess,
        new x509.AuthorityInfoAccessSyntax([description]),
      ),
    );
  }
  return new x509.Extensions(extensions);
}

/** Creates a P-256 certificate with a new key, so that the repository holds no private key. */
export function createCertificate(options: CertificateOptions): TestCertificate {
  const { commonName = options.sans?.[0] ?? null, issuer } = options;
  const { notBefore = getDateInDays(-30), notAfter = getDateInDays(60.5) } = options;
  const { publicKey, privateKey: keyPem } = generateKeyPairSync('ec', {
    namedCurve: 'P-256',
    publicKeyEncoding: { type: 'spki', format: 'der' },
    privateKeyEncoding: { type: 'pkcs8', format: 'pem' },
  });
  const subject = createName(commonName);
  const keyId = new Uint8Array(createHash('sha1').update(publicKey).digest());
  const tbsCertificate = new x509.TBSCertificate({
    version: x509.Version.v3,
    serialNumber: Uint8Array.of(1, ...randomBytes(8)).buffer,
    signature: ECDSA_WITH_SHA256,
    issuer: issuer?.subject ?? subject,
    subject,
    validity: new x509.Validity({ notBefore, notAfter }),
    subjectPublicKeyInfo: AsnConvert.parse(publicKey, x509.SubjectPublicKeyInfo),
    extensions: createExtensions(options, keyId),
  });
  const tbsBytes = new Uint8Array(AsnConvert.serialize(tbsCertificate));
  const certificate = new x509.Certificate({
    tbsCertificate,
    signatureAlgorithm: ECDSA_WITH_SHA256,
    signatureValue: new Uint8Array(sign('sha256', tbsBytes, issuer?.keyPem ?? keyPem)).buffer,
  });
  const der = new Uint8Array(AsnConvert.serialize(certificate));
  return { der, pem: new X509Certificate(der).toString(), keyPem, subject, keyId };
}

/** Creates a root, and an intermediate to pass as the `issuer` of server certificates. */
export function createAuthority(): { root: TestCertificate; intermediate: TestCertificate } {
  const options = { isCa: true, notBefore: getDateInDays(-365), notAfter: getDateInDays(3650) };
  const root = createCertificate({ ...options, commonName: 'Example Root CA' });
  const intermediate = createCertificate({
    ...options,
    commonName: 'Example Issuing CA',
    issuer: root,
  });
  return { root, intermediate };
}

/** Returns `node:tls` server options that send exactly these certificates, in this order. */
export function getServerCredentials(
  leaf: TestCertificate,
  ...otherCertificates: TestCertificate[]
): { key: string; cert: string } {
  return { key: leaf.keyPem, cert: [leaf, ...otherCertificates].map(({ pem }) => pem).join('') };
}
