import { once } from 'node:events';
import { isIP, type Socket } from 'node:net';
import { isInternalAddress } from './address-guard';
import type { RegistryNetwork } from './registry-network';

/** Several times IANA's bootstrap file, which is larger than any record. */
export const MAX_REPLY_BYTES = 512 * 1024;

/** A failed exchange with a registry. Its message never names the query, so it may be logged. */
export class RegistryError extends Error {
  constructor(message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = 'RegistryError';
  }
}

export interface Endpoint {
  host: string;
  port: number;
  /** True only for an endpoint named in the settings, which may be a mirror on a private network. */
  isConfigured: boolean;
}

export interface Transport {
  network: RegistryNetwork;
  /** The limit for one exchange, from name resolution to the last byte. */
  requestTimeoutMs: number;
  /** The deadline of the whole lookup. */
  signal: AbortSignal;
}

async function resolveEndpoint(network: RegistryNetwork, endpoint: Endpoint): Promise<string[]> {
  const addresses = isIP(endpoint.host)
    ? [endpoint.host]
    : await network.resolveHost(endpoint.host);
  const allowedAddresses = addresses.filter(
    (ip) => endpoint.isConfigured || !isInternalAddress(ip),
  );
  if (allowedAddresses.length === 0) throw new RegistryError('Host has no public address');
  return allowedAddresses;
}

function convertError(error: unknown): RegistryError {
  if (error instanceof RegistryError) return error;
  const { code = 'an unknown error' } = error as NodeJS.ErrnoException;
  return new RegistryError(`Exchange failed with ${code}`, { cause: error });
}

/**
 * The only way to a registry. It resolves the host once and dials exactly the addresses that passed
 * the guard, so a second DNS answer cannot redirect it. Rejects only with `RegistryError`.
 */
export async function runExchange<Value>(
  transport: Transport,
  endpoint: Endpoint,
  exchange: (socket: Socket) => Promise<Value>,
): Promise<Value> {
  if (transport.signal.aborted) throw new RegistryError('Lookup deadline has passed');
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), transport.requestTimeoutMs);
  const signal = AbortSignal.any([transport.signal, controller.signal]);
  let socket: Socket | undefined;

  async function connectAndExchange(): Promise<Value> {
    const addresses = await resolveEndpoint(transport.network, endpoint);
    signal.throwIfAborted();
    socket = transport.network.dial(addresses, endpoint.port);
    await once(socket, 'connect');
    return exchange(socket);
  }

  async function rejectOnTimeout(): Promise<never> {
    await once(signal, 'abort');
    throw new RegistryError('Exchange timed out');
  }

  try {
    // A race, because the system resolver cannot be aborted.
    return await Promise.race([connectAndExchange(), rejectOnTimeout()]);
  } catch (error) {
    throw convertError(error);
  } finally {
    clearTimeout(timer);
    controller.abort();
    socket?.destroy();
  }
}

export async function readBoundedBytes(stream: AsyncIterable<Buffer>): Promise<Buffer> {
  const chunks: Buffer[] = [];
  let byteCount = 0;
  for await (const chunk of stream) {
    byteCount += chunk.length;
    if (byteCount > MAX_REPLY_BYTES) {
      throw new RegistryError(`Reply exceeds MAX_REPLY_BYTES=${MAX_REPLY_BYTES}`);
    }
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}
