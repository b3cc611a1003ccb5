import { encodeResult } from '../../src/runs/history-entry';
import { wifiTool } from '../../src/tools/wifi/tool';
import { createCheckResult } from '../support/wifi-evidence';
import { expect, test } from './harness';

test('one tap finds slow Wi-Fi, and the copied report masks public addresses', async ({
  app,
  page,
}) => {
  await app.launch({ canned: new URL('./networks/slow-wifi.ts', import.meta.url) });
  await app.openTool('Why is my Wi-Fi slow?');
  await expect(app.getText('Uses today’s free run of Traceroute and Speed test.')).toBeVisible();

  await app.press('Check');
  await app.waitForStatus('Finished');

  await expect(app.summary).toHaveText('Your Wi-Fi is slow to reach the router');
  await expect(page.getByRole('img', { name: 'Wi-Fi to the router: Weak link' })).toBeVisible();
  await expect(app.getText('Move closer to the router')).toBeVisible();

  await app.press('Copy result');

  const outputs = JSON.stringify(await app.readOutputs());
  expect(outputs).toContain('203.0.x.x');
  expect(outputs).not.toContain('203.0.113.1');
});

test('a stored check with every figure fits a 320-point screen', async ({ app, page }) => {
  const result = createCheckResult({
    router: { lostCount: 380, downloadMs: 7 },
    provider: { downloadMs: 320 },
    internet: { downloadMs: 338 },
    downloadMbps: 5.2,
    uploadMbps: 1.1,
  });
  const { text, tone } = wifiTool.summarizeResult(result, 'success');
  const resultJson = JSON.stringify(encodeResult(wifiTool, result));
  await page.setViewportSize({ width: 320, height: 640 });

  await app.launch({
    path: '/result/check',
    canned: {},
    seedStatements: [
      `INSERT INTO history_entries VALUES ('check', 'wifi', '', '{}', 'success', 0, 12500, '${text}', '${tone}', NULL, NULL, '${resultJson}')`,
    ],
  });

  const picture = page.getByRole('img', { name: 'Line to your provider: Weak link' });
  expect(await picture.evaluate((element) => element.scrollWidth - element.clientWidth)).toBe(0);
  await app.reviewScreen('wifi');
});
