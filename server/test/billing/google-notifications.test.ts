import { beforeAll, describe, expect, it } from 'vitest';
import {
  ACCEPTED,
  injectFault,
  startBillingBackend,
  STORE_UNAVAILABLE,
  UNAUTHENTICATED,
  type BillingBackend,
} from './billing-backend';
import { createGoogleError, type GooglePurchase } from './fake-google-play';

const SUBSCRIPTION_EVENTS = { renewed: 2, purchased: 4, revoked: 12 };
const PRODUCT_TYPES = { subscription: 1, oneTime: 2 };
const TEST_NOTIFICATION = { testNotification: { version: '1.0' } };

let backend: BillingBackend;

beforeAll(async () => {
  backend = await startBillingBackend();
  return () => backend.close();
});

function sendSubscriptionEvent(
  { receipt }: GooglePurchase<unknown>,
  event: keyof typeof SUBSCRIPTION_EVENTS,
  fields = {},
) {
  const notificationType = SUBSCRIPTION_EVENTS[event];
  return backend.sendGoogleNotification({
    subscriptionNotification: { version: '1.0', notificationType, purchaseToken: receipt.token },
    ...fields,
  });
}

function sendLifetimeEvent({ receipt }: GooglePurchase<unknown>) {
  return backend.sendGoogleNotification({
    oneTimeProductNotification: {
      version: '1.0',
      notificationType: 1,
      purchaseToken: receipt.token,
      sku: receipt.productId,
    },
  });
}

function sendVoidedEvent(
  { receipt }: GooglePurchase<unknown>,
  productType: number,
  orderId: unknown,
) {
  return backend.sendGoogleNotification({
    voidedPurchaseNotification: {
      purchaseToken: receipt.token,
      orderId,
      productType,
      refundType: 1,
    },
  });
}

describe('a Google Play notification', () => {
  it('acknowledges a subscription once, although it is repeated', async () => {
    const purchase = backend.google.buySubscription('monthly');

    expect(await sendSubscriptionEvent(purchase, 'purchased')).toEqual(ACCEPTED);
    expect(await sendSubscriptionEvent(purchase, 'purchased')).toEqual(ACCEPTED);

    expect(purchase.acknowledgeCount).toBe(1);
  });

  it.each([
    ['acknowledges a paid', 0, 1],
    ['does not acknowledge a pending', 2, 0],
  ])('%s lifetime purchase', async (_name, purchaseState, expectedCount) => {
    const purchase = backend.google.buyLifetime({ purchaseState });

    await sendLifetimeEvent(purchase);

    expect(purchase.acknowledgeCount).toBe(expectedCount);
  });

  it('of a renewal lets the purchase be verified during a later outage', async () => {
    const purchase = backend.google.buySubscription('monthly');

    await sendSubscriptionEvent(purchase, 'renewed');
    injectFault(backend.google.apiServer, { status: 500 });

    expect(await backend.verifyReceipt(purchase.receipt)).toMatchObject({ premium: true });
  });

  it('of a renewal does not undo the revocation that arrived before it', async () => {
    const purchase = backend.google.buySubscription('monthly');
    await backend.verifyReceipt(purchase.receipt);
    purchase.resource.subscriptionState = 'SUBSCRIPTION_STATE_EXPIRED';

    await sendSubscriptionEvent(purchase, 'revoked');
    await sendSubscriptionEvent(purchase, 'renewed');
    injectFault(backend.google.apiServer, { status: 500 });

    expect(await backend.verifyReceipt(purchase.receipt)).toMatchObject(STORE_UNAVAILABLE);
  });

  it('of a plan change retires the previous token', async () => {
    const { receipt } = backend.google.buySubscription('monthly');
    const next = backend.google.buySubscription('yearly', { linkedPurchaseToken: receipt.token });

    await sendSubscriptionEvent(next, 'purchased');

    expect(await backend.verifyReceipt(receipt)).toMatchObject({ status: 'replaced' });
  });

  it('gets 503 during an API outage, so that Pub/Sub sends it again', async () => {
    injectFault(backend.google.apiServer, { status: 500 });

    expect(await sendLifetimeEvent(backend.google.buyLifetime())).toMatchObject(STORE_UNAVAILABLE);
  });

  it('is accepted for a discarded token, so that Pub/Sub stops sending it', async () => {
    injectFault(backend.google.apiServer, createGoogleError(410, 'purchaseTokenNoLongerValid'));

    expect(
      await sendSubscriptionEvent(backend.google.buySubscription('monthly'), 'renewed'),
    ).toEqual(ACCEPTED);
  });

  it('for another app is ignored', async () => {
    const purchase = backend.google.buySubscription('monthly');

    const response = await sendSubscriptionEvent(purchase, 'purchased', {
      packageName: 'org.example.other',
    });

    expect([response, purchase.acknowledgeCount]).toEqual([ACCEPTED, 0]);
  });
});

