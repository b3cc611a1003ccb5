import type { LossCounts } from '../result';

export function getLossRatio({ sentCount, lostCount }: LossCounts): number {
  return lostCount / sentCount;
}

export function sumLossCounts(countsList: readonly LossCounts[]): LossCounts {
  return {
    sentCount: countsList.reduce((sum, counts) => sum + counts.sentCount, 0),
    lostCount: countsList.reduce((sum, counts) => sum + counts.lostCount, 0),
  };
}

/**
 * The one-sided p-value for `subject` losing more than `baseline`: the binomial probability that
 * it gets at least its share of all their lost probes, if both have the same loss ratio.
 */
export function calculateLossPValue(subject: LossCounts, baseline: LossCounts): number {
  const total = sumLossCounts([subject, baseline]);
  const share = subject.sentCount / total.sentCount;
  // Logarithms, because the first term underflows for a thousand lost probes.
  let logProbability = total.lostCount * Math.log(share);
  let pValue = 0;
  for (let lostCount = total.lostCount; lostCount >= subject.lostCount; lostCount--) {
    pValue += Math.exp(logProbability);
    logProbability += Math.log(
      (lostCount * (1 - share)) / ((total.lostCount - lostCount + 1) * share),
    );
  }
  return pValue;
}
