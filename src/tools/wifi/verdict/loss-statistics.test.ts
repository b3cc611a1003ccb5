import { expect, it } from 'vitest';
import { calculateLossPValue } from './loss-statistics';

it.each([
  { subject: [100, 3], baseline: [100, 0], expected: 1 / 8 },
  { subject: [100, 3], baseline: [100, 1], expected: 5 / 16 },
  { subject: [200, 2], baseline: [100, 0], expected: 4 / 9 },
  { subject: [100, 0], baseline: [100, 0], expected: 1 },
  { subject: [2000, 100], baseline: [2000, 1900], expected: 1 },
])(
  'gives $expected for [sent, lost] of $subject against $baseline',
  ({ subject, baseline, expected }) => {
    const toCounts = ([sentCount, lostCount]: number[]) => ({
      sentCount: sentCount!,
      lostCount: lostCount!,
    });

    expect(calculateLossPValue(toCounts(subject), toCounts(baseline))).toBeCloseTo(expected, 6);
  },
);
