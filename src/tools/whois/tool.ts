import type { Tool } from '../../runs/tool';
import { compareWhoisRuns } from './changes';
import { parseWhoisInput, type WhoisParams } from './input';
import { formatWhoisText, summarizeWhois } from './report';
import { whoisResultSchema, type WhoisResult } from './result';
import { runWhois } from './run';

/** A run emits one event, which is its whole result. */
export const whoisTool: Tool<WhoisParams, WhoisResult, WhoisResult> = {
  id: 'whois',
  title: 'WHOIS',
  tagline: 'Who holds a domain or an address',
  description:
    'See who registered a domain and when it expires, or which network an IP address belongs to.',
  icon: 'book-user',
  group: 'inspect',
  isPremium: true,
  requirement: 'network',
  opensHosts: true,

  getDefaultValues: () => ({ target: '' }),
  parseInput: parseWhoisInput,

  run: runWhois,
  createResult: () => ({ answer: null, daysLeft: null }),
  reduceEvents: (result, events) => events.at(-1) ?? result,
  storage: { version: 1, schema: whoisResultSchema },

  hasData: (result) => result.answer !== null,
  summarizeResult: summarizeWhois,
  formatText: formatWhoisText,
  compareRuns: compareWhoisRuns,

  loadUi: () => import('./ui'),
};
