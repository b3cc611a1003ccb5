// Runs on the lab's phone, against the address that `npm run dev` printed.
import { withApp } from '../../browser/harness/with-app';

/** Metro bundles the app at the first request. */
const FIRST_LOAD_TIMEOUT_MS = 300_000;

const historyRows = await withApp(async (app) => {
  app.url = process.argv[2]!;
  app.page.setDefaultNavigationTimeout(FIRST_LOAD_TIMEOUT_MS);
  app.page.on('pageerror', (error) => console.error(error));
  app.page.on('console', (message) => message.type() === 'error' && console.error(message.text()));
  await app.relaunch();
  await app.completeOnboarding(['Map my devices']);

  await app.openTool('LAN scan');
  await app.press('Run');
  await app.waitForStatus('Finished');
  await app.press(/^Office Printer/);
  await app.press('Ping');
  await app.page.getByRole('heading', { name: 'Ping' }).waitFor();
  await app.press('Run');
  await app.summary.filter({ hasText: ' ms' }).waitFor();
  await app.getButton('Stop').click({ delay: 1000 });
  await app.waitForStatus('Stopped');

  await app.relaunch('/history');
  await app.getButton(/LAN scan ·/).waitFor();
  return app.getButton(/ · /).allInnerTexts();
});
console.log(JSON.stringify(historyRows));
