import type { Tool } from '../../runs/tool';
import { parseHealthInput, type HealthParams } from './input';
import { createFindingTable, formatHealthText, summarizeHealthResult } from './report';
import {
  healthResultSchema,
  reduceHealthEvents,
  type HealthEvent,
  type HealthResult,
} from './result';
import { checkHealth } from './run';

/** DNS and the domain's expiry. */
const NAME_STEP_COUNT = 2;
/** Connection, certificate and page. */
const ADDRESS_STEP_COUNT = 3;

export const healthTool: Tool<HealthParams, HealthEvent, HealthResult> = {
  id: 'health',
  title: 'Is this server healthy?',
  tagline: 'DNS, certificate, page and domain',
  description:
    'Check a name’s DNS and domain expiry, then the connection, certificate and web page on each of its addresses.',
  icon: 'heart-pulse',
  group: 'inspect',
  isPremium: false,
  premiumSteps: ['tls', 'http', 'whois'],
  requirement: 'network',
  opensHosts: true,
  runLabel: 'Check',

  getDefaultValues: () => ({ target: '' }),
  parseInput: parseHealthInput,

  run: checkHealth,
  createResult: ({ url }) => ({ host: url.host, ips: null, findings: [] }),
  reduceEvents: reduceHealthEvents,
  // The result embeds those of other tools, so a new version of any of them needs one here too.
  storage: { version: 1, schema: healthResultSchema },

  hasData: ({ findings }) => findings.length > 0,
  summarizeResult: summarizeHealthResult,
  formatText: formatHealthText,
  getProgress: ({ ips, findings }) =>
    ips && Math.min(1, findings.length / (NAME_STEP_COUNT + ADDRESS_STEP_COUNT * ips.length)),
  toTable: createFindingTable,

  loadUi: () => import('./ui'),
};
