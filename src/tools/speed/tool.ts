import type { Tool } from '../../runs/tool';
import { getCellularConfirmation } from './data-limit';
import { formatText, summarizeResult, toTable } from './report';
import {
  createResult,
  reduceEvents,
  resultSchema,
  type SpeedEvent,
  type SpeedResult,
} from './result';
import { runSpeedTest } from './run';

export const speedTool: Tool<null, SpeedEvent, SpeedResult> = {
  id: 'speed',
  title: 'Speed test',
  tagline: 'Download, upload and latency',
  description:
    'See how fast your connection is and what it is good for. It takes about ten seconds and uses up to 500 MB, or 100 MB on mobile data.',
  icon: 'gauge',
  group: 'diagnose',
  isPremium: true,
  requirement: 'network',
  getDefaultValues: () => ({}),
  parseInput: () => ({ ok: true, params: null, target: '', values: {} }),
  getConfirmation: (_params, network) => getCellularConfirmation(network),
  run: runSpeedTest,
  createResult,
  reduceEvents,
  storage: { version: 1, schema: resultSchema },
  hasData: (result) => result.latencyMs !== null,
  summarizeResult,
  formatText,
  getProgress: (result) => result.progress,
  toTable,
  loadUi: () => import('./ui'),
};
