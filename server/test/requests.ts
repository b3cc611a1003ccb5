import { DOWNLOAD_PATH, UPLOAD_PATH } from '../../src/wire/speed';

export function createForwardingHeaders(forwardedFor?: string): Record<string, string> {
  return forwardedFor === undefined ? {} : { 'x-forwarded-for': forwardedFor };
}

/** Downloads a whole payload, and returns the response's status. */
export async function getDownloadStatus(
  url: string,
  byteCount: number | string,
  forwardedFor?: string,
): Promise<number> {
  const response = await fetch(`${url}${DOWNLOAD_PATH}?bytes=${byteCount}`, {
    headers: createForwardingHeaders(forwardedFor),
  });
  await response.arrayBuffer();
  return response.status;
}

export function uploadBytes(
  url: string,
  byteCount: number,
  forwardedFor?: string,
): Promise<Response> {
  return fetch(url + UPLOAD_PATH, {
    method: 'POST',
    headers: createForwardingHeaders(forwardedFor),
    body: new Uint8Array(byteCount),
  });
}
