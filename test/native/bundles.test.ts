import { globSync, readFileSync, rmSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { createTemporaryDirectory, readText, runExpo } from './support/commands';
import { listMissingGlobals } from './support/hermes-compatibility';

const MAX_BUNDLE_BYTES = 9_000_000;
const HERMES_MAGIC = 'c61fbc03c103191f';
const PLATFORMS = ['ios', 'android'];
const API_URL = 'https://api.example.com';

/** Packages written for React Native, which use its internal globals. */
const FRAMEWORK_PACKAGE_PATTERN =
  /^(@?expo|@?react|@babel|@shopify|metro|scheduler|regenerator|promise$)/;

/** Globals that a library names only in a feature that the app does not use. */
const UNREACHABLE_GLOBALS = [
  // interpolateTransformSvg
  'd3-interpolate: document',
  // The query cache.
  'drizzle-orm: crypto',
  // Parsing a File in a web worker.
  'papaparse: FileReaderSync',
];

interface SourceMap {
  sources: string[];
  sourcesContent: (string | null)[];
}

const outputDirectory = createTemporaryDirectory();

function readBundle(platform: string): { bytecode: Buffer; sourceMap: SourceMap } {
  const [path] = globSync(join(outputDirectory, '_expo/static/js', platform, '*.hbc'));
  return {
    bytecode: readFileSync(path!),
    sourceMap: JSON.parse(readText(`${path}.map`)) as SourceMap,
  };
}

beforeAll(async () => {
  const options = [
    ...PLATFORMS.map((platform) => `--platform=${platform}`),
    `--max-workers=${availableParallelism()}`,
    `--output-dir=${outputDirectory}`,
    '--source-maps',
  ];
  await runExpo(['export', ...options], { env: { EXPO_PUBLIC_API_URL: API_URL } });
});
afterAll(() => rmSync(outputDirectory, { recursive: true }));

describe.each(PLATFORMS)('the %s bundle', (platform) => {
  let bytecode: Buffer;
  let sourceMap: SourceMap;

  beforeAll(() => {
    ({ bytecode, sourceMap } = readBundle(platform));
  });

  test('is Hermes bytecode', () => {
    expect(bytecode.subarray(0, 8).toString('hex')).toBe(HERMES_MAGIC);
  });

  test('is under 9 MB', () => {
    console.info(`${platform}: ${(bytecode.length / 1e6).toFixed(2)} MB`);

    expect(bytecode.length).toBeLessThan(MAX_BUNDLE_BYTES);
  });

  test("holds the backend's address", () => {
    expect(bytecode.includes(API_URL)).toBe(true);
  });

  test('holds nothing from dev/, test/, bench/ or server/', () => {
    const pattern = /^\/(dev|test|bench|server)\/|\.test\.tsx?$/;

    expect(sourceMap.sources).toContain('/src/start.tsx');
    expect(sourceMap.sources.filter((path) => pattern.test(path))).toEqual([]);
  });
});

test('no bundled general-purpose library needs a global that the phone lacks', () => {
  const sources = new Map(
    PLATFORMS.map(readBundle).flatMap(({ sourceMap }) =>
      sourceMap.sources.map((path, index) => [path, sourceMap.sourcesContent[index]] as const),
    ),
  );

  const findings = [...sources].flatMap(([path, source]) => {
    const packageName = /.*\/node_modules\/((?:@[^/]+\/)?[^/]+)\/.*\.[cm]?js$/.exec(path)?.[1];
    if (!packageName || FRAMEWORK_PACKAGE_PATTERN.test(packageName)) return [];
    return listMissingGlobals(path, source!).map((name) => `${packageName}: ${name}`);
  });

  expect([...new Set(findings)].sort()).toEqual(UNREACHABLE_GLOBALS);
});
