import { describe, expect, it } from 'vitest';
import { createCheckResult } from '../../../test/support/wifi-evidence';
import { createEvidenceTable, formatWifiText, maskAddress, summarizeWifiResult } from './report';

describe('maskAddress', () => {
  it.each([
    ['a private IPv4 address', '192.168.1.1', '192.168.1.1'],
    ['a public IPv4 address', '203.0.113.2', '203.0.x.x'],
    ['a carrier-grade NAT address', '100.64.12.34', '100.64.x.x'],
    ['a global IPv6 address', '2001:db8:1:2::100', '2001:db8:x:x:x:x:x:x'],
    [
      'a link-local address that contains a MAC',
      'fe80::200:5eff:fe00:5301%wlan0',
      'fe80:0:x:x:x:x:x:x',
    ],
  ])('handles %s', (_name, ip, expected) => {
    expect(maskAddress(ip)).toBe(expected);
  });
});

describe('the shared report', () => {
  it('has the thing to try, each link and the evidence', () => {
    const result = createCheckResult({
      router: { ip: '2001:db8:1::1', lostCount: 380 },
      routerHandshakes: { sentCount: 160, lostCount: 0 },
      provider: { lostCount: 24, uploadMs: 35 },
      internet: { lostCount: 26, uploadMs: 51 },
    });

    expect(formatWifiText(result).split('\n')).toEqual([
      'Try this: Share this report with your provider and ask them to test the line.',
      '',
      'Wi-Fi to the router: Good',
      'Line to your provider: Weak link',
      'On to the internet: Good',
      'Name lookups (DNS): Good',
      '',
      'Your router (2001:db8:x:x:x:x:x:x): Answers in 4.0 ms, or 4.0 ms when busy. None of 160 tries lost. Limits its own ping replies, which is harmless.',
      'Your provider’s first router (203.0.x.x): Answers in 14.0 ms, or 35.0 ms when busy. 24 of 400 tries lost (6%).',
      'Our test server (198.51.x.x): Answers in 30.0 ms, or 51.0 ms when busy. 26 of 400 tries lost (6.5%).',
      'Your DNS server: Finds a new name in 50.0 ms.',
      '',
      'Rough download: 80.0 Mbps',
      'Rough upload: 20.0 Mbps',
    ]);
  });

  it('masks the addresses in the table too', () => {
    const { rows } = createEvidenceTable(createCheckResult());

    expect(rows.map(([, address]) => address)).toEqual([
      '192.168.1.1',
      '203.0.x.x',
      '198.51.x.x',
      null,
    ]);
  });
});

describe('the summary', () => {
  it('names every candidate of an undecided finding', () => {
    const result = createCheckResult({ provider: null, internet: { idleMs: 125 } });

    expect(summarizeWifiResult(result, 'success').text).toBe(
      'Undecided: replies are slow, and it could be your provider or our test server',
    );
  });

  it('does not blame Wi-Fi on Ethernet', () => {
    const lossy = { lostCount: 20 };
    const result = createCheckResult({
      isWired: true,
      router: lossy,
      provider: lossy,
      internet: lossy,
    });

    expect(summarizeWifiResult(result, 'success').text).toBe(
      'Your cable connection is losing data on the way to the router',
    );
  });
});
