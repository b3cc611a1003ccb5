export interface StreamRequest {
  /** An IP literal, so that the caller times name resolution and picks the family. */
  ip: string;
  port: number;
  /** Covers the TCP connect and the TLS handshake. */
  timeoutMs: number;
  tls?: {
    /** The name or IP literal to validate. Sent as SNI unless it is a literal. */
    serverName: string;
    alpnProtocols: string[];
  };
  /** Aborting closes the stream at any point in its life, and rejects its pending calls. */
  signal?: AbortSignal;
}

export interface TlsHandshake {
  /** DER certificates in the order that the server sent them. */
  chain: Uint8Array[];
  /** The system's verdict on the path and its dates. The host name is not part of it. */
  isChainTrusted: boolean;
  /** The system's reason when `isChainTrusted` is false. */
  trustError: string | null;
  /**
   * The system's verdict on the chain and the host name together. When false the stream is
   * already closed: the handshake can be inspected, but no application data is exchanged.
   */
  isAccepted: boolean;
  /** Such as "TLSv1.3". The next three can be null after a rejected handshake. */
  version: string | null;
  /** IANA name. */
  cipher: string | null;
  alpn: string | null;
  handshakeMs: number;
}

export interface BulkProgress {
  /** Cumulative for the call. */
  byteCount: number;
  /** Native time since the call started. */
  elapsedMs: number;
}

/** A TCP or TLS connection. At most one read and one write may be pending at a time. */
export interface ByteStream {
  readonly localIp: string;
  readonly connectMs: number;
  readonly tls: TlsHandshake | null;
  write(bytes: Uint8Array): Promise<void>;
  /** Resolves with up to 64 KiB, or with null at the end of the stream. */
  read(): Promise<Uint8Array | null>;
  /**
   * The native time from the start of the first `write` to the end of the latest `read`, or null if
   * no read has ended since then. Start the read before the write, to exclude JavaScript's delays.
   */
  getResponseMs(): number | null;
  /** Reads and drops `byteCount` bytes natively. Ends early at the end of the stream. */
  discardBytes(
    byteCount: number,
    onProgress?: (progress: BulkProgress) => void,
  ): Promise<BulkProgress>;
  /** Writes `byteCount` incompressible bytes generated natively. Progress counts buffered bytes. */
  writeRandomBytes(
    byteCount: number,
    onProgress?: (progress: BulkProgress) => void,
  ): Promise<BulkProgress>;
  close(): void;
}
