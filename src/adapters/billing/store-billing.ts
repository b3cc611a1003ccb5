import type { Purchase } from 'expo-iap';
import { BUNDLE_ID, PRODUCT_IDS } from '../../config/app-identity';
import type {
  Billing,
  Entitlement,
  EntitlementCache,
  PaidPlan,
  Product,
  PurchaseOutcome,
} from '../../ports/billing';
import type { Unsubscribe } from '../../ports/subscription';
import { EntitlementSync, type SyncDependencies } from './entitlement-sync';
import { requestPayment, type PaymentResult } from './request-payment';
import { connectToStore } from './store-api';
import { fetchOffers } from './store-offers';

const FIRST_RETRY_DELAY_MS = 5000;
const MAX_RETRY_DELAY_MS = 5 * 60_000;
/** About four hours. Each launch, return to the app and store event starts the count again. */
export const MAX_RETRY_COUNT = 50;

export interface StoreBillingDependencies extends SyncDependencies {
  /** Calls `listener` when the app returns to the foreground. */
  subscribeToResume(listener: () => void): Unsubscribe;
}

interface Connection {
  cache: EntitlementCache;
  sync: EntitlementSync;
}

export class StoreBilling implements Billing {
  private connection: Connection | null = null;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly dependencies: StoreBillingDependencies) {}

  connect(cache: EntitlementCache): Unsubscribe {
    const sync = new EntitlementSync(this.dependencies, cache);
    this.connection = { cache, sync };
    // The listener comes first, because iOS replays unfinished transactions on connection.
    const purchaseSubscription = this.dependencies.api.purchaseUpdatedListener((purchase) => {
      sync.addDeliveredPurchase(purchase);
      void this.settleWithRetries();
    });
    // Google Play sends no event for a payment that completed while the app was suspended.
    const unsubscribeFromResume = this.dependencies.subscribeToResume(
      () => void this.settleWithRetries(),
    );
    void this.settleWithRetries();

    return () => {
      this.connection = null;
      clearTimeout(this.retryTimer);
      purchaseSubscription.remove();
      unsubscribeFromResume();
    };
  }

  async getProducts(): Promise<Product[]> {
    const offers = await fetchOffers(this.dependencies.api);
    return offers.map(({ offerToken, ...product }) => product);
  }

  async purchase(plan: PaidPlan): Promise<PurchaseOutcome> {
    const { api, verifyReceipt } = this.dependencies;
    // Without a backend a payment could never be verified, so none is taken.
    if (verifyReceipt === null) return 'failed';
    // The stores would sell a second plan to someone whose first is not verified yet.
    const entitlement = await this.getEntitlement().catch(() => null);
    if (entitlement?.premium) return 'restored';
    if (!entitlement && (await this.getConnection().sync.hasOwnedPurchase()))
      return 'already-owned';

    const offers = await fetchOffers(api).catch(() => []);
    const offer = offers.find((candidate) => candidate.plan === plan);
    if (!offer) return 'failed';

    const outcome = await this.confirmPayment(await requestPayment(api, offer));
    // Also after an error: the store may have charged before its connection failed.
    void this.settleWithRetries();
    return outcome;
  }

  async restore(): Promise<Entitlement> {
    const { api } = this.dependencies;
    await connectToStore(api);
    // On iOS this asks for a sign-in. If that fails, the phone may still list the purchase.
    const [refresh] = await Promise.allSettled([api.restorePurchases()]);
    const latestPurchase = await this.findLatestPurchase();
    if (latestPurchase) this.getConnection().sync.addDeliveredPurchase(latestPurchase);
    const entitlement = await this.getEntitlement();
    if (!entitlement.premium && refresh.status === 'rejected') throw refresh.reason;
    return entitlement;
  }

  async getEntitlement(): Promise<Entitlement> {
    return this.getConnection().sync.checkEntitlement();
  }

  async openSubscriptionManagement(): Promise<void> {
    const { api } = this.dependencies;
    const plan = this.getConnection().cache.read()?.plan;
    await connectToStore(api);
    await api.deepLinkToSubscriptions({
      packageNameAndroid: BUNDLE_ID,
      skuAndroid: plan === 'monthly' || plan === 'yearly' ? PRODUCT_IDS[plan] : null,
    });
  }

  private getConnection(): Connection {
    if (!this.connection) throw new Error('Billing.connect has not been called');
    return this.connection;
  }

  /** The default list omits an iOS subscription in grace, and an Android one that is on hold. */
  private async findLatestPurchase(): Promise<Purchase | undefined> {
    const purchases = await this.dependencies.api.getAvailablePurchases({
      onlyIncludeActiveItemsIOS: false,
      includeSuspendedAndroid: true,
    });
    return purchases.sort((first, second) => second.transactionDate - first.transactionDate)[0];
  }

  private async confirmPayment(result: PaymentResult): Promise<PurchaseOutcome> {
    if ('outcome' in result) {
      if (result.outcome !== 'already-owned') return result.outcome;
      const entitlement = await this.getEntitlement().catch(() => null);
      return entitlement?.premium ? 'restored' : 'already-owned';
    }
    if (result.purchase.purchaseState === 'pending') return 'pending';

    const { cache, sync } = this.getConnection();
    const previousEntitlement = cache.read();
    sync.addDeliveredPurchase(result.purchase);
    const isSettled = await sync.settleTransactions().catch(() => false);
    const entitlement = cache.read();
    if (entitlement?.premium && entitlement !== previousEntitlement) return 'purchased';
    // iOS can answer with an old, expired transaction. It is finished now, so a retry succeeds.
    return isSettled && result.purchase.purchaseToken ? 'failed' : 'unconfirmed';
  }

  private async settleWithRetries(retryCount = 0): Promise<void> {
    const isSettled = await this.connection?.sync.settleTransactions().catch(() => false);
    clearTimeout(this.retryTimer);
    if (isSettled || !this.connection || retryCount >= MAX_RETRY_COUNT) return;
    this.retryTimer = setTimeout(
      () => void this.settleWithRetries(retryCount + 1),
      Math.min(FIRST_RETRY_DELAY_MS * 2 ** retryCount, MAX_RETRY_DELAY_MS),
    );
  }
}
