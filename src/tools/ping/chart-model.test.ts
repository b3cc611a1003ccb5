import { describe, expect, it } from 'vitest';
import { createChartModel, describeChart } from './chart-model';

function createSamples(rttsMs: (number | null)[]) {
  return rttsMs.map((rttMs, index) => ({ seq: index + 1, rttMs, at: '2024-01-01T00:00:00.000Z' }));
}

describe('createChartModel', () => {
  it('marks a lost sample and breaks the line there', () => {
    expect(createChartModel(createSamples([10, 12, null, 11]))).toMatchObject({
      lostSeqs: [3],
      points: [
        { seq: 1, isConnected: false },
        { seq: 2, isConnected: true },
        { seq: 4, isConnected: false },
      ],
    });
  });

  it.each([
    [null, 1],
    [0.2, 1],
    [10, 10],
    [11, 20],
    [85, 100],
    [1999, 2000],
  ])('scales the axis for %s ms to %i ms', (rttMs, axisLimitMs) => {
    expect(createChartModel(createSamples([rttMs])).axisLimitMs).toBe(axisLimitMs);
  });
});

describe('describeChart', () => {
  it('gives the range, the latest reply and the loss', () => {
    expect(describeChart(createSamples([30, null, 10, 20]))).toBe(
      'Chart of the last 4 pings: from 10.0 ms to 30.0 ms, latest reply 20.0 ms, 1 lost',
    );
  });
});
