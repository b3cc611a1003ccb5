import { once } from 'node:events';
import { rmSync } from 'node:fs';
import net from 'node:net';
import tls from 'node:tls';
import { brotliCompressSync, constants as zlibConstants } from 'node:zlib';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { createProbePrimitives } from '../../modules/net-probe/src/create-probe-primitives';
import type { ConnectResult, ProbePrimitives } from '../../src/ports/probe-primitives';
import type { BulkProgress, ByteStream } from '../../src/ports/stream';
import {
  createAuthority,
  createCertificate,
  getDateInDays,
  getServerCredentials,
} from '../support/certificates';
import { buildJvmShell, type JvmShell, startJvmShell } from './jvm/jvm-shell';
import { createTemporaryDirectory } from './support/commands';

const LOOPBACK = '127.0.0.1';
const HOST = 'www.example.com';
const TIMEOUT_MS = 20_000;
const BLOCKED_MS = 1000;

const { root, intermediate } = createAuthority();
const leaf = createCertificate({ sans: [HOST, 'router', LOOPBACK], issuer: intermediate });
const credentials = getServerCredentials(leaf, intermediate);
const buildDirectory = createTemporaryDirectory();

let shell: JvmShell;
let probes: ProbePrimitives;

beforeAll(async () => {
  await buildJvmShell(buildDirectory);
  shell = startJvmShell(buildDirectory, root.der);
  probes = createProbePrimitives(shell.raw);
  return () => shell.close();
});
afterAll(() => rmSync(buildDirectory, { recursive: true }));

/** Returns the port. The server stops when the test ends. */
async function startServer(server: net.Server): Promise<number> {
  server.on('connection', (socket) => socket.on('error', () => socket.destroy()));
  onTestFinished(() => void server.close());
  await once(server.listen(0, LOOPBACK), 'listening');
  return (server.address() as net.AddressInfo).port;
}

async function reserveClosedPort(): Promise<number> {
  // The local end of a connection holds its port without listening on it.
  const socket = net.connect(await startServer(net.createServer()), LOOPBACK);
  onTestFinished(() => void socket.destroy());
  await once(socket, 'connect');
  return socket.localPort!;
}

async function connectTo(server: net.Server, serverName?: string): Promise<ByteStream> {
  const stream = await probes.openStream({
    ip: LOOPBACK,
    port: await startServer(server),
    timeoutMs: TIMEOUT_MS,
    tls: serverName ? { serverName, alpnProtocols: ['h2', 'http/1.1'] } : undefined,
  });
  onTestFinished(() => stream.close());
  return stream;
}

function blockThread(durationMs: number): void {
  Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0, durationMs);
}

async function readString(stream: ByteStream): Promise<string> {
  return Buffer.from((await stream.read())!).toString();
}

async function connectPorts(ports: number[]): Promise<ConnectResult[]> {
  const results: ConnectResult[] = [];
  const endpoints = ports.map((port) => ({ ip: LOOPBACK, port }));
  await probes.connectEndpoints({ endpoints, timeoutMs: TIMEOUT_MS, maxSockets: 8 }, (batch) =>
    results.push(...batch),
  );
  return results.sort((first, second) => first.endpointIndex - second.endpointIndex);
}

/** Starts a core call that holds a connection open, and returns the server's end of it. */
async function holdConnection(
  primitives: ProbePrimitives,
  signal?: AbortSignal,
): Promise<net.Socket> {
  const server = net.createServer();
  const endpoints = [{ ip: LOOPBACK, port: await startServer(server) }];
  const request = {
    endpoints,
    timeoutMs: TIMEOUT_MS,
    maxSockets: 1,
    greetingTimeoutMs: 600_000,
    signal,
  };
  primitives.connectEndpoints(request, () => undefined).catch(() => undefined);
  const [socket] = (await once(server, 'connection')) as [net.Socket];
  return socket.resume();
}

