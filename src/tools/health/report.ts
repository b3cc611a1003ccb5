import { getIpFamily } from '../../net/address';
import type { RunStatus } from '../../runs/run-status';
import type { Summary, Table } from '../../runs/tool';
import { formatCount } from '../../text/numbers';
import { formatList } from '../../text/strings';
import type { Tone } from '../../text/tone';
import { TOPIC_LABELS } from './findings';
import { isProblem, TOPICS, type Finding, type HealthResult } from './result';

export const TONE_LABELS: Record<Tone, string> = {
  bad: 'Problem',
  warning: 'Warning',
  neutral: 'Note',
  good: 'Passed',
};

/** Says which addresses share the worst finding, unless all of those that were reached do. */
function describeScope(worst: Finding, { findings }: HealthResult): string {
  const peers = findings.filter(({ topic, isUnchecked }) => topic === worst.topic && !isUnchecked);
  const affected = peers.filter(({ tone }) => tone === worst.tone);
  if (worst.ip === null || affected.length === peers.length) return '';
  const family = getIpFamily(worst.ip);
  const isWholeFamily = peers.every(
    (peer) => affected.includes(peer) === (getIpFamily(peer.ip ?? '') === family),
  );
  return isWholeFamily
    ? `, on IPv${family} only`
    : `, on ${affected.length} of ${peers.length} addresses`;
}

function describeUncheckedParts(findings: readonly Finding[]): string {
  const parts = TOPICS.flatMap((topic) => {
    const unchecked = findings.filter((finding) => finding.isUnchecked && finding.topic === topic);
    if (unchecked.length === 0) return [];
    return topic === 'connection' ? 'some addresses' : TOPIC_LABELS[topic].toLowerCase();
  });
  return formatList(parts);
}

export function summarizeHealthResult(result: HealthResult, status: RunStatus): Summary {
  const { findings } = result;
  const problems = findings.filter(isProblem);
  const [worst] = problems;
  if (worst) {
    const otherCount = problems.filter(
      ({ topic, tone }) => topic !== worst.topic || tone !== worst.tone,
    ).length;
    const others = otherCount > 0 ? `, and ${formatCount(otherCount, 'more problem')}` : '';
    return { text: worst.title + describeScope(worst, result) + others, tone: worst.tone };
  }
  if (status === 'running') return { text: 'No problems so far', tone: 'neutral' };
  if (status !== 'success')
    return { text: 'No problems found before the check ended', tone: 'neutral' };

  const reachedCount = findings.filter(
    ({ topic, tone }) => topic === 'connection' && tone === 'good',
  ).length;
  if (reachedCount === 0)
    return { text: 'The server cannot be checked from this network', tone: 'neutral' };
  const uncheckedParts = describeUncheckedParts(findings);
  if (uncheckedParts)
    return { text: `No problems found, with ${uncheckedParts} not checked`, tone: 'neutral' };
  return {
    text:
      reachedCount > 1
        ? `Healthy on ${reachedCount === 2 ? 'both' : `all ${reachedCount}`} addresses`
        : 'Healthy',
    tone: 'good',
  };
}

/** A short report. The same words on several addresses are given once. */
export function formatHealthText({ findings }: HealthResult): string {
  const paragraphs = new Map<string, { finding: Finding; ips: string[] }>();
  for (const finding of findings.filter(({ tone }) => tone !== 'good')) {
    const key = `${finding.title} ${finding.advice}`;
    const ips = new Set([
      ...(paragraphs.get(key)?.ips ?? []),
      ...(finding.ip === null ? [] : [finding.ip]),
    ]);
    paragraphs.set(key, { finding, ips: [...ips] });
  }
  const detailTexts = [...paragraphs.values()].map(({ finding: { tone, title, advice }, ips }) =>
    [`[${TONE_LABELS[tone]}] ${title}`, ips.length > 0 && `At ${formatList(ips)}`, advice]
      .filter(Boolean)
      .join('\n'),
  );

  const passedLines = TOPICS.flatMap((topic) => {
    const passed = findings.filter((finding) => finding.tone === 'good' && finding.topic === topic);
    const ips = passed.flatMap(({ ip }) => ip ?? []);
    if (ips.length === 0) return passed.map(({ title }) => `[${TONE_LABELS.good}] ${title}`);
    return `[${TONE_LABELS.good}] ${TOPIC_LABELS[topic]} at ${formatList(ips)}`;
  });
  return [...detailTexts, passedLines.join('\n')].filter(Boolean).join('\n\n');
}

export function createFindingTable({ findings }: HealthResult): Table {
  return {
    columns: ['Result', 'Check', 'Address', 'Finding', 'Advice'],
    rows: findings.map(({ tone, topic, ip, title, advice }) => [
      TONE_LABELS[tone],
      TOPIC_LABELS[topic],
      ip,
      title,
      advice,
    ]),
  };
}
