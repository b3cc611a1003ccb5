import * as v from 'valibot';
import { DNS_OUTCOMES } from '../../net/dns/outcome';
import type { DnsParams } from './input';
import { QUERY_TYPES } from './query-types';

/** The `status` of an empty answer from a system resolver that hides the response code. */
export const AMBIGUOUS_STATUS = 'NOERROR or NXDOMAIN';

const recordSchema = v.object({
  name: v.string(),
  type: v.string(),
  /** In seconds. */
  ttl: v.number(),
  value: v.string(),
  /** The address or host name inside `value`, if it has one. */
  host: v.nullable(v.string()),
});

const querySchema = v.object({
  type: v.picklist(QUERY_TYPES),
  outcome: v.picklist(DNS_OUTCOMES),
  /** The response code, such as "NOERROR". Null, like the next three, without a response. */
  status: v.nullable(v.string()),
  server: v.nullable(v.string()),
  protocol: v.nullable(v.picklist(['UDP', 'TCP'])),
  elapsedMs: v.nullable(v.number()),
  flags: v.array(v.string()),
  /** The whole answer section, aliases included. */
  records: v.array(recordSchema),
  /** Records that were malformed or beyond the size limits. */
  omittedRecordCount: v.number(),
});

export const resultSchema = v.object({
  name: v.string(),
  types: v.array(v.picklist(QUERY_TYPES)),
  serverLabel: v.string(),
  /** The queries that have ended, in the order of `types`. */
  queries: v.array(querySchema),
});

export type ResultRecord = v.InferOutput<typeof recordSchema>;
export type QueryResult = v.InferOutput<typeof querySchema>;
export type DnsResult = v.InferOutput<typeof resultSchema>;

export function createResult({ name, types, serverLabel }: DnsParams): DnsResult {
  return { name, types, serverLabel, queries: [] };
}

export function reduceEvents(result: DnsResult, endedQueries: QueryResult[]): DnsResult {
  const queries = [...result.queries, ...endedQueries].sort(
    (first, second) => result.types.indexOf(first.type) - result.types.indexOf(second.type),
  );
  return { ...result, queries };
}

/** Identifies a record regardless of its TTL and of letter case, which only matters in TXT data. */
export function getRecordKey({ name, type, value }: ResultRecord): string {
  return `${name.toLowerCase()} ${type} ${type === 'TXT' ? value : value.toLowerCase()}`;
}

/** Lists each record once: an alias is repeated in the answer to every type. */
export function listUniqueRecords(queries: readonly QueryResult[]): ResultRecord[] {
  const records = queries.flatMap((query) => query.records);
  return [...new Map(records.map((record) => [getRecordKey(record), record])).values()];
}

/** Whether the server said what exists, as opposed to failing or declining to. */
export function isConclusive({ outcome }: QueryResult): boolean {
  return outcome === 'answered' || outcome === 'name-not-found';
}

/** The types for which the name exists but has no records. */
export function listEmptyTypes({ queries }: DnsResult): string[] {
  return queries
    .filter((query) => query.outcome === 'answered' && query.omittedRecordCount === 0)
    .filter((query) => !query.records.some((record) => record.type === query.type))
    .map((query) => query.type);
}

export function countOmittedRecords({ queries }: DnsResult): number {
  return queries.reduce((total, query) => total + query.omittedRecordCount, 0);
}

/** The queries run in parallel, so the look-up takes as long as the slowest one. */
export function getElapsedMs({ queries }: DnsResult): number | null {
  const times = queries.flatMap((query) => query.elapsedMs ?? []);
  return times.length === 0 ? null : Math.max(...times);
}
