import { once } from 'node:events';
import { createServer, request as sendRequest, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { pipeline } from 'node:stream';
import { createGzip } from 'node:zlib';
import { onTestFinished } from 'vitest';

/** Starts an HTTP server on loopback until the current test ends, and returns its URL. */
export async function startHttpServer(listener: RequestListener): Promise<string> {
  const server = createServer(listener).listen(0, '127.0.0.1');
  onTestFinished(() => {
    server.close();
    server.closeAllConnections();
  });
  await once(server, 'listening');
  return `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
}

export interface ProxyOptions {
  /** A larger request body is answered with 413. */
  maxBodyBytes?: number;
  /** Compresses every 200 response, whatever the headers ask. */
  compresses?: boolean;
}

/** Starts a reverse proxy in front of `upstreamUrl`, and returns its URL. */
export function startProxy(
  upstreamUrl: string,
  { maxBodyBytes = Infinity, compresses = false }: ProxyOptions,
): Promise<string> {
  return startHttpServer((request, response) => {
    if (Number(request.headers['content-length']) > maxBodyBytes) {
      response.writeHead(413).end('Request Entity Too Large');
      return;
    }
    const { method, headers } = request;
    const upstreamRequest = sendRequest(
      upstreamUrl + request.url,
      { method, headers },
      (upstream) => {
        const isCompressed = compresses && upstream.statusCode === 200;
        if (isCompressed) {
          delete upstream.headers['content-length'];
          upstream.headers['content-encoding'] = 'gzip';
        }
        response.writeHead(upstream.statusCode!, upstream.headers);
        pipeline([upstream, ...(isCompressed ? [createGzip()] : []), response], () => undefined);
      },
    );
    const abortUpstream = (): void => void upstreamRequest.destroy();
    request.socket.once('close', abortUpstream);
    response.once('finish', () => request.socket.off('close', abortUpstream));
    request.pipe(upstreamRequest).on('error', () => response.destroy());
  });
}
