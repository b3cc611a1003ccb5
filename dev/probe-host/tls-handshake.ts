import type { X509Certificate } from 'node:crypto';
import { isIP } from 'node:net';
import type { TLSSocket } from 'node:tls';
import { stripZone } from '../../src/net/address';
import type { TlsHandshake } from '../../src/ports/stream';

/**
 * Here `issuerCertificate` is the next certificate that the server sent, whoever issued it.
 * `getPeerCertificate(true)` would reorder the chain and complete it from the trust store.
 */
function listSentCertificates(socket: TLSSocket): X509Certificate[] {
  const certificates: X509Certificate[] = [];
  let certificate = socket.getPeerX509Certificate();
  while (certificate) {
    certificates.push(certificate);
    certificate = certificate.issuerCertificate;
  }
  return certificates;
}

/** Like iOS and Android, ignores the common name. */
function isValidForName(leaf: X509Certificate, serverName: string): boolean {
  const match = isIP(serverName)
    ? leaf.checkIP(stripZone(serverName))
    : leaf.checkHost(serverName.replace(/\.$/, ''), { subject: 'never', partialWildcards: false });
  return match !== undefined;
}

/** `socket` must have skipped Node's name check, so that `authorized` covers the chain alone. */
export function describeHandshake(
  socket: TLSSocket,
  serverName: string,
  handshakeMs: number,
): TlsHandshake {
  const certificates = listSentCertificates(socket);
  const [leaf] = certificates;
  return {
    chain: certificates.map((certificate) => new Uint8Array(certificate.raw)),
    isChainTrusted: socket.authorized,
    trustError: socket.authorized ? null : String(socket.authorizationError),
    isAccepted: socket.authorized && leaf !== undefined && isValidForName(leaf, serverName),
    version: socket.getProtocol(),
    cipher: socket.getCipher().standardName,
    alpn: socket.alpnProtocol || null,
    handshakeMs,
  };
}
