import { beforeAll, describe, expect, it, onTestFinished } from 'vitest';
import { PRODUCT_IDS } from '../../../src/config/app-identity';
import { DAY_MS } from '../../../src/text/time';
import { signPayload, startAppleAuthority, type Certificate } from './apple-authority';
import {
  injectFault,
  INVALID_RECEIPT,
  startBillingBackend,
  STORE_UNAVAILABLE,
  type BillingBackend,
} from './billing-backend';
import { APPLE_STATUS } from './fake-app-store';
import { encodeJwtPart, type Fault } from './local-server';

const PAST_MS = Date.now() - DAY_MS;
const FUTURE_MS = Date.now() + 60 * DAY_MS;

let backend: BillingBackend;

beforeAll(async () => {
  backend = await startBillingBackend();
  return () => backend.close();
});

function replaceSigner(signer: Certificate): void {
  const originalSigner = backend.apple.signer;
  backend.apple.signer = signer;
  onTestFinished(() => void (backend.apple.signer = originalSigner));
}

async function createUntrustedSigner(): Promise<Certificate> {
  const authority = await startAppleAuthority();
  onTestFinished(() => authority.ocspServer.close());
  return authority.issueSigner();
}

describe('an App Store purchase is premium', () => {
  it('when bought', async () => {
    const { receipt } = backend.apple.buyPlan('monthly', { expiresDate: FUTURE_MS });

    expect(await backend.verifyReceipt(receipt)).toEqual({
      httpStatus: 200,
      premium: true,
      status: 'active',
      plan: 'monthly',
      expiresAtMs: FUTURE_MS,
      inTrial: false,
    });
  });

  it('without an expiry for lifetime', async () => {
    const { receipt } = backend.apple.buyPlan('lifetime');

    expect(await backend.verifyReceipt(receipt)).toMatchObject({
      premium: true,
      plan: 'lifetime',
      expiresAtMs: null,
    });
  });

  it('during the trial', async () => {
    const { receipt } = backend.apple.buyPlan('yearly', {
      offerType: 1,
      offerDiscountType: 'FREE_TRIAL',
    });

    expect(await backend.verifyReceipt(receipt)).toMatchObject({ premium: true, inTrial: true });
  });

  it('until the renewed expiry, although the receipt has expired', async () => {
    const purchase = backend.apple.buyPlan('monthly', { expiresDate: PAST_MS });
    Object.assign(purchase.transaction, { transactionId: '2', expiresDate: FUTURE_MS });

    expect(await backend.verifyReceipt(purchase.receipt)).toMatchObject({
      premium: true,
      expiresAtMs: FUTURE_MS,
    });
  });

  it('until the grace period ends', async () => {
    const purchase = backend.apple.buyPlan('monthly', { expiresDate: PAST_MS });
    purchase.status = APPLE_STATUS.grace;
    purchase.renewal.gracePeriodExpiresDate = FUTURE_MS;

    expect(await backend.verifyReceipt(purchase.receipt)).toMatchObject({
      premium: true,
      status: 'grace',
      expiresAtMs: FUTURE_MS,
    });
  });

  it('with the new plan after a plan change', async () => {
    const purchase = backend.apple.buyPlan('monthly');
    purchase.transaction.productId = PRODUCT_IDS.yearly;

    expect(await backend.verifyReceipt(purchase.receipt)).toMatchObject({
      premium: true,
      plan: 'yearly',
    });
  });

  it('with the signed plan, whatever productId the request claims', async () => {
    const receipt = {
      ...backend.apple.buyPlan('monthly').receipt,
      productId: PRODUCT_IDS.lifetime,
    };

    expect(await backend.verifyReceipt(receipt)).toMatchObject({ premium: true, plan: 'monthly' });
  });

  it('in the sandbox, while production answers 401 for an unapproved app', async () => {
    injectFault(backend.apple.productionServer, { status: 401 });
    const { receipt } = backend.apple.buyPlan('monthly', { environment: 'Sandbox' });

    expect(await backend.verifyReceipt(receipt)).toMatchObject({ premium: true });
  });

  it('after the certificate that signed its receipt has expired', async () => {
    const { receipt, transaction } = backend.apple.buyPlan('lifetime');
    const expiredSigner = backend.apple.authority.issueSigner({ daysLeft: -300 });
    const token = signPayload(expiredSigner, {
      ...transaction,
      signedDate: Date.now() - 400 * DAY_MS,
    });

    expect(await backend.verifyReceipt({ ...receipt, token })).toMatchObject({ premium: true });
  });
});

describe('an App Store purchase is not premium', () => {
  it.each([
    ['expired', APPLE_STATUS.expired],
    ['suspended', APPLE_STATUS.billingRetry],
    ['refunded', APPLE_STATUS.revoked],
  ])('when %s, although the receipt looks current', async (status, statusCode) => {
    const purchase = backend.apple.buyPlan('monthly');
    purchase.status = statusCode;

    expect(await backend.verifyReceipt(purchase.receipt)).toMatchObject({ premium: false, status });
  });

  it('when lifetime was refunded', async () => {
    const purchase = backend.apple.buyPlan('lifetime');
    purchase.transaction.revocationDate = PAST_MS;

    expect(await backend.verifyReceipt(purchase.receipt)).toMatchObject({
      premium: false,
      status: 'refunded',
    });
  });
});

