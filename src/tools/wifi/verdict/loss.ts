import {
  hasAnswers,
  isBackendMeasured,
  POINT_NAMES,
  type Evidence,
  type Finding,
  type LossCounts,
  type PointName,
} from '../result';
import { calculateLossPValue, getLossRatio, sumLossCounts } from './loss-statistics';
import { createLinkFinding, listSpans, type Span } from './spans';

/** From here calls break up and TCP slows down. */
const MIN_LOSS_RATIO = 0.01;
/** Fewer lost probes are chance, whatever their ratio. */
const MIN_LOST_COUNT = 3;
const MAX_P_VALUE = 0.005;
/** Stricter, for moving the blame away from a nearer link that loses traffic too. */
const MAX_OVERRIDING_P_VALUE = 0.00001;
/** Routers that lose more than this may just have similar ping limits. */
const MAX_ROUTER_ONLY_LOSS_RATIO = 0.4;

type LossSpan = Span<LossCounts>;

export function isLossy(counts: LossCounts): boolean {
  return counts.lostCount >= MIN_LOST_COUNT && getLossRatio(counts) >= MIN_LOSS_RATIO;
}

function sumSpans(spans: LossSpan[]): LossCounts {
  return sumLossCounts(spans.map((span) => span.value));
}

/** Whether a point drops its own ping replies: traffic through it, or TCP to it, loses less. */
export function isRateLimited(evidence: Evidence, pointName: PointName): boolean {
  const point = evidence[pointName];
  if (point === null) return false;
  const furtherNames = POINT_NAMES.slice(POINT_NAMES.indexOf(pointName) + 1);
  const baselines: (LossCounts | null)[] = furtherNames.map((name) => evidence[name]);
  if (pointName === 'router') baselines.push(evidence.routerHandshakes);
  return baselines.some(
    (baseline) => baseline !== null && calculateLossPValue(point, baseline) < MAX_P_VALUE,
  );
}

/** The points whose lost probes can stand for lost traffic. */
export function listLossSpans(evidence: Evidence): LossSpan[] {
  return listSpans((pointName): LossCounts | null => {
    const point = evidence[pointName];
    if (hasAnswers(point) && !isRateLimited(evidence, pointName)) return point;
    const { router, routerHandshakes } = evidence;
    if (pointName !== 'router' || router === null || !hasAnswers(routerHandshakes)) return null;
    const tcpEvidence = { ...evidence, router: { ...router, ...routerHandshakes } };
    return isRateLimited(tcpEvidence, 'router') ? null : routerHandshakes;
  });
}

export function countPathLoss(evidence: Evidence): LossCounts {
  return sumSpans(listLossSpans(evidence));
}

/** The index of the span at which loss most clearly steps up, or null if it does at none. */
function findStepIndex(spans: LossSpan[]): number | null {
  const steps = spans.flatMap((span, index) => {
    if (index === 0) return [];
    const near = sumSpans(spans.slice(0, index));
    const far = sumSpans(spans.slice(index));
    const pValue = calculateLossPValue(far, near);
    const maxPValue = isLossy(near) ? MAX_OVERRIDING_P_VALUE : MAX_P_VALUE;
    const isStep = isLossy(far) && span.value.lostCount >= MIN_LOST_COUNT && pValue < maxPValue;
    return isStep ? [{ index, pValue }] : [];
  });
  return steps.sort((left, right) => left.pValue - right.pValue)[0]?.index ?? null;
}

/** A router can drop its own replies, so its loss counts only if further points share it. */
function isLossConfirmed(evidence: Evidence, lossySpans: LossSpan[]): boolean {
  if (lossySpans.some((span) => span.value.lostCount === 0)) return false;
  if (isBackendMeasured(evidence)) return true;
  return lossySpans.length > 1 && getLossRatio(sumSpans(lossySpans)) <= MAX_ROUTER_ONLY_LOSS_RATIO;
}

export function findLoss(evidence: Evidence): Finding | null {
  const spans = listLossSpans(evidence);
  const stepIndex = findStepIndex(spans);
  const onsetIndex =
    stepIndex ??
    spans.findIndex((span, index) => isLossy(span.value) && isLossy(sumSpans(spans.slice(index))));
  const onset = spans[onsetIndex];
  if (onset === undefined) return null;
  // Transit routers commonly limit ping, and nothing further can confirm the furthest one's loss.
  if (onset.pointName === 'internet' && !isBackendMeasured(evidence)) return null;

  // Without a significant step, the nearer points may have escaped the same loss by chance.
  const links = spans.slice(stepIndex ?? 0, onsetIndex + 1).flatMap((span) => span.links);
  return isLossConfirmed(evidence, spans.slice(onsetIndex))
    ? createLinkFinding('loss', links)
    : { kind: 'undecided-loss', parts: links };
}
