import { LATENCY_PATH } from '../../wire/speed';
import { runWithTimeout, sleep } from '../abort';
import { convertTransportError } from '../backend/client';
import { calculateMedian, calculateRttStatistics } from '../icmp/statistics';
import { TestConnection, type TestServer } from './test-server';

const IDLE_INTERVAL_MS = 15;
const IDLE_ROUND_COUNT = 3;
/** A round ends once it has both this duration and this count. */
const MIN_ROUND_MS = 120;
const MIN_ROUND_SAMPLE_COUNT = 2;
/** Samples are timed on the JavaScript thread, so a redraw during one would read as jitter. */
const REDRAW_PAUSE_MS = 100;
/** Leaves room for every round on a satellite link. */
const IDLE_TIMEOUT_MS = 10_000;

export interface LatencyMeasurement {
  medianMs: number | null;
  jitterMs: number | null;
}

/**
 * Times HTTP round trips, one at a time, until `onSample` returns false or `server.signal` aborts.
 * A TCP handshake would time only the path to the nearest proxy, which carriers and VPNs insert.
 */
export async function sampleLatency(
  server: TestServer,
  intervalMs: number,
  onSample: (rttMs: number) => boolean | Promise<boolean>,
): Promise<void> {
  let connection = await TestConnection.open(server);
  const request = connection.encodeHead('GET', LATENCY_PATH);
  try {
    for (;;) {
      const sentAtMs = performance.now();
      const [head] = await Promise.all([
        connection.readHead(204),
        connection.stream.write(request),
      ]);
      if (!(await onSample(performance.now() - sentAtMs))) return;
      await sleep(intervalMs, server.signal);
      if (!head.isKeepAlive) {
        connection.stream.close();
        connection = await TestConnection.open(server);
      }
    }
  } finally {
    connection.stream.close();
  }
}

/** Samples in rounds, and calls `onProgress` after each. */
export async function measureIdleLatency(
  server: TestServer,
  onProgress?: (measurement: LatencyMeasurement) => void,
): Promise<LatencyMeasurement> {
  let round = { number: 1, startedAtMs: performance.now(), sampleCount: 0 };
  const samplesMs: number[] = [];
  const summarizeSamples = (): LatencyMeasurement => ({
    medianMs: calculateMedian(samplesMs),
    jitterMs: calculateRttStatistics(samplesMs).jitterMs,
  });

  async function addSample(rttMs: number): Promise<boolean> {
    samplesMs.push(rttMs);
    round.sampleCount += 1;
    const roundMs = performance.now() - round.startedAtMs;
    if (round.sampleCount < MIN_ROUND_SAMPLE_COUNT || roundMs < MIN_ROUND_MS) return true;

    onProgress?.(summarizeSamples());
    if (round.number === IDLE_ROUND_COUNT) return false;
    await sleep(REDRAW_PAUSE_MS, server.signal);
    round = { number: round.number + 1, startedAtMs: performance.now(), sampleCount: 0 };
    return true;
  }

  await runWithTimeout(IDLE_TIMEOUT_MS, server.signal, (signal) =>
    sampleLatency({ ...server, signal }, IDLE_INTERVAL_MS, addSample),
  ).catch((error: unknown) => {
    throw convertTransportError(error, server.signal);
  });
  return summarizeSamples();
}
