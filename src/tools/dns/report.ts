import { DNS_FAILURES } from '../../net/dns/outcome';
import { formatAnsweringServer } from '../../net/dns/server-choice';
import { formatHostBothWays } from '../../net/host';
import type { Summary, Table } from '../../runs/tool';
import { formatCount, formatMs } from '../../text/numbers';
import { formatFields, formatList } from '../../text/strings';
import {
  AMBIGUOUS_STATUS,
  countOmittedRecords,
  getElapsedMs,
  isConclusive,
  listEmptyTypes,
  listUniqueRecords,
  type DnsResult,
  type QueryResult,
} from './result';

export function describeEmptyTypes(types: readonly string[]): string {
  return `No ${formatList(types).replace(' and ', ' or ')} records`;
}

export function describeServer({ serverLabel, queries }: DnsResult): string {
  const answeringIp = queries.find((query) => query.server !== null)?.server ?? null;
  return formatAnsweringServer(serverLabel, answeringIp);
}

/** The response codes of all queries, each named once. */
export function describeStatus({ queries }: DnsResult): string {
  const statuses = new Set(queries.map((query) => query.status ?? 'No answer'));
  // One NOERROR shows that the name exists.
  if (statuses.has('NOERROR')) statuses.delete(AMBIGUOUS_STATUS);
  return [...statuses].join(', ');
}

export function describeQuery({ status, elapsedMs, protocol, flags }: QueryResult): string {
  if (status === null) return 'No answer';
  return [status, formatMs(elapsedMs), protocol, flags.join(' ')].filter(Boolean).join(' · ');
}

/** Returns the end of an alias chain that leads to a name that does not exist. */
function findMissingAliasTarget({ queries }: DnsResult): string | undefined {
  return queries
    .find((query) => query.outcome === 'name-not-found')
    ?.records.filter((record) => record.type === 'CNAME')
    .at(-1)?.value;
}

export function summarizeResult(result: DnsResult): Summary {
  const missingAliasTarget = findMissingAliasTarget(result);
  if (missingAliasTarget !== undefined) {
    return { text: `An alias for ${missingAliasTarget}, which does not exist`, tone: 'bad' };
  }
  const { outcome } = result.queries.find((query) => query.outcome === 'answered') ??
    result.queries[0] ?? { outcome: 'no-response' };
  if (outcome !== 'answered') {
    const [message] = DNS_FAILURES[outcome];
    return { text: message, tone: 'bad' };
  }

  const recordCount = listUniqueRecords(result.queries).length;
  const foundText = `${formatCount(recordCount, 'record')} found`;
  const failedTypes = result.queries
    .filter((query) => !isConclusive(query))
    .map(({ type }) => type);
  const omittedCount = countOmittedRecords(result);
  if (failedTypes.length > 0) {
    return { text: `${foundText}, but no answer for ${formatList(failedTypes)}`, tone: 'warning' };
  }
  if (omittedCount > 0) {
    return { text: `${foundText}, and ${omittedCount} that cannot be shown`, tone: 'warning' };
  }
  if (recordCount > 0) return { text: foundText, tone: 'good' };
  const emptyText = describeEmptyTypes(listEmptyTypes(result));
  const isNameConfirmed = result.queries.some((query) => query.status === 'NOERROR');
  return {
    text: isNameConfirmed ? `${emptyText} for this name` : `${emptyText}, or no such name`,
    tone: 'neutral',
  };
}

export function formatText(result: DnsResult): string {
  const elapsedMs = getElapsedMs(result);
  const header = formatFields([
    ['Name', formatHostBothWays(result.name)],
    ['Server', describeServer(result)],
    ['Time', elapsedMs === null ? null : formatMs(elapsedMs)],
  ]);
  const records = listUniqueRecords(result.queries)
    .map(({ name, ttl, type, value }) => [name, ttl, type, value].join('\t'))
    .join('\n');
  const queries = formatFields(result.queries.map((query) => [query.type, describeQuery(query)]));
  return [header, records, queries].filter(Boolean).join('\n\n');
}

export function toTable(result: DnsResult): Table {
  return {
    columns: ['Name', 'Type', 'TTL (s)', 'Value'],
    rows: listUniqueRecords(result.queries).map(({ name, type, ttl, value }) => [
      name,
      type,
      ttl,
      value,
    ]),
  };
}
