import { measureThroughput } from '../../../net/throughput/throughput';
import type { Direction } from '../../../net/throughput/transfers';
import { getMaxPayloadBytes } from '../../speed/data-limit';
import type { StepContext } from './step-context';

/** Fills a queue of several hundred milliseconds. */
const LOAD_DURATION_MS = 3000;
/**
 * One speed test's streams fill a link, but from a server that paces them (BBR) they leave its
 * queue almost empty. Phones send with CUBIC, which fills the queue by itself.
 */
const PARALLEL_TEST_COUNTS: Record<Direction, number> = { download: 4, upload: 1 };

/** Loads one direction as a busy household would, and returns the combined rate in Mbit/s. */
export async function applyLoad(
  ip: string,
  direction: Direction,
  { probes, apiUrl, network, signal }: StepContext,
): Promise<number> {
  const controller = new AbortController();
  const server = { probes, apiUrl, ip, signal: AbortSignal.any([signal, controller.signal]) };
  const directionBytes = getMaxPayloadBytes(network) / 2;
  const testCount = PARALLEL_TEST_COUNTS[direction];
  const ratesMbps = Array.from({ length: testCount }, () => 0);
  const tests = ratesMbps.map((_, index) =>
    measureThroughput(server, {
      direction,
      minDurationMs: LOAD_DURATION_MS,
      maxDurationMs: LOAD_DURATION_MS,
      maxBytes: Math.floor(directionBytes / testCount),
      onProgress({ mbps }) {
        ratesMbps[index] = mbps ?? 0;
      },
    }),
  );
  try {
    // The rates add up only while all of the tests share the link, so the first to end ends them.
    await Promise.any(tests);
    return ratesMbps.reduce((sum, mbps) => sum + mbps, 0);
  } catch (error) {
    throw (error as AggregateError).errors[0];
  } finally {
    controller.abort();
  }
}
