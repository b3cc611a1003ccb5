import { hasAnswers, isBackendMeasured, type Evidence, type Finding } from '../result';

/** One answering router outside the home may be the modem. Two show that the line carries traffic. */
const MIN_WORKING_LINE_HOP_COUNT = 2;

function hasBackendAnswered(evidence: Evidence): boolean {
  const { backend } = evidence;
  return backend === 'reachable' || backend === 'faulty' || isBackendMeasured(evidence);
}

/** For a run in which neither DNS nor the backend answered. */
function locateOutage({ router, outsideHopCount, backendIp }: Evidence): Finding {
  const hasRouterAnswered = router !== null && router.idleMs !== null;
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

export function findOutage(evidence: Evidence): Finding | null {
  const { backend, dns, outsideHopCount } = evidence;
  if (!hasAnswers(dns)) {
    return hasBackendAnswered(evidence)
      ? { kind: 'dns-dead', parts: ['dns'] }
      : locateOutage(evidence);
  }
  // A router can answer DNS by itself, and a working network can block ping.
  if (outsideHopCount === 0 && !hasBackendAnswered(evidence)) {
    return { kind: 'undecided-outage', parts: ['provider', 'internet'] };
  }
  const isBackendDown = backend === 'unreachable' || backend === 'faulty';
  return isBackendDown ? { kind: 'backend-down', parts: [] } : null;
}
