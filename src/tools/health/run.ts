import { getIpFamily, getIpRange, isIp } from '../../net/address';
import { parseServerChoice } from '../../net/dns/server-choice';
import { interleaveFamilies } from '../../net/http/connect-host';
import type { HttpUrl } from '../../net/http/url';
import type { NetworkState } from '../../ports/network';
import { hasProbeErrorCode } from '../../ports/probe-error';
import type { ConnectResult } from '../../ports/probe-primitives';
import { collectResult } from '../../runs/collect-result';
import { describeFailure, RunFailure, type FailureText } from '../../runs/run-failure';
import type { RunContext, Tool } from '../../runs/tool';
import { dnsTool } from '../dns/tool';
import { httpTool } from '../http/tool';
import { tlsTool } from '../tls/tool';
import { parseWhoisInput } from '../whois/input';
import { whoisTool } from '../whois/tool';
import {
  createConnectionFinding,
  createDnsFinding,
  createHttpFinding,
  createTlsFinding,
  createUncheckedFinding,
  createWhoisFinding,
  listDnsAddresses,
} from './findings';
import type { HealthParams } from './input';
import type { Finding, HealthEvent } from './result';

/** Large CDNs publish four IPv4 and eight IPv6 addresses. This bounds sockets and stored size. */
export const MAX_ADDRESS_COUNT = 16;
/** Leaves room for two lost SYNs. */
const CONNECT_TIMEOUT_MS = 4000;

const PREMIUM_STEP_TOOLS = { tls: tlsTool, http: httpTool, whois: whoisTool };
const NON_GLOBAL_IPV6_RANGES = ['loopback', 'linkLocal', 'uniqueLocal'];

type HealthContext = RunContext<HealthEvent>;

function emitFinding(context: HealthContext, finding: Finding): void {
  context.emit({ type: 'finding', finding });
}

/** Runs another tool. Its failure is evidence about the server, not the end of the check. */
async function runStep<Params, Event, Result extends object>(
  tool: Tool<Params, Event, Result>,
  params: NoInfer<Params>,
  context: HealthContext,
): Promise<{ result: Result; failure: FailureText | null }> {
  let failure: FailureText | null = null;
  const run: typeof tool.run = (...args) =>
    tool.run(...args).catch((error: unknown) => {
      if (context.signal.aborted || hasProbeErrorCode(error, 'permission-denied', 'no-descriptors'))
        throw error;
      failure = describeFailure(error);
    });
  const result = await collectResult({ ...tool, run }, params, context);
  return { result, failure };
}

async function claimStep(
  topic: keyof typeof PREMIUM_STEP_TOOLS,
  context: HealthContext,
): Promise<boolean> {
  const { id, title } = PREMIUM_STEP_TOOLS[topic];
  const isClaimed = await context.claimPremiumStep(id);
  if (!isClaimed) {
    const reason = `Today’s free ${title} run is used up. Try again tomorrow, or get Premium.`;
    emitFinding(context, createUncheckedFinding(topic, reason));
  }
  return isClaimed;
}

async function findAddresses(
  host: string,
  context: HealthContext,
): Promise<{ ips: string[]; failure: FailureText | null }> {
  const { probes, signal, network } = context;
  if (isIp(host)) return { ips: await probes.resolveHost(host, { signal }), failure: null };

  const systemResolver = parseServerChoice('', network);
  const serverLabel = systemResolver.ok ? systemResolver.value.label : '';
  const step = await runStep(
    dnsTool,
    { name: host, types: ['A', 'AAAA'], server: null, serverLabel },
    context,
  );
  const evidence = { kind: 'dns', ...step } as const;
  const dnsIps = listDnsAddresses(evidence);
  // Names that end in .local or .localhost resolve without DNS (RFC 6762 and RFC 6761).
  const localIps =
    dnsIps.length === 0 && /(^|\.)local(host)?$/.test(host)
      ? await probes.resolveHost(host, { signal }).catch((error: unknown) => {
          if (hasProbeErrorCode(error, 'name-not-found', 'resolver-failed')) return [];
          throw error;
        })
      : [];
  emitFinding(context, createDnsFinding(evidence, localIps));
  return localIps.length > 0
    ? { ips: localIps, failure: null }
    : { ips: dnsIps, failure: step.failure };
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

async function checkAddresses(
  url: HttpUrl,
  allIps: string[],
  context: HealthContext,
): Promise<void> {
  const { host, port } = url;
  const ips = interleaveFamilies(allIps).slice(0, MAX_ADDRESS_COUNT);
  context.emit({ type: 'addresses', ips: allIps.filter((ip) => ips.includes(ip)) });
  if (allIps.length > ips.length) {
    const reason = `The name has ${allIps.length} addresses, and only ${ips.length} are checked.`;
    emitFinding(context, {
      ...createUncheckedFinding('connection', reason),
      title: 'Some addresses not checked',
    });
  }

  const openFlags = await Promise.all(ips.map((ip) => checkConnection(ip, port, context)));
  const openIps = ips.filter((_, index) => openFlags[index]);
  // A server that is down costs no daily run.
  if (openIps.length === 0) return;
  const canCheckTls = url.scheme === 'https' && (await claimStep('tls', context));
  const canCheckHttp = await claimStep('http', context);

  async function checkCertificate(ip: string): Promise<void> {
    const step = await runStep(tlsTool, { host, port, ip }, context);
    emitFinding(context, createTlsFinding({ kind: 'tls', ...step }, ip));
  }

  async function checkPage(ip: string): Promise<void> {
    const step = await runStep(httpTool, { url, method: 'GET', ip }, context);
    emitFinding(context, createHttpFinding({ kind: 'http', ...step }, ip, canCheckTls));
  }

  await Promise.all([
    ...(canCheckTls ? openIps.map(checkCertificate) : []),
    ...(canCheckHttp ? openIps.map(checkPage) : []),
  ]);
}

/** Returns the DNS failure that left nothing to check, if there was one. */
async function checkServer(url: HttpUrl, context: HealthContext): Promise<FailureText | null> {
  const { ips, failure } = await findAddresses(url.host, context);
  await checkAddresses(url, ips, context);
  return failure;
}

async function checkDomain(host: string, context: HealthContext): Promise<void> {
  const input = parseWhoisInput({ target: host });
  // Addresses and local names have no registration that could expire.
  if (isIp(host) || !input.ok) return;
  // Without a backend the step fails at once, and must cost no daily run.
  if (context.apiUrl !== null && !(await claimStep('whois', context))) return;
  const step = await runStep(whoisTool, input.params, context);
  emitFinding(context, createWhoisFinding({ kind: 'whois', ...step }));
}

export async function checkHealth({ url }: HealthParams, context: HealthContext): Promise<void> {
  const [dnsFailure] = await Promise.all([
    checkServer(url, context),
    checkDomain(url.host, context),
  ]);
  // Thrown last, because an expired domain is often what explains it.
  if (dnsFailure) throw new RunFailure(dnsFailure.message, dnsFailure.advice);
}
