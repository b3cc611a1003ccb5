import { describe, expect, it } from 'vitest';
import { createCannedPrimitives } from '../../../test/canned/create-canned-primitives';
import type { CannedHost } from '../../../test/canned/network';
import { createLink, WIFI_NETWORK } from '../../../test/support/network';
import { runTool } from '../../../test/support/run-tool';
import { getIpFamily } from '../../net/address';
import type { IpFamily, NetworkState } from '../../ports/network';
import { ProbeError } from '../../ports/probe-error';
import type { ProbePrimitives } from '../../ports/probe-primitives';
import { classifyNat } from './classify';
import { describeVpn } from './report';
import { publicipTool } from './tool';

const SERVER_IPS = { 4: '198.51.100.10', 6: '2001:db8:100::10' };

/** For each family that has a route: the connection's source address, and the echo's body. */
type Routes = Partial<Record<IpFamily, { localIp: string; body: string }>>;

const NAT_ROUTE = { localIp: '192.168.1.100', body: '203.0.113.7\n' };
const IPV6_ROUTE = { localIp: '2001:db8:1::100', body: '2001:db8:1::100' };
const VPN_ROUTE = { localIp: '10.8.0.2', body: '192.0.2.44' };
const VPN_NETWORK: NetworkState = {
  links: [
    createLink({ isDefault: false }),
    createLink({
      interfaceName: 'tun0',
      transport: 'vpn',
      addresses: [{ ip: VPN_ROUTE.localIp, prefixLength: 32, family: 4 }],
    }),
  ],
};

function createEchoHost(body = ''): CannedHost {
  const response = `HTTP/1.1 200 OK\r\nContent-Length: ${body.length}\r\n\r\n${body}`;
  return { tcp: { 443: { tls: {}, onConnection: (connection) => connection.write(response) } } };
}

function runPublicIp(routes: Routes, network = WIFI_NETWORK) {
  const canned = createCannedPrimitives({
    names: { 'api.example.net': Object.values(SERVER_IPS) },
    hosts: {
      [SERVER_IPS[4]]: createEchoHost(routes[4]?.body),
      [SERVER_IPS[6]]: createEchoHost(routes[6]?.body),
    },
  });
  const openStream: ProbePrimitives['openStream'] = async (request) => {
    const route = routes[getIpFamily(request.ip)];
    if (!route) throw new ProbeError('no-route', `No route to ip=${request.ip}`);
    return { ...(await canned.openStream(request)), localIp: route.localIp };
  };
  return runTool(
    publicipTool,
    {},
    { ...canned, openStream },
    { network, apiUrl: 'https://api.example.net' },
  );
}

describe('classifyNat', () => {
  it.each([
    ['203.0.113.7', '192.168.1.100', 'yes'],
    ['203.0.113.7', '203.0.113.7', 'no'],
    ['2001:db8::1', '2001:db8:0:0:0:0:0:1', 'no'],
    ['2001:db8::1', 'fd00::1', 'yes'],
    ['203.0.113.7', '2001:db8::1', 'unknown'],
    ['192.168.1.100', '192.168.1.100', 'unknown'],
    ['127.0.0.1', '192.168.1.100', 'unknown'],
  ])('for %s seen from %s is %s', (ip, localIp, expected) => {
    expect(classifyNat(ip, localIp)).toBe(expected);
  });
});

describe('the public IP tool', () => {
  it('judges each family separately', async () => {
    const { result, summary } = await runPublicIp({ 4: NAT_ROUTE, 6: IPV6_ROUTE });

    expect(result).toMatchObject({
      ipv4: { ip: '203.0.113.7', nat: 'yes' },
      ipv6: { ip: '2001:db8:1::100', nat: 'no' },
    });
    expect(summary).toMatchObject({ text: 'Your public address is 203.0.113.7, behind NAT' });
  });

  it('succeeds on a network without IPv6', async () => {
    const { status, result } = await runPublicIp({ 4: NAT_ROUTE });

    expect(status).toBe('success');
    expect(result?.ipv6).toEqual({ status: 'no-route' });
  });

  it("reports a NAT64 gateway's address as IPv4, with NAT unknown", async () => {
    const { result } = await runPublicIp({ 6: { ...IPV6_ROUTE, body: '203.0.113.64' } });

    expect(result?.ipv4).toMatchObject({ ip: '203.0.113.64', nat: 'unknown' });
  });

  it('prefers a direct IPv4 answer to one through NAT64', async () => {
    const { result } = await runPublicIp({
      4: NAT_ROUTE,
      6: { ...IPV6_ROUTE, body: '203.0.113.64' },
    });

    expect(result?.ipv4).toMatchObject({ ip: '203.0.113.7', nat: 'yes' });
  });

  it("says when the address is a VPN's", async () => {
    const { summary } = await runPublicIp({ 4: VPN_ROUTE }, VPN_NETWORK);

    expect(summary).toMatchObject({ text: 'The internet sees your VPN’s address, 192.0.2.44' });
  });

  it.each<[Routes, string]>([
    [{ 4: VPN_ROUTE, 6: IPV6_ROUTE }, 'IPv6 goes around your VPN'],
    [{ 4: NAT_ROUTE }, 'Your VPN is on, but this check did not use it'],
  ])('notices traffic outside the VPN (%#)', async (routes, title) => {
    const { result } = await runPublicIp(routes, VPN_NETWORK);

    expect(describeVpn(result!)?.title).toBe(title);
  });

  it('fails when neither family reaches the server', async () => {
    const { status, failure } = await runPublicIp({});

    expect(status).toBe('failed');
    expect(failure?.message).toBe('Lookup server unreachable');
  });

  it('does not take a captive portal page for an address', async () => {
    const { failure } = await runPublicIp({ 4: { ...NAT_ROUTE, body: '<h1>Sign in</h1>' } });

    expect(failure?.advice).toContain('sign-in page');
  });
});
