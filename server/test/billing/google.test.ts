import { beforeAll, describe, expect, it } from 'vitest';
import { PRODUCT_IDS } from '../../../src/config/app-identity';
import { getDateInDays } from '../../../test/support/certificates';
import {
  injectFault,
  INVALID_RECEIPT,
  startBillingBackend,
  STORE_UNAVAILABLE,
  type BillingBackend,
} from './billing-backend';
import { createGoogleError } from './fake-google-play';
import type { Fault } from './local-server';

const PAST_TIME = getDateInDays(-1).toISOString();
const FUTURE_TIME = getDateInDays(60).toISOString();

let backend: BillingBackend;

beforeAll(async () => {
  backend = await startBillingBackend();
  return () => backend.close();
});

describe('a Google Play subscription', () => {
  it('is premium when bought', async () => {
    const { receipt } = backend.google.buySubscription('monthly', {}, { expiryTime: FUTURE_TIME });

    expect(await backend.verifyReceipt(receipt)).toEqual({
      httpStatus: 200,
      premium: true,
      status: 'active',
      plan: 'monthly',
      expiresAtMs: Date.parse(FUTURE_TIME),
      inTrial: false,
    });
  });

  it('reports the trial', async () => {
    const { receipt } = backend.google.buySubscription(
      'yearly',
      {},
      { offerPhase: { freeTrial: {} } },
    );

    expect(await backend.verifyReceipt(receipt)).toMatchObject({ premium: true, inTrial: true });
  });

  it('reports the new expiry after a renewal', async () => {
    const { receipt, lineItem } = backend.google.buySubscription('monthly');
    await backend.verifyReceipt(receipt);
    lineItem.expiryTime = FUTURE_TIME;

    expect(await backend.verifyReceipt(receipt)).toMatchObject({
      expiresAtMs: Date.parse(FUTURE_TIME),
    });
  });

  it('is premium for a license tester', async () => {
    const { receipt } = backend.google.buySubscription('monthly', { testPurchase: {} });

    expect(await backend.verifyReceipt(receipt)).toMatchObject({ premium: true });
  });

  it.each([
    ['IN_GRACE_PERIOD', 'grace', true, FUTURE_TIME],
    ['CANCELED', 'active', true, FUTURE_TIME],
    ['CANCELED', 'expired', false, PAST_TIME],
    ['EXPIRED', 'expired', false, PAST_TIME],
    ['ON_HOLD', 'suspended', false, PAST_TIME],
    ['PAUSED', 'suspended', false, PAST_TIME],
    ['PENDING', 'pending', false, undefined],
    ['PENDING_PURCHASE_CANCELED', 'expired', false, undefined],
  ])('in state %s is %s', async (state, status, premium, expiryTime) => {
    const subscriptionState = `SUBSCRIPTION_STATE_${state}`;
    const { receipt } = backend.google.buySubscription(
      'monthly',
      { subscriptionState },
      { expiryTime },
    );

    expect(await backend.verifyReceipt(receipt)).toMatchObject({ status, premium });
  });

  it('is expired once Google has discarded its token', async () => {
    injectFault(backend.google.apiServer, createGoogleError(410, 'subscriptionNoLongerAvailable'));
    const { receipt } = backend.google.buySubscription('monthly');

    expect(await backend.verifyReceipt(receipt)).toMatchObject({
      premium: false,
      status: 'expired',
    });
  });

  it('is left for the app to acknowledge after it has saved the entitlement', async () => {
    const purchase = backend.google.buySubscription('monthly');

    await backend.verifyReceipt(purchase.receipt);

    expect(purchase.acknowledgeCount).toBe(0);
  });
});

describe('a Google Play plan change', () => {
  it('retires the previous token', async () => {
    const previous = backend.google.buySubscription('monthly');
    const next = backend.google.buySubscription('yearly', {
      linkedPurchaseToken: previous.receipt.token,
    });

    expect(await backend.verifyReceipt(next.receipt)).toMatchObject({
      premium: true,
      plan: 'yearly',
    });
    expect(await backend.verifyReceipt(previous.receipt)).toMatchObject({
      premium: false,
      status: 'replaced',
    });
  });

  it.each(['PENDING', 'PENDING_PURCHASE_CANCELED'])(
    'in state %s keeps the previous token',
    async (state) => {
      const previous = backend.google.buySubscription('monthly');
      const next = backend.google.buySubscription('yearly', {
        linkedPurchaseToken: previous.receipt.token,
        subscriptionState: `SUBSCRIPTION_STATE_${state}`,
      });

      await backend.verifyReceipt(next.receipt);

      expect(await backend.verifyReceipt(previous.receipt)).toMatchObject({ premium: true });
    },
  );

  it('that is deferred reports the plan in force', async () => {
    const lineItems = [
      { productId: PRODUCT_IDS.monthly },
      { productId: PRODUCT_IDS.yearly, expiryTime: FUTURE_TIME },
    ];
    const { receipt } = backend.google.buySubscription('monthly', { lineItems });

    expect(await backend.verifyReceipt(receipt)).toMatchObject({ premium: true, plan: 'yearly' });
  });
});

