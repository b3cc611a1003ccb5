import * as v from 'valibot';
import { WHOIS_LOOKUP_TIMEOUT_MS } from '../../../src/wire/whois';
import { createIntegerSchema, parseEnvironment, type Environment } from '../environment';

export const WHOIS_PORT = 43;

export interface WhoisSettings {
  /** The directory that holds dns.json, ipv4.json and ipv6.json. */
  bootstrapUrl: string;
  /** The port 43 server that names the server of each TLD and address block. */
  rootHost: string;
  rootPort: number;
  requestTimeoutMs: number;
  lookupsPerHour: number;
}

const variablesSchema = v.object({
  RDAP_BOOTSTRAP_URL: v.optional(
    v.pipe(
      v.string(),
      v.check((url) => /^https?:/.test(url) && URL.canParse(url), 'must be an http or https URL'),
    ),
    'https://data.iana.org/rdap/',
  ),
  WHOIS_ROOT_HOST: v.optional(
    v.pipe(v.string(), v.regex(/^[\w.:-]+$/, 'must be an IP address or a host name')),
    'whois.iana.org',
  ),
  WHOIS_ROOT_PORT: createIntegerSchema({ min: 1, max: 65535, defaultValue: WHOIS_PORT }),
  // The default leaves time for port 43 after two servers have timed out.
  WHOIS_REQUEST_TIMEOUT_MS: createIntegerSchema({
    min: 100,
    max: WHOIS_LOOKUP_TIMEOUT_MS,
    defaultValue: 6000,
  }),
  // The default leaves room for many phones behind one carrier NAT address.
  WHOIS_LOOKUPS_PER_HOUR: createIntegerSchema({ min: 1, max: 1e9, defaultValue: 600 }),
});

export function parseWhoisSettings(environment: Environment): WhoisSettings {
  const variables = parseEnvironment(variablesSchema, environment);
  return {
    bootstrapUrl: variables.RDAP_BOOTSTRAP_URL,
    rootHost: variables.WHOIS_ROOT_HOST,
    rootPort: variables.WHOIS_ROOT_PORT,
    requestTimeoutMs: variables.WHOIS_REQUEST_TIMEOUT_MS,
    lookupsPerHour: variables.WHOIS_LOOKUPS_PER_HOUR,
  };
}
