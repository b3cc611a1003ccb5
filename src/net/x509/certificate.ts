import * as v from 'valibot';

const distinguishedNameSchema = v.object({
  /** Every attribute in certificate order, such as "C=GB, O=Example, CN=example.com". */
  text: v.string(),
  commonName: v.nullable(v.string()),
  organization: v.nullable(v.string()),
});

const subjectAltNameSchema = v.object({
  type: v.picklist(['dns', 'ip', 'email', 'uri', 'directory', 'registered-id', 'other']),
  value: v.string(),
});

const publicKeySchema = v.object({
  /** A common name such as "RSA", or the OID of an unknown algorithm. */
  algorithm: v.string(),
  bitCount: v.nullable(v.number()),
  curve: v.nullable(v.string()),
});

export const certificateFieldsSchema = v.object({
  version: v.number(),
  subject: distinguishedNameSchema,
  issuer: distinguishedNameSchema,
  /** ISO 8601. */
  notBefore: v.string(),
  notAfter: v.string(),
  sans: v.array(subjectAltNameSchema),
  key: publicKeySchema,
  signatureAlgorithm: v.string(),
  serialNumber: v.string(),
  /** Where the issuer's certificate is published. Apple's systems fetch it when it is not sent. */
  issuerUrl: v.nullable(v.string()),
  isCa: v.boolean(),
  subjectKeyId: v.nullable(v.string()),
  authorityKeyId: v.nullable(v.string()),
});

export const certificateSchema = v.object({
  /** Null for a certificate that is too large to keep. */
  derBase64: v.nullable(v.string()),
  /** Upper-case hexadecimal pairs joined by colons. */
  sha256: v.string(),
  /** Null for a certificate that cannot be parsed. */
  fields: v.nullable(certificateFieldsSchema),
});

export type DistinguishedName = v.InferOutput<typeof distinguishedNameSchema>;
export type SubjectAltName = v.InferOutput<typeof subjectAltNameSchema>;
export type PublicKey = v.InferOutput<typeof publicKeySchema>;
export type CertificateFields = v.InferOutput<typeof certificateFieldsSchema>;
export type Certificate = v.InferOutput<typeof certificateSchema>;

/** The shortest text that identifies a subject or issuer to a person. Empty for an empty name. */
export function getShortName(name: DistinguishedName): string {
  return name.commonName ?? name.organization ?? name.text;
}
