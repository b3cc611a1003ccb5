import type { NodeStatus } from '../../../net/netbios/node-status';
import type { SsdpAnnouncement } from '../../../net/ssdp/message';
import type { UpnpDescription } from '../../../net/ssdp/parse-description';
import type { DiscoveredService } from '../../../ports/probe-primitives';

/** Everything that a scan has learned about one address. Its text is raw network input. */
export interface Observations {
  ip: string;
  hasAnsweredArp: boolean;
  hasAnsweredUdp: boolean;
  /** The shortest of each kind of round trip, since the first one includes ARP. */
  icmpRttMs: number | null;
  tcpRttMs: number | null;
  openPorts: Set<number>;
  dnsHostname: string | null;
  mdnsHostname: string | null;
  mdnsModel: string | null;
  ipv6Addresses: string[];
  services: DiscoveredService[];
  nodeStatus: NodeStatus | null;
  announcements: SsdpAnnouncement[];
  descriptions: UpnpDescription[];
}

export function createObservations(ip: string): Observations {
  return {
    ip,
    hasAnsweredArp: false,
    hasAnsweredUdp: false,
    icmpRttMs: null,
    tcpRttMs: null,
    openPorts: new Set(),
    dnsHostname: null,
    mdnsHostname: null,
    mdnsModel: null,
    ipv6Addresses: [],
    services: [],
    nodeStatus: null,
    announcements: [],
    descriptions: [],
  };
}

export const PRINTER_SERVICE_TYPES = [
  '_ipp._tcp',
  '_ipps._tcp',
  '_printer._tcp',
  '_pdl-datastream._tcp',
  '_uscan._tcp',
  '_scanner._tcp',
];

/** Returns the service of the first of `types` that the device offers. */
export function findService(
  { services }: Observations,
  ...types: string[]
): DiscoveredService | undefined {
  for (const type of types) {
    const service = services.find((candidate) => candidate.type === type);
    if (service) return service;
  }
  return undefined;
}

export function findMdnsHostname({ mdnsHostname, services }: Observations): string | null {
  return mdnsHostname ?? services[0]?.host.replace(/\.$/, '') ?? null;
}
