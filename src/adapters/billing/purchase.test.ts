// The package's index cannot load in Node, because it imports React Native.
import { ErrorCode } from 'expo-iap/build/types';
import { beforeEach, describe, expect, test, vi } from 'vitest';
import { BillingPhone, type StepName } from '../../../test/support/billing-phone';
import { RESULT_CHANNELS } from '../../../test/support/fake-phone-store';
import { PRODUCT_IDS } from '../../config/app-identity';
import { DAY_MS, MINUTE_MS } from '../../text/time';
import { PAID_PLANS, STORE_NAMES } from '../../wire/billing';
import { PURCHASE_EVENT_TIMEOUT_MS } from './request-payment';
import { StoreBilling } from './store-billing';

const ERROR_OUTCOMES: Partial<Record<ErrorCode, string>> = {
  [ErrorCode.UserCancelled]: 'cancelled',
  [ErrorCode.DeferredPayment]: 'pending',
  [ErrorCode.Pending]: 'pending',
  [ErrorCode.AlreadyOwned]: 'already-owned',
  [ErrorCode.DuplicatePurchase]: 'already-owned',
  [ErrorCode.BillingUnavailable]: 'refused',
  [ErrorCode.IapNotAvailable]: 'refused',
  [ErrorCode.PurchaseError]: 'refused',
  [ErrorCode.UserError]: 'refused',
};
const SETTLEMENT_STEPS: StepName[] = ['verifyReceipt', 'saveEntitlement', 'finishTransaction'];

