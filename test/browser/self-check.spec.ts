import { LoopbackServers, startFixtures } from '../contract/loopback-servers';
import { expect, test } from './harness';
import type { AppDriver } from './harness/app-driver';

const servers = new LoopbackServers();

test.afterEach(() => servers.close());

async function runSelfCheck(
  app: AppDriver,
  serverUrl: string,
  closedPort: number,
): Promise<string> {
  // The harness hides the panel's handle, to keep it out of screenshots.
  await app.page
    .getByRole('button', { name: 'Dev panel', includeHidden: true })
    .dispatchEvent('click');
  await app.getField('Web server').fill(serverUrl);
  await app.getField('Unused port on this device').fill(String(closedPort));
  // An ordinary Linux user may not open ICMP sockets. The lab runs those checks.
  await app.page.getByRole('switch', { name: 'Include ping' }).click();
  await app.press('Run the self-check');
  await app.press('Share the report');
  return JSON.stringify(await app.readOutputs());
}

test('the self-check passes over real sockets and shares its report', async ({ app }) => {
  const { fixtures, options } = await startFixtures(servers);
  await app.launch({ trustedCertificates: options.trustedCertificates });

  const report = await runSelfCheck(
    app,
    `https://127.0.0.1:${fixtures.tlsPort}`,
    fixtures.closedPort,
  );

  expect(report).toContain('passed, 0 failed');
  expect(report).toContain('PASS TLS accepts a trusted server');
  await app.reviewScreen('self-check');
});

test('the self-check reports a check that fails', async ({ app }) => {
  await app.launch({
    canned: {
      errors: { interfaces: 'system-error', connectEndpoints: 'no-route', openStream: 'no-route' },
    },
  });

  const report = await runSelfCheck(app, '', 4);

  expect(report).toContain('FAIL The interfaces include loopback: ProbeError');
});
