import { isSameIp } from '../../net/address';
import { countSamples } from '../../net/icmp/statistics';
import type { Tool } from '../../runs/tool';
import { parsePingInput, type PingParams } from './input';
import { createPingTable, formatPingText, summarizePingResult } from './report';
import {
  createPingResult,
  pingResultSchema,
  reducePingEvents,
  type PingEvent,
  type PingResult,
} from './result';
import { runPing } from './run';

export const pingTool: Tool<PingParams, PingEvent, PingResult> = {
  id: 'ping',
  title: 'Ping',
  tagline: 'Watch delay and loss live',
  description: 'See how quickly and how reliably a host answers, on a live chart.',
  icon: 'activity',
  group: 'diagnose',
  isPremium: false,
  requirement: 'network',
  opensHosts: true,

  getDefaultValues: ({ pingIntervalMs }) => ({
    target: '',
    family: 'auto',
    intervalSeconds: String(pingIntervalMs / 1000),
    intervalMs: undefined,
    count: '',
  }),
  parseInput: parsePingInput,

  run: runPing,
  createResult: createPingResult,
  reduceEvents: reducePingEvents,
  storage: { version: 1, schema: pingResultSchema },

  hasData: ({ samples }) => samples.length > 0,
  summarizeResult: summarizePingResult,
  formatText: formatPingText,
  getProgress: ({ count, statistics }) =>
    count === null ? null : countSamples(statistics) / count,
  toTable: createPingTable,
  findGatewayRtt: ({ ip, statistics }, gatewayIp) =>
    ip !== null && isSameIp(ip, gatewayIp) ? statistics.lastMs : null,

  loadUi: () => import('./ui'),
};
