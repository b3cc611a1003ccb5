import { defineConfig } from 'vitest/config';

/** Covers starting a lab and the slowest tool's own time limits on a loaded machine. */
const TIMEOUT_MS = 90_000;

export default defineConfig({
  test: {
    root: `${import.meta.dirname}/../..`,
    include: ['test/lab/tests/*.test.ts'],
    globalSetup: 'test/lab/bundle-probe.ts',
    // These tests often wait for timeouts, so three can share two cores.
    maxWorkers: 3,
    testTimeout: TIMEOUT_MS,
    hookTimeout: TIMEOUT_MS,
  },
});
