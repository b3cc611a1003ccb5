import * as fc from 'fast-check';

// Property tests are seeded and quick by default. FUZZ_SECONDS runs each one unseeded for that long.
const fuzzSeconds = Number(process.env.FUZZ_SECONDS ?? 0);
if (fuzzSeconds > 0) {
  fc.configureGlobal({ numRuns: Number.MAX_SAFE_INTEGER });
  fc.installGlobalPlugin(fc.interruptAfterTimeLimit(fuzzSeconds * 1000));
} else {
  fc.configureGlobal({ numRuns: 200, seed: 20270108 });
}
