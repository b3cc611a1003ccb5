import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{src,server,dev,modules,plugins,test}/**/*.test.ts'],
    exclude: ['**/node_modules/**', 'test/{lab,native,phone}/**'],
    maxWorkers: '100%',
    setupFiles: ['test/setup.ts'],
    testTimeout: process.env.FUZZ_SECONDS ? 0 : 30_000,
    hookTimeout: 120_000,
  },
});
