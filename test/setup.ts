import * as fc from 'fast-check';

const fuzzSeconds = Number(process.env.FUZZ_SECONDS ?? 0);

// Property tests are seeded and quick by default. FUZZ_SECONDS runs each one unseeded for that long.
fc.configureGlobal(
  fuzzSeconds > 0
    ? { numRuns: Number.MAX_SAFE_INTEGER, interruptAfterTimeLimit: fuzzSeconds * 1000 }
    : { numRuns: 200, seed: 20270108 },
);
