import { readFile } from 'node:fs/promises';
import { sleep } from '../../src/net/abort';
import { isIp } from '../../src/net/address';
import { queryServer } from '../../src/net/dns/server-query';
import { ProbeError } from '../../src/ports/probe-error';
import type { ProbePrimitives, SystemDnsResponse } from '../../src/ports/probe-primitives';

export interface ResolverAddress {
  ip: string;
  port?: number;
}

/** Each further server is asked when the earlier ones have been silent for this long. */
const FAILOVER_DELAY_MS = 1000;
/** Spaces the retransmissions. The caller's own timeout normally ends the query first. */
const SERVER_TIMEOUT_MS = 10_000;

export async function readSystemResolvers(): Promise<ResolverAddress[]> {
  // macOS removes the file while it is offline.
  const configuration = await readFile('/etc/resolv.conf', 'utf8').catch(() => '');
  return [...configuration.matchAll(/^\s*nameserver\s+(\S+)/gm)]
    .map(([, ip = '']) => ({ ip }))
    .filter(({ ip }) => isIp(ip));
}

/** Resolves with the first response, or rejects with the failure of the first resolver. */
export async function queryResolvers(
  primitives: ProbePrimitives,
  resolvers: ResolverAddress[],
  question: { name: string; recordType: number; signal: AbortSignal },
): Promise<SystemDnsResponse> {
  if (resolvers.length === 0) throw new ProbeError('resolver-failed', 'No resolver is configured');
  const controller = new AbortController();
  const signal = AbortSignal.any([question.signal, controller.signal]);
  const queries = resolvers.map(async (resolver, index) => {
    if (index > 0) await sleep(index * FAILOVER_DELAY_MS, signal);
    return queryServer(primitives, resolver, { ...question, timeoutMs: SERVER_TIMEOUT_MS, signal });
  });
  try {
    return await Promise.any(queries);
  } catch (error) {
    throw (error as AggregateError).errors[0];
  } finally {
    controller.abort();
  }
}
