import { ProbeError } from '../ports/probe-error';
import type {
  BatchListener,
  ConnectResult,
  EchoResult,
  ProbePrimitives,
} from '../ports/probe-primitives';
import type { Probes } from '../ports/probes';
import { browseServices } from './mdns/browse-services';
import { fetchTlsChain } from './x509/tls-chain';

/** The same as a ping's timeout. */
const DEFAULT_HOP_TIMEOUT_MS = 2000;

/** Runs a batch of one probe and returns its result. */
async function runSingleProbe<Result>(
  runBatch: (onResults: BatchListener<Result>) => Promise<void>,
): Promise<Result> {
  const results: Result[] = [];
  await runBatch((batch) => results.push(...batch));
  if (results[0] === undefined)
    throw new ProbeError('system-error', 'A batch of one probe ended with no result');
  return results[0];
}

/** Adds the single-shot methods, which are the same on every platform, to a platform's primitives. */
export function createProbes(primitives: ProbePrimitives): Probes {
  return {
    ...primitives,

    async ping(host, timeoutMs, options) {
      const [ip] = await primitives.resolveHost(host, options);
      const echo = await runSingleProbe<EchoResult>((onResults) =>
        primitives.sendEchoes({ ...options, probes: [{ ip }], timeoutMs }, onResults),
      );
      return { rttMs: echo.outcome === 'reply' ? echo.rttMs : null };
    },

    async traceHop(host, ttl, { signal, flowId, timeoutMs = DEFAULT_HOP_TIMEOUT_MS } = {}) {
      const [ip] = await primitives.resolveHost(host, { signal });
      const echo = await runSingleProbe<EchoResult>((onResults) =>
        primitives.sendEchoes({ probes: [{ ip, ttl }], timeoutMs, flowId, signal }, onResults),
      );
      return { ip: echo.ip, rttMs: echo.rttMs, outcome: echo.outcome };
    },

    async tcpConnect(host, port, timeoutMs, options) {
      const [ip] = await primitives.resolveHost(host, options);
      const connection = await runSingleProbe<ConnectResult>((onResults) =>
        primitives.connectEndpoints(
          { ...options, endpoints: [{ ip, port }], timeoutMs, maxSockets: 1 },
          onResults,
        ),
      );
      return connection.state;
    },

    udpBroadcast: (bytes, ip, port, options) =>
      primitives.exchangeDatagrams(
        { ...options, datagrams: [{ ip, port, bytes }], listenMs: 0 },
        () => undefined,
      ),

    browseServices: (type, options) => browseServices(primitives, type, options),

    tlsChain: (host, port, options) => fetchTlsChain(primitives, host, port, options),
  };
}
