import pLimit from 'p-limit';
import { getIpFamily, isSameIp } from '../../net/address';
import { listAnswers, queryDns, type DnsOptions, type DnsProbes } from '../../net/dns/client';
import { formatName, normalizeName } from '../../net/dns/name';
import { classifyResponse, DNS_FAILURES } from '../../net/dns/outcome';
import { getReverseName } from '../../net/dns/reverse';
import { resolveNamedServer } from '../../net/dns/server-choice';
import { hasProbeErrorCode, ProbeError } from '../../ports/probe-error';
import { RunFailure } from '../../runs/run-failure';
import type { RunContext } from '../../runs/tool';
import type { RdnsParams } from './input';
import type { ForwardResult, RdnsEvent, ReverseName } from './result';

/** Each name costs one more query, so an answer must not be able to cause thousands. */
export const MAX_NAME_COUNT = 100;
const MAX_CONCURRENT_QUERIES = 10;
/** All addresses are compared; this only bounds how many are stored. */
const MAX_ADDRESSES_PER_NAME = 16;

async function checkForward(
  probes: DnsProbes,
  hostname: string,
  ip: string,
  options: DnsOptions,
): Promise<ForwardResult> {
  const type = getIpFamily(ip) === 4 ? 'A' : 'AAAA';
  try {
    const { message } = await queryDns(probes, hostname, type, options);
    const addresses = listAnswers(message, hostname, type).map((record) => record.ip);
    if (addresses.length > 0) {
      return {
        forwardCheck: addresses.some((address) => isSameIp(address, ip)) ? 'confirmed' : 'mismatch',
        addresses: addresses.slice(0, MAX_ADDRESSES_PER_NAME),
      };
    }
    const outcome = classifyResponse(message);
    const isConclusive = outcome === 'answered' || outcome === 'name-not-found';
    return { forwardCheck: isConclusive ? 'no-address' : 'failed', addresses: [] };
  } catch (error) {
    if (options.signal?.aborted || !(error instanceof ProbeError) || error.code === 'no-route') {
      throw error;
    }
    return { forwardCheck: 'failed', addresses: [] };
  }
}

async function lookUpNames(
  ip: string,
  options: DnsOptions,
  { probes, emit }: RunContext<RdnsEvent>,
): Promise<ReverseName[]> {
  const reverseName = getReverseName(ip);
  const { message, server, elapsedMs } = await queryDns(probes, reverseName, 'PTR', options).catch(
    (error: unknown) => {
      if (!hasProbeErrorCode(error, 'timeout', 'resolver-failed')) throw error;
      throw new RunFailure(...DNS_FAILURES['no-response'], { cause: error });
    },
  );
  const answers = listAnswers(message, reverseName, 'PTR');
  const records = [
    ...new Map(answers.map((record) => [normalizeName(record.target), record])).values(),
  ];
  const names = records.slice(0, MAX_NAME_COUNT).map(({ target, ttl }): ReverseName => ({
    hostname: formatName(target),
    ttl,
    forwardCheck: 'unchecked',
    addresses: [],
  }));
  const omittedNameCount = message.malformedRecordCount + records.length - names.length;
  const response = { status: message.rcode, server, elapsedMs, omittedNameCount };
  emit({ kind: 'response', response, names });

  const outcome = classifyResponse(message);
  if (outcome === 'name-not-found') {
    throw new RunFailure(
      'This address has no name',
      'That is common. Only the address’s owner, usually the internet provider, can add one.',
    );
  }
  if (outcome !== 'answered') throw new RunFailure(...DNS_FAILURES[outcome]);
  return names;
}

export async function runRdns(params: RdnsParams, context: RunContext<RdnsEvent>): Promise<void> {
  const { probes, signal, emit } = context;
  const server = params.server && (await resolveNamedServer(probes, params.server, signal));
  if (params.server && !server) throw new RunFailure(...DNS_FAILURES['server-not-found']);

  const options = { server, signal };
  const names = await lookUpNames(params.ip, options, context);
  await pLimit(MAX_CONCURRENT_QUERIES).map(names, async ({ hostname }) => {
    const forward = await checkForward(probes, hostname, params.ip, options);
    emit({ kind: 'forward', hostname, forward });
  });
}
