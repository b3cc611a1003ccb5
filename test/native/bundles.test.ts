import { globSync, readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { createTemporaryDirectory, readText, runExpo } from './support/commands';
import { listMissingGlobals } from './support/hermes-compatibility';

const MAX_BUNDLE_BYTES = 9_000_000;
const HERMES_MAGIC = 'c61fbc03c103191f';
const API_URL = 'https://api.example.com';

/** Packages written for React Native, which use its internal globals. */
const FRAMEWORK_PACKAGE_PATTERN = /^(@?expo|@?react|@babel|@shopify|metro|scheduler|promise$)/;

interface SourceMap {
  sources: string[];
  sourcesContent: (string | null)[];
}

const outputDirectory = createTemporaryDirectory();

beforeAll(async () => {
  const platforms = ['--platform', 'ios', '--platform', 'android'];
  await runExpo(['export', ...platforms, '--source-maps', '--output-dir', outputDirectory], {
    env: { EXPO_PUBLIC_API_URL: API_URL },
  });
});
afterAll(() => rmSync(outputDirectory, { recursive: true }));

describe.each(['ios', 'android'])('the %s bundle', (platform) => {
  let bytecode: Buffer;
  let sourceMap: SourceMap;

  beforeAll(() => {
    const [path] = globSync(join(outputDirectory, '_expo/static/js', platform, '*.hbc'));
    bytecode = readFileSync(path!);
    sourceMap = JSON.parse(readText(`${path}.map`)) as SourceMap;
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

  test('holds no general-purpose library that needs a global that the phone lacks', () => {
    const findings = sourceMap.sources.flatMap((path, index) => {
      const packageName = /.*\/node_modules\/((?:@[^/]+\/)?[^/]+)\/.*\.[cm]?js$/.exec(path)?.[1];
      if (!packageName || FRAMEWORK_PACKAGE_PATTERN.test(packageName)) return [];
      const names = listMissingGlobals(path, sourceMap.sourcesContent[index]!);
      return names.map((name) => `${packageName}: ${name}`);
    });

    expect([...new Set(findings)].sort()).toEqual([]);
  });
});
