import { getIpFamily, getIpRange } from '../../net/address';
import { interleaveFamilies } from '../../net/http/connect-host';
import type { HttpUrl } from '../../net/http/url';
import type { NetworkState } from '../../ports/network';
import { hasProbeErrorCode } from '../../ports/probe-error';
import type { ConnectResult } from '../../ports/probe-primitives';
import { httpTool } from '../http/tool';
import { tlsTool } from '../tls/tool';
import {
  createConnectionFinding,
  createHttpFinding,
  createTlsFinding,
  createUncheckedFinding,
} from './findings';
import { claimStep, emitFinding, runStep, type HealthContext } from './steps';

/** Large CDNs publish four IPv4 and eight IPv6 addresses. This bounds sockets and stored size. */
export const MAX_ADDRESS_COUNT = 16;
/** Leaves room for two lost SYNs. */
const CONNECT_TIMEOUT_MS = 4000;

const NON_GLOBAL_IPV6_RANGES = ['loopback', 'linkLocal', 'uniqueLocal'];

/** Runs `check` on all addresses at once, and returns those that pass. */
async function filterAddresses(
  ips: string[],
  check: (ip: string) => Promise<boolean>,
): Promise<string[]> {
  const outcomes = await Promise.all(ips.map(check));
  return ips.filter((_, index) => outcomes[index]);
}

function isGlobalIpv6(ip: string): boolean {
  return getIpFamily(ip) === 6 && !NON_GLOBAL_IPV6_RANGES.includes(getIpRange(ip));
}

/** A router can advertise an IPv6 default route without giving the phone a usable address. */
function lacksSourceAddress(ip: string, { links }: NetworkState): boolean {
  return (
    isGlobalIpv6(ip) &&
    !links.some(({ addresses }) => addresses.some((address) => isGlobalIpv6(address.ip)))
  );
}

/** Returns whether the port is open. An address that this network cannot reach is not blamed. */
async function checkConnection(ip: string, port: number, context: HealthContext): Promise<boolean> {
  const { probes, signal, network } = context;
  const results: ConnectResult[] = [];
  const request = {
    endpoints: [{ ip, port }],
    timeoutMs: CONNECT_TIMEOUT_MS,
    maxSockets: 1,
    signal,
  };
  try {
    await probes.connectEndpoints(request, (batch) => results.push(...batch));
  } catch (error) {
    if (!hasProbeErrorCode(error, 'no-route')) throw error;
  }
  const [result] = results;
  if (!result || (result.state !== 'open' && lacksSourceAddress(ip, network))) {
    const reason = `This network has no IPv${getIpFamily(ip)} route to it. Check it from another network.`;
    emitFinding(context, createUncheckedFinding('connection', reason, ip));
    return false;
  }
  emitFinding(
    context,
    createConnectionFinding({ ip, port, state: result.state, rttMs: result.rttMs }),
  );
  return result.state === 'open';
}

/** Returns the addresses whose certificate does not rule out a request. */
async function checkCertificates(
  { scheme, host, port }: HttpUrl,
  ips: string[],
  context: HealthContext,
): Promise<string[]> {
  if (scheme === 'http' || ips.length === 0 || !(await claimStep('tls', context))) return ips;
  return filterAddresses(ips, async (ip) => {
    const step = await runStep(tlsTool, { host, port, ip }, context);
    const finding = createTlsFinding({ kind: 'tls', ...step }, ip);
    emitFinding(context, finding);
    if (finding.tone !== 'bad') return true;
    const reason = 'No request is sent without a valid certificate.';
    emitFinding(context, createUncheckedFinding('http', reason, ip));
    return false;
  });
}

async function checkPages(url: HttpUrl, ips: string[], context: HealthContext): Promise<void> {
  if (ips.length === 0 || !(await claimStep('http', context))) return;
  await Promise.all(
    ips.map(async (ip) => {
      const step = await runStep(httpTool, { url, method: 'GET', ip }, context);
      emitFinding(context, createHttpFinding({ kind: 'http', ...step }, ip));
    }),
  );
}

/** Each step covers the addresses that passed the one before. With none left, it costs no run. */
export async function checkAddresses(
  url: HttpUrl,
  allIps: string[],
  context: HealthContext,
): Promise<void> {
  const ips = interleaveFamilies(allIps).slice(0, MAX_ADDRESS_COUNT);
  context.emit({ type: 'addresses', ips: allIps.filter((ip) => ips.includes(ip)) });
  if (allIps.length > ips.length) {
    const reason = `The name has ${allIps.length} addresses, and only ${ips.length} are checked.`;
    emitFinding(context, {
      ...createUncheckedFinding('connection', reason),
      title: 'Some addresses not checked',
    });
  }

  const openIps = await filterAddresses(ips, (ip) => checkConnection(ip, url.port, context));
  const acceptedIps = await checkCertificates(url, openIps, context);
  await checkPages(url, acceptedIps, context);
}
