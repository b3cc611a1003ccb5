import { RECORD_TYPE_CODES } from '../../../net/dns/record-types';
import { getReverseName } from '../../../net/dns/reverse';
import {
  createMdnsDatagrams,
  MDNS_PORT,
  MDNS_SOCKET_COUNT,
  queryMdns,
  type MdnsQuery,
} from '../../../net/mdns/query-mdns';
import { TYPE_ENUMERATION_NAME, type ResponderRecords } from '../../../net/mdns/responder-records';
import { SERVICE_TYPES } from '../../../net/mdns/service-types';
import {
  createNodeStatusQuery,
  NETBIOS_NAME_PORT,
  parseNodeStatus,
} from '../../../net/netbios/node-status';
import { fetchDescription, parseDescriptionUrl } from '../../../net/ssdp/fetch-description';
import {
  createSsdpSearch,
  parseSsdpMessage,
  SSDP_GROUP_IP,
  type SsdpAnnouncement,
} from '../../../net/ssdp/message';
import { hasProbeErrorCode } from '../../../ports/probe-error';
import type { Datagram, DiscoveredService, UdpRequest } from '../../../ports/probe-primitives';
import { NEW_ADDRESS_INTERVAL_MS, PROBE_TIMEOUT_MS, type Scan } from './scan';

/** An Apple TV, the most talkative common device, offers about ten. */
const MAX_SERVICES_PER_DEVICE = 24;
/** Routers and televisions have up to three root devices, and each costs an HTTP request. */
const MAX_ROOT_DEVICES_PER_DEVICE = 3;
/** Bounds the parsing that a flood can cause in one exchange. Further datagrams are ignored. */
const MAX_REPLIES_PER_DEVICE = 32;
/** When a query goes out: twice, in case one is lost. */
const QUERY_DELAYS_MS = [0, 300];

function recordService(scan: Scan, service: DiscoveredService): void {
  scan.devices.updateObservations(service.ip, ({ services }) => {
    const known = services.find(({ type, name }) => type === service.type && name === service.name);
    if (known) {
      known.txt = { ...known.txt, ...service.txt };
    } else if (services.length < MAX_SERVICES_PER_DEVICE) {
      services.push({ ...service });
      // Sorted, so that the device's description does not depend on the order of arrival.
      services.sort((first, second) =>
        first.type + first.name < second.type + second.name ? -1 : 1,
      );
    }
  });
}

function recordMdnsResponder(scan: Scan, responder: ResponderRecords): void {
  scan.devices.updateObservations(responder.ip, (observations) => {
    observations.hasAnsweredUdp = true;
    observations.mdnsHostname = responder.findHostname();
    observations.mdnsModel = responder.findDeviceInfoModel();
    observations.ipv6Addresses = responder.listIpv6Addresses();
  });
}

async function recordDescription(scan: Scan, ip: string, location: string | null): Promise<void> {
  const url = parseDescriptionUrl(location, ip);
  if (url === null) return;
  const description = await scan.sockets.runWithSockets(1, () =>
    fetchDescription(scan.probes, url, scan.signal),
  );
  if (description)
    scan.devices.updateObservations(ip, ({ descriptions }) => descriptions.push(description));
}

function recordAnnouncement(scan: Scan, ip: string, announcement: SsdpAnnouncement): void {
  scan.devices.updateObservations(ip, (observations) => {
    const { announcements } = observations;
    const isKnown = announcements.some(({ location }) => location === announcement.location);
    if (isKnown || announcements.length >= MAX_ROOT_DEVICES_PER_DEVICE) return;
    observations.hasAnsweredUdp = true;
    announcements.push(announcement);
    void scan.tasks.startTask(() => recordDescription(scan, ip, announcement.location));
  });
}

function recordReply(scan: Scan, { ip, port, bytes }: Datagram): void {
  if (port !== MDNS_PORT && port !== NETBIOS_NAME_PORT) {
    // SSDP replies may come from any port.
    const announcement = parseSsdpMessage(bytes);
    if (announcement) recordAnnouncement(scan, ip, announcement);
    return;
  }
  scan.devices.updateObservations(ip, (observations) => {
    observations.hasAnsweredUdp = true;
    if (port === NETBIOS_NAME_PORT) observations.nodeStatus ??= parseNodeStatus(bytes);
  });
}

