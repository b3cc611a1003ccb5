import { findChainFaults } from '../../net/x509/chain-faults';
import { loadCertificateParser } from '../../net/x509/load-parser';
import { judgeChain } from '../../net/x509/verdicts';
import { hasProbeErrorCode } from '../../ports/probe-error';
import type { TlsChainOptions } from '../../ports/probes';
import { RunFailure } from '../../runs/run-failure';
import type { RunContext } from '../../runs/tool';
import { sanitizeLine } from '../../text/strings';
import type { TlsParams } from './input';
import type { TlsInspection } from './result';

type Handshake = Parameters<NonNullable<TlsChainOptions['onHandshake']>>[0];

function rethrowAsFailure(error: unknown): never {
  if (!hasProbeErrorCode(error, 'timeout')) throw error;
  throw new RunFailure(
    'No certificate arrived in time',
    'The host may be off or behind a firewall, or this port may not use TLS. Check both and try again.',
    { cause: error },
  );
}

export async function inspectTls(
  { host, port, ip }: TlsParams,
  {
    probes,
    signal,
    now,
    emit,
  }: Pick<RunContext<TlsInspection>, 'probes' | 'signal' | 'now' | 'emit'>,
): Promise<void> {
  const handshakes: Handshake[] = [];
  const sentChain = await probes
    .tlsChain(host, port, { ip, signal, onHandshake: (handshake) => handshakes.push(handshake) })
    .catch(rethrowAsFailure);
  const [handshake] = handshakes;
  if (!handshake) throw new Error('tlsChain resolved without calling onHandshake');

  const parseCertificate = await loadCertificateParser();
  const certificates = sentChain.map(({ der }) => parseCertificate(der));
  const evidence = { host, certificates, system: handshake, nowMs: now() };
  const verdicts = judgeChain(evidence);
  emit({
    checkedAtMs: evidence.nowMs,
    verdicts,
    faults: findChainFaults(evidence, verdicts.trust),
    connection: {
      ip: handshake.ip,
      connectMs: handshake.connectMs,
      handshakeMs: handshake.handshakeMs,
      tlsVersion: handshake.version,
      cipher: handshake.cipher,
      alpn: handshake.alpn && sanitizeLine(handshake.alpn),
    },
    chain: certificates,
    sentCertificateCount: handshake.chain.length,
  });
}
