import type { Certificate } from './certificate';

/** The ASN.1 library registers its schemas when it is imported, so it loads at first use. */
export async function loadCertificateParser(): Promise<(der: Uint8Array) => Certificate> {
  const { parseCertificate } = await import('./parse-certificate');
  return parseCertificate;
}