function exchangeQueries(
  scan: Scan,
  request: Pick<UdpRequest, 'datagrams' | 'interfaceName'>,
): Promise<void> {
  const replyCounts = new Map<string, number>();
  return scan.probes.exchangeDatagrams(
    { ...request, listenMs: PROBE_TIMEOUT_MS, signal: scan.signal },
    (replies) => {
      for (const reply of replies) {
        const replyCount = replyCounts.get(reply.ip) ?? 0;
        if (replyCount >= MAX_REPLIES_PER_DEVICE) continue;
        replyCounts.set(reply.ip, replyCount + 1);
        recordReply(scan, reply);
      }
    },
  );
}

function paceDatagrams(
  ips: string[],
  startMs: number,
  createDatagrams: (ip: string) => Datagram[],
): UdpRequest['datagrams'] {
  return ips.flatMap((ip, index) =>
    createDatagrams(ip).map((datagram) => ({
      ...datagram,
      delayMs: startMs + index * NEW_ADDRESS_INTERVAL_MS,
    })),
  );
}

/** Asks for the host's name and for all of its service types, listed in `SERVICE_TYPES` or not. */
function createHostQuery(ip: string): MdnsQuery {
  const names = [getReverseName(ip), TYPE_ENUMERATION_NAME];
  return { ip, questions: names.map((name) => ({ name, typeCode: RECORD_TYPE_CODES.PTR })) };
}

/** A VPN or a missing entitlement can refuse multicast. The unicast queries still name devices. */
async function ignoreMulticastRefusal(exchange: Promise<unknown>): Promise<void> {
  try {
    await exchange;
  } catch (error) {
    if (!hasProbeErrorCode(error, 'permission-denied', 'no-route', 'unsupported', 'system-error'))
      throw error;
  }
}

export async function browseAllServices(scan: Scan, interfaceName: string): Promise<void> {
  const { probes, signal } = scan;
  if (!probes.capabilities.canMulticast && !probes.capabilities.hasSystemServiceBrowser) return;
  const onService = (service: DiscoveredService): void => recordService(scan, service);
  await ignoreMulticastRefusal(
    scan.sockets.runWithSockets(MDNS_SOCKET_COUNT, () =>
      probes.browseServices(SERVICE_TYPES, { interfaceName, onService, signal }),
    ),
  );
}

export async function searchSsdpGroup(scan: Scan, interfaceName: string): Promise<void> {
  if (!scan.probes.capabilities.canMulticast) return;
  const datagrams = QUERY_DELAYS_MS.map((delayMs) => ({
    ...createSsdpSearch(SSDP_GROUP_IP),
    delayMs,
  }));
  await ignoreMulticastRefusal(
    scan.sockets.runWithSockets(1, () => exchangeQueries(scan, { datagrams, interfaceName })),
  );
}

/** Finds devices that answer only mDNS, NetBIOS or SSDP. Uses one socket, which the caller reserves. */
export function queryUnknownAddresses(scan: Scan, ips: string[]): Promise<void> {
  const datagrams = paceDatagrams(ips, 0, (ip) => [
    ...createMdnsDatagrams(createHostQuery(ip)),
    createNodeStatusQuery(ip),
    createSsdpSearch(ip),
  ]);
  return exchangeQueries(scan, { datagrams });
}

export function queryNetbiosAndSsdp(scan: Scan, ips: string[]): Promise<void> {
  const datagrams = QUERY_DELAYS_MS.flatMap((startMs) =>
    paceDatagrams(ips, startMs, (ip) => [createNodeStatusQuery(ip), createSsdpSearch(ip)]),
  );
  return scan.sockets.runWithSockets(1, () => exchangeQueries(scan, { datagrams }));
}

export async function queryMdnsHosts(scan: Scan, ips: string[]): Promise<void> {
  const responders = await scan.sockets.runWithSockets(MDNS_SOCKET_COUNT, () =>
    queryMdns(scan.probes, {
      queries: ips.map(createHostQuery),
      durationMs: PROBE_TIMEOUT_MS,
      signal: scan.signal,
      onRecords: (responder) => recordMdnsResponder(scan, responder),
    }),
  );
  for (const service of responders.flatMap((responder) => responder.listServices())) {
    recordService(scan, service);
  }
}
