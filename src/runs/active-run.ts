import { chargeFreeRun } from '../db/daily-usage';
import { buildHistoryInsert, updateHistoryRow } from '../db/history';
import { sleep } from '../net/abort';
import type { NetworkState } from '../ports/network';
import { hasProbeErrorCode } from '../ports/probe-error';
import { formatLocalDay } from '../text/time';
import { encodeHistoryRow, type HistoryEntry } from './history-entry';
import { findNetworkInterruption, INTERRUPTIONS } from './interruption';
import type { RunEnvironment } from './run-environment';
import { describeFailure, type FailureText } from './run-failure';
import { RUN_STATUS_LABELS, type RunStatus } from './run-status';
import type { AnyTool, RunContext, Summary } from './tool';

/** At most ten redraws a second. */
export const REDRAW_INTERVAL_MS = 100;
/** The most that a run loses when the app is killed. */
export const CHECKPOINT_INTERVAL_MS = 2000;
/** A socket can notice that the network is gone this long before the OS reports it. */
const NETWORK_REPORT_DELAY_MS = 500;

export type RunListener = (entry: HistoryEntry) => void;

export interface RunEnd {
  entry: HistoryEntry;
  /** What the final write threw; null once the entry is saved. */
  saveError: unknown;
}

interface StartedRun {
  tool: AnyTool;
  params: unknown;
  network: NetworkState;
  entry: HistoryEntry;
  /** Whether the history row was written. */
  hasRow: boolean;
  onUpdate: RunListener;
}

interface EndCause {
  status: Exclude<RunStatus, 'running'>;
  failure: FailureText | null;
}

/** The second half of the run life cycle: runs the tool, folds its events, and ends exactly once. */
export class ActiveRun {
  /** Resolves after the final write. Never rejects. */
  readonly ended: Promise<RunEnd>;
  private readonly controller = new AbortController();
  private readonly startedAtMs = performance.now();
  private result: object;
  private entry: HistoryEntry;
  private checkpointedEntry: HistoryEntry;
  private pendingEvents: unknown[] = [];
  private resolveEndCause: (cause: EndCause) => void = () => undefined;

  constructor(
    private readonly started: StartedRun,
    private readonly environment: RunEnvironment,
  ) {
    this.result = started.tool.createResult(started.params);
    this.entry = started.entry;
    this.checkpointedEntry = started.entry;
    this.ended = this.execute();
  }

  stop(): void {
    this.resolveEndCause({ status: 'cancelled', failure: null });
  }

  private async execute(): Promise<RunEnd> {
    // A promise settles once, so the first cause wins and the later ones are ignored.
    const endCause = new Promise<EndCause>((resolve) => {
      this.resolveEndCause = resolve;
    });
    const timers = [
      setInterval(() => this.redraw(), REDRAW_INTERVAL_MS),
      setInterval(() => void this.writeCheckpoint(), CHECKPOINT_INTERVAL_MS),
    ];
    const subscriptions = [
      this.environment.subscribeToNetwork((network) => this.checkNetwork(network)),
      this.environment.subscribeToForeground((isForeground) => {
        if (!isForeground)
          this.resolveEndCause({ status: 'partial', failure: INTERRUPTIONS.suspended });
      }),
    ];
    this.started.onUpdate(this.entry);
    this.checkNetwork(this.environment.getFormEnvironment().network);
    void this.runTool();

    const cause = await endCause;
    timers.forEach((timer) => clearInterval(timer));
    subscriptions.forEach((unsubscribe) => unsubscribe());
    this.controller.abort();
    return this.finish(cause);
  }

