import { expect, it } from 'vitest';
import { choosePayloadBytes } from './payload-size';

const TRANSFER = { minPayloadBytes: 1000, payloadDurationMs: 200 };

it.each([
  ['the minimum at the start', { elapsedMs: 0, byteCount: 0 }, 1000],
  ['the minimum on a very slow link', { elapsedMs: 4000, byteCount: 2000 }, 1000],
  ["200 ms at the stream's rate", { elapsedMs: 2000, byteCount: 640_000 }, 64_000],
  ['half of a short burst', { elapsedMs: 2, byteCount: 16_000 }, 8000],
])('choosePayloadBytes returns %s', (_name, progress, expected) => {
  expect(choosePayloadBytes(TRANSFER, progress)).toBe(expected);
});
