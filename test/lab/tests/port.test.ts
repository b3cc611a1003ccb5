import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import {
  addFirewallTable,
  ADDRESSES,
  createProbeCommand,
  runProbe,
  setLinkDown,
  SSH_GREETING,
  STALLING_PORT,
  startLab,
  startProbe,
  withLab,
  type Lab,
  type ProbeEntry,
} from '..';
import type { PortResult } from '../../../src/tools/port/result';
import { groupPortsByState, scanWithNmap } from '../nmap';

let lab: Lab;

beforeAll(async () => {
  lab = await startLab({ parts: ['web'] });
  await addFirewallTable(
    lab,
    'web',
    `chain input {
      type filter hook input priority filter;
      tcp dport { 25, 500-599, 20000-29000 } drop
      tcp dport 139 reject with icmpx admin-prohibited
    }`,
  );
});
afterAll(() => lab.stop());

describe.concurrent('port scan', () => {
  it.each([ADDRESSES.web.ipv4, ADDRESSES.web.ipv6])("gives nmap's states for %s", async (ip) => {
    const { entry } = await runProbe<PortResult>(lab, 'port', ip, { ports: '1-505' });
    const { portsByState } = await scanWithNmap(lab, ip, '1-505');

    expect(portsByState).toMatchObject({ open: '22, 80, 443', filtered: '25, 139, 500-505' });
    expect(groupPortsByState(entry.resultJson)).toEqual(portsByState);
  });

  it('shows a greeting, and calls a port that accepts and says nothing open', async () => {
    const { entry } = await runProbe<PortResult>(lab, 'port', ADDRESSES.web.ipv4, {
      ports: `22,${STALLING_PORT}`,
    });

    expect(entry.resultJson.open).toMatchObject([
      { port: 22, service: 'ssh', greeting: SSH_GREETING },
      { port: STALLING_PORT, greeting: null },
    ]);
  });

  it('skips and mislabels no port when descriptors run out', async () => {
    // 100 dropped ports need 100 sockets at once, and Node itself uses about 30 descriptors.
    const probeCommand = createProbeCommand(['port', ADDRESSES.web.ipv4, 'ports=1-700']);
    const output = await lab.execChecked('phone', ['prlimit', '--nofile=90', ...probeCommand]);

    const entry = JSON.parse(output.trim().split('\n').at(-1)!) as ProbeEntry<PortResult>;
    expect(groupPortsByState(entry.resultJson)).toEqual({
      open: '22, 80, 443',
      filtered: '25, 139, 500-599',
      closed: '1-21, 23-24, 26-79, 81-138, 140-442, 444-499, 600-700',
    });
  });

  it('saves the open ports found before Stop', async () => {
    const probe = startProbe<PortResult | null>(lab, 'port', ADDRESSES.web.ipv4, {
      ports: '22,20000-29000',
    });
    await probe.waitForEntry(({ resultJson }) => resultJson?.open.length === 1);

    const { entry } = await probe.stop();

    expect(entry).toMatchObject({ status: 'cancelled', resultJson: { open: [{ port: 22 }] } });
  });
});

it('ends a port scan as partial, with its open ports, when Wi-Fi drops', () =>
  withLab({}, async (minimalLab) => {
    const chain = 'chain input { type filter hook input priority filter; tcp dport != 53 drop; }';
    await addFirewallTable(minimalLab, 'router', chain);
    const probe = startProbe<PortResult | null>(minimalLab, 'port', ADDRESSES.router.ipv4, {
      ports: '1-10000',
    });
    await probe.waitForEntry(({ resultJson }) => resultJson?.open.length === 1);

    await setLinkDown(minimalLab, 'wifi');

    const { entry } = await probe.waitForExit();
    expect(entry).toMatchObject({ status: 'partial', resultJson: { open: [{ port: 53 }] } });
  }));
