import { expect, test } from './harness';

const ROUTE = [
  { ip: '192.168.1.1', rttMs: 2.4 },
  { ip: '203.0.113.1', rttMs: 11 },
  null,
  { ip: '203.0.113.113', rttMs: 74 },
];

test('shows each hop with its statistics while it keeps running', async ({ app, page }) => {
  await app.launch({
    path: '/tool/trace?target=198.51.100.80',
    canned: { hosts: { '198.51.100.80': { route: ROUTE, rttMs: 162 } } },
  });
  await page.getByRole('switch', { name: 'Keep running' }).click();

  await app.pressRun();

  await expect(app.summary).toContainText('Reached in 5 hops, 162 ms');
  await expect(app.getText('No reply')).toBeVisible();
  await expect(
    app.getButton('Loss 0%, Best 11.0 ms, Average 11.0 ms, Worst 11.0 ms'),
  ).toBeVisible();
  await app.press('Stop');
  await app.waitForStatus('Stopped');
  await app.reviewScreen('trace');
});
