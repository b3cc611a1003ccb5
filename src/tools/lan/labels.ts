import { SERVICE_LABELS } from '../../net/mdns/service-types';
import { isLocallyAdministered } from '../../net/oui/vendor';
import { formatInteger } from '../../text/numbers';
import type { DeviceKind, LanDevice, LanResult } from './result';

export const KIND_LABELS: Record<DeviceKind, string> = {
  router: 'Router',
  phone: 'Phone',
  tablet: 'Tablet',
  computer: 'Computer',
  printer: 'Printer',
  tv: 'TV or media player',
  speaker: 'Speaker',
  storage: 'File or media server',
  camera: 'Camera',
  console: 'Games console',
  'smart-home': 'Smart home device',
  unknown: 'Unknown device',
};

export const ROLE_LABELS = { router: 'Router', self: 'This phone' };
export const CHANGE_LABELS = { new: 'New', returned: 'Back', moved: 'Moved' };
export const NOT_ANSWERING_LABEL = 'Seen, not answering';

/** Apple devices announce an identifier such as "AudioAccessory5,1", keyed here without numbers. */
const APPLE_PRODUCT_NAMES = new Map([
  ['AppleTV', 'Apple TV'],
  ['AudioAccessory', 'HomePod'],
  ['iMac', 'iMac'],
  ['iPad', 'iPad'],
  ['iPhone', 'iPhone'],
  ['Mac', 'Mac'],
  ['MacBook', 'MacBook'],
  ['MacBookAir', 'MacBook Air'],
  ['MacBookPro', 'MacBook Pro'],
  ['Macmini', 'Mac mini'],
  ['MacPro', 'Mac Pro'],
]);

type TitledDevice = Pick<LanDevice, 'customName' | 'name' | 'kind'> &
  Partial<Pick<LanDevice, 'role'>>;

export function getDeviceTitle({ customName, name, kind, role }: TitledDevice): string {
  if (role === 'self') return ROLE_LABELS.self;
  return customName ?? name ?? KIND_LABELS[kind];
}

/** An unlisted type such as "_octoprint._tcp" reads "octoprint". */
export function getServiceLabel(type: string): string {
  return SERVICE_LABELS[type] ?? type.replace(/^_|\._(tcp|udp)$/g, '');
}

export function listServiceLabels({ services }: LanDevice): string[] {
  return [...new Set(services.map(getServiceLabel))];
}

/** The maker and the model, without repeating a maker that the model starts with. */
export function describeProduct({ manufacturer, vendor, model }: LanDevice): string | null {
  const appleProductName = APPLE_PRODUCT_NAMES.get(model?.replace(/\d+,\d+$/, '') ?? '');
  if (appleProductName !== undefined) return appleProductName;
  const maker = manufacturer ?? vendor;
  if (maker === null || model === null) return model ?? maker;
  const [brand = ''] = maker.toLowerCase().split(/[\s,]/);
  return model.toLowerCase().includes(brand) ? model : `${maker} ${model}`;
}

export function describeVendor({ mac, vendor }: LanDevice): string | null {
  if (mac === null || vendor !== null) return vendor;
  return isLocallyAdministered(mac) ? 'None: a private address' : 'Not in the IEEE list';
}

export const MISSING_MAC_EXPLANATION =
  'Phones do not let apps read the MAC address of another device, so it is shown only when the device announces it.';

export function describeProxy({ proxiedAddressCount }: LanResult): string | null {
  if (proxiedAddressCount === 0) return null;
  return `${formatInteger(proxiedAddressCount)} addresses answered in the same way, so a router, firewall or VPN is probably answering for them. They are left out, and quiet devices may be hidden among them.`;
}
