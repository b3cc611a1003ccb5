/** Runs `action` at `timeMs` after the start of the call. */
export type ScheduleAction = (timeMs: number, action: () => void) => void;

/**
 * Runs the actions that `plan` schedules, and those that they schedule in turn, in time order.
 * Resolves when none is left. `checkFailure` runs before each step and rejects the call by throwing.
 */
export function runTimeline(
  signal: AbortSignal | undefined,
  checkFailure: () => void,
  plan: (schedule: ScheduleAction) => void,
): Promise<void> {
  return new Promise((resolve, reject) => {
    signal?.throwIfAborted();
    const actionsByTimeMs = new Map<number, (() => void)[]>();
    const startedAtMs = performance.now();
    let currentTimeMs = 0;
    let timer: ReturnType<typeof setTimeout> | undefined;

    const schedule: ScheduleAction = (timeMs, action) => {
      const dueTimeMs = Math.max(currentTimeMs, Math.ceil(timeMs));
      const actions = actionsByTimeMs.get(dueTimeMs) ?? [];
      actions.push(action);
      actionsByTimeMs.set(dueTimeMs, actions);
    };

    function handleAbort(): void {
      clearTimeout(timer);
      reject(signal?.reason);
    }

    /** Runs the step at `firstTimeMs`, and every later one that a late timer has made due. */
    function runSteps(firstTimeMs: number): void {
      const elapsedMs = Math.max(firstTimeMs, performance.now() - startedAtMs);
      try {
        while (actionsByTimeMs.size > 0) {
          const timeMs = Math.min(...actionsByTimeMs.keys());
          if (timeMs > elapsedMs) {
            timer = setTimeout(() => runSteps(timeMs), timeMs - elapsedMs);
            return;
          }
          currentTimeMs = timeMs;
          checkFailure();
          for (const action of actionsByTimeMs.get(timeMs) ?? []) {
            action();
            signal?.throwIfAborted();
          }
          actionsByTimeMs.delete(timeMs);
        }
        resolve();
      } catch (error) {
        reject(error);
      }
      signal?.removeEventListener('abort', handleAbort);
    }

    signal?.addEventListener('abort', handleAbort, { once: true });
    schedule(0, () => plan(schedule));
    runSteps(0);
  });
}