describe.each(STORE_NAMES)('buying from %s', (storeName) => {
  let phone: BillingPhone;

  beforeEach(async () => {
    vi.useFakeTimers();
    phone = new BillingPhone(storeName);
    await phone.launchApp();
    return () => void vi.useRealTimers();
  });

  test.each(RESULT_CHANNELS)(
    'a payment reported by %s is verified, saved, then finished',
    async (channel) => {
      phone.store.resultChannel = channel;

      expect(await phone.buyPlan('monthly')).toBe('purchased');

      const laterSteps = phone.steps.slice(phone.steps.indexOf('requestPurchase'));
      expect(laterSteps.filter((step) => SETTLEMENT_STEPS.includes(step))).toEqual(
        SETTLEMENT_STEPS,
      );
      expect(phone.savedEntitlement).toMatchObject({ premium: true, plan: 'monthly' });
    },
  );

  test.each(
    Object.values(ErrorCode).map((code) => [code, ERROR_OUTCOMES[code] ?? 'failed'] as const),
  )('the error %s is %s, and grants nothing', async (code, expectedOutcome) => {
    phone.store.handlePayment = () => code;

    for (const channel of RESULT_CHANNELS) {
      phone.store.resultChannel = channel;
      expect(await phone.buyPlan('monthly'), channel).toBe(expectedOutcome);
    }

    expect(phone.savedEntitlement).toMatchObject({ premium: false });
  });

  test('a request that reports no result fails after the timeout', async () => {
    phone.store.resultChannel = 'none';
    phone.store.handlePayment = () => 'unknown';

    expect(await phone.buyPlan('monthly', PURCHASE_EVENT_TIMEOUT_MS)).toBe('failed');
  });

  test('a charge that the store reports as an error still grants premium', async () => {
    phone.store.handlePayment = (plan) => {
      phone.store.addTransaction(plan);
      return 'network-error';
    };

    await phone.buyPlan('monthly');

    expect(phone.savedEntitlement).toMatchObject({ premium: true });
  });

  test('a pending purchase is neither granted nor finished', async () => {
    phone.store.handlePayment = (plan) =>
      phone.store.addTransaction(plan, { premium: false, status: 'pending' }).purchase;

    expect(await phone.buyPlan('lifetime')).toBe('pending');

    expect(phone.savedEntitlement).toMatchObject({ premium: false });
    expect(phone.steps).not.toContain('finishTransaction');
  });

  test.each([
    ['active', true, 'purchased'],
    ['pending', false, 'unconfirmed'],
  ] as const)(
    'the state unknown follows the backend status %s',
    async (status, premium, expectedOutcome) => {
      phone.store.handlePayment = (plan) =>
        Object.assign(phone.store.addTransaction(plan, { premium, status }).purchase, {
          purchaseState: 'unknown',
        });

      expect(await phone.buyPlan('monthly')).toBe(expectedOutcome);
      expect(phone.store.transactions).toMatchObject([{ isFinished: premium }]);
    },
  );

  test('a purchase without a token stays unfinished', async () => {
    phone.store.handlePayment = (plan) =>
      Object.assign(phone.store.addTransaction(plan).purchase, { purchaseToken: null });

    expect(await phone.buyPlan('monthly')).toBe('unconfirmed');
    expect(phone.steps).not.toContain('finishTransaction');
  });

  test('an expired transaction as the result is a failure', async () => {
    phone.store.handlePayment = (plan) =>
      phone.store.addTransaction(plan, { premium: false, status: 'expired' }).purchase;

    expect(await phone.buyPlan('monthly')).toBe('failed');
  });

  test('a payment is granted although the store cannot list purchases', async () => {
    phone.failingSteps.add('getAvailablePurchases');

    expect(await phone.buyPlan('monthly')).toBe('purchased');
  });

  test.each(['initConnection', 'fetchProducts', 'requestPurchase'] as const)(
    'a rejection of %s is a failure',
    async (step) => {
      phone.failingSteps.add(step);

      expect(await phone.buyPlan('monthly')).toBe('failed');
    },
  );

  test.each([
    ['verifyReceipt', 'unconfirmed'],
    ['saveEntitlement', 'unconfirmed'],
    ['finishTransaction', 'purchased'],
  ] as const)(
    'when %s fails, the payment is %s and stays unfinished',
    async (step, expectedOutcome) => {
      phone.failingSteps.add(step);

      expect(await phone.buyPlan('monthly')).toBe(expectedOutcome);
      expect(phone.store.transactions).toMatchObject([{ isFinished: false }]);
    },
  );

  describe.each(SETTLEMENT_STEPS)('after an outage of %s', (step) => {
    test.each<[string, () => Promise<unknown>]>([
      ['the retry timer', () => vi.advanceTimersByTimeAsync(5 * MINUTE_MS)],
      ['a return to the app', () => phone.resumeApp()],
      ['the next launch', () => phone.launchApp()],
    ])('%s completes the purchase', async (_name, triggerRetry) => {
      phone.failingSteps.add(step);
      await phone.buyPlan('yearly', 30 * MINUTE_MS);
      phone.failingSteps.clear();

      await triggerRetry();

      expect(phone.savedEntitlement).toMatchObject({ premium: true, plan: 'yearly' });
      expect(phone.store.transactions).toMatchObject([{ isFinished: true }]);
    });
  });

  test('retries stop during an endless outage', async () => {
    phone.failingSteps.add('verifyReceipt');

    await phone.buyPlan('monthly', DAY_MS);

    expect(vi.getTimerCount()).toBe(0);
  });

  test.each(PAID_PLANS)('a %s payment survives a kill after any step', async (plan) => {
    await phone.buyPlan(plan);
    const paymentIndex = phone.steps.indexOf('requestPurchase');

    for (let stepCount = 0; stepCount <= phone.steps.length; stepCount++) {
      const killedPhone = new BillingPhone(storeName);
      await killedPhone.launchApp(stepCount);
      await killedPhone.buyPlan(plan);
      expect(killedPhone.steps).toHaveLength(stepCount);

      await killedPhone.launchApp();

      const isCharged = stepCount > paymentIndex;
      const context = `killed before step ${stepCount}, ${phone.steps[stepCount]}`;
      expect(killedPhone.savedEntitlement?.premium ?? false, context).toBe(isCharged);
      expect(killedPhone.store.transactions, context).toMatchObject(
        isCharged ? [{ isFinished: true }] : [],
      );
    }
  });

  test('an owner gets premium restored instead of a second charge', async () => {
    phone.store.addTransaction('monthly').isFinished = true;

    expect(await phone.buyPlan('yearly')).toBe('restored');
    expect(phone.store.purchaseRequests).toEqual([]);
  });

  test('an unconfirmed payment prevents a second charge', async () => {
    phone.failingSteps.add('verifyReceipt');
    await phone.buyPlan('monthly');

    expect(await phone.buyPlan('yearly')).toBe('already-owned');
    expect(phone.store.transactions).toHaveLength(1);
  });

  test('a purchase that the store lists only after already-owned is restored', async () => {
    phone.store.handlePayment = (plan) => {
      phone.store.addTransaction(plan).isFinished = true;
      return 'already-owned';
    };

    expect(await phone.buyPlan('lifetime')).toBe('restored');
  });

  test('a build without a backend takes no payment', async () => {
    const api = phone.store.createApi(async (_name, action) => action());
    const billing = new StoreBilling({
      api,
      store: storeName,
      verifyReceipt: null,
      subscribeToResume: vi.fn(),
    });

    expect(await billing.purchase('monthly')).toBe('failed');
    expect(phone.store.purchaseRequests).toEqual([]);
  });

  test('yearly is requested as a subscription, with the trial offer of Google Play', async () => {
    const sku = PRODUCT_IDS.yearly;
    const subscriptionOffers = [{ sku, offerToken: 'yearly-trial' }];
    const request =
      storeName === 'apple' ? { apple: { sku } } : { google: { skus: [sku], subscriptionOffers } };

    await phone.buyPlan('yearly');

    expect(phone.store.purchaseRequests).toMatchObject([{ type: 'subs', request }]);
  });

  test('lifetime is requested as a one-time product', async () => {
    const sku = PRODUCT_IDS.lifetime;

    await phone.buyPlan('lifetime');

    expect(phone.store.purchaseRequests).toEqual([
      { type: 'in-app', request: { apple: { sku }, google: { skus: [sku] } } },
    ]);
  });
});
