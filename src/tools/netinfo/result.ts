import * as v from 'valibot';
import { TRANSPORTS, type NetworkLink, type NetworkState } from '../../ports/network';

/** Far more than a phone has. They bound what router advertisements can add to History. */
const MAX_LINKS = 32;
const MAX_ADDRESSES_PER_LINK = 32;

const linkSchema = v.object({
  interfaceName: v.string(),
  transport: v.picklist(TRANSPORTS),
  isDefault: v.boolean(),
  addresses: v.array(
    v.object({ ip: v.string(), prefixLength: v.number(), family: v.picklist([4, 6]) }),
  ),
  gateways: v.array(v.string()),
  dnsServers: v.array(v.string()),
  isPrivateDnsActive: v.boolean(),
  mtu: v.nullable(v.number()),
});

const gatewayPingSchema = v.object({
  ip: v.string(),
  rttMs: v.nullable(v.number()),
  /** Why the ping could not be sent, in the user's words. Null if it was sent. */
  error: v.nullable(v.string()),
});

/** It has no field for the SSID, which only the live view shows. */
export const resultSchema = v.object({
  links: v.array(linkSchema),
  gatewayPing: v.nullable(gatewayPingSchema),
});

export type GatewayPing = v.InferOutput<typeof gatewayPingSchema>;
export type NetinfoResult = v.InferOutput<typeof resultSchema>;

/** Lists the links with Wi-Fi first and a VPN after what carries it, and IPv4 before IPv6. */
export function listLinks(network: NetworkState): NetworkLink[] {
  return [...network.links]
    .sort(
      (first, second) =>
        TRANSPORTS.indexOf(first.transport) - TRANSPORTS.indexOf(second.transport) ||
        Number(second.isDefault) - Number(first.isDefault),
    )
    .slice(0, MAX_LINKS)
    .map((link) => ({
      ...link,
      addresses: [...link.addresses]
        .sort((first, second) => first.family - second.family)
        .slice(0, MAX_ADDRESSES_PER_LINK),
      gateways: link.gateways.slice(0, MAX_ADDRESSES_PER_LINK),
      dnsServers: link.dnsServers.slice(0, MAX_ADDRESSES_PER_LINK),
    }));
}

export function createResult(network: NetworkState): NetinfoResult {
  return { links: listLinks(network), gatewayPing: null };
}

export function reduceEvents(result: NetinfoResult, pings: GatewayPing[]): NetinfoResult {
  return { ...result, gatewayPing: pings.at(-1) ?? result.gatewayPing };
}
