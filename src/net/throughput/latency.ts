import { LATENCY_PATH } from '../../wire/speed';
import { runWithTimeout, sleep } from '../abort';
import { convertTransportError } from '../backend/client';
import { calculateMedian, calculateRttStatistics } from '../icmp/statistics';
import { TestConnection, type TestServer } from './test-server';

const IDLE_INTERVAL_MS = 30;
/** Sampling goes on until it has both this duration and the minimum count. */
const IDLE_DURATION_MS = 600;
const MIN_IDLE_SAMPLE_COUNT = 5;
/** Leaves room for the minimum count on a satellite link. */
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
  onSample: (rttMs: number) => boolean,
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
      if (!onSample(performance.now() - sentAtMs)) return;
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

export async function measureIdleLatency(
  server: TestServer,
  onProgress?: (measurement: LatencyMeasurement) => void,
): Promise<LatencyMeasurement> {
  const startedAtMs = performance.now();
  const samplesMs: number[] = [];
  const summarizeSamples = (): LatencyMeasurement => ({
    medianMs: calculateMedian(samplesMs),
    jitterMs: calculateRttStatistics(samplesMs).jitterMs,
  });

  function addSample(rttMs: number): boolean {
    samplesMs.push(rttMs);
    onProgress?.(summarizeSamples());
    const elapsedMs = performance.now() - startedAtMs;
    return samplesMs.length < MIN_IDLE_SAMPLE_COUNT || elapsedMs < IDLE_DURATION_MS;
  }

  await runWithTimeout(IDLE_TIMEOUT_MS, server.signal, (signal) =>
    sampleLatency({ ...server, signal }, IDLE_INTERVAL_MS, addSample),
  ).catch((error: unknown) => {
    throw convertTransportError(error, server.signal);
  });
  return summarizeSamples();
}
