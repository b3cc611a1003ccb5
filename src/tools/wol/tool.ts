import type { Tool } from '../../runs/tool';
import { getDefaultValues, parseInput, type WolParams } from './input';
import { formatText, summarizeResult } from './report';
import { createResult, reduceEvents, resultSchema, type WolEvent, type WolResult } from './result';
import { runWol } from './run';
import { WATCH_DURATION_MS } from './watch';

export const wolTool: Tool<WolParams, WolEvent, WolResult> = {
  id: 'wol',
  title: 'Wake-on-LAN',
  tagline: 'Turn on a computer from here',
  description:
    'Wake a computer on this network by its MAC address. Wake-on-LAN must be turned on in its settings.',
  icon: 'power',
  group: 'utilities',
  isPremium: false,
  requirement: 'lan',
  runLabel: 'Send',
  getDefaultValues,
  parseInput,
  run: runWol,
  createResult,
  reduceEvents,
  storage: { version: 1, schema: resultSchema },
  hasData: (result) => result.isSent,
  summarizeResult,
  formatText,
  getProgress: ({ watch }) =>
    watch === null ? null : Math.min(1, watch.elapsedMs / WATCH_DURATION_MS),
  getToast: (result) => (result.isSent ? 'Packet sent' : null),
  loadUi: () => import('./ui'),
};
