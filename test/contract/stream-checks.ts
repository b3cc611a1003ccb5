import type { ProbePrimitives } from '../../src/ports/probe-primitives';
import type { ByteStream, StreamRequest } from '../../src/ports/stream';
import {
  assertAbortable,
  assertDuration,
  assertEqual,
  assertErrorCode,
  assertTrue,
  CHECK_TIMEOUT_MS,
  decodeText,
  defineCheck,
  encodeText,
  GREETING,
  LOOPBACK_IP,
  type WebServer,
} from './contract';

const timeoutMs = CHECK_TIMEOUT_MS;
const BULK_BYTE_COUNT = 3_000_001;
const WRONG_NAME_TLS = { serverName: 'wrong-name.invalid', alpnProtocols: [] };

async function withStream(
  primitives: ProbePrimitives,
  request: Partial<StreamRequest> & { port: number },
  task: (stream: ByteStream) => Promise<unknown>,
): Promise<void> {
  const stream = await primitives.openStream({ ip: LOOPBACK_IP, timeoutMs, ...request });
  await task(stream).finally(() => stream.close());
}

async function resolveServer(primitives: ProbePrimitives, { host, port }: WebServer) {
  const [ip] = await primitives.resolveHost(host);
  return { ip, port };
}

/** Discards "HTTP/1.x " natively, so that the read must begin with the status code. */
async function assertHttpExchange(stream: ByteStream, host: string): Promise<void> {
  await stream.write(encodeText(`HEAD / HTTP/1.1\r\nHost: ${host}\r\nConnection: close\r\n\r\n`));
  assertEqual((await stream.discardBytes(9)).byteCount, 9);
  const response = decodeText(await stream.read()) ?? '';
  assertTrue(/^\d{3} /.test(response), `a status code, got "${response.slice(0, 20)}"`);
  await stream.discardBytes(BULK_BYTE_COUNT);
  assertEqual(await stream.read(), null);
}

export const STREAM_CHECKS = [
  defineCheck(
    'A stream to a closed port is refused',
    ['closedPort'],
    (primitives, { closedPort }) =>
      assertErrorCode(
        primitives.openStream({ ip: LOOPBACK_IP, port: closedPort, timeoutMs }),
        'connection-refused',
      ),
  ),
  defineCheck(
    'A stream reads data, then its end',
    ['greetingPort'],
    (primitives, { greetingPort }) =>
      withStream(primitives, { port: greetingPort }, async (stream) => {
        assertEqual([stream.localIp, stream.tls], [LOOPBACK_IP, null]);
        assertEqual([decodeText(await stream.read()), await stream.read()], [GREETING, null]);
        assertTrue(stream.getResponseMs() === null, 'no response time before a write');
      }),
  ),
  defineCheck(
    'A stream writes, discards and reads',
    ['httpServer'],
    async (primitives, { httpServer }) =>
      withStream(primitives, await resolveServer(primitives, httpServer), (stream) =>
        assertHttpExchange(stream, httpServer.host),
      ),
  ),
  defineCheck('A stream times its response', ['httpServer'], async (primitives, { httpServer }) =>
    withStream(primitives, await resolveServer(primitives, httpServer), async (stream) => {
      const request = encodeText(`HEAD / HTTP/1.1\r\nHost: ${httpServer.host}\r\n\r\n`);
      await Promise.all([stream.read(), stream.write(request)]);
      assertDuration(stream.getResponseMs());
    }),
  ),
  defineCheck(
    'A stream generates a request body',
    ['httpServer'],
    async (primitives, { httpServer }) =>
      withStream(primitives, await resolveServer(primitives, httpServer), async (stream) => {
        await stream.write(
          encodeText(`POST / HTTP/1.1\r\nHost: ${httpServer.host}\r\nContent-Length: 1000\r\n\r\n`),
        );
        assertEqual((await stream.writeRandomBytes(1000)).byteCount, 1000);
        assertEqual(decodeText(await stream.read())?.slice(0, 5), 'HTTP/');
      }),
  ),
  defineCheck(
    'Bulk transfers run in both directions at once',
    ['tcpEchoPort'],
    (primitives, { tcpEchoPort }) =>
      withStream(primitives, { port: tcpEchoPort }, async (stream) => {
        const lastByteCounts = [0, 0];
        const totals = await Promise.all([
          stream.writeRandomBytes(
            BULK_BYTE_COUNT,
            ({ byteCount }) => (lastByteCounts[0] = byteCount),
          ),
          stream.discardBytes(
            BULK_BYTE_COUNT - 1,
            ({ byteCount }) => (lastByteCounts[1] = byteCount),
          ),
        ]);
        assertEqual(
          totals.map(({ byteCount }) => byteCount),
          [BULK_BYTE_COUNT, BULK_BYTE_COUNT - 1],
        );
        assertEqual(lastByteCounts, [BULK_BYTE_COUNT, BULK_BYTE_COUNT - 1]);
        assertEqual((await stream.read())?.length, 1);
      }),
  ),
  defineCheck('A reset rejects a read', ['resettingPort'], (primitives, { resettingPort }) =>
    withStream(primitives, { port: resettingPort }, async (stream) => {
      await stream.write(encodeText('request'));
      await assertErrorCode(stream.read(), 'connection-reset');
    }),
  ),
  defineCheck(
    'An abort rejects a pending read',
    ['httpServer'],
    async (primitives, { httpServer }) => {
      const endpoint = await resolveServer(primitives, httpServer);
      await assertAbortable((signal) =>
        withStream(primitives, { ...endpoint, signal }, (stream) => stream.read()),
      );
    },
  ),
  defineCheck('Closing rejects a pending read', ['silentPort'], (primitives, { silentPort }) =>
    withStream(primitives, { port: silentPort }, async (stream) => {
      const pendingRead = stream.read();
      stream.close();
      await assertErrorCode(pendingRead, 'connection-reset');
    }),
  ),
];

