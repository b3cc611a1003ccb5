import { describe, expect, test, vi } from 'vitest';
import { sleep } from '../../../net/abort';
import { SocketBudget } from './socket-budget';

describe('SocketBudget', () => {
  test('starts a task only when an earlier one has freed enough sockets', async () => {
    const budget = new SocketBudget(4, new AbortController().signal);
    const events: string[] = [];
    await Promise.all([
      budget.runWithSockets(3, () => sleep(1).then(() => events.push('first ended'))),
      budget.runWithSockets(2, async () => events.push('second started')),
    ]);
    expect(events).toEqual(['first ended', 'second started']);
  });

  test('does not start a waiting task after an abort', async () => {
    const controller = new AbortController();
    const budget = new SocketBudget(1, controller.signal);
    const waitingTask = vi.fn(async () => undefined);
    await Promise.allSettled([
      budget.runWithSockets(1, async () => controller.abort()),
      budget.runWithSockets(1, waitingTask),
    ]);
    expect(waitingTask).not.toHaveBeenCalled();
  });
});
