import { setTimeout as sleep } from 'node:timers/promises';
import tls from 'node:tls';
import { buffer as readToEnd } from 'node:stream/consumers';
import { gzipSync } from 'node:zlib';
import { afterEach, describe, expect, it } from 'vitest';
import type { TlsHandshake } from '../../src/ports/stream';
import { LOOPBACK_IP } from '../../test/contract/contract';
import { LoopbackServers } from '../../test/contract/loopback-servers';
import {
  createAuthority,
  createCertificate,
  getDateInDays,
  getServerCredentials,
  type TestCertificate,
} from '../../test/support/certificates';
import { encodeReply } from '../../test/support/dns';
import { compileCore } from './compile-core';
import { parseIpv6Routes, parseNetstatRoutes } from './default-routes';
import { createDesktopPrimitives } from './desktop-module';
import { describeNetwork } from './network-state';

const timeoutMs = 10_000;
const servers = new LoopbackServers();
const { root, intermediate } = createAuthority();
const primitives = createDesktopPrimitives({ trustedCertificates: [root.pem] });

afterEach(() => servers.close());

describe('TLS', () => {
  const leaf = createCertificate({ sans: ['example.com'], issuer: intermediate });

  async function fetchHandshake(
    ...chain: [TestCertificate, ...TestCertificate[]]
  ): Promise<TlsHandshake | null> {
    const port = await servers.listen(
      tls.createServer({ ...getServerCredentials(...chain), ALPNProtocols: ['h2'] }),
    );
    const stream = await primitives.openStream({
      ip: LOOPBACK_IP,
      port,
      timeoutMs,
      tls: { serverName: 'example.com', alpnProtocols: ['h2'] },
    });
    stream.close();
    return stream.tls;
  }

  it('reports the negotiated protocol', async () => {
    expect(await fetchHandshake(leaf, intermediate)).toMatchObject({
      version: 'TLSv1.3',
      alpn: 'h2',
    });
  });

  it('reports the chain as sent, with its disorder, repeats and unrelated certificates', async () => {
    const others = [
      root,
      createCertificate({ sans: ['other.example'] }),
      intermediate,
      intermediate,
    ];
    expect((await fetchHandshake(leaf, ...others))?.chain).toEqual(
      [leaf, ...others].map(({ der }) => der),
    );
  });

  it('does not add the root from the trust store', async () => {
    expect((await fetchHandshake(leaf, intermediate))?.chain).toHaveLength(2);
  });

  it('reports an expired chain with its reason', async () => {
    const expiredLeaf = createCertificate({
      sans: ['example.com'],
      issuer: intermediate,
      notAfter: getDateInDays(-1),
    });
    expect(await fetchHandshake(expiredLeaf, intermediate)).toMatchObject({
      isChainTrusted: false,
      isAccepted: false,
      trustError: 'CERT_HAS_EXPIRED',
    });
  });
});

describe('streams', () => {
  it('stop reading from a peer that floods', async () => {
    const floodBytes = Buffer.alloc(64 * 1024 * 1024);
    let isFlushed = false;
    const port = await servers.listenTcp((socket) =>
      socket.end(floodBytes, () => (isFlushed = true)),
    );
    const stream = await primitives.openStream({ ip: LOOPBACK_IP, port, timeoutMs });

    await sleep(300);
    expect(isFlushed).toBe(false);
    expect((await stream.discardBytes(2 * floodBytes.length)).byteCount).toBe(floodBytes.length);
    stream.close();
  });

  it('generate incompressible bytes', async () => {
    const { promise: upload, resolve } = Promise.withResolvers<Buffer>();
    const port = await servers.listenTcp((socket) => resolve(readToEnd(socket)));
    const stream = await primitives.openStream({ ip: LOOPBACK_IP, port, timeoutMs });
    await stream.writeRandomBytes(500_000);
    stream.close();
    expect(gzipSync(await upload).length).toBeGreaterThanOrEqual(500_000);
  });
});

it('asks the next resolver when the first is silent', async () => {
  const ports = [
    await servers.listenUdp(() => null),
    await servers.listenUdp((query) => encodeReply(query)),
  ];
  const { querySystemDns } = createDesktopPrimitives({
    resolvers: ports.map((port) => ({ ip: LOOPBACK_IP, port })),
  });
  expect(await querySystemDns({ name: 'example.com', recordType: 1, timeoutMs })).toMatchObject({
    server: LOOPBACK_IP,
  });
});

describe('link state', () => {
  it.each([
    ['wlan0', 'wifi'],
    ['eth0', 'ethernet'],
    ['tun0', 'vpn'],
    ['wg0', 'vpn'],
    ['rmnet_data0', 'cellular'],
    ['wwan0', 'cellular'],
    ['ap0', 'hotspot'],
    ['docker0', 'other'],
  ])('reads %s as %s', (name, transport) => {
    const addresses = [{ ip: '192.0.2.10', prefixLength: 24, family: 4 as const }];
    const state = describeNetwork(
      [{ name, addresses, isUp: true, isLoopback: false, isPointToPoint: false, mtu: 1500 }],
      [],
      [],
    );
    expect(state.links).toMatchObject([{ transport }]);
  });

  it('gives a link-local gateway its zone', () => {
    const anyAddress = '0'.repeat(32);
    const row = `${anyAddress} 00 ${anyAddress} 00 fe80${'0'.repeat(27)}1 00000400 00000001 00000000 00000003 wlan0`;
    expect(parseIpv6Routes(row)).toEqual([{ interfaceName: 'wlan0', gateway: 'fe80::1%wlan0' }]);
  });

  it('reads the default routes of netstat', () => {
    const table =
      'default link#22 UCSg utun4\ndefault 192.0.2.1 UGScIg en0\n127 127.0.0.1 UCS lo0\n';
    expect(parseNetstatRoutes(table)).toEqual([
      { interfaceName: 'utun4', gateway: null },
      { interfaceName: 'en0', gateway: '192.0.2.1' },
    ]);
  });
});

it('names a missing compiler in one line', () => {
  expect(() =>
    compileCore({ fileName: 'unused', files: [], flags: [], compiler: 'missing-c++' }),
  ).toThrow(/^No C\+\+ compiler: .*$/);
});
