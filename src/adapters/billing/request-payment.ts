import type { ErrorCode, MutationRequestPurchaseArgs, Purchase } from 'expo-iap';
import { PRODUCT_IDS } from '../../config/app-identity';
import type { PurchaseOutcome } from '../../ports/billing';
import type { StoreApi } from './store-api';
import type { StoreOffer } from './store-offers';

/** How long to wait for a listener after `requestPurchase` has resolved without a purchase. */
export const PURCHASE_EVENT_TIMEOUT_MS = 60_000;

/** Every other code is `failed`. */
const OUTCOMES_BY_ERROR_CODE = new Map<unknown, PurchaseOutcome>([
  ['user-cancelled', 'cancelled'],
  ['deferred-payment', 'pending'],
  ['pending', 'pending'],
  ['already-owned', 'already-owned'],
  ['duplicate-purchase', 'already-owned'],
  ['billing-unavailable', 'refused'],
  ['iap-not-available', 'refused'],
  ['purchase-error', 'refused'],
  ['user-error', 'refused'],
] satisfies [`${ErrorCode}`, PurchaseOutcome][]);

export type PaymentResult = { purchase: Purchase } | { outcome: PurchaseOutcome };

function convertPurchaseError(error: unknown): PaymentResult {
  const code = typeof error === 'object' && error !== null && 'code' in error ? error.code : null;
  return { outcome: OUTCOMES_BY_ERROR_CODE.get(code) ?? 'failed' };
}

function createPurchaseRequest({ plan, offerToken }: StoreOffer): MutationRequestPurchaseArgs {
  const sku = PRODUCT_IDS[plan];
  if (plan === 'lifetime') {
    return { type: 'in-app', request: { apple: { sku }, google: { skus: [sku] } } };
  }
  const subscriptionOffers = offerToken === null ? [] : [{ sku, offerToken }];
  return { type: 'subs', request: { apple: { sku }, google: { skus: [sku], subscriptionOffers } } };
}

/**
 * Shows the store's payment sheet. expo-iap reports the result through the listeners, through the
 * promise or through both, in either order, so the first report counts.
 */
export function requestPayment(api: StoreApi, offer: StoreOffer): Promise<PaymentResult> {
  return new Promise((resolve) => {
    let isSettled = false;
    let eventTimer: ReturnType<typeof setTimeout> | undefined;
    const subscriptions = [
      api.purchaseUpdatedListener(handlePurchase),
      api.purchaseErrorListener(handleError),
    ];

    function settlePayment(result: PaymentResult): void {
      isSettled = true;
      clearTimeout(eventTimer);
      subscriptions.forEach((subscription) => subscription.remove());
      resolve(result);
    }

    function handlePurchase(purchase: Purchase): void {
      if (purchase.productId === PRODUCT_IDS[offer.plan]) settlePayment({ purchase });
    }

    function handleError(error: unknown): void {
      settlePayment(convertPurchaseError(error));
    }

    api.requestPurchase(createPurchaseRequest(offer)).then((result) => {
      const purchase = Array.isArray(result) ? result[0] : result;
      if (purchase) settlePayment({ purchase });
      if (isSettled) return;
      eventTimer = setTimeout(
        () => settlePayment({ outcome: 'failed' }),
        PURCHASE_EVENT_TIMEOUT_MS,
      );
    }, handleError);
  });
}
