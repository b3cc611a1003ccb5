import { once } from 'node:events';
import { createServer as createHttpServer, type ServerResponse } from 'node:http';
import {
  createConnection,
  createServer,
  type AddressInfo,
  type Server,
  type Socket,
} from 'node:net';
import type { RegistryNetwork } from '../src/whois/transport/registry-network';

export const ROOT_HOST = 'whois.root.example';

/** A JSON document to send with status 200, or a function that writes the response. */
export type HttpAnswer = object | ((response: ServerResponse) => void);
/** A reply to send before closing, or a function that handles the connection. */
export type Port43Answer = string | Buffer | ((socket: Socket) => void);

export interface TestRegistry {
  /** Resolves every name, and dials only this registry's loopback listeners. */
  network: RegistryNetwork;
  /** The settings that point a backend with `network` at this registry. */
  environment: Record<string, string>;
  /** The HTTP listener's loopback URL, for a backend that uses the system's network. */
  httpUrl: string;
  /** By URL without its scheme. Any other URL gets a 404. */
  httpAnswers: Map<string, HttpAnswer>;
  /** By host. Any other host closes the connection. */
  port43Answers: Map<string, Port43Answer>;
  /** By host. Any other host is given a documentation address. */
  hostAddresses: Map<string, string[]>;
  /** "host/path" for HTTP, and "host query" for port 43. */
  requests: string[];
  dialedAddresses: string[];
  close(): void;
}

async function listenOnLoopback(server: Server): Promise<number> {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return (server.address() as AddressInfo).port;
}

function createBootstrapFiles(): [string, HttpAnswer][] {
  const baseUrls = ['http://rdap.example/'];
  return [
    ['bootstrap.example/dns.json', { services: [[['com', 'uk'], baseUrls]] }],
    ['bootstrap.example/ipv4.json', { services: [[['203.0.113.0/24'], baseUrls]] }],
    ['bootstrap.example/ipv6.json', { services: [[['2001:db8::/32'], baseUrls]] }],
  ];
}

/** Plays IANA, registries and registrars on two loopback ports. */
export async function startRegistry(): Promise<TestRegistry> {
  const httpAnswers = new Map(createBootstrapFiles());
  const port43Answers = new Map<string, Port43Answer>([[ROOT_HOST, 'whois: whois.nic.example\n']]);
  const hostAddresses = new Map<string, string[]>();
  const requests: string[] = [];
  const dialedAddresses: string[] = [];
  const dialedHosts = new Map<Socket, string>();

  const httpServer = createHttpServer((request, response) => {
    const url = `${request.headers.host}${request.url}`;
    requests.push(url);
    const answer = httpAnswers.get(url);
    if (typeof answer === 'function') answer(response);
    else response.writeHead(answer ? 200 : 404).end(JSON.stringify(answer));
  });

  const port43Server = createServer((socket) => {
    socket.on('error', () => socket.destroy());
    socket.once('data', (query) => {
      const [, host = ''] =
        [...dialedHosts].find(([client]) => client.localPort === socket.remotePort) ?? [];
      requests.push(`${host} ${query.toString().replace(/\r\n$/, '')}`);
      const answer = port43Answers.get(host) ?? '';
      if (typeof answer === 'function') answer(socket);
      else socket.end(answer);
    });
  });

  const httpPort = await listenOnLoopback(httpServer);
  const whoisPort = await listenOnLoopback(port43Server);

  const network: RegistryNetwork = {
    async resolveHost(host) {
      const addresses = hostAddresses.get(host) ?? [`198.51.100.${hostAddresses.size + 1}`];
      hostAddresses.set(host, addresses);
      return addresses;
    },
    dial(addresses, port) {
      dialedAddresses.push(...addresses);
      const [host = ''] =
        [...hostAddresses].find(([, known]) => known.includes(addresses[0]!)) ?? [];
      const socket = createConnection(port === 43 ? whoisPort : httpPort, '127.0.0.1');
      dialedHosts.set(socket, host);
      return socket.on('close', () => dialedHosts.delete(socket));
    },
  };

  return {
    network,
    environment: { RDAP_BOOTSTRAP_URL: 'http://bootstrap.example/', WHOIS_ROOT_HOST: ROOT_HOST },
    httpUrl: `http://127.0.0.1:${httpPort}/`,
    httpAnswers,
    port43Answers,
    hostAddresses,
    requests,
    dialedAddresses,
    close() {
      httpServer.close().closeAllConnections();
      port43Server.close();
    },
  };
}
