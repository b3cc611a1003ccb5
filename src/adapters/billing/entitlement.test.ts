import { beforeEach, describe, expect, test, vi } from 'vitest';
import { BillingPhone } from '../../../test/support/billing-phone';
import type { FakeTransaction } from '../../../test/support/fake-phone-store';
import { BUNDLE_ID, PRODUCT_IDS } from '../../config/app-identity';
import type { PaidPlan } from '../../ports/billing';
import { DAY_MS } from '../../text/time';
import { STORE_NAMES } from '../../wire/billing';

const EXPIRED = { premium: false, status: 'expired', expiresAtMs: 1 } as const;

describe.each(STORE_NAMES)('the entitlement from %s', (storeName) => {
  let phone: BillingPhone;

  beforeEach(async () => {
    vi.useFakeTimers();
    phone = new BillingPhone(storeName);
    await phone.launchApp();
    return () => void vi.useRealTimers();
  });

  async function buyAndRelaunch(plan: PaidPlan): Promise<FakeTransaction> {
    await phone.buyPlan(plan);
    await phone.launchApp();
    return phone.store.transactions[0]!;
  }

  async function deliverTransaction({ purchase }: FakeTransaction): Promise<void> {
    phone.store.emitPurchase(purchase);
    await vi.advanceTimersByTimeAsync(0);
  }

  test('a user who never bought causes no backend request', async () => {
    phone.store.handlePayment = () => 'user-cancelled';

    await phone.billing.getProducts();
    await phone.buyPlan('monthly');
    await phone.billing.restore();
    await phone.resumeApp();
    await vi.advanceTimersByTimeAsync(DAY_MS);

    expect(phone.steps).not.toContain('verifyReceipt');
  });

  test('a launch with a finished, cached purchase causes no backend request', async () => {
    await buyAndRelaunch('monthly');

    expect(phone.steps).not.toContain('verifyReceipt');
  });

  test('a product that is not a plan is ignored', async () => {
    const transaction = phone.store.addTransaction('lifetime');
    transaction.purchase.productId = 'tip_jar';

    await deliverTransaction(transaction);

    expect(phone.steps).not.toContain('verifyReceipt');
  });

  test('a reinstall regains premium at launch', async () => {
    await phone.buyPlan('lifetime');
    phone.savedEntitlement = null;

    await phone.launchApp();

    expect(phone.savedEntitlement).toMatchObject({ premium: true, plan: 'lifetime' });
  });

  test('a pending payment that completes in the background is granted on return', async () => {
    const { purchase, state } = phone.store.addTransaction('lifetime', {
      premium: false,
      status: 'pending',
    });
    await phone.launchApp();
    purchase.purchaseState = 'purchased';
    Object.assign(state, { premium: true, status: 'active' });

    await phone.resumeApp();

    expect(phone.savedEntitlement).toMatchObject({ premium: true });
  });

  test('a renewal moves the expiry', async () => {
    await buyAndRelaunch('monthly');
    const expiresAtMs = Date.now() + 60 * DAY_MS;

    await deliverTransaction(phone.store.addTransaction('monthly', { expiresAtMs }));

    expect(phone.savedEntitlement).toMatchObject({ expiresAt: new Date(expiresAtMs) });
  });

  test('a subscription does not replace lifetime', async () => {
    await buyAndRelaunch('lifetime');

    await deliverTransaction(phone.store.addTransaction('monthly'));

    expect(phone.savedEntitlement).toMatchObject({ plan: 'lifetime' });
  });

  test.each([true, false])(
    'an expired transaction does not replace a live one (listed: %s)',
    async (isListed) => {
      (await buyAndRelaunch('yearly')).isListed = isListed;

      await deliverTransaction(phone.store.addTransaction('monthly', EXPIRED));

      expect(phone.savedEntitlement).toMatchObject({ premium: true, plan: 'yearly' });
    },
  );

  test.each([
    ['an expired', EXPIRED],
    ['a shorter', {}],
  ])(
    '%s transaction does not replace a live one that the backend cannot check',
    async (_name, stateFields) => {
      await buyAndRelaunch('lifetime');
      const other = phone.store.addTransaction('monthly', stateFields);
      vi.spyOn(phone.store, 'getBackendAnswer').mockImplementation(({ token }) => {
        if (token !== other.purchase.purchaseToken) throw new Error('HTTP 503');
        return other.state;
      });

      await deliverTransaction(other);

      expect(phone.savedEntitlement).toMatchObject({ premium: true, plan: 'lifetime' });
    },
  );

  test('an expired transaction is finished only on iOS, which would replay it', async () => {
    const transaction = phone.store.addTransaction('monthly', EXPIRED);

    await deliverTransaction(transaction);

    expect(transaction.isFinished).toBe(storeName === 'apple');
  });

  test('an empty store list does not end premium', async () => {
    (await buyAndRelaunch('lifetime')).isListed = false;

    expect(await phone.billing.getEntitlement()).toMatchObject({ premium: true });
  });

  test.each(['initConnection', 'getAvailablePurchases', 'verifyReceipt'] as const)(
    'a failure of %s does not end premium',
    async (step) => {
      const transaction = await buyAndRelaunch('monthly');
      Object.assign(transaction.state, { premium: false, status: 'replaced' });
      phone.store.addTransaction('yearly');
      phone.failingSteps.add(step);

      await expect(phone.billing.getEntitlement()).rejects.toThrow('no definite answer');
      expect(phone.savedEntitlement).toMatchObject({ premium: true });
    },
  );

  test.each(['expired', 'refunded', 'suspended'] as const)(
    'the backend status %s ends premium',
    async (status) => {
      const transaction = await buyAndRelaunch('monthly');
      transaction.isListed = false;
      Object.assign(transaction.state, { premium: false, status });

      await phone.billing.getEntitlement();

      expect(phone.savedEntitlement).toMatchObject({ premium: false, plan: 'monthly' });
    },
  );

  test('a slow "expired" does not overwrite a purchase that arrived meanwhile', async () => {
    const expired = phone.store.addTransaction('monthly', EXPIRED);
    const slowAnswer = new Promise((resolve) => setTimeout(resolve, 1000, expired.state));
    vi.spyOn(phone.store, 'getBackendAnswer').mockReturnValueOnce(slowAnswer as never);

    await deliverTransaction(expired);
    await deliverTransaction(phone.store.addTransaction('yearly'));
    await vi.advanceTimersByTimeAsync(1000);

    expect(phone.savedEntitlement).toMatchObject({ premium: true, plan: 'yearly' });
  });

  test('Restore finds a subscription that the default list omits', async () => {
    phone.store.addTransaction('monthly', EXPIRED).isFinished = true;
    const state =
      storeName === 'apple'
        ? ({ premium: true, status: 'grace' } as const)
        : ({ premium: false, status: 'suspended' } as const);
    Object.assign(phone.store.addTransaction('yearly', state), {
      isListed: false,
      isFinished: true,
    });

    expect(await phone.billing.restore()).toMatchObject({ premium: state.premium, plan: 'yearly' });
  });

  test('Restore finds a listed purchase although the sign-in fails', async () => {
    phone.store.addTransaction('lifetime').isFinished = true;
    phone.failingSteps.add('restorePurchases');

    expect(await phone.billing.restore()).toMatchObject({ premium: true });
  });

  test('Restore rejects when the sign-in fails and nothing is listed', async () => {
    phone.failingSteps.add('restorePurchases');

    await expect(phone.billing.restore()).rejects.toThrow('restorePurchases failed');
  });

  test('Manage opens the store page of the current plan', async () => {
    await buyAndRelaunch('yearly');

    await phone.billing.openSubscriptionManagement();

    expect(phone.store.managementRequests).toEqual([
      { packageNameAndroid: BUNDLE_ID, skuAndroid: PRODUCT_IDS.yearly },
    ]);
  });
});
