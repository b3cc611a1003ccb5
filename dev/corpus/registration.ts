import { domainToASCII } from 'node:url';
import type { WhoisRecord } from '../../src/wire/whois';
import { describeMismatch, findFieldMismatches } from './corpus-set';

/** The shape of the expected values of the `whois` and `rdap` sets. */
export interface Registration {
  domain?: string | null;
  found?: boolean;
  registrar?: string | null;
  created?: string | null;
  expires?: string | null;
  nameServers?: string[];
  [otherField: string]: unknown;
}

export function convertRecord(domain: string | null, record: WhoisRecord): Registration {
  if (record.kind === 'network') return { found: true, range: record.range };
  return {
    domain,
    found: true,
    registrar: record.registrar,
    created: record.createdOn,
    expires: record.expiresOn,
    nameServers: [...record.nameServers].sort(),
  };
}

function normalizeRegistrar(name: string | null | undefined): string {
  return (name ?? '').toLowerCase().replace(/[^\p{L}\p{N}]/gu, '');
}

/** Compares exactly, except the registrar: the sources drop suffixes, so ours need only contain theirs. */
export function findRegistrationMismatches(actual: Registration, expected: Registration): string[] {
  const { registrar, domain, nameServers, ...otherFields } = expected;
  const mismatches = findFieldMismatches(actual, {
    ...otherFields,
    ...(domain && { domain: domainToASCII(domain) }),
    ...(nameServers && { nameServers: [...nameServers].sort() }),
  });
  if (!normalizeRegistrar(actual.registrar).includes(normalizeRegistrar(registrar))) {
    mismatches.push(describeMismatch('registrar', actual.registrar, registrar));
  }
  return mismatches;
}
