import type { PurchaseState, Receipt } from '../../../../src/wire/billing';
import type { ServerContext } from '../../context';
import { findRetiredStatus, retirePurchase } from '../purchase-records';
import type { GoogleSettings, ProductIds } from '../settings';
import {
  InvalidReceiptError,
  createPurchaseState,
  findPlan,
  type NotificationRequest,
  type PurchaseReference,
  type StoreVerifier,
} from '../store-verifier';
import { PlayApi } from './play-api';
import { PushReader } from './push-reader';

const SUBSCRIPTION_STATUSES = new Map<string, PurchaseState['status']>([
  ['SUBSCRIPTION_STATE_ACTIVE', 'active'],
  ['SUBSCRIPTION_STATE_IN_GRACE_PERIOD', 'grace'],
  ['SUBSCRIPTION_STATE_PENDING', 'pending'],
  ['SUBSCRIPTION_STATE_ON_HOLD', 'suspended'],
  ['SUBSCRIPTION_STATE_PAUSED', 'suspended'],
  ['SUBSCRIPTION_STATE_EXPIRED', 'expired'],
  ['SUBSCRIPTION_STATE_PENDING_PURCHASE_CANCELED', 'expired'],
]);
/** An unpaid plan change leaves the subscription that it would replace in force. */
const UNPAID_STATES = [
  'SUBSCRIPTION_STATE_PENDING',
  'SUBSCRIPTION_STATE_PENDING_PURCHASE_CANCELED',
];
/** Indexed by `purchaseState`. */
const PRODUCT_STATUSES = ['active', 'refunded', 'pending'] as const;
const PRODUCT_NOT_ACKNOWLEDGED = 0;
const PRODUCT_TYPE_SUBSCRIPTION = 1;

function getTokenId(token: string): string {
  return `google token ${token}`;
}

function getOrderId(orderId: string): string {
  return `google order ${orderId}`;
}

function getSubscriptionStatus(state: string, isPaidUp: boolean): PurchaseState['status'] {
  // Canceling only stops the renewal.
  if (state === 'SUBSCRIPTION_STATE_CANCELED') return isPaidUp ? 'active' : 'expired';
  const status = SUBSCRIPTION_STATUSES.get(state);
  if (!status) throw new Error(`Unknown subscriptionState "${state}"`);
  return status;
}

/**
 * A purchase is acknowledged here only on a notification. Google refunds it after three days
 * otherwise, and a pending payment can complete while the app stays closed for longer.
 */
export class GoogleVerifier implements StoreVerifier {
  readonly #api: PlayApi;
  readonly #context: ServerContext;
  readonly #packageName: string;
  readonly #productIds: ProductIds;
  readonly #pushReader: PushReader;

  constructor(settings: GoogleSettings, context: ServerContext, fetchFromStore: typeof fetch) {
    this.#api = new PlayApi(settings, fetchFromStore);
    this.#context = context;
    this.#packageName = settings.packageName;
    this.#productIds = context.settings.billing.productIds;
    this.#pushReader = new PushReader(settings, fetchFromStore);
  }

