import { expect, test } from './harness';

const RUN_DURATION_MS = 30_000;

test('acceptance 4: a ping stopped after 30 s shows its chart and statistics, and is saved as cancelled', async ({
  app,
  page,
}) => {
  await page.clock.install();
  await app.launch({
    path: '/tool/ping',
    canned: {
      names: { 'example.com': ['198.51.100.80'] },
      hosts: {
        '198.51.100.80': { echoRttsMs: [21, 24, 19, 22, 58, 31, null, 23, null, 20, 26, 22] },
      },
    },
  });
  await app.getField('Host').fill('example.com');

  await app.pressRun();
  await app.waitForStatus('Running');
  await page.clock.runFor(RUN_DURATION_MS);
  await app.press('Stop');

  await app.waitForStatus('Stopped');
  const chart = page.getByRole('img', {
    name: /^Chart of the last \d\d pings: from 19.0 ms to 58.0 ms.*, [1-9]\d* lost$/,
  });
  await expect(chart.locator('path[stroke-linejoin="round"]').first()).toHaveAttribute(
    'd',
    /^M.*L.*M.*L/,
  );
  await expect(app.getButton(/^Jitter:? [\d.]+ ms/)).toBeVisible();
  await expect(app.getButton(/^Loss:? [12]\d(\.\d)?%/)).toBeVisible();
  await app.reviewScreen('ping');

  await app.relaunch('/history');
  await expect(app.getButton(/example\.com.*Stopped/)).toBeVisible();
});
