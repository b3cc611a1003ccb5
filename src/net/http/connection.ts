import {
  connectHost,
  type ConnectOptions,
  type HostConnection,
  type StreamPrimitives,
} from './connect-host';
import { HttpError } from './http-error';
import { requireHttpUrl, type HttpUrl } from './url';

/** Carries the closed connection, so that its handshake and phase times can be inspected. */
export class CertificateRejectedError extends HttpError {
  readonly connection: HostConnection;

  constructor(host: string, connection: HostConnection) {
    const reason = connection.stream.tls?.trustError ?? 'host name mismatch';
    super('certificate-rejected', `Certificate rejected for host=${host}: ${reason}`);
    this.connection = connection;
  }
}

/**
 * Opens a stream to the URL's origin, with TLS for https. The caller closes it, or aborts `signal`.
 * Throws `CertificateRejectedError` rather than return a stream that the system does not accept.
 */
export async function openHttpConnection(
  primitives: StreamPrimitives,
  url: HttpUrl | string,
  options: ConnectOptions,
): Promise<HostConnection> {
  const { scheme, host, port } = requireHttpUrl(url);
  const tls = scheme === 'https' ? { serverName: host, alpnProtocols: ['http/1.1'] } : undefined;
  const connection = await connectHost(primitives, { host, port, tls }, options);
  if (tls && !connection.stream.tls?.isAccepted) {
    connection.stream.close();
    throw new CertificateRejectedError(host, connection);
  }
  return connection;
}
