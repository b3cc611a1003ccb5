import { CELLULAR_NETWORK } from '../support/network';
import { expect, test } from './harness';
import type { AppDriver } from './harness/app-driver';

const HOME_LAN = new URL('./networks/home-lan.ts', import.meta.url);

async function scanHomeNetwork(app: AppDriver) {
  await app.launch({ path: '/tool/lan', canned: HOME_LAN, isPremium: true });
  await app.pressRun();
  await app.waitForStatus('Finished');
}

test('acceptance 7: with local network permission denied, LAN scan explains the need and links to settings', async ({
  app,
  page,
}) => {
  await app.launch({ canned: {}, devState: { localNetworkPermission: 'denied' } });
  await app.openTool('LAN scan');

  await expect(app.getText('The app needs it to reach devices on your network')).toBeVisible();
  await expect(app.getButton('Run')).toBeDisabled();
  await app.press('Open Settings');
  // The dev panel stands in for the system's settings.
  await expect(page.getByRole('radiogroup', { name: /local network/i })).toBeVisible();
});

test('on mobile data, LAN scan says that Wi-Fi is needed', async ({ app }) => {
  await app.launch({ path: '/tool/lan', canned: {}, network: CELLULAR_NETWORK });

  await expect(app.getText('A Wi-Fi connection is needed')).toBeVisible();
});

test("a device's shortcuts open Ping, Port scan and Wake-on-LAN, filled in", async ({
  app,
  page,
}) => {
  await scanHomeNetwork(app);
  await app.press(/^STUDY-PC/);
  await app.reviewScreen('lan-device');

  for (const [shortcut, field, expected] of [
    ['Ping', 'Host', '192.168.1.24'],
    ['Port scan', 'Host', '192.168.1.24'],
    ['Add as WoL target', 'MAC address', '00:14:22:00:00:24'],
  ] as const) {
    await app.press(shortcut);
    await expect(app.getField(field)).toHaveValue(expected);
    await page.goBack();
  }
});

test('a named device has its name in the copied result and at a new address', async ({
  app,
  page,
}) => {
  await scanHomeNetwork(app);
  await app.press(/^STUDY-PC/);
  await app.press('Rename');
  await app.getField('Device name').fill('Kim’s desktop');
  await app.press('Save');
  await expect(page.getByRole('heading', { name: 'Kim’s desktop' })).toBeVisible();
  await app.press('Close');
  await app.press('Copy result');
  await expect.poll(async () => (await app.readOutputs())[0]?.content).toContain('Kim’s desktop');

  await page.evaluate(() => {
    const hosts = controls.canned!.network.hosts!;
    hosts['192.168.1.5'] = hosts['192.168.1.24']!;
    hosts['192.168.1.24'] = {};
  });
  await app.pressRun();

  await expect(app.getButton('Kim’s desktop 192.168.1.5 Was 192.168.1.24 Moved')).toBeVisible();
  await expect(app.getButton('Unknown device 192.168.1.24 New')).toBeVisible();
  await app.reviewScreen('lan');
});
