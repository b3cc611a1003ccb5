import * as v from 'valibot';
import { listSuccessfulRows } from '../../../db/history';
import { getIpRange, isIp } from '../../../net/address';
import { BackendError } from '../../../net/backend/backend-error';
import { convertTransportError } from '../../../net/backend/client';
import { CertificateRejectedError } from '../../../net/http/connection';
import { getHeader } from '../../../net/http/headers';
import { sendHttpRequest } from '../../../net/http/request';
import { DEFAULT_PORTS, requireHttpUrl, resolveHttpUrl, type HttpUrl } from '../../../net/http/url';
import { isLocalHost } from '../../../net/links';
import { CONNECT_TIMEOUT_MS, findTestServer } from '../../../net/throughput/test-server';
import { findMatchingSan } from '../../../net/x509/host-match';
import { loadCertificateParser } from '../../../net/x509/load-parser';
import type { NetworkState } from '../../../ports/network';
import { LATENCY_PATH } from '../../../wire/speed';
import type { BackendState } from '../result';
import { lookUpAddress } from './dns';
import type { StepContext } from './step-context';

/** Network Authentication Required (RFC 6585). */
const PORTAL_STATUS = 511;
/** How many earlier checks are searched for the backend's address. */
const MAX_PAST_RUN_COUNT = 20;

const pastRunSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({ backend: v.literal('reachable'), backendIp: v.pipe(v.string(), v.check(isIp)) }),
);

export interface BackendLocation {
  backend: BackendState;
  backendIp: string | null;
}

function isBeyondRouter(host: string, network: NetworkState): boolean {
  if (host === 'localhost' || isLocalHost(host, network)) return false;
  return !isIp(host) || !['loopback', 'unspecified'].includes(getIpRange(host));
}

/** Null also for a backend on this device or its LAN, which says nothing about the line. */
export function findRemoteBackendUrl({ apiUrl, network }: StepContext): HttpUrl | null {
  const url = apiUrl === null ? null : requireHttpUrl(apiUrl);
  return url && isBeyondRouter(url.host, network) ? url : null;
}

/** A portal presents its own name. An expired certificate or a wrong clock leaves ours in place. */
async function isCertificateForHost(cause: unknown, host: string): Promise<boolean> {
  const leaf = cause instanceof CertificateRejectedError && cause.connection.stream.tls?.chain[0];
  if (!leaf) return false;
  const parseCertificate = await loadCertificateParser();
  return findMatchingSan(host, parseCertificate(leaf).fields?.sans ?? []) !== null;
}

async function classifyError(error: BackendError, host: string): Promise<BackendState> {
  switch (error.kind) {
    case 'invalid-response':
      return 'intercepted';
    case 'certificate-rejected':
      return (await isCertificateForHost(error.cause, host)) ? 'faulty' : 'intercepted';
    case 'refused':
      return error.refusal?.status === PORTAL_STATUS ? 'intercepted' : 'faulty';
    case 'unreachable':
    case 'not-configured':
      return error.kind;
  }
}

async function contactBackend(url: HttpUrl, context: StepContext): Promise<BackendLocation> {
  try {
    return { backend: 'reachable', backendIp: (await findTestServer(context)).ip };
  } catch (error) {
    if (!(error instanceof BackendError)) throw error;
    return { backend: await classifyError(error, url.host), backendIp: null };
  }
}

async function findPastBackendIp({ database }: StepContext): Promise<string | null> {
  const rows = await listSuccessfulRows(database, { toolId: 'wifi', limit: MAX_PAST_RUN_COUNT });
  const pastRuns = rows.map((row) => v.safeParse(pastRunSchema, row.resultJson));
  return pastRuns.find((pastRun) => pastRun.success)?.output.backendIp ?? null;
}

/** Contacts the backend, and finds an address for it even when that fails. */
export async function locateBackend(url: HttpUrl, context: StepContext): Promise<BackendLocation> {
  const [location, currentIp] = await Promise.all([
    contactBackend(url, context),
    isIp(url.host) ? url.host : lookUpAddress(url.host, context),
  ]);
  if (location.backendIp !== null) return location;
  // Portals and DNS filters answer with a local address.
  const isUsable = currentIp !== null && isBeyondRouter(currentIp, context.network);
  return { ...location, backendIp: isUsable ? currentIp : await findPastBackendIp(context) };
}

/** Most portals drop https and answer plain http with their page, or with a redirect to it. */
async function isPlainHttpIntercepted({ host }: HttpUrl, context: StepContext): Promise<boolean> {
  const { probes, signal } = context;
  const url: HttpUrl = {
    scheme: 'http',
    host,
    port: DEFAULT_PORTS.http,
    path: LATENCY_PATH,
    userInfo: null,
  };
  try {
    const { status, headers } = await sendHttpRequest(probes, {
      method: 'GET',
      url,
      timeoutMs: CONNECT_TIMEOUT_MS,
      maxBodyBytes: 0,
      signal,
    });
    const location = getHeader(headers, 'location');
    if (!location) return status === 200 || status === PORTAL_STATUS;
    const target = resolveHttpUrl(location, url);
    return target.ok && target.value.host !== host;
  } catch (error) {
    if (convertTransportError(error, signal) instanceof BackendError) return false;
    throw error;
  }
}

/** For a backend that was unreachable: a portal may explain it, and so may one lost packet. */
export async function recheckBackend(url: HttpUrl, context: StepContext): Promise<BackendState> {
  const [{ backend }, isIntercepted] = await Promise.all([
    contactBackend(url, context),
    isPlainHttpIntercepted(url, context),
  ]);
  return backend === 'unreachable' && isIntercepted ? 'intercepted' : backend;
}
