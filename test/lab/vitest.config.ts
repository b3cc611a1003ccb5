import { defineConfig } from 'vitest/config';

/** Covers starting a lab and the slowest tool's own time limits on a loaded machine. */
const TIMEOUT_MS = 90_000;

export default defineConfig({
  test: {
    root: `${import.meta.dirname}/../..`,
    include: ['test/lab/tests/*.test.ts'],
    // These tests mostly wait for timeouts, so more can run at once than there are cores.
    maxWorkers: 4,
    testTimeout: TIMEOUT_MS,
    hookTimeout: TIMEOUT_MS,
  },
});
