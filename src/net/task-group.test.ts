import { describe, expect, test } from 'vitest';
import { sleep } from './abort';
import { runTaskGroup, TaskGroup } from './task-group';

describe('TaskGroup', () => {
  test('aborts the other tasks and throws the first failure', async () => {
    const failure = new Error('first');
    const group = runTaskGroup(undefined, [
      (signal) => sleep(60_000, signal),
      () => Promise.reject(failure),
    ]);
    await expect(group).rejects.toBe(failure);
  });

  test("throws the parent signal's reason", async () => {
    const controller = new AbortController();
    const group = runTaskGroup(controller.signal, [(signal) => sleep(60_000, signal)]);
    controller.abort();
    await expect(group).rejects.toBe(controller.signal.reason);
  });

  test('waits for a task that another task starts', async () => {
    const group = new TaskGroup(undefined);
    let hasInnerTaskEnded = false;
    void group.startTask(async () => {
      await sleep(0);
      void group.startTask(async () => {
        await sleep(0);
        hasInnerTaskEnded = true;
      });
    });
    await group.waitForAll();
    expect(hasInnerTaskEnded).toBe(true);
  });
});
