import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['test/native/**/*.test.ts'],
    // Metro, kotlinc and prebuild each use several cores by themselves.
    maxWorkers: 2,
    testTimeout: 120_000,
    hookTimeout: 600_000,
  },
});
