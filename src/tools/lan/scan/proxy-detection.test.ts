import { describe, expect, test } from 'vitest';
import { listProxiedEvidence, type EvidenceCounts, type EvidenceKind } from './proxy-detection';

describe('listProxiedEvidence', () => {
  test.each<[string, Partial<EvidenceCounts>, number, EvidenceKind[]]>([
    ['a home network', { arp: 10, tcp: 4, icmp: 12 }, 254, []],
    ['an office of firewalled laptops', { arp: 150, icmp: 20 }, 254, []],
    ['a full /29 of firewalled devices', { arp: 6 }, 6, []],
    ['a full /27 of servers', { icmp: 30 }, 30, []],
    ['1,000 devices on a /22', { icmp: 1000 }, 1022, []],
    ['proxy ARP on a /24', { arp: 230, icmp: 20 }, 254, ['arp']],
    ['proxy ARP whose queue overflows on a /22', { arp: 668, icmp: 20 }, 1022, ['arp']],
    ['a firewall that resets every connection', { tcp: 240, icmp: 14 }, 254, ['arp', 'tcp']],
    ['a router that answers every ping', { icmp: 254 }, 254, ['arp', 'tcp', 'icmp']],
  ])('judges %s', (_name, counts, addressCount, expected) => {
    const allCounts = { arp: 0, tcp: 0, icmp: 0, announcement: 0, ...counts };
    expect(listProxiedEvidence(allCounts, addressCount, true)).toEqual(expected);
  });
});
