import { isIP } from 'node:net';
import ipaddr from 'ipaddr.js';
import { getDomain } from 'tldts';

/** What a registry is asked about. */
export interface Subject {
  type: 'domain' | 'ipv4' | 'ipv6';
  /** A registrable domain in ASCII, or a canonical IP address. */
  name: string;
}

/** Reduces a name to its registrable domain. Returns null for a public suffix, such as co.uk. */
export function findSubject(query: string): Subject | null {
  if (isIP(query) !== 0) {
    const address = ipaddr.process(query);
    return { type: address.kind(), name: address.toString() };
  }
  const name = getDomain(query);
  return name === null ? null : { type: 'domain', name };
}
