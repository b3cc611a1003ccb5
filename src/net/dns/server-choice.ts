import type { NetworkState } from '../../ports/network';
import { hasProbeErrorCode } from '../../ports/probe-error';
import type { ProbePrimitives } from '../../ports/probe-primitives';
import { describeHostUse, formatHostPort, parseHost } from '../host';
import { acceptValue, normalizeTypedText, parsePort, rejectValue, type Parsed } from '../parsed';
import { DNS_PORT, type DnsServer } from './server-query';

const ENCRYPTED_DNS_SCHEMES = ['https', 'tls', 'quic', 'h3', 'sdns'];

export interface NamedServer {
  host: string;
  port: number;
}

/** The parsed "DNS server" field. */
export interface ServerChoice {
  /** Null for the system's resolver. */
  server: NamedServer | null;
  /** The field's canonical text, which is empty for the system's resolver. */
  text: string;
  /** Names the choice in a result. */
  label: string;
  /** A remark to show under the field. */
  note: string | undefined;
}

/** Accepts nothing, a host, "host:port", and dig's "@host" and "host#port". */
export function parseServerChoice(
  typedText: string | undefined,
  network: NetworkState,
): Parsed<ServerChoice> {
  const isPrivateDnsActive = network.links.some(
    (link) => link.isDefault && link.isPrivateDnsActive,
  );
  if (normalizeTypedText(typedText) === '') {
    const label = isPrivateDnsActive ? 'Private DNS' : 'System default';
    return acceptValue({ server: null, text: '', label, note: undefined });
  }
  const parsedHost = parseHost(typedText);
  if (!parsedHost.ok) return parsedHost;
  const { host, scheme, suffix } = parsedHost.value;
  if (scheme !== null && ENCRYPTED_DNS_SCHEMES.includes(scheme)) {
    return rejectValue('Encrypted DNS links cannot be used here. Enter the server’s IP address.');
  }
  const port = suffix.startsWith('#')
    ? parsePort(suffix.slice(1))
    : acceptValue(parsedHost.value.port ?? DNS_PORT);
  if (!port.ok) return port;

  const text = port.value === DNS_PORT ? host : formatHostPort(host, port.value);
  const note = isPrivateDnsActive
    ? `Will ask ${text} directly, without Private DNS or encryption`
    : describeHostUse(typedText, text);
  return acceptValue({ server: { host, port: port.value }, text, label: text, note });
}

/** Returns null when the server's own name does not exist. */
export async function resolveNamedServer(
  probes: Pick<ProbePrimitives, 'resolveHost'>,
  { host, port }: NamedServer,
  signal: AbortSignal,
): Promise<DnsServer | null> {
  try {
    const [ip] = await probes.resolveHost(host, { signal });
    return { ip, port };
  } catch (error) {
    if (hasProbeErrorCode(error, 'name-not-found')) return null;
    throw error;
  }
}

/** Adds the address that answered to a `ServerChoice` label, unless the label already is it. */
export function formatAnsweringServer(label: string, answeringIp: string | null): string {
  return answeringIp === null || label.includes(answeringIp) ? label : `${label} (${answeringIp})`;
}
