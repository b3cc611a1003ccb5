import { expect, test } from 'vitest';
import { createTypeScriptCommand, startCapture, withLab } from '..';

const TIMEOUT_MS = 420_000;
/** What the kernel sends by itself after an interface comes up. */
const KERNEL_PACKET = /multicast listener report|router solicitation/;

test(
  'the app sends nothing through onboarding and a visit to every screen, until Run',
  { timeout: TIMEOUT_MS },
  () =>
    withLab({ parts: [] }, async (lab) => {
      // Chromium looks up an IPv6 route, after which the kernel would check on the router each minute.
      await lab.execChecked('phone', 'sysctl -w net.ipv6.conf.wlan0.router_probe_interval=86400');
      const capture = await startCapture(lab, 'phone');
      const journey = createTypeScriptCommand('test/lab/journeys/visit-every-screen.ts');
      const { runPressedAtMs, requestedHosts } = JSON.parse(
        await lab.execChecked('phone', journey),
      );
      const packets = (await capture.stop()).filter(({ summary }) => !KERNEL_PACKET.test(summary));

      const summariesBeforeRun = packets
        .filter(({ timestampMs }) => timestampMs < runPressedAtMs)
        .map(({ summary }) => summary);
      const summariesAfterRun = packets
        .filter(({ timestampMs }) => timestampMs >= runPressedAtMs)
        .map(({ summary }) => summary);
      expect(requestedHosts).toEqual(['127.0.0.1']);
      expect(summariesBeforeRun).toEqual([]);
      expect(summariesAfterRun).toContainEqual(expect.stringContaining('echo request'));
    }),
);