describe('JNI', () => {
  test('reports open and closed ports', async () => {
    const ports = [await startServer(net.createServer()), await reserveClosedPort()];

    expect(await connectPorts(ports)).toMatchObject([{ state: 'open' }, { state: 'closed' }]);
  });

  test('offers each socket for binding, with its destination', async () => {
    const offer = once(shell.events, 'onSocket');

    await connectPorts([await reserveClosedPort()]);

    expect(await offer).toMatchObject([{ descriptor: expect.any(Number), ip: LOOPBACK }]);
  });

  test("passes on the core's error codes", async () => {
    const request = { endpoints: [{ ip: 'not an IP', port: 1 }], timeoutMs: 1, maxSockets: 1 };

    await expect(probes.connectEndpoints(request, () => undefined)).rejects.toMatchObject({
      code: 'invalid-argument',
    });
  });

  test('delivers batches from many short-lived threads', async () => {
    const results = await Promise.all(
      Array.from({ length: 200 }, () => probes.resolveHost(LOOPBACK)),
    );

    expect(results).toEqual(Array(200).fill([LOOPBACK]));
  });

  test('cancelling a call closes its socket', async () => {
    const controller = new AbortController();
    const socket = await holdConnection(probes, controller.signal);

    controller.abort();

    await expect.poll(() => socket.destroyed, { timeout: TIMEOUT_MS }).toBe(true);
  });

  test('closing the core during a call draws no -Xcheck:jni warning', async () => {
    const otherShell = startJvmShell(buildDirectory, root.der);
    await holdConnection(createProbePrimitives(otherShell.raw));

    expect(await otherShell.close()).toEqual({ exitCode: 0, diagnostics: '' });
  });
});

describe('TCP stream', () => {
  test('exchanges bytes', async () => {
    const stream = await connectTo(net.createServer((socket) => socket.pipe(socket)));

    await stream.write(Uint8Array.of(0, 128, 255));

    expect(await stream.read()).toEqual(Uint8Array.of(0, 128, 255));
    expect(stream).toMatchObject({ localIp: LOOPBACK, connectMs: expect.any(Number), tls: null });
  });

  test('times a response natively, however long JavaScript is blocked', async () => {
    const server = net.createServer((socket) =>
      socket.on('data', () => {
        socket.write('x');
        blockThread(BLOCKED_MS);
      }),
    );
    const stream = await connectTo(server);

    await Promise.all([stream.read(), stream.write(Uint8Array.of(1))]);

    expect(stream.getResponseMs()).toBeLessThan(BLOCKED_MS);
  });

  test('reads null at the end of the stream', async () => {
    const stream = await connectTo(net.createServer((socket) => socket.end()));

    expect(await stream.read()).toBeNull();
  });

  test('reports a refused connection', async () => {
    const request = { ip: LOOPBACK, port: await reserveClosedPort(), timeoutMs: TIMEOUT_MS };

    await expect(probes.openStream(request)).rejects.toMatchObject({ code: 'connection-refused' });
  });

  test('reports a reset', async () => {
    const server = net.createServer((socket) => socket.on('data', () => socket.resetAndDestroy()));
    const stream = await connectTo(server);

    await stream.write(Uint8Array.of(1));

    await expect(stream.read()).rejects.toMatchObject({ code: 'connection-reset' });
  });

  test('discards exactly the requested bytes', async () => {
    const payload = `${'x'.repeat(1_000_001)}tail`;
    const stream = await connectTo(net.createServer((socket) => socket.end(payload)));

    expect(await stream.discardBytes(1_000_001)).toMatchObject({ byteCount: 1_000_001 });
    expect(await readString(stream)).toBe('tail');
  });

  test('reports progress, and stops discarding at the end of the stream', async () => {
    const progress: BulkProgress[] = [];
    const server = net.createServer((socket) => {
      const timer = setInterval(() => (progress.length ? socket.end() : socket.write('x')), 10);
      socket.on('close', () => clearInterval(timer));
    });
    const stream = await connectTo(server);

    const total = await stream.discardBytes(5000, (update) => progress.push(update));

    expect(progress.length).toBeGreaterThan(1);
    expect(total.byteCount).toBeLessThan(5000);
  });

  test('writes the requested number of incompressible bytes', async () => {
    const server = net.createServer();
    const received = once(server, 'connection').then(([socket]) =>
      (socket as net.Socket).toArray(),
    );
    const stream = await connectTo(server);

    await stream.writeRandomBytes(300_001);
    stream.close();

    const bytes = Buffer.concat((await received) as Buffer[]);
    const params = { [zlibConstants.BROTLI_PARAM_QUALITY]: 5 };
    expect(bytes).toHaveLength(300_001);
    expect(brotliCompressSync(bytes, { params }).length).toBeGreaterThanOrEqual(300_001);
  });
});

