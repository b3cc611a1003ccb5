import { MAX_REPLY_COUNT, type WhoisResponse } from '../../../../src/wire/whois';
import { catchRegistryError, type LookupContext } from '../lookup-context';
import { createFailure, createReply, mergeReferral } from '../responses';
import { WHOIS_PORT } from '../settings';
import type { Subject } from '../subject';
import { readBoundedBytes, runExchange, type Endpoint } from '../transport/connection';
import { getDialect } from './dialects';
import { parseDomainText, parseNetworkText, type ParsedText } from './parse-whois-text';

/** The root server's answer. `host` is null when it lists no port 43 server. */
export interface RootReferral {
  host: string | null;
}

/** Returns the reply's text, or null when the exchange failed. */
function sendQuery(
  context: LookupContext,
  endpoint: Endpoint,
  name: string,
): Promise<string | null> {
  const { queryPrefix, querySuffix, encoding } = getDialect(endpoint.host);
  const request = runExchange(context.transport, endpoint, async (socket) => {
    socket.write(`${queryPrefix}${name}${querySuffix}\r\n`);
    return new TextDecoder(encoding).decode(await readBoundedBytes(socket));
  });
  return catchRegistryError(context, request);
}

/** Returns what the root server is asked about `subject`: its TLD, or the address itself. */
export function getRootQuery(subject: Subject): string {
  return subject.type === 'domain' ? subject.name.replace(/^.*\./, '') : subject.name;
}

/** Returns null when the root server gave no usable answer. */
export async function fetchRootReferral(
  context: LookupContext,
  subject: Subject,
): Promise<RootReferral | null> {
  const { rootHost: host, rootPort: port } = context.settings;
  const text = await sendQuery(context, { host, port, isConfigured: true }, getRootQuery(subject));
  const parseText = subject.type === 'domain' ? parseDomainText : parseNetworkText;
  const { outcome, referral } = parseText(text ?? '');
  const isUsable = referral !== null || outcome === 'registered' || outcome === 'not-registered';
  return isUsable ? { host: referral } : null;
}

function parseReply(text: string, subject: Subject): ParsedText {
  if (subject.type !== 'domain') return parseNetworkText(text);
  const parsed = parseDomainText(text);
  const isOtherDomain =
    parsed.outcome === 'registered' && (parsed.domainName ?? subject.name) !== subject.name;
  return isOtherDomain ? { ...parsed, outcome: 'unrecognized' } : parsed;
}

async function queryServer(
  context: LookupContext,
  host: string,
  subject: Subject,
): Promise<{ response: WhoisResponse; referral: string | null }> {
  const endpoint = { host, port: WHOIS_PORT, isConfigured: false };
  const text = (await sendQuery(context, endpoint, subject.name)) ?? '';
  const { outcome, record, referral } = parseReply(text, subject);
  const answer = { subject: subject.name, replies: [createReply('whois', host, text)] };
  switch (outcome) {
    case 'registered':
      return { response: { outcome, record, ...answer }, referral };
    case 'not-registered':
      return { response: { outcome, ...answer }, referral: null };
    case 'rate-limited':
      return { response: createFailure('rate-limited'), referral: null };
    case 'unavailable':
    case 'unrecognized':
      return { response: createFailure('unreachable'), referral };
  }
}

/** Asks `registryHost`, and follows its referrals to at most `MAX_REPLY_COUNT` servers in all. */
export async function queryPort43(
  context: LookupContext,
  registryHost: string,
  subject: Subject,
): Promise<WhoisResponse> {
  const visitedHosts = new Set([registryHost]);
  let { response, referral } = await queryServer(context, registryHost, subject);
  while (referral !== null && !visitedHosts.has(referral) && visitedHosts.size < MAX_REPLY_COUNT) {
    visitedHosts.add(referral);
    const referred = await queryServer(context, referral, subject);
    response = mergeReferral(response, referred.response);
    referral = referred.referral;
  }
  return response;
}
