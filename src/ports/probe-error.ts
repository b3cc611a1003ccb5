export const PROBE_ERROR_CODES = [
  /** The OS denied local network access, or refused a broadcast or multicast send. */
  'permission-denied',
  /** Neither a datagram nor a raw ICMP socket can be opened. */
  'icmp-unavailable',
  /** The local routing table has no route to the address. */
  'no-route',
  /** File descriptors stayed exhausted after retries. */
  'no-descriptors',
  'name-not-found',
  'resolver-failed',
  'connection-refused',
  'connection-reset',
  /** A stream or system DNS query timed out. Probes report a timeout as a result instead. */
  'timeout',
  /** The peer does not speak TLS, or the handshake failed before a certificate arrived. */
  'tls-handshake-failed',
  'invalid-argument',
  'unsupported',
  'system-error',
] as const;

export type ProbeErrorCode = (typeof PROBE_ERROR_CODES)[number];

/** A failure to carry out a probe. Never stands for a lost packet or a closed port. */
export class ProbeError extends Error {
  readonly code: ProbeErrorCode;

  constructor(code: ProbeErrorCode, message: string) {
    super(message);
    this.name = 'ProbeError';
    this.code = code;
  }
}

export function hasProbeErrorCode(error: unknown, ...codes: ProbeErrorCode[]): error is ProbeError {
  return error instanceof ProbeError && codes.includes(error.code);
}