describe('TLS stream', () => {
  test('reports a trusted handshake', async () => {
    const options = {
      ...credentials,
      ALPNProtocols: ['http/1.1'],
      ciphers: 'TLS_AES_128_GCM_SHA256',
    };

    const stream = await connectTo(tls.createServer(options), HOST);

    expect(stream.tls).toEqual({
      chain: [leaf.der, intermediate.der],
      isChainTrusted: true,
      trustError: null,
      isAccepted: true,
      version: 'TLSv1.3',
      cipher: 'TLS_AES_128_GCM_SHA256',
      alpn: 'http/1.1',
      handshakeMs: expect.any(Number),
    });
  });

  test.each([
    { serverName: HOST, expectedSni: HOST },
    { serverName: 'router', expectedSni: 'router' },
    { serverName: LOOPBACK, expectedSni: 'none' },
  ])('sends SNI $expectedSni for $serverName', async ({ serverName, expectedSni }) => {
    const server = tls.createServer(credentials, (socket) =>
      socket.end(socket.servername || 'none'),
    );

    expect(await readString(await connectTo(server, serverName))).toBe(expectedSni);
  });

  test('keeps the order in which the server sent its chain', async () => {
    const stream = await connectTo(
      tls.createServer(getServerCredentials(leaf, root, intermediate)),
      HOST,
    );

    expect(stream.tls?.chain).toEqual([leaf.der, root.der, intermediate.der]);
  });

  const expired = createCertificate({
    sans: [HOST],
    issuer: intermediate,
    notAfter: getDateInDays(-1),
  });

  test.each([
    { fault: 'a self-signed leaf', chain: [createCertificate({ sans: [HOST] })] },
    { fault: 'an expired leaf', chain: [expired, intermediate] },
    { fault: 'a missing intermediate', chain: [leaf] },
  ])('records the chain and aborts the handshake for $fault', async ({ chain }) => {
    const server = tls.createServer(getServerCredentials(chain[0]!, ...chain.slice(1)));
    const serverError = once(server, 'tlsClientError');

    const stream = await connectTo(server, HOST);

    expect(stream.tls).toMatchObject({
      chain: chain.map(({ der }) => der),
      isChainTrusted: false,
      trustError: expect.any(String),
      isAccepted: false,
    });
    expect((await serverError)[0]).toBeInstanceOf(Error);
  });

  test('judges the name separately from the chain', async () => {
    const stream = await connectTo(tls.createServer(credentials), 'other.example.com');

    expect(stream.tls).toMatchObject({ isChainTrusted: true, isAccepted: false });
  });

  test('refuses to write after a name mismatch, even if TypeScript does not close it', async () => {
    const callId = 2_000_000_000;
    const port = await startServer(tls.createServer(credentials));
    await shell.raw.openStream(callId, LOOPBACK, port, 'other.example.com', []);

    await expect(shell.raw.writeStream(callId, Uint8Array.of(1))).rejects.toThrow('not open');
  });

  test('reports a port that speaks no TLS', async () => {
    const server = net.createServer((socket) => socket.end('SSH-2.0-Example\r\n'));

    await expect(connectTo(server, HOST)).rejects.toMatchObject({ code: 'tls-handshake-failed' });
  });

  test('cancelling a stalled handshake closes its socket', async () => {
    const server = net.createServer();
    const callId = 2_000_000_001;
    const opening = shell.raw.openStream(callId, LOOPBACK, await startServer(server), HOST, []);
    const [socket] = (await once(server, 'connection')) as [net.Socket];
    await once(socket, 'data');

    await Promise.all([shell.raw.cancelCall(callId), expect(opening).rejects.toThrow()]);

    await expect.poll(() => socket.destroyed, { timeout: TIMEOUT_MS }).toBe(true);
  });
});
