import type { TlsHandshake } from '../../src/ports/stream';
import type { CannedConnection, CannedListener } from '../canned/network';
import type { TestCertificate } from './certificates';

/** A whole response, or a function that writes one. */
export type CannedRoute = string | ((connection: CannedConnection) => void | Promise<void>);

export interface CannedWebServer extends CannedListener {
  /** The head of each request received, in order. */
  requests: string[];
}

export function formatResponse(status: string, headerLines: string[] = [], body = ''): string {
  return [`HTTP/1.1 ${status}`, ...headerLines, `Content-Length: ${body.length}`, '', body].join(
    '\r\n',
  );
}

export function formatRedirect(location: string, ...headerLines: string[]): string {
  return formatResponse('302 Found', [`Location: ${location}`, ...headerLines]);
}

/** A handshake that sends `chain`. The system trusts it unless `trustError` is given. */
export function describeHandshake(
  chain: TestCertificate[],
  trustError: string | null = null,
): Partial<TlsHandshake> {
  return { chain: chain.map(({ der }) => der), isChainTrusted: trustError === null, trustError };
}

/** Answers one request on each connection from `routes`, which is keyed by path and query. */
export function createWebServer(
  routes: Record<string, CannedRoute>,
  tls?: Partial<TlsHandshake>,
): CannedWebServer {
  const requests: string[] = [];
  return {
    requests,
    tls,
    async onConnection(connection) {
      const bytes = await connection.read();
      if (!bytes) return;
      const request = new TextDecoder().decode(bytes);
      requests.push(request);
      const route = routes[request.split(' ')[1] ?? ''] ?? formatResponse('404 Not Found');
      if (typeof route === 'string') connection.write(route);
      else await route(connection);
    },
  };
}
