import { describe, expect, it } from 'vitest';

import { calculateMedian, calculateRttStatistics } from './statistics';

describe('calculateRttStatistics', () => {
  it('gives the minimum, average and maximum', () => {
    expect(calculateRttStatistics([20, 10, 60])).toMatchObject({
      minMs: 10,
      averageMs: 30,
      maxMs: 60,
      lastMs: 60,
    });
  });

  it('averages only the answered samples when half are lost', () => {
    expect(calculateRttStatistics([10, null, 30, null])).toMatchObject({
      averageMs: 20,
      minMs: 10,
      lossPercent: 50,
    });
  });

  it('takes jitter between consecutive answered samples, across a loss', () => {
    // (|14 - 10| + |6 - 14| + |6 - 6|) / 3
    expect(calculateRttStatistics([10, 14, null, 6, 6]).jitterMs).toBe(4);
  });

  it('has no jitter below two answered samples', () => {
    expect(calculateRttStatistics([null, 10, null]).jitterMs).toBeNull();
  });

  it('has no times when every sample is lost', () => {
    expect(calculateRttStatistics([null, null])).toMatchObject({
      minMs: null,
      averageMs: null,
      maxMs: null,
      lossPercent: 100,
    });
  });

  it('has no loss figure without samples', () => {
    expect(calculateRttStatistics([]).lossPercent).toBeNull();
  });
});

describe('calculateMedian', () => {
  it.each([
    { values: [100, 9, 20], expected: 20 },
    { values: [4, 1, 2, 10], expected: 3 },
    { values: [null, 5, null], expected: 5 },
    { values: [], expected: null },
  ])('of $values is $expected', ({ values, expected }) => {
    expect(calculateMedian(values)).toBe(expected);
  });
});
