import { get, type IncomingHttpHeaders, type IncomingMessage } from 'node:http';
import { isIP, type Socket } from 'node:net';
import { connect as connectTls } from 'node:tls';
import { readBoundedBytes, RegistryError, runExchange, type Transport } from './connection';

/** Address registries redirect to each other for transferred space, rarely more than twice. */
const MAX_REDIRECT_COUNT = 4;
const REDIRECT_STATUSES = [301, 302, 303, 307, 308];
const DEFAULT_PORTS: Partial<Record<string, number>> = { 'http:': 80, 'https:': 443 };

export interface HttpReply {
  /** The URL that answered, after any redirects. */
  url: URL;
  status: number;
  headers: IncomingHttpHeaders;
  text: string;
}

async function sendRequest(socket: Socket, url: URL): Promise<HttpReply> {
  const response = await new Promise<IncomingMessage>((resolve, reject) => {
    const headers = {
      Host: url.host,
      Accept: 'application/rdap+json, application/json',
      'User-Agent': 'network-analyzer-toolkit',
    };
    const path = url.pathname + url.search;
    get({ createConnection: () => socket, path, headers }, resolve).on('error', reject);
  });
  const text = new TextDecoder().decode(await readBoundedBytes(response));
  return { url, status: response.statusCode ?? 0, headers: response.headers, text };
}

async function fetchOnce(
  transport: Transport,
  url: URL,
  isConfigured: boolean,
): Promise<HttpReply> {
  const defaultPort = DEFAULT_PORTS[url.protocol];
  if (defaultPort === undefined) throw new RegistryError('URL scheme is not http or https');
  const host = url.hostname.replace(/^\[|\]$/g, '');
  const port = url.port === '' ? defaultPort : Number(url.port);
  return runExchange(transport, { host, port, isConfigured }, (socket) => {
    if (url.protocol === 'http:') return sendRequest(socket, url);
    return sendRequest(
      connectTls({ socket, host, servername: isIP(host) ? undefined : host }),
      url,
    );
  });
}

/** Sends a GET and follows redirects. `isConfigured` exempts only the first URL from the guard. */
export async function fetchUrl(
  transport: Transport,
  url: URL,
  { isConfigured }: { isConfigured: boolean },
): Promise<HttpReply> {
  let reply = await fetchOnce(transport, url, isConfigured);
  for (let redirectCount = 0; REDIRECT_STATUSES.includes(reply.status); redirectCount++) {
    if (redirectCount === MAX_REDIRECT_COUNT) {
      throw new RegistryError(`Redirects exceed MAX_REDIRECT_COUNT=${MAX_REDIRECT_COUNT}`);
    }
    const { location } = reply.headers;
    if (location === undefined || !URL.canParse(location, reply.url.href)) {
      throw new RegistryError('Redirect has no valid Location header');
    }
    reply = await fetchOnce(transport, new URL(location, reply.url), false);
  }
  return reply;
}
