import type { TaskGroup } from '../../../net/task-group';
import { hasProbeErrorCode } from '../../../ports/probe-error';
import { runPing } from '../../ping/run';
import type { Evidence, PointName } from '../result';
import { RttSeries } from './series';
import type { StepContext } from './step-context';

/** 40 a second finds 2% loss in seconds, and stays under the 50 at which flood guards trip. */
const PING_INTERVAL_MS = 25;
/** 20 a second, under the 25 that SYN flood guards commonly allow. */
const HANDSHAKE_INTERVAL_MS = 50;
/** Shorter than TCP's first retransmission, which would hide a lost packet. */
const HANDSHAKE_TIMEOUT_MS = 900;
/** Bounds every series, should nothing stop it. */
const MAX_SAMPLING_MS = 25_000;

type SeriesName = PointName | 'routerHandshakes';

/** Probes the points of the path side by side until it is stopped. */
export class PathMonitor {
  private readonly context: StepContext;
  private readonly tasks: TaskGroup;
  private readonly samplers = new Map<SeriesName, { series: RttSeries; stop: () => void }>();

  /** A probe error fails `tasks`. */
  constructor(context: StepContext, tasks: TaskGroup) {
    this.context = context;
    this.tasks = tasks;
  }

  startPings(name: SeriesName, ip: string, fallbackMs: number | null = null): void {
    const series = new RttSeries(ip, fallbackMs);
    const count = MAX_SAMPLING_MS / PING_INTERVAL_MS;
    this.startSampler(name, series, (signal) =>
      runPing(
        { host: ip, family: null, intervalMs: PING_INTERVAL_MS, count },
        {
          ...this.context,
          signal,
          emit(event) {
            if (event.type === 'sample') series.addSample(event.sample.seq - 1, event.sample.rttMs);
          },
        },
      ),
    );
  }

  /** A refused connection is an answer too. */
  startHandshakes(name: SeriesName, ip: string, port: number): void {
    const series = new RttSeries(ip);
    const length = MAX_SAMPLING_MS / HANDSHAKE_INTERVAL_MS;
    this.startSampler(name, series, (signal) =>
      this.context.probes.connectEndpoints(
        {
          endpoints: Array.from({ length }, () => ({ ip, port })),
          timeoutMs: HANDSHAKE_TIMEOUT_MS,
          connectIntervalMs: HANDSHAKE_INTERVAL_MS,
          maxSockets: HANDSHAKE_TIMEOUT_MS / HANDSHAKE_INTERVAL_MS + 1,
          signal,
        },
        (results) =>
          results.forEach(({ endpointIndex, rttMs }) => series.addSample(endpointIndex, rttMs)),
      ),
    );
  }

  listSeries(): RttSeries[] {
    return [...this.samplers.values()].map(({ series }) => series);
  }

  summarizeSeries(): Pick<Evidence, SeriesName> {
    const getSeries = (name: SeriesName): RttSeries | undefined => this.samplers.get(name)?.series;
    return {
      router: getSeries('router')?.summarizePoint() ?? null,
      provider: getSeries('provider')?.summarizePoint() ?? null,
      internet: getSeries('internet')?.summarizePoint() ?? null,
      routerHandshakes: getSeries('routerHandshakes')?.countIdleLoss() ?? null,
    };
  }

  stopSampling(): void {
    this.samplers.forEach(({ stop }) => stop());
  }

  /** Replaces any earlier series of that name. */
  private startSampler(
    name: SeriesName,
    series: RttSeries,
    sample: (signal: AbortSignal) => Promise<void>,
  ): void {
    const controller = new AbortController();
    this.samplers.get(name)?.stop();
    this.samplers.set(name, { series, stop: () => controller.abort() });
    void this.tasks.startTask(async (signal) => {
      try {
        await sample(AbortSignal.any([signal, controller.signal]));
      } catch (error) {
        // The backend's address from an earlier check may be of a family that this network lacks.
        const isUnroutable = name === 'internet' && hasProbeErrorCode(error, 'no-route');
        if (!controller.signal.aborted && !isUnroutable) throw error;
      }
    });
  }
}
