import { ProbeError } from '../../ports/probe-error';
import { sanitizeLine } from '../../text/strings';
import { convertIpToBytes, getIpFamily } from '../address';
import { listAnswers, queryDns, type DnsOptions, type DnsProbes } from './client';
import { ROOT_NAME } from './name';

/** A host name only decorates a scan or a trace, so it gets less time than a DNS look-up. */
const HOSTNAME_TIMEOUT_MS = 2000;

/** Returns the name that holds the PTR records of `ip`, such as "10.2.0.192.in-addr.arpa". */
export function getReverseName(ip: string): string {
  const bytes = convertIpToBytes(ip).reverse();
  if (getIpFamily(ip) === 4) return `${bytes.join('.')}.in-addr.arpa`;
  const nibbles = bytes.flatMap((byte) => [byte & 0xf, byte >> 4]);
  return `${nibbles.map((nibble) => nibble.toString(16)).join('.')}.ip6.arpa`;
}

/**
 * Returns the first reverse DNS name of `ip`, safe to display, or null when there is none or the
 * look-up fails or times out. Rejects when `options.signal` aborts.
 */
export async function lookUpHostname(
  probes: DnsProbes,
  ip: string,
  { server, timeoutMs = HOSTNAME_TIMEOUT_MS, signal }: DnsOptions = {},
): Promise<string | null> {
  const reverseName = getReverseName(ip);
  try {
    const { message } = await queryDns(probes, reverseName, 'PTR', { server, timeoutMs, signal });
    const record = listAnswers(message, reverseName, 'PTR').find(
      ({ target }) => target !== ROOT_NAME,
    );
    return record ? sanitizeLine(record.target) : null;
  } catch (error) {
    if (signal?.aborted || !(error instanceof ProbeError)) throw error;
    return null;
  }
}
