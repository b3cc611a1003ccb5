import {
  FINDING_KINDS,
  hasAnswers,
  isBackendMeasured,
  isUndecided,
  type Evidence,
  type Finding,
  type Part,
  type PartStatus,
  type Point,
  type Verdict,
} from '../result';
import { findLowSpeed, findQueue, findWifiSpikes, listDelayFindings } from './delay';
import { findLoss } from './loss';
import { getLossRatio } from './loss-statistics';
import { findOutage } from './outage';

/** A resolver needs 20 to 120 ms for a name that it lacks. */
const SLOW_DNS_MS = 180;
/** A lookup may cross the path twice, as when it first opens a connection. */
const DNS_ROUND_TRIP_COUNT = 2;

const OUTAGE_KINDS: Finding['kind'][] = ['router-down', 'no-internet', 'dns-dead'];

/** Lookups cross the same links, so their delay and their loss are not the resolver's fault. */
function findSlowDns(evidence: Evidence, hasPathLoss: boolean): Finding | null {
  const { dns, router, provider, internet } = evidence;
  const lookupMs = hasPathLoss ? dns?.minMs : dns?.medianMs;
  if (dns === null || lookupMs === null || lookupMs === undefined) return null;
  const pathMs = provider?.idleMs ?? internet?.idleMs ?? router?.idleMs ?? 0;
  const isMostlyFailing = !hasPathLoss && getLossRatio(dns) > 0.5;
  if (lookupMs < SLOW_DNS_MS + DNS_ROUND_TRIP_COUNT * pathMs && !isMostlyFailing) return null;
  if (hasPathLoss) return { kind: 'undecided-delay', parts: ['dns'] };
  return hasRoundTrip(provider) || hasRoundTrip(internet)
    ? { kind: 'dns-slow', parts: ['dns'] }
    : { kind: 'undecided-delay', parts: ['provider', 'dns'] };
}

function listFindings(evidence: Evidence): Finding[] {
  // A portal decides which probes pass, so the other figures describe only its filter.
  if (evidence.backend === 'intercepted') return [{ kind: 'portal', parts: ['provider'] }];
  const loss = findLoss(evidence);
  const delays = listDelayFindings(evidence);
  // Loss and delay slow TCP down wherever the bottleneck is.
  const lowSpeed = loss === null && delays.length === 0 ? findLowSpeed(evidence) : null;
  return [
    findOutage(evidence, loss),
    loss,
    ...delays,
    findWifiSpikes(evidence),
    findSlowDns(evidence, loss !== null),
    findQueue(evidence),
    lowSpeed,
  ]
    .filter((finding) => finding !== null)
    .sort((left, right) => FINDING_KINDS.indexOf(left.kind) - FINDING_KINDS.indexOf(right.kind));
}

function hasRoundTrip(point: Point | null): boolean {
  return point !== null && point.idleMs !== null;
}

function isPartMeasured(evidence: Evidence, part: Part): boolean {
  const { router, provider, internet, dns, backend } = evidence;
  if (part === 'wifi') return [router, provider, internet].some(hasRoundTrip);
  if (backend === 'intercepted') return false;
  if (part === 'provider') return [provider, internet].some(hasRoundTrip);
  return part === 'dns' ? hasAnswers(dns) : isBackendMeasured(evidence);
}

function getPartStatus(evidence: Evidence, findings: Finding[], part: Part): PartStatus {
  const ownFindings = findings.filter(({ parts }) => parts.includes(part));
  if (ownFindings.length === 0) return isPartMeasured(evidence, part) ? 'good' : 'unchecked';
  if (ownFindings.some(({ kind }) => kind === 'portal')) return 'blocked';
  if (ownFindings.some(({ kind }) => OUTAGE_KINDS.includes(kind))) return 'down';
  return ownFindings.every(isUndecided) ? 'suspect' : 'weak';
}

export function decideVerdict(evidence: Evidence): Verdict {
  const findings = listFindings(evidence);
  const getStatus = (part: Part): PartStatus => getPartStatus(evidence, findings, part);
  return {
    kind: findings[0]?.kind ?? 'healthy',
    findings,
    statuses: {
      wifi: getStatus('wifi'),
      provider: getStatus('provider'),
      internet: getStatus('internet'),
      dns: getStatus('dns'),
    },
  };
}
