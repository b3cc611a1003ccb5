import { beforeAll, describe, expect, it } from 'vitest';
import { verifyReceipt } from '../../../src/adapters/billing/verify-receipt';
import { PRODUCT_IDS } from '../../../src/config/app-identity';
import { DAY_MS, HOUR_MS } from '../../../src/text/time';
import { parseSettings } from '../../src/settings';
import { createForwardingHeaders } from '../requests';
import {
  ACCEPTED,
  injectFault,
  startBillingBackend,
  STORE_UNAVAILABLE,
  type BillingBackend,
} from './billing-backend';
import { createGoogleError } from './fake-google-play';

const NOT_CONFIGURED = { httpStatus: 503, code: 'not-configured' };
const BUDGET_EXCEEDED = { httpStatus: 429, code: 'budget-exceeded' };

let backend: BillingBackend;

beforeAll(async () => {
  backend = await startBillingBackend();
  return () => backend.close();
});

function startReplicaWithout(variables: object) {
  const environment = Object.fromEntries(Object.keys(variables).map((name) => [name, '']));
  return backend.startReplica({ environment });
}

describe('a store without credentials', () => {
  it('answers not-configured for an App Store receipt', async () => {
    const replica = await startReplicaWithout(backend.appleEnvironment);

    expect(await replica.verifyReceipt(backend.apple.buyPlan('lifetime').receipt)).toMatchObject(
      NOT_CONFIGURED,
    );
  });

  it('answers not-configured for a Google Play receipt', async () => {
    const replica = await startReplicaWithout(backend.googleEnvironment);

    expect(await replica.verifyReceipt(backend.google.buyLifetime().receipt)).toMatchObject(
      NOT_CONFIGURED,
    );
  });

  it('answers not-configured for a notification', async () => {
    const replica = await startReplicaWithout(backend.googleEnvironment);

    expect(await replica.sendGoogleNotification({})).toMatchObject(NOT_CONFIGURED);
  });
});

describe('the billing settings', () => {
  it('default to the product IDs of the app', () => {
    expect(parseSettings({}).billing.productIds).toEqual(PRODUCT_IDS);
  });

  it('ignore the variable of Google default credentials', () => {
    const { billing } = parseSettings({
      GOOGLE_APPLICATION_CREDENTIALS: backend.googleEnvironment.GOOGLE_SERVICE_ACCOUNT_FILE,
    });

    expect(billing.google).toBeNull();
  });

  it.each([
    ['APPLE_KEY_ID', ''],
    ['APPLE_APP_ID', 'org.example'],
    ['APPLE_PRIVATE_KEY_FILE', '/missing.p8'],
    ['APPLE_ROOT_CERTIFICATE_FILES', import.meta.filename],
    ['GOOGLE_PUSH_EMAIL', ''],
    ['GOOGLE_SERVICE_ACCOUNT_FILE', import.meta.filename],
  ])('name a missing or invalid %s', (name, value) => {
    const environment = {
      ...backend.appleEnvironment,
      ...backend.googleEnvironment,
      [name]: value,
    };

    expect(() => parseSettings(environment)).toThrow(
      new RegExp(`^Invalid settings: ${name} (is required|must)`),
    );
  });
});

describe('during a store outage, a purchase that was premium at its last check', () => {
  async function verifyInLaterOutage(receipt: unknown, delayMs: number) {
    const replica = await backend.startReplica({ now: () => Date.now() + delayMs });
    await backend.verifyReceipt(receipt);
    injectFault(backend.google.apiServer, { status: 500 });
    return replica.verifyReceipt(receipt);
  }

  it('is premium a day later, on another replica too', async () => {
    const { receipt } = backend.google.buyLifetime();

    expect(await verifyInLaterOutage(receipt, DAY_MS)).toMatchObject({ premium: true });
  });

  it('gets 503 three days later', async () => {
    const { receipt } = backend.google.buyLifetime();

    expect(await verifyInLaterOutage(receipt, 3 * DAY_MS)).toMatchObject(STORE_UNAVAILABLE);
  });

  it('gets 503 once its paid period has ended', async () => {
    const expiryTime = new Date(Date.now() + HOUR_MS).toISOString();
    const { receipt } = backend.google.buySubscription('monthly', {}, { expiryTime });

    expect(await verifyInLaterOutage(receipt, 2 * HOUR_MS)).toMatchObject(STORE_UNAVAILABLE);
  });
});

