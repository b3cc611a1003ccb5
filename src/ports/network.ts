import type { Unsubscribe } from './subscription';

export type IpFamily = 4 | 6;

export const TRANSPORTS = ['wifi', 'ethernet', 'hotspot', 'cellular', 'vpn', 'other'] as const;

/** `hotspot` is a network that this phone hosts. */
export type Transport = (typeof TRANSPORTS)[number];

export interface InterfaceAddress {
  ip: string;
  prefixLength: number;
  family: IpFamily;
}

/** An interface that is up, has an address and is not loopback. It never holds the SSID. */
export interface NetworkLink {
  interfaceName: string;
  transport: Transport;
  /** Whether internet traffic uses this link. */
  isDefault: boolean;
  addresses: InterfaceAddress[];
  gateways: string[];
  dnsServers: string[];
  isPrivateDnsActive: boolean;
  mtu: number | null;
}

export interface NetworkState {
  links: NetworkLink[];
}

/** Reads the OS's view of the network. Sends no packets. */
export interface NetworkMonitor {
  getState(): Promise<NetworkState>;
  subscribe(listener: (state: NetworkState) => void): Unsubscribe;
}