describe('a voided Google Play order', () => {
  it('ends lifetime, even when the purchase notification arrives later', async () => {
    const purchase = backend.google.buyLifetime();

    await sendVoidedEvent(purchase, PRODUCT_TYPES.oneTime, purchase.resource.orderId);
    await sendLifetimeEvent(purchase);

    expect(await backend.verifyReceipt(purchase.receipt)).toMatchObject({
      premium: false,
      status: 'refunded',
    });
  });

  it('ends the subscription period that it paid for', async () => {
    const purchase = backend.google.buySubscription('monthly');

    await sendVoidedEvent(
      purchase,
      PRODUCT_TYPES.subscription,
      purchase.lineItem.latestSuccessfulOrderId,
    );

    expect(await backend.verifyReceipt(purchase.receipt)).toMatchObject({
      premium: false,
      status: 'refunded',
    });
  });

  it('does not end a later period of the subscription', async () => {
    const purchase = backend.google.buySubscription('monthly');
    await sendVoidedEvent(
      purchase,
      PRODUCT_TYPES.subscription,
      purchase.lineItem.latestSuccessfulOrderId,
    );

    purchase.lineItem.latestSuccessfulOrderId += '..0';

    expect(await backend.verifyReceipt(purchase.receipt)).toMatchObject({ premium: true });
  });
});

describe('a Pub/Sub push', () => {
  it('with the token of the push account is accepted', async () => {
    expect(await backend.sendGoogleNotification(TEST_NOTIFICATION)).toEqual(ACCEPTED);
  });

  it('without a token is rejected', async () => {
    expect(await backend.sendGoogleNotification(TEST_NOTIFICATION, null)).toMatchObject(
      UNAUTHENTICATED,
    );
  });

  it.each([
    { email: 'other@accounts.example' },
    { email_verified: false },
    { aud: 'https://other.example' },
    { iss: 'https://other.example' },
    { iat: 1000, exp: 4600 },
  ])('with the claims %j is rejected', async (claims) => {
    const idToken = backend.google.createIdToken(claims);

    expect(await backend.sendGoogleNotification(TEST_NOTIFICATION, idToken)).toMatchObject(
      UNAUTHENTICATED,
    );
  });

  it('with a token that Google did not sign is rejected', async () => {
    const idToken = backend.google.createIdToken({}, backend.google.serviceAccount.private_key);

    expect(await backend.sendGoogleNotification(TEST_NOTIFICATION, idToken)).toMatchObject(
      UNAUTHENTICATED,
    );
  });

  it('gets 503 while the signing keys are unavailable', async () => {
    const replica = await backend.startReplica({ timeoutMs: 100 });
    injectFault(backend.google.keyServer, 'silent');

    expect(await replica.sendGoogleNotification(TEST_NOTIFICATION)).toMatchObject(
      STORE_UNAVAILABLE,
    );
  });

  it('with malformed data gets 400', async () => {
    const response = await backend.sendGoogleNotification({ subscriptionNotification: 7 });

    expect(response).toMatchObject({ httpStatus: 400, code: 'invalid-request' });
  });
});