it('a check gets 503 without the database', async () => {
  const replica = await backend.startReplica({ environment: { DATABASE_URL: '' } });

  expect(await replica.verifyReceipt(backend.google.buyLifetime().receipt)).toMatchObject({
    httpStatus: 503,
    code: 'database-unavailable',
  });
});

it.each([
  ['an unknown store', { store: 'sandbox' }],
  ['an empty token', { token: '' }],
  ['a dot segment as token', { token: '..' }],
  ['an oversized token', { token: 'a'.repeat(16 * 1024 + 1) }],
  ['no productId', { productId: undefined }],
])('a receipt with %s gets 400', async (_name, fields) => {
  const receipt = { ...backend.google.buyLifetime().receipt, ...fields };

  expect(await backend.verifyReceipt(receipt)).toMatchObject({
    httpStatus: 400,
    code: 'invalid-request',
  });
});

describe('budgets', () => {
  const FIXED_TIME_MS = Date.now() + 10 * DAY_MS;

  it('limit the checks of each caller separately', async () => {
    const replica = await backend.startReplica({
      environment: { BILLING_CHECKS_PER_HOUR: '1' },
      now: () => FIXED_TIME_MS,
    });
    const { receipt } = backend.google.buyLifetime();
    const verifyFrom = (ip: string) => replica.verifyReceipt(receipt, createForwardingHeaders(ip));

    await verifyFrom('192.0.2.1');

    expect(await verifyFrom('192.0.2.1')).toMatchObject(BUDGET_EXCEEDED);
    expect(await verifyFrom('192.0.2.2')).toMatchObject({ premium: true });
  });

  it('limit notifications', async () => {
    const replica = await backend.startReplica({
      environment: { BILLING_NOTIFICATIONS_PER_HOUR: '1' },
      now: () => FIXED_TIME_MS,
    });
    const notification = backend.apple.createNotification('TEST', null);

    expect(await replica.sendAppleNotification(notification)).toEqual(ACCEPTED);
    expect(await replica.sendAppleNotification(notification)).toMatchObject(BUDGET_EXCEEDED);
  });
});

it('the tables and the log hold no caller address, token or transaction ID', async () => {
  const headers = createForwardingHeaders('203.0.113.77');
  const applePurchase = backend.apple.buyPlan('yearly');
  const { receipt } = backend.google.buyLifetime();
  await backend.verifyReceipt(applePurchase.receipt, headers);
  await backend.verifyReceipt(receipt, headers);
  injectFault(backend.google.apiServer, createGoogleError(500, `Failed for ${receipt.token}`));
  await backend.verifyReceipt(receipt, headers);

  const storedText = (await backend.dumpTables()) + backend.logLines.join('');

  expect(storedText).toContain('yearly');
  expect(storedText).toContain('Store request failed');
  for (const identifier of [
    '203.0.113.77',
    receipt.token,
    applePurchase.receipt.token,
    applePurchase.transaction.transactionId,
  ]) {
    expect(storedText).not.toContain(identifier);
  }
});

describe("the app's client", () => {
  it('reads the state of a purchase', async () => {
    const { receipt } = backend.apple.buyPlan('lifetime');

    expect(await verifyReceipt(backend.url, receipt)).toEqual({
      premium: true,
      status: 'active',
      plan: 'lifetime',
      expiresAtMs: null,
      inTrial: false,
    });
  });

  it('rejects during a store outage', async () => {
    injectFault(backend.google.apiServer, { status: 500 });

    await expect(verifyReceipt(backend.url, backend.google.buyLifetime().receipt)).rejects.toThrow(
      'HTTP 503',
    );
  });

  it('rejects a 200 that is not a purchase state', async () => {
    await expect(
      verifyReceipt(backend.google.keyServer.url, backend.google.buyLifetime().receipt),
    ).rejects.toThrow('wire schema');
  });
});
