import { expect, test } from './harness';

test.beforeEach(async ({ app }) => {
  const seedStatements = [
    `INSERT INTO favourites VALUES ('one', 'dns', 'example.org', '{"target":"example.org"}', 'example.org', 0)`,
  ];
  await app.launch({ path: '/favourites', seedStatements });
  await app.press('Edit example.org');
});

test('an edited label is not lost without a question', async ({ app }) => {
  await app.getField('Label').fill('Work mail');

  await app.press('Close');
  await expect(app.getText('Leave without saving?')).toBeVisible();
  await app.press('Save');

  await expect(app.getButton('Run Work mail')).toBeVisible();
});

test('a favourite can be deleted', async ({ app }) => {
  await app.press('Delete favourite');

  await expect(app.getText('No favourites yet')).toBeVisible();
});
