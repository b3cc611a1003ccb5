import type { IpFamily } from '../../ports/network';
import { hasProbeErrorCode } from '../../ports/probe-error';
import type { Cancellable, ProbePrimitives } from '../../ports/probe-primitives';
import type { ByteStream, StreamRequest } from '../../ports/stream';
import { sleep } from '../abort';
import { getIpFamily, isIp } from '../address';

/** RFC 8305's recommended delay before the next address is tried alongside the last. */
const ATTEMPT_DELAY_MS = 250;
/** Bounds the sockets that one name with many records can open. */
const MAX_ATTEMPT_COUNT = 4;

export type StreamPrimitives = Pick<ProbePrimitives, 'resolveHost' | 'openStream'>;

export interface ConnectOptions extends Cancellable {
  /** Covers the TCP connect and TLS handshake of each address. */
  timeoutMs: number;
  family?: IpFamily;
  /** Connects to this address instead of resolving the host. */
  ip?: string;
}

export interface HostConnection {
  stream: ByteStream;
  ip: string;
  /** Null when the host is an IP literal or `ip` was given. */
  dnsMs: number | null;
  /** Time spent on other addresses before the attempt that succeeded started. */
  fallbackMs: number;
}

type Attempt = Omit<HostConnection, 'dnsMs'>;

/** Alternates the families, keeping the system's order within each. */
export function interleaveFamilies(ips: readonly string[]): string[] {
  const preferredFamily = getIpFamily(ips[0] ?? '');
  const preferredIps = ips.filter((ip) => getIpFamily(ip) === preferredFamily);
  const otherIps = ips.filter((ip) => getIpFamily(ip) !== preferredFamily);
  return ips
    .flatMap((_, index) => [preferredIps[index], otherIps[index]])
    .filter((ip) => ip !== undefined);
}

/** Starts staggered attempts, keeps the first stream that opens and aborts the rest. */
async function raceAddresses(
  primitives: StreamPrimitives,
  ips: string[],
  request: Omit<StreamRequest, 'ip'>,
): Promise<Attempt> {
  const startedAtMs = performance.now();
  const controllers = new Map<string, AbortController>();
  const attempts: Promise<Attempt>[] = [];
  const delayController = new AbortController();

  async function attemptAddress(ip: string): Promise<Attempt> {
    const fallbackMs = controllers.size === 0 ? 0 : performance.now() - startedAtMs;
    const controller = new AbortController();
    controllers.set(ip, controller);
    const signal = request.signal
      ? AbortSignal.any([request.signal, controller.signal])
      : controller.signal;
    const stream = await primitives.openStream({ ...request, ip, signal });
    delayController.abort();
    return { stream, ip, fallbackMs };
  }

  for (const ip of ips) {
    if (delayController.signal.aborted || request.signal?.aborted) break;
    const attempt = attemptAddress(ip);
    attempts.push(attempt);
    // Only the timing matters here. `Promise.any` below reads the outcome.
    await Promise.allSettled([
      Promise.race([attempt, sleep(ATTEMPT_DELAY_MS, delayController.signal)]),
    ]);
  }

  try {
    const winner = await Promise.any(attempts);
    controllers.delete(winner.ip);
    return winner;
  } catch (error) {
    request.signal?.throwIfAborted();
    // A family that this network lacks says less about the host than any other failure.
    const errors = (error as AggregateError).errors as unknown[];
    throw errors.find((cause) => !hasProbeErrorCode(cause, 'no-route')) ?? errors[0];
  } finally {
    delayController.abort();
    controllers.forEach((controller) => controller.abort());
  }
}

/** Resolves `host` and opens a stream to the first of its addresses that answers. */
export async function connectHost(
  primitives: StreamPrimitives,
  { host, port, tls }: { host: string; port: number; tls?: StreamRequest['tls'] },
  { ip, family, timeoutMs, signal }: ConnectOptions,
): Promise<HostConnection> {
  const request = { port, tls, timeoutMs, signal };
  if (ip !== undefined) return { ...(await raceAddresses(primitives, [ip], request)), dnsMs: null };

  let dnsMs: number | null = null;
  const onTiming = (elapsedMs: number): void => {
    if (!isIp(host)) dnsMs = elapsedMs;
  };
  const resolvedIps = await primitives.resolveHost(host, { family, signal, onTiming });
  const ips = [...new Set(interleaveFamilies(resolvedIps))].slice(0, MAX_ATTEMPT_COUNT);
  return { ...(await raceAddresses(primitives, ips, request)), dnsMs };
}
