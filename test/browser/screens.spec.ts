import { OFFLINE_NETWORK } from '../support/network';
import { expect, test } from './harness';

test('onboarding is accessible', async ({ app, page }) => {
  await app.launch({ isOnboarded: false });
  await page.getByRole('checkbox', { name: 'Fix Wi-Fi' }).click();
  await app.reviewScreen('onboarding-goals');
  await app.press('Continue');
  await app.reviewScreen('onboarding-notice');
  await app.press('I understand');
  await app.reviewScreen('onboarding-local-network');
  await app.press('Continue');
  await app.getText('Show your Wi-Fi’s name').waitFor();
  await app.reviewScreen('onboarding-location');
});

test('Home, History and Favourites are accessible', async ({ app }) => {
  await app.launch({ canned: {}, path: '/tool/subnet?target=192.168.1.10/24' });
  await app.press('Add to Favourites');
  await app.pressRun();
  await app.waitForStatus('Finished');
  await app.press('Back');
  await app.reviewScreen('home');
  await app.press(/^Gateway/);
  await app.reviewScreen('host-menu');
  await app.press('Close');
  await app.openTab('Favourites');
  await app.reviewScreen('favourites');
  await app.press('Edit 192.168.1.10/24');
  await app.reviewScreen('favourite-editor');
  await app.press('Close');
  await app.openTab('History');
  await app.reviewScreen('history');
  await app.press(/^192.168.1.10\/24 Subnet calculator ·/);
  await app.waitForStatus('Finished');
  await app.reviewScreen('stored-result');
});

test('Settings and the Paywall are accessible', async ({ app }) => {
  await app.launch({ path: '/settings' });
  await app.reviewScreen('settings');
  await app.press('Clear all data');
  await app.reviewScreen('confirmation');
  await app.press('Cancel');
  await app.press('See Premium');
  await app.getButton(/^Subscribe/).waitFor();
  await app.reviewScreen('paywall');
});

test('empty, offline, invalid and not-found states are accessible', async ({ app }) => {
  await app.launch({ path: '/history', network: OFFLINE_NETWORK });
  await app.reviewScreen('history-empty');
  await app.openTab('Favourites');
  await app.reviewScreen('favourites-empty');
  await app.relaunch('/tool/dns?target=not..valid');
  await app.getText('No connection').waitFor();
  await app.reviewScreen('tool-offline');
  await app.relaunch('/no-such-screen');
  await app.reviewScreen('not-found');
});

test('on a small phone, Run brings the result into view beside Stop', async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await app.launch({
    path: '/tool/ping?target=192.168.1.1',
    canned: { hosts: { '192.168.1.1': { rttMs: 4 } } },
  });

  await app.pressRun();

  await expect(page.getByRole('img', { name: /^Chart of/ })).toBeInViewport({ ratio: 0.8 });
  await expect(app.summary).toBeInViewport({ ratio: 1 });
  await expect(app.getButton('Stop')).toBeInViewport({ ratio: 1 });
  await app.reviewScreen('tool-running');
});

test('a stored result can be deleted without a swipe', async ({ app }) => {
  await app.launch({ path: '/tool/subnet?target=10.0.0.0/8' });
  await app.pressRun();
  await app.waitForStatus('Finished');
  await app.press('Back');
  await app.openTab('History');
  await app.press(/^10\.0\.0\.0\/8 Subnet calculator ·/);

  await app.press('Delete result');
  await app.press('Delete');

  await expect(app.getText('No runs yet')).toBeVisible();
});
