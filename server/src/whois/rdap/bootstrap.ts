import ipaddr from 'ipaddr.js';
import * as v from 'valibot';
import type { Subject } from '../subject';

/** RFC 9224: each service pairs name suffixes or CIDR prefixes with base URLs. */
export const bootstrapSchema = v.object({
  publication: v.optional(v.string()),
  services: v.array(v.tuple([v.array(v.string()), v.array(v.string())])),
});

export type Bootstrap = v.InferOutput<typeof bootstrapSchema>;

export const BOOTSTRAP_FILE_NAMES: Record<Subject['type'], string> = {
  domain: 'dns.json',
  ipv4: 'ipv4.json',
  ipv6: 'ipv6.json',
};

/** Returns how specific `entry` is, or null when it does not cover `subject`. */
function getMatchLength(entry: string, subject: Subject): number | null {
  if (subject.type === 'domain') {
    return subject.name.endsWith(`.${entry.toLowerCase()}`) ? entry.length : null;
  }
  if (!ipaddr.isValidCIDR(entry)) return null;
  const [network, prefixLength] = ipaddr.parseCIDR(entry);
  const isMatch =
    network.kind() === subject.type && ipaddr.parse(subject.name).match(network, prefixLength);
  return isMatch ? prefixLength : null;
}

/** Resolves `path` under `baseUrl`, whether or not that ends with a slash. */
export function joinUrl(baseUrl: string, path: string): URL {
  const { href } = new URL(baseUrl);
  return new URL(path, href.endsWith('/') ? href : `${href}/`);
}

/** Returns the query URL at the service with the longest matching entry, preferring https. */
export function findRdapUrl(bootstrap: Bootstrap, subject: Subject): URL | null {
  const matches = bootstrap.services.flatMap(([entries, baseUrls]) =>
    entries.flatMap((entry) => {
      const matchLength = getMatchLength(entry, subject);
      return matchLength === null ? [] : { matchLength, baseUrls };
    }),
  );
  const [bestMatch] = matches.sort((first, second) => second.matchLength - first.matchLength);
  const baseUrls = bestMatch?.baseUrls.filter((url) => /^https?:/.test(url) && URL.canParse(url));
  const baseUrl = baseUrls?.find((url) => url.startsWith('https:')) ?? baseUrls?.[0];
  if (baseUrl === undefined) return null;
  return joinUrl(baseUrl, `${subject.type === 'domain' ? 'domain' : 'ip'}/${subject.name}`);
}
