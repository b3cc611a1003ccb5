import { beforeAll, describe, expect, it, onTestFinished } from 'vitest';
import { BUNDLE_ID } from '../../../src/config/app-identity';
import { DAY_MS } from '../../../src/text/time';
import { signPayload, startAppleAuthority } from './apple-authority';
import {
  ACCEPTED,
  injectFault,
  startBillingBackend,
  STORE_UNAVAILABLE,
  UNAUTHENTICATED,
  type BillingBackend,
} from './billing-backend';
import { APPLE_STATUS } from './fake-app-store';

const PAST_MS = Date.now() - DAY_MS;
const FUTURE_MS = Date.now() + 60 * DAY_MS;

let backend: BillingBackend;

beforeAll(async () => {
  backend = await startBillingBackend();
  return () => backend.close();
});

describe('an App Store notification', () => {
  /** What the server has recorded shows only while it cannot ask the store. */
  function verifyDuringOutage(receipt: unknown) {
    injectFault(backend.apple.productionServer, { status: 500 });
    injectFault(backend.apple.sandboxServer, { status: 500 });
    return backend.verifyReceipt(receipt);
  }

  it.each(['Production', 'Sandbox'])('from %s records a renewal', async (environment) => {
    const purchase = backend.apple.buyPlan('monthly', { environment });
    purchase.transaction.expiresDate = FUTURE_MS;

    await backend.sendAppleNotification(backend.apple.createNotification('DID_RENEW', purchase));

    expect(await verifyDuringOutage(purchase.receipt)).toMatchObject({
      premium: true,
      expiresAtMs: FUTURE_MS,
    });
  });

  it('is accepted again when repeated', async () => {
    const notification = backend.apple.createNotification(
      'SUBSCRIBED',
      backend.apple.buyPlan('monthly'),
    );

    const responses = await Promise.all(
      [notification, notification].map(backend.sendAppleNotification),
    );

    expect(responses).toEqual([ACCEPTED, ACCEPTED]);
  });

  it('of a purchase does not undo the refund that arrived before it', async () => {
    const purchase = backend.apple.buyPlan('lifetime');
    await backend.verifyReceipt(purchase.receipt);
    const lateNotification = backend.apple.createNotification('ONE_TIME_CHARGE', purchase);
    purchase.transaction.revocationDate = PAST_MS;

    await backend.sendAppleNotification(backend.apple.createNotification('REFUND', purchase));
    await backend.sendAppleNotification(lateNotification);

    expect(await verifyDuringOutage(purchase.receipt)).toMatchObject(STORE_UNAVAILABLE);
  });

  it('of an expiry does not undo the resubscription that arrived before it', async () => {
    const purchase = backend.apple.buyPlan('monthly');
    const lateNotification = backend.apple.createNotification('EXPIRED', purchase, {
      status: APPLE_STATUS.expired,
    });

    await backend.sendAppleNotification(backend.apple.createNotification('SUBSCRIBED', purchase));
    await backend.sendAppleNotification(lateNotification);

    expect(await verifyDuringOutage(purchase.receipt)).toMatchObject({ premium: true });
  });

  it('of type TEST is accepted', async () => {
    const notification = backend.apple.createNotification('TEST', null);

    expect(await backend.sendAppleNotification(notification)).toEqual(ACCEPTED);
  });

  it('gets 503 during an API outage, so that Apple sends it again', async () => {
    injectFault(backend.apple.productionServer, { status: 500 });
    const notification = backend.apple.createNotification(
      'DID_RENEW',
      backend.apple.buyPlan('monthly'),
    );

    expect(await backend.sendAppleNotification(notification)).toMatchObject(STORE_UNAVAILABLE);
  });

  it.each([
    { bundleId: 'org.example.other' },
    { appAppleId: 1 },
    { environment: 'Xcode' },
    { signedTransactionInfo: 'text' },
  ])('with %j is rejected', async (fields) => {
    const notification = backend.apple.createNotification(
      'DID_RENEW',
      backend.apple.buyPlan('monthly'),
      fields,
    );

    expect(await backend.sendAppleNotification(notification)).toMatchObject(UNAUTHENTICATED);
  });

  it('signed by another authority is rejected', async () => {
    const authority = await startAppleAuthority();
    onTestFinished(() => authority.ocspServer.close());
    const data = { environment: 'Sandbox', bundleId: BUNDLE_ID };
    const signedPayload = signPayload(authority.issueSigner(), { notificationType: 'TEST', data });

    expect(await backend.sendAppleNotification({ signedPayload })).toMatchObject(UNAUTHENTICATED);
  });
});
