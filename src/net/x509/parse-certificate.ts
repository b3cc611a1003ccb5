import { sha256 } from '@noble/hashes/sha2.js';
import { AsnConvert } from '@peculiar/asn1-schema';
import * as x509 from '@peculiar/asn1-x509';
import { BaseStringBlock, fromBER, Integer, ObjectIdentifier, Sequence } from 'asn1js';
import { Buffer } from 'buffer';
import * as v from 'valibot';
import { sanitizeLine } from '../../text/strings';
import {
  certificateFieldsSchema,
  type Certificate,
  type CertificateFields,
  type DistinguishedName,
  type PublicKey,
  type SubjectAltName,
} from './certificate';
import {
  ATTRIBUTE_LABELS,
  COMMON_NAME_OID,
  CURVES,
  KEY_ALGORITHMS,
  ORGANIZATION_OID,
  SIGNATURE_ALGORITHMS,
} from './object-identifiers';

/**
 * Room for about two thousand SANs. A larger certificate is fingerprinted but not parsed or kept.
 * asn1js adds its own limits: 100 levels of nesting and 10,000 nodes.
 */
export const MAX_CERTIFICATE_BYTES = 64 * 1024;
/** Extended-validation subjects reach about 400 characters. */
const MAX_NAME_TEXT_LENGTH = 1024;
/** RFC 5280 allows 20 bytes. */
const MAX_SERIAL_BYTES = 64;

function formatHexPairs(bytes: Uint8Array | ArrayBuffer): string {
  return Array.from(new Uint8Array(bytes), (byte) => byte.toString(16).padStart(2, '0'))
    .join(':')
    .toUpperCase();
}

/** Drops the zero byte that keeps a DER integer positive. */
function stripSignByte(bytes: Uint8Array): Uint8Array {
  return bytes.length > 1 && bytes[0] === 0 ? bytes.subarray(1) : bytes;
}

function convertName(name: x509.Name): DistinguishedName {
  // `Array.from` avoids the library's Array subclasses, whose constructors break `flatMap`.
  const attributes = Array.from(name, (relativeName) => Array.from(relativeName)).flat();
  const findValue = (oid: string): string | null => {
    const attribute = attributes.find(({ type }) => type === oid);
    return attribute ? sanitizeLine(attribute.value.toString()) : null;
  };
  const text = attributes
    .map(({ type, value }) => `${ATTRIBUTE_LABELS[type] ?? type}=${value.toString()}`)
    .join(', ');
  return {
    text: sanitizeLine(text, MAX_NAME_TEXT_LENGTH),
    commonName: findValue(COMMON_NAME_OID),
    organization: findValue(ORGANIZATION_OID),
  };
}

/** Escapes rather than removes, so that "example.com" followed by a NUL matches no host. */
function escapeIa5String(text: string): string {
  const escapedText = text.replace(
    /[^!-~]/g,
    (character) => `\\x${character.charCodeAt(0).toString(16).padStart(2, '0')}`,
  );
  return sanitizeLine(escapedText, MAX_NAME_TEXT_LENGTH);
}

function formatOtherName({ typeId, value }: x509.OtherName): string {
  const { result } = fromBER(value);
  return `${typeId}::${result instanceof BaseStringBlock ? result.getValue() : formatHexPairs(value)}`;
}

function convertGeneralName(name: x509.GeneralName): SubjectAltName {
  if (name.dNSName !== undefined) return { type: 'dns', value: escapeIa5String(name.dNSName) };
  if (name.iPAddress !== undefined) return { type: 'ip', value: sanitizeLine(name.iPAddress) };
  if (name.rfc822Name) return { type: 'email', value: escapeIa5String(name.rfc822Name) };
  if (name.uniformResourceIdentifier) {
    return { type: 'uri', value: escapeIa5String(name.uniformResourceIdentifier) };
  }
  if (name.directoryName) return { type: 'directory', value: convertName(name.directoryName).text };
  if (name.registeredID) return { type: 'registered-id', value: sanitizeLine(name.registeredID) };
  if (name.otherName)
    return { type: 'other', value: sanitizeLine(formatOtherName(name.otherName)) };
  return { type: 'other', value: name.ediPartyName ? 'EDI party name' : 'X.400 address' };
}

/** The modulus of an RSA key and the prime of DSA parameters both come first in their sequence. */
function countFirstIntegerBits(der: ArrayBuffer): number | null {
  const { result } = fromBER(der);
  const integer = result instanceof Sequence ? result.valueBlock.value[0] : undefined;
  if (!(integer instanceof Integer)) return null;
  const bytes = stripSignByte(integer.valueBlock.valueHexView);
  return (bytes.length - 1) * 8 + (bytes[0] ?? 0).toString(2).length;
}

