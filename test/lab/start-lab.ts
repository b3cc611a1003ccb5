import { Lab } from './runtime/lab';
import { describeDevice, DEVICES } from './topology/devices';
import { describeDnsServer } from './topology/dns-server';
import { describePhone, describeRouter, type IcmpMode } from './topology/home';
import { describeProviderRouters } from './topology/provider';
import { describeRegistry, REGISTRY_ENVIRONMENT } from './topology/registry';
import { describeBackendServer, describeBlackholeServer } from './topology/servers';
import type { HostSpec } from './topology/types';
import { describeWebServer, ROOT_CERTIFICATE_PATH } from './topology/web-server';

export const ALL_PARTS = [
  'devices',
  'provider',
  'dns',
  'web',
  'backend',
  'blackhole',
  'registry',
] as const;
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

const CA_BUNDLE_PATH = '/run/ca-bundle.pem';

/** Makes the phone trust the servers' CAs, and points a backend on the phone at the registry. */
function describePhoneSettings(parts: readonly LabPart[]): Partial<HostSpec> {
  const hasRegistry = parts.includes('registry');
  const rootPaths = [
    ...(parts.includes('web') ? [ROOT_CERTIFICATE_PATH] : []),
    ...(hasRegistry ? [REGISTRY_ENVIRONMENT.NODE_EXTRA_CA_CERTS] : []),
  ];
  if (rootPaths.length === 0) return {};
  return {
    setupCommands: [['sh', '-c', `cat ${rootPaths.join(' ')} >${CA_BUNDLE_PATH}`]],
    environment: {
      ...(hasRegistry && REGISTRY_ENVIRONMENT),
      NODE_EXTRA_CA_CERTS: CA_BUNDLE_PATH,
      SSL_CERT_FILE: CA_BUNDLE_PATH,
    },
  };
}

function describeHosts(options: LabOptions): HostSpec[] {
  const { parts = [], lanPrefixLength = 24, icmpMode = 'datagram', extraHosts = [] } = options;
  const devices = parts.includes('devices') ? DEVICES : [];
  const hasProvider = parts.some((part) => part !== 'devices');
  const hasDnsServer = parts.includes('dns');
  return [
    describeRouter({ lanPrefixLength, devices, hasProvider, hasDnsServer }),
    ...devices.map((device) => describeDevice(device, lanPrefixLength)),
    ...(hasProvider ? describeProviderRouters() : []),
    ...(hasDnsServer ? [describeDnsServer()] : []),
    ...(parts.includes('web') ? [describeWebServer()] : []),
    ...(parts.includes('backend') ? [describeBackendServer()] : []),
    ...(parts.includes('blackhole') ? [describeBlackholeServer()] : []),
    ...(parts.includes('registry') ? [describeRegistry()] : []),
    ...extraHosts,
    // Last, because its setup reads the certificates that the servers generate.
    { ...describePhone(lanPrefixLength, icmpMode), ...describePhoneSettings(parts) },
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
