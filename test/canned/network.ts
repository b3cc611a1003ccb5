import type { ProbeErrorCode } from '../../src/ports/probe-error';
import type {
  Datagram,
  DiscoveredService,
  NetworkInterface,
  ProbeCapabilities,
  ProbePrimitives,
} from '../../src/ports/probe-primitives';
import type { StreamRequest, TlsHandshake } from '../../src/ports/stream';

export const DEFAULT_RTT_MS = 1;
export const DEFAULT_LOCAL_IP = '192.168.1.100';

export type PrimitiveName = Exclude<keyof ProbePrimitives, 'capabilities'>;

/** The server's end of a stream. */
export interface CannedConnection {
  readonly request: StreamRequest;
  /** Resolves with null after the client closes. */
  read(): Promise<Uint8Array | null>;
  write(data: Uint8Array | string): void;
  end(): void;
  reset(): void;
}

/** An open TCP port. `{}` accepts and stays silent. */
export interface CannedListener {
  greeting?: Uint8Array | string;
  /** Overrides of a trusted TLS 1.3 handshake. Without it, a TLS handshake fails. */
  tls?: Partial<TlsHandshake>;
  /** The server names that the certificate covers. Defaults to every name. */
  certificateNames?: string[];
  /** A TLS handshake times out. */
  stallsHandshake?: boolean;
  onConnection?: (connection: CannedConnection) => void | Promise<void>;
}

/** Returns the replies to a datagram, whose `ip` is the destination that the sender used. */
export type CannedUdpHandler = (datagram: Datagram) => Uint8Array[];

export interface CannedHop {
  ip: string;
  rttMs?: number;
  /** The hop answers "destination unreachable" instead of forwarding. */
  isUnreachable?: boolean;
}

export interface CannedHost {
  rttMs?: number;
  ignoresPing?: boolean;
  /** Round trips of successive echoes, repeated cyclically. Null is a lost echo. */
  echoRttsMs?: (number | null)[];
  /** The routers before the host. Null is a silent hop. */
  route?: (CannedHop | null)[];
  tcp?: Record<number, CannedListener | 'closed' | 'filtered'>;
  /** State of the ports that `tcp` omits. Defaults to closed. */
  defaultPortState?: 'closed' | 'filtered';
  /** Also receives multicast, and broadcast to any address that ends in .255. */
  udp?: Record<number, CannedUdpHandler>;
}

/** Read at each use, so a test can change it during a call. */
export interface CannedNetwork {
  /** By IP address. Every other address is silent. */
  hosts?: Record<string, CannedHost>;
  /** The addresses that `resolveHost` returns for each name. */
  names?: Record<string, string[]>;
  /** Returns a response in wire format, or null for a timeout. Defaults to NXDOMAIN. */
  answerSystemDns?: (question: { name: string; recordType: number }) => Uint8Array | null;
  systemDnsServer?: string;
  systemServices?: DiscoveredService[];
  interfaces?: NetworkInterface[];
  localIp?: string;
  /** Defaults to Android's. */
  capabilities?: Partial<ProbeCapabilities>;
  /** Makes a primitive reject. A running call rejects at its next event. */
  errors?: Partial<Record<PrimitiveName, ProbeErrorCode>>;
}

export function getRttMs(network: CannedNetwork, ip: string): number {
  return network.hosts?.[ip]?.rttMs ?? DEFAULT_RTT_MS;
}

export function findListener(
  network: CannedNetwork,
  endpoint: { ip: string; port: number },
): CannedListener | 'closed' | 'filtered' {
  const host = network.hosts?.[endpoint.ip];
  if (!host) return 'filtered';
  return host.tcp?.[endpoint.port] ?? host.defaultPortState ?? 'closed';
}

export function convertToBytes(data: Uint8Array | string): Uint8Array {
  return typeof data === 'string' ? new TextEncoder().encode(data) : data;
}