function convertPublicKey(keyInfo: x509.SubjectPublicKeyInfo): PublicKey {
  const { algorithm: oid, parameters } = keyInfo.algorithm;
  const algorithm = KEY_ALGORITHMS[oid] ?? sanitizeLine(oid);
  if (algorithm.startsWith('RSA')) {
    return { algorithm, bitCount: countFirstIntegerBits(keyInfo.subjectPublicKey), curve: null };
  }
  if (algorithm === 'DSA' && parameters) {
    return { algorithm, bitCount: countFirstIntegerBits(parameters), curve: null };
  }
  const curveId = algorithm === 'EC' && parameters ? fromBER(parameters).result : null;
  const curve = curveId instanceof ObjectIdentifier ? CURVES[curveId.getValue()] : undefined;
  return { algorithm, bitCount: curve?.bitCount ?? null, curve: curve?.name ?? null };
}

/** A malformed extension reads as absent, so that it does not hide the rest of the certificate. */
function parseExtension<Value>(
  certificate: x509.TBSCertificate,
  oid: string,
  schema: new () => Value,
): Value | null {
  const extension = certificate.extensions?.find(({ extnID }) => extnID === oid);
  try {
    return extension ? AsnConvert.parse(extension.extnValue, schema) : null;
  } catch {
    return null;
  }
}

function findIssuerUrl(tbs: x509.TBSCertificate): string | null {
  const descriptions = parseExtension(
    tbs,
    x509.id_pe_authorityInfoAccess,
    x509.AuthorityInfoAccessSyntax,
  );
  const description = descriptions?.find(
    ({ accessMethod }) => accessMethod === x509.id_ad_caIssuers,
  );
  const url = description?.accessLocation.uniformResourceIdentifier;
  return url ? escapeIa5String(url) : null;
}

function formatTime(time: x509.Time): string {
  return time
    .getTime()
    .toISOString()
    .replace(/\.\d+Z$/, 'Z');
}

function parseFields(der: Uint8Array): CertificateFields {
  const { tbsCertificate: tbs, signatureAlgorithm } = AsnConvert.parse(der, x509.Certificate);
  const sans = parseExtension(tbs, x509.id_ce_subjectAltName, x509.SubjectAlternativeName);
  const constraints = parseExtension(tbs, x509.id_ce_basicConstraints, x509.BasicConstraints);
  const subjectKeyId = parseExtension(
    tbs,
    x509.id_ce_subjectKeyIdentifier,
    x509.SubjectKeyIdentifier,
  );
  const authorityKeyId = parseExtension(
    tbs,
    x509.id_ce_authorityKeyIdentifier,
    x509.AuthorityKeyIdentifier,
  )?.keyIdentifier;
  const serialBytes = stripSignByte(new Uint8Array(tbs.serialNumber));
  const signatureOid = signatureAlgorithm.algorithm;
  return {
    version: tbs.version + 1,
    subject: convertName(tbs.subject),
    issuer: convertName(tbs.issuer),
    notBefore: formatTime(tbs.validity.notBefore),
    notAfter: formatTime(tbs.validity.notAfter),
    sans: Array.from(sans ?? [], convertGeneralName),
    key: convertPublicKey(tbs.subjectPublicKeyInfo),
    signatureAlgorithm: SIGNATURE_ALGORITHMS[signatureOid] ?? sanitizeLine(signatureOid),
    serialNumber: formatHexPairs(serialBytes.subarray(0, MAX_SERIAL_BYTES)),
    issuerUrl: findIssuerUrl(tbs),
    isCa: constraints?.cA ?? false,
    subjectKeyId: subjectKeyId ? formatHexPairs(subjectKeyId.buffer) : null,
    authorityKeyId: authorityKeyId ? formatHexPairs(authorityKeyId.buffer) : null,
  };
}

/** Never throws: a certificate that cannot be parsed still has a fingerprint and its bytes. */
export function parseCertificate(der: Uint8Array): Certificate {
  const fingerprint = formatHexPairs(sha256(der));
  if (der.length > MAX_CERTIFICATE_BYTES) {
    return { derBase64: null, sha256: fingerprint, fields: null };
  }
  const certificate = { derBase64: Buffer.from(der).toString('base64'), sha256: fingerprint };
  try {
    // The schema catches what the library's types miss, such as a version too large for a number.
    return { ...certificate, fields: v.parse(certificateFieldsSchema, parseFields(der)) };
  } catch {
    return { ...certificate, fields: null };
  }
}
