import { describeMissingFamily } from '../../net/icmp/family-choice';
import { hasProbeErrorCode } from '../../ports/probe-error';
import { RunFailure } from '../../runs/run-failure';
import type { RunContext } from '../../runs/tool';
import type { PingParams } from './input';
import type { PingEvent } from './result';

/** A reply that takes longer is useless to any interactive application, and counts as lost. */
export const PING_TIMEOUT_MS = 2000;

export async function runPing(
  { host, family, intervalMs, count }: PingParams,
  { probes, signal, now, emit }: RunContext<PingEvent>,
): Promise<void> {
  const [ip] = await probes
    .resolveHost(host, { family: family ?? undefined, signal })
    .catch((error: unknown) => {
      if (family === null || !hasProbeErrorCode(error, 'name-not-found')) throw error;
      throw new RunFailure(...describeMissingFamily(family), { cause: error });
    });
  emit({ type: 'resolved', ip });

  // The native core keeps the schedule and takes the times, so busy JavaScript affects neither.
  const startedAtMs = now();
  await probes.sendEchoes(
    {
      probes: [{ ip }],
      roundCount: count ?? 0,
      roundIntervalMs: intervalMs,
      timeoutMs: PING_TIMEOUT_MS,
      signal,
    },
    (echoes) => {
      for (const echo of echoes) {
        if (echo.outcome === 'unreachable') emit({ type: 'unreachable', reporterIp: echo.ip });
        const sample = {
          seq: echo.roundIndex + 1,
          rttMs: echo.outcome === 'reply' ? echo.rttMs : null,
          at: new Date(startedAtMs + echo.sentAtMs).toISOString(),
        };
        emit({ type: 'sample', sample });
      }
    },
  );
}
