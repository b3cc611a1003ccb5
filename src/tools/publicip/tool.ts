import type { Tool } from '../../runs/tool';
import { formatText, summarizeResult } from './report';
import {
  createResult,
  listObservations,
  reduceEvents,
  resultSchema,
  type PublicIpEvent,
  type PublicIpResult,
} from './result';
import { runPublicIp } from './run';

export const publicipTool: Tool<null, PublicIpEvent, PublicIpResult> = {
  id: 'publicip',
  title: 'Public IP',
  tagline: 'The address the internet sees',
  description:
    'Find the IPv4 and IPv6 addresses that websites see, their names, and whether you are behind NAT or a VPN.',
  icon: 'globe',
  group: 'discover',
  isPremium: false,
  requirement: 'network',
  getDefaultValues: () => ({}),
  parseInput: () => ({ ok: true, params: null, target: '', values: {} }),
  run: runPublicIp,
  createResult,
  reduceEvents,
  storage: { version: 1, schema: resultSchema },
  hasData: (result) => listObservations(result).length > 0,
  summarizeResult,
  formatText,
  loadUi: () => import('./ui'),
};
