import * as v from 'valibot';
import { formatCidr } from '../../net/subnet';
import { getScanBroadcastIp, type LanParams } from './input';

export const DEVICE_KINDS = [
  'router',
  'phone',
  'tablet',
  'computer',
  'printer',
  'tv',
  'speaker',
  'storage',
  'camera',
  'console',
  'smart-home',
  'unknown',
] as const;

export type DeviceKind = (typeof DEVICE_KINDS)[number];

const optionalText = v.nullable(v.string());
/** Milliseconds since the Unix epoch. */
const timestamp = v.number();

const deviceSchema = v.object({
  ip: v.string(),
  hostname: optionalText,
  mac: optionalText,
  /** DNS-SD types, such as "_ipp._tcp". */
  services: v.array(v.string()),
  rttMs: v.nullable(v.number()),
  /** What the device calls itself, such as "Office Printer". */
  name: optionalText,
  kind: v.picklist(DEVICE_KINDS),
  model: optionalText,
  /** As the device announces it. `vendor` is the holder of its MAC prefix. */
  manufacturer: optionalText,
  vendor: optionalText,
  role: v.nullable(v.picklist(['router', 'self'])),
  /** False when the only evidence is ARP or an announcement, both of which outlast a device. */
  isAnswering: v.boolean(),
  otherHostnames: v.array(v.string()),
  serviceDetails: v.array(v.object({ type: v.string(), name: v.string(), port: v.number() })),
  /** What recognizes the device at another address. See known/identity.ts. */
  identities: v.array(v.string()),
  // The remaining fields are set when the scan ends.
  customName: optionalText,
  firstSeenAt: v.nullable(timestamp),
  change: v.nullable(v.picklist(['new', 'returned', 'moved'])),
  previousIp: optionalText,
});

const absentDeviceSchema = v.object({
  ...v.pick(deviceSchema, ['ip', 'name', 'customName', 'kind', 'identities']).entries,
  firstSeenAt: timestamp,
  lastSeenAt: timestamp,
  /** Whether the previous scan still found it. */
  isNewlyGone: v.boolean(),
});

const comparisonSchema = v.variant('state', [
  v.object({ state: v.literal('compared'), previousScanAt: timestamp }),
  v.object({ state: v.picklist(['first-scan', 'uncertain']) }),
]);

export const lanResultSchema = v.object({
  range: v.string(),
  /** The phone's own network; null for a routed range. */
  linkSubnet: optionalText,
  broadcastIp: optionalText,
  progress: v.number(),
  /** In address order. */
  devices: v.array(deviceSchema),
  /** Addresses left out of `devices` because one machine answers for all of them. */
  proxiedAddressCount: v.number(),
  /** Whether devices that drop every packet could be found in the whole range. */
  canFindSilentDevices: v.boolean(),
  // The remaining fields are set when the scan ends.
  scannedAt: v.nullable(timestamp),
  comparison: v.nullable(comparisonSchema),
  absentDevices: v.array(absentDeviceSchema),
});

export type LanDevice = v.InferOutput<typeof deviceSchema>;
export type AbsentDevice = v.InferOutput<typeof absentDeviceSchema>;
export type LanResult = v.InferOutput<typeof lanResultSchema>;

/** What changed since the previous event. */
export interface LanEvent extends Pick<
  LanResult,
  'progress' | 'proxiedAddressCount' | 'canFindSilentDevices'
> {
  updatedDevices: LanDevice[];
  removedIps: string[];
}

export function createLanResult(params: LanParams): LanResult {
  return {
    range: formatCidr(params.range),
    linkSubnet: params.link && formatCidr(params.link.address),
    broadcastIp: getScanBroadcastIp(params),
    progress: 0,
    devices: [],
    proxiedAddressCount: 0,
    canFindSilentDevices: false,
    scannedAt: null,
    comparison: null,
    absentDevices: [],
  };
}

/** `convertIpToInteger` is too slow to run on 1,000 devices at every redraw. */
export function convertIpv4ToNumber(ip: string): number {
  return ip.split('.').reduce((value, octet) => value * 256 + Number(octet), 0);
}

function sortByAddress(devices: LanDevice[]): LanDevice[] {
  return devices
    .map((device) => ({ device, sortKey: convertIpv4ToNumber(device.ip) }))
    .sort((first, second) => first.sortKey - second.sortKey)
    .map(({ device }) => device);
}

/** Unchanged devices keep their identity, so that their rows are not redrawn. */
function reduceDevices(devices: LanDevice[], events: LanEvent[]): LanDevice[] {
  if (events.every((event) => event.updatedDevices.length + event.removedIps.length === 0)) {
    return devices;
  }
  const devicesByIp = new Map(devices.map((device) => [device.ip, device]));
  for (const { updatedDevices, removedIps } of events) {
    for (const device of updatedDevices) devicesByIp.set(device.ip, device);
    for (const ip of removedIps) devicesByIp.delete(ip);
  }
  const reducedDevices = [...devicesByIp.values()];
  const isOrderUnchanged = reducedDevices.every(({ ip }, index) => ip === devices[index]?.ip);
  return isOrderUnchanged ? reducedDevices : sortByAddress(reducedDevices);
}

export function reduceLanEvents(result: LanResult, events: LanEvent[]): LanResult {
  const { progress, proxiedAddressCount, canFindSilentDevices } = events.at(-1) ?? result;
  const devices = reduceDevices(result.devices, events);
  return { ...result, progress, proxiedAddressCount, canFindSilentDevices, devices };
}
