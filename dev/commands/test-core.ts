// Builds and runs the core's C++ tests. docs/native-core.md lists the options.
import { spawnSync } from 'node:child_process';
import { mkdirSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import {
  compileCore,
  CORE_DIRECTORY,
  listCppFiles,
  ROOT_DIRECTORY,
} from '../probe-host/compile-core';
import { runCommand, UsageError } from './run-command';

const SANITIZER_FLAGS = ['-g1', '-fno-omit-frame-pointer', '-fno-sanitize-recover=all'];

function runProgram(executable: string, args: string[]): void {
  const { status, signal } = spawnSync(executable, args, { stdio: 'inherit' });
  if (status !== 0) throw new Error(`${path.basename(executable)} ended with ${signal ?? status}`);
}

function runTests(sanitizers: string | null, includesIcmp: boolean): void {
  console.log(`Core tests, sanitizers: ${sanitizers ?? 'none'}`);
  const executable = compileCore({
    fileName: 'core-tests',
    files: listCppFiles(path.join(CORE_DIRECTORY, 'test/unit')),
    flags: sanitizers ? [`-fsanitize=${sanitizers}`, '-Werror', ...SANITIZER_FLAGS] : [],
  });
  runProgram(executable, includesIcmp ? ['--icmp'] : []);
}

function runFuzzer(durationSeconds: number): void {
  if (!(durationSeconds >= 1)) throw new UsageError('--fuzz takes a number of seconds');
  const executable = compileCore({
    fileName: 'core-fuzzer',
    compiler: 'clang++',
    files: listCppFiles(path.join(CORE_DIRECTORY, 'test/fuzz')),
    flags: ['-O1', '-fsanitize=fuzzer,address,undefined', ...SANITIZER_FLAGS],
  });
  const corpusDirectory = path.join(ROOT_DIRECTORY, 'build/core-fuzz-corpus');
  mkdirSync(corpusDirectory, { recursive: true });
  runProgram(executable, [
    `-max_total_time=${durationSeconds}`,
    '-max_len=512',
    `-artifact_prefix=${corpusDirectory}-`,
    corpusDirectory,
  ]);
}

await runCommand(async () => {
  const { values } = parseArgs({
    options: {
      sanitize: { type: 'boolean', default: false },
      icmp: { type: 'boolean', default: false },
      fuzz: { type: 'string' },
    },
  });
  if (values.fuzz !== undefined) {
    runFuzzer(Number(values.fuzz));
  } else {
    for (const sanitizers of values.sanitize ? ['address,undefined', 'thread'] : [null]) {
      runTests(sanitizers, values.icmp);
    }
  }
});
