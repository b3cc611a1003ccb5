import type { Certificate, CertificateFields } from './certificate';

/** A parsed certificate and its position in the chain as sent. */
export interface PathEntry {
  index: number;
  fields: CertificateFields;
}

/** Compares names and key identifiers. Signatures are left to the system's verdict. */
export function isIssuedBy(certificate: CertificateFields, issuer: CertificateFields): boolean {
  const { authorityKeyId } = certificate;
  const { subjectKeyId } = issuer;
  const hasOtherKey =
    authorityKeyId !== null && subjectKeyId !== null && authorityKeyId !== subjectKeyId;
  return (
    !hasOtherKey && certificate.issuer.text.toLowerCase() === issuer.subject.text.toLowerCase()
  );
}

export function isSelfSigned(certificate: CertificateFields): boolean {
  return isIssuedBy(certificate, certificate);
}

function listParsedEntries(certificates: readonly Certificate[]): PathEntry[] {
  return certificates.flatMap(({ fields }, index) => (fields ? [{ index, fields }] : []));
}

/** Follows issuers from the first certificate through the others, in whatever order they came. */
export function buildPath(certificates: readonly Certificate[]): PathEntry[] {
  const entries = listParsedEntries(certificates);
  const path: PathEntry[] = [];
  let entry = entries.find(({ index }) => index === 0);
  while (entry) {
    path.push(entry);
    const { fields } = entry;
    if (isSelfSigned(fields)) break;
    entry = entries.find((other) => !path.includes(other) && isIssuedBy(fields, other.fields));
  }
  return path;
}
