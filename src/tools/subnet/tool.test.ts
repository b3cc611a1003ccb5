import { describe, expect, test } from 'vitest';
import { createCannedPrimitives } from '../../../test/canned/create-canned-primitives';
import { OFFLINE_NETWORK } from '../../../test/support/network';
import { runTool } from '../../../test/support/run-tool';
import { listBitGroups } from './bit-groups';
import { parseInput } from './input';
import { describeSplit, listFields, summarizeResult, toTable } from './report';
import { calculateSubnet } from './result';
import { subnetTool } from './tool';

function calculateResult(target: string, split = '') {
  const input = parseInput({ target, split });
  if (!input.ok) throw new Error(`Input was refused: ${JSON.stringify(input.errors)}`);
  return calculateSubnet(input.params);
}

describe('ranges', () => {
  test.each([
    ['192.168.1.10/24', '192.168.1.0', '192.168.1.255', '192.168.1.1', '192.168.1.254', '254'],
    ['10.1.200.3/20', '10.1.192.0', '10.1.207.255', '10.1.192.1', '10.1.207.254', '4094'],
    ['192.0.2.5/30', '192.0.2.4', '192.0.2.7', '192.0.2.5', '192.0.2.6', '2'],
    ['192.0.2.5/31', '192.0.2.4', null, '192.0.2.4', '192.0.2.5', '2'],
    ['192.0.2.5/32', '192.0.2.5', null, '192.0.2.5', '192.0.2.5', '1'],
    ['192.0.2.5/0', '0.0.0.0', '255.255.255.255', '0.0.0.1', '255.255.255.254', '4294967294'],
    [
      '2001:db8::5/64',
      '2001:db8::',
      null,
      '2001:db8::',
      '2001:db8::ffff:ffff:ffff:ffff',
      '18446744073709551616',
    ],
  ])('%s', (target, networkIp, broadcastIp, firstHostIp, lastHostIp, hostCount) => {
    expect(calculateResult(target)).toMatchObject({
      networkIp,
      broadcastIp,
      firstHostIp,
      lastHostIp,
      hostCount,
    });
  });

  test.each([
    ['192.0.2.5/22', '255.255.252.0', '0.0.3.255'],
    ['192.0.2.5/0', '0.0.0.0', '255.255.255.255'],
    ['2001:db8::/56', 'ffff:ffff:ffff:ff00::', '::ff:ffff:ffff:ffff:ffff'],
  ])('the masks of %s', (target, mask, wildcardMask) => {
    expect(calculateResult(target)).toMatchObject({ mask, wildcardMask });
  });

  test('a /31 shows no broadcast field', () => {
    expect(listFields(calculateResult('192.0.2.4/31')).map(([label]) => label)).not.toContain(
      'Broadcast',
    );
  });

  test.each([
    ['172.31.0.1/16', 'private'],
    ['172.32.0.1/16', 'public'],
    ['100.127.0.1/10', 'cgnat'],
    ['169.254.3.4/16', 'link-local'],
    ['192.0.2.1/24', 'documentation'],
    ['192.168.1.1/8', 'mixed'],
    ['fd12::/48', 'private'],
    ['fe80::1%wlan0/64', 'link-local'],
    ['3000::/16', 'public'],
    ['8000::/16', 'reserved'],
    ['::/0', 'mixed'],
  ])('%s is %s', (target, rangeKind) => {
    expect(calculateResult(target).rangeKind).toBe(rangeKind);
  });

  test.each([
    ['192.0.2.5/32', '1 usable host in 192.0.2.5/32'],
    ['10.1.2.3/8', '16,777,214 usable hosts in 10.0.0.0/8'],
    ['2001:db8::1/64', '2⁶⁴ usable hosts in 2001:db8::/64'],
  ])('summarizes %s', (target, expected) => {
    expect(summarizeResult(calculateResult(target)).text).toBe(expected);
  });
});

describe('input', () => {
  test.each(['192.0.2.10 255.255.255.0', '192.0.2.10/255.255.255.0'])(
    'reads %s as a /24',
    (target) => {
      expect(parseInput({ target })).toMatchObject({ target: '192.0.2.10/24' });
    },
  );

  test.each([
    [{ target: '192.0.2.10/255.0.255.0' }, { target: expect.stringContaining('no holes') }],
    [{ target: '192.0.2.10/33' }, { target: expect.stringContaining('0 to 32') }],
    [{ target: '192.0.2.0/24', split: '24' }, { split: expect.stringContaining('25 to 32') }],
    [{ target: '192.0.2.1/32', split: '32' }, { split: 'A single address cannot be split.' }],
  ])('refuses %j', (values, errors) => {
    expect(parseInput(values)).toEqual({ ok: false, errors });
  });
});

describe('splitting', () => {
  test('lists the smaller subnets', () => {
    expect(toTable(calculateResult('192.0.2.77/24', '/25')).rows).toEqual([
      ['192.0.2.0/25', '192.0.2.1', '192.0.2.126', '192.0.2.127', '126'],
      ['192.0.2.128/25', '192.0.2.129', '192.0.2.254', '192.0.2.255', '126'],
    ]);
  });

  test('the summary gives the size of the split', () => {
    expect(summarizeResult(calculateResult('192.0.2.0/24', '26')).text).toBe(
      '4 subnets of 62 hosts in 192.0.2.0/24',
    );
  });

  test('lists only the start of a large split', () => {
    expect(describeSplit(calculateResult('::/0', '128').split!)).toBe(
      '2¹²⁸ subnets of 1 host, first 256 shown',
    );
  });
});

test('the network bits end inside the third number of a /20', () => {
  const group = listBitGroups({ ip: '10.1.200.3', prefixLength: 20 })[2]!;
  const joinDigits = (isNetwork: boolean) =>
    group.bits.flatMap((bit) => (bit.isNetwork === isNetwork ? bit.digit : [])).join('');
  expect([group.label, joinDigits(true), joinDigits(false)]).toEqual(['200', '1100', '1000']);
});

test('runs offline without a probe', async () => {
  const probes = createCannedPrimitives();
  const entry = await runTool(subnetTool, { target: '192.168.1.10/24' }, probes, {
    network: OFFLINE_NETWORK,
  });
  expect(entry).toMatchObject({ status: 'success', result: { hostCount: '254' } });
  expect(probes.calls).toEqual([]);
});
