import type { HostSpec } from '../topology/types';
import type { ExecResult, LabProcess } from './lab-process';
import { PrerequisiteError, requirePrograms } from './prerequisites';
import { getRunDirectory, getSwitchPortName, provisionHosts } from './provision';
import { Sandbox, type SpawnOptions } from './sandbox';
import { waitUntil } from './wait-until';

/** An argument vector, or a string for `sh -c`. */
export type Command = string | readonly string[];

export interface CommandOptions extends SpawnOptions {
  /** Drops every capability, CAP_NET_RAW included, as for an app on a phone. */
  unprivileged?: boolean;
}

/** The pseudo-host whose network namespace holds the bridges. It has no IP address. */
export const SWITCH = 'switch';

const DROP_CAPABILITIES = ['setpriv', '--bounding-set=-all', '--inh-caps=-all', '--no-new-privs'];

function listRequiredPrograms(host: HostSpec): string[] {
  return [
    ...(host.firewall ? ['nft'] : []),
    ...(host.setupCommands ?? []).map(([program]) => program),
    ...(host.services ?? []).map(({ command: [program] }) => program),
  ];
}

/** A running set of hosts with no link to the machine's network. */
export class Lab {
  private readonly sandbox: Sandbox;
  private readonly hosts: HostSpec[];

  private constructor(sandbox: Sandbox, hosts: HostSpec[]) {
    this.sandbox = sandbox;
    this.hosts = hosts;
  }

  static async start(hosts: HostSpec[]): Promise<Lab> {
    if (process.platform !== 'linux') {
      throw new PrerequisiteError('The lab needs Linux network namespaces.');
    }
    requirePrograms([
      'unshare',
      'nsenter',
      'setpriv',
      'ip',
      ...hosts.flatMap(listRequiredPrograms),
    ]);
    const sandbox = await Sandbox.create();
    try {
      await provisionHosts(sandbox, hosts);
    } catch (error) {
      await sandbox.destroy();
      throw error;
    }
    return new Lab(sandbox, hosts);
  }

  /** Starts `command` on a host. It is killed when the lab stops, at the latest. */
  spawn(hostName: string, command: Command, options: CommandOptions = {}): LabProcess {
    const argv = [
      ...(options.unprivileged ? DROP_CAPABILITIES : []),
      ...(typeof command === 'string' ? ['sh', '-ec', command] : command),
    ];
    if (hostName === SWITCH) return this.sandbox.spawn(argv, options);

    const env = { ...this.getHost(hostName).environment, ...options.env };
    return this.sandbox.spawn(['on-host', hostName, ...argv], { ...options, env });
  }

  /** Runs `command` to completion. A non-zero exit code is part of the result. */
  exec(hostName: string, command: Command, options?: CommandOptions): Promise<ExecResult> {
    return this.spawn(hostName, command, options).result;
  }

  /** Runs `command` to completion and returns its stdout. A non-zero exit code throws. */
  async execChecked(hostName: string, command: Command, options?: CommandOptions): Promise<string> {
    const { exitCode, stdout, stderr } = await this.exec(hostName, command, options);
    if (exitCode !== 0) {
      if (typeof command !== 'string') requirePrograms(command.slice(0, 1));
      const commandLine = [command].flat().join(' ');
      throw new Error(`"${commandLine}" on ${hostName} exited with code ${exitCode}: ${stderr}`);
    }
    return stdout;
  }

  /** Repeats `command` until it exits with code 0. */
  waitForSuccess(hostName: string, command: string): Promise<void> {
    return waitUntil(
      async () => (await this.exec(hostName, command)).exitCode === 0,
      () => `"${command}" to succeed on ${hostName}`,
    );
  }

  /** Converts a path relative to a host's /run to one that the caller can read and write. */
  resolveRunPath(hostName: string, relativePath: string): string {
    return this.sandbox.resolvePath(`${getRunDirectory(hostName)}/${relativePath}`);
  }

  getHost(hostName: string): HostSpec {
    const host = this.hosts.find(({ name }) => name === hostName);
    if (!host) throw new Error(`This lab has no host named ${hostName}`);
    return host;
  }

  getSwitchPortName(hostName: string, interfaceName: string): string {
    return getSwitchPortName(this.hosts, hostName, interfaceName);
  }

  /** Kills every process in the lab and frees its namespaces. */
  stop(): Promise<void> {
    return this.sandbox.destroy();
  }
}
