import type { Tool } from '../../runs/tool';
import { compareRuns } from './changes';
import { parseInput, type DnsParams } from './input';
import { DEFAULT_QUERY_TYPES } from './query-types';
import { formatText, summarizeResult, toTable } from './report';
import {
  createResult,
  reduceEvents,
  resultSchema,
  type DnsResult,
  type QueryResult,
} from './result';
import { runDns } from './run';

export const dnsTool: Tool<DnsParams, QueryResult, DnsResult> = {
  id: 'dns',
  title: 'DNS lookup',
  tagline: 'A domain’s address and mail records',
  description:
    'Look up the address, mail, text and other records of a name, from this device’s DNS server or any other.',
  icon: 'list-tree',
  group: 'inspect',
  isPremium: false,
  requirement: 'network',
  opensHosts: true,
  getDefaultValues: () => ({ target: '', types: DEFAULT_QUERY_TYPES.join(','), server: '' }),
  parseInput,
  run: runDns,
  createResult,
  reduceEvents,
  storage: { version: 1, schema: resultSchema },
  hasData: (result) => result.queries.some((query) => query.status !== null),
  summarizeResult,
  formatText,
  getProgress: (result) => result.queries.length / result.types.length,
  toTable,
  compareRuns,
  loadUi: () => import('./ui'),
};
