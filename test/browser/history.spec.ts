import { expect, test } from './harness';

const ROUTER_NETWORK = { hosts: { '192.168.1.1': { rttMs: 4 } } };

async function calculateSubnets(app, subnets) {
  await app.launch({ path: '/tool/subnet', canned: ROUTER_NETWORK });
  for (const subnet of subnets) {
    await app.page.getByRole('textbox').first().fill(subnet);
    await app.pressRun();
    await app.waitForStatus('Finished');
  }
  await app.press('Back');
}

test('acceptance 10: a swipe-deleted entry is gone after a relaunch', async ({ app, page }) => {
  await calculateSubnets(app, ['10.0.0.0/8', '172.16.0.0/12']);
  await app.openTab('History');

  const row = await app.getButton(/^10\.0\.0\.0\/8 Subnet calculator ·/).boundingBox();
  await page.mouse.move(row.x + row.width - 10, row.y + 20);
  await page.mouse.down();
  await page.mouse.move(row.x + 60, row.y + 20, { steps: 10 });
  await page.mouse.up();
  await app.press('Delete Subnet calculator 10.0.0.0/8');
  await expect(app.getText('10.0.0.0/8')).toHaveCount(0);

  await app.relaunch('/history');
  await expect(app.getButton(/^172\.16\.0\.0\/12/)).toBeVisible();
  await expect(app.getText('10.0.0.0/8')).toHaveCount(0);
});

test('History is searched by target', async ({ app }) => {
  await calculateSubnets(app, ['10.0.0.0/8', '172.16.0.0/12']);
  await app.openTab('History');

  await app.getField('Search by target').fill(' 172.16 ');

  await expect(app.getButton(/Subnet calculator ·/)).toHaveText([/^172\.16/]);
});

test('one unreadable row spoils no other', async ({ app }) => {
  await calculateSubnets(app, ['10.0.0.0/8', '172.16.0.0/12']);
  await app.executeSql(
    "UPDATE history_entries SET result_json = '{', params = '[' WHERE target LIKE '10.%'",
  );
  await app.relaunch('/history');

  await app.press(/^10\.0\.0\.0\/8/);
  await expect(app.getText('This saved result cannot be opened')).toBeVisible();
  await app.press('Back');
  await app.press(/^172\.16/);
  await expect(app.getText('172.31.255.255')).toBeVisible();
});

test('a recent repeats its run in one tap', async ({ app }) => {
  await calculateSubnets(app, ['10.0.0.0/8']);

  await app.press('Run Subnet calculator 10.0.0.0/8');

  await app.waitForStatus('Finished');
  expect(await app.executeSql('SELECT count(*) FROM history_entries')).toEqual([[2]]);
});

test('a run that the app was killed in reads "Incomplete" and keeps its samples', async ({
  app,
}) => {
  await app.launch({ path: '/tool/ping?target=192.168.1.1', canned: ROUTER_NETWORK });
  await app.pressRun();
  await expect
    .poll(() => app.executeSql('SELECT result_json IS NOT NULL FROM history_entries'))
    .toEqual([[1]]);

  await app.relaunch('/history');
  await app.press(/^192\.168\.1\.1 Ping/);

  await app.waitForStatus('Incomplete');
  await expect(app.getText('The app closed during the run')).toBeVisible();
  await expect(app.summary).toContainText('4.0 ms');
});
