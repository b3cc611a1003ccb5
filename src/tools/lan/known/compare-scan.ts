import type { KnownDevice } from '../../../db/schema/known-devices';
import { DAY_MS } from '../../../text/time';
import { DEVICE_KINDS, type AbsentDevice, type LanDevice } from '../result';
import { isUniqueIdentity, mergeIdentities } from './identity';
import { isAnonymous, matchDevices, mayBeSameDevice } from './match-devices';
import { listSharedDevices } from './recognize-network';

/** After that, its address has long been leased again, and it has nothing else to be known by. */
const ANONYMOUS_RECORD_LIFETIME_MS = 14 * DAY_MS;
/** Four of the largest scans. Beyond this, the devices seen longest ago are forgotten. */
const MAX_RECORDS_PER_NETWORK = 4096;
const MAX_ABSENT_DEVICES = 100;

export interface FinishedScan {
  /** Without the phone itself. */
  devices: LanDevice[];
  scannedAt: number;
  isScannedIp: (ip: string) => boolean;
  wasScannedBefore: (ip: string) => boolean;
}

export type DeviceHistory = Pick<LanDevice, 'firstSeenAt' | 'change' | 'previousIp'>;

export interface ScanComparison {
  historiesByIp: Map<string, DeviceHistory>;
  absentDevices: AbsentDevice[];
  /** The network's records after this scan. */
  records: KnownDevice[];
}

function createRecord(
  device: LanDevice,
  known: KnownDevice | undefined,
  scannedAt: number,
): KnownDevice {
  return {
    identities: mergeIdentities(known?.identities ?? [], device.identities),
    ip: device.ip,
    hostname: device.hostname,
    name: device.name,
    kind: device.kind,
    isRouter: device.role === 'router',
    isPresent: true,
    firstSeenAt: known?.firstSeenAt ?? scannedAt,
    lastSeenAt: scannedAt,
  };
}

function describeHistory(device: LanDevice, known: KnownDevice): DeviceHistory {
  const previousIp = known.ip === device.ip ? null : known.ip;
  const isMatchedByAddressOnly =
    isAnonymous(known) && (known.hostname === null || known.hostname !== device.hostname);
  const hasReturned = !known.isPresent && !isMatchedByAddressOnly;
  const movement = previousIp === null ? null : 'moved';
  return {
    firstSeenAt: known.firstSeenAt,
    change: hasReturned ? 'returned' : movement,
    previousIp,
  };
}

function describeAbsence({
  ip,
  name,
  kind,
  identities,
  firstSeenAt,
  lastSeenAt,
  isPresent,
}: KnownDevice): AbsentDevice {
  return {
    ip,
    name,
    customName: null,
    kind: DEVICE_KINDS.find((candidate) => candidate === kind) ?? 'unknown',
    identities,
    firstSeenAt,
    lastSeenAt,
    isNewlyGone: isPresent,
  };
}

function sortByLastSeen(records: KnownDevice[]): KnownDevice[] {
  return [...records].sort((first, second) => second.lastSeenAt - first.lastSeenAt);
}

/** Compares a scan that ran to its end with its network's records. In doubt it claims no change. */
export function compareScan(scan: FinishedScan, knownDevices: KnownDevice[]): ScanComparison {
  const { devices, scannedAt } = scan;
  const matches = matchDevices(devices, knownDevices);
  const matchedRecords = new Set(matches.values());
  const arrivals = devices.filter((device) => !matches.has(device));
  const isExpired = (known: KnownDevice): boolean =>
    isAnonymous(known) &&
    !known.isPresent &&
    scannedAt - known.lastSeenAt > ANONYMOUS_RECORD_LIFETIME_MS;
  const unmatchedRecords = knownDevices.filter(
    (known) => !matchedRecords.has(known) && !isExpired(known),
  );

  const historiesByIp = new Map<string, DeviceHistory>();
  const records: KnownDevice[] = [];
  for (const [device, known] of matches) {
    historiesByIp.set(device.ip, describeHistory(device, known));
    records.push(createRecord(device, known, scannedAt));
  }

  const vacatedIps = new Set([...matchedRecords].map(({ ip }) => ip));
  const secondInterfaces = new Set(listSharedDevices(arrivals, { devices: knownDevices }));
  for (const device of arrivals) {
    const candidate = unmatchedRecords.find((known) => mayBeSameDevice(known, device));
    const mayBeAsleep = candidate !== undefined && !isAnonymous(candidate);
    const mayBeStaleArpEntry = !device.isAnswering && vacatedIps.has(device.ip);
    if (mayBeAsleep || mayBeStaleArpEntry) continue;
    const isNew =
      candidate === undefined && !secondInterfaces.has(device) && scan.wasScannedBefore(device.ip);
    historiesByIp.set(device.ip, {
      firstSeenAt: scannedAt,
      change: isNew ? 'new' : null,
      previousIp: null,
    });
    records.push(createRecord(device, undefined, scannedAt));
  }

  const presentIdentities = new Set(
    devices.flatMap(({ identities }) => identities.filter(isUniqueIdentity)),
  );
  const absentRecords: KnownDevice[] = [];
  for (const known of unmatchedRecords) {
    const mayHaveArrived = arrivals.some((device) => mayBeSameDevice(known, device));
    const isSuperseded = isAnonymous(known)
      ? mayHaveArrived
      : known.identities.some((identity) => presentIdentities.has(identity));
    if (!scan.isScannedIp(known.ip) || (mayHaveArrived && !isSuperseded)) {
      records.push(known);
    } else if (!isSuperseded) {
      absentRecords.push(known);
      records.push({ ...known, isPresent: false });
    }
  }

  return {
    historiesByIp,
    absentDevices: sortByLastSeen(absentRecords)
      .filter((known) => known.isPresent || known.name !== null)
      .slice(0, MAX_ABSENT_DEVICES)
      .map(describeAbsence),
    records: sortByLastSeen(records).slice(0, MAX_RECORDS_PER_NETWORK),
  };
}
