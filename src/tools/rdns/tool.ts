import type { Tool } from '../../runs/tool';
import { parseInput, type RdnsParams } from './input';
import { formatText, summarizeResult, toTable } from './report';
import {
  createResult,
  reduceEvents,
  resultSchema,
  type RdnsEvent,
  type RdnsResult,
} from './result';
import { runRdns } from './run';

export const rdnsTool: Tool<RdnsParams, RdnsEvent, RdnsResult> = {
  id: 'rdns',
  title: 'Reverse DNS',
  tagline: 'The names behind an IP address',
  description:
    'Find every name registered for an IPv4 or IPv6 address, and check that each one points back to it.',
  icon: 'undo-2',
  group: 'inspect',
  isPremium: false,
  requirement: 'network',
  opensHosts: true,
  getDefaultValues: () => ({ target: '', server: '' }),
  parseInput,
  run: runRdns,
  createResult,
  reduceEvents,
  storage: { version: 1, schema: resultSchema },
  hasData: (result) => result.response !== null,
  summarizeResult,
  formatText,
  toTable,
  loadUi: () => import('./ui'),
};
