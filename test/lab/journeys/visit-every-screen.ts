// Runs on the lab's phone. Prints when it first pressed Run, and the hosts that the page requested.
import { TOOLS } from '../../../src/tools/registry';
import prepareWebExport from '../../browser/harness/global-setup';
import { withApp } from '../../browser/harness/with-app';

const removeWebExport = await prepareWebExport();
await withApp(async (app) => {
  // This Chromium resolves no names, so a request by the page itself would not reach the capture.
  const requestedHosts = new Set<string>();
  app.page
    .context()
    .on('request', (request) => requestedHosts.add(new URL(request.url()).hostname));

  await app.launch({ isOnboarded: false, network: 'actual', apiUrl: 'http://api.example.com' });
  await app.completeOnboarding();
  for (const tool of TOOLS) {
    await app.openTool(tool.title);
    await app.getButton(tool.runLabel ?? 'Run').waitFor();
    for (const field of await app.page.getByRole('textbox').all()) await field.fill('example.com');
    await app.press('Back');
  }
  await app.openTab('History');
  await app.openTab('Favourites');
  await app.openTab('Settings');
  await app.press('See Premium');
  await app.getButton(/^Subscribe/).waitFor();

  await app.relaunch('/tool/netinfo');
  console.log(JSON.stringify({ runPressedAtMs: Date.now(), requestedHosts: [...requestedHosts] }));
  await app.press('Run');
  await app.waitForStatus('Finished');
}).finally(removeWebExport);
