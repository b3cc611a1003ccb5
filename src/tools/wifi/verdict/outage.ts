import { hasAnswers, isBackendMeasured, isUndecided, type Evidence, type Finding } from '../result';
import { countPathLoss } from './loss';
import { getLossRatio } from './loss-statistics';

/** One answering router outside the home may be the modem. Two show that the line carries traffic. */
const MIN_WORKING_LINE_HOP_COUNT = 2;
/** From this loss, every lookup and every connection can fail by chance. */
const SEVERE_LOSS_RATIO = 0.25;

function hasBackendAnswered(evidence: Evidence): boolean {
  const { backend } = evidence;
  return backend === 'reachable' || backend === 'faulty' || isBackendMeasured(evidence);
}

/** For a run in which neither DNS nor the backend answered. */
function locateOutage({ router, routerHandshakes, outsideHopCount, backendIp }: Evidence): Finding {
  const hasRouterAnswered =
    (router !== null && router.idleMs !== null) || hasAnswers(routerHandshakes);
  if (!hasRouterAnswered && outsideHopCount === 0) return { kind: 'router-down', parts: ['wifi'] };
  if (!hasRouterAnswered && outsideHopCount === null) {
    return { kind: 'undecided-outage', parts: ['wifi', 'provider', 'dns'] };
  }
  // The backend's address needs no DNS, so its silence is a second sign of an outage.
  if (outsideHopCount === 0 || backendIp !== null) {
    return { kind: 'no-internet', parts: ['provider'] };
  }
  return (outsideHopCount ?? 0) >= MIN_WORKING_LINE_HOP_COUNT
    ? { kind: 'dns-dead', parts: ['dns'] }
    : { kind: 'undecided-outage', parts: ['provider', 'dns'] };
}

function explainFailures(evidence: Evidence): Finding | null {
  const { backend, dns, outsideHopCount } = evidence;
  if (!hasAnswers(dns)) {
    return hasBackendAnswered(evidence)
      ? { kind: 'dns-dead', parts: ['dns'] }
      : locateOutage(evidence);
  }
  if (backend !== 'unreachable' && backend !== 'faulty') return null;
  // A router can answer DNS by itself, and a working network can block ping.
  return outsideHopCount === 0 && !hasBackendAnswered(evidence)
    ? { kind: 'undecided-outage', parts: ['provider', 'internet'] }
    : { kind: 'backend-down', parts: [] };
}

export function findOutage(evidence: Evidence, loss: Finding | null): Finding | null {
  const outage = explainFailures(evidence);
  if (loss === null || getLossRatio(countPathLoss(evidence)) < SEVERE_LOSS_RATIO) return outage;
  if (!isUndecided(loss)) return null;
  return outage?.kind === 'dns-dead'
    ? { kind: 'undecided-outage', parts: [...loss.parts, 'dns'] }
    : outage;
}
