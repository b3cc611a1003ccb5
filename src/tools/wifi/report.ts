import { convertIpToBytes, getIpFamily, getIpRange } from '../../net/address';
import type { RunStatus } from '../../runs/run-status';
import type { Summary, Table } from '../../runs/tool';
import { formatFields } from '../../text/strings';
import { formatMbps } from '../speed/report';
import { listEvidenceRows, type EvidenceRow } from './evidence-rows';
import { PARTS, type Phase, type Verdict, type WifiResult } from './result';
import { describeVerdict, getPartLabel, listNotes, STATUS_RATINGS } from './wording';

const PHASE_TEXTS: Record<Phase, string> = {
  path: 'Finding the way to the internet',
  idle: 'Measuring each link',
  download: 'Measuring again during a download',
  upload: 'Measuring again during an upload',
  done: 'Finished',
};

export function summarizeWifiResult(result: WifiResult, status: RunStatus): Summary {
  if (result.verdict) {
    const { sentence, tone } = describeVerdict(result.verdict, result);
    return { text: sentence, tone };
  }
  const text =
    status === 'running' ? PHASE_TEXTS[result.phase] : 'Ended before there was an answer';
  return { text, tone: 'neutral' };
}

/**
 * Keeps a private IPv4 address, and only the provider's prefix of any other. A hop can be the
 * user's own modem, and even a local IPv6 address can contain a MAC (EUI-64).
 */
export function maskAddress(ip: string): string {
  if (getIpFamily(ip) === 6) {
    const [first, second] = ip.split(':');
    return `${first}:${second || '0'}:x:x:x:x:x:x`;
  }
  return getIpRange(ip) === 'private' ? ip : `${convertIpToBytes(ip).slice(0, 2).join('.')}.x.x`;
}

/** One "Part: status" line for each part. The picture's spoken summary uses them too. */
export function listStatusLines(verdict: Verdict, result: WifiResult): string[] {
  return PARTS.map(
    (part) => `${getPartLabel(part, result)}: ${STATUS_RATINGS[verdict.statuses[part]].label}`,
  );
}

function formatEvidenceRow({ title, ip, facts }: EvidenceRow): string {
  return `${title}${ip === null ? '' : ` (${maskAddress(ip)})`}: ${facts.join('. ')}.`;
}

export function formatWifiText(result: WifiResult): string {
  const { verdict, downloadMbps, uploadMbps } = result;
  const paragraphs = [
    verdict && `Try this: ${describeVerdict(verdict, result).advice}`,
    verdict && listStatusLines(verdict, result).join('\n'),
    listEvidenceRows(result).map(formatEvidenceRow).join('\n'),
    formatFields([
      ['Rough download', downloadMbps === null ? null : formatMbps(downloadMbps)],
      ['Rough upload', uploadMbps === null ? null : formatMbps(uploadMbps)],
    ]),
    listNotes(verdict, result).join('\n'),
  ];
  return paragraphs.filter(Boolean).join('\n\n');
}

export function createEvidenceTable(result: WifiResult): Table {
  return {
    columns: ['Measured', 'Address', 'Evidence'],
    rows: listEvidenceRows(result).map(({ title, ip, facts }) => [
      title,
      ip && maskAddress(ip),
      facts.join('. '),
    ]),
  };
}
