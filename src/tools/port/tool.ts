import type { Tool } from '../../runs/tool';
import { comparePortRuns } from './compare';
import { parsePortInput, type PortParams } from './input';
import { createPortTable, formatPortText, summarizePortResult } from './report';
import {
  createPortResult,
  getPortProgress,
  portResultSchema,
  reducePortEvents,
  type PortEvent,
  type PortResult,
} from './result';
import { runPortScan } from './run';

export const portTool: Tool<PortParams, PortEvent, PortResult> = {
  id: 'port',
  title: 'Port scan',
  tagline: 'See which ports are open',
  description:
    'Check which TCP ports on a host accept connections. Scan only hosts that you own or are authorised to test.',
  icon: 'door-open',
  group: 'discover',
  isPremium: true,
  requirement: 'network',
  opensHosts: true,

  getDefaultValues: () => ({ target: '', ports: 'top100' }),
  parseInput: parsePortInput,

  run: runPortScan,
  createResult: createPortResult,
  reduceEvents: reducePortEvents,
  storage: { version: 1, schema: portResultSchema },

  hasData: (result) => getPortProgress(result) > 0,
  summarizeResult: summarizePortResult,
  formatText: formatPortText,
  getProgress: getPortProgress,
  toTable: createPortTable,
  compareRuns: comparePortRuns,

  loadUi: () => import('./ui'),
};
