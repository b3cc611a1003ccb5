/** A counting semaphore for sockets. Requests are served in order. */
export class SocketBudget {
  private availableCount: number;
  private readonly signal: AbortSignal;
  private readonly waiters: { socketCount: number; resolve: () => void }[] = [];

  constructor(maxSockets: number, signal: AbortSignal) {
    this.availableCount = maxSockets;
    this.signal = signal;
  }

  /** Runs `task` once `socketCount` sockets are free. `task` must not wait for further sockets. */
  async runWithSockets<Value>(socketCount: number, task: () => Promise<Value>): Promise<Value> {
    await new Promise<void>((resolve) => {
      this.waiters.push({ socketCount, resolve });
      this.admitWaiters();
    });
    try {
      this.signal.throwIfAborted();
      return await task();
    } finally {
      this.availableCount += socketCount;
      this.admitWaiters();
    }
  }

  private admitWaiters(): void {
    while (this.waiters[0] && this.waiters[0].socketCount <= this.availableCount) {
      this.availableCount -= this.waiters[0].socketCount;
      this.waiters.shift()?.resolve();
    }
  }
}
