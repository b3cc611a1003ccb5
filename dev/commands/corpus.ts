import path from 'node:path';
import { parseArgs } from 'node:util';
import { scoreCorpus, type SetResult } from '../corpus/score-corpus';

const USAGE = 'Usage: npm run -s corpus -- DIR [--json]';
const USAGE_EXIT_CODE = 2;

function isPassing(set: SetResult): boolean {
  return set.score >= set.requiredScore;
}

function printScore(set: SetResult): void {
  const failures = set.samples.filter((sample) => sample.mismatches.length > 0);
  console.log(
    `${set.name}: ${set.samples.length - failures.length}/${set.samples.length} ` +
      `(${(set.score * 100).toFixed(1)}%), required ${(set.requiredScore * 100).toFixed(0)}%: ` +
      (isPassing(set) ? 'pass' : 'FAIL'),
  );
  for (const { fileName, mismatches } of failures) {
    console.log(`  ${fileName}: ${mismatches.join('; ')}`);
  }
}

function printValues(sets: SetResult[]): void {
  const entries = sets.map((set) => [
    set.name,
    Object.fromEntries(set.samples.map(({ fileName, value }) => [fileName, value])),
  ]);
  console.log(JSON.stringify(Object.fromEntries(entries)));
}

async function runCommand(): Promise<number> {
  const { values: options, positionals } = parseArgs({
    options: { json: { type: 'boolean' } },
    allowPositionals: true,
  });
  const [directory] = positionals;
  if (directory === undefined || positionals.length > 1) {
    console.error(USAGE);
    return USAGE_EXIT_CODE;
  }

  // npm runs scripts in the package root, and keeps the caller's directory in INIT_CWD.
  const sets = await scoreCorpus(path.resolve(process.env.INIT_CWD ?? '.', directory));
  if (sets.length === 0) {
    console.error(`No <set>/expected.json found under ${directory}`);
    return USAGE_EXIT_CODE;
  }
  if (options.json) {
    printValues(sets);
    return 0;
  }
  sets.forEach(printScore);
  return sets.every(isPassing) ? 0 : 1;
}

process.exitCode = await runCommand();
