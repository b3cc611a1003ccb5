import { expect, test } from './harness';

const TRACE_LAUNCH = {
  path: '/tool/trace?target=192.168.1.1',
  canned: { hosts: { '192.168.1.1': {} } },
};

const OWNED_PURCHASE = {
  plan: 'lifetime',
  purchasedAtMs: 0,
  hasTrial: false,
  isPending: false,
} as const;

async function runTrace(app) {
  await app.pressRun();
  await app.waitForStatus('Finished');
}

test('acceptance 11: buying monthly lifts the limits, and Restore brings it back', async ({
  app,
  page,
}) => {
  await app.launch({ canned: TRACE_LAUNCH.canned, isOnboarded: false });
  await app.completeOnboarding();
  await app.press(/^Traceroute,/);
  await page.getByRole('textbox').first().fill('192.168.1.1');
  await runTrace(app);
  await app.pressRun();
  await page.getByRole('radio', { name: /^Monthly/ }).click();
  await app.press(/^Subscribe/);

  await expect(page.getByRole('textbox').first()).toHaveValue('192.168.1.1');
  await app.pressRun();
  await expect.poll(() => app.executeSql('SELECT count(*) FROM history_entries')).toEqual([[2]]);
  await app.press('Back');
  await expect(app.getButton(/^LAN scan/)).toBeVisible();
  await expect(app.getText(/free run today|Used today/)).toHaveCount(0);

  await app.reinstall();
  await app.completeOnboarding();
  await expect(app.getText('1 free run today')).toHaveCount(7);
  await app.openTab('Settings');
  await app.press('Restore purchases');
  await expect(app.getText('Premium, monthly')).toBeVisible();
});

test('a stored result opens after the free run is used, and is not counted', async ({ app }) => {
  await app.launch(TRACE_LAUNCH);
  await runTrace(app);
  await app.press('Back');
  await expect(app.getButton(/^Traceroute, .*Used today$/)).toBeVisible();

  await app.openTab('History');
  await app.press(/^192\.168\.1\.1 Traceroute ·/);

  await app.waitForStatus('Finished');
  expect(await app.executeSql('SELECT runs FROM daily_usage')).toEqual([[1]]);
});

test('a pending purchase grants nothing', async ({ app }) => {
  await app.launch({ path: '/paywall', devState: { storeAnswer: 'pending' } });

  await app.press(/^Subscribe/);

  await expect(app.getText('Waiting for the store')).toBeVisible();
  expect(await app.executeSql('SELECT 1 FROM entitlements WHERE premium')).toEqual([]);
});

test('a refused purchase shows a toast and grants nothing', async ({ app }) => {
  await app.launch({ path: '/paywall', devState: { storeAnswer: 'refused' } });

  await app.press(/^Subscribe/);

  await expect(app.getText('did not accept the purchase')).toBeVisible();
  expect(await app.executeSql('SELECT 1 FROM entitlements WHERE premium')).toEqual([]);
});

test('the trial is not offered to an earlier subscriber', async ({ app }) => {
  await app.launch({ path: '/paywall', devState: { hasSubscribedBefore: true } });

  await expect(app.getButton(/^Subscribe/)).toBeVisible();
  await expect(app.getText(/free trial|Free for/)).toHaveCount(0);
});

test('an unconfirmed purchase says so, and turns premium on once confirmed', async ({ app }) => {
  await app.launch({ path: '/paywall', devState: { storeAnswer: 'unconfirmed' } });

  await app.press(/^Subscribe/);

  await expect(app.getText('Bought, but not confirmed yet')).toBeVisible();
  await expect(app.getButton(/^Subscribe/)).toHaveCount(0);
  await app.reviewScreen('paywall-unconfirmed');
  await app.updateDevState({ purchase: OWNED_PURCHASE });
  await expect(app.getText('Every tool, without limits')).toHaveCount(0);
});

test('an owner is told so instead of being charged again', async ({ app }) => {
  await app.launch({
    path: '/paywall',
    devState: { storeAnswer: 'unconfirmed', purchase: OWNED_PURCHASE },
  });

  await app.press(/^Subscribe/);
  await expect(app.getText('You were not charged again')).toBeVisible();
  await app.updateDevState({ storeAnswer: 'purchased' });
  await app.press(/^Subscribe/);

  await expect(app.getText('It is on again')).toBeVisible();
  expect(await app.executeSql('SELECT plan FROM entitlements WHERE premium')).toEqual([
    ['lifetime'],
  ]);
});
