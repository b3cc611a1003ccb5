import type { InterfaceAddress, IpFamily } from './network';
import type { ByteStream, StreamRequest } from './stream';

/** An aborted call closes its sockets and rejects with `signal.reason`. */
export interface Cancellable {
  signal?: AbortSignal;
}

/** Results arrive in batches; the call's promise resolves after the last one. */
export type BatchListener<Result> = (results: Result[]) => void;

export interface ProbeCapabilities {
  /** Whether `probeNeighbors` works. It needs the Linux kernel. */
  canProbeNeighbors: boolean;
  /** False on iOS without Apple's multicast entitlement. Covers broadcast too. */
  canMulticast: boolean;
  /** Whether `browseSystemServices` works. True on iOS only. */
  hasSystemServiceBrowser: boolean;
}

export interface EchoRequest extends Cancellable {
  /** IP literals of one family. */
  probes: { ip: string; ttl?: number }[];
  /** Passes over `probes`. Defaults to 1; 0 repeats until aborted. */
  roundCount?: number;
  /** Gap between sends within a round. Sends never wait for replies. */
  probeIntervalMs?: number;
  /** Gap between the starts of consecutive rounds. */
  roundIntervalMs?: number;
  timeoutMs: number;
  /** 1-65535. Probes with one flow ID hash alike in load balancers, across concurrent calls too. */
  flowId?: number;
}

export type EchoOutcome = 'reply' | 'time-exceeded' | 'unreachable' | 'timeout';

export interface EchoResult {
  probeIndex: number;
  roundIndex: number;
  outcome: EchoOutcome;
  /** The responder; null on timeout. */
  ip: string | null;
  rttMs: number | null;
  /** Send time relative to the start of the call. */
  sentAtMs: number;
}

export type PortState = 'open' | 'closed' | 'filtered';

export interface ConnectRequest extends Cancellable {
  endpoints: { ip: string; port: number }[];
  timeoutMs: number;
  maxSockets: number;
  /** Minimum gap between connection attempts. */
  connectIntervalMs?: number;
  /**
   * When set, an open connection waits this long for a greeting, and sends nothing. The endpoint is
   * reported as open at once, and a second time if a greeting arrives.
   */
  greetingTimeoutMs?: number;
}

export interface ConnectResult {
  endpointIndex: number;
  state: PortState;
  /** Time to the accept or refusal; null when filtered. */
  rttMs: number | null;
  greeting: Uint8Array | null;
}

export interface Datagram {
  ip: string;
  port: number;
  bytes: Uint8Array;
}

export interface UdpRequest extends Cancellable {
  /** Unicast, multicast or broadcast, of one family. Each destination sees one ephemeral port. */
  datagrams: (Datagram & { delayMs?: number })[];
  /** How long to receive after the last send. */
  listenMs: number;
  /** Outgoing interface for multicast and broadcast. */
  interfaceName?: string;
}

export interface ReceivedDatagram extends Datagram {
  /** Receive time relative to the start of the call, like each datagram's `delayMs`. */
  receivedAtMs: number;
}

export interface NeighborRequest extends Cancellable {
  /** On-link IPv4 addresses. The evidence means nothing for a routed address. */
  ips: string[];
  probeIntervalMs: number;
  maxSockets: number;
  /** How long to wait for each address to answer ARP. */
  timeoutMs: number;
}

/** An address whose link-layer resolution succeeded. Absent addresses are not reported. */
export interface NeighborResult {
  ip: string;
}

export interface NetworkInterface {
  name: string;
  isUp: boolean;
  isLoopback: boolean;
  isPointToPoint: boolean;
  mtu: number | null;
  addresses: InterfaceAddress[];
}

export interface DiscoveredService {
  /** Instance name, such as "Office printer". */
  name: string;
  /** Such as "_ipp._tcp". */
  type: string;
  host: string;
  ip: string;
  port: number;
  txt: Record<string, string>;
}

export interface BrowseRequest extends Cancellable {
  types: string[];
  durationMs: number;
}

export interface ResolveOptions extends Cancellable {
  family?: IpFamily;
  /** Receives the native duration of a successful look-up, before the promise resolves. */
  onTiming?: (elapsedMs: number) => void;
}

export interface SystemDnsRequest extends Cancellable {
  /** An absolute ASCII name. No search suffix is applied. */
  name: string;
  recordType: number;
  timeoutMs: number;
}

export interface SystemDnsResponse {
  /** A response in wire format. NXDOMAIN and NODATA are responses, not errors. */
  message: Uint8Array;
  /** Null where the OS does not say which server answered. */
  server: string | null;
  elapsedMs: number;
}

/** What each platform implements. Every method rejects with a `ProbeError` when it cannot run. */
export interface ProbePrimitives {
  readonly capabilities: ProbeCapabilities;
  sendEchoes(request: EchoRequest, onResults: BatchListener<EchoResult>): Promise<void>;
  connectEndpoints(request: ConnectRequest, onResults: BatchListener<ConnectResult>): Promise<void>;
  exchangeDatagrams(request: UdpRequest, onResults: BatchListener<ReceivedDatagram>): Promise<void>;
  probeNeighbors(request: NeighborRequest, onResults: BatchListener<NeighborResult>): Promise<void>;
  browseSystemServices(
    request: BrowseRequest,
    onResults: BatchListener<DiscoveredService>,
  ): Promise<void>;
  /**
   * Runs getaddrinfo and returns at least one address, in the system's order of preference.
   * Pass IP literals through it too: it synthesizes NAT64 addresses on IPv6-only networks.
   */
  resolveHost(host: string, options?: ResolveOptions): Promise<[string, ...string[]]>;
  querySystemDns(request: SystemDnsRequest): Promise<SystemDnsResponse>;
  openStream(request: StreamRequest): Promise<ByteStream>;
  interfaces(): Promise<NetworkInterface[]>;
}
