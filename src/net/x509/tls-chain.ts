import type { ChainCertificate, TlsChainOptions } from '../../ports/probes';
import { ProbeError } from '../../ports/probe-error';
import { runWithTimeout } from '../abort';
import { connectHost, type StreamPrimitives } from '../http/connect-host';
import { loadCertificateParser } from './load-parser';

/** Covers name resolution, the connect and the handshake, with room for two lost SYNs. */
export const TLS_TIMEOUT_MS = 10_000;
/** Public chains hold two to four certificates. Any beyond this count are dropped. */
export const MAX_CHAIN_LENGTH = 16;

/** What browsers offer. */
const ALPN_PROTOCOLS = ['h2', 'http/1.1'];

/** Completes or attempts a handshake, sends nothing else, and returns the chain as it was sent. */
export async function fetchTlsChain(
  primitives: StreamPrimitives,
  host: string,
  port: number,
  options: TlsChainOptions = {},
): Promise<ChainCertificate[]> {
  const { timeoutMs = TLS_TIMEOUT_MS } = options;
  const tls = { serverName: host, alpnProtocols: ALPN_PROTOCOLS };
  // `runWithTimeout` aborts its signal when the task settles, which closes the stream.
  const { ip, stream } = await runWithTimeout(timeoutMs, options.signal, (signal) =>
    connectHost(primitives, { host, port, tls }, { ip: options.ip, timeoutMs, signal }),
  );
  if (!stream.tls?.chain.length) {
    throw new ProbeError('tls-handshake-failed', `No certificate from ip=${ip} port=${port}`);
  }
  options.onHandshake?.({ ...stream.tls, ip, connectMs: stream.connectMs });

  const parseCertificate = await loadCertificateParser();
  return stream.tls.chain.slice(0, MAX_CHAIN_LENGTH).map((der) => {
    const { fields } = parseCertificate(der);
    return {
      subject: fields?.subject.text ?? null,
      issuer: fields?.issuer.text ?? null,
      notBefore: fields?.notBefore ?? null,
      notAfter: fields?.notAfter ?? null,
      sans: fields?.sans.map((san) => san.value) ?? [],
      der,
    };
  });
}
