import { ProbeError } from '../../ports/probe-error';
import { stripZone } from '../address';
import { parseHost } from '../host';
import { acceptValue, rejectValue, type Parsed } from '../parsed';

export const DEFAULT_PORTS = { http: 80, https: 443 } as const;

export type HttpScheme = keyof typeof DEFAULT_PORTS;

export interface HttpUrl {
  scheme: HttpScheme;
  /** A lower-case ASCII name or a canonical IP literal, without brackets. */
  host: string;
  port: number;
  /** The percent-encoded path and query, starting with "/". */
  path: string;
  /** "user:password" as written. Must never be stored, shared or logged. */
  userInfo: string | null;
}

/**
 * `URL` handles only the path. It would silently read the host "1.2" as another address, rejects
 * IPv6 zones, and has no punycode on React Native.
 */
const PLACEHOLDER_ORIGIN = 'http://placeholder.invalid';

function getPathAndQuery(url: URL): string {
  return url.pathname + url.search;
}

/** Parses an absolute URL or a bare host. A bare host means https, unless its port is 80. */
export function parseHttpUrl(text: string | undefined): Parsed<HttpUrl> {
  const target = parseHost(text);
  if (!target.ok) return target;
  const { host, port, userInfo, suffix } = target.value;
  const scheme = target.value.scheme ?? (port === DEFAULT_PORTS.http ? 'http' : 'https');
  if (scheme !== 'http' && scheme !== 'https') {
    return rejectValue('A web address starts with https:// or http://.');
  }
  const path = getPathAndQuery(new URL(PLACEHOLDER_ORIGIN + suffix));
  return acceptValue({ scheme, host, port: port ?? DEFAULT_PORTS[scheme], path, userInfo });
}

/** Parses a URL that comes from configuration or code rather than from a form. */
export function requireHttpUrl(url: HttpUrl | string): HttpUrl {
  if (typeof url !== 'string') return url;
  const parsed = parseHttpUrl(url);
  if (!parsed.ok) throw new ProbeError('invalid-argument', `Invalid HTTP URL: ${parsed.message}`);
  return parsed.value;
}

/** Removes what browsers ignore in a URL: leading control characters, tabs and line breaks. */
export function stripIgnoredCharacters(reference: string): string {
  return reference.replace(/^[^!-\uffff]+|[\t\r\n]/g, '').trimEnd();
}

/** Resolves a reference, such as a Location header. A relative one keeps the base's user info. */
export function resolveHttpUrl(reference: string, base: HttpUrl): Parsed<HttpUrl> {
  const text = stripIgnoredCharacters(reference);
  const [, scheme, slashes = '', remainder = ''] =
    /^(?:([a-z][a-z\d+.-]*):)?([/\\]*)([^]*)$/i.exec(text) ?? [];
  const hasOtherScheme = scheme !== undefined && scheme.toLowerCase() !== base.scheme;
  if (hasOtherScheme && !/^https?$/i.test(scheme)) {
    return rejectValue('A web address starts with https:// or http://.');
  }
  if (hasOtherScheme || slashes.length >= 2) {
    return parseHttpUrl(`${scheme ?? base.scheme}://${remainder}`);
  }
  const resolved = new URL(text, `${base.scheme}://placeholder.invalid${base.path}`);
  return acceptValue({ ...base, path: getPathAndQuery(resolved) });
}

function formatAuthority({ scheme, host, port }: HttpUrl): string {
  const hostText = host.includes(':') ? `[${host.replace('%', '%25')}]` : host;
  return port === DEFAULT_PORTS[scheme] ? hostText : `${hostText}:${port}`;
}

/** The Host header's value. A zone has meaning only on this device, so it is left out. */
export function formatHostHeader(url: HttpUrl): string {
  return formatAuthority({ ...url, host: stripZone(url.host) });
}

export function formatOrigin(url: HttpUrl): string {
  return `${url.scheme}://${formatAuthority(url)}`;
}

/** Never includes the user info. */
export function formatHttpUrl(url: HttpUrl): string {
  return formatOrigin(url) + url.path;
}
