import type { Change, EndedRun } from '../../runs/tool';
import type { WhoisRecord } from '../../wire/whois';
import { formatDay } from './details';
import { getRecord, type WhoisResult } from './result';
import { explainStatuses } from './statuses';

/** A value that is missing on one side is no change: a referral may have failed in that run. */
function compareValues(label: string, before: string | null, after: string | null): Change[] {
  if (before === null || after === null || before.toLowerCase() === after.toLowerCase()) return [];
  return [{ kind: 'changed', text: `${label} changed from ${before} to ${after}` }];
}

function compareLists(label: string, before: string[], after: string[]): Change[] {
  const addedItems = after.filter((item) => !before.includes(item));
  const removedItems = before.filter((item) => !after.includes(item));
  return [
    ...addedItems.map((item): Change => ({ kind: 'added', text: `${label} added: ${item}` })),
    ...removedItems.map((item): Change => ({ kind: 'removed', text: `${label} removed: ${item}` })),
  ];
}

function listStatusTitles(record: WhoisRecord): string[] {
  return explainStatuses(record.statuses).map(({ title }) => title);
}

function compareRecords(before: WhoisRecord, after: WhoisRecord): Change[] {
  const ownerChanges = compareValues('Owner', before.owner, after.owner);
  if (before.kind === 'network' || after.kind === 'network') return ownerChanges;
  return [
    ...ownerChanges,
    ...compareValues('Registrar', before.registrar, after.registrar),
    ...compareValues('Expiry date', formatDay(before.expiresOn), formatDay(after.expiresOn)),
    ...compareLists('Name server', before.nameServers, after.nameServers),
    ...compareLists('Status', listStatusTitles(before), listStatusTitles(after)),
  ];
}

export function compareWhoisRuns(
  previous: EndedRun<WhoisResult>,
  current: EndedRun<WhoisResult>,
): Change[] | null {
  if (previous.result.answer === null || current.result.answer === null) return null;
  const before = getRecord(previous.result);
  const after = getRecord(current.result);
  if (before && after) return compareRecords(before, after);
  if (after) return [{ kind: 'added', text: 'Now registered' }];
  return before ? [{ kind: 'removed', text: 'No longer registered' }] : [];
}
