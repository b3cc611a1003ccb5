import { DEFAULT_PORTS } from '../../net/http/url';
import type { Tool } from '../../runs/tool';
import { compareTlsRuns } from './changes';
import { parseTlsInput, type TlsParams } from './input';
import { createChainTable, createPemFile, formatTlsText, summarizeTlsResult } from './report';
import { tlsResultSchema, type TlsInspection, type TlsResult } from './result';
import { inspectTls } from './run';

export const tlsTool: Tool<TlsParams, TlsInspection, TlsResult> = {
  id: 'tls',
  title: 'TLS inspector',
  tagline: 'Certificate chain, trust and expiry',
  description:
    'See the certificates that a server sends, whether this device trusts them, and when they expire.',
  icon: 'shield-check',
  group: 'inspect',
  isPremium: true,
  requirement: 'network',
  opensHosts: true,

  getDefaultValues: () => ({ target: '', port: String(DEFAULT_PORTS.https) }),
  parseInput: parseTlsInput,

  run: inspectTls,
  createResult: ({ host, port }) => ({ host, port, inspection: null }),
  reduceEvents: (result, events) => ({ ...result, inspection: events.at(-1) ?? result.inspection }),
  storage: { version: 1, schema: tlsResultSchema },

  hasData: ({ inspection }) => inspection !== null,
  summarizeResult: summarizeTlsResult,
  formatText: formatTlsText,
  toTable: createChainTable,
  toFile: createPemFile,
  compareRuns: compareTlsRuns,

  loadUi: () => import('./ui'),
};