  async readReceipt({ productId, token }: Receipt): Promise<PurchaseReference> {
    const plan = findPlan(this.#productIds, productId);
    if (!plan) throw new InvalidReceiptError('productId is not a premium plan');
    const fetchState = async (): Promise<PurchaseState> => {
      if (plan === 'lifetime') return this.#fetchLifetimeState(token, { shouldAcknowledge: false });
      const state = await this.#fetchSubscriptionState(token, { shouldAcknowledge: false });
      return state ?? createPurchaseState({ status: 'expired', plan });
    };
    return { id: getTokenId(token), fetchState };
  }

  async readNotification(request: NotificationRequest): Promise<PurchaseReference | null> {
    const {
      packageName,
      subscriptionNotification: subscription,
      oneTimeProductNotification: product,
      voidedPurchaseNotification: voided,
    } = await this.#pushReader.readNotification(request);
    if (packageName !== this.#packageName) return null;

    if (subscription) return this.#createSubscriptionReference(subscription.purchaseToken);
    if (product?.sku === this.#productIds.lifetime) {
      return {
        id: getTokenId(product.purchaseToken),
        fetchState: () =>
          this.#fetchLifetimeState(product.purchaseToken, { shouldAcknowledge: true }),
      };
    }
    if (voided?.productType === PRODUCT_TYPE_SUBSCRIPTION) {
      // All renewals share one token, and a refund voids only one order.
      await retirePurchase(this.#context, getOrderId(voided.orderId), 'refunded');
      return this.#createSubscriptionReference(voided.purchaseToken);
    }
    if (voided) await retirePurchase(this.#context, getTokenId(voided.purchaseToken), 'refunded');
    return null;
  }

  #createSubscriptionReference(token: string): PurchaseReference {
    const fetchState = async (): Promise<PurchaseState> => {
      const state = await this.#fetchSubscriptionState(token, { shouldAcknowledge: true });
      if (!state) throw new InvalidReceiptError('Google Play has discarded purchaseToken');
      return state;
    };
    return { id: getTokenId(token), fetchState };
  }

  /** Resolves with null when Google has discarded the token. */
  async #fetchSubscriptionState(
    token: string,
    { shouldAcknowledge }: { shouldAcknowledge: boolean },
  ): Promise<PurchaseState | null> {
    const subscription = await this.#api.fetchSubscription(token);
    if (!subscription) return null;
    const { subscriptionState, acknowledgementState, linkedPurchaseToken } = subscription;
    // A deferred plan change lists both plans. The one in force expires last.
    const [item] = subscription.lineItems
      .filter(({ productId }) => findPlan(this.#productIds, productId))
      .sort((first, second) => (second.expiryTime ?? 0) - (first.expiryTime ?? 0));
    const plan = findPlan(this.#productIds, item?.productId);
    if (!item || !plan) throw new InvalidReceiptError('The subscription is not a premium plan');

    if (linkedPurchaseToken && !UNPAID_STATES.includes(subscriptionState)) {
      await retirePurchase(this.#context, getTokenId(linkedPurchaseToken), 'replaced');
    }
    const orderIds = item.latestSuccessfulOrderId ? [getOrderId(item.latestSuccessfulOrderId)] : [];
    const retiredStatus = await findRetiredStatus(this.#context, [getTokenId(token), ...orderIds]);
    const isPaidUp = (item.expiryTime ?? 0) > this.#context.now();
    const state = createPurchaseState({
      status: retiredStatus ?? getSubscriptionStatus(subscriptionState, isPaidUp),
      plan,
      expiresAtMs: item.expiryTime,
      inTrial: item.offerPhase?.freeTrial !== undefined,
    });
    if (
      shouldAcknowledge &&
      state.premium &&
      acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING'
    ) {
      await this.#api.acknowledgeSubscription(item.productId, token);
    }
    return state;
  }

  async #fetchLifetimeState(
    token: string,
    { shouldAcknowledge }: { shouldAcknowledge: boolean },
  ): Promise<PurchaseState> {
    const productId = this.#productIds.lifetime;
    const purchase = await this.#api.fetchProductPurchase(productId, token);
    if (purchase.productId !== undefined && purchase.productId !== productId) {
      throw new InvalidReceiptError('The purchase is not a premium plan');
    }
    const status =
      (await findRetiredStatus(this.#context, [getTokenId(token)])) ??
      PRODUCT_STATUSES[purchase.purchaseState];
    if (!status) throw new Error(`Unknown purchaseState ${purchase.purchaseState}`);

    const state = createPurchaseState({ status, plan: 'lifetime' });
    if (
      shouldAcknowledge &&
      state.premium &&
      purchase.acknowledgementState === PRODUCT_NOT_ACKNOWLEDGED
    ) {
      await this.#api.acknowledgeProductPurchase(productId, token);
    }
    return state;
  }
}
