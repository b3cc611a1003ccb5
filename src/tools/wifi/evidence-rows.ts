import { formatMs, formatPercent } from '../../text/numbers';
import {
  hasAnswers,
  type Evidence,
  type Link,
  type LossCounts,
  type Part,
  type Point,
  type PointName,
} from './result';
import { listDelayFindings, POOR_DELAY_MS } from './verdict/delay';
import { isRateLimited } from './verdict/loss';
import { getLossRatio } from './verdict/loss-statistics';

/** What was measured at the far end of one part, for the screen and the shared report. */
export interface EvidenceRow {
  part: Part;
  title: string;
  ip: string | null;
  facts: string[];
}

function describeLoss(counts: LossCounts): string {
  const { sentCount, lostCount } = counts;
  if (lostCount === 0) return `None of ${sentCount} tries lost`;
  return `${lostCount} of ${sentCount} tries lost (${formatPercent(getLossRatio(counts) * 100)})`;
}

function describeRoundTrips({ idleMs, downloadMs, uploadMs }: Point): string {
  const loadedTimesMs = [downloadMs, uploadMs].filter((timeMs) => timeMs !== null);
  const idleText = `Answers in ${formatMs(idleMs)}`;
  if (loadedTimesMs.length === 0) return idleText;
  return `${idleText}, or ${formatMs(Math.max(...loadedTimesMs))} when busy`;
}

function listPointFacts(evidence: Evidence, pointName: PointName, point: Point): string[] {
  if (point.idleMs === null) return ['No answer'];
  if (hasAnswers(point) && !isRateLimited(evidence, pointName)) {
    return [describeRoundTrips(point), describeLoss(point)];
  }
  const handshakes = pointName === 'router' ? evidence.routerHandshakes : null;
  return [
    describeRoundTrips(point),
    ...(handshakes && hasAnswers(handshakes) ? [describeLoss(handshakes)] : []),
    'Limits its own ping replies, which is harmless',
  ];
}

function listDnsFacts(dns: NonNullable<Evidence['dns']>): string[] {
  const { sentCount, lostCount, medianMs } = dns;
  if (medianMs === null) return [`All ${sentCount} lookups failed`];
  return [
    `Finds a new name in ${formatMs(medianMs)}`,
    ...(lostCount > 0 ? [`${lostCount} of ${sentCount} lookups failed`] : []),
  ];
}

export function listEvidenceRows(evidence: Evidence): EvidenceRow[] {
  function listPointRows(part: Link, pointName: PointName, title: string): EvidenceRow[] {
    const point = evidence[pointName];
    if (point === null) return [];
    const facts = listPointFacts(evidence, pointName, point);
    if (listDelayFindings(evidence).some(({ kind }) => kind === `${part}-delay`)) {
      facts.push(`A good link here adds under ${POOR_DELAY_MS[part]} ms`);
    }
    return [{ part, title, ip: point.ip, facts }];
  }

  const { internet, backendIp, dns } = evidence;
  const internetTitle = internet?.ip === backendIp ? 'Our test server' : 'Furthest router reached';
  const dnsRows: EvidenceRow[] = dns
    ? [{ part: 'dns', title: 'Your DNS server', ip: null, facts: listDnsFacts(dns) }]
    : [];
  return [
    ...listPointRows('wifi', 'router', 'Your router'),
    ...listPointRows('provider', 'provider', 'Your provider’s first router'),
    ...listPointRows('internet', 'internet', internetTitle),
    ...dnsRows,
  ];
}
