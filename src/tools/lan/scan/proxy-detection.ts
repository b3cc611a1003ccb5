import type { Observations } from '../describe/observations';

/** From the weakest to the strongest. A router can fake all but the last for any address. */
export type EvidenceKind = 'arp' | 'tcp' | 'icmp' | 'announcement';

/** How many addresses have each kind as their strongest evidence. */
export type EvidenceCounts = Record<EvidenceKind, number>;

/** Fewer than this can simply be a small range that is full of firewalled devices. */
const MIN_PROXIED_COUNT = 12;
/** Answering ping is normal, so even a full /27 is believed. */
const MIN_PROXIED_ICMP_COUNT = 48;
const MIN_PROXIED_SHARE = 0.75;
/** Linux queues proxy ARP replies and drops the overflow, so it answers only two thirds of a /22. */
const LARGE_RANGE_THRESHOLD = { minCount: 256, minShare: 0.4 };
/** Gaps that a ping proxy leaves: lost packets and, without ARP evidence, real silent devices. */
const MAX_PROXY_GAP_COUNT = { withArp: 2, withoutArp: 12 };
/** A larger share of the range with only weak evidence is not listed until it has been judged. */
const MAX_UNJUDGED_SHARE = 0.125;

export function findStrongestEvidence(observations: Observations): EvidenceKind | null {
  if (observations.hasAnsweredUdp || observations.services.length > 0) return 'announcement';
  if (observations.icmpRttMs !== null) return 'icmp';
  if (observations.tcpRttMs !== null) return 'tcp';
  return observations.hasAnsweredArp ? 'arp' : null;
}

export function isPlausibleCount(weakEvidenceCount: number, addressCount: number): boolean {
  return weakEvidenceCount < Math.max(MIN_PROXIED_COUNT, addressCount * MAX_UNJUDGED_SHARE);
}

/** Returns the kinds of evidence that nearly every address shows, and that so prove nothing. */
export function listProxiedEvidence(
  counts: EvidenceCounts,
  addressCount: number,
  hasArpEvidence: boolean,
): EvidenceKind[] {
  const gapCount = addressCount - counts.arp - counts.tcp - counts.icmp - counts.announcement;
  const isProxied = (count: number, weakerCount: number): boolean => {
    const { minCount, minShare } = LARGE_RANGE_THRESHOLD;
    const share = count / (count + weakerCount);
    return (
      count >= MIN_PROXIED_COUNT && share >= (count >= minCount ? minShare : MIN_PROXIED_SHARE)
    );
  };

  const isIcmpProxied =
    counts.icmp >= MIN_PROXIED_ICMP_COUNT &&
    gapCount <= MAX_PROXY_GAP_COUNT[hasArpEvidence ? 'withArp' : 'withoutArp'] &&
    isProxied(counts.icmp, counts.tcp + counts.arp + gapCount);
  if (isIcmpProxied) return ['arp', 'tcp', 'icmp'];
  if (isProxied(counts.tcp, counts.arp + gapCount)) return ['arp', 'tcp'];
  return isProxied(counts.arp, gapCount) ? ['arp'] : [];
}
