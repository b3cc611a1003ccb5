import * as v from 'valibot';
import type { WhoisResponse } from '../../../../src/wire/whois';
import { catchRegistryError, type LookupContext } from '../lookup-context';
import { createFailure, createReply, mergeReferral } from '../responses';
import type { Subject } from '../subject';
import { fetchUrl, type HttpReply } from '../transport/http';
import { bootstrapSchema, findRdapUrl, joinUrl, type Bootstrap } from './bootstrap';
import { parseBoundedJson } from './json';
import { parseRdap } from './parse-rdap';

interface ServerResult {
  response: WhoisResponse;
  referral?: string | null;
}

function parseRetryAfter({ headers }: HttpReply): number | null {
  const seconds = headers['retry-after'] ?? '';
  return /^\d{1,5}$/.test(seconds) ? Number(seconds) : null;
}

function interpretReply(reply: HttpReply | null, subject: Subject): ServerResult {
  if (reply === null) return { response: createFailure('unreachable') };
  const json = parseBoundedJson(reply.text);
  const parsed = parseRdap(json);
  const status = parsed.outcome === 'error' ? parsed.errorCode : reply.status;
  const text = json === null ? reply.text : JSON.stringify(json, null, 2);
  const answer = { subject: subject.name, replies: [createReply('rdap', reply.url.host, text)] };

  if (status === 404) return { response: { outcome: 'not-registered', ...answer } };
  if (status === 429) return { response: createFailure('rate-limited', parseRetryAfter(reply)) };
  const expectedName = subject.type === 'domain' ? subject.name : null;
  if (status !== 200 || parsed.outcome !== 'registered' || parsed.domainName !== expectedName) {
    return { response: createFailure('unreachable') };
  }
  return {
    response: { outcome: 'registered', record: parsed.record, ...answer },
    referral: parsed.referral,
  };
}

function fetchReply(
  context: LookupContext,
  url: URL,
  options: { isConfigured: boolean },
): Promise<HttpReply | null> {
  return catchRegistryError(context, fetchUrl(context.transport, url, options));
}

/** Returns null when the file cannot be fetched or is malformed. */
export async function fetchBootstrap(
  context: LookupContext,
  fileName: string,
): Promise<Bootstrap | null> {
  const url = joinUrl(context.settings.bootstrapUrl, fileName);
  const reply = await fetchReply(context, url, { isConfigured: true });
  const bootstrap = v.safeParse(bootstrapSchema, parseBoundedJson(reply?.text ?? ''));
  if (bootstrap.success) return bootstrap.output;
  context.log.warn(`No valid ${fileName} at RDAP_BOOTSTRAP_URL`);
  return null;
}

/** Asks the RDAP service that `bootstrap` lists for `subject`, and then the registrar's. */
export async function queryRdap(
  context: LookupContext,
  bootstrap: Bootstrap,
  subject: Subject,
): Promise<WhoisResponse> {
  const url = findRdapUrl(bootstrap, subject);
  if (url === null) return createFailure('no-registry');
  // A configured mirror may serve the records as well as the bootstrap files.
  const isConfigured = url.origin === new URL(context.settings.bootstrapUrl).origin;
  const registryReply = await fetchReply(context, url, { isConfigured });
  const { response, referral } = interpretReply(registryReply, subject);
  if (!referral || !URL.canParse(referral) || referral.toLowerCase() === url.href.toLowerCase()) {
    return response;
  }
  const registrarReply = await fetchReply(context, new URL(referral), { isConfigured: false });
  return mergeReferral(response, interpretReply(registrarReply, subject).response);
}
