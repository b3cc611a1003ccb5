import type { Tool } from '../../runs/tool';
import { DEFAULT_MAX_HOPS, parseTraceInput, type TraceParams } from './input';
import { createTraceTable, findGatewayRtt, formatTraceText, summarizeTraceResult } from './report';
import {
  createTraceResult,
  reduceTraceEvent,
  traceResultSchema,
  type TraceEvent,
  type TraceResult,
} from './result';
import { runTrace } from './run';

export const traceTool: Tool<TraceParams, TraceEvent, TraceResult> = {
  id: 'trace',
  title: 'Traceroute',
  tagline: 'Follow the path to a host',
  description: 'See each router between you and a host, and how long it takes to answer.',
  icon: 'route',
  group: 'diagnose',
  isPremium: true,
  requirement: 'network',
  opensHosts: true,

  getDefaultValues: () => ({
    target: '',
    family: 'auto',
    maxHops: String(DEFAULT_MAX_HOPS),
    keepRunning: 'false',
  }),
  parseInput: parseTraceInput,

  run: runTrace,
  createResult: createTraceResult,
  reduceEvents: (result, events) => events.reduce(reduceTraceEvent, result),
  storage: { version: 1, schema: traceResultSchema },

  hasData: ({ hops }) => hops.length > 0,
  summarizeResult: summarizeTraceResult,
  formatText: formatTraceText,
  toTable: createTraceTable,
  findGatewayRtt,

  loadUi: () => import('./ui'),
};
