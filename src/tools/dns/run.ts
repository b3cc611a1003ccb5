import { queryDns } from '../../net/dns/client';
import { DNS_FAILURES, type DnsOutcome } from '../../net/dns/outcome';
import { resolveNamedServer } from '../../net/dns/server-choice';
import { hasProbeErrorCode, type ProbeErrorCode } from '../../ports/probe-error';
import { RunFailure } from '../../runs/run-failure';
import type { RunContext } from '../../runs/tool';
import type { DnsParams } from './input';
import { createQueryResult, createUnansweredQueryResult } from './query-result';
import type { QueryType } from './query-types';
import type { QueryResult } from './result';

/** Faults of the server, which can affect one type alone. Any other error ends the whole run. */
const NO_RESPONSE_CODES: ProbeErrorCode[] = [
  'timeout',
  'resolver-failed',
  'connection-refused',
  'connection-reset',
];

/** When no type was answered, the first of these that any type got explains the failure. */
const FAILURE_PRECEDENCE = ['name-not-found', 'refused', 'referral', 'server-error'] as const;

export async function runDns(params: DnsParams, context: RunContext<QueryResult>): Promise<void> {
  const { probes, signal, emit } = context;
  const server = params.server && (await resolveNamedServer(probes, params.server, signal));
  if (params.server && !server) throw new RunFailure(...DNS_FAILURES['server-not-found']);

  async function runQuery(type: QueryType): Promise<DnsOutcome> {
    const query = await queryDns(probes, params.name, type, { server, signal }).then(
      (response) => createQueryResult(type, response),
      (error: unknown) => {
        if (signal.aborted || !hasProbeErrorCode(error, ...NO_RESPONSE_CODES)) throw error;
        return createUnansweredQueryResult(type);
      },
    );
    emit(query);
    return query.outcome;
  }

  const outcomes = await Promise.all(params.types.map(runQuery));
  if (outcomes.includes('answered')) return;
  const failureKind = FAILURE_PRECEDENCE.find((kind) => outcomes.includes(kind)) ?? 'no-response';
  throw new RunFailure(...DNS_FAILURES[failureKind]);
}
