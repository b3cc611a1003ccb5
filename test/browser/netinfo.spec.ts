import { createLink } from '../support/network';
import { expect, test } from './harness';
import type { AppDriver } from './harness/app-driver';

const SSID = 'Distinctive-SSID-7f3a';
const LAUNCH_OPTIONS = {
  path: '/tool/netinfo',
  canned: { hosts: { '192.168.1.1': { rttMs: 4 } } },
  devState: { ssid: SSID },
};

async function dumpDatabase(app: AppDriver): Promise<string> {
  const tables = await app.executeSql(`SELECT name FROM sqlite_master WHERE type = 'table'`);
  return JSON.stringify(
    await Promise.all(tables.map(([name]) => app.executeSql(`SELECT * FROM "${name}"`))),
  );
}

test('the SSID is on screen, but not in the database, shared text, widget store or log', async ({
  app,
  page,
}) => {
  const logEntries: Promise<unknown>[] = [];
  page.on('console', (message) => logEntries.push(...message.args().map((arg) => arg.jsonValue())));
  await app.launch(LAUNCH_OPTIONS);
  await app.pressRun();
  await app.waitForStatus('Finished');
  await expect(app.getText(SSID)).toBeVisible();

  await app.press('Copy result');
  for (const format of ['Share as text', 'Export as CSV', 'Export as JSON']) {
    await app.press('Share result');
    await app.press(format);
  }
  await expect.poll(() => app.readOutputs()).toHaveLength(4);

  const outputs = (await app.readOutputs()).map(({ content }) => content);
  const widgetStore = JSON.stringify(await page.evaluate(() => controls.readWidget()));
  for (const text of [await dumpDatabase(app), widgetStore, ...outputs]) {
    expect(text).toContain('192.168.1.100');
    expect(text).not.toContain(SSID);
  }
  expect(JSON.stringify(await Promise.all(logEntries))).not.toContain(SSID);
});

test('a stored result does not show the current SSID', async ({ app }) => {
  await app.launch(LAUNCH_OPTIONS);
  await app.pressRun();
  await expect
    .poll(() => app.executeSql('SELECT status FROM history_entries'))
    .toEqual([['success']]);

  await app.relaunch('/history');
  await app.press(/On Wi-Fi as/);

  await expect(app.getButton('IPv4 address: 192.168.1.100')).toBeVisible();
  await expect(app.getText(SSID)).toHaveCount(0);
});

test('Network info follows a change of network, also after a run', async ({ app }) => {
  await app.launch(LAUNCH_OPTIONS);
  await app.pressRun();
  await app.waitForStatus('Finished');
  await app.reviewScreen('netinfo');

  const addresses = [{ ip: '10.8.0.2', prefixLength: 32, family: 4 } as const];
  const vpnLink = createLink({ interfaceName: 'tun0', transport: 'vpn', addresses, gateways: [] });
  await app.setNetwork({ links: [createLink({ isDefault: false }), vpnLink] });

  await expect(app.getButton('IPv4 address: 10.8.0.2')).toBeVisible();
  await expect(app.summary).toHaveText('On Wi-Fi as 192.168.1.100 with a VPN');
});
