import { sleep } from '../abort';
import { BackendError } from '../backend/backend-error';
import { convertTransportError } from '../backend/client';
import { calculateMedian } from '../icmp/statistics';
import { sampleLatency } from './latency';
import { LoadGenerator, type ByteCounters } from './load-generator';
import { discardWarmUp, estimateMbps, isRateSteady, type RateEstimate } from './rate';
import type { TestServer } from './test-server';
import { TRANSFERS, type Direction } from './transfers';

/** As often as a screen redraws. */
const SAMPLE_INTERVAL_MS = 100;
/** Rare enough that the probes take under 1% of a 1 Mbit/s link. */
const LOADED_LATENCY_INTERVAL_MS = 250;

export interface ThroughputMeasurement extends ByteCounters, RateEstimate {
  /** The median round trip on a separate connection, after the warm-up. */
  loadedLatencyMs: number | null;
}

export interface ThroughputOptions {
  direction: Direction;
  /** From then on, a steady figure ends the measurement. */
  minDurationMs: number;
  maxDurationMs: number;
  /** Payload bytes. Reaching it ends the measurement, even before `minDurationMs`. */
  maxBytes: number;
  /** Also called with the final measurement. */
  onProgress?: (measurement: ThroughputMeasurement) => void;
}

/** Saturates one direction, and measures its rate and the latency meanwhile. */
export async function measureThroughput(
  server: TestServer,
  { direction, minDurationMs, maxDurationMs, maxBytes, onProgress }: ThroughputOptions,
): Promise<ThroughputMeasurement & { mbps: number }> {
  const controller = new AbortController();
  const signal = AbortSignal.any([controller.signal, ...(server.signal ? [server.signal] : [])]);
  const load = new LoadGenerator({ ...server, signal }, TRANSFERS[direction], maxBytes);
  const latencySamples: { elapsedMs: number; rttMs: number }[] = [];
  const estimates: RateEstimate[] = [];

  function takeMeasurement(): ThroughputMeasurement {
    const elapsedMs = load.getElapsedMs();
    const estimate = { elapsedMs, mbps: estimateMbps(load.streamSamples, elapsedMs) };
    estimates.push(estimate);
    const loadedLatencyMs = calculateMedian(
      discardWarmUp(latencySamples).map(({ rttMs }) => rttMs),
    );
    const measurement = { ...load.counters, ...estimate, loadedLatencyMs };
    onProgress?.(measurement);
    return measurement;
  }

  async function waitUntilSteady(): Promise<void> {
    for (;;) {
      await sleep(SAMPLE_INTERVAL_MS, signal);
      const { elapsedMs } = takeMeasurement();
      if (elapsedMs >= maxDurationMs) return;
      if (elapsedMs >= minDurationMs && isRateSteady(estimates)) return;
    }
  }

  // The rate is still valid if the latency connection fails; `loadedLatencyMs` may then be null.
  sampleLatency({ ...server, signal }, LOADED_LATENCY_INTERVAL_MS, (rttMs) => {
    latencySamples.push({ elapsedMs: load.getElapsedMs(), rttMs });
    return true;
  }).catch(() => undefined);

  try {
    await Promise.race([load.runStreams(), waitUntilSteady()]);
  } catch (error) {
    throw convertTransportError(error, server.signal);
  } finally {
    controller.abort();
  }

  const measurement = takeMeasurement();
  if (measurement.mbps === null) {
    throw new BackendError('unreachable', `No ${direction} bytes were confirmed after the warm-up`);
  }
  return { ...measurement, mbps: measurement.mbps };
}
