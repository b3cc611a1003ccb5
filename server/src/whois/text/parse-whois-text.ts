import { isIP } from 'node:net';
import type { DomainRecord, NetworkRecord, WhoisRecord } from '../../../../src/wire/whois';
import { parseHostName } from '../values';
import { findHostNames, readDomainName, readDomainRecord } from './domain-record';
import { findValue, readFields, selectValues, splitLines } from './fields';
import { readNetworkRecord } from './network-record';
import { findNotice, isUnregisteredStatus, type NoticeKind } from './notices';

/** A comment in which the server repeats the query: "% WHOIS name" or "%% [...] >> name". */
const QUERY_ECHO = /^%+ (?:WHOIS|.*>>) (\S+)$/m;

export type TextOutcome = 'registered' | 'unrecognized' | NoticeKind;

export interface ParsedText<Parsed extends WhoisRecord = WhoisRecord> {
  outcome: TextOutcome;
  /** Meaningful only when `outcome` is `registered`. */
  record: Parsed;
  /** The host of another port 43 server that the reply points to. */
  referral: string | null;
}

export interface ParsedDomainText extends ParsedText<DomainRecord> {
  /** The domain that the reply says it is about. */
  domainName: string | null;
}

/** Accepts "host", "host:43" and "whois://host". Other schemes and ports are not port 43 WHOIS. */
function parseReferral(value: string): string | null {
  const host = value.replace(/^whois:\/\/|(:43)?\/?$/gi, '');
  return isIP(host) === 4 ? host : parseHostName(host);
}

function classifyDomainReply(
  record: DomainRecord,
  hasDomainField: boolean,
  noticeKind: NoticeKind | undefined,
): TextOutcome {
  // The terms of use after a full record can read like a notice, so the record comes first.
  if (record.createdOn ?? record.expiresOn ?? record.nameServers[0]) return 'registered';
  if (record.statuses.some(isUnregisteredStatus)) return 'not-registered';
  if (noticeKind) return noticeKind;
  const hasDetails = Boolean(record.registrar ?? record.owner ?? record.statuses[0]);
  return hasDomainField && hasDetails ? 'registered' : 'unrecognized';
}

export function parseDomainText(text: string): ParsedDomainText {
  const lines = splitLines(text);
  const fields = readFields(lines);
  const record = readDomainRecord(fields);
  const notice = findNotice(lines);
  const labeledName = readDomainName(fields);
  const hasDomainField = selectValues(fields, 'domain').length > 0;
  const outcome = classifyDomainReply(record, hasDomainField, notice?.kind);
  const noticeLine = outcome === 'not-registered' ? notice?.line : undefined;
  const echoedQuery = QUERY_ECHO.exec(lines.join('\n'))?.[1];
  return {
    outcome,
    record,
    referral: findValue(fields, 'referral', parseReferral),
    domainName: labeledName ?? findHostNames(echoedQuery ?? noticeLine ?? '')[0] ?? null,
  };
}

export function parseNetworkText(text: string): ParsedText<NetworkRecord> {
  const lines = splitLines(text);
  const fields = readFields(lines);
  const record = readNetworkRecord(fields, lines);
  return {
    outcome: record.range === null ? (findNotice(lines)?.kind ?? 'unrecognized') : 'registered',
    record,
    referral: findValue(fields, 'referral', parseReferral),
  };
}
