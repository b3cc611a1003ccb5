import type { Datagram } from '../../ports/probe-primitives';

export const SSDP_GROUP_IP = '239.255.255.250';
const SSDP_PORT = 1900;

/** An SSDP message must fit one datagram, and real ones stay under 1,000 bytes. */
const MAX_MESSAGE_BYTES = 2048;

/** Every UPnP device answers this search, once for each root device, within MX seconds. */
const ROOT_DEVICE_SEARCH = new TextEncoder().encode(
  [
    'M-SEARCH * HTTP/1.1',
    // UPnP 1.0 devices ignore any other HOST, also in a unicast search.
    `HOST: ${SSDP_GROUP_IP}:${SSDP_PORT}`,
    'MAN: "ssdp:discover"',
    'MX: 1',
    'ST: upnp:rootdevice',
    '\r\n',
  ].join('\r\n'),
);

export interface SsdpAnnouncement {
  /** The URL of the device description, unchecked. */
  location: string | null;
  /** Lower case, without the "uuid:" prefix. */
  uuid: string | null;
  /** The MAC address from DIAL's WAKEUP header, which televisions send. */
  wakeUpMac: string | null;
}

export function createSsdpSearch(ip: string): Datagram {
  return { ip, port: SSDP_PORT, bytes: ROOT_DEVICE_SEARCH };
}

/** Extracts the UUID from a USN header or a UDN element. */
export function parseUniqueName(uniqueName: string | undefined): string | null {
  return /^uuid:(.+?)(?:::|$)/i.exec(uniqueName ?? '')?.[1]?.toLowerCase() ?? null;
}

/** Parses a search response or an "alive" notification. Returns null for anything else. */
export function parseSsdpMessage(bytes: Uint8Array): SsdpAnnouncement | null {
  if (bytes.length > MAX_MESSAGE_BYTES) return null;
  const [startLine = '', ...lines] = new TextDecoder().decode(bytes).split(/\r?\n/);
  if (!/^(HTTP\/1\.[01] 200|NOTIFY \* HTTP\/1\.[01])/i.test(startLine)) return null;

  const headers = new Map(
    lines.map((line) => {
      const [name = '', ...valueParts] = line.split(':');
      return [name.trim().toLowerCase(), valueParts.join(':').trim()];
    }),
  );
  if (headers.get('nts') === 'ssdp:byebye') return null;
  return {
    location: headers.get('location') || null,
    uuid: parseUniqueName(headers.get('usn')),
    wakeUpMac: /MAC=([\da-f:-]+)/i.exec(headers.get('wakeup') ?? '')?.[1] ?? null,
  };
}
