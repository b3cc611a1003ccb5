import { ProbeError, type ProbeErrorCode } from '../ports/probe-error';

/** Why a run ended early, in the user's words. */
export interface FailureText {
  message: string;
  /** What to do next. */
  advice: string;
}

/** A failure whose message and advice are shown to the user as written. */
export class RunFailure extends Error implements FailureText {
  readonly advice: string;

  constructor(message: string, advice: string, options?: ErrorOptions) {
    super(message, options);
    this.name = 'RunFailure';
    this.advice = advice;
  }
}

const PROBE_FAILURES: Partial<Record<ProbeErrorCode, FailureText>> = {
  'permission-denied': {
    message: 'The system blocked this traffic',
    advice: 'Allow local network access for this app in Settings, or turn off any VPN or firewall.',
  },
  'icmp-unavailable': {
    message: 'This system does not allow ping',
    advice: 'On Linux, add your group to the net.ipv4.ping_group_range setting.',
  },
  'no-route': {
    message: 'This network has no route to that address',
    advice: 'Check the address and your connection. An IPv6 address needs a network with IPv6.',
  },
  'no-descriptors': {
    message: 'Too many connections are open',
    advice: 'Stop the other tools that are running, then try again.',
  },
  'name-not-found': {
    message: 'No such name',
    advice: 'Check the spelling, or use the IP address.',
  },
  'resolver-failed': {
    message: 'The DNS server did not answer',
    advice: 'Check your connection, or use the IP address.',
  },
  'connection-refused': {
    message: 'Connection refused',
    advice: 'Nothing is listening on that port. Check the port number and that the service is on.',
  },
  'connection-reset': {
    message: 'The server dropped the connection',
    advice: 'Try again. If it keeps happening, a firewall may be cutting it off.',
  },
  timeout: {
    message: 'No answer in time',
    advice: 'The host may be off or behind a firewall. Check the address and try again.',
  },
  'tls-handshake-failed': {
    message: 'No secure connection could be set up',
    advice: 'This port may not use TLS. Check the port number.',
  },
};

export function describeFailure(error: unknown): FailureText {
  if (error instanceof RunFailure) {
    return { message: error.message, advice: error.advice };
  }
  const probeFailure = error instanceof ProbeError ? PROBE_FAILURES[error.code] : undefined;
  const detail = error instanceof Error ? error.message : String(error);
  return (
    probeFailure ?? { message: 'Something went wrong', advice: `Try again. Details: ${detail}` }
  );
}
