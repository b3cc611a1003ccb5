import { isIp } from '../../net/address';
import { parseServerChoice } from '../../net/dns/server-choice';
import type { HttpUrl } from '../../net/http/url';
import { hasProbeErrorCode } from '../../ports/probe-error';
import { RunFailure, type FailureText } from '../../runs/run-failure';
import { dnsTool } from '../dns/tool';
import { parseWhoisInput } from '../whois/input';
import { whoisTool } from '../whois/tool';
import { checkAddresses } from './address-checks';
import { createDnsFinding, createWhoisFinding, listDnsAddresses } from './findings';
import type { HealthParams } from './input';
import { claimStep, emitFinding, runStep, type HealthContext } from './steps';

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
