import { once } from 'node:events';
import { afterEach, beforeEach, expect, it } from 'vitest';
import NodeWebSocket from 'ws';
import { createProbePrimitives } from '../../modules/net-probe/src/create-probe-primitives';
import { collectResults, LOOPBACK_IP } from '../../test/contract/contract';
import { LoopbackServers } from '../../test/contract/loopback-servers';
import { connectProbeHost } from './connect-probe-host';
import { startProbeHost, type ProbeHost } from './start-probe-host';

const ORIGIN = 'http://localhost:8081';
const LONG_TIMEOUT_MS = 600_000;

const servers = new LoopbackServers();
let host: ProbeHost;

beforeEach(async () => {
  host = await startProbeHost({ allowedOrigins: [ORIGIN] });
});
afterEach(async () => {
  servers.close();
  await host.close();
});

/** Opens one core connection and one stream, which both stay open until they are cancelled. */
async function startLongCalls() {
  const socket = new NodeWebSocket(host.url, { origin: ORIGIN });
  const primitives = createProbePrimitives(
    await connectProbeHost(host.url, () => socket as unknown as WebSocket),
  );
  let connectionCount = 0;
  const port = await servers.listenTcp((connection) => {
    connectionCount++;
    connection.resume().on('close', () => connectionCount--);
  });
  const endpoint = { ip: LOOPBACK_IP, port };
  const outcomes = Promise.allSettled([
    collectResults(primitives.connectEndpoints, {
      endpoints: [endpoint],
      maxSockets: 1,
      timeoutMs: LONG_TIMEOUT_MS,
      greetingTimeoutMs: LONG_TIMEOUT_MS,
    }),
    primitives
      .openStream({ ...endpoint, timeoutMs: LONG_TIMEOUT_MS })
      .then((stream) => stream.read()),
  ]);
  const waitForConnectionCount = (count: number) =>
    expect.poll(() => connectionCount, { timeout: 10_000 }).toBe(count);
  await waitForConnectionCount(2);
  return { socket, outcomes, waitForConnectionCount };
}

it.each(['http://example.com', undefined])('refuses the origin %s', async (origin) => {
  await expect(once(new NodeWebSocket(host.url, { origin }), 'open')).rejects.toThrow('401');
});

it('refuses the token of another start', async () => {
  const otherHost = await startProbeHost({ allowedOrigins: [ORIGIN] });
  await otherHost.close();
  const url = new URL(new URL(otherHost.url).pathname, host.url).href;
  await expect(once(new NodeWebSocket(url, { origin: ORIGIN }), 'open')).rejects.toThrow('401');
});

it.each(['{', '{"requestId":1,"method":"addListener","args":[]}'])(
  'disconnects a client that sends %s',
  async (message) => {
    const socket = new NodeWebSocket(host.url, { origin: ORIGIN });
    await once(socket, 'open');
    socket.send(message);
    const [closeCode] = await once(socket, 'close');
    expect(closeCode).toBe(1006);
  },
);

it('cancels the calls of a client that disconnects', async () => {
  const { socket, waitForConnectionCount } = await startLongCalls();
  socket.terminate();
  await waitForConnectionCount(0);
});

it('rejects the pending calls of a client when the host stops', async () => {
  const { outcomes } = await startLongCalls();
  await host.close();
  expect(await outcomes).toMatchObject(new Array(2).fill({ reason: { code: 'system-error' } }));
});
