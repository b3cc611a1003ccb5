import { describe, expect, it } from 'vitest';
import type { EndedRun } from '../../runs/tool';
import { getScaleFraction } from './gauge-scale';
import { findBufferbloatMs, rateActivities } from './ratings';
import { formatText, summarizeResult } from './report';
import type { SpeedResult } from './result';
import { describeTrend, getAxisMaxMbps, listTrendPoints } from './trend';

const FAST_RESULT: SpeedResult = {
  phase: 'done',
  progress: 1,
  latencyMs: 12,
  jitterMs: 1,
  downloadMbps: 240,
  uploadMbps: 38.2,
  downloadLatencyMs: 30,
  uploadLatencyMs: 40,
  dataUsedBytes: 130_000_000,
  transport: 'wifi',
  serverIp: '198.51.100.10',
};

describe('rateActivities', () => {
  it.each<[string, Partial<SpeedResult>, string[]]>([
    ['a fast link', {}, ['Good', 'Good', 'Good']],
    ['5 Mbit/s', { downloadMbps: 5, uploadMbps: 5 }, ['Good', 'Poor', 'Good']],
    ['a satellite link', { latencyMs: 600 }, ['Poor', 'Good', 'Poor']],
    ['a full queue', { uploadLatencyMs: 800 }, ['Fair', 'Good', 'Fair']],
    ['a stopped run', { phase: 'upload' }, []],
  ])('rates calls, 4K and gaming for %s', (_name, changes, expected) => {
    expect(rateActivities({ ...FAST_RESULT, ...changes }).map(({ label }) => label)).toEqual(
      expected,
    );
  });

  it('names the worst problem', () => {
    const [calls] = rateActivities({ ...FAST_RESULT, downloadMbps: 3, uploadMbps: 0.2 });

    expect(calls?.reason).toBe('Upload speed is low');
  });
});

describe('findBufferbloatMs', () => {
  it.each([
    [40, null],
    [312, 300],
  ])('for %d ms under load is %s', (uploadLatencyMs, expected) => {
    expect(findBufferbloatMs({ ...FAST_RESULT, uploadLatencyMs })).toBe(expected);
  });
});

describe('the report', () => {
  it('summarizes a finished run', () => {
    expect(summarizeResult(FAST_RESULT, 'success')).toEqual({
      text: '240 Mbps down, 38.2 Mbps up, 12.0 ms latency',
      tone: 'good',
    });
  });

  it('leaves a provisional figure out of the summary', () => {
    expect(summarizeResult({ ...FAST_RESULT, phase: 'upload' }, 'cancelled').text).toBe(
      '240 Mbps down, 12.0 ms latency, upload not finished',
    );
  });

  it('marks a provisional figure in shared text', () => {
    expect(formatText({ ...FAST_RESULT, phase: 'upload' })).toContain(
      'Download: 240 Mbps\nUpload: 38.2 Mbps (not finished)',
    );
  });
});

describe('getScaleFraction', () => {
  it.each([
    [0, 0],
    [5, 0.25],
    [55, 0.75],
    [100, 1],
    [9000, 1],
  ])('puts %d at %d', (value, expected) => {
    expect(getScaleFraction([0, 10, 100], value)).toBe(expected);
  });
});

describe('the trend', () => {
  function createRun(changes: Partial<SpeedResult>): EndedRun<SpeedResult> {
    return { status: 'success', startedAt: new Date(0), result: { ...FAST_RESULT, ...changes } };
  }
  const points = listTrendPoints(
    [
      createRun({ downloadMbps: 90 }),
      createRun({ downloadMbps: 9, transport: 'cellular' }),
      createRun({ downloadMbps: 240 }),
    ],
    'wifi',
  );

  it('lists runs over one transport, oldest first', () => {
    expect(points.map((point) => point.downloadMbps)).toEqual([240, 90]);
  });

  it('ends its axis at a round number', () => {
    expect(getAxisMaxMbps(points)).toBe(400);
  });

  it('has a spoken summary', () => {
    expect(describeTrend(points)).toContain(
      'Speed over 2 tests. Download ranged from 90.0 to 240 Mbps, most recently 90.0.',
    );
  });
});
