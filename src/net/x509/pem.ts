import type { Certificate } from './certificate';

/** RFC 7468's line length. */
const PEM_LINE_PATTERN = /.{1,64}/g;

/** Formats the certificates in order, leaving out any whose bytes were too large to keep. */
export function formatPem(certificates: readonly Certificate[]): string {
  return certificates
    .map(({ derBase64 }) => derBase64?.match(PEM_LINE_PATTERN)?.join('\n'))
    .filter((base64Lines) => base64Lines !== undefined)
    .map(
      (base64Lines) => `-----BEGIN CERTIFICATE-----\n${base64Lines}\n-----END CERTIFICATE-----\n`,
    )
    .join('');
}
