import { startServer, type RunningServer } from '../../server/src/server';
import { parseSettings } from '../../server/src/settings';
import { CELLULAR_NETWORK } from '../support/network';
import { expect, test } from './harness';

let server: RunningServer;

test.beforeAll(async () => {
  server = await startServer(parseSettings({ PORT: '0', LOG_LEVEL: 'silent' }));
});
test.afterAll(() => server.close());

test('the speed test asks on mobile data, then shows its gauges and a chart', async ({
  app,
  page,
}) => {
  await app.launch({
    path: '/tool/speed',
    apiUrl: server.url,
    network: CELLULAR_NETWORK,
    isPremium: true,
  });

  await app.pressRun();
  await expect(app.getText('This test uses up to 100 MB')).toBeVisible();
  await app.press('Start test');
  await app.waitForStatus('Finished');

  await expect(app.summary).toHaveText(/Mbps down, .* Mbps up, .* ms latency/);
  await expect(app.getButton(/Mbps.* Download/)).toBeVisible();
  await expect(app.getText('4K streaming')).toBeVisible();

  await app.pressRun();
  await app.press('Start test');

  await expect(page.getByRole('img', { name: /^Speed over 2 tests/ })).toBeVisible({
    timeout: 30_000,
  });
  await app.reviewScreen('speed');
});
