import { getHeaderValues, type HttpHeader } from '../../net/http/headers';
import type { HttpScheme } from '../../net/http/url';
import type { SecurityHeader } from './result';

const HSTS_HEADER = 'Strict-Transport-Security';
const CSP_HEADER = 'Content-Security-Policy';
const FRAME_OPTIONS_HEADER = 'X-Frame-Options';

/** What each header does, in the user's words. */
export const SECURITY_HEADER_PURPOSES: Readonly<Record<string, string>> = {
  [HSTS_HEADER]: 'Keeps browsers on https',
  [CSP_HEADER]: 'Limits what a page may load and run',
  'X-Content-Type-Options': 'Stops browsers guessing file types',
  [FRAME_OPTIONS_HEADER]: 'Stops other sites framing the page',
  'Referrer-Policy': 'Limits what links reveal to other sites',
  'Permissions-Policy': 'Limits camera, location and the like',
};

export function checkSecurityHeaders(
  scheme: HttpScheme,
  headers: readonly HttpHeader[],
): SecurityHeader[] {
  const hasFrameAncestors = getHeaderValues(headers, CSP_HEADER).some((policy) =>
    policy.split(/[;,]/).some((directive) => /^frame-ancestors\b/i.test(directive.trim())),
  );

  function getState(name: string): SecurityHeader['state'] {
    // Browsers ignore this header over plain HTTP (RFC 6797).
    if (name === HSTS_HEADER && scheme === 'http') return 'needs-https';
    if (getHeaderValues(headers, name).some((value) => value !== '')) return 'present';
    return name === FRAME_OPTIONS_HEADER && hasFrameAncestors ? 'covered' : 'missing';
  }

  return Object.keys(SECURITY_HEADER_PURPOSES).map((name) => ({ name, state: getState(name) }));
}
