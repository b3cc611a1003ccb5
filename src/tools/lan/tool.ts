import type { Tool } from '../../runs/tool';
import { getDefaultLanValues, getLanConfirmation, parseLanInput, type LanParams } from './input';
import { addSavedNames, finalizeLanResult } from './known/finalize-result';
import { createLanTable, formatLanText, summarizeLanResult } from './report';
import {
  createLanResult,
  lanResultSchema,
  reduceLanEvents,
  type LanEvent,
  type LanResult,
} from './result';
import { runLanScan } from './run';

// There is no `compareRuns`: the previous run on the same range may be from another home. The
// result carries its own comparison, with the last scan of the same network.
export const lanTool: Tool<LanParams, LanEvent, LanResult> = {
  id: 'lan',
  title: 'LAN scan',
  tagline: 'Every device on your network',
  description:
    'Find the devices on your network, with their names, models and services. Scan again later to see what is new or gone.',
  icon: 'radar',
  group: 'discover',
  isPremium: true,
  requirement: 'lan',
  getDefaultValues: getDefaultLanValues,
  parseInput: parseLanInput,
  getConfirmation: getLanConfirmation,
  run: runLanScan,
  createResult: createLanResult,
  reduceEvents: reduceLanEvents,
  finalizeResult: finalizeLanResult,
  refreshResult: addSavedNames,
  storage: { version: 1, schema: lanResultSchema },
  hasData: ({ devices, progress }) => devices.length > 0 || progress === 1,
  summarizeResult: summarizeLanResult,
  formatText: formatLanText,
  getProgress: ({ progress }) => progress,
  toTable: createLanTable,
  findGatewayRtt: ({ devices }, gatewayIp) =>
    devices.find(({ ip }) => ip === gatewayIp)?.rttMs ?? null,
  loadUi: () => import('./ui'),
};
