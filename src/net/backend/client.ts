import * as v from 'valibot';
import type { IpFamily } from '../../ports/network';
import { hasProbeErrorCode, ProbeError } from '../../ports/probe-error';
import type { StreamPrimitives } from '../http/connect-host';
import { HttpError } from '../http/http-error';
import { fetchHttpText, type HttpResponse } from '../http/request';
import { BackendError, createStatusError } from './backend-error';

/** Covers a slow cellular link's name resolution, handshakes and one retransmission. */
const DEFAULT_TIMEOUT_MS = 8000;
const DEFAULT_MAX_BODY_BYTES = 64 * 1024;

/** What a backend call needs. A tool's `RunContext` satisfies it. */
export interface Backend {
  probes: StreamPrimitives;
  apiUrl: string | null;
  signal?: AbortSignal;
}

export interface BackendRequest {
  path: string;
  /** When set, the request is a POST with this value as its JSON body. */
  json?: unknown;
  family?: IpFamily;
  timeoutMs?: number;
  maxBodyBytes?: number;
}

export function getBackendUrl({ apiUrl }: Pick<Backend, 'apiUrl'>, path: string): string {
  if (apiUrl === null) throw new BackendError('not-configured', 'apiUrl is null');
  return apiUrl.replace(/\/+$/, '') + path;
}

/** Wraps a failure of the path to the backend. An abort or a fault of the phone passes through. */
export function convertTransportError(error: unknown, signal: AbortSignal | undefined): unknown {
  if (signal?.aborted) return signal.reason;
  if (hasProbeErrorCode(error, 'permission-denied', 'no-descriptors')) return error;
  if (!(error instanceof ProbeError || error instanceof HttpError)) return error;
  switch (error.code) {
    case 'certificate-rejected':
      return new BackendError('certificate-rejected', error.message, { cause: error });
    case 'invalid-response':
    case 'head-too-large':
    case 'body-too-large':
      return new BackendError('invalid-response', error.message, { cause: error });
    default:
      return new BackendError('unreachable', error.message, { cause: error });
  }
}

export function parseResponseJson<Output>(
  schema: v.GenericSchema<unknown, Output>,
  text: string,
): Output {
  const result = v.safeParse(v.pipe(v.string(), v.parseJson(), schema), text);
  if (result.success) return result.output;
  throw new BackendError('invalid-response', 'Response body does not match its wire schema');
}

/** Resolves with a 200 response. Any other outcome is a `BackendError`. */
export async function fetchBackendText(
  backend: Backend,
  { path, json, family, timeoutMs, maxBodyBytes }: BackendRequest,
): Promise<HttpResponse & { text: string }> {
  const response = await fetchHttpText(backend.probes, {
    url: getBackendUrl(backend, path),
    method: json === undefined ? 'GET' : 'POST',
    ...(json !== undefined && {
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify(json),
    }),
    family,
    timeoutMs: timeoutMs ?? DEFAULT_TIMEOUT_MS,
    maxBodyBytes: maxBodyBytes ?? DEFAULT_MAX_BODY_BYTES,
    signal: backend.signal,
  }).catch((error: unknown) => {
    throw convertTransportError(error, backend.signal);
  });
  if (response.status !== 200) throw createStatusError(response, response.text);
  return response;
}

export async function fetchBackendJson<Output>(
  backend: Backend,
  request: BackendRequest,
  responseSchema: v.GenericSchema<unknown, Output>,
): Promise<Output> {
  const { text } = await fetchBackendText(backend, request);
  return parseResponseJson(responseSchema, text);
}
