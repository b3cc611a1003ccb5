import { expect, test } from './harness';

const MAC = '00:00:5E:00:53:01';
const SELECT_TARGETS =
  'SELECT name, mac, broadcast_ip, port, device_ip FROM wol_targets ORDER BY name';
const SAVED_TARGETS_LAUNCH = {
  path: '/tool/wol',
  canned: {},
  seedStatements: [
    `INSERT INTO wol_targets VALUES ('nas', 'NAS', '${MAC}', '192.168.1.255', 9, NULL)`,
    `INSERT INTO wol_targets VALUES ('pc', 'Study PC', '', '192.168.1.255', 9, '192.168.1.24')`,
  ],
};

test('acceptance 8: an invalid MAC is refused, and a corrected one is sent', async ({
  app,
  page,
}) => {
  await app.launch({ path: '/tool/wol', canned: {} });
  await app.getField('Name (optional)').fill('Office PC');
  await app.getField('MAC address').fill('zz:11');

  await expect(app.getText('A MAC address has six pairs')).toBeVisible();
  await expect(app.getButton('Save target')).toBeDisabled();
  await expect(app.getButton('Send')).toBeDisabled();

  await app.getField('MAC address').fill('00-00-5e-00-53-01');
  await app.press('Save target');
  await expect(app.getButton(`Office PC, ${MAC}, selected`)).toBeVisible();
  await app.press('Send');

  await expect(page.getByRole('status').getByText('Packet sent')).toBeVisible();
  expect(await page.evaluate(() => controls.canned!.sentDatagrams)).toMatchObject([
    { ip: '192.168.1.255', port: 9 },
  ]);
  await app.reviewScreen('wol');
});

test('a scanned device is saved without a MAC, which is added later', async ({ app }) => {
  await app.launch({ path: '/tool/wol?name=Study+PC&deviceIp=192.168.1.24', canned: {} });
  await app.press('Save target');
  await app.press('New target');

  await app.press('Study PC, Needs a MAC address');
  await app.getField('MAC address').fill(MAC);
  await app.press('Save changes');

  await expect(app.getButton(`Study PC, ${MAC}, selected`)).toBeVisible();
  expect(await app.executeSql(SELECT_TARGETS)).toEqual([
    ['Study PC', MAC, '192.168.1.255', 9, '192.168.1.24'],
  ]);
});

test('a target is deleted after a confirmation', async ({ app }) => {
  await app.launch(SAVED_TARGETS_LAUNCH);

  await app.press('Delete Study PC');
  await app.press('Delete');

  await expect(app.getButton(/Study PC/)).toHaveCount(0);
  expect(await app.executeSql('SELECT name FROM wol_targets')).toEqual([['NAS']]);
});

test('a failed save is shown and keeps what was typed', async ({ app }) => {
  await app.launch(SAVED_TARGETS_LAUNCH);
  await app.press(`NAS, ${MAC}`);
  await app.press('Edit');
  await app.getField('Name (optional)').fill('Backup');
  await app.executeSql('PRAGMA query_only = ON');

  await app.press('Save changes');

  await expect(app.getText('Could not save the change')).toBeVisible();
  await expect(app.getField('Name (optional)')).toHaveValue('Backup');
});
