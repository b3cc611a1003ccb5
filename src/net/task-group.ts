/**
 * Runs `tasks` concurrently. The first failure aborts the others and is rethrown once all of them
 * have settled, so that no task outlives the call.
 */
export async function runTaskGroup(
  parentSignal: AbortSignal | undefined,
  tasks: readonly ((signal: AbortSignal) => Promise<unknown>)[],
): Promise<void> {
  parentSignal?.throwIfAborted();
  const controller = new AbortController();
  const signal = parentSignal
    ? AbortSignal.any([parentSignal, controller.signal])
    : controller.signal;
  await Promise.all(
    tasks.map(async (task) => {
      try {
        await task(signal);
      } catch (error) {
        controller.abort(error);
      }
    }),
  );
  signal.throwIfAborted();
}
