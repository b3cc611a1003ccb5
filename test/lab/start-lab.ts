import { Lab } from './runtime/lab';
import { describeDevice, DEVICES } from './topology/devices';
import { describeDnsServer } from './topology/dns-server';
import { describePhone, describeRouter, type IcmpMode } from './topology/home';
import { describeProviderRouters } from './topology/provider';
import { describeBackendServer, describeBlackholeServer } from './topology/servers';
import type { HostSpec } from './topology/types';
import { describeWebServer, ROOT_CERTIFICATE_PATH } from './topology/web-server';

export const ALL_PARTS = ['devices', 'provider', 'dns', 'web', 'backend', 'blackhole'] as const;
export type LabPart = (typeof ALL_PARTS)[number];

export interface LabOptions {
  /** What to start besides the phone and the router. Any server implies `provider`. */
  parts?: readonly LabPart[];
  /** Defaults to 24. The hosts keep their addresses in a wider LAN. */
  lanPrefixLength?: number;
  /** The kind of ICMP socket that the phone can open. Defaults to `datagram`. */
  icmpMode?: IcmpMode;
  /** Hosts that only this test needs. See `describeDevice` and `describeServer`. */
  extraHosts?: HostSpec[];
}

const LAB_CA_ENVIRONMENT = {
  NODE_EXTRA_CA_CERTS: ROOT_CERTIFICATE_PATH,
  SSL_CERT_FILE: ROOT_CERTIFICATE_PATH,
};

function describeHosts(options: LabOptions): HostSpec[] {
  const { parts = [], lanPrefixLength = 24, icmpMode = 'datagram', extraHosts = [] } = options;
  const devices = parts.includes('devices') ? DEVICES : [];
  const hasProvider = parts.some((part) => part !== 'devices');
  const hasDnsServer = parts.includes('dns');
  const hasWebServer = parts.includes('web');
  return [
    {
      ...describePhone(lanPrefixLength, icmpMode),
      environment: hasWebServer ? LAB_CA_ENVIRONMENT : {},
    },
    describeRouter({ lanPrefixLength, devices, hasProvider, hasDnsServer }),
    ...devices.map((device) => describeDevice(device, lanPrefixLength)),
    ...(hasProvider ? describeProviderRouters() : []),
    ...(hasDnsServer ? [describeDnsServer()] : []),
    ...(hasWebServer ? [describeWebServer()] : []),
    ...(parts.includes('backend') ? [describeBackendServer()] : []),
    ...(parts.includes('blackhole') ? [describeBlackholeServer()] : []),
    ...extraHosts,
  ];
}

export function startLab(options: LabOptions = {}): Promise<Lab> {
  return Lab.start(describeHosts(options));
}

/** Starts a lab, passes it to `callback`, and stops it when the callback settles. */
export async function withLab<Result>(
  options: LabOptions,
  callback: (lab: Lab) => Promise<Result>,
): Promise<Result> {
  const lab = await startLab(options);
  try {
    return await callback(lab);
  } finally {
    await lab.stop();
  }
}
