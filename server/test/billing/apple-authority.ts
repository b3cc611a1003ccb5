import { generateKeyPairSync, randomBytes, X509Certificate } from 'node:crypto';
import jsrsasign from 'jsrsasign';
import { getDateInDays } from '../../../test/support/certificates';
import { signJwt, startLocalServer } from './local-server';

const { x509, ocsp } = jsrsasign.KJUR.asn1;

/** The marker extensions of Apple's intermediate and of its receipt signing certificate. */
const INTERMEDIATE_OID = '1.2.840.113635.100.6.2.1';
const RECEIPT_SIGNING_OID = '1.2.840.113635.100.6.11.1';

export interface Certificate {
  subject: { str: string };
  serialHex: string;
  pem: string;
  keyPem: string;
  issuer: Certificate | undefined;
  isRevoked: boolean;
}

function formatGeneralizedTime(dayOffset: number): string {
  return getDateInDays(dayOffset)
    .toISOString()
    .replace(/[-:T]|\.\d+/g, '');
}

function issueCertificate(
  name: string,
  extensions: object[],
  issuer?: Certificate,
  daysLeft = 365,
): Certificate {
  const { publicKey, privateKey: keyPem } = generateKeyPairSync('ec', {
    namedCurve: 'P-256',
    publicKeyEncoding: { type: 'spki', format: 'pem' },
    privateKeyEncoding: { type: 'pkcs8', format: 'pem' },
  });
  const subject = { str: `/CN=${name}` };
  const serialHex = `01${randomBytes(8).toString('hex')}`;
  const pem = new x509.Certificate({
    version: 3,
    serial: { hex: serialHex },
    issuer: issuer?.subject ?? subject,
    subject,
    notbefore: formatGeneralizedTime(-1000),
    notafter: formatGeneralizedTime(daysLeft),
    sbjpubkey: publicKey,
    ext: extensions,
    sigalg: 'SHA256withECDSA',
    cakey: issuer?.keyPem ?? keyPem,
  }).getPEM();
  return { subject, serialHex, pem, keyPem, issuer, isRevoked: false };
}

function createOcspResponse(certificate: Certificate, issuer: Certificate): Buffer {
  const usage = { extname: 'extKeyUsage', array: ['ocspSigning'] };
  const responder = issueCertificate('Test OCSP Responder', [usage], issuer);
  const yesterday = formatGeneralizedTime(-1);
  const response = new ocsp.OCSPResponse({
    resstatus: 0,
    restype: 'ocspBasic',
    respid: { name: responder.subject },
    prodat: yesterday,
    array: [
      {
        certid: { issuerCert: issuer.pem, subjectCert: certificate.pem, alg: 'sha256' },
        status: certificate.isRevoked ? { status: 'revoked', time: yesterday } : { status: 'good' },
        thisupdate: yesterday,
        nextupdate: formatGeneralizedTime(1),
      },
    ],
    sigalg: 'SHA256withECDSA',
    reskey: responder.keyPem,
    certs: [responder.pem],
  });
  return Buffer.from(response.tohex(), 'hex');
}

/** Signs as the App Store does: ES256, with the chain of three certificates in the header. */
export function signPayload(signer: Certificate, payload: object): string {
  const x5c = [signer, signer.issuer!, signer.issuer!.issuer!].map(({ pem }) =>
    new X509Certificate(pem).raw.toString('base64'),
  );
  return signJwt({ alg: 'ES256', x5c }, { signedDate: Date.now(), ...payload }, signer.keyPem);
}

/** A certificate authority with the structure of Apple's, and its OCSP responder on loopback. */
export async function startAppleAuthority() {
  const issuedCertificates: Certificate[] = [];
  const ocspServer = await startLocalServer(({ body }) => {
    const certificate = issuedCertificates.find(({ serialHex }) =>
      body.includes(serialHex, 0, 'hex'),
    )!;
    return { status: 200, body: createOcspResponse(certificate, certificate.issuer!) };
  });
  const ocspAccess = { extname: 'authorityInfoAccess', array: [{ ocsp: ocspServer.url }] };
  const caConstraint = { extname: 'basicConstraints', cA: true };
  const createMarker = (oid: string) => ({ extname: oid, extn: '0500' });

  const root = issueCertificate('Test Root', [caConstraint]);
  const intermediateExtensions = [caConstraint, ocspAccess, createMarker(INTERMEDIATE_OID)];
  const intermediate = issueCertificate('Test Intermediate', intermediateExtensions, root);
  issuedCertificates.push(intermediate);

  function issueSigner({ daysLeft = 365, isForReceipts = true } = {}): Certificate {
    const extensions = isForReceipts
      ? [ocspAccess, createMarker(RECEIPT_SIGNING_OID)]
      : [ocspAccess];
    const signer = issueCertificate('Test Signer', extensions, intermediate, daysLeft);
    issuedCertificates.push(signer);
    return signer;
  }

  return { root, ocspServer, issueSigner };
}
