import type { StreamPrimitives } from '../../net/http/connect-host';
import { CertificateRejectedError } from '../../net/http/connection';
import { sendHttpRequest, type HttpRequest, type HttpResponse } from '../../net/http/request';
import { formatHttpUrl, formatOrigin, resolveHttpUrl, type HttpUrl } from '../../net/http/url';
import type { RunContext } from '../../runs/tool';
import { sanitizeLine } from '../../text/strings';
import { createCredentials } from './credentials';
import { convertHopError } from './failure';
import { describeRejection, describeResponse } from './hop';
import type { HttpParams } from './input';
import {
  HOP_TIMEOUT_MS,
  MAX_BODY_BYTES,
  MAX_HEADER_COUNT,
  MAX_REDIRECT_COUNT,
  MAX_VALUE_LENGTH,
  RUN_TIMEOUT_MS,
} from './limits';
import { hideSecrets, listCookieValues } from './redaction';
import type { HttpEvent, HttpHop } from './result';
import { checkSecurityHeaders } from './security-headers';
import { getRedirectLocation } from './status';

type HttpContext = Pick<RunContext<HttpEvent>, 'signal' | 'now' | 'emit'> & {
  probes: StreamPrimitives;
};

interface HopRequest extends Pick<HttpRequest, 'method' | 'headers' | 'ip' | 'timeoutMs'> {
  index: number;
  url: HttpUrl;
}

/**
 * Sends one request and emits its hop. Appends the response's cookie values to `secrets`.
 * Returns null when the certificate was rejected.
 */
async function requestHop(
  { index, ...request }: HopRequest,
  secrets: string[],
  { probes, signal, now, emit }: HttpContext,
): Promise<HttpResponse | null> {
  const { url } = request;
  const path = index === 0 ? url.path : hideSecrets(url.path, secrets);
  const urlText = sanitizeLine(formatHttpUrl({ ...url, path }), MAX_VALUE_LENGTH);
  const emitHop = (details: Omit<HttpHop, 'url'>): void =>
    emit({ type: 'hop', index, hop: { url: urlText, ...details } });

  try {
    const response = await sendHttpRequest(probes, {
      ...request,
      signal,
      maxBodyBytes: MAX_BODY_BYTES,
      onHead: (start) => {
        secrets.push(...listCookieValues(start.headers).slice(0, MAX_HEADER_COUNT));
        emitHop(describeResponse(start, null, secrets));
      },
    });
    const body = { byteCount: response.body.length, end: response.bodyEnd };
    emitHop(describeResponse(response, body, secrets));
    return response;
  } catch (error) {
    if (!(error instanceof CertificateRejectedError)) throw convertHopError(error, url, index > 0);
    emitHop(await describeRejection(url.host, error.connection, now()));
    return null;
  }
}

/** Follows redirects one connection at a time. Cookies are never sent back. */
export async function inspectHttp(params: HttpParams, context: HttpContext): Promise<void> {
  const { emit } = context;
  const deadlineMs = performance.now() + RUN_TIMEOUT_MS;
  const visitedUrls = new Set<string>();
  let url = params.url;
  let credentials = url.userInfo ? createCredentials(url.userInfo) : null;
  const secrets = [...(credentials?.secrets ?? [])];

  for (let index = 0; index <= MAX_REDIRECT_COUNT; index++) {
    visitedUrls.add(formatHttpUrl(url));
    const request: HopRequest = {
      index,
      url,
      method: params.method,
      headers: credentials ? { Authorization: credentials.authorization } : {},
      ip: url.host === params.url.host ? params.ip : undefined,
      timeoutMs: Math.max(1, Math.min(HOP_TIMEOUT_MS, Math.round(deadlineMs - performance.now()))),
    };
    const response = await requestHop(request, secrets, context);
    if (!response) return emit({ type: 'end', outcome: 'certificate-rejected' });

    const location = getRedirectLocation(response);
    if (location === null) {
      const securityHeaders = checkSecurityHeaders(url.scheme, response.headers);
      return emit({ type: 'end', outcome: 'answered', securityHeaders });
    }
    const nextUrl = resolveHttpUrl(location, url);
    if (!nextUrl.ok) return emit({ type: 'end', outcome: 'invalid-redirect' });
    if (visitedUrls.has(formatHttpUrl(nextUrl.value))) {
      return emit({ type: 'end', outcome: 'redirect-loop' });
    }
    // As in browsers, credentials are dropped for good at the first change of origin.
    if (formatOrigin(nextUrl.value) !== formatOrigin(url)) credentials = null;
    url = nextUrl.value;
  }
  emit({ type: 'end', outcome: 'too-many-redirects' });
}
