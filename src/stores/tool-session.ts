import { action, computed, makeObservable, observable, observableRef, runInAction } from 'mobx';
import type { ActiveRun } from '../runs/active-run';
import type { HistoryEntry } from '../runs/history-entry';
import type { RunEnvironment } from '../runs/run-environment';
import { parseFormValues, startRun, type StartOutcome } from '../runs/start-run';
import type { AnyTool, FormValues, ParsedInput } from '../runs/tool';

/** One tool's form and latest run. It outlives the screen, so leaving or resizing loses neither. */
export class ToolSession {
  /** Only the fields that were set, so that the others follow the tool's defaults. */
  typedValues: FormValues = {};
  entry: HistoryEntry | null = null;
  hasSaveFailed = false;
  /** Set by a Run button on another screen, and cleared by the tool screen as it presses Run. */
  isRunRequested = false;
  private activeRun: ActiveRun | null = null;
  private isStarting = false;

  constructor(
    readonly tool: AnyTool,
    private readonly environment: RunEnvironment,
    /** Called when a run's history row is written: at its start and at its end. */
    private readonly onRecorded: (entry: HistoryEntry) => void,
  ) {
    makeObservable(this, {
      typedValues: observableRef,
      entry: observableRef,
      hasSaveFailed: observable,
      values: computed,
      input: computed,
      isRunning: computed,
      isRunRequested: observable,
      setValues: action,
      setRunRequested: action,
    });
  }

  get values(): FormValues {
    return {
      ...this.tool.getDefaultValues(this.environment.getFormEnvironment()),
      ...this.typedValues,
    };
  }

  get input(): ParsedInput<unknown> {
    return parseFormValues(this.tool, this.typedValues, this.environment.getFormEnvironment());
  }

  get isRunning(): boolean {
    return this.entry?.status === 'running';
  }

  setValues(changes: FormValues): void {
    this.typedValues = { ...this.typedValues, ...changes };
    this.discardOutdatedResult();
  }

  setRunRequested(isRunRequested: boolean): void {
    this.isRunRequested = isRunRequested;
  }

  /** A tool that answers as the user types shows that answer instead of an earlier run. */
  discardOutdatedResult(): void {
    if (this.tool.previewResult && !this.isRunning) this.setEntry(null);
  }

  /** Replaces the form and clears the result. A run in progress is stopped and saved first. */
  async prefill(values: FormValues): Promise<void> {
    if (this.activeRun) await this.stop();
    runInAction(() => {
      this.typedValues = values;
      this.setEntry(null);
    });
  }

  /** Resolves to null when a run is already starting or running, so a double tap starts one. */
  async start({ isConfirmed = false } = {}): Promise<StartOutcome | null> {
    if (this.isStarting || this.activeRun) return null;
    this.isStarting = true;
    try {
      const outcome = await startRun(
        {
          tool: this.tool,
          values: this.typedValues,
          isConfirmed,
          onUpdate: (entry) => this.setEntry(entry),
        },
        this.environment,
      );
      if (outcome.kind === 'started') void this.trackRun(outcome.run);
      return outcome;
    } finally {
      this.isStarting = false;
    }
  }

  /** Resolves once the run is saved. */
  async stop(): Promise<void> {
    this.activeRun?.stop();
    await this.activeRun?.ended;
  }

  private async trackRun(run: ActiveRun): Promise<void> {
    this.activeRun = run;
    if (this.entry) this.onRecorded(this.entry);
    const { entry, saveError } = await run.ended;
    this.activeRun = null;
    runInAction(() => {
      this.hasSaveFailed = saveError !== null;
    });
    this.onRecorded(entry);
  }

  private setEntry(entry: HistoryEntry | null): void {
    runInAction(() => {
      this.entry = entry;
      this.hasSaveFailed = false;
    });
  }
}
