import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';

import {
  addFirewallTable,
  describeDevice,
  runProbe,
  startCapture,
  startLab,
  startProbe,
  type Lab,
  type LabDevice,
} from '..';
import type { WolResult } from '../../../src/tools/wol/result';

const DEVICE: LabDevice = {
  name: 'desktop',
  ip: '192.168.1.24',
  mac: '00:00:5e:00:53:18',
  behavior: 'tcp-only',
};
const IP_AND_UDP_HEADER_BYTES = 28;

let lab: Lab;

beforeAll(async () => {
  lab = await startLab({ extraHosts: [describeDevice(DEVICE)] });
});
afterAll(() => lab.stop());

test.each([
  { broadcastIp: '', port: '', destination: '192.168.1.255.9' },
  { broadcastIp: '255.255.255.255', port: '7', destination: '255.255.255.255.7' },
])('the device receives the 102 bytes at $destination', async ({ destination, ...values }) => {
  const capture = await startCapture(lab, DEVICE.name, 'udp');
  await runProbe(lab, 'wol', DEVICE.mac, values, { unprivileged: true });
  const packets = await capture.stop();

  expect(packets.map(({ summary }) => summary)).toEqual([
    expect.stringContaining(`> ${destination}: UDP, length 102`),
  ]);
  expect(packets[0]!.bytes.subarray(IP_AND_UDP_HEADER_BYTES).toString('hex')).toBe(
    'ff'.repeat(6) + '00005e005318'.repeat(16),
  );
});

test('a broadcast that the OS refuses fails with the reason', async () => {
  const firewall = await addFirewallTable(
    lab,
    'phone',
    'chain output { type filter hook output priority filter; udp dport 9 drop; }',
  );
  onTestFinished(() => firewall.remove());

  const { entry } = await runProbe(lab, 'wol', DEVICE.mac);
  expect(entry).toMatchObject({
    status: 'failed',
    resultSummary: 'The system refused to send the packet',
  });
});

test('reports the wake of a device that ignores ping, after ARP for it has failed', async () => {
  const arpFailureMs = 4000;
  await lab.execChecked(DEVICE.name, 'ip link set dev eth0 down');
  const probe = startProbe<WolResult | null>(lab, 'wol', DEVICE.mac, { deviceIp: DEVICE.ip });
  await probe.waitForEntry(({ resultJson }) => (resultJson?.watch?.elapsedMs ?? 0) >= arpFailureMs);
  await lab.execChecked(DEVICE.name, 'ip link set dev eth0 up');

  const { entry } = await probe.waitForExit();
  expect(entry).toMatchObject({ status: 'success', resultJson: { watch: { state: 'woke' } } });
});
