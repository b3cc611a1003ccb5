import { sleep } from '../../../net/abort';
import { listAnswers, queryDns, type DnsResponse } from '../../../net/dns/client';
import { calculateMedian, calculateRttStatistics } from '../../../net/icmp/statistics';
import { hasProbeErrorCode } from '../../../ports/probe-error';
import type { Evidence } from '../result';
import type { StepContext } from './step-context';

/** Always exists (RFC 2606). Used when the backend has no public name, or seems to have lost it. */
const REFERENCE_NAME = 'example.com';
/** Enough for a median that two lost queries do not move. */
const LOOKUP_COUNT = 5;
const LOOKUP_INTERVAL_MS = 150;

/** Null when the resolver is silent or reports its own failure. */
async function queryAddress(name: string, context: StepContext): Promise<DnsResponse | null> {
  const { probes, signal } = context;
  try {
    const response = await queryDns(probes, name, 'A', { signal });
    return ['NOERROR', 'NXDOMAIN'].includes(response.message.rcode) ? response : null;
  } catch (error) {
    signal.throwIfAborted();
    if (hasProbeErrorCode(error, 'timeout', 'resolver-failed', 'connection-refused', 'no-route')) {
      return null;
    }
    throw error;
  }
}

export async function lookUpAddress(name: string, context: StepContext): Promise<string | null> {
  const response = await queryAddress(name, context);
  return (response && listAnswers(response.message, name, 'A')[0]?.ip) ?? null;
}

/** Some routers answer "no such name" to everything while they have no upstream resolver. */
async function isEveryNameDenied(name: string, context: StepContext): Promise<boolean> {
  for (const existingName of new Set([name, REFERENCE_NAME])) {
    const response = await queryAddress(existingName, context);
    if (response?.message.rcode !== 'NXDOMAIN') return false;
  }
  return true;
}

/** Times lookups of random names under `backendName`, which no cache can answer. */
export async function measureDns(
  backendName: string | null,
  context: StepContext,
): Promise<Evidence['dns']> {
  const parentName = backendName ?? REFERENCE_NAME;
  const lookups = Array.from({ length: LOOKUP_COUNT }, async (_, index) => {
    await sleep(index * LOOKUP_INTERVAL_MS, context.signal);
    const label = `check-${Math.random().toString(36).slice(2)}`;
    return (await queryAddress(`${label}.${parentName}`, context))?.elapsedMs ?? null;
  });
  const [isDenying, timesMs] = await Promise.all([
    isEveryNameDenied(parentName, context),
    Promise.all(lookups),
  ]);
  const samplesMs = isDenying ? timesMs.map(() => null) : timesMs;
  const { lostCount, minMs } = calculateRttStatistics(samplesMs);
  return { sentCount: LOOKUP_COUNT, lostCount, minMs, medianMs: calculateMedian(samplesMs) };
}
