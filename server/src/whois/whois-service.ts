import * as v from 'valibot';
import {
  WHOIS_LOOKUP_TIMEOUT_MS,
  whoisAnswerSchema,
  type WhoisResponse,
} from '../../../src/wire/whois';
import { HOUR_MS } from '../budgets/budgets';
import type { ServerContext } from '../context';
import { ReadThroughCache } from './cache';
import type { LookupContext } from './lookup-context';
import { BOOTSTRAP_FILE_NAMES, bootstrapSchema, type Bootstrap } from './rdap/bootstrap';
import { fetchBootstrap, queryRdap } from './rdap/query-rdap';
import { createFailure } from './responses';
import { findSubject, type Subject } from './subject';
import {
  fetchRootReferral,
  getRootQuery,
  queryPort43,
  type RootReferral,
} from './text/query-port-43';
import type { RegistryNetwork } from './transport/registry-network';

type Outcome = WhoisResponse['outcome'];

/** Short enough that someone who has just registered or renewed a domain soon sees it. */
const ANSWER_TTL_MS: Partial<Record<Outcome, number>> = {
  registered: 2 * HOUR_MS,
  'not-registered': HOUR_MS / 6,
};
/** IANA's lists of servers change a few times a month. */
const DIRECTORY_TTL_MS = 48 * HOUR_MS;

/** When RDAP and port 43 disagree, the earlier outcome tells the user more. */
const OUTCOME_PRIORITY: Outcome[] = [
  'registered',
  'not-registered',
  'rate-limited',
  'unreachable',
  'no-registry',
];

/** Looks up domains and IP addresses: the cache, then RDAP, then port 43. */
export class WhoisService {
  readonly #context: ServerContext;
  readonly #network: RegistryNetwork;
  readonly #responses: ReadThroughCache<WhoisResponse>;
  readonly #bootstraps: ReadThroughCache<Bootstrap | null>;
  readonly #rootReferrals: ReadThroughCache<RootReferral | null>;

  constructor(context: ServerContext, network: RegistryNetwork) {
    this.#context = context;
    this.#network = network;
    this.#responses = new ReadThroughCache<WhoisResponse>(context, {
      keyPrefix: 'answer',
      schema: whoisAnswerSchema,
      getTtlMs: ({ outcome }) => ANSWER_TTL_MS[outcome] ?? null,
    });
    this.#bootstraps = new ReadThroughCache<Bootstrap | null>(context, {
      keyPrefix: 'bootstrap',
      schema: bootstrapSchema,
      getTtlMs: (bootstrap) => (bootstrap ? DIRECTORY_TTL_MS : null),
    });
    this.#rootReferrals = new ReadThroughCache<RootReferral | null>(context, {
      keyPrefix: 'root',
      schema: v.object({ host: v.string() }),
      getTtlMs: (referral) => (referral?.host ? DIRECTORY_TTL_MS : null),
    });
  }

  /** `query` must have passed `whoisRequestSchema`. */
  async lookUpQuery(query: string): Promise<WhoisResponse> {
    const subject = findSubject(query);
    if (subject === null) return createFailure('public-suffix');
    return this.#responses.getOrLoad(subject.name, () => this.#queryRegistries(subject));
  }

  async #queryRegistries(subject: Subject): Promise<WhoisResponse> {
    const settings = this.#context.settings.whois;
    const transport = {
      network: this.#network,
      requestTimeoutMs: settings.requestTimeoutMs,
      signal: AbortSignal.timeout(WHOIS_LOOKUP_TIMEOUT_MS),
    };
    const lookup: LookupContext = { settings, transport, log: this.#context.log };

    const rdap = await this.#tryRdap(lookup, subject);
    if (rdap.outcome === 'registered' || rdap.outcome === 'not-registered') return rdap;
    const port43 = await this.#tryPort43(lookup, subject);
    return OUTCOME_PRIORITY.indexOf(port43.outcome) < OUTCOME_PRIORITY.indexOf(rdap.outcome)
      ? port43
      : rdap;
  }

  async #tryRdap(lookup: LookupContext, subject: Subject): Promise<WhoisResponse> {
    const fileName = BOOTSTRAP_FILE_NAMES[subject.type];
    const bootstrap = await this.#bootstraps.getOrLoad(fileName, () =>
      fetchBootstrap(lookup, fileName),
    );
    return bootstrap === null
      ? createFailure('unreachable')
      : queryRdap(lookup, bootstrap, subject);
  }

  async #tryPort43(lookup: LookupContext, subject: Subject): Promise<WhoisResponse> {
    const referral = await this.#rootReferrals.getOrLoad(getRootQuery(subject), () =>
      fetchRootReferral(lookup, subject),
    );
    if (referral === null) return createFailure('unreachable');
    if (referral.host === null) return createFailure('no-registry');
    return queryPort43(lookup, referral.host, subject);
  }
}
