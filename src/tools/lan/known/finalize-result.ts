import { createRowId, type Database } from '../../../db/database';
import { listDeviceNames, listKnownNetworks, saveKnownNetwork } from '../../../db/known-devices';
import { getSubnetBounds, parseSubnet } from '../../../net/subnet';
import type { EndedRun } from '../../../runs/tool';
import { convertIpv4ToNumber, type LanResult } from '../result';
import { compareScan } from './compare-scan';
import { applyDeviceNames } from './device-names';
import { canIdentifyNetwork, listSharedDevices, recognizeNetwork } from './recognize-network';

/** A /16 scanned in /22 pieces. */
const MAX_SCANNED_RANGES = 64;

function createRangeTest(ranges: string[]): (ip: string) => boolean {
  const rangeBounds = ranges
    .map(parseSubnet)
    .flatMap((range) => (range.ok ? getSubnetBounds(range.value) : []));
  return (ip) => {
    const value = convertIpv4ToNumber(ip);
    return rangeBounds.some(({ first, last }) => value >= first && value <= last);
  };
}

async function trackDevices(
  result: LanResult,
  scannedAt: number,
  database: Database,
): Promise<LanResult> {
  // Behind a proxy, real devices are hidden among the invented ones and would all seem gone.
  if (result.proxiedAddressCount > 0) return result;
  const subnet = result.linkSubnet ?? result.range;
  const devices = result.devices.filter(({ role }) => role !== 'self');
  if (!canIdentifyNetwork(devices)) return { ...result, comparison: { state: 'uncertain' } };

  const isScannedIp = createRangeTest([result.range]);
  const networks = await listKnownNetworks(database, subnet);
  const network = recognizeNetwork(devices, networks, isScannedIp);
  const scannedRanges = network?.scannedRanges ?? [];
  const scan = {
    devices,
    scannedAt,
    isScannedIp,
    wasScannedBefore: createRangeTest(scannedRanges),
  };
  const { historiesByIp, absentDevices, records } = compareScan(scan, network?.devices ?? []);
  await saveKnownNetwork(database, {
    id: network?.id ?? createRowId(),
    subnet,
    scannedRanges: [...new Set([result.range, ...scannedRanges])].slice(0, MAX_SCANNED_RANGES),
    lastScanAt: scannedAt,
    devices: records,
  });

  const resemblesKnownNetwork = (): boolean =>
    networks.some((other) => listSharedDevices(devices, other).length > 0);
  if (network === undefined && resemblesKnownNetwork())
    return { ...result, comparison: { state: 'uncertain' } };
  return {
    ...result,
    devices: result.devices.map((device) => ({ ...device, ...historiesByIp.get(device.ip) })),
    absentDevices,
    comparison: network
      ? { state: 'compared', previousScanAt: network.lastScanAt }
      : { state: 'first-scan' },
  };
}

export async function addSavedNames(result: LanResult, database: Database): Promise<LanResult> {
  return applyDeviceNames(result, await listDeviceNames(database));
}

/** Adds the user's names and, only to a scan that ran to its end, what changed. */
export async function finalizeLanResult(
  run: EndedRun<LanResult>,
  database: Database,
): Promise<LanResult> {
  const scannedAt = run.startedAt.getTime();
  const result = { ...run.result, scannedAt };
  const trackedResult =
    run.status === 'success' ? await trackDevices(result, scannedAt, database) : result;
  return addSavedNames(trackedResult, database);
}
