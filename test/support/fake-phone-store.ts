import type { ErrorCode, Purchase } from 'expo-iap';
import type { StoreApi } from '../../src/adapters/billing/store-api';
import { PRODUCT_IDS } from '../../src/config/app-identity';
import type { PaidPlan } from '../../src/ports/billing';
import { DAY_MS } from '../../src/text/time';
import {
  PAID_PLANS,
  type PurchaseState,
  type Receipt,
  type StoreName,
} from '../../src/wire/billing';
import { APPLE_PRODUCTS, GOOGLE_PRODUCTS } from './store-products';

export interface FakeTransaction {
  purchase: Purchase;
  /** What the backend answers for it. */
  state: PurchaseState;
  /** Whether `getAvailablePurchases` includes it by default. */
  isListed: boolean;
  isFinished: boolean;
}

/** The ways in which expo-iap's types allow the result of `requestPurchase` to arrive. */
export const RESULT_CHANNELS = ['listener and promise', 'promise', 'late listener'] as const;

/** A store account behind expo-iap's functions. It outlives the app's process and its data. */
export class FakePhoneStore {
  readonly transactions: FakeTransaction[] = [];
  readonly purchaseRequests: unknown[] = [];
  readonly managementRequests: unknown[] = [];
  products: object[];
  isEligibleForTrial = true;
  resultChannel: (typeof RESULT_CHANNELS)[number] | 'none' = 'listener and promise';
  /** What the payment sheet does. By default the user pays. */
  handlePayment = (plan: PaidPlan): Purchase | `${ErrorCode}` => this.addTransaction(plan).purchase;
  private readonly purchaseListeners = new Set<(purchase: Purchase) => void>();
  private readonly errorListeners = new Set<(error: Error) => void>();

  constructor(readonly name: StoreName) {
    this.products = name === 'apple' ? APPLE_PRODUCTS : GOOGLE_PRODUCTS;
  }

  addTransaction(plan: PaidPlan, stateFields: Partial<PurchaseState> = {}): FakeTransaction {
    const index = this.transactions.length;
    const expiresAtMs = plan === 'lifetime' ? null : Date.now() + 30 * DAY_MS;
    const state: PurchaseState = {
      premium: true,
      status: 'active',
      plan,
      expiresAtMs,
      inTrial: false,
      ...stateFields,
    };
    const isPending = state.status === 'pending';
    const purchase: Purchase = {
      id: String(index),
      transactionId: String(index),
      productId: PRODUCT_IDS[plan],
      purchaseState: isPending ? 'pending' : 'purchased',
      purchaseToken: `token-${index}`,
      store: this.name,
      quantity: 1,
      isAutoRenewing: plan !== 'lifetime',
      transactionDate: index,
    };
    const transaction = {
      purchase,
      state,
      isListed: state.premium || isPending,
      isFinished: false,
    };
    this.transactions.push(transaction);
    return transaction;
  }

  emitPurchase(purchase: Purchase): void {
    [...this.purchaseListeners].forEach((listener) => listener(purchase));
  }

  getBackendAnswer({ token }: Receipt): PurchaseState {
    return this.transactions.find(({ purchase }) => purchase.purchaseToken === token)!.state;
  }

  /** `runStep` wraps each asynchronous call, so that a test can fail it or stop at it. */
  createApi(
    runStep: <Value>(name: keyof StoreApi, action: () => Value) => Promise<Value>,
  ): StoreApi {
    function addListener<Listener>(listeners: Set<Listener>, listener: Listener) {
      listeners.add(listener);
      return { remove: () => void listeners.delete(listener) };
    }

    return {
      purchaseUpdatedListener: (listener) => addListener(this.purchaseListeners, listener),
      purchaseErrorListener: (listener) => addListener(this.errorListeners, listener),
      initConnection: () => runStep('initConnection', () => true),
      restorePurchases: () => runStep('restorePurchases', () => undefined),
      fetchProducts: () => runStep('fetchProducts', () => this.products as []),
      isEligibleForIntroOfferIOS: () =>
        runStep('isEligibleForIntroOfferIOS', () => this.isEligibleForTrial),
      deepLinkToSubscriptions: (options) =>
        runStep('deepLinkToSubscriptions', () => void this.managementRequests.push(options)),
      getAvailablePurchases: (options) =>
        runStep('getAvailablePurchases', () =>
          this.listPurchases(
            ({ isListed, state }) =>
              isListed ||
              (this.name === 'apple'
                ? options?.onlyIncludeActiveItemsIOS === false
                : options?.includeSuspendedAndroid === true && state.status === 'suspended'),
          ),
        ),
      getPendingTransactionsIOS: () =>
        runStep('getPendingTransactionsIOS', () => {
          if (this.name !== 'apple') throw new Error('Only available on iOS');
          return this.listPurchases(({ isFinished }) => !isFinished) as [];
        }),
      finishTransaction: ({ purchase, isConsumable }) =>
        runStep('finishTransaction', () => {
          const transaction = this.transactions[Number(purchase.id)]!;
          transaction.isFinished = true;
          if (isConsumable) transaction.isListed = false;
        }),
      requestPurchase: (request) =>
        runStep('requestPurchase', () => {
          this.purchaseRequests.push(request);
          const plan = PAID_PLANS.find((name) => PRODUCT_IDS[name] === request.request.apple?.sku)!;
          return this.reportPayment(this.handlePayment(plan));
        }),
    };
  }

  private listPurchases(isIncluded: (transaction: FakeTransaction) => boolean): Purchase[] {
    return this.transactions
      .filter(isIncluded)
      .map(({ purchase, isFinished }) =>
        this.name === 'google'
          ? { ...purchase, isAcknowledgedAndroid: isFinished }
          : { ...purchase },
      );
  }

  private reportPayment(result: Purchase | `${ErrorCode}`): Purchase | Purchase[] | null {
    const error = Object.assign(new Error('Purchase failed'), { code: result });
    const emitResult = () =>
      typeof result === 'string'
        ? [...this.errorListeners].forEach((listener) => listener(error))
        : this.emitPurchase(result);

    if (this.resultChannel === 'none') return null;
    if (this.resultChannel === 'late listener') {
      setTimeout(emitResult);
      return [];
    }
    if (this.resultChannel === 'listener and promise') emitResult();
    if (typeof result === 'string') throw error;
    return this.name === 'apple' ? result : [result];
  }
}
