import { expect, test } from 'vitest';
import { createCannedPrimitives } from '../../../test/canned/create-canned-primitives';
import { CELLULAR_NETWORK, createLink } from '../../../test/support/network';
import { runTool } from '../../../test/support/run-tool';
import { formatText, summarizeResult } from './report';
import { createResult } from './result';
import { netinfoTool } from './tool';

const GATEWAY_IP = '192.168.1.1';

test('reports every detail of a link', () => {
  const link = createLink({
    addresses: [
      { ip: 'fe80::5', prefixLength: 64, family: 6 },
      { ip: '10.1.200.3', prefixLength: 20, family: 4 },
    ],
    gateways: ['10.1.192.1'],
    dnsServers: ['2001:db8::53'],
    isPrivateDnsActive: true,
  });
  expect(formatText(createResult({ links: [link] })).split('\n')).toEqual([
    'Wi-Fi (wlan0)',
    'IPv4 address: 10.1.200.3',
    'Netmask: 255.255.240.0',
    'Subnet: 10.1.192.0/20',
    'IPv6 link-local (/64): fe80::5%wlan0',
    'Gateway: 10.1.192.1',
    'DNS server: 2001:db8::53',
    'Private DNS: On',
    'MTU: 1500',
  ]);
});

test('shows a VPN beside the Wi-Fi, not in its place', () => {
  const vpnLink = createLink({
    interfaceName: 'tun0',
    transport: 'vpn',
    addresses: [{ ip: '10.8.0.2', prefixLength: 32, family: 4 }],
  });
  const result = createResult({ links: [vpnLink, createLink({ isDefault: false })] });
  expect(summarizeResult(result).text).toBe('On Wi-Fi as 192.168.1.100 with a VPN');
});

test('a run measures one round trip to the gateway', async () => {
  const probes = createCannedPrimitives({ hosts: { [GATEWAY_IP]: { rttMs: 3 } } });
  const { result } = await runTool(netinfoTool, {}, probes);
  expect(netinfoTool.findGatewayRtt!(result!, GATEWAY_IP)).toBe(3);
  expect(probes.calls.filter(({ name }) => name === 'sendEchoes')).toHaveLength(1);
});

test('the round trip does not count for another gateway', () => {
  const result = { links: [], gatewayPing: { ip: GATEWAY_IP, rttMs: 3, error: null } };
  expect(netinfoTool.findGatewayRtt!(result, '10.0.0.1')).toBeNull();
});

test('pings a link-local gateway through its interface', async () => {
  const network = { links: [createLink({ gateways: ['fe80::1'] })] };
  const probes = createCannedPrimitives({ hosts: { 'fe80::1%wlan0': { rttMs: 3 } } });
  const { result } = await runTool(netinfoTool, {}, probes, { network });
  expect(result!.gatewayPing?.rttMs).toBe(3);
});

test('a ping that the system refuses is not reported as a lost one', async () => {
  const probes = createCannedPrimitives({ errors: { sendEchoes: 'icmp-unavailable' } });
  expect(await runTool(netinfoTool, {}, probes)).toMatchObject({
    status: 'success',
    summary: { text: 'On Wi-Fi as 192.168.1.100' },
    result: { gatewayPing: { error: 'This system does not allow ping' } },
  });
});

test('sends nothing on mobile data', async () => {
  const probes = createCannedPrimitives();
  const { status } = await runTool(netinfoTool, {}, probes, { network: CELLULAR_NETWORK });
  expect(status).toBe('success');
  expect(probes.calls).toEqual([]);
});
