import { isSameIp } from '../../net/address';
import { findGateway, findLanLink } from '../../net/links';
import type { NetworkState } from '../../ports/network';
import type { Tool } from '../../runs/tool';
import { formatText, summarizeResult, toTable } from './report';
import {
  createResult,
  reduceEvents,
  resultSchema,
  type GatewayPing,
  type NetinfoResult,
} from './result';
import { pingGateway } from './run';

/** It has no fields: its parameter is the state of the network. */
export const netinfoTool: Tool<NetworkState, GatewayPing, NetinfoResult> = {
  id: 'netinfo',
  title: 'Network info',
  tagline: 'Your addresses, gateway and DNS',
  description: 'See the addresses, gateway and DNS servers of every connection on this device.',
  icon: 'network',
  group: 'discover',
  isPremium: false,
  requirement: 'network',
  getDefaultValues: () => ({}),
  parseInput(_values, { network }) {
    const gateway = findGateway(findLanLink(network));
    return { ok: true, params: network, target: '', values: {}, hosts: gateway ? [gateway] : [] };
  },
  previewResult: createResult,
  run: pingGateway,
  createResult,
  reduceEvents,
  storage: { version: 1, schema: resultSchema },
  hasData: (result) => result.links.length > 0,
  summarizeResult,
  formatText,
  toTable,
  findGatewayRtt: ({ gatewayPing }, gatewayIp) =>
    gatewayPing && isSameIp(gatewayPing.ip, gatewayIp) ? gatewayPing.rttMs : null,
  loadUi: () => import('./ui'),
};