it.each([
  [0, 'active', true],
  [1, 'refunded', false],
  [2, 'pending', false],
])('a Google Play lifetime purchase in state %i is %s', async (purchaseState, status, premium) => {
  const { receipt } = backend.google.buyLifetime({ purchaseState });

  expect(await backend.verifyReceipt(receipt)).toMatchObject({
    status,
    premium,
    plan: 'lifetime',
    expiresAtMs: null,
  });
});

describe('a Google Play receipt is invalid', () => {
  it('for another app', async () => {
    const purchase = backend.google.buySubscription('monthly');
    purchase.packageName = 'org.example.other';

    expect(await backend.verifyReceipt(purchase.receipt)).toMatchObject(INVALID_RECEIPT);
  });

  it('for another subscription of this app', async () => {
    const { receipt } = backend.google.buySubscription('monthly', {}, { productId: 'newsletter' });

    expect(await backend.verifyReceipt(receipt)).toMatchObject(INVALID_RECEIPT);
  });

  it('for another one-time product of this app', async () => {
    const { receipt } = backend.google.buyLifetime({ productId: 'tip_jar' });

    expect(await backend.verifyReceipt(receipt)).toMatchObject(INVALID_RECEIPT);
  });

  it.each([{ token: 'unknown' }, { productId: 'tip_jar' }, { productId: PRODUCT_IDS.lifetime }])(
    'for a subscription that is sent with %j',
    async (fields) => {
      const { receipt } = backend.google.buySubscription('monthly');

      expect(await backend.verifyReceipt({ ...receipt, ...fields })).toMatchObject(INVALID_RECEIPT);
    },
  );

  it('when its token has path segments that lead to a valid one', async () => {
    const { receipt } = backend.google.buySubscription('monthly');
    const token = `other/../${receipt.token}`;

    expect(await backend.verifyReceipt({ ...receipt, token })).toMatchObject(INVALID_RECEIPT);
  });
});

describe('Google Play counts as unavailable', () => {
  it.each<[string, Fault]>([
    ['429', createGoogleError(429, 'rateLimitExceeded')],
    ['500', createGoogleError(500, 'backendError')],
    ['401', createGoogleError(401, 'permissionDenied')],
    ['403', createGoogleError(403, 'quotaExceeded')],
    ['an empty object', { status: 200, body: {} }],
    ['HTML', { status: 200, body: Buffer.from('<html>') }],
    ['a reset', 'reset'],
  ])('when it answers with %s', async (_name, fault) => {
    injectFault(backend.google.apiServer, fault);

    for (const { receipt } of [
      backend.google.buySubscription('monthly'),
      backend.google.buyLifetime(),
    ]) {
      expect(await backend.verifyReceipt(receipt)).toMatchObject(STORE_UNAVAILABLE);
    }
  });

  it.each(['apiServer', 'tokenServer'] as const)(
    'when its %s does not answer',
    async (serverName) => {
      const replica = await backend.startReplica({ timeoutMs: 200 });
      injectFault(backend.google[serverName], 'silent');

      expect(await replica.verifyReceipt(backend.google.buyLifetime().receipt)).toMatchObject(
        STORE_UNAVAILABLE,
      );
    },
  );

  it('when it rejects the service account key', async () => {
    const replica = await backend.startReplica();
    injectFault(backend.google.tokenServer, { status: 400, body: { error: 'invalid_grant' } });

    expect(await replica.verifyReceipt(backend.google.buyLifetime().receipt)).toMatchObject(
      STORE_UNAVAILABLE,
    );
  });

  it('when it reports an unknown state', async () => {
    const { receipt } = backend.google.buySubscription('monthly', {
      subscriptionState: 'SUBSCRIPTION_STATE_UNSPECIFIED',
    });

    expect(await backend.verifyReceipt(receipt)).toMatchObject(STORE_UNAVAILABLE);
  });

  it('when it reports an active subscription without an expiry', async () => {
    const { receipt } = backend.google.buySubscription('monthly', {}, { expiryTime: undefined });

    expect(await backend.verifyReceipt(receipt)).toMatchObject(STORE_UNAVAILABLE);
  });
});
