import { OFFLINE_NETWORK } from '../support/network';
import { test } from './harness';

test('onboarding is accessible', async ({ app, page }) => {
  await app.launch({ isOnboarded: false });
  await page.getByRole('checkbox', { name: 'Fix Wi-Fi' }).click();
  await app.reviewScreen('onboarding-goals');
  await app.press('Continue');
  await app.reviewScreen('onboarding-notice');
});

test('Home, History and Favourites are accessible', async ({ app }) => {
  await app.launch({ canned: {}, path: '/tool/subnet?target=192.168.1.10/24' });
  await app.press('Add to Favourites');
  await app.press('Run');
  await app.waitForStatus('Finished');
  await app.press('Back');
  await app.reviewScreen('home');
  await app.openTab('Favourites');
  await app.reviewScreen('favourites');
  await app.press('Edit 192.168.1.10/24');
  await app.reviewScreen('favourite-editor');
  await app.press('Close');
  await app.openTab('History');
  await app.reviewScreen('history');
  await app.press(/^192.168.1.10\/24 Subnet/);
  await app.waitForStatus('Finished');
  await app.reviewScreen('stored-result');
});

test('Settings and the Paywall are accessible', async ({ app }) => {
  await app.launch({ path: '/settings' });
  await app.reviewScreen('settings');
  await app.press('See Premium');
  await app.getButton(/^Subscribe/).waitFor();
  await app.reviewScreen('paywall');
});

test('empty and offline states are accessible', async ({ app }) => {
  await app.launch({ path: '/history', network: OFFLINE_NETWORK });
  await app.reviewScreen('history-empty');
  await app.relaunch('/tool/dns');
  await app.getText('No connection').waitFor();
  await app.reviewScreen('tool-offline');
});
