import { sleep } from '../../net/abort';
import { hasProbeErrorCode, ProbeError } from '../../ports/probe-error';
import type { RunContext } from '../../runs/tool';
import type { Watch, WolEvent } from './result';

/** Long enough for a PC or a NAS to boot from off. */
export const WATCH_DURATION_MS = 120_000;
/** Also each probe's timeout. */
const POLL_INTERVAL_MS = 1000;
/** SSH, HTTP, SMB and RDP, for devices that ignore ping, as Windows does by default. */
const POLLED_PORTS = [22, 80, 445, 3389];

type PollOutcome = 'answered' | 'silent' | 'unavailable';

async function getOutcome(isAnswered: Promise<boolean>): Promise<PollOutcome> {
  try {
    return (await isAnswered) ? 'answered' : 'silent';
  } catch (error) {
    if (!(error instanceof ProbeError)) throw error;
    // After ARP fails for a device that is still off, Darwin reports that it has no route.
    return hasProbeErrorCode(error, 'no-route') ? 'silent' : 'unavailable';
  }
}

async function pollDevice(
  ip: string,
  { probes, signal }: RunContext<WolEvent>,
): Promise<PollOutcome> {
  const ping = probes.ping(ip, POLL_INTERVAL_MS, { signal }).then(({ rttMs }) => rttMs !== null);
  // A refused connection is an answer too.
  const connections = POLLED_PORTS.map((port) =>
    probes.tcpConnect(ip, port, POLL_INTERVAL_MS, { signal }).then((state) => state !== 'filtered'),
  );
  const outcomes = await Promise.all([ping, ...connections].map(getOutcome));
  if (outcomes.includes('answered')) return 'answered';
  return outcomes.includes('silent') ? 'silent' : 'unavailable';
}

/** Polls the device until it answers or `WATCH_DURATION_MS` has passed. */
export async function watchDevice(ip: string, context: RunContext<WolEvent>): Promise<void> {
  const startMs = performance.now();
  const getElapsedMs = (): number => Math.round(performance.now() - startMs);
  const emitState = (state: Watch['state'], elapsedMs: number): void =>
    context.emit({ kind: 'watch', watch: { state, elapsedMs } });

  // A poll lasts until its slowest probe ends, so the wake is timed from the poll's start.
  for (let pollStartMs = 0; pollStartMs < WATCH_DURATION_MS; pollStartMs = getElapsedMs()) {
    emitState('waiting', pollStartMs);
    const outcome = await pollDevice(ip, context);
    if (outcome === 'unavailable') return emitState('unavailable', pollStartMs);
    if (outcome === 'answered')
      return emitState(pollStartMs === 0 ? 'already-awake' : 'woke', pollStartMs);
    const remainingMs = pollStartMs + POLL_INTERVAL_MS - getElapsedMs();
    if (remainingMs > 0) await sleep(remainingMs, context.signal);
  }
  emitState('no-answer', getElapsedMs());
}
