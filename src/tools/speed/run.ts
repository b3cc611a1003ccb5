import { isUsingCellular } from '../../net/links';
import { measureIdleLatency } from '../../net/throughput/latency';
import { findTestServer, type TestServer } from '../../net/throughput/test-server';
import { measureThroughput } from '../../net/throughput/throughput';
import type { Direction } from '../../net/throughput/transfers';
import type { NetworkState, Transport } from '../../ports/network';
import { convertBackendError } from '../../runs/backend-failure';
import type { RunContext } from '../../runs/tool';
import { getMaxPayloadBytes } from './data-limit';
import type { SpeedEvent } from './result';

/** For each direction. With the latency phase, a whole run stays under twelve seconds. */
const MIN_DURATION_MS = 4000;
const MAX_DURATION_MS = 5000;
/** Handshakes and slow start take a fixed number of round trips, so a distant server needs longer. */
const MIN_ROUND_TRIP_COUNT = 25;
const MAX_DURATION_SCALE = 3;
/** The upload gets what the download leaves, and is usually the slower direction. */
const DOWNLOAD_BYTE_SHARE = 0.55;

const PROGRESS_AT_START: Record<Direction, number> = { download: 0.1, upload: 0.55 };
const PROGRESS_PER_DIRECTION = 0.45;

interface DirectionPlan {
  direction: Direction;
  latencyMs: number;
  maxBytes: number;
  /** Used by the direction before this one. */
  earlierBytes: number;
}

function findTransport(network: NetworkState): Transport | null {
  if (isUsingCellular(network)) return 'cellular';
  return network.links.find((link) => link.isDefault)?.transport ?? null;
}

/** Returns the bytes that it used. */
async function runDirection(
  server: TestServer,
  { direction, latencyMs, maxBytes, earlierBytes }: DirectionPlan,
  emit: (event: SpeedEvent) => void,
): Promise<number> {
  const neededScale = (latencyMs * MIN_ROUND_TRIP_COUNT) / MAX_DURATION_MS;
  const durationScale = Math.min(Math.max(neededScale, 1), MAX_DURATION_SCALE);
  const maxDurationMs = MAX_DURATION_MS * durationScale;

  emit({ phase: direction, progress: PROGRESS_AT_START[direction] });
  const measurement = await measureThroughput(server, {
    direction,
    minDurationMs: MIN_DURATION_MS * durationScale,
    maxDurationMs,
    maxBytes,
    onProgress({ mbps, loadedLatencyMs, elapsedMs, transferredBytes }) {
      const fraction = Math.min(
        1,
        Math.max(elapsedMs / maxDurationMs, transferredBytes / maxBytes),
      );
      emit({
        ...(direction === 'download'
          ? { downloadMbps: mbps, downloadLatencyMs: loadedLatencyMs }
          : { uploadMbps: mbps, uploadLatencyMs: loadedLatencyMs }),
        dataUsedBytes: earlierBytes + transferredBytes,
        progress: PROGRESS_AT_START[direction] + fraction * PROGRESS_PER_DIRECTION,
      });
    },
  });
  return measurement.transferredBytes;
}

async function runPhases(context: RunContext<SpeedEvent>): Promise<void> {
  const { network, emit } = context;
  const server = await findTestServer(context);
  const connection = { serverIp: server.ip, transport: findTransport(network) };

  const { medianMs } = await measureIdleLatency(server, (latency) =>
    emit({ ...connection, latencyMs: latency.medianMs, jitterMs: latency.jitterMs }),
  );
  const latencyMs = medianMs ?? 0;

  const runBytes = getMaxPayloadBytes(network);
  const maxBytes = Math.floor(runBytes * DOWNLOAD_BYTE_SHARE);
  const earlierBytes = await runDirection(
    server,
    { direction: 'download', latencyMs, maxBytes, earlierBytes: 0 },
    emit,
  );
  await runDirection(
    server,
    { direction: 'upload', latencyMs, maxBytes: runBytes - earlierBytes, earlierBytes },
    emit,
  );
  emit({ phase: 'done', progress: 1 });
}

export async function runSpeedTest(_params: null, context: RunContext<SpeedEvent>): Promise<void> {
  try {
    await runPhases(context);
  } catch (error) {
    throw convertBackendError(error, 'Test server');
  }
}
