import type { ProbeCapabilities } from '../../../src/ports/probe-primitives';
import { convertIpv4ToNumber, type LanResult } from '../../../src/tools/lan/result';
import {
  ADDRESSES,
  createTypeScriptCommand,
  DEVICES,
  PROJECT_ROOT,
  type Lab,
  type LabDevice,
} from '..';

export interface ScanOptions {
  /** Defaults to the tool's own default. */
  target?: string;
  capabilities?: Partial<ProbeCapabilities>;
}

export interface ScanReport {
  result: LanResult;
  durationMs: number;
  /** The first redraw that showed as many devices as the final result. */
  listedAtMs: number;
  peakSocketCount: number;
}

/** The names that the lab's devices announce, by lab host name. */
const ANNOUNCED_NAMES: Record<string, string> = {
  printer: 'Office Printer',
  cast: 'Living Room TV',
  airplay: 'Bedroom',
  workstation: 'workstation',
  desktop: 'STUDY-PC',
  media: 'Family Media',
};

export function flushNeighbors(lab: Lab): Promise<string> {
  return lab.execChecked('phone', 'ip neighbor flush dev wlan0');
}

/** Scans without privileges, from an empty neighbor cache. */
export async function scanLab(lab: Lab, options: ScanOptions = {}): Promise<ScanReport> {
  await flushNeighbors(lab);
  const command = createTypeScriptCommand('test/lab/lan/scan-main.ts', [JSON.stringify(options)]);
  return JSON.parse(
    await lab.execChecked('phone', command, { cwd: PROJECT_ROOT, unprivileged: true }),
  ) as ScanReport;
}

export function listFoundIps({ devices }: LanResult): string[] {
  return devices.map(({ ip }) => ip);
}

/** The router, the phone and the devices that pass `filter`, in address order. */
export function listLabIps(filter: (device: LabDevice) => boolean = () => true): string[] {
  return [
    ADDRESSES.router.ipv4,
    ADDRESSES.phone.ipv4,
    ...DEVICES.filter(filter).map(({ ip }) => ip),
  ].sort((first, second) => convertIpv4ToNumber(first) - convertIpv4ToNumber(second));
}

/** The found devices whose name is not the one that they announce or have in DNS. */
export function listMisnamedIps({ devices }: LanResult): string[] {
  return DEVICES.filter(({ name, ip, hasDnsName }) => {
    const expectedName = ANNOUNCED_NAMES[name] ?? (hasDnsName ? name : null);
    return devices.some((device) => device.ip === ip && device.name !== expectedName);
  }).map(({ ip }) => ip);
}

/** Runs nmap's ARP scan with privileges. The duration is nmap's own figure. */
export async function discoverWithNmap(
  lab: Lab,
  range: string,
): Promise<{ ips: string[]; durationMs: number }> {
  await flushNeighbors(lab);
  const output = await lab.execChecked('phone', ['nmap', '-n', '-sn', '-T4', '-oG', '-', range]);
  return {
    ips: [...output.matchAll(/^Host: (\S+) .*Status: Up/gm)].map(([, ip]) => ip!),
    durationMs: Number(/scanned in ([\d.]+) seconds/.exec(output)?.[1]) * 1000,
  };
}
