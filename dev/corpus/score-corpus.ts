import { existsSync } from 'node:fs';
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import type { CorpusSet } from './corpus-set';

const SETS_DIRECTORY = new URL('sets/', import.meta.url);
const EXPECTED_FILE_NAME = 'expected.json';

interface ExpectedValue {
  format?: string;
}

export interface SampleResult {
  fileName: string;
  /** Null when the parser threw. */
  value: unknown;
  mismatches: string[];
}

export interface SetResult {
  name: string;
  requiredScore: number;
  /** The fraction of samples with no mismatch; 0 for an empty set. */
  score: number;
  samples: SampleResult[];
}

async function checkSample(
  corpusSet: CorpusSet,
  filePath: string,
  expected: ExpectedValue,
): Promise<SampleResult> {
  const fileName = path.basename(filePath);
  try {
    const bytes = new Uint8Array(await readFile(filePath));
    const value = await corpusSet.parseSample(bytes, fileName, expected.format);
    return { fileName, value, mismatches: corpusSet.findMismatches(value, expected, bytes) };
  } catch (error) {
    return { fileName, value: null, mismatches: [`threw ${String(error)}`] };
  }
}

async function scoreSet(name: string, setDirectory: string): Promise<SetResult> {
  const { corpusSet } = (await import(new URL(`${name}.ts`, SETS_DIRECTORY).href)) as {
    corpusSet: CorpusSet;
  };
  const expectedValues = JSON.parse(
    await readFile(path.join(setDirectory, EXPECTED_FILE_NAME), 'utf8'),
  ) as Record<string, ExpectedValue>;

  const samples: SampleResult[] = [];
  for (const [fileName, expected] of Object.entries(expectedValues)) {
    samples.push(await checkSample(corpusSet, path.join(setDirectory, fileName), expected));
  }
  const passCount = samples.filter((sample) => sample.mismatches.length === 0).length;
  const score = passCount / Math.max(samples.length, 1);
  return { name, requiredScore: corpusSet.requiredScore, score, samples };
}

/** Scores every set that has both a module and a subdirectory of `corpusDirectory`. */
export async function scoreCorpus(corpusDirectory: string): Promise<SetResult[]> {
  const setNames = (await readdir(SETS_DIRECTORY))
    .flatMap((fileName) => /^([\w-]+)\.ts$/.exec(fileName)?.[1] ?? [])
    .filter((name) => existsSync(path.join(corpusDirectory, name, EXPECTED_FILE_NAME)))
    .sort();
  return Promise.all(setNames.map((name) => scoreSet(name, path.join(corpusDirectory, name))));
}
