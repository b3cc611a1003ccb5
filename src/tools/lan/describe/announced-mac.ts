import { convertIpToBytes } from '../../../net/address';
import { parseMac } from '../../../net/mac';
import { isLocallyAdministered } from '../../../net/oui/vendor';
import { findService, type Observations } from './observations';

/** What Samba, and what iOS and Android, report in place of the real address. */
const PLACEHOLDER_MACS = ['00:00:00:00:00:00', '02:00:00:00:00:00'];
const MULTICAST_BIT = 0x01;

/** An IPv6 address in modified EUI-64 form embeds the MAC (RFC 4291, appendix A). */
function extractEui64Mac(ipv6Address: string): string | undefined {
  const [firstByte = 0, ...bytes] = convertIpToBytes(ipv6Address).slice(8);
  if (bytes[2] !== 0xff || bytes[3] !== 0xfe) return undefined;
  return [firstByte ^ 0x02, ...bytes.slice(0, 2), ...bytes.slice(4)]
    .map((byte) => byte.toString(16))
    .join(':');
}

/** Sources that name the answering interface come first. AirPlay may name another one. */
function listMacCandidates(observations: Observations): (string | null | undefined)[] {
  const { services, nodeStatus, announcements, descriptions, ipv6Addresses } = observations;
  const airportTxt = findService(observations, '_airport._tcp', '_adisk._tcp')?.txt;
  return [
    findService(observations, '_workstation._tcp')?.name.match(/\[([\da-f:]{17})\]/i)?.[1],
    nodeStatus?.mac,
    ...ipv6Addresses.map(extractEui64Mac),
    ...announcements.map(({ wakeUpMac }) => wakeUpMac),
    ...descriptions.map(({ mac }) => mac),
    ...services.flatMap(({ txt }) => [txt.mac, txt.macaddress, txt.mac_address]),
    airportTxt?.wama?.split(',')[0],
    airportTxt?.sys?.match(/waMA=([^,]+)/i)?.[1],
    findService(observations, '_apple-mobdev2._tcp', '_raop._tcp')?.name.split('@')[0],
    findService(observations, '_airplay._tcp')?.txt.deviceid,
  ];
}

function isDeviceMac(mac: string): boolean {
  return !PLACEHOLDER_MACS.includes(mac) && (parseInt(mac.slice(0, 2), 16) & MULTICAST_BIT) === 0;
}

/** Phones cannot read the neighbor table, so a MAC is known only if the device announces it. */
export function findAnnouncedMac(observations: Observations): string | null {
  const macs = listMacCandidates(observations).flatMap((candidate) => {
    const mac = candidate ? parseMac(candidate) : null;
    return mac?.ok && isDeviceMac(mac.value) ? mac.value : [];
  });
  return macs.find((mac) => !isLocallyAdministered(mac)) ?? macs[0] ?? null;
}
