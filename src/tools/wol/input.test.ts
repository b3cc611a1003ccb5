import { expect, test } from 'vitest';
import { createLink, WIFI_NETWORK } from '../../../test/support/network';
import type { FormValues } from '../../runs/tool';
import { parseInput, parseTargetFields } from './input';

const MAC = '00:00:5E:00:53:01';

function parseValues(values: FormValues, network = WIFI_NETWORK) {
  return parseInput({ target: MAC, ...values }, { network, pingIntervalMs: 1000 });
}

test.each(['00-00-5e-00-53-01', '00005E005301', '0000.5e00.5301'])('reads the MAC %s', (target) => {
  expect(parseValues({ target })).toMatchObject({ target: MAC, params: { mac: MAC } });
});

test.each([
  [20, '10.1.207.255'],
  [32, '255.255.255.255'],
])('on a /%i the broadcast address defaults to %s', (prefixLength, broadcastIp) => {
  const network = {
    links: [createLink({ addresses: [{ ip: '10.1.200.3', prefixLength, family: 4 }] })],
  };
  expect(parseValues({}, network)).toMatchObject({ params: { broadcastIp, port: 9 } });
});

test('says when the broadcast address belongs to another network', () => {
  expect(parseValues({ broadcastIp: '10.0.0.255' })).toMatchObject({
    notes: { broadcastIp: 'Not on this network, which uses 192.168.1.255' },
  });
});

test.each([
  ['target', 'zz:11', 'six pairs'],
  ['target', '', 'Enter the MAC address'],
  ['broadcastIp', 'ff02::1', 'IPv4'],
  ['broadcastIp', '192.168.1', 'four numbers'],
  ['port', '0', 'The port'],
  ['deviceIp', '192.168.1.300', '300 is too big'],
])('refuses %s=%j', (field, text, expected) => {
  expect(parseValues({ [field]: text })).toMatchObject({
    ok: false,
    errors: { [field]: expect.stringContaining(expected) },
  });
});

test('a target from a scan can be saved before its MAC is known', () => {
  const { params } = parseTargetFields(
    { target: '', name: 'Study PC', deviceIp: '192.168.1.24' },
    WIFI_NETWORK,
  );
  expect(params).toEqual({
    mac: '',
    name: 'Study PC',
    broadcastIp: '192.168.1.255',
    port: 9,
    deviceIp: '192.168.1.24',
  });
});
