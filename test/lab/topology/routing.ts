import type { DualStackAddress } from './addresses';

export const FORWARDING_SYSCTLS = {
  'net.ipv4.ip_forward': '1',
  'net.ipv6.conf.all.forwarding': '1',
};

export function listDefaultRoutes(gateway: DualStackAddress): string[] {
  return [`default via ${gateway.ipv4}`, `default via ${gateway.ipv6}`];
}
