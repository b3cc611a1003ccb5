import { describeProduct, getDeviceTitle, KIND_LABELS, listServiceLabels } from './labels';
import type { LanDevice } from './result';

function getSearchableText(device: LanDevice): string {
  const { ip, name, hostname, mac, vendor, manufacturer, model, kind, services } = device;
  const labels = [
    getDeviceTitle(device),
    describeProduct(device),
    KIND_LABELS[kind],
    ...listServiceLabels(device),
  ];
  return [ip, name, hostname, mac, vendor, manufacturer, model, ...services, ...labels]
    .join(' ')
    .toLowerCase();
}

/** Returns the devices that match every word of `query`. */
export function searchDevices(devices: LanDevice[], query: string): LanDevice[] {
  const words = query.toLowerCase().match(/\S+/g);
  if (words === null) return devices;
  return devices.filter((device) => {
    const text = getSearchableText(device);
    return words.every((word) => text.includes(word));
  });
}
