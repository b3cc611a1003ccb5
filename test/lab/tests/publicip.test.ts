import { afterAll, beforeAll, expect, it, onTestFinished } from 'vitest';
import { addFirewallTable, ADDRESSES, runProbe, startBackend, startLab, type Lab } from '..';
import type { PublicIpResult } from '../../../src/tools/publicip/result';

let lab: Lab;
let apiUrl: string;

beforeAll(async () => {
  lab = await startLab({ parts: ['dns', 'backend'] });
  apiUrl = (await startBackend(lab)).url;
});
afterAll(() => lab.stop());

async function runPublicIp() {
  return (await runProbe<PublicIpResult>(lab, 'publicip', '', {}, { env: { API_URL: apiUrl } }))
    .entry;
}

it('finds NAT with its reverse name on IPv4, and no NAT on IPv6', async () => {
  const { resultJson } = await runPublicIp();

  expect(resultJson).toMatchObject({
    ipv4: {
      ip: ADDRESSES.routerWan.ipv4,
      localIp: ADDRESSES.phone.ipv4,
      hostname: 'customer.provider.example.net',
      nat: 'yes',
    },
    ipv6: { ip: ADDRESSES.phone.ipv6, nat: 'no' },
  });
});

it('still answers for IPv4 when the router blocks IPv6', async () => {
  const chain =
    'chain forward { type filter hook forward priority filter; ip6 nexthdr tcp reject with tcp reset; }';
  const fault = await addFirewallTable(lab, 'router', chain);
  onTestFinished(() => fault.remove());

  const { status, resultJson } = await runPublicIp();

  expect(status).toBe('success');
  expect(resultJson).toMatchObject({ ipv4: { status: 'found' }, ipv6: { status: 'failed' } });
});