describe('an App Store receipt is invalid', () => {
  it.each([
    ['another app', { bundleId: 'org.example.other' }],
    ['another product', { productId: 'tip_jar' }],
    ['the Xcode environment', { environment: 'Xcode' }],
    ['the LocalTesting environment', { environment: 'LocalTesting' }],
    ['a transaction that the store does not know', { transactionId: '1' }],
  ])('for %s', async (_name, fields) => {
    const { receipt } = backend.apple.buyPlan('monthly', fields);

    expect(await backend.verifyReceipt(receipt)).toMatchObject(INVALID_RECEIPT);
  });

  it.each<[string, () => Promise<Certificate>]>([
    ['another authority', createUntrustedSigner],
    [
      'a certificate for another purpose',
      async () => backend.apple.authority.issueSigner({ isForReceipts: false }),
    ],
    [
      'a key other than that of its certificate',
      async () => ({ ...backend.apple.signer, keyPem: backend.apple.apiKeyPem }),
    ],
  ])('when signed by %s', async (_name, createSigner) => {
    const { receipt, transaction } = backend.apple.buyPlan('lifetime');
    const token = signPayload(await createSigner(), transaction);

    expect(await backend.verifyReceipt({ ...receipt, token })).toMatchObject(INVALID_RECEIPT);
  });

  it('without a signature', async () => {
    const { receipt, transaction } = backend.apple.buyPlan('lifetime');
    const header = JSON.parse(Buffer.from(receipt.token.split('.')[0]!, 'base64url').toString());
    const token = `${encodeJwtPart({ ...header, alg: 'none' })}.${encodeJwtPart(transaction)}.`;

    expect(await backend.verifyReceipt({ ...receipt, token })).toMatchObject(INVALID_RECEIPT);
  });

  it('when it is not a JWS', async () => {
    const receipt = { store: 'apple', productId: PRODUCT_IDS.monthly, token: 'text' };

    expect(await backend.verifyReceipt(receipt)).toMatchObject(INVALID_RECEIPT);
  });
});

describe('the App Store counts as unavailable', () => {
  it.each<[string, Fault]>([
    ['429', { status: 429, body: { errorCode: 4290000, errorMessage: 'Rate limit exceeded.' } }],
    [
      '500',
      { status: 500, body: { errorCode: 5000000, errorMessage: 'An unknown error occurred.' } },
    ],
    ['401', { status: 401 }],
    ['a retryable 404', { status: 404, body: { errorCode: 4040006 } }],
    ['no subscriptions', { status: 200, body: { data: [] } }],
    ['HTML', { status: 200, body: Buffer.from('<html>') }],
    ['a reset', 'reset'],
  ])('when it answers with %s', async (_name, fault) => {
    injectFault(backend.apple.productionServer, fault);
    const { receipt } = backend.apple.buyPlan('monthly');

    expect(await backend.verifyReceipt(receipt)).toMatchObject(STORE_UNAVAILABLE);
  });

  it('when it does not answer', async () => {
    const replica = await backend.startReplica({ timeoutMs: 100 });
    injectFault(backend.apple.productionServer, 'silent');
    const { receipt } = backend.apple.buyPlan('monthly');

    expect(await replica.verifyReceipt(receipt)).toMatchObject(STORE_UNAVAILABLE);
  });

  it('when its answer exceeds the size limit', async () => {
    const purchase = backend.apple.buyPlan('monthly');
    purchase.transaction.padding = 'x'.repeat(512 * 1024);

    expect(await backend.verifyReceipt(purchase.receipt)).toMatchObject(STORE_UNAVAILABLE);
  });

  it('when it reports an unknown status', async () => {
    const purchase = backend.apple.buyPlan('monthly');
    purchase.status = 99;

    expect(await backend.verifyReceipt(purchase.receipt)).toMatchObject(STORE_UNAVAILABLE);
  });

  it('when a revoked certificate signed its answer', async () => {
    const { receipt } = backend.apple.buyPlan('monthly');
    replaceSigner(Object.assign(backend.apple.authority.issueSigner(), { isRevoked: true }));

    expect(await backend.verifyReceipt(receipt)).toMatchObject(STORE_UNAVAILABLE);
  });

  it.each<[Fault, number]>([
    [{ status: 500 }, 20_000],
    ['silent', 300],
  ])('when its OCSP responder is %j', async (fault, timeoutMs) => {
    const replica = await backend.startReplica({ timeoutMs });
    injectFault(backend.apple.authority.ocspServer, fault);
    const { receipt } = backend.apple.buyPlan('monthly');

    expect(await replica.verifyReceipt(receipt)).toMatchObject(STORE_UNAVAILABLE);
  });
});
