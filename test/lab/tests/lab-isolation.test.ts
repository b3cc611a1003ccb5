import { spawn } from 'node:child_process';
import { readdirSync, readlinkSync } from 'node:fs';
import { describe, expect, it } from 'vitest';

import {
  createTypeScriptCommand,
  describeDevice,
  PROJECT_ROOT,
  startLab,
  waitUntil,
  withLab,
} from '..';
import { LabProcess } from '../runtime/lab-process';

function spawnCli(script: string): LabProcess {
  const [program = '', ...args] = createTypeScriptCommand('test/lab/cli.ts', [
    '--minimal',
    'sh',
    '-c',
    script,
  ]);
  return new LabProcess(spawn(program, args, { cwd: PROJECT_ROOT, detached: true }));
}

function countProcessesInNetworkNamespace(namespace: string): number {
  return readdirSync('/proc').filter((name) => {
    try {
      return readlinkSync(`/proc/${name}/ns/net`) === namespace;
    } catch {
      // Not a process, another user's process, or one that has exited.
      return false;
    }
  }).length;
}

describe('npm run lab', () => {
  it("passes the command's output and exit code through", async () => {
    const result = await spawnCli('echo out; echo err >&2; exit 7').result;

    expect(result).toMatchObject({ stdout: 'out\n', stderr: 'err\n', exitCode: 7 });
  });

  it('forwards a signal to the command', async () => {
    const cli = spawnCli('trap "exit 9" INT; echo started; sleep 60 & wait');
    await cli.waitForOutput(/started/);

    expect(await cli.stop('SIGINT')).toMatchObject({ exitCode: 9 });
  });

  it('leaves no process behind after SIGKILL', async () => {
    const cli = spawnCli('on-host router readlink /proc/self/ns/net; sleep 60');
    await cli.waitForOutput(/net:.*\n/);
    const routerNamespace = cli.stdoutLines[0]?.text ?? '';
    expect(countProcessesInNetworkNamespace(routerNamespace)).toBeGreaterThan(0);

    await cli.stop('SIGKILL');

    await waitUntil(
      () => countProcessesInNetworkNamespace(routerNamespace) === 0,
      () => "the router's processes to exit",
    );
  });
});

describe('a lab', () => {
  it("has none of the machine's interfaces", () =>
    withLab({}, async (lab) => {
      const listInterfaces = "ip -brief link | cut -d ' ' -f 1 | cut -d @ -f 1 | xargs";

      expect(await lab.execChecked('phone', listInterfaces)).toBe('lo wlan0\n');
      expect(await lab.execChecked('switch', listInterfaces)).toBe('lo lan h0-lan0 h1-wlan0\n');
    }));

  it('drops all capabilities for an unprivileged command', () =>
    withLab({}, async (lab) => {
      const status = await lab.execChecked('phone', 'cat /proc/self/status', {
        unprivileged: true,
      });

      expect(status).toMatch(/^CapEff:\s+0+$/m);
    }));

  it('names a missing program in one line', async () => {
    const device = describeDevice({
      name: 'broken',
      ip: '192.168.1.9',
      mac: '02:00:5e:00:53:09',
      behavior: 'responsive',
    });

    await expect(
      startLab({ extraHosts: [{ ...device, setupCommands: [['absent']] }] }),
    ).rejects.toThrow('The lab needs absent, which is not installed (Debian package: absent).');
  });
});
