import * as v from 'valibot';
import { getShortName, type Certificate, type CertificateFields } from './certificate';
import { buildPath, isIssuedBy, isSelfSigned, type PathEntry } from './path';
import { rateValidity } from './validity';
import type { ChainEvidence, Verdicts } from './verdicts';

/** The smallest RSA or DSA key that phones and browsers accept. */
const MIN_RSA_KEY_BITS = 2048;
const BROKEN_HASH_PATTERN = /with (MD2|MD5|SHA-1)$/;

export const chainFaultSchema = v.object({
  kind: v.picklist([
    'missing-issuer',
    'out-of-order',
    'unreadable',
    'duplicate',
    'unrelated',
    'outdated-issuer',
    'weak',
  ]),
  label: v.string(),
  reason: v.string(),
});

export type ChainFault = v.InferOutput<typeof chainFaultSchema>;

function findMissingIssuer(
  certificates: readonly Certificate[],
  [leaf, issuer]: PathEntry[],
  trust: Verdicts['trust'],
): ChainFault | null {
  // An unreadable certificate may well be the issuer's.
  const isAllParsed = certificates.every(({ fields }) => fields !== null);
  if (!leaf || issuer || isSelfSigned(leaf.fields) || !isAllParsed) return null;
  // With nowhere to fetch it from, a system that does not complain knows the issuer as a root.
  if (trust.status !== 'untrusted' && leaf.fields.issuerUrl === null) return null;

  const consequence =
    trust.status === 'trusted'
      ? 'This device found it anyway, but others may not.'
      : 'Add it to the server’s chain or, if it is a private root, install it on this device.';
  return {
    kind: 'missing-issuer',
    label: 'Intermediate missing',
    reason: `The server did not send the certificate of its issuer, “${getShortName(leaf.fields.issuer)}”. ${consequence}`,
  };
}

function findWrongOrder(path: PathEntry[]): ChainFault | null {
  const positions = path.map(({ index }) => index + 1);
  if (positions.every((position, index) => position > (positions[index - 1] ?? 0))) return null;
  return {
    kind: 'out-of-order',
    label: 'Chain out of order',
    reason: `Each certificate should be followed by its issuer. The right order is ${positions.join(', ')}.`,
  };
}

function describeWeakness(fields: CertificateFields): string | null {
  const { key, signatureAlgorithm } = fields;
  if (key.curve === null && key.bitCount !== null && key.bitCount < MIN_RSA_KEY_BITS) {
    return `has a key of only ${key.bitCount} bits`;
  }
  // Nothing relies on a root's signature over itself.
  const hasBrokenHash = BROKEN_HASH_PATTERN.test(signatureAlgorithm) && !isSelfSigned(fields);
  return hasBrokenHash ? `is signed using ${signatureAlgorithm}, which can be forged` : null;
}

function findCertificateFault(
  { sha256, fields }: Certificate,
  index: number,
  { certificates, system, nowMs }: ChainEvidence,
): ChainFault | null {
  const subject = `Certificate ${index + 1}`;
  const firstIndex = certificates.findIndex((other) => other.sha256 === sha256);
  if (firstIndex < index) {
    const reason = `${subject} repeats certificate ${firstIndex + 1}. Remove it from the server’s chain.`;
    return { kind: 'duplicate', label: 'Certificate sent twice', reason };
  }
  if (!fields) {
    const reason = `${subject} is malformed or too large to read.`;
    return { kind: 'unreadable', label: 'Unreadable certificate', reason };
  }
  const mayBeIssuer = certificates.some(
    (other, otherIndex) =>
      otherIndex !== index && (!other.fields || isIssuedBy(other.fields, fields)),
  );
  if (index > 0 && !mayBeIssuer) {
    const reason = `${subject} signed none of the others. Remove it from the server’s chain.`;
    return { kind: 'unrelated', label: 'Unrelated certificate', reason };
  }
  if (index > 0 && system.isChainTrusted && rateValidity(fields, nowMs).tone === 'bad') {
    const reason = `${subject} is outside its dates. This device did without it, but older ones may not.`;
    return { kind: 'outdated-issuer', label: 'Outdated issuer sent', reason };
  }
  const weakness = describeWeakness(fields);
  return weakness
    ? { kind: 'weak', label: 'Weak certificate', reason: `${subject} ${weakness}.` }
    : null;
}

/** Names what is wrong with the chain as the server sent it, most serious first. */
export function findChainFaults(evidence: ChainEvidence, trust: Verdicts['trust']): ChainFault[] {
  const { certificates } = evidence;
  const path = buildPath(certificates);
  return [
    findMissingIssuer(certificates, path, trust),
    findWrongOrder(path),
    ...certificates.map((certificate, index) => findCertificateFault(certificate, index, evidence)),
  ].filter((fault) => fault !== null);
}
