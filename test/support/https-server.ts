import { once } from 'node:events';
import type { RequestListener } from 'node:http';
import { createServer } from 'node:https';
import type { AddressInfo } from 'node:net';
import {
  createAuthority,
  createCertificate,
  getServerCredentials,
  type CertificateOptions,
} from './certificates';

/** Starts an HTTPS server on a free loopback port. A client must trust `rootPem`. */
export async function startHttpsServer(
  handleRequest: RequestListener,
  leafOptions: CertificateOptions = {},
) {
  const { root, intermediate } = createAuthority();
  const leaf = createCertificate({ sans: ['127.0.0.1'], issuer: intermediate, ...leafOptions });
  const credentials = getServerCredentials(leaf, intermediate);
  let connectionCount = 0;
  const server = createServer(credentials, handleRequest).on('connection', () => connectionCount++);
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `https://127.0.0.1:${(server.address() as AddressInfo).port}/`,
    rootPem: root.pem,
    chainPem: credentials.cert,
    getConnectionCount: () => connectionCount,
    close: () => server.close().closeAllConnections(),
  };
}

export type TestHttpsServer = Awaited<ReturnType<typeof startHttpsServer>>;
