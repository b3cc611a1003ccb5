import { isSameName } from '../../net/dns/name';
import type { Change, EndedRun } from '../../runs/tool';
import { sanitizeLine } from '../../text/strings';
import {
  getRecordKey,
  isConclusive,
  listUniqueRecords,
  type DnsResult,
  type QueryResult,
  type ResultRecord,
} from './result';

/** Keeps a changed DKIM key to a few lines. The result itself shows the whole value. */
const MAX_VALUE_LENGTH = 120;
const KIND_LABELS = { added: 'Added', removed: 'Removed' };

function isComplete(query: QueryResult): boolean {
  return isConclusive(query) && query.omittedRecordCount === 0;
}

/** A type that only one run asked, or got a complete answer to, says nothing about change. */
function listComparableQueries(result: DnsResult, otherResult: DnsResult): QueryResult[] {
  const otherTypes = otherResult.queries.filter(isComplete).map((query) => query.type);
  return result.queries.filter((query) => isComplete(query) && otherTypes.includes(query.type));
}

function subtractRecords(records: ResultRecord[], otherRecords: ResultRecord[]): ResultRecord[] {
  const otherKeys = new Set(otherRecords.map(getRecordKey));
  return records.filter((record) => !otherKeys.has(getRecordKey(record)));
}

function describeRecord({ name, type, value }: ResultRecord, queriedName: string): string {
  const owner = isSameName(name, queriedName) ? '' : ` (for ${name})`;
  return `${type} ${sanitizeLine(value, MAX_VALUE_LENGTH)}${owner}`;
}

/** Ignores TTLs, record order and the letter case of names. */
export function compareRuns(
  { result: previous }: EndedRun<DnsResult>,
  { result: current, status }: EndedRun<DnsResult>,
): Change[] | null {
  const currentQueries = listComparableQueries(current, previous);
  const isInterrupted = status === 'cancelled' || status === 'partial';
  if (currentQueries.length === 0 || isInterrupted) return null;

  const previousRecords = listUniqueRecords(listComparableQueries(previous, current));
  const currentRecords = listUniqueRecords(currentQueries);
  const listChanges = (kind: keyof typeof KIND_LABELS, records: ResultRecord[]): Change[] =>
    records.map((record) => ({
      kind,
      text: `${KIND_LABELS[kind]}: ${describeRecord(record, current.name)}`,
    }));
  const changes = [
    ...listChanges('added', subtractRecords(currentRecords, previousRecords)),
    ...listChanges('removed', subtractRecords(previousRecords, currentRecords)),
  ];
  if (changes.length === 0 || previous.serverLabel === current.serverLabel) return changes;
  const text = `DNS server: ${current.serverLabel}, last time ${previous.serverLabel}`;
  return [{ kind: 'changed', text }, ...changes];
}
