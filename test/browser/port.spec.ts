import { expect, test } from './harness';

test('acceptance 6: a range of 100-50 shows an inline error and disables Run', async ({
  app,
  page,
}) => {
  await app.launch({ path: '/tool/port?target=192.0.2.10', canned: {} });
  await page.getByRole('radio', { name: 'Custom' }).click();
  await expect(app.getButton('Run')).toBeEnabled();

  await app.getField('Ports and ranges').fill('100-50');

  await expect(app.getText('A range goes from low to high. Try 50-100.')).toBeVisible();
  await expect(app.getButton('Run')).toBeDisabled();
});

test('lists open ports with their greetings, and the rest as ranges', async ({ app }) => {
  const tcp = {
    22: { greeting: 'SSH-2.0-OpenSSH_9.2p1 Debian-2+deb12u3\r\n' },
    80: {},
    445: 'filtered',
  } as const;
  await app.launch({
    path: '/tool/port?target=192.0.2.10&ports=1-1024',
    canned: { hosts: { '192.0.2.10': { tcp } } },
  });

  await app.pressRun();

  await expect(app.summary).toContainText('2 open ports out of 1,024 checked');
  await expect(app.getButton(/^Port 22, ssh, open, SSH-2.0-OpenSSH/)).toBeVisible();
  await expect(app.getButton('Port 1-21, (21 ports), closed')).toBeVisible();
  await app.reviewScreen('port');
});
