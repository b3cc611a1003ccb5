import type { RunStatus } from '../../runs/run-status';
import type { Summary, Table } from '../../runs/tool';
import { formatBytes, formatCount, formatMs } from '../../text/numbers';
import { formatFields } from '../../text/strings';
import { listNotices } from './notices';
import { formatPhases } from './phases';
import type { HopResponse, HttpHop, HttpResult, SecurityHeader } from './result';
import { formatStatus, getRedirectLocation, rateStatus } from './status';

export const SECURITY_STATE_LABELS: Record<SecurityHeader['state'], string> = {
  present: 'Present',
  missing: 'Missing',
  covered: 'Covered by CSP',
  'needs-https': 'Needs https',
};

export function sumTotalMs(hops: readonly HttpHop[]): number {
  return hops.reduce((totalMs, { timing }) => totalMs + timing.totalMs, 0);
}

export function summarizeHttpResult(result: HttpResult, status: RunStatus): Summary {
  const { hops, outcome } = result;
  const response = hops.at(-1)?.response;
  const notice = listNotices(result).find(({ tone }) => tone !== 'neutral');
  if (notice && outcome !== null && outcome !== 'answered')
    return { text: notice.title, tone: notice.tone };
  if (!response) return { text: 'No answer', tone: 'neutral' };
  if (getRedirectLocation(response) !== null) {
    const redirects = formatCount(hops.length, 'redirect');
    if (status === 'running') return { text: `${redirects} so far`, tone: 'neutral' };
    return {
      text: `No final answer after ${redirects}`,
      tone: status === 'failed' ? 'bad' : 'neutral',
    };
  }

  const redirects = hops.length > 1 ? `, after ${formatCount(hops.length - 1, 'redirect')}` : '';
  const tone = rateStatus(response.status);
  if (!notice)
    return { text: `${formatStatus(response)} in ${formatMs(sumTotalMs(hops))}${redirects}`, tone };
  return {
    text: `${formatStatus(response)}, ${notice.title.toLowerCase()}`,
    tone: tone === 'bad' ? tone : notice.tone,
  };
}

export function formatResponseHead(response: HopResponse): string {
  const omittedCount = response.sentHeaderCount - response.headers.length;
  return [
    `HTTP/${response.httpVersion} ${formatStatus(response)}`,
    ...response.headers.map(({ name, value }) => `${name}: ${value}`),
    ...(omittedCount > 0 ? [`(${formatCount(omittedCount, 'more header')} not shown)`] : []),
  ].join('\n');
}

function formatHop({ url, ip, timing, response }: HttpHop, method: string): string {
  const fields = formatFields([
    ['Address', ip],
    ['Timing', formatPhases(timing)],
    ['Body', response?.body && formatBytes(response.body.byteCount)],
  ]);
  return [`${method} ${url}`, fields, response ? formatResponseHead(response) : 'Not sent'].join(
    '\n',
  );
}

export function formatHttpText(result: HttpResult): string {
  const securityText = formatFields(
    result.securityHeaders.map(({ name, state }) => [name, SECURITY_STATE_LABELS[state]]),
  );
  return [
    ...listNotices(result).map(({ title, message }) => `${title}. ${message}`),
    ...result.hops.map((hop, index) => `${index + 1}. ${formatHop(hop, result.method)}`),
    ...(securityText ? [`Security headers\n${securityText}`] : []),
  ].join('\n\n');
}

function roundMs(valueMs: number | null): number | null {
  return valueMs === null ? null : Number(valueMs.toFixed(2));
}

export function createHopTable({ hops }: HttpResult): Table {
  return {
    columns: [
      'Hop',
      'URL',
      'Address',
      'Status',
      'DNS (ms)',
      'Connect (ms)',
      'TLS (ms)',
      'First byte (ms)',
      'Total (ms)',
      'Body (bytes)',
      'Headers',
    ],
    rows: hops.map(({ url, ip, timing, response }, index) => [
      index + 1,
      url,
      ip,
      response?.status ?? null,
      ...[timing.dnsMs, timing.connectMs, timing.tlsMs, timing.firstByteMs, timing.totalMs].map(
        roundMs,
      ),
      response?.body?.byteCount ?? null,
      response && formatResponseHead(response),
    ]),
  };
}
