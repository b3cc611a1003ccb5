import type { RequestListener } from 'node:http';
import { createAuthority, createCertificate, getDateInDays } from '../support/certificates';
import { startHttpsServer, type TestHttpsServer } from '../support/https-server';
import { OFFLINE_NETWORK } from '../support/network';
import { expect, test } from './harness';
import type { AppDriver } from './harness/app-driver';

test.describe('the daily TLS run', () => {
  /** Port 443 cannot be bound without root, so the stand-in serves the chain. */
  async function useFreeTlsRun(app: AppDriver) {
    const { intermediate } = createAuthority();
    const leaf = createCertificate({ sans: ['example.com'], issuer: intermediate });
    await app.launch({ canned: { names: { 'example.com': ['192.0.2.1'] } } });
    await app.page.evaluate(
      (chain) => {
        controls.canned!.network.hosts = { '192.0.2.1': { tcp: { 443: { tls: { chain } } } } };
      },
      [leaf.der, intermediate.der],
    );
    await app.openTool('TLS inspector');
    await app.getField('Host').fill('example.com');
    await app.pressRun();
    await app.waitForStatus('Finished');
  }

  /** A long press, so that it cannot count as the second half of a double tap. */
  async function runAgain(app: AppDriver) {
    await app.getButton('Run').click({ delay: 300 });
  }

  test('acceptance 2: the chain is shown, and a second run opens the paywall', async ({
    app,
    page,
  }) => {
    await useFreeTlsRun(app);
    await expect(page.getByRole('heading', { level: 3 })).toHaveText([
      'example.com',
      'Example Issuing CA',
    ]);
    await app.reviewScreen('tls');

    await runAgain(app);

    await expect(app.getText(/You have used today’s free run of TLS inspector/)).toBeVisible();
    expect(await app.executeSql('SELECT tool FROM history_entries')).toEqual([['tls']]);
  });

  test('acceptance 3: a free run is available after local midnight', async ({ app }) => {
    await useFreeTlsRun(app);
    await expect(app.getText('Used today')).toBeVisible();

    await app.updateDevState({ clockOffsetMs: new Date().setHours(24, 0, 1) - Date.now() });

    await expect(app.getText('1 free run today')).toBeVisible();
    await runAgain(app);
    await expect
      .poll(() => app.executeSql('SELECT status FROM history_entries'))
      .toEqual([['success'], ['success']]);
  });
});

test('acceptance 12: in airplane mode the HTTP inspector says so and saves nothing', async ({
  app,
}) => {
  await app.launch({ canned: {}, network: OFFLINE_NETWORK });
  await app.openTool('HTTP inspector');

  await app.getField('Web address').fill('example.com');
  await app.getField('Web address').press('Enter');

  await expect(app.getText('No connection')).toBeVisible();
  await expect(app.getButton('Run')).toBeDisabled();
  expect(await app.executeSql('SELECT tool FROM history_entries')).toEqual([]);
});

test.describe('against real servers', () => {
  const handleRequest: RequestListener = (request, response) => {
    if (request.url === '/') response.writeHead(302, { Location: '/home' });
    else response.setHeader('Set-Cookie', 'id=secret-cookie; HttpOnly');
    response.end();
  };
  let validServer: TestHttpsServer;
  let expiredServer: TestHttpsServer;

  test.beforeAll(async () => {
    validServer = await startHttpsServer(handleRequest);
    expiredServer = await startHttpsServer(handleRequest, { notAfter: getDateInDays(-3.5) });
  });
  test.afterAll(() => [validServer, expiredServer].forEach((server) => server.close()));

  test('the HTTP inspector shows each hop, and hides cookie values', async ({ app }) => {
    await app.launch({
      path: `/tool/http?target=${validServer.url}`,
      trustedCertificates: [validServer.rootPem],
    });

    await app.pressRun();

    await expect(app.summary).toHaveText(/^200 OK in .+, after 1 redirect$/);
    await expect(app.getButton(/^Timing: Connect .+, TLS .+, First byte .+, Total/)).toHaveCount(2);
    await expect(app.getButton('Set-Cookie: id=[hidden]; HttpOnly')).toBeVisible();
    await app.reviewScreen('http');
  });

  test('a rejected certificate leads to the TLS inspector, which shares it as PEM', async ({
    app,
  }) => {
    await app.launch({ path: `/tool/http?target=${expiredServer.url}` });
    await app.pressRun();
    await app.press('Inspect the certificate');
    await app.getField('Port').press('Enter');
    await expect(app.summary).toHaveText(['Expired 3 days ago']);

    await app.press('Share result');
    await app.press('Share as PEM');

    await expect.poll(() => app.readOutputs()).toMatchObject([{ content: expiredServer.chainPem }]);
  });

  test('a finding of the server check opens its full result without another run', async ({
    app,
    page,
  }) => {
    await app.launch({ path: `/tool/health?target=${expiredServer.url}` });
    await expect(app.getText(/free run of TLS inspector, HTTP inspector and WHOIS/)).toBeVisible();
    await app.press('Check');
    await app.waitForStatus('Finished');
    await app.reviewScreen('health');
    const connectionCount = expiredServer.getConnectionCount();

    await app.press(/^Problem, Certificate: expired 3 days ago/);

    await expect(page.getByRole('dialog').getByRole('heading', { level: 3 })).toHaveText([
      '127.0.0.1',
      'Example Issuing CA',
    ]);
    expect(expiredServer.getConnectionCount()).toBe(connectionCount);
    await app.reviewScreen('finding');
  });
});
