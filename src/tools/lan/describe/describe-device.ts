import { splitName } from '../../../net/dns/name';
import { sanitizeLine } from '../../../text/strings';
import { createIdentities } from '../known/identity';
import type { LanDevice } from '../result';
import { findAnnouncedMac } from './announced-mac';
import { inferDeviceKind } from './device-kind';
import {
  findMdnsHostname,
  findService,
  PRINTER_SERVICE_TYPES,
  type Observations,
} from './observations';

/** DNS-SD instance names hold 63 bytes, and UPnP recommends the same for friendly names. */
const MAX_LABEL_LENGTH = 64;

/** Types whose instance name is written for people. Many others use a serial number. */
const NAMING_SERVICE_TYPES = [
  '_airplay._tcp',
  '_companion-link._tcp',
  '_raop._tcp',
  '_androidtvremote2._tcp',
  '_airport._tcp',
  '_workstation._tcp',
  '_smb._tcp',
  '_afpovertcp._tcp',
  '_rfb._tcp',
  ...PRINTER_SERVICE_TYPES,
  '_hap._tcp',
  '_hue._tcp',
  '_home-assistant._tcp',
  '_axis-video._tcp',
  '_ssh._tcp',
];

type Candidate = string | null | undefined;

function listCleanTexts(candidates: Candidate[], maxLength?: number): string[] {
  const texts = candidates.flatMap((text) => (text ? sanitizeLine(text, maxLength) : []));
  return [...new Set(texts)].filter((text) => text !== '');
}

function pickLabel(candidates: Candidate[]): string | null {
  return listCleanTexts(candidates, MAX_LABEL_LENGTH)[0] ?? null;
}

function findName(observations: Observations): string | null {
  const { descriptions, nodeStatus, dnsHostname } = observations;
  // Without the MAC in "AABBCCDDEEFF@Bedroom" and "study [aa:bb:cc:dd:ee:ff]".
  const instanceName = findService(observations, ...NAMING_SERVICE_TYPES)?.name.replace(
    /^[\da-f]{12}@| \[[\da-f:]{17}\]$/gi,
    '',
  );
  return pickLabel([
    findService(observations, '_googlecast._tcp')?.txt.fn,
    findService(observations, '_esphomelib._tcp')?.txt.friendly_name,
    findService(observations, '_amzn-wplay._tcp')?.txt.n,
    instanceName,
    // Sonos puts the address first.
    ...descriptions.map(({ friendlyName }) => friendlyName?.replace(/^\d+(\.\d+){3} - /, '')),
    splitName(findMdnsHostname(observations) ?? '')[0],
    nodeStatus?.name,
    dnsHostname?.split('.')[0],
  ]);
}

/** A print server's TXT record describes its printer, and CUPS marks those with `printer-type`. */
function findOwnPrinterTxt(observations: Observations): Record<string, string> {
  const txt = findService(observations, ...PRINTER_SERVICE_TYPES)?.txt ?? {};
  return 'printer-type' in txt ? {} : txt;
}

function findModel(observations: Observations): string | null {
  const printerTxt = findOwnPrinterTxt(observations);
  return pickLabel([
    findService(observations, '_airplay._tcp', '_device-info._tcp')?.txt.model,
    findService(observations, '_raop._tcp')?.txt.am,
    findService(observations, '_companion-link._tcp')?.txt.rpmd,
    findService(observations, '_googlecast._tcp', '_hap._tcp')?.txt.md,
    printerTxt.ty,
    printerTxt.usb_mdl,
    ...observations.descriptions.map(({ modelName }) => modelName),
    observations.mdnsModel,
    ...observations.services.map(({ txt }) => txt.model),
  ]);
}

function findManufacturer(observations: Observations): string | null {
  return pickLabel([
    findOwnPrinterTxt(observations).usb_mfg,
    ...observations.services.map(({ txt }) => txt.manufacturer ?? txt.vendor),
    ...observations.descriptions.map(({ manufacturer }) => manufacturer),
  ]);
}

function findIdentities(observations: Observations, mac: string | null): string[] {
  const { announcements, descriptions, nodeStatus } = observations;
  return createIdentities({
    mac: [mac],
    uuid: [findOwnPrinterTxt(observations).uuid],
    upnp: [...announcements, ...descriptions].map(({ uuid }) => uuid),
    cast: [findService(observations, '_googlecast._tcp')?.txt.id],
    homekit: [findService(observations, '_hap._tcp')?.txt.id],
    mdns: [findMdnsHostname(observations)?.replace(/\.local$/i, '')],
    netbios: [nodeStatus?.name],
  });
}

/** Turns raw observations into a bounded device whose text is safe to display. */
export function describeDevice(rawObservations: Observations, role: LanDevice['role']): LanDevice {
  // A speaker group is hosted by any one of its members, so it says nothing about this one.
  const services = rawObservations.services.filter(({ txt }) => txt.md !== 'Google Cast Group');
  const observations = { ...rawObservations, services };
  const { ip, icmpRttMs, tcpRttMs, dnsHostname, nodeStatus } = observations;
  const [hostname = null, ...otherHostnames] = listCleanTexts([
    dnsHostname,
    findMdnsHostname(observations),
    nodeStatus?.name,
  ]);
  const mac = findAnnouncedMac(observations);
  const model = findModel(observations);
  const rttMs = icmpRttMs ?? tcpRttMs;
  const roleKind = role === 'self' ? 'phone' : role;
  const serviceDetails = services.map(({ type, name, port }) => ({
    type: sanitizeLine(type, MAX_LABEL_LENGTH),
    name: sanitizeLine(name, MAX_LABEL_LENGTH),
    port,
  }));
  return {
    ip,
    hostname,
    mac,
    services: [...new Set(serviceDetails.map(({ type }) => type))],
    rttMs,
    name: findName(observations),
    kind: roleKind ?? inferDeviceKind(observations, model),
    model,
    manufacturer: findManufacturer(observations),
    vendor: null,
    role,
    isAnswering: role === 'self' || rttMs !== null || observations.hasAnsweredUdp,
    otherHostnames,
    serviceDetails,
    identities: findIdentities(observations, mac),
    customName: null,
    firstSeenAt: null,
    change: null,
    previousIp: null,
  };
}
