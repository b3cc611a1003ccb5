import punycode from 'punycode/punycode.js';
import { parseIp, unmapIpv4 } from './address';
import { parseMac } from './mac';
import {
  acceptValue,
  normalizeTypedText,
  parsePort,
  rejectValue,
  removeQuotes,
  type Parsed,
} from './parsed';

/** Longer than any URL that browsers reliably accept. */
const MAX_INPUT_LENGTH = 8192;
/** RFC 1035 limits, in ASCII characters. */
const MAX_NAME_LENGTH = 253;
const MAX_LABEL_LENGTH = 63;

/** Control characters, line separators and bidirectional overrides. */
const UNPRINTABLE_CHARACTER = /[^ -~\u00a0-\u2027\u202f-\u205f\u2070-\uffff]/;
/** Punctuation that no name holds: ASCII, Latin-1, curly quotes and the like, and CJK. */
const PUNCTUATION = /[^\w.\u0080-\uffff-]|[¡-¶»-¿\u2016-\u205e\u3001\u3008-\u301f]/;

export interface HostTarget {
  /** What goes on the wire: a canonical IP literal, or a lower-case ASCII name. */
  host: string;
  /** The Unicode form of an internationalized name; otherwise the same as `host`. */
  displayHost: string;
  isIp: boolean;
  /** Set when the text named a port. */
  port: number | null;
  /** Lower case and without "://". Set when the text was a URL. */
  scheme: string | null;
  /** The URL's "user:password". Must never be stored, shared or logged. */
  userInfo: string | null;
  /** The URL's path, query and fragment as typed; empty when there are none. */
  suffix: string;
}

function parseName(text: string): Parsed<string> {
  if (UNPRINTABLE_CHARACTER.test(text)) {
    return rejectValue('This name has an invisible character in it. Type it instead of pasting.');
  }
  const invalidCharacter = PUNCTUATION.exec(text)?.[0];
  if (invalidCharacter !== undefined) {
    return rejectValue(`A host name cannot contain “${invalidCharacter}”.`);
  }
  const name = punycode.toASCII(text.toLowerCase());
  const labels = name.split('.');
  if (name.length > MAX_NAME_LENGTH) {
    return rejectValue(`A host name can have at most ${MAX_NAME_LENGTH} characters.`);
  }
  if (labels.includes('')) {
    return rejectValue('A host name cannot start with a dot or have two dots in a row.');
  }
  if (labels.some((label) => label.length > MAX_LABEL_LENGTH)) {
    return rejectValue(`Each part of a host name can have at most ${MAX_LABEL_LENGTH} characters.`);
  }
  if (text.split('.').some((label) => label.startsWith('-') || label.endsWith('-'))) {
    return rejectValue('No part of a host name can start or end with a hyphen.');
  }
  return acceptValue(name);
}

/** Returns the Unicode form of a name, or the name itself if that is malformed or unprintable. */
export function decodeName(name: string): string {
  try {
    const unicodeName = punycode.toUnicode(name);
    return UNPRINTABLE_CHARACTER.test(unicodeName) ? name : unicodeName;
  } catch {
    return name;
  }
}

function splitPort(authority: string): { hostText: string; portText: string | undefined } {
  const match = /^\[([^\]]*)\](?::(.*))?$/.exec(authority) ?? /^([^:]*):([^:]*)$/.exec(authority);
  return { hostText: match?.[1] ?? authority, portText: match?.[2] };
}

function resemblesIp(hostText: string): boolean {
  // Resolvers read a name with a numeric last label as an IPv4 address, so it must be a valid one.
  const hasNumericLastLabel = /(^|[.,])(\d+|0x[\da-f]+)$/i.test(hostText);
  // As in "192.168.1.x" and "192.168.1.1O". No top-level domain looks like either ending.
  const hasMistypedLastOctet = /^(\d+\.){3}(\d[^.]*|[^.])$/.test(hostText);
  return hostText.includes(':') || hasNumericLastLabel || hasMistypedLastOctet;
}

function parseIpHost(hostText: string): Parsed<string> {
  const ip = parseIp(hostText);
  if (ip.ok) return acceptValue(unmapIpv4(ip.value));
  return parseMac(hostText).ok
    ? rejectValue('This is a MAC address. Enter the device’s IP address, which a LAN scan shows.')
    : ip;
}

/** The one parser for hosts: a name, an IP literal, either with a port, or a whole URL. */
export function parseHost(text: string | undefined): Parsed<HostTarget> {
  if ((text ?? '').length > MAX_INPUT_LENGTH)
    return rejectValue('This is too long for an address.');
  const [, prefix, authority = '', suffix = ''] =
    /^([^/?#]*:\/\/|\/\/)?([^/\\?#]*)([^]*)$/.exec(removeQuotes(text)) ?? [];
  const userInfoEnd = authority.lastIndexOf('@');
  const { hostText, portText } = splitPort(normalizeTypedText(authority.slice(userInfoEnd + 1)));
  if (hostText === '') return rejectValue('Enter a host name or an IP address.');
  if (/\s/.test(hostText)) return rejectValue('Enter one host, with no spaces in it.');
  // As in "https//example.com", "http:/example.com" and "https://https://example.com".
  if (/^https?\.?$/i.test(hostText)) {
    return rejectValue('Check the start of this link. It should look like https://example.com.');
  }

  // A URL escapes the zone separator of an IPv6 literal (RFC 6874).
  const bareHost = (prefix ? hostText.replace('%25', '%') : hostText).replace(/\.$/, '');
  const isIp = resemblesIp(bareHost);
  const host = isIp ? parseIpHost(bareHost) : parseName(bareHost);
  if (!host.ok) return host;
  const port = portText === undefined ? acceptValue(null) : parsePort(portText);
  if (!port.ok) return port;

  return acceptValue({
    host: host.value,
    displayHost: isIp ? host.value : decodeName(host.value),
    isIp,
    port: port.value,
    scheme:
      normalizeTypedText(prefix)
        .replace(/:?\/\/$/, '')
        .toLowerCase() || null,
    userInfo: userInfoEnd < 0 ? null : authority.slice(0, userInfoEnd),
    suffix,
  });
}

export function formatHostPort(host: string, port: number): string {
  return host.includes(':') ? `[${host}]:${port}` : `${host}:${port}`;
}

/** Shows an internationalized name both ways: "mañana.example (xn--maana-pta.example)". */
export function formatHostBothWays(host: string): string {
  const displayHost = decodeName(host);
  return displayHost === host ? host : `${displayHost} (${host})`;
}

/** The note under a host field when what will be used differs from what was typed. */
export function describeHostUse(
  typedText: string | undefined,
  host: string,
  port: number | null = null,
): string | undefined {
  if (typedText?.trim() === host && decodeName(host) === host) return undefined;
  return `Will use ${formatHostBothWays(host)}${port === null ? '' : `, port ${port}`}`;
}
