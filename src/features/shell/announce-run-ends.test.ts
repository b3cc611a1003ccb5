import { expect, test, vi } from 'vitest';
import { createCannedPrimitives } from '../../../test/canned/create-canned-primitives';
import { createRunEnvironment } from '../../../test/support/run-tool';
import { ToolSession } from '../../stores/tool-session';
import { findTool } from '../../tools/registry';
import { announceRunEnds } from './announce-run-ends';

const WAIT_TIMEOUT_MS = 10_000;

async function startPing(count: string) {
  const primitives = createCannedPrimitives({ hosts: { '192.0.2.1': { rttMs: 4 } } });
  const session = new ToolSession(
    findTool('ping')!,
    await createRunEnvironment(primitives),
    () => undefined,
  );
  const messages: string[] = [];
  announceRunEnds(session, (message) => messages.push(message));
  session.setValues({ target: '192.0.2.1', intervalSeconds: '0.2', count });
  await session.start();
  return { session, messages };
}

test('a finished run is announced once, with its summary', async () => {
  const { session, messages } = await startPing('2');

  await vi.waitUntil(() => session.entry?.status === 'success', WAIT_TIMEOUT_MS);

  expect(messages).toEqual(['Ping: Finished. Replies in 4.0 ms on average, none lost']);
});

test('a stopped run is announced once', async () => {
  const { session, messages } = await startPing('');

  await session.stop();

  expect(messages).toEqual([expect.stringMatching(/^Ping: Stopped/)]);
});

test('clearing the result announces nothing more', async () => {
  const { session, messages } = await startPing('');
  await session.stop();

  await session.prefill({ target: '192.0.2.2' });

  expect(messages).toHaveLength(1);
});
