import { isIP } from 'node:net';
import ipaddr from 'ipaddr.js';
import * as v from 'valibot';
import { parseBillingSettings, type BillingSettings } from './billing/settings';
import { createIntegerSchema, parseEnvironment, type Environment } from './environment';
import { parseWhoisSettings, type WhoisSettings } from './whois/settings';

const LOG_LEVELS = ['debug', 'info', 'warn', 'error', 'silent'] as const;
const MIN_SECRET_LENGTH = 32;

export interface Settings {
  host: string;
  port: number;
  /** Null runs the server without the routes that need a database. */
  databaseUrl: string | null;
  /** Addresses and CIDR ranges whose X-Forwarded-For header is used. */
  trustedProxies: string[];
  budgetSecret: string | null;
  speedBytesPerHour: number;
  logLevel: (typeof LOG_LEVELS)[number];
  whois: WhoisSettings;
  billing: BillingSettings;
}

function isProxyRange(text: string): boolean {
  const [address = '', prefixLength] = text.split('/');
  if (isIP(address) === 0) return false;
  return prefixLength === undefined || (ipaddr.isValidCIDR(text) && Number(prefixLength) > 0);
}

const variablesSchema = v.object({
  HOST: v.optional(
    v.pipe(v.string(), v.regex(/^[\w.:%-]+$/, 'must be an IP address or a host name')),
    '127.0.0.1',
  ),
  PORT: createIntegerSchema({ min: 0, max: 65535, defaultValue: 8787 }),
  DATABASE_URL: v.optional(
    v.pipe(v.string(), v.regex(/^postgres(ql)?:\/\//, 'must start with postgresql://')),
  ),
  TRUSTED_PROXIES: v.optional(
    v.pipe(
      v.string(),
      v.transform((list) => list.split(',').map((range) => range.trim())),
      v.everyItem(isProxyRange, 'must list IP addresses or CIDR ranges, separated by commas'),
    ),
  ),
  BUDGET_SECRET: v.optional(
    v.pipe(
      v.string(),
      v.minLength(MIN_SECRET_LENGTH, `must have at least ${MIN_SECRET_LENGTH} characters`),
    ),
  ),
  // The default admits 500 cellular runs an hour from one carrier NAT address.
  SPEED_MEGABYTES_PER_HOUR: createIntegerSchema({ min: 1, max: 1e9, defaultValue: 50_000 }),
  LOG_LEVEL: v.optional(v.picklist(LOG_LEVELS, `must be one of ${LOG_LEVELS.join(', ')}`), 'info'),
});

/** Throws a `SettingsError` that names each invalid variable. */
export function parseSettings(environment: Environment): Settings {
  const variables = parseEnvironment(variablesSchema, environment);
  return {
    host: variables.HOST,
    port: variables.PORT,
    databaseUrl: variables.DATABASE_URL ?? null,
    trustedProxies: variables.TRUSTED_PROXIES ?? [],
    budgetSecret: variables.BUDGET_SECRET ?? null,
    speedBytesPerHour: variables.SPEED_MEGABYTES_PER_HOUR * 1e6,
    logLevel: variables.LOG_LEVEL,
    whois: parseWhoisSettings(environment),
    billing: parseBillingSettings(environment),
  };
}
