import type { DeviceName } from '../../../db/schema/known-devices';
import type { LanDevice, LanResult } from '../result';
import {
  compareIdentities,
  createKeyIndex,
  isUniqueIdentity,
  type IdentityMatch,
} from './identity';

export const MAX_DEVICE_NAME_LENGTH = 60;
/** Enough for one of them to be present in any later scan of the network. */
const MAX_NEIGHBOR_IDENTITIES = 64;

export type NameableScan = Pick<LanResult, 'devices' | 'absentDevices' | 'scannedAt'>;
type NameableDevice = Pick<LanDevice, 'ip' | 'identities' | 'customName'>;

/** A device with no identity cannot be told from a stranger later, so its name stays in one scan. */
function listNameKeys({ ip, identities }: NameableDevice, { scannedAt }: NameableScan): string[] {
  return identities.length > 0 ? identities : [`scan:${scannedAt}/${ip}`];
}

function listUniqueIdentities({ devices }: NameableScan): string[] {
  return devices.flatMap(({ identities }) => identities.filter(isUniqueIdentity));
}

/** Returns a function that finds the saved name of a device in `result`. */
export function createNameFinder(
  result: NameableScan,
  names: readonly DeviceName[],
): (device: NameableDevice) => DeviceName | undefined {
  if (names.length === 0) return () => undefined;
  const findCandidates = createKeyIndex(names, ({ identities }) => identities);
  const scanIdentities = new Set(listUniqueIdentities(result));
  const isFromThisNetwork = ({ neighborIdentities }: DeviceName): boolean =>
    neighborIdentities.length === 0
      ? scanIdentities.size === 0
      : neighborIdentities.some((identity) => scanIdentities.has(identity));

  return (device) => {
    const candidates = findCandidates(listNameKeys(device, result));
    if (device.identities.length === 0) return candidates[0];
    const compareTo = (name: DeviceName): IdentityMatch =>
      compareIdentities(name.identities, device.identities);
    return (
      candidates.find((name) => compareTo(name) === 'same') ??
      candidates.find((name) => compareTo(name) === 'same-hostname' && isFromThisNetwork(name))
    );
  };
}

export function createDeviceName(
  id: string,
  name: string,
  device: NameableDevice,
  result: NameableScan,
): DeviceName {
  return {
    id,
    name,
    identities: listNameKeys(device, result),
    neighborIdentities: listUniqueIdentities(result).slice(0, MAX_NEIGHBOR_IDENTITIES),
  };
}

/** Sets every `customName`. A device whose name is unchanged keeps its object identity. */
export function applyDeviceNames<Result extends NameableScan>(
  result: Result,
  names: readonly DeviceName[],
): Result {
  const findName = createNameFinder(result, names);
  function applyName<Device extends NameableDevice>(device: Device): Device {
    const customName = findName(device)?.name ?? null;
    return customName === device.customName ? device : { ...device, customName };
  }
  return {
    ...result,
    devices: result.devices.map(applyName),
    absentDevices: result.absentDevices.map(applyName),
  };
}
