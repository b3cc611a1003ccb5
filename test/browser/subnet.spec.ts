import { expect, test } from './harness';

test('acceptance 5: 192.168.1.10/24 is answered as it is typed', async ({ app }) => {
  await app.launch({ path: '/tool/subnet' });

  await app.getField('Address and prefix').fill('192.168.1.10/24');

  for (const row of [
    'Network: 192.168.1.0',
    'Broadcast: 192.168.1.255',
    'Usable hosts: 254',
    'First host: 192.168.1.1',
    'Last host: 192.168.1.254',
  ]) {
    await expect(app.getButton(row)).toBeVisible();
  }
  await app.reviewScreen('subnet');
});

test('only Run adds to History, and it works offline', async ({ app }) => {
  await app.launch({ path: '/tool/subnet', devState: { connection: 'offline' } });
  await app.getField('Address and prefix').pressSequentially('2001:db8::/52');
  await app.getField('Split into (optional)').fill('54');

  await app.pressRun();

  await app.waitForStatus('Finished');
  expect(await app.executeSql('SELECT target FROM history_entries')).toEqual([['2001:db8::/52']]);
  await app.reviewScreen('subnet-split');
});
