import { ProbeError } from '../ports/probe-error';

/** Resolves after `delayMs`, or rejects with `signal.reason` as soon as the signal aborts. */
export function sleep(delayMs: number, signal?: AbortSignal): Promise<void> {
  return new Promise((resolve, reject) => {
    signal?.throwIfAborted();
    const handleAbort = (): void => {
      clearTimeout(timer);
      reject(signal?.reason as Error);
    };
    const timer = setTimeout(() => {
      signal?.removeEventListener('abort', handleAbort);
      resolve();
    }, delayMs);
    signal?.addEventListener('abort', handleAbort, { once: true });
  });
}

/**
 * Runs `task` with a signal that aborts when `parentSignal` does, after `timeoutMs` (with a
 * `timeout` ProbeError as the reason), and when the task settles, so that it leaves no socket open.
 */
export async function runWithTimeout<Value>(
  timeoutMs: number,
  parentSignal: AbortSignal | undefined,
  task: (signal: AbortSignal) => Promise<Value>,
): Promise<Value> {
  parentSignal?.throwIfAborted();
  const controller = new AbortController();
  const forwardAbort = (): void => controller.abort(parentSignal?.reason);
  parentSignal?.addEventListener('abort', forwardAbort);
  const timer = setTimeout(
    () => controller.abort(new ProbeError('timeout', `Task exceeded timeoutMs=${timeoutMs}`)),
    timeoutMs,
  );
  try {
    return await task(controller.signal);
  } finally {
    clearTimeout(timer);
    parentSignal?.removeEventListener('abort', forwardAbort);
    controller.abort();
  }
}
