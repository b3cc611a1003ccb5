import { getIpFamily } from '../../net/address';
import type { FailureText } from '../../runs/run-failure';
import { formatMs } from '../../text/numbers';
import { formatList } from '../../text/strings';
import { dnsTool } from '../dns/tool';
import { listNotices } from '../http/notices';
import { httpTool } from '../http/tool';
import type { TlsInspection } from '../tls/result';
import { tlsTool } from '../tls/tool';
import { whoisTool } from '../whois/tool';
import type { Evidence, EvidenceOf, Finding, Topic } from './result';

export const TOPIC_LABELS: Record<Topic, string> = {
  dns: 'DNS',
  connection: 'Connection',
  tls: 'Certificate',
  http: 'Web page',
  whois: 'Domain expiry',
};

type Judgment = Pick<Finding, 'tone' | 'title'> & { advice?: string };

function createFinding(
  evidence: Evidence,
  ip: string | null,
  { tone, title, advice }: Judgment,
): Finding {
  return {
    topic: evidence.kind,
    ip,
    tone,
    title,
    advice: advice ?? null,
    isUnchecked: false,
    evidence,
  };
}

function judgeFailure({ message, advice }: FailureText): Judgment {
  return { tone: 'bad', title: message, advice };
}

export function createUncheckedFinding(
  topic: Topic,
  reason: string,
  ip: string | null = null,
): Finding {
  const title = `${TOPIC_LABELS[topic]} not checked`;
  return { topic, ip, tone: 'neutral', title, advice: reason, isUnchecked: true, evidence: null };
}

/** Such as "1 IPv4 and 2 IPv6 addresses". */
function describeAddressCounts(ips: readonly string[]): string {
  const counts = [4, 6]
    .map((family) => ({ family, count: ips.filter((ip) => getIpFamily(ip) === family).length }))
    .filter(({ count }) => count > 0);
  const noun = counts.at(-1)?.count === 1 ? 'address' : 'addresses';
  return `${formatList(counts.map(({ family, count }) => `${count} IPv${family}`))} ${noun}`;
}

export function listDnsAddresses({ result }: EvidenceOf<'dns'>): string[] {
  const records = result.queries.flatMap((query) =>
    query.records.filter(({ type }) => type === query.type),
  );
  return [...new Set(records.flatMap(({ host }) => host ?? []))];
}

/** `localIps` are the addresses that the system knows without DNS, such as from mDNS. */
export function createDnsFinding(
  evidence: EvidenceOf<'dns'>,
  localIps: readonly string[],
): Finding {
  const { result, failure } = evidence;
  if (localIps.length > 0) {
    const advice = 'This device knows the name some other way, such as Bonjour. Others may not.';
    return createFinding(evidence, null, { tone: 'neutral', title: 'Name not in DNS', advice });
  }
  if (failure) {
    return createFinding(evidence, null, judgeFailure(failure));
  }
  const ips = listDnsAddresses(evidence);
  const summary = dnsTool.summarizeResult(result, 'success');
  if (ips.length === 0) {
    return createFinding(evidence, null, {
      tone: 'bad',
      title: 'The name has no address',
      advice: `${summary.text}.`,
    });
  }
  const title = summary.tone === 'good' ? `Name has ${describeAddressCounts(ips)}` : summary.text;
  return createFinding(evidence, null, { tone: summary.tone, title });
}

export function createConnectionFinding(result: EvidenceOf<'connection'>['result']): Finding {
  const { ip, port, state, rttMs } = result;
  const judgments: Record<typeof state, Judgment> = {
    open: { tone: 'good', title: `Port ${port} answers in ${formatMs(rttMs)}` },
    closed: {
      tone: 'bad',
      title: `Port ${port} refuses connections`,
      advice: 'Check that the web server is running and listens on this address.',
    },
    filtered: {
      tone: 'bad',
      title: `Port ${port} does not answer`,
      advice: 'The machine may be off or behind a firewall, or this DNS record may be out of date.',
    },
  };
  return createFinding({ kind: 'connection', result, failure: null }, ip, judgments[state]);
}

function getCertificateAdvice({
  verdicts: { trust, name, dates },
  faults,
}: TlsInspection): string | undefined {
  if (name.tone === 'bad') return name.reason;
  if (dates.status === 'not-yet-valid')
    return 'Check the date on this device, and where the certificate was made.';
  if (dates.status === 'expired' || dates.status === 'expiring') {
    return 'Renew the certificate, and make sure that the server on this address uses the new one.';
  }
  return faults[0]?.reason ?? (trust.tone === 'bad' ? trust.reason : undefined);
}

export function createTlsFinding(evidence: EvidenceOf<'tls'>, ip: string): Finding {
  const { result, failure } = evidence;
  if (failure) return createFinding(evidence, ip, judgeFailure(failure));
  const { tone, text } = tlsTool.summarizeResult(result, 'success');
  const advice = result.inspection ? getCertificateAdvice(result.inspection) : undefined;
  return createFinding(evidence, ip, { tone, title: `Certificate: ${text.toLowerCase()}`, advice });
}

export function createHttpFinding(evidence: EvidenceOf<'http'>, ip: string): Finding {
  const { result, failure } = evidence;
  if (failure) return createFinding(evidence, ip, judgeFailure(failure));
  const { tone, text } = httpTool.summarizeResult(result, 'success');
  const advice = listNotices(result).find((notice) => notice.tone !== 'neutral')?.message;
  const title = result.outcome === 'answered' ? `Page answers ${text}` : text;
  return createFinding(evidence, ip, { tone, title, advice });
}

export function createWhoisFinding(evidence: EvidenceOf<'whois'>): Finding {
  const { result, failure } = evidence;
  // A registry or backend that cannot be reached says nothing about the server.
  if (failure) return createUncheckedFinding('whois', `${failure.message}. ${failure.advice}`);
  const { tone, text } = whoisTool.summarizeResult(result, 'success');
  return createFinding(evidence, null, { tone, title: text });
}