  private async runTool(): Promise<void> {
    const { probes, apiUrl, database, now } = this.environment;
    const { signal } = this.controller;
    const context: RunContext<unknown> = {
      probes,
      apiUrl,
      database,
      now,
      signal,
      network: this.started.network,
      emit: (event) => {
        if (!signal.aborted) this.pendingEvents.push(event);
      },
      claimPremiumStep: async (toolId) => {
        signal.throwIfAborted();
        return (
          this.environment.isPremium() ||
          chargeFreeRun(database, { date: formatLocalDay(now()), tool: toolId })
        );
      },
    };
    try {
      await this.started.tool.run(this.started.params, context);
      this.resolveEndCause({ status: 'success', failure: null });
    } catch (error) {
      // If the report arrives, it ends the run with a more exact cause, and aborts this wait.
      if (isCausedByNoRoute(error)) {
        await sleep(NETWORK_REPORT_DELAY_MS, signal).catch(() => undefined);
      }
      this.failWith(error);
    }
  }

  private failWith(error: unknown): void {
    const status = hasProbeErrorCode(error, 'no-route') ? 'partial' : 'failed';
    this.resolveEndCause({ status, failure: describeFailure(error) });
  }

  private checkNetwork(network: NetworkState): void {
    const failure = findNetworkInterruption(this.started.tool, this.started.network, network);
    if (failure) this.resolveEndCause({ status: 'partial', failure });
  }

  private foldPendingEvents(): void {
    const events = this.pendingEvents;
    this.pendingEvents = [];
    if (events.length > 0) this.result = this.started.tool.reduceEvents(this.result, events);
  }

  private redraw(): void {
    if (this.pendingEvents.length === 0) return;
    try {
      this.foldPendingEvents();
      this.publishEntry('running', null);
    } catch (error) {
      this.failWith(error);
    }
  }

  private publishEntry(status: RunStatus, failure: FailureText | null): void {
    const { tool } = this.started;
    const result = tool.hasData(this.result) ? this.result : null;
    const summary = summarizeRun(tool, result, status, failure);
    const durationMs = Math.round(performance.now() - this.startedAtMs);
    this.entry = { ...this.entry, status, failure, result, summary, durationMs };
    this.started.onUpdate(this.entry);
  }

  private async writeCheckpoint(): Promise<void> {
    const { tool, hasRow } = this.started;
    const { entry } = this;
    if (!hasRow || !entry.result || entry === this.checkpointedEntry) return;
    this.checkpointedEntry = entry;
    try {
      // The checkpoint is only ever read after a kill, when the run counts as partial.
      const summary = tool.summarizeResult(entry.result, 'partial');
      await updateHistoryRow(
        this.environment.database,
        encodeHistoryRow(tool, { ...entry, summary }),
      );
    } catch {
      // The final write reports a storage failure that lasts.
    }
  }

  private async finish(cause: EndCause): Promise<RunEnd> {
    const { tool, hasRow } = this.started;
    const { database } = this.environment;
    let saveError: unknown = null;
    try {
      this.foldPendingEvents();
      const hasData = tool.hasData(this.result);
      const status = cause.status === 'partial' && !hasData ? 'failed' : cause.status;
      if (hasData && tool.finalizeResult) {
        const run = { result: this.result, status, startedAt: this.entry.startedAt };
        this.result = await tool.finalizeResult(run, database).catch((error: unknown) => {
          saveError = error;
          return run.result;
        });
      }
      this.publishEntry(status, cause.failure);
    } catch (error) {
      // The result could not be folded or summarized, so the last published one stands.
      this.result = this.entry.result ?? tool.createResult(this.started.params);
      this.publishEntry('failed', describeFailure(error));
    }

    try {
      const row = encodeHistoryRow(tool, this.entry);
      await (hasRow
        ? updateHistoryRow(database, row)
        : database.batch(buildHistoryInsert(database, row)));
    } catch (error) {
      saveError = error;
    }
    return { entry: this.entry, saveError };
  }
}

function isCausedByNoRoute(error: unknown): boolean {
  return (
    hasProbeErrorCode(error, 'no-route') ||
    (error instanceof Error && isCausedByNoRoute(error.cause))
  );
}

function summarizeRun(
  tool: AnyTool,
  result: object | null,
  status: RunStatus,
  failure: FailureText | null,
): Summary {
  if (status === 'failed' && failure) return { text: failure.message, tone: 'bad' };
  return result
    ? tool.summarizeResult(result, status)
    : { text: RUN_STATUS_LABELS[status], tone: 'neutral' };
}
