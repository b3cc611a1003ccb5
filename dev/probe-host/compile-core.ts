import { spawnSync } from 'node:child_process';
import { createHash, randomUUID } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, readFileSync, renameSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));
export const CORE_DIRECTORY = path.join(ROOT_DIRECTORY, 'modules/net-probe/cpp');
const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'build/core');

export interface CoreTarget {
  fileName: string;
  /** Sources and headers beside the core's own. */
  files: string[];
  flags: string[];
  compiler?: string;
}

export function listCppFiles(directory: string): string[] {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter((name) => /\.(cpp|hpp|h)$/.test(name))
    .sort()
    .map((name) => path.join(directory, name));
}

/** Builds the core into `target`, unless a build of the same inputs exists. Returns its path. */
export function compileCore(target: CoreTarget): string {
  const compiler = target.compiler ?? process.env.CXX ?? 'c++';
  const flags = ['-std=c++17', '-pthread', '-Wall', '-Wextra', ...target.flags];
  const files = [
    ...listCppFiles(path.join(CORE_DIRECTORY, 'include')),
    ...listCppFiles(path.join(CORE_DIRECTORY, 'src')),
    ...target.files,
  ];
  const hash = createHash('sha256').update(
    [process.platform, process.arch, compiler, ...flags].join(),
  );
  for (const file of files) hash.update(readFileSync(file));
  const outputPath = path.join(
    OUTPUT_DIRECTORY,
    `${hash.digest('hex').slice(0, 16)}-${target.fileName}`,
  );
  if (existsSync(outputPath)) return outputPath;

  // One translation unit parses the standard headers once, which is most of the build time.
  const translationUnit = files
    .filter((file) => file.endsWith('.cpp'))
    .map((file) => `#include "${file}"\n`)
    .join('');
  // Concurrent builds write separate files, and the rename is atomic.
  const temporaryPath = `${outputPath}.${randomUUID()}`;
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  const result = spawnSync(compiler, [...flags, '-x', 'c++', '-', '-o', temporaryPath], {
    input: translationUnit,
    encoding: 'utf8',
  });
  if (result.error && 'code' in result.error && result.error.code === 'ENOENT') {
    throw new Error(`No C++ compiler: "${compiler}" was not found. Install g++ or clang++.`);
  }
  if (result.status !== 0) {
    throw new Error(`${compiler} failed to build ${target.fileName}:\n${result.stderr}`);
  }
  renameSync(temporaryPath, outputPath);
  return outputPath;
}
