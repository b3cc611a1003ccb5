import { ProbeError } from '../../ports/probe-error';
import type { Cancellable, ProbePrimitives } from '../../ports/probe-primitives';
import { decodeMessage, type DnsMessage, type DnsRecord } from './message';
import { isSameName } from './name';
import { RECORD_TYPE_CODES, type RecordType } from './record-types';
import { queryServer, type DnsServer, type DnsTransport } from './server-query';

/** Long enough for a resolver with an empty cache to walk a slow delegation chain. */
export const DNS_TIMEOUT_MS = 5000;
/** Resolvers give up on alias chains of about this length. It also ends an alias loop. */
const MAX_ALIAS_COUNT = 16;

export type DnsProbes = DnsTransport & Pick<ProbePrimitives, 'querySystemDns'>;

export interface DnsOptions extends Cancellable {
  /** Defaults to the system's resolver, which honors Private DNS and VPNs. */
  server?: DnsServer | null;
  timeoutMs?: number;
}

export interface DnsResponse {
  message: DnsMessage;
  /** The address that answered; null where the OS does not say. */
  server: string | null;
  /** Null for the system's resolver. */
  protocol: 'UDP' | 'TCP' | null;
  elapsedMs: number;
}

/**
 * Asks for exactly `name`, with no search suffix. Any response code is a result; getting no
 * response rejects with a ProbeError.
 */
export async function queryDns(
  probes: DnsProbes,
  name: string,
  type: RecordType,
  { server, timeoutMs = DNS_TIMEOUT_MS, signal }: DnsOptions = {},
): Promise<DnsResponse> {
  const request = { name, recordType: RECORD_TYPE_CODES[type], timeoutMs, signal };
  const response = server
    ? await queryServer(probes, server, request)
    : { ...(await probes.querySystemDns(request)), protocol: null };
  const message = decodeMessage(response.message);
  if (message === null) {
    throw new ProbeError('resolver-failed', `Malformed response for name=${name} type=${type}`);
  }
  return { ...response, message };
}

function filterAnswers<Type extends DnsRecord['type']>(
  message: DnsMessage,
  name: string,
  type: Type,
): Extract<DnsRecord, { type: Type }>[] {
  return message.answers.filter(
    (record): record is Extract<DnsRecord, { type: Type }> =>
      record.type === type && isSameName(record.name, name),
  );
}

/** Returns the answers of `type` for `name`, following its aliases. Other owners are ignored. */
export function listAnswers<Type extends DnsRecord['type']>(
  message: DnsMessage,
  name: string,
  type: Type,
): Extract<DnsRecord, { type: Type }>[] {
  let owner: string | undefined = name;
  for (let aliasCount = 0; owner !== undefined && aliasCount <= MAX_ALIAS_COUNT; aliasCount += 1) {
    const records = filterAnswers(message, owner, type);
    if (records.length > 0) return records;
    owner = filterAnswers(message, owner, 'CNAME')[0]?.target;
  }
  return [];
}
