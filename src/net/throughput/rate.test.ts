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
  it.each([
    ['a slow start', (ms: number) => Math.max(0, ms - 1000) * 625],
    ['an initial burst', (ms: number) => (ms === 0 ? 0 : 2_000_000 + ms * 625)],
    ['confirmations in steps', (ms: number) => Math.floor(ms / 200) * 125_000],
  ])('finds 5 Mbit/s despite %s', (_name, getBytes) => {
    expect(estimateMbps(createSamples(4000, getBytes))).toBeCloseTo(5, 1);
  });

  it('uses the whole of a transfer that ends before the first timed sample', () => {
    const samples = [
      { elapsedMs: 0, byteCount: 0 },
      { elapsedMs: 40, byteCount: 5_000_000 },
    ];

    expect(estimateMbps(samples)).toBe(1000);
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
