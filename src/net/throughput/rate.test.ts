import { describe, expect, it } from 'vitest';
import { calculateMbps, estimateMbps, isRateSteady, type ByteSample } from './rate';

function createSamples(durationMs: number, getBytes: (elapsedMs: number) => number): ByteSample[] {
  return Array.from({ length: durationMs / 50 + 1 }, (_, index) => ({
    elapsedMs: index * 50,
    byteCount: getBytes(index * 50),
  }));
}

describe('calculateMbps', () => {
  it('reads 12.5 MB a second as 100 Mbit/s', () => {
    expect(calculateMbps(createSamples(1000, (ms) => ms * 12_500))).toBeCloseTo(100);
  });

  it.each([
    ['no samples', []],
    ['one sample', [{ elapsedMs: 10, byteCount: 10 }]],
    ['no progress', createSamples(1000, () => 4096)],
  ])('is null for %s', (_name, samples) => {
    expect(calculateMbps(samples)).toBeNull();
  });
});

describe('estimateMbps', () => {
  /** A stream of 5 Mbit/s that confirms its bytes only at `timesMs`. */
  function createStream(timesMs: number[]): ByteSample[] {
    return timesMs.map((elapsedMs) => ({ elapsedMs, byteCount: elapsedMs * 625 }));
  }

  it.each([
    ['a slow start', (ms: number) => Math.max(0, ms - 1000) * 625],
    ['an initial burst', (ms: number) => (ms === 0 ? 0 : 2_000_000 + ms * 625)],
  ])('discards %s', (_name, getBytes) => {
    expect(estimateMbps([createSamples(4000, getBytes)], 4000)).toBeCloseTo(5);
  });

  it('is not lowered by payloads that are still in flight', () => {
    const streams = [createStream([100, 900, 2000, 3200]), createStream([500, 1500, 3900])];

    expect(estimateMbps(streams, 4000)).toBeCloseTo(10);
  });

  it('counts nothing for a stream that stalled or never connected', () => {
    expect(estimateMbps([createStream([2000, 4000]), createStream([500]), []], 4000)).toBeCloseTo(
      5,
    );
  });

  it('is null when every stream stalled during the warm-up', () => {
    expect(estimateMbps([createStream([500])], 4000)).toBeNull();
  });
});

describe('isRateSteady', () => {
  it.each([
    ['within 1% for a second', [50, 99.5, 100.5, 100], true],
    ['still rising', [50, 96, 98, 100], false],
    ['steady for under a second', [100, 100], false],
    ['missing', [null, null, null, null], false],
  ])('judges a figure that is %s', (_name, ratesMbps, expected) => {
    const estimates = ratesMbps.map((mbps, index) => ({ elapsedMs: index * 500, mbps }));

    expect(isRateSteady(estimates)).toBe(expected);
  });
});
