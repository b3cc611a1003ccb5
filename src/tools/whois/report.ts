import { decodeName, formatHostBothWays } from '../../net/host';
import type { Summary } from '../../runs/tool';
import { formatCount } from '../../text/numbers';
import { formatFields } from '../../text/strings';
import type { Tone } from '../../text/tone';
import type { DomainRecord, WhoisRecord, WhoisReply } from '../../wire/whois';
import { listDetails } from './details';
import { getRecord, type WhoisResult } from './result';
import { explainStatuses } from './statuses';

/** Registrars send their first renewal notice about a month ahead. */
const EXPIRY_WARNING_DAYS = 30;

export function rateExpiry(daysLeft: number): { tone: Tone; label: string } {
  if (daysLeft < 0) return { tone: 'bad', label: 'Expired' };
  if (daysLeft <= EXPIRY_WARNING_DAYS) return { tone: 'warning', label: 'Renew soon' };
  return { tone: 'good', label: 'In date' };
}

function describeExpiry(daysLeft: number): string {
  if (daysLeft < 0) return `expired ${formatCount(-daysLeft, 'day')} ago`;
  return `is registered, expires ${daysLeft === 0 ? 'today' : `in ${formatCount(daysLeft, 'day')}`}`;
}

function summarizeDomain(name: string, record: DomainRecord, daysLeft: number | null): Summary {
  const [worstStatus] = explainStatuses(record.statuses);
  const hasExpired = daysLeft !== null && daysLeft < 0;
  if (worstStatus?.tone === 'bad' && !hasExpired) {
    return { text: `${name} is ${worstStatus.title.toLowerCase()}`, tone: 'bad' };
  }
  if (daysLeft === null) {
    return { text: `${name} is registered, with no published expiry date`, tone: 'neutral' };
  }
  return { text: `${name} ${describeExpiry(daysLeft)}`, tone: rateExpiry(daysLeft).tone };
}

export function summarizeWhois(result: WhoisResult): Summary {
  const name = decodeName(result.answer?.subject ?? '');
  const record = getRecord(result);
  if (record === null) return { text: `${name} is not registered`, tone: 'neutral' };
  if (record.kind === 'domain') return summarizeDomain(name, record, result.daysLeft);
  const holder = record.owner ?? record.networkName ?? 'an unnamed network';
  return { text: `${name} belongs to ${holder}`, tone: 'neutral' };
}

export function describeReplySource({ protocol, server }: WhoisReply): string {
  return `From ${server} (${protocol.toUpperCase()})`;
}

function formatRecord(subject: string, record: WhoisRecord): string {
  const details = listDetails(record).map(({ label, value }): [string, string] => [label, value]);
  if (record.kind === 'network') return formatFields([['Address', subject], ...details]);
  const statusTitles = explainStatuses(record.statuses).map(({ title }) => title);
  return formatFields([
    ['Domain', formatHostBothWays(subject)],
    ...details,
    ['Name servers', record.nameServers.join(', ')],
    ['Status', statusTitles.join(', ')],
  ]);
}

export function formatWhoisText({ answer }: WhoisResult): string {
  if (answer === null) return '';
  const rawTexts = answer.replies.map((reply) => `${describeReplySource(reply)}:\n${reply.text}`);
  const recordTexts =
    answer.outcome === 'registered' ? [formatRecord(answer.subject, answer.record)] : [];
  return [...recordTexts, ...rawTexts].join('\n\n');
}
