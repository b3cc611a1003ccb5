/** Concurrent tasks that share one signal. The first failure aborts the others. */
export class TaskGroup {
  readonly signal: AbortSignal;
  private readonly controller = new AbortController();
  private readonly pendingTasks = new Set<Promise<void>>();

  constructor(parentSignal: AbortSignal | undefined) {
    const { signal } = this.controller;
    this.signal = parentSignal ? AbortSignal.any([parentSignal, signal]) : signal;
  }

  get hasPendingTasks(): boolean {
    return this.pendingTasks.size > 0;
  }

  /** Resolves when `task` settles. A failure is thrown by `waitForAll` instead. */
  startTask(task: (signal: AbortSignal) => Promise<unknown>): Promise<void> {
    const pendingTask = this.runTask(task).finally(() => this.pendingTasks.delete(pendingTask));
    this.pendingTasks.add(pendingTask);
    return pendingTask;
  }

  /** Waits for every task, including those started meanwhile, and then throws the first failure. */
  async waitForAll(): Promise<void> {
    while (this.pendingTasks.size > 0) await Promise.all(this.pendingTasks);
    this.signal.throwIfAborted();
  }

  private async runTask(task: (signal: AbortSignal) => Promise<unknown>): Promise<void> {
    try {
      this.signal.throwIfAborted();
      await task(this.signal);
    } catch (error) {
      this.controller.abort(error);
    }
  }
}

/** Runs a fixed list of tasks as one `TaskGroup`, so that none outlives the call. */
export function runTaskGroup(
  parentSignal: AbortSignal | undefined,
  tasks: readonly ((signal: AbortSignal) => Promise<unknown>)[],
): Promise<void> {
  const group = new TaskGroup(parentSignal);
  for (const task of tasks) void group.startTask(task);
  return group.waitForAll();
}
