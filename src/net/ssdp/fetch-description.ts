import { ProbeError } from '../../ports/probe-error';
import type { StreamPrimitives } from '../http/connect-host';
import { HttpError } from '../http/http-error';
import { fetchHttpText } from '../http/request';
import { parseHttpUrl, type HttpUrl } from '../http/url';
import type { UpnpDescription } from './parse-description';

/** Televisions and routers build the document on request, on slow processors. */
const DESCRIPTION_TIMEOUT_MS = 1500;
/** Five times the largest real description seen. */
const MAX_DESCRIPTION_BYTES = 64 * 1024;

/**
 * Accepts `location` only if it is plain HTTP on the address that announced it. Otherwise any
 * device could make the phone send a request to a host of its choice.
 */
export function parseDescriptionUrl(location: string | null, announcerIp: string): HttpUrl | null {
  const url = parseHttpUrl(location ?? undefined);
  if (!url.ok || url.value.scheme !== 'http' || url.value.host !== announcerIp) return null;
  return { ...url.value, userInfo: null };
}

/** Follows no redirect. Returns null unless the device serves a valid description in time. */
export async function fetchDescription(
  primitives: StreamPrimitives,
  url: HttpUrl,
  signal: AbortSignal,
): Promise<UpnpDescription | null> {
  try {
    const response = await fetchHttpText(primitives, {
      method: 'GET',
      url,
      ip: url.host,
      timeoutMs: DESCRIPTION_TIMEOUT_MS,
      maxBodyBytes: MAX_DESCRIPTION_BYTES,
      signal,
    });
    if (response.status !== 200) return null;
    const { parseDescription } = await import('./parse-description');
    return parseDescription(response.text);
  } catch (error) {
    const isDeviceFault = error instanceof ProbeError || error instanceof HttpError;
    if (signal.aborted || !isDeviceFault) throw error;
    return null;
  }
}
