import { createObservations, type Observations } from '../describe/observations';
import type { ScanLink } from '../input';
import type { LanDevice } from '../result';
import {
  findStrongestEvidence,
  isPlausibleCount,
  listProxiedEvidence,
  type EvidenceCounts,
  type EvidenceKind,
} from './proxy-detection';

/** How addresses with one kind of evidence are listed, unless a proxy has been detected. */
type ListingPolicy = 'none' | 'if-plausible' | 'all';

export interface ListingChanges {
  addedIps: string[];
  /** Listed devices that are new or have new observations. */
  updated: Observations[];
  removedIps: string[];
  proxiedAddressCount: number;
}

/** Collects observations by address, and decides which addresses are listed as devices. */
export class DeviceTable {
  /** The scan relaxes these as its sweeps get far enough for a proxy to show. */
  readonly listingPolicies: Record<EvidenceKind, ListingPolicy> = {
    arp: 'none',
    tcp: 'if-plausible',
    icmp: 'all',
    announcement: 'all',
  };

  private readonly link: ScanLink | null;
  private readonly segments: string[][];
  private readonly scannedIps: Set<string>;
  private readonly observations = new Map<string, Observations>();
  private readonly listedIps = new Set<string>();
  private readonly changedIps = new Set<string>();

  /** `segments` holds the on-link and the routed addresses, which are judged separately. */
  constructor(segments: string[][], link: ScanLink | null) {
    this.link = link;
    this.segments = segments;
    this.scannedIps = new Set(segments.flat());
    if (link) this.markChanged(link.address.ip);
  }

  /** Ignores an address outside the scanned range, so that no reply can widen the scan. */
  updateObservations(ip: string, update: (observations: Observations) => void): void {
    if (!this.scannedIps.has(ip)) return;
    const observations = this.observations.get(ip) ?? createObservations(ip);
    this.observations.set(ip, observations);
    this.changedIps.add(ip);
    update(observations);
  }

  markChanged(ip: string): void {
    this.updateObservations(ip, () => undefined);
  }

  getRole(ip: string): LanDevice['role'] {
    if (ip === this.link?.address.ip) return 'self';
    return ip === this.link?.gatewayIp ? 'router' : null;
  }

  getRttMs(ip: string): number | null {
    const observations = this.observations.get(ip);
    return observations?.icmpRttMs ?? observations?.tcpRttMs ?? null;
  }

  listRemoteRttsMs(): number[] {
    return [...this.observations.keys()]
      .filter((ip) => this.getRole(ip) !== 'self')
      .flatMap((ip) => this.getRttMs(ip) ?? []);
  }

  isProxyDetected(): boolean {
    return this.segments.some((segment) => this.judgeSegment(segment).proxiedIps.length > 0);
  }

  /** Returns what changed since the previous call. */
  takeChanges(): ListingChanges {
    const verdicts = this.segments.map((segment) => this.judgeSegment(segment));
    const addedIps = verdicts
      .flatMap(({ credibleIps }) => credibleIps)
      .filter((ip) => !this.listedIps.has(ip));
    const proxiedIps = verdicts.flatMap((verdict) => verdict.proxiedIps);
    const removedIps = proxiedIps.filter((ip) => this.listedIps.has(ip));
    for (const ip of removedIps) this.listedIps.delete(ip);
    for (const ip of addedIps) {
      this.listedIps.add(ip);
      this.changedIps.add(ip);
    }
    const updated = [...this.changedIps]
      .filter((ip) => this.listedIps.has(ip))
      .flatMap((ip) => this.observations.get(ip) ?? []);
    this.changedIps.clear();
    return { addedIps, updated, removedIps, proxiedAddressCount: proxiedIps.length };
  }

  private findEvidence(ip: string): EvidenceKind | null {
    const observations = this.observations.get(ip);
    if (observations === undefined) return null;
    // The phone and its router exist, whoever answers for them.
    return this.getRole(ip) === null ? findStrongestEvidence(observations) : 'announcement';
  }

  private judgeSegment(ips: string[]): { credibleIps: string[]; proxiedIps: string[] } {
    const evidenceKinds = ips.map((ip) => this.findEvidence(ip));
    const counts: EvidenceCounts = { arp: 0, tcp: 0, icmp: 0, announcement: 0 };
    for (const kind of evidenceKinds) if (kind) counts[kind] += 1;
    const hasArpEvidence = ips.some((ip) => this.observations.get(ip)?.hasAnsweredArp);
    const proxiedKinds = listProxiedEvidence(counts, ips.length, hasArpEvidence);

    const isAllowed = (kind: EvidenceKind): boolean =>
      this.listingPolicies[kind] === 'if-plausible'
        ? isPlausibleCount(counts[kind], ips.length)
        : this.listingPolicies[kind] === 'all';
    const filterIps = (predicate: (kind: EvidenceKind) => boolean): string[] =>
      ips.filter((_, index) => evidenceKinds[index] && predicate(evidenceKinds[index]));
    return {
      credibleIps: filterIps((kind) => isAllowed(kind) && !proxiedKinds.includes(kind)),
      proxiedIps: filterIps((kind) => proxiedKinds.includes(kind)),
    };
  }
}
