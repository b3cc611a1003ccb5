import { spawn, type ChildProcess } from 'node:child_process';
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { userInfo } from 'node:os';
import { delimiter, dirname, join } from 'node:path';

import { LabProcess } from './lab-process';
import { PrerequisiteError, SEARCH_PATH } from './prerequisites';

export interface SpawnOptions {
  env?: Record<string, string>;
  /** Defaults to the caller's working directory. */
  cwd?: string;
  /** Written to standard input, which is then closed. */
  input?: string;
  /** Connects the command to the caller's standard streams instead of capturing its output. */
  inheritStdio?: boolean;
}

const BIN_DIRECTORY = '/run/lab/bin';

/** Proxies are unreachable from the lab, and an enclosing lab's CA file is not visible in it. */
const EXCLUDED_VARIABLE_PATTERN = /^(\w+_proxy|NODE_EXTRA_CA_CERTS|SSL_CERT_FILE)$/i;

const isRoot = process.getuid?.() === 0;

function createEnvironment(overrides: Record<string, string> = {}): NodeJS.ProcessEnv {
  const environment = { ...process.env };
  for (const name of Object.keys(environment)) {
    if (EXCLUDED_VARIABLE_PATTERN.test(name)) environment[name] = undefined;
  }
  // In a user namespace the caller appears as root, but PostgreSQL authenticates the real user.
  if (!isRoot) environment.PGUSER ??= userInfo().username;
  return { ...environment, PATH: `${SEARCH_PATH}${delimiter}${BIN_DIRECTORY}`, ...overrides };
}

/** The private network, mount and PID namespaces that contain one lab. */
export class Sandbox {
  private readonly initChild: ChildProcess;
  private readonly init: LabProcess;

  private constructor() {
    const userArgs = isRoot ? [] : ['--user', '--map-root-user'];
    const namespaceArgs = ['--net', '--mount', '--pid', '--fork', '--kill-child', '--mount-proc'];
    this.initChild = spawn(
      'unshare',
      [...userArgs, ...namespaceArgs, 'sh', join(import.meta.dirname, 'init.sh')],
      { detached: true, env: createEnvironment() },
    );
    this.init = new LabProcess(this.initChild);
  }

  static async create(): Promise<Sandbox> {
    const sandbox = new Sandbox();
    try {
      await sandbox.init.waitForOutput(/^ready$/m);
    } catch {
      const { stderr } = await sandbox.init.stop('SIGKILL');
      throw new PrerequisiteError(
        `The lab needs root or unprivileged user namespaces (${stderr.split('\n')[0]}).`,
      );
    }
    const onHostScript = readFileSync(join(import.meta.dirname, 'on-host.sh'), 'utf8');
    sandbox.writeFile(`${BIN_DIRECTORY}/on-host`, onHostScript, 0o755);
    return sandbox;
  }

  /** Converts a path in the sandbox's mount namespace to one that the caller can open. */
  resolvePath(path: string): string {
    return `/proc/${this.initChild.pid}/root${path}`;
  }

  writeFile(path: string, contents: string, mode = 0o644): void {
    mkdirSync(dirname(this.resolvePath(path)), { recursive: true });
    writeFileSync(this.resolvePath(path), contents, { mode });
  }

  spawn(command: readonly string[], options: SpawnOptions = {}): LabProcess {
    const namespaces = `/proc/${this.initChild.pid}/ns`;
    // nsenter forks and does not forward signals. It ignores them here, so that a signal to the
    // process group reaches only the command, and nsenter still reports the command's status.
    const args = [
      '--ignore-signal=INT,TERM,HUP,QUIT',
      'nsenter',
      ...(isRoot ? [] : [`--user=${namespaces}/user`, '--preserve-credentials']),
      `--net=${namespaces}/net`,
      `--mount=${namespaces}/mnt`,
      `--pid=${namespaces}/pid_for_children`,
      ...['env', '--default-signal', `--chdir=${options.cwd ?? process.cwd()}`],
      ...command,
    ];
    const stdin = options.input === undefined ? 'ignore' : 'pipe';
    const child = spawn('env', args, {
      detached: true,
      env: createEnvironment(options.env),
      stdio: options.inheritStdio ? 'inherit' : [stdin, 'pipe', 'pipe'],
    });
    child.stdin?.end(options.input);
    return new LabProcess(child);
  }

  async destroy(): Promise<void> {
    this.initChild.stdin?.end();
    await this.init.result;
  }
}
