import { execFile } from 'node:child_process';
import { globSync, mkdtempSync, readFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

export const PROJECT_ROOT = resolve(import.meta.dirname, '../../..');

const MAX_OUTPUT_BYTES = 64 * 1024 * 1024;

interface CommandOptions {
  cwd?: string;
  /** An undefined value unsets the variable. */
  env?: Record<string, string | undefined>;
}

/** Rejects with the command's output when it fails, and with one line when it is not installed. */
export function runCommand(
  command: string,
  args: string[],
  { cwd = PROJECT_ROOT, env }: CommandOptions = {},
): Promise<{ stdout: string; stderr: string }> {
  const options = { cwd, env: { ...process.env, ...env }, maxBuffer: MAX_OUTPUT_BYTES };
  return new Promise((resolveOutput, reject) => {
    execFile(command, args, options, (error, stdout, stderr) => {
      if (!error) resolveOutput({ stdout, stderr });
      else if (error.code === 'ENOENT') reject(new Error(`test:native needs ${command} on PATH`));
      else reject(new Error(`${command} ${args.join(' ')} failed:\n${stdout}${stderr}`));
    });
  });
}

/** Turns off the optimizing JIT compiler, which costs a short-lived JVM more than it saves. */
export function runJvmTool(command: string, args: string[]): Promise<{ stdout: string }> {
  return runCommand(command, args, { env: { JAVA_TOOL_OPTIONS: '-XX:TieredStopAtLevel=1' } });
}

/** Runs Expo's CLI offline, without the developer's build settings or vitest's NODE_ENV. */
export function runExpo(args: string[], options: CommandOptions = {}): Promise<{ stdout: string }> {
  const env = {
    CI: '1',
    EXPO_NO_DOTENV: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_OFFLINE: '1',
    EXPO_UNSTABLE_HEADLESS: '1',
    EAS_BUILD_PROFILE: undefined,
    EXPO_PUBLIC_API_URL: undefined,
    IOS_MULTICAST_ENTITLEMENT: undefined,
    NODE_ENV: undefined,
    ...options.env,
  };
  return runCommand(join(PROJECT_ROOT, 'node_modules/.bin/expo'), args, { ...options, env });
}

export function createTemporaryDirectory(): string {
  return mkdtempSync(join(tmpdir(), 'net-toolkit-native-'));
}

/** Returns paths relative to the project root. Throws when nothing matches. */
export function listFiles(pattern: string): string[] {
  const paths = globSync(pattern, { cwd: PROJECT_ROOT }).sort();
  if (paths.length === 0) throw new Error(`No file matches pattern=${pattern}`);
  return paths;
}

/** Relative paths start at the project root. */
export function readText(...segments: string[]): string {
  return readFileSync(resolve(PROJECT_ROOT, ...segments), 'utf8');
}
