import dgram from 'node:dgram';
import { once } from 'node:events';
import { readdirSync } from 'node:fs';
import http from 'node:http';
import https from 'node:https';
import net from 'node:net';
import type { DesktopOptions } from '../../dev/probe-host/desktop-module';
import { createAuthority, createCertificate, getServerCredentials } from '../support/certificates';
import { encodeReply, findInZone } from '../support/dns';
import { decodeMessage } from '../../src/net/dns/message';
import { GREETING, LOOPBACK_IP, type ContractFixtures } from './contract';

export function countOpenDescriptors(): number {
  return readdirSync('/dev/fd').length;
}

/** Listens on free loopback ports, and closes every server and connection together. */
export class LoopbackServers {
  private readonly closers: (() => void)[] = [];

  async listen(server: net.Server): Promise<number> {
    server.on('connection', (socket) => {
      // Probes reset connections as a matter of course.
      socket.on('error', () => socket.destroy());
      this.closers.push(() => socket.destroy());
    });
    this.closers.push(() => server.close());
    await once(server.listen(0, LOOPBACK_IP), 'listening');
    return (server.address() as net.AddressInfo).port;
  }

  listenTcp(onConnection: (socket: net.Socket) => void): Promise<number> {
    return this.listen(net.createServer(onConnection));
  }

  async listenUdp(getReply: (query: Uint8Array) => Uint8Array | null): Promise<number> {
    const socket = dgram.createSocket('udp4', (query, source) => {
      const reply = getReply(query);
      if (reply) socket.send(reply, source.port, source.address);
    });
    this.closers.push(() => socket.close());
    await once(socket.bind(0, LOOPBACK_IP), 'listening');
    return socket.address().port;
  }

  /** The local port of a connection refuses others, and no listener is given it. */
  async reserveClosedPort(): Promise<number> {
    const port = await this.listenTcp((socket) => socket.resume());
    const client = net.connect({ host: LOOPBACK_IP, port, localAddress: LOOPBACK_IP });
    client.on('error', () => client.destroy());
    this.closers.push(() => client.destroy());
    await once(client, 'connect');
    return client.localPort!;
  }

  close(): void {
    for (const close of this.closers.splice(0)) close();
  }
}

function answerDnsQuery(query: Uint8Array): Uint8Array {
  const name = decodeMessage(query)?.questions[0]?.name ?? '';
  return encodeReply(
    query,
    findInZone([{ name: 'example.com', type: 'A', data: '192.0.2.1' }], name, 'A'),
  );
}

/** Starts every fixture but ICMP, and returns the options under which the desktop trusts them. */
export async function startFixtures(
  servers: LoopbackServers,
): Promise<{ fixtures: Omit<ContractFixtures, 'echoIps'>; options: DesktopOptions }> {
  const { root, intermediate } = createAuthority();
  const leaf = createCertificate({ sans: [LOOPBACK_IP], issuer: intermediate });
  const answerRequest: http.RequestListener = (request, response) =>
    request.resume().on('end', () => response.end());
  const tlsPort = await servers.listen(
    https.createServer(getServerCredentials(leaf, intermediate), answerRequest),
  );
  return {
    fixtures: {
      closedPort: await servers.reserveClosedPort(),
      greetingPort: await servers.listenTcp((socket) => socket.resume().end(GREETING)),
      tcpEchoPort: await servers.listenTcp((socket) => socket.pipe(socket)),
      udpEchoPort: await servers.listenUdp((query) => query),
      resettingPort: await servers.listenTcp((socket) =>
        socket.once('data', () => socket.resetAndDestroy()),
      ),
      silentPort: await servers.listenTcp((socket) => socket.resume()),
      tlsPort,
      httpServer: {
        host: LOOPBACK_IP,
        port: await servers.listen(http.createServer(answerRequest)),
      },
      httpsServer: { host: LOOPBACK_IP, port: tlsPort },
      dnsName: 'example.com',
    },
    options: {
      resolvers: [{ ip: LOOPBACK_IP, port: await servers.listenUdp(answerDnsQuery) }],
      trustedCertificates: [root.pem],
    },
  };
}
