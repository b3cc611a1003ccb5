import type { DnsResponse } from '../../net/dns/client';
import type { DnsRecord } from '../../net/dns/message';
import { formatName, ROOT_NAME } from '../../net/dns/name';
import { classifyResponse } from '../../net/dns/outcome';
import { formatRecordData, joinTxtStrings } from '../../net/dns/record-data';
import { getTypeName } from '../../net/dns/record-types';
import type { QueryType } from './query-types';
import { AMBIGUOUS_STATUS, type QueryResult, type ResultRecord } from './result';

/** These bound what one answer adds to History, since name compression multiplies its size. */
export const MAX_RECORDS_PER_QUERY = 300;
export const MAX_CHARACTERS_PER_QUERY = 40_000;

function findHost(record: DnsRecord): string | null {
  if ('ip' in record) return record.ip;
  if (record.type === 'SOA') return formatName(record.primaryServer);
  return 'target' in record && record.target !== ROOT_NAME ? formatName(record.target) : null;
}

function convertRecord(record: DnsRecord): ResultRecord {
  return {
    name: formatName(record.name),
    type: getTypeName(record.typeCode),
    ttl: record.ttl,
    value:
      record.type === 'TXT' ? joinTxtStrings(record.strings) : formatRecordData(record, formatName),
    host: findHost(record),
  };
}

/** Aliases have no priority, so they stay in front, in the order of their chain. */
function getPriority(record: DnsRecord): number {
  return 'priority' in record ? record.priority : -1;
}

function convertAnswers(answers: readonly DnsRecord[]): ResultRecord[] {
  const sortedAnswers = [...answers].sort(
    (first, second) => getPriority(first) - getPriority(second),
  );
  const records: ResultRecord[] = [];
  let characterCount = 0;
  for (const answer of sortedAnswers.slice(0, MAX_RECORDS_PER_QUERY)) {
    const record = convertRecord(answer);
    characterCount += record.name.length + record.value.length;
    if (characterCount > MAX_CHARACTERS_PER_QUERY) break;
    records.push(record);
  }
  return records;
}

/** iOS reports a missing name and a missing record alike: no error, no records and no server. */
function getStatus({ message, server }: DnsResponse): string {
  const isEmpty = message.answers.length === 0 && message.authorities.length === 0;
  return message.rcode === 'NOERROR' && isEmpty && server === null
    ? AMBIGUOUS_STATUS
    : message.rcode;
}

export function createQueryResult(type: QueryType, response: DnsResponse): QueryResult {
  const { message, server, protocol, elapsedMs } = response;
  const records = convertAnswers(message.answers);
  return {
    type,
    outcome: classifyResponse(message),
    status: getStatus(response),
    server,
    protocol,
    elapsedMs,
    flags: message.flags,
    records,
    omittedRecordCount: message.malformedRecordCount + message.answers.length - records.length,
  };
}

export function createUnansweredQueryResult(type: QueryType): QueryResult {
  return {
    type,
    outcome: 'no-response',
    status: null,
    server: null,
    protocol: null,
    elapsedMs: null,
    flags: [],
    records: [],
    omittedRecordCount: 0,
  };
}
