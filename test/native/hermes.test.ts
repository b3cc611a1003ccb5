import { rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { createTemporaryDirectory, listFiles, PROJECT_ROOT, readText } from './support/commands';
import { listMissingGlobals, listMissingMembers } from './support/hermes-compatibility';

const SHIPPED_PATHS = listFiles('{index.ts,{src,modules/*/src}/**/*.{ts,tsx}}').filter(
  (path) => !/\.(test|d)\.tsx?$/.test(path),
);

test('shipped code uses no global that Hermes and Expo lack', () => {
  const findings = SHIPPED_PATHS.flatMap((path) =>
    listMissingGlobals(path, readText(path)).map((name) => `${path}: ${name}`),
  );

  expect(findings).toEqual([]);
});

test('shipped code uses no built-in method that Hermes lacks', () => {
  expect(listMissingMembers(SHIPPED_PATHS.map((path) => join(PROJECT_ROOT, path)))).toEqual([]);
});

test('the check detects Node and DOM globals', () => {
  const source = 'const id: string = crypto.randomUUID(); Buffer.from(id); document.title = id;';

  expect(listMissingGlobals('sample.ts', source)).toEqual(['crypto', 'Buffer', 'document']);
});

test('the check detects missing methods, and accepts array methods of the same name', () => {
  const directory = createTemporaryDirectory();
  onTestFinished(() => rmSync(directory, { recursive: true }));
  const path = join(directory, 'sample.ts');
  writeFileSync(
    path,
    '[1].toSorted(); new Set([1]).values().map(String); new Intl.ListFormat(); [1].map(String);',
  );

  const members = listMissingMembers([path]).map((finding) => finding.split(': ')[1]);

  expect(members).toEqual(['toSorted', 'map', 'ListFormat']);
});
