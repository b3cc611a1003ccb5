import type { NetworkState } from '../ports/network';
import { getIpFamily, getIpRange, stripZone, type IpRange } from './address';
import { parseHost, type HostTarget } from './host';
import { findLanLink, listLanLinks } from './links';
import { acceptValue, rejectValue, type Parsed } from './parsed';
import { getBroadcastIp } from './subnet';

const NON_UNICAST_DESCRIPTIONS: Partial<Record<IpRange, string>> = {
  broadcast: 'the broadcast address, which stands for every device on the network',
  multicast: 'a multicast address, which a group of devices shares',
  unspecified: 'a placeholder for “no address”',
};

function getRangeOnNetwork(ip: string, network: NetworkState): IpRange {
  const isLanBroadcast = listLanLinks(network).some(({ addresses }) =>
    addresses.some((address) => getBroadcastIp(address) === ip),
  );
  return isLanBroadcast ? 'broadcast' : getIpRange(ip);
}

/** A zone that is missing, or that names another computer's interface, becomes the LAN's. */
function addLocalZone(ip: string, network: NetworkState): string {
  const link =
    network.links.find(({ interfaceName }) => ip.endsWith(`%${interfaceName}`)) ??
    findLanLink(network);
  return link ? `${stripZone(ip)}%${link.interfaceName}` : ip;
}

/** Parses the one host that a tool probes, in the form in which `network` can reach it. */
export function parseUnicastHost(
  text: string | undefined,
  network: NetworkState,
): Parsed<HostTarget> {
  const target = parseHost(text);
  if (!target.ok || !target.value.isIp) return target;
  const ip = target.value.host;
  const range = getRangeOnNetwork(ip, network);
  const description = NON_UNICAST_DESCRIPTIONS[range];
  if (description) return rejectValue(`This is ${description}. Enter one device’s address.`);
  if (range !== 'linkLocal' || getIpFamily(ip) === 4) return target;
  const host = addLocalZone(ip, network);
  return acceptValue({ ...target.value, host, displayHost: host });
}
