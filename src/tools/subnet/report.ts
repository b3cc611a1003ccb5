import type { Summary, Table } from '../../runs/tool';
import { formatFields } from '../../text/strings';
import { RANGE_KIND_LABELS } from './range-kind';
import type { SubnetRange, SubnetResult, SubnetSplit } from './result';

/** Longer counts occur only in IPv6, where each is a power of two. */
const MAX_READABLE_DIGITS = 10;
const SUPERSCRIPT_DIGITS = '⁰¹²³⁴⁵⁶⁷⁸⁹';

/** Hermes's `Intl.NumberFormat` does not take a BigInt. */
function groupDigits(count: string): string {
  return count.replace(/\B(?=(\d{3})+$)/g, ',');
}

function formatLargeCount(count: string, singular: string): string {
  const noun = count === '1' ? singular : `${singular}s`;
  if (count.length <= MAX_READABLE_DIGITS) return `${groupDigits(count)} ${noun}`;
  const exponent = String(BigInt(count).toString(2).length - 1);
  return `2${exponent.replace(/\d/g, (digit) => SUPERSCRIPT_DIGITS.charAt(Number(digit)))} ${noun}`;
}

export function formatRangeCidr({ networkIp, prefixLength }: SubnetRange): string {
  return `${networkIp}/${prefixLength}`;
}

export function formatHostRange({ firstHostIp, lastHostIp }: SubnetRange): string {
  return firstHostIp === lastHostIp ? firstHostIp : `${firstHostIp} – ${lastHostIp}`;
}

function formatSplitSize({ subnetCount, subnets }: SubnetSplit): string {
  const hostsText = formatLargeCount(subnets[0]?.hostCount ?? '0', 'host');
  return `${formatLargeCount(subnetCount, 'subnet')} of ${hostsText}`;
}

export function describeSplit(split: SubnetSplit): string {
  const listedCount = split.subnets.length;
  const limitText = String(listedCount) === split.subnetCount ? '' : `, first ${listedCount} shown`;
  return `${formatSplitSize(split)}${limitText}`;
}

/** The figures for both the screen and the shared text. */
export function listFields(result: SubnetResult): [label: string, value: string][] {
  const broadcastFields: [string, string][] =
    result.broadcastIp === null ? [] : [['Broadcast', result.broadcastIp]];
  return [
    ['Network', result.networkIp],
    ...broadcastFields,
    ['First host', result.firstHostIp],
    ['Last host', result.lastHostIp],
    ['Usable hosts', groupDigits(result.hostCount)],
    ['Mask', result.mask],
    ['Wildcard mask', result.wildcardMask],
  ];
}

export function summarizeResult(result: SubnetResult): Summary {
  const sizeText = result.split
    ? formatSplitSize(result.split)
    : formatLargeCount(result.hostCount, 'usable host');
  return { text: `${sizeText} in ${formatRangeCidr(result)}`, tone: 'neutral' };
}

export function formatText(result: SubnetResult): string {
  const fields = formatFields([
    ...listFields(result),
    ['Kind of range', RANGE_KIND_LABELS[result.rangeKind]],
  ]);
  if (result.split === null) return fields;
  const lines = result.split.subnets.map(
    (range) => `${formatRangeCidr(range)}\t${formatHostRange(range)}`,
  );
  return [fields, '', describeSplit(result.split), ...lines].join('\n');
}

export function toTable(result: SubnetResult): Table {
  return {
    columns: ['Subnet', 'First host', 'Last host', 'Broadcast', 'Usable hosts'],
    rows: (result.split?.subnets ?? [result]).map((range) => [
      formatRangeCidr(range),
      range.firstHostIp,
      range.lastHostIp,
      range.broadcastIp,
      range.hostCount,
    ]),
  };
}
