import type { FailureText } from '../../src/runs/run-failure';
import type { RunStatus } from '../../src/runs/run-status';
import { createTypeScriptCommand, PROJECT_ROOT } from './project';
import type { CommandOptions, Lab } from './runtime/lab';
import type { LabProcess } from './runtime/lab-process';

/** A history entry as `npm run probe` prints it. */
export interface ProbeEntry<Result> {
  id: string;
  tool: string;
  target: string;
  params: Record<string, unknown>;
  resultSummary: string;
  /** Null until the run has something to show. */
  resultJson: Result;
  status: RunStatus;
  failure: FailureText | null;
  startedAt: string;
  durationMs: number;
}

export interface ProbeLine<Result> {
  entry: ProbeEntry<Result>;
  /** Arrival time after the first line, which marks the start of the run. */
  elapsedMs: number;
}

export interface ProbeOutput<Result> {
  lines: ProbeLine<Result>[];
  /** The final entry. */
  entry: ProbeEntry<Result>;
  exitCode: number | null;
  stderr: string;
}

export interface RunningProbe<Result> {
  /** `process.result` also settles for refused input, which prints no entry. */
  process: LabProcess;
  waitForEntry: (predicate: (entry: ProbeEntry<Result>) => boolean) => Promise<void>;
  waitForExit: () => Promise<ProbeOutput<Result>>;
  /** Sends SIGINT, the equivalent of the Stop button, and waits for the exit. */
  stop: () => Promise<ProbeOutput<Result>>;
}

export type ProbeValues = Record<string, string | number | boolean>;

function parseLines<Result>({ stdoutLines }: LabProcess): ProbeLine<Result>[] {
  const startMs = stdoutLines[0]?.elapsedMs ?? 0;
  return stdoutLines.map(({ text, elapsedMs }) => ({
    entry: JSON.parse(text) as ProbeEntry<Result>,
    elapsedMs: elapsedMs - startMs,
  }));
}

/** Starts the `probe` command on the phone. `target` is empty for a tool that has none. */
export function startProbe<Result = unknown>(
  lab: Lab,
  tool: string,
  target = '',
  values: ProbeValues = {},
  options: CommandOptions = {},
): RunningProbe<Result> {
  const assignments = Object.entries(values).map(([name, value]) => `${name}=${value}`);
  const args = [tool, ...(target === '' ? [] : [target]), ...assignments];
  const command = createProbeCommand(args);
  const probe = lab.spawn('phone', command, { cwd: PROJECT_ROOT, ...options });

  async function waitForExit(): Promise<ProbeOutput<Result>> {
    const { exitCode, stderr } = await probe.result;
    const lines = parseLines<Result>(probe);
    const entry = lines.at(-1)?.entry;
    if (!entry) throw new Error(`probe printed no entry (exit code ${exitCode}): ${stderr}`);
    return { lines, entry, exitCode, stderr };
  }

  return {
    process: probe,
    waitForExit,
    waitForEntry: (predicate) =>
      probe.waitFor(
        () => parseLines<Result>(probe).some(({ entry }) => predicate(entry)),
        'a matching history entry',
      ),
    stop() {
      probe.kill('SIGINT');
      return waitForExit();
    },
  };
}

/** Runs the `probe` command on the phone to completion. */
export function runProbe<Result = unknown>(
  ...args: Parameters<typeof startProbe>
): Promise<ProbeOutput<Result>> {
  return startProbe<Result>(...args).waitForExit();
}

/** The tests' global setup makes a bundle. Benchmarks run the sources, as `npm run probe` does. */
export function createProbeCommand(args: string[]): string[] {
  const bundlePath = process.env.PROBE_BUNDLE_PATH;
  return bundlePath
    ? [process.execPath, bundlePath, ...args]
    : createTypeScriptCommand('dev/commands/probe.ts', args);
}
