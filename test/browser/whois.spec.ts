import { startBackend, type TestBackend } from '../../server/test/backend';
import { startRegistry, type TestRegistry } from '../../server/test/registry';
import { createRdapDomain, createRdapNetwork } from '../../server/test/registry-samples';
import { getDateInDays } from '../support/certificates';
import { expect, test } from './harness';
import type { AppDriver } from './harness/app-driver';

let registry: TestRegistry;
let backend: TestBackend;

test.beforeAll(async () => {
  registry = await startRegistry();
  registry.httpAnswers
    .set('rdap.example/domain/example.co.uk', {
      ...createRdapDomain('example.co.uk', getDateInDays(200).toISOString()),
      redacted: [{ name: { type: 'Registrant Name' } }],
    })
    .set('rdap.example/ip/203.0.113.7', createRdapNetwork('203.0.113.0', '203.0.113.255'));
  backend = await startBackend({
    environment: registry.environment,
    dependencies: { registryNetwork: registry.network },
  });
});

test.afterAll(async () => {
  await backend.close();
  registry.close();
});

function openWhois(app: AppDriver, target: string) {
  return app.launch({ path: `/tool/whois?target=${target}`, apiUrl: backend.url });
}

test("shows the record of a subdomain's domain, with the raw text folded away", async ({ app }) => {
  await openWhois(app, 'www.example.co.uk');

  await app.pressRun();

  await expect(app.summary).toContainText(/example\.co\.uk is registered, expires in \d+ days/);
  await expect(app.getButton(/^Owner:? Redacted$/)).toBeVisible();
  await expect(app.getText('Transfer lock')).toBeVisible();
  await app.reviewScreen('whois');
  await app.press('Raw text');
  await expect(app.getText('"ldhName": "EXAMPLE.CO.UK"')).toBeVisible();
});

test('explains a private address, and looks up a public one', async ({ app }) => {
  await openWhois(app, '192.168.1.1');
  await expect(app.getText(/a private address.*no registered owner/)).toBeVisible();
  await expect(app.getButton('Run')).toBeDisabled();

  await app.getField('Domain or IP address').fill('203.0.113.7');
  await app.pressRun();

  await expect(app.summary).toContainText('203.0.113.7 belongs to Example Transit B.V.');
});

test('shows "not registered" as a result', async ({ app }) => {
  await openWhois(app, 'example.com');

  await app.pressRun();

  await app.waitForStatus('Finished');
  await expect(app.summary).toContainText('example.com is not registered');
});
