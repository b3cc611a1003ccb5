import { spawn, type ChildProcess, type StdioOptions } from 'node:child_process';
import { createRequire } from 'node:module';
import { availableParallelism } from 'node:os';
import { fileURLToPath } from 'node:url';

const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');
const DEV_DIRECTORY = fileURLToPath(new URL('.', import.meta.url));

/** Without all three, the CLI contacts Expo's servers or advertises itself over Bonjour. */
const OFFLINE_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

/** Runs Expo's CLI on the dev entry. */
export function spawnExpo(
  args: string[],
  environment: Record<string, string>,
  stdio: StdioOptions,
): ChildProcess {
  return spawn(
    process.execPath,
    [EXPO_CLI_PATH, ...args, `--max-workers=${availableParallelism()}`],
    {
      cwd: DEV_DIRECTORY,
      env: {
        ...process.env,
        ...OFFLINE_ENVIRONMENT,
        EXPO_NO_TYPESCRIPT_SETUP: '1',
        ...environment,
      },
      stdio,
    },
  );
}
