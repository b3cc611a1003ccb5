import type { KnownNetwork } from '../../../db/schema/known-devices';
import type { DeviceKind, LanDevice } from '../result';
import { compareIdentities, createKeyIndex, isUniqueIdentity } from './identity';

/** These travel between homes with their owner. */
const PORTABLE_KINDS: DeviceKind[] = ['phone', 'tablet', 'computer'];
/** How many portable or name-only devices weigh as much as one that stays in place. */
const MIN_WEAK_DEVICE_COUNT = 3;

/** Whether seeing `devices` again would be enough to recognize a network. */
export function canIdentifyNetwork(devices: readonly LanDevice[]): boolean {
  return (
    devices.some(
      ({ kind, identities }) => !PORTABLE_KINDS.includes(kind) && identities.some(isUniqueIdentity),
    ) || devices.filter(({ identities }) => identities.length > 0).length >= MIN_WEAK_DEVICE_COUNT
  );
}

export function listSharedDevices(
  devices: readonly LanDevice[],
  network: Pick<KnownNetwork, 'devices'>,
): LanDevice[] {
  const findKnownDevices = createKeyIndex(network.devices, ({ identities }) => identities);
  return devices.filter(({ identities }) =>
    findKnownDevices(identities).some(
      (known) => compareIdentities(known.identities, identities) !== 'different',
    ),
  );
}

function isSameNetwork(
  devices: readonly LanDevice[],
  network: KnownNetwork,
  isScannedIp: (ip: string) => boolean,
): boolean {
  const routerMatch = compareIdentities(
    devices.find(({ role }) => role === 'router')?.identities ?? [],
    network.devices.find(({ isRouter, isPresent }) => isRouter && isPresent)?.identities ?? [],
  );
  const sharedDevices = listSharedDevices(devices, network);
  if (routerMatch === 'different' || !canIdentifyNetwork(sharedDevices)) return false;

  const identifiedCounts = [
    devices,
    network.devices.filter(({ isPresent, ip }) => isPresent && isScannedIp(ip)),
  ].map((list) => list.filter(({ identities }) => identities.length > 0).length);
  // A matching router is not enough alone: some firmware ships one UUID in every unit.
  const isMostOfSmallerScan = sharedDevices.length * 2 > Math.min(...identifiedCounts);
  const isHalfOfLargerScan = sharedDevices.length * 2 >= Math.max(...identifiedCounts);
  return isMostOfSmallerScan && (isHalfOfLargerScan || routerMatch === 'same');
}

/** Returns the first of `networks` that the scanned devices clearly belong to. */
export function recognizeNetwork(
  devices: readonly LanDevice[],
  networks: readonly KnownNetwork[],
  isScannedIp: (ip: string) => boolean,
): KnownNetwork | undefined {
  return networks.find((network) => isSameNetwork(devices, network, isScannedIp));
}
