import { expect, test } from './harness';

test('acceptance 1: choosing "Inspect servers" puts Inspect first, with nothing saved yet', async ({
  app,
  page,
}) => {
  await app.launch({ isOnboarded: false });
  await app.completeOnboarding(['Inspect servers']);

  await expect(page.getByRole('heading', { level: 2 })).toHaveText([
    'Inspect',
    'Discover',
    'Diagnose',
    'Utilities',
  ]);
  await app.openTab('History');
  await expect(app.getText('No runs yet')).toBeVisible();
  await app.openTab('Favourites');
  await expect(app.getText('No favourites yet')).toBeVisible();
});

test('a link cannot skip the authorised-use notice', async ({ app }) => {
  await app.launch({ isOnboarded: false, path: '/tool/subnet' });

  await expect(app.getText('What brings you here?')).toBeVisible();
});
