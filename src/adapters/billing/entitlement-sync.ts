import type { Purchase } from 'expo-iap';
import { PRODUCT_IDS } from '../../config/app-identity';
import type { Entitlement, EntitlementCache } from '../../ports/billing';
import type { PurchaseState, StoreName } from '../../wire/billing';
import { chooseEntitlement } from './choose-entitlement';
import { connectToStore, type StoreApi } from './store-api';
import type { VerifyReceipt } from './verify-receipt';

export interface SyncDependencies {
  api: StoreApi;
  store: StoreName;
  /** Null in a build without a backend. */
  verifyReceipt: VerifyReceipt | null;
}

type PaidPurchase = Purchase & { purchaseToken: string };

interface StorePurchases {
  owned: PaidPurchase[];
  unfinished: PaidPurchase[];
}

function isPaidPurchase(purchase: Purchase): purchase is PaidPurchase {
  return (
    // The backend decides about the state `unknown`.
    purchase.purchaseState !== 'pending' &&
    Boolean(purchase.purchaseToken) &&
    Object.values<string>(PRODUCT_IDS).includes(purchase.productId)
  );
}

function isAcknowledged(purchase: Purchase): boolean {
  return 'isAcknowledgedAndroid' in purchase && purchase.isAcknowledgedAndroid === true;
}

function convertToEntitlement(state: PurchaseState, purchaseToken: string): Entitlement {
  return {
    premium: state.premium,
    plan: state.plan,
    expiresAt: state.expiresAtMs === null ? null : new Date(state.expiresAtMs),
    inTrial: state.inTrial,
    lastCheckedAt: new Date(),
    purchaseToken,
  };
}

/**
 * Keeps the cached entitlement in step with the store: list, verify, save, then finish. The store
 * keeps a transaction until it is finished, so a pass that dies at any step can be repeated.
 */
export class EntitlementSync {
  /** Purchases from events, by transaction ID. The store's list can lag behind them, or fail. */
  private readonly deliveredPurchases = new Map<string, PaidPurchase>();
  private queueTail: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly dependencies: SyncDependencies,
    private readonly cache: EntitlementCache,
  ) {}

  addDeliveredPurchase(purchase: Purchase): void {
    if (isPaidPurchase(purchase)) this.deliveredPurchases.set(purchase.id, purchase);
  }

  /** Checks every known purchase. Rejects when the evidence does not settle the entitlement. */
  checkEntitlement(): Promise<Entitlement> {
    return this.enqueueTask(async () => {
      const { entitlement } = await this.runPass(await this.listPurchases());
      if (!entitlement) throw new Error('The store or the backend gave no definite answer');
      return entitlement;
    });
  }

  /**
   * Contacts the backend only for a transaction that is unfinished, or owned while the cache is
   * not premium. Resolves with false when another attempt is needed.
   */
  settleTransactions(): Promise<boolean> {
    return this.enqueueTask(async () => {
      const listed = await this.listPurchases();
      const isCacheBehind = Boolean(listed?.owned.length) && !this.cache.read()?.premium;
      if (this.listUnfinished(listed).length === 0 && !isCacheBehind) return listed !== null;
      return (await this.runPass(listed)).isSettled;
    });
  }

  /** Whether the phone's store reports a paid purchase, verified or not. */
  async hasOwnedPurchase(): Promise<boolean> {
    return Boolean((await this.listPurchases())?.owned.length);
  }

  /** Serializes passes, so that a slow answer cannot overwrite a later one. */
  private enqueueTask<Value>(task: () => Promise<Value>): Promise<Value> {
    const result = this.queueTail.then(task);
    this.queueTail = result.catch(() => undefined);
    return result;
  }

  private async runPass(
    listed: StorePurchases | null,
  ): Promise<{ entitlement: Entitlement | null; isSettled: boolean }> {
    const cached = this.cache.read();
    const unfinished = this.listUnfinished(listed);
    const productIdsByToken = new Map<string, string>();
    if (cached?.premium && cached.plan !== 'none' && cached.purchaseToken !== null) {
      productIdsByToken.set(cached.purchaseToken, PRODUCT_IDS[cached.plan]);
    }
    for (const purchase of [...(listed?.owned ?? []), ...unfinished]) {
      productIdsByToken.set(purchase.purchaseToken, purchase.productId);
    }

    const answers = await Promise.all(
      [...productIdsByToken].map(([token, productId]) => this.verifyToken(token, productId)),
    );
    const verified = answers.filter((answer) => answer !== null);
    const isComplete = listed !== null && verified.length === answers.length;
    const entitlement = chooseEntitlement({ cached, verified, isComplete });
    if (entitlement) await this.cache.save(entitlement);

    const finishResults = await Promise.allSettled(
      unfinished.map(async (purchase) => {
        const answer = verified.find(
          ({ purchaseToken }) => purchaseToken === purchase.purchaseToken,
        );
        if (answer) await this.finishPurchase(purchase, answer);
      }),
    );
    const isFinished = finishResults.every(({ status }) => status === 'fulfilled');
    return { entitlement, isSettled: isComplete && isFinished };
  }

  /** Resolves with null when the store fails. */
  private async listPurchases(): Promise<StorePurchases | null> {
    const { api, store } = this.dependencies;
    try {
      await connectToStore(api);
      const owned = await api.getAvailablePurchases();
      const unfinished: Purchase[] =
        store === 'apple'
          ? await api.getPendingTransactionsIOS()
          : owned.filter((purchase) => !isAcknowledged(purchase));
      return { owned: owned.filter(isPaidPurchase), unfinished: unfinished.filter(isPaidPurchase) };
    } catch {
      return null;
    }
  }

  private listUnfinished(listed: StorePurchases | null): PaidPurchase[] {
    const undelivered = listed?.unfinished.filter(({ id }) => !this.deliveredPurchases.has(id));
    return [...this.deliveredPurchases.values(), ...(undelivered ?? [])];
  }

  /** Resolves with null unless the backend's answer is definite. */
  private async verifyToken(token: string, productId: string): Promise<Entitlement | null> {
    const { store, verifyReceipt } = this.dependencies;
    const state = await verifyReceipt?.({ store, productId, token }).catch(() => null);
    return state && state.status !== 'pending' ? convertToEntitlement(state, token) : null;
  }

  private async finishPurchase(purchase: PaidPurchase, answer: Entitlement): Promise<void> {
    const { api, store } = this.dependencies;
    // If finishing fails, the store's list supplies the purchase to the next pass.
    this.deliveredPurchases.delete(purchase.id);
    // Google refunds what is never acknowledged, which is right for a purchase that gave nothing.
    if (store === 'google' && (!answer.premium || isAcknowledged(purchase))) return;
    await api.finishTransaction({ purchase, isConsumable: false });
  }
}
