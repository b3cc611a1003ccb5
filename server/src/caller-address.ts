import { isIPv4, isIPv6 } from 'node:net';
import type { FastifyRequest } from 'fastify';
import ipaddr from 'ipaddr.js';
import { ApiError } from './api-error';

/** The caller's canonical address. An IPv4-mapped IPv6 address is returned as IPv4. */
export function getCallerAddress(request: Pick<FastifyRequest, 'ip'>): string {
  const { ip } = request;
  if (isIPv4(ip)) return ip;
  if (!isIPv6(ip)) {
    throw new ApiError(400, 'invalid-request', 'X-Forwarded-For does not hold an IP address');
  }
  return ipaddr.process(ip.replace(/%.*$/, '')).toString();
}

/** What a budget counts as one caller: an IPv4 address, or the /64 of an IPv6 address. */
export function getCallerNetwork(request: Pick<FastifyRequest, 'ip'>): string {
  const address = getCallerAddress(request);
  if (isIPv4(address)) return address;
  return ipaddr.IPv6.networkAddressFromCIDR(`${address}/64`).toString();
}
