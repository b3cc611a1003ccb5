import type { DeviceKind } from '../result';
import {
  findMdnsHostname,
  findService,
  PRINTER_SERVICE_TYPES,
  type Observations,
} from './observations';

/** iPhones and iPads listen here even when they announce nothing. */
export const APPLE_SYNC_PORT = 62078;

// In each table, the first match wins.

/** Matched against models and host names. */
const PRODUCT_PATTERNS: [DeviceKind, RegExp][] = [
  ['tablet', /\bipad|galaxy[ -]tab|\btablet\b|kindle/i],
  ['phone', /iphone|\bpixel[ -]?\d|\bgalaxy\b|oneplus|redmi|\bphone\b/i],
  ['console', /xbox|playstation|\bps[345]\b|nintendo/i],
  [
    'speaker',
    /audioaccessory|homepod|sonos|google[ -]home|nest[ -](mini|audio)|soundbar|speaker|\bavr\b/i,
  ],
  ['tv', /apple[ -]?tv|chromecast|roku|bravia|webos|\btv\b/i],
  ['storage', /diskstation|synology|qnap|timecapsule|\b(true|ready)?nas\b/i],
  [
    'computer',
    /macbook|\bimac|\bmac[ -]?(mini|pro|studio|\d)|raspberrypi|\b(desktop|laptop|pc)\b/i,
  ],
  ['camera', /camera|doorbell|\b(ip)?cam\b/i],
  ['printer', /printer|laserjet|officejet|deskjet/i],
  ['smart-home', /\besp(32|8266|[_-])|shelly|tasmota|wemo|hue[ -]bridge|thermostat|\bsensor\b/i],
];

const UPNP_TYPE_PATTERNS: [DeviceKind, RegExp][] = [
  ['router', /:(InternetGatewayDevice|WFADevice|WLANAccessPointDevice):/i],
  ['printer', /:Printer:/i],
  ['camera', /Camera:/i],
  ['speaker', /:(ZonePlayer|AiosDevice):/i],
  ['tv', /:(dial|MediaRenderer):/i],
  ['storage', /:(MediaServer|NAS):/i],
];

/** A computer can share a printer or receive AirPlay, so its own services come first. */
const SERVICE_KINDS: [DeviceKind, string[]][] = [
  ['computer', ['_workstation._tcp', '_rfb._tcp']],
  ['router', ['_airport._tcp']],
  ['printer', PRINTER_SERVICE_TYPES],
  ['speaker', ['_sonos._tcp']],
  ['tv', ['_googlecast._tcp', '_amzn-wplay._tcp', '_androidtvremote2._tcp', '_airplay._tcp']],
  ['speaker', ['_raop._tcp', '_spotify-connect._tcp']],
  ['camera', ['_axis-video._tcp', '_rtsp._tcp']],
  ['storage', ['_adisk._tcp', '_nfs._tcp']],
  [
    'smart-home',
    [
      '_hap._tcp',
      '_matter._tcp',
      '_hue._tcp',
      '_esphomelib._tcp',
      '_shelly._tcp',
      '_home-assistant._tcp',
    ],
  ],
  ['phone', ['_apple-mobdev2._tcp']],
  ['computer', ['_ssh._tcp', '_smb._tcp', '_afpovertcp._tcp']],
];

function matchPatterns(
  patterns: [DeviceKind, RegExp][],
  texts: (string | null)[],
): DeviceKind | undefined {
  const text = texts.join(' ');
  return patterns.find(([, pattern]) => pattern.test(text))?.[0];
}

/** Tries the evidence from the most to the least specific. */
export function inferDeviceKind(observations: Observations, model: string | null): DeviceKind {
  const { descriptions, dnsHostname, nodeStatus, openPorts } = observations;
  const kind =
    matchPatterns(PRODUCT_PATTERNS, [model]) ??
    SERVICE_KINDS.find(([, types]) => findService(observations, ...types))?.[0] ??
    matchPatterns(
      UPNP_TYPE_PATTERNS,
      descriptions.map(({ deviceType }) => deviceType),
    ) ??
    matchPatterns(PRODUCT_PATTERNS, [
      findMdnsHostname(observations),
      dnsHostname?.split('.')[0] ?? null,
    ]);
  if (kind !== undefined) return kind;
  if (nodeStatus !== null) return 'computer';
  return openPorts.has(APPLE_SYNC_PORT) ? 'phone' : 'unknown';
}
