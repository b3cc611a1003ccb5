import { constants } from 'node:os';

import { PrerequisiteError } from './runtime/prerequisites';
import { ALL_PARTS, startLab } from './start-lab';

const USAGE = 'Usage: npm run lab -- [--minimal] COMMAND [ARGUMENT]...';
const FORWARDED_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP', 'SIGQUIT', 'SIGWINCH'] as const;
/** Shells report death by signal N as exit code 128 + N. */
const SIGNAL_EXIT_CODE_BASE = 128;

async function runOnPhone(args: string[]): Promise<number> {
  const isMinimal = args[0] === '--minimal';
  const command = isMinimal ? args.slice(1) : args;
  if (command.length === 0) {
    console.error(USAGE);
    return 2;
  }

  const lab = await startLab({ parts: isMinimal ? [] : ALL_PARTS });
  try {
    const child = lab.spawn('phone', command, { inheritStdio: true });
    for (const signal of FORWARDED_SIGNALS) process.on(signal, () => child.kill(signal));
    const { exitCode, signal } = await child.result;
    return signal ? SIGNAL_EXIT_CODE_BASE + constants.signals[signal] : (exitCode ?? 1);
  } finally {
    await lab.stop();
  }
}

try {
  process.exitCode = await runOnPhone(process.argv.slice(2));
} catch (error) {
  if (!(error instanceof PrerequisiteError)) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
