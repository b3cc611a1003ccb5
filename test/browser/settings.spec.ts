import { expect, test } from './harness';

const DARK_BACKGROUND = 'rgb(19, 15, 26)';

test('the chosen theme outlives a relaunch', async ({ app, page }) => {
  await app.launch({ path: '/settings' });

  await page.getByRole('radio', { name: 'Dark' }).click();
  await expect(page.getByRole('main')).toHaveCSS('background-color', DARK_BACKGROUND);
  await app.relaunch();

  await expect(page.getByRole('main')).toHaveCSS('background-color', DARK_BACKGROUND);
});

test('editing the goals re-orders Home', async ({ app, page }) => {
  await app.launch({ path: '/settings' });

  await page.getByRole('checkbox', { name: 'Plan networks' }).click();
  await app.openTab('Home');

  await expect(page.getByRole('heading', { level: 2 }).first()).toHaveText('Utilities');
});

test('premium outlives "Clear all data"', async ({ app }) => {
  await app.launch({
    path: '/settings',
    isPremium: true,
    devState: { storeAnswer: 'unreachable' },
  });

  await app.press('Clear all data');
  await app.press('Delete everything');
  await app.completeOnboarding();
  await app.openTab('Settings');

  await expect(app.getText('Premium, lifetime')).toBeVisible();
});
