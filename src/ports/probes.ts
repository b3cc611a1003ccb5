import type {
  Cancellable,
  DiscoveredService,
  EchoOutcome,
  PortState,
  ProbePrimitives,
} from './probe-primitives';
import type { TlsHandshake } from './stream';

export interface HopReply {
  ip: string | null;
  rttMs: number | null;
  outcome: EchoOutcome;
}

export interface TraceHopOptions extends Cancellable {
  timeoutMs?: number;
  flowId?: number;
}

export interface BrowseOptions extends Cancellable {
  durationMs?: number;
  interfaceName?: string;
  /** Called as each service resolves, before the promise does. */
  onService?: (service: DiscoveredService) => void;
}

/** The text fields are null, and `sans` is empty, for a certificate that cannot be parsed. */
export interface ChainCertificate {
  subject: string | null;
  issuer: string | null;
  /** ISO 8601. */
  notBefore: string | null;
  notAfter: string | null;
  sans: string[];
  der: Uint8Array;
}

export interface TlsChainOptions extends Cancellable {
  /** Connects to this address instead of resolving the host. */
  ip?: string;
  timeoutMs?: number;
  onHandshake?: (connection: TlsHandshake & { ip: string; connectMs: number }) => void;
}

/** What tools call: the primitives, and the single-shot methods composed from them. */
export interface Probes extends ProbePrimitives {
  ping(host: string, timeoutMs: number, options?: Cancellable): Promise<{ rttMs: number | null }>;
  traceHop(host: string, ttl: number, options?: TraceHopOptions): Promise<HopReply>;
  tcpConnect(
    host: string,
    port: number,
    timeoutMs: number,
    options?: Cancellable,
  ): Promise<PortState>;
  /** Several types share one query. */
  browseServices(
    type: string | readonly string[],
    options?: BrowseOptions,
  ): Promise<DiscoveredService[]>;
  tlsChain(host: string, port: number, options?: TlsChainOptions): Promise<ChainCertificate[]>;
  udpBroadcast(
    bytes: Uint8Array,
    ip: string,
    port: number,
    options?: Cancellable & { interfaceName?: string },
  ): Promise<void>;
}