export const TLS_CHECKS = [
  defineCheck(
    'TLS accepts a trusted server and carries data',
    ['httpsServer'],
    async (primitives, { httpsServer }) => {
      const endpoint = await resolveServer(primitives, httpsServer);
      const tls = { serverName: httpsServer.host, alpnProtocols: ['http/1.1'] };
      await withStream(primitives, { ...endpoint, tls }, async (stream) => {
        assertTrue(stream.tls, 'a handshake');
        const { chain, isChainTrusted, isAccepted, trustError, version, cipher } = stream.tls;
        assertEqual([isChainTrusted, isAccepted, trustError], [true, true, null]);
        assertTrue(chain[0] instanceof Uint8Array && chain[0][0] === 0x30, 'a DER certificate');
        assertTrue(
          /^TLSv1\.\d TLS_/.test(`${version} ${cipher}`),
          `standard names, got ${version} ${cipher}`,
        );
        await assertHttpExchange(stream, httpsServer.host);
      });
    },
  ),
  defineCheck(
    'TLS judges the name apart from the chain',
    ['tlsPort'],
    async (primitives, { tlsPort }) => {
      await withStream(primitives, { port: tlsPort, tls: WRONG_NAME_TLS }, async (stream) => {
        assertEqual([stream.tls?.isChainTrusted, stream.tls?.isAccepted], [true, false]);
        await assertErrorCode(stream.write(encodeText('secret')), 'connection-reset');
      });
    },
  ),
  defineCheck(
    'TLS fails against another protocol',
    ['greetingPort'],
    (primitives, { greetingPort }) =>
      assertErrorCode(
        primitives.openStream({
          ip: LOOPBACK_IP,
          port: greetingPort,
          timeoutMs,
          tls: WRONG_NAME_TLS,
        }),
        'tls-handshake-failed',
      ),
  ),
  defineCheck('A stalled TLS handshake times out', ['silentPort'], (primitives, { silentPort }) =>
    assertErrorCode(
      primitives.openStream({
        ip: LOOPBACK_IP,
        port: silentPort,
        timeoutMs: 50,
        tls: WRONG_NAME_TLS,
      }),
      'timeout',
    ),
  ),
];
