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
/** The p-value from which two points differ in loss. */
const SIGNIFICANT_P_VALUE = 0.002;
/** Needed to end sampling early, and to tell apart two points that both lose probes. */
const CONCLUSIVE_P_VALUE = 0.00005;
/** Enough to doubt that a nearer link is the main cause. */
const SUGGESTIVE_P_VALUE = 0.01;
/** Routers that lose more than this may just have similar ping limits. */
const MAX_ROUTER_ONLY_LOSS_RATIO = 0.4;

type LossSpan = Span<LossCounts>;

function isLossy(counts: LossCounts): boolean {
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
  return baselines
    .filter((baseline) => baseline !== null)
    .some((baseline) => {
      const maxPValue = isLossy(baseline) ? CONCLUSIVE_P_VALUE : SIGNIFICANT_P_VALUE;
      return calculateLossPValue(point, baseline) < maxPValue;
    });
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

/** The indexes of the first and the last span at which the loss may start. */
interface OnsetRange {
  firstIndex: number;
  lastIndex: number;
}

/** Finds the span at which loss most clearly steps up. */
function findLossStep(spans: LossSpan[], maxPValue: number): OnsetRange | null {
  const steps = spans.flatMap((span, index) => {
    const near = sumSpans(spans.slice(0, index));
    const far = sumSpans(spans.slice(index));
    if (index === 0 || !isLossy(span.value) || !isLossy(far)) return [];
    // Unless the loss doubles here, most of it starts nearer.
    if (getLossRatio(far) < 2 * getLossRatio(near)) return [];
    return [{ index, isNearLossy: isLossy(near), pValue: calculateLossPValue(far, near) }];
  });
  const [step] = steps.sort((left, right) => left.pValue - right.pValue);
  if (step === undefined || step.pValue >= SUGGESTIVE_P_VALUE) return null;
  const isDecided = step.pValue < (step.isNearLossy ? CONCLUSIVE_P_VALUE : maxPValue);
  return { firstIndex: isDecided ? step.index : 0, lastIndex: step.index };
}

/** Without a step, the points before the first lossy one may have escaped the loss by chance. */
function findFirstLoss(spans: LossSpan[]): OnsetRange | null {
  const lastIndex = spans.findIndex(
    (span, index) => isLossy(span.value) && isLossy(sumSpans(spans.slice(index))),
  );
  return lastIndex === -1 ? null : { firstIndex: 0, lastIndex };
}

function isRouterLossSharedByTcp(evidence: Evidence): boolean {
  const { routerHandshakes } = evidence;
  if (routerHandshakes === null || !hasAnswers(routerHandshakes)) return false;
  return isLossy(routerHandshakes) && !isRateLimited(evidence, 'router');
}

/** A router can drop its own ping replies, so its loss counts only if other probes share it. */
function isLossConfirmed(evidence: Evidence, lossySpans: LossSpan[]): boolean {
  if (lossySpans.some((span) => span.value.lostCount === 0)) return false;
  if (isBackendMeasured(evidence)) return true;
  if (lossySpans[0]?.pointName === 'router' && isRouterLossSharedByTcp(evidence)) return true;
  return lossySpans.length > 1 && getLossRatio(sumSpans(lossySpans)) <= MAX_ROUTER_ONLY_LOSS_RATIO;
}

export function findLoss(evidence: Evidence, maxPValue = SIGNIFICANT_P_VALUE): Finding | null {
  const spans = listLossSpans(evidence);
  const onset = findLossStep(spans, maxPValue) ?? findFirstLoss(spans);
  if (onset === null) return null;
  const lossySpans = spans.slice(onset.lastIndex);
  // Transit routers commonly limit ping, and nothing further can confirm the furthest one's loss.
  if (lossySpans[0]?.pointName === 'internet' && !isBackendMeasured(evidence)) return null;

  const links = spans.slice(onset.firstIndex, onset.lastIndex + 1).flatMap((span) => span.links);
  return isLossConfirmed(evidence, lossySpans)
    ? createLinkFinding('loss', links)
    : { kind: 'undecided-loss', parts: links };
}

/** Whether a measured point lies between the links that may be losing traffic. */
export function canMoreSamplesLocateLoss(evidence: Evidence): boolean {
  const suspects = findLoss(evidence, CONCLUSIVE_P_VALUE)?.parts ?? [];
  const suspectSpans = listLossSpans(evidence).filter(({ links }) =>
    links.some((link) => suspects.includes(link)),
  );
  return suspectSpans.length > 1;
}
