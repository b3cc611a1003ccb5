import { reaction } from 'mobx';
import type { Billing, Entitlement, EntitlementCache, PaidPlan } from '../../src/ports/billing';
import type { Clock } from '../../src/ports/clock';
import { DAY_MS } from '../../src/text/time';
import type { DevState } from '../dev-protocol';
import type { DevStore } from './dev-store';

const TRIAL_DAYS = 3;
const PERIOD_DAYS = { monthly: 30, yearly: 365 };
const PRICES: [PaidPlan, string][] = [
  ['monthly', '$2.99'],
  ['yearly', '$14.99'],
  ['lifetime', '$39.99'],
];

/** A sandbox subscription renews until the dev panel refunds it. */
function calculateEntitlement(purchase: DevState['purchase'], nowMs: number): Entitlement {
  const defaults = {
    expiresAt: null,
    inTrial: false,
    lastCheckedAt: new Date(nowMs),
    purchaseToken: null,
  };
  if (!purchase || purchase.isPending) return { ...defaults, premium: false, plan: 'none' };
  const { plan } = purchase;
  if (plan === 'lifetime') return { ...defaults, premium: true, plan };

  const paidFromMs = purchase.purchasedAtMs + (purchase.hasTrial ? TRIAL_DAYS * DAY_MS : 0);
  const periodMs = PERIOD_DAYS[plan] * DAY_MS;
  const paidPeriodCount = Math.max(0, Math.floor((nowMs - paidFromMs) / periodMs) + 1);
  return {
    ...defaults,
    premium: true,
    plan,
    inTrial: nowMs < paidFromMs,
    expiresAt: new Date(paidFromMs + paidPeriodCount * periodMs),
  };
}

export function createSandboxBilling(dev: DevStore, clock: Clock): Billing {
  let cache: EntitlementCache | undefined;

  function isStoreUnreachable(): boolean {
    return dev.state.storeAnswer === 'unreachable' || dev.state.connection === 'offline';
  }

  function requireStore(): void {
    if (isStoreUnreachable()) throw new Error('The sandbox store is unreachable');
  }

  async function getEntitlement(): Promise<Entitlement> {
    requireStore();
    return calculateEntitlement(dev.state.purchase, clock.now());
  }

  return {
    getEntitlement,
    restore: getEntitlement,

    connect(entitlementCache) {
      cache = entitlementCache;
      return reaction(
        () => dev.state.purchase?.isPending,
        (isPending, wasPending) => {
          if (wasPending && isPending === false)
            void entitlementCache.save(calculateEntitlement(dev.state.purchase, clock.now()));
        },
      );
    },

    async getProducts() {
      requireStore();
      return PRICES.map(([plan, displayPrice]) => ({
        plan,
        displayPrice,
        trialDays: plan === 'yearly' && !dev.state.hasSubscribedBefore ? TRIAL_DAYS : null,
      }));
    },

    async purchase(plan) {
      if (isStoreUnreachable()) return 'failed';
      const { storeAnswer, hasSubscribedBefore, purchase } = dev.state;
      if (purchase && storeAnswer === 'unconfirmed') return 'already-owned';
      if (purchase && !purchase.isPending) {
        await cache?.save(await getEntitlement());
        return 'restored';
      }
      if (storeAnswer === 'refused' || storeAnswer === 'cancelled') return storeAnswer;

      // The dev panel approves both a pending and an unconfirmed purchase.
      const isPending = storeAnswer === 'pending' || storeAnswer === 'unconfirmed';
      await dev.update({
        purchase: {
          plan,
          isPending,
          purchasedAtMs: clock.now(),
          hasTrial: plan === 'yearly' && !hasSubscribedBefore,
        },
        hasSubscribedBefore: hasSubscribedBefore || plan !== 'lifetime',
      });
      if (isPending) return storeAnswer;
      await cache?.save(await getEntitlement());
      return 'purchased';
    },

    async openSubscriptionManagement() {
      dev.setPanelOpen(true);
    },
  };
}
