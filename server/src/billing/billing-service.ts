import type {
  BillingErrorCode,
  PurchaseState,
  Receipt,
  StoreName,
} from '../../../src/wire/billing';
import { ApiError } from '../api-error';
import type { ServerContext } from '../context';
import { DatabaseUnavailableError } from '../db/database';
import { findPremiumState, saveCheckedState } from './purchase-records';
import { createBoundedFetch, limitDuration, type StoreNetwork } from './store-network';
import {
  InvalidReceiptError,
  type NotificationRequest,
  type PurchaseReference,
  type StoreVerifier,
} from './store-verifier';

const RETRY_AFTER_SECONDS = 30;

type StoreVerifiers = Partial<Record<StoreName, StoreVerifier>>;

class StoreUnavailableError extends ApiError<BillingErrorCode> {
  constructor(store: StoreName) {
    super(503, 'store-unavailable', `Store "${store}" gave no usable answer`, RETRY_AFTER_SECONDS);
  }
}

export class BillingService {
  readonly #context: ServerContext;
  readonly #verifiers: StoreVerifiers;
  readonly #timeoutMs: number;

  constructor(context: ServerContext, verifiers: StoreVerifiers, timeoutMs: number) {
    this.#context = context;
    this.#verifiers = verifiers;
    this.#timeoutMs = timeoutMs;
  }

  /** Asks the store. During its outage, answers with a recent premium state or rejects with 503. */
  async verifyReceipt(receipt: Receipt): Promise<PurchaseState> {
    const reference = await this.#getVerifier(receipt.store).readReceipt(receipt);
    try {
      return await this.#refreshState(receipt.store, reference);
    } catch (error) {
      if (!(error instanceof StoreUnavailableError)) throw error;
      const recentState = await findPremiumState(this.#context, reference.id);
      if (recentState === null) throw error;
      return recentState;
    }
  }

  /** A notification only prompts a query, so repeats and order cannot change the result. */
  async handleNotification(store: StoreName, request: NotificationRequest): Promise<void> {
    const verifier = this.#getVerifier(store);
    const reference = await this.#awaitStore(store, verifier.readNotification(request));
    if (reference === null) return;
    try {
      await this.#refreshState(store, reference);
    } catch (error) {
      // Redelivery cannot help with a token that is unknown, or belongs to another product.
      if (!(error instanceof InvalidReceiptError)) throw error;
      this.#context.log.info({ store }, `Notification ignored: ${error.message}`);
    }
  }

  #getVerifier(store: StoreName): StoreVerifier {
    const verifier = this.#verifiers[store];
    if (verifier) return verifier;
    throw new ApiError<BillingErrorCode>(
      503,
      'not-configured',
      `Store "${store}" is not configured`,
    );
  }

  async #refreshState(store: StoreName, reference: PurchaseReference): Promise<PurchaseState> {
    const state = await this.#awaitStore(store, reference.fetchState());
    await saveCheckedState(this.#context, reference.id, state);
    return state;
  }

  async #awaitStore<Value>(store: StoreName, task: Promise<Value>): Promise<Value> {
    try {
      return await limitDuration(task, this.#timeoutMs);
    } catch (error) {
      if (error instanceof ApiError || error instanceof DatabaseUnavailableError) throw error;
      this.#context.log.warn({ err: error, store }, 'Store request failed');
      throw new StoreUnavailableError(store);
    }
  }
}

/** Imports only a configured store's library, which shortens the start of a development server. */
export async function createBillingService(
  context: ServerContext,
  network: StoreNetwork,
): Promise<BillingService> {
  const { apple, google, productIds } = context.settings.billing;
  const fetchFromStore = createBoundedFetch(network);
  const verifiers: StoreVerifiers = {};
  if (apple) {
    const { AppleVerifier } = await import('./apple/apple-verifier');
    verifiers.apple = new AppleVerifier(apple, productIds, fetchFromStore);
  }
  if (google) {
    const { GoogleVerifier } = await import('./google/google-verifier');
    verifiers.google = new GoogleVerifier(google, context, fetchFromStore);
  }
  return new BillingService(context, verifiers, network.timeoutMs);
}
