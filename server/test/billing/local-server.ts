import { sign, verify } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders } from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';

export interface LocalRequest {
  method: string;
  path: string;
  headers: IncomingHttpHeaders;
  body: Buffer;
}

export interface LocalResponse {
  status: number;
  /** Sent as JSON unless it is a Buffer. */
  body?: unknown;
}

/** A fixed response, no response at all, or a dropped connection. */
export type Fault = LocalResponse | 'silent' | 'reset';

export interface LocalServer {
  url: string;
  /** While set, it replaces the handler. */
  fault: Fault | null;
  close(): void;
}

export async function startLocalServer(
  handleRequest: (request: LocalRequest) => LocalResponse,
): Promise<LocalServer> {
  const server = createServer(async (request, response) => {
    const { method = '', url = '', headers } = request;
    const path = url.split('?')[0]!;
    const answer =
      localServer.fault ?? handleRequest({ method, path, headers, body: await buffer(request) });
    if (answer === 'silent') return;
    if (answer === 'reset') return void request.socket.destroy();
    response.writeHead(answer.status, { 'content-type': 'application/json', connection: 'close' });
    response.end(Buffer.isBuffer(answer.body) ? answer.body : JSON.stringify(answer.body));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const localServer: LocalServer = {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    fault: null,
    close() {
      server.close();
      server.closeAllConnections();
    },
  };
  return localServer;
}

export function encodeJwtPart(value: object): string {
  return Buffer.from(JSON.stringify(value)).toString('base64url');
}

export function signJwt(header: object, claims: object, privateKeyPem: string): string {
  const content = `${encodeJwtPart(header)}.${encodeJwtPart(claims)}`;
  const signature = sign('sha256', Buffer.from(content), {
    key: privateKeyPem,
    dsaEncoding: 'ieee-p1363',
  });
  return `${content}.${signature.toString('base64url')}`;
}

/** Returns no claims when `keyPem` did not sign `jwt`. */
export function readVerifiedClaims(jwt: string, keyPem: string): Record<string, unknown> {
  const [header, claims = '', signature = ''] = jwt.split('.');
  const isValid = verify(
    'sha256',
    Buffer.from(`${header}.${claims}`),
    { key: keyPem, dsaEncoding: 'ieee-p1363' },
    Buffer.from(signature, 'base64url'),
  );
  return isValid ? JSON.parse(Buffer.from(claims, 'base64url').toString()) : {};
}
