import { describe, expect, test } from 'vitest';
import { createLink, WIFI_NETWORK } from '../../../test/support/network';
import type { NetworkState, Transport } from '../../ports/network';
import { getDefaultLanValues, getLanConfirmation, listScanAddresses, parseLanInput } from './input';

function createIpv4Link(ip: string, prefixLength: number, transport: Transport = 'wifi') {
  return createLink({ transport, addresses: [{ ip, prefixLength, family: 4 }] });
}

function parseTarget(network: NetworkState, target?: string) {
  const environment = { network, pingIntervalMs: 1000 };
  return parseLanInput(
    target === undefined ? getDefaultLanValues(environment) : { target },
    environment,
  );
}

function requireValidInput(network: NetworkState, target?: string) {
  const input = parseTarget(network, target);
  if (!input.ok) throw new Error(`target=${target} was refused: ${input.errors.target}`);
  return input;
}

const WIDE_NETWORK = { links: [createIpv4Link('10.0.5.7', 20)] };
const VPN_NETWORK = { links: [createIpv4Link('10.8.0.2', 32, 'vpn'), createLink()] };

describe('the default range', () => {
  test.each<Transport>(['wifi', 'ethernet', 'hotspot'])(
    'is the subnet of a %s link',
    (transport) => {
      const network = { links: [createIpv4Link('172.20.10.1', 28, transport)] };
      expect(requireValidInput(network).target).toBe('172.20.10.0/28');
    },
  );

  test('is the /22 around the phone on a /20, with a note on what is left out', () => {
    expect(requireValidInput(WIDE_NETWORK)).toMatchObject({
      target: '10.0.4.0/22',
      notes: {
        target: 'Your network is 10.0.0.0/20. This scan leaves out its other 3,072 addresses.',
      },
    });
  });

  test('is the Wi-Fi subnet while a VPN with a /32 is up', () => {
    expect(requireValidInput(VPN_NETWORK).target).toBe('192.168.1.0/24');
  });
});

describe('a typed range', () => {
  test.each(['192.168.1.10 255.255.255.0', '192.168.1.10/255.255.255.0', ' 192.168.1.10/24'])(
    'reads "%s" as a /24',
    (target) => {
      expect(requireValidInput(WIFI_NETWORK, target).notes).toEqual({
        target: 'Will scan 192.168.1.0/24.',
      });
    },
  );

  test.each([
    ['192.168.0.0/21', /Narrow it to a \/22/],
    ['2001:db8::/120', /IPv4 range/],
    ['224.0.0.0/24', /No device/],
    ['192.168.1.0 255.0.255.0', /no holes/],
  ])('refuses %s', (target, expected) => {
    expect(parseTarget(WIFI_NETWORK, target)).toEqual({
      ok: false,
      errors: { target: expect.stringMatching(expected) },
    });
  });

  test('needs confirmation only when it is public', () => {
    const getConfirmation = (target: string) =>
      getLanConfirmation(requireValidInput(WIFI_NETWORK, target).params);
    expect(getConfirmation('10.9.0.0/24')).toBeNull();
    expect(getConfirmation('11.0.0.0/24')?.message).toMatch(/authorised/);
  });
});

describe('listScanAddresses', () => {
  test.each([
    ['a whole subnet', WIFI_NETWORK, '192.168.1.0/24', 254, 0],
    ['the middle of a wider subnet', WIDE_NETWORK, '10.0.4.0/22', 1024, 0],
    ['one address', WIFI_NETWORK, '192.168.1.7/32', 1, 0],
    ["the link's broadcast address", WIFI_NETWORK, '192.168.1.255/32', 0, 0],
    ['a range wider than the subnet', WIFI_NETWORK, '192.168.0.0/23', 254, 255],
    ['a range routed through a VPN', VPN_NETWORK, '10.8.0.0/24', 0, 254],
  ])(
    'splits %s into on-link and routed hosts',
    (_name, network, target, onLinkCount, routedCount) => {
      const { onLinkIps, routedIps } = listScanAddresses(requireValidInput(network, target).params);
      expect([onLinkIps.length, routedIps.length]).toEqual([onLinkCount, routedCount]);
    },
  );
});
