import type { Tool } from '../../runs/tool';
import { getDefaultValues, parseInput, type SubnetParams } from './input';
import { formatText, summarizeResult, toTable } from './report';
import { calculateSubnet, resultSchema, type SubnetResult } from './result';

/** The result follows from the input alone, so a run has no events and only records it. */
export const subnetTool: Tool<SubnetParams, never, SubnetResult> = {
  id: 'subnet',
  title: 'Subnet calculator',
  tagline: 'Ranges, masks and smaller subnets',
  description:
    'Enter an IPv4 or IPv6 address with its prefix or mask to see the range, and split it into smaller subnets.',
  icon: 'calculator',
  group: 'utilities',
  isPremium: false,
  requirement: 'none',
  getDefaultValues,
  parseInput,
  previewResult: calculateSubnet,
  run: () => Promise.resolve(),
  createResult: calculateSubnet,
  reduceEvents: (result) => result,
  storage: { version: 1, schema: resultSchema },
  hasData: () => true,
  summarizeResult,
  formatText,
  toTable,
  loadUi: () => import('./ui'),
};
