import { afterAll, describe, expect, it } from 'vitest';
import NodeWebSocket from 'ws';
import { connectProbeHost } from '../../dev/probe-host/connect-probe-host';
import { createDesktopPrimitives } from '../../dev/probe-host/desktop-module';
import { startProbeHost } from '../../dev/probe-host/start-probe-host';
import { createProbePrimitives } from '../../modules/net-probe/src/create-probe-primitives';
import { sleep } from '../../src/net/abort';
import { createCannedPrimitives } from '../canned/create-canned-primitives';
import type { CannedConnection } from '../canned/network';
import { createZoneResolver } from '../support/dns';
import { canRunCheck, collectResults, GREETING, LOOPBACK_IP } from './contract';
import { countOpenDescriptors, LoopbackServers, startFixtures } from './loopback-servers';
import { CONTRACT_CHECKS } from './suite';

const ORIGIN = 'http://localhost:8081';

const servers = new LoopbackServers();
const { fixtures, options } = await startFixtures(servers);
const host = await startProbeHost({ ...options, allowedOrigins: [ORIGIN] });
const remoteModule = await connectProbeHost(
  host.url,
  (url) => new NodeWebSocket(url, { origin: ORIGIN }) as unknown as WebSocket,
);

afterAll(async () => {
  servers.close();
  await host.close();
});

async function answerHttp(connection: CannedConnection): Promise<void> {
  await connection.read();
  connection.write('HTTP/1.1 200 OK\r\n\r\n');
  connection.end();
}

async function echoBytes(connection: CannedConnection): Promise<void> {
  for (let bytes = await connection.read(); bytes; bytes = await connection.read()) {
    connection.write(bytes);
  }
}

describe('the canned stand-in', () => {
  const primitives = createCannedPrimitives({
    localIp: LOOPBACK_IP,
    answerSystemDns: createZoneResolver([{ name: fixtures.dnsName, type: 'A', data: '192.0.2.1' }]),
    hosts: {
      [LOOPBACK_IP]: {
        udp: { [fixtures.udpEchoPort]: ({ bytes }) => [bytes] },
        tcp: {
          [fixtures.greetingPort]: { greeting: GREETING, onConnection: ({ end }) => end() },
          [fixtures.tcpEchoPort]: { onConnection: echoBytes },
          [fixtures.resettingPort]: { onConnection: ({ read, reset }) => read().then(reset) },
          [fixtures.silentPort]: { stallsHandshake: true },
          [fixtures.httpServer.port]: { onConnection: answerHttp },
          [fixtures.tlsPort]: {
            tls: { chain: [Uint8Array.of(0x30, 0)] },
            certificateNames: [LOOPBACK_IP],
            onConnection: answerHttp,
          },
        },
      },
    },
  });

  it.for(CONTRACT_CHECKS)('$name', async (check) => {
    await check.run(primitives, { ...fixtures, echoIps: [LOOPBACK_IP] });
    expect(primitives.getOpenSocketCount()).toBe(0);
  });
});

// The lab runs the ICMP checks against the desktop.
describe.each([
  ['the desktop module', createDesktopPrimitives(options)],
  ['the probe host', createProbePrimitives(remoteModule)],
])('%s', (_name, primitives) => {
  it.for(CONTRACT_CHECKS.filter((check) => canRunCheck(check, fixtures)))('$name', (check) =>
    check.run(primitives, fixtures),
  );

  it('leaks no descriptor over 200 rounds of start and cancel', async () => {
    const initialCount = countOpenDescriptors();
    const endpoint = { ip: LOOPBACK_IP, port: fixtures.silentPort };
    const datagrams = [{ ip: LOOPBACK_IP, port: fixtures.udpEchoPort, bytes: Uint8Array.of(1) }];
    const timeoutMs = 60_000;
    for (let round = 0; round < 200; round++) {
      const controller = new AbortController();
      const { signal } = controller;
      const calls = Promise.allSettled([
        collectResults(primitives.connectEndpoints, {
          endpoints: [endpoint],
          timeoutMs,
          greetingTimeoutMs: timeoutMs,
          maxSockets: 1,
          signal,
        }),
        collectResults(primitives.exchangeDatagrams, { datagrams, listenMs: timeoutMs, signal }),
        primitives.openStream({ ...endpoint, timeoutMs, signal }).then((stream) => stream.read()),
      ]);
      await sleep(round % 4);
      controller.abort();
      await calls;
    }
    await expect.poll(countOpenDescriptors, { timeout: 10_000 }).toBeLessThanOrEqual(initialCount);
  });
});
