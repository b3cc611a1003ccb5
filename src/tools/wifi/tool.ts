import { isSameIp } from '../../net/address';
import type { Tool } from '../../runs/tool';
import { createEvidenceTable, formatWifiText, summarizeWifiResult } from './report';
import {
  createWifiResult,
  reduceWifiEvent,
  wifiResultSchema,
  type WifiEvent,
  type WifiResult,
} from './result';
import { runWifiCheck } from './run';

export const wifiTool: Tool<null, WifiEvent, WifiResult> = {
  id: 'wifi',
  title: 'Why is my Wi-Fi slow?',
  tagline: 'Find the weak link in one tap',
  description:
    'Stand where it feels slow, and find out whether the cause is your Wi-Fi, your provider or something else. It takes under 20 seconds and uses up to 500 MB.',
  icon: 'stethoscope',
  group: 'diagnose',
  isPremium: false,
  premiumSteps: ['trace', 'speed'],
  requirement: 'lan',
  runLabel: 'Check',

  getDefaultValues: () => ({}),
  parseInput: () => ({ ok: true, params: null, target: '', values: {} }),

  run: runWifiCheck,
  createResult: createWifiResult,
  reduceEvents: (result, events) => events.reduce(reduceWifiEvent, result),
  storage: { version: 1, schema: wifiResultSchema },

  hasData: ({ progress }) => progress > 0,
  summarizeResult: summarizeWifiResult,
  formatText: formatWifiText,
  getProgress: ({ progress }) => progress,
  toTable: createEvidenceTable,
  findGatewayRtt: ({ router }, gatewayIp) =>
    router !== null && isSameIp(router.ip, gatewayIp) ? router.idleMs : null,

  loadUi: () => import('./ui'),
};
