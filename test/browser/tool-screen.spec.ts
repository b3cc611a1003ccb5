import { expect, test } from './harness';

const PING_LAUNCH = {
  path: '/tool/ping?target=192.168.1.1',
  canned: { hosts: { '192.168.1.1': { rttMs: 4 } } },
};

test('a link prefills a tool and never starts a run', async ({ app, page }) => {
  await app.launch({ ...PING_LAUNCH, path: `${PING_LAUNCH.path}&run=true&isRunRequested=true` });

  await expect(page.getByRole('textbox').first()).toHaveValue('192.168.1.1');
  await expect(app.getButton('Run')).toBeEnabled();
  expect(await page.evaluate(() => controls.canned.calls)).toEqual([]);
});

test('resizing in mid-run keeps the run', async ({ app, page }) => {
  await app.launch(PING_LAUNCH);
  await app.pressRun();
  await expect(app.summary).toContainText('4.0 ms');

  await page.setViewportSize({ width: 1180, height: 820 });

  await expect(app.getButton('Stop')).toBeVisible();
  await expect(app.summary).toContainText('4.0 ms');
  expect(await app.executeSql('SELECT status FROM history_entries')).toEqual([['running']]);
});

test('losing the network ends a run as incomplete', async ({ app }) => {
  await app.launch(PING_LAUNCH);
  await app.pressRun();
  await expect(app.summary).toContainText('4.0 ms');

  await app.updateDevState({ connection: 'offline' });

  await app.waitForStatus('Incomplete');
  await expect(app.getText('The connection was lost')).toBeVisible();
  await app.reviewScreen('tool-interrupted');
});

test('a result that cannot be saved says so and can still be copied', async ({ app }) => {
  await app.launch({ path: '/tool/subnet?target=10.0.0.0/8' });
  await app.executeSql('PRAGMA query_only = ON');

  await app.pressRun();
  await expect(app.getText('This result could not be saved')).toBeVisible();
  await app.press('Copy result');

  expect((await app.readOutputs())[0].content).toContain('10.255.255.255');
});

test('the reason comes before the local network prompt', async ({ app }) => {
  await app.launch({ ...PING_LAUNCH, devState: { localNetworkPermission: 'undetermined' } });

  await app.pressRun();
  await expect(app.getText('See the devices on your network')).toBeVisible();
  expect(await app.executeSql('SELECT id FROM history_entries')).toEqual([]);
  await app.press('Continue');

  await app.waitForStatus('Running');
});

test('a host opens in another tool', async ({ app, page }) => {
  await app.launch({ canned: {} });

  await app.press('Gateway: 192.168.1.1');
  await app.press('Traceroute');

  await expect(page.getByRole('heading', { name: 'Traceroute' })).toBeVisible();
  await expect(page.getByRole('textbox').first()).toHaveValue('192.168.1.1');
});
