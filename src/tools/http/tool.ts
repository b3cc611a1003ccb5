import { formatHttpUrl } from '../../net/http/url';
import type { Tool } from '../../runs/tool';
import { parseHttpInput, type HttpParams } from './input';
import { createHopTable, formatHttpText, summarizeHttpResult } from './report';
import { httpResultSchema, reduceHttpEvents, type HttpEvent, type HttpResult } from './result';
import { inspectHttp } from './run';

export const httpTool: Tool<HttpParams, HttpEvent, HttpResult> = {
  id: 'http',
  title: 'HTTP inspector',
  tagline: 'Status, headers, redirects and timing',
  description:
    'Follow a web address through its redirects, with the status, headers and timing of each step.',
  icon: 'arrow-left-right',
  group: 'inspect',
  isPremium: true,
  requirement: 'network',
  opensHosts: true,

  getDefaultValues: () => ({ target: '', method: 'GET' }),
  parseInput: parseHttpInput,

  run: inspectHttp,
  createResult: ({ url, method }) => ({
    url: formatHttpUrl(url),
    method,
    hops: [],
    outcome: null,
    securityHeaders: [],
  }),
  reduceEvents: reduceHttpEvents,
  storage: { version: 1, schema: httpResultSchema },

  hasData: ({ hops }) => hops.length > 0,
  summarizeResult: summarizeHttpResult,
  formatText: formatHttpText,
  toTable: createHopTable,

  loadUi: () => import('./ui'),
};
