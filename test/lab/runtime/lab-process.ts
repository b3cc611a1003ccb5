import type { ChildProcess } from 'node:child_process';
import { createInterface } from 'node:readline';

import { waitUntil } from './wait-until';

export interface OutputLine {
  text: string;
  /** Arrival time, measured from the spawn. */
  elapsedMs: number;
}

export interface ExecResult {
  /** Null if a signal ended the process. */
  exitCode: number | null;
  signal: NodeJS.Signals | null;
  stdout: string;
  stderr: string;
  durationMs: number;
}

/** A command that runs on a lab host, in a process group of its own. */
export class LabProcess {
  readonly stdoutLines: OutputLine[] = [];
  readonly result: Promise<ExecResult>;
  private readonly child: ChildProcess;
  private readonly startTime = performance.now();
  private stdout = '';
  private stderr = '';
  private isClosed = false;

  constructor(child: ChildProcess) {
    this.child = child;
    child.stderr?.setEncoding('utf8').on('data', (chunk: string) => (this.stderr += chunk));
    if (child.stdout) {
      child.stdout.setEncoding('utf8').on('data', (chunk: string) => (this.stdout += chunk));
      createInterface({ input: child.stdout }).on('line', (text) => {
        this.stdoutLines.push({ text, elapsedMs: this.getElapsedMs() });
      });
    }
    this.result = new Promise((resolve, reject) => {
      child.once('error', reject);
      child.once('close', (exitCode, signal) => {
        this.isClosed = true;
        const { stdout, stderr } = this;
        resolve({ exitCode, signal, stdout, stderr, durationMs: this.getElapsedMs() });
      });
    });
  }

  getElapsedMs(): number {
    return performance.now() - this.startTime;
  }

  /** Signals the whole process group, as a terminal does. */
  kill(signal: NodeJS.Signals = 'SIGTERM'): void {
    const { pid, exitCode, signalCode } = this.child;
    if (pid !== undefined && exitCode === null && signalCode === null) {
      process.kill(-pid, signal);
    }
  }

  stop(signal: NodeJS.Signals = 'SIGTERM'): Promise<ExecResult> {
    this.kill(signal);
    return this.result;
  }

  /** Resolves when `isSatisfied` returns true, and rejects if the process exits first. */
  async waitFor(isSatisfied: () => boolean | Promise<boolean>, description: string): Promise<void> {
    await waitUntil(
      () => this.isClosed || isSatisfied(),
      () => `${description}. stderr: ${this.stderr}`,
    );
    if (!(await isSatisfied())) {
      throw new Error(`The process exited before ${description}. stderr: ${this.stderr}`);
    }
  }

  /** Resolves when stdout or stderr matches `pattern`. */
  waitForOutput(pattern: RegExp): Promise<void> {
    return this.waitFor(
      () => pattern.test(this.stdout) || pattern.test(this.stderr),
      `output matching ${String(pattern)}`,
    );
  }
}
