import {
  APIError,
  APIException,
  VerificationException,
  VerificationStatus,
  type JWSTransactionDecodedPayload,
  type SignedDataVerifier,
} from '@apple/app-store-server-library';
import * as v from 'valibot';
import type { Receipt } from '../../../../src/wire/billing';
import { parseRequest } from '../../api-error';
import type { AppleSettings, ProductIds } from '../settings';
import {
  InvalidReceiptError,
  UnauthenticatedError,
  findPlan,
  type NotificationRequest,
  type PurchaseReference,
  type StoreVerifier,
} from '../store-verifier';
import { createAppleEnvironments, type AppleEnvironment } from './apple-environments';
import { fetchLifetimeState, fetchSubscriptionState } from './apple-state';

const UNKNOWN_TRANSACTION_ERRORS = new Set<number | null>([
  APIError.INVALID_TRANSACTION_ID,
  APIError.TRANSACTION_ID_NOT_FOUND,
  APIError.ORIGINAL_TRANSACTION_ID_NOT_FOUND,
]);

const notificationBodySchema = v.object({ signedPayload: v.string() });

interface Verified<Payload> {
  environment: AppleEnvironment;
  payload: Payload;
}

/** The library's errors have no message, so this gives them one for the log. */
function convertLibraryError(error: unknown): unknown {
  if (error instanceof VerificationException) {
    return new Error(`Verifying the API response failed with ${VerificationStatus[error.status]}`);
  }
  if (!(error instanceof APIException)) return error;
  return UNKNOWN_TRANSACTION_ERRORS.has(error.apiError)
    ? new InvalidReceiptError('The App Store does not know this transaction')
    : new Error(`The API answered HTTP ${error.httpStatusCode}, errorCode ${error.apiError}`);
}

export class AppleVerifier implements StoreVerifier {
  readonly #environments: AppleEnvironment[];
  readonly #productIds: ProductIds;

  constructor(settings: AppleSettings, productIds: ProductIds, fetchFromStore: typeof fetch) {
    this.#environments = createAppleEnvironments(settings, fetchFromStore);
    this.#productIds = productIds;
  }

  /** Takes the product from the signed transaction, and ignores `receipt.productId`. */
  async readReceipt(receipt: Receipt): Promise<PurchaseReference> {
    const transaction = await this.#verifyTransaction(receipt.token);
    if (!transaction) throw new InvalidReceiptError('Apple did not sign token for this app');
    const reference = this.#createReference(transaction);
    if (!reference) throw new InvalidReceiptError('The transaction is not for a premium plan');
    return reference;
  }

  async readNotification({ body }: NotificationRequest): Promise<PurchaseReference | null> {
    const { signedPayload } = parseRequest(notificationBodySchema, body);
    const notification = await this.#verifyInAnyEnvironment((verifier) =>
      verifier.verifyAndDecodeNotification(signedPayload),
    );
    if (!notification) throw new UnauthenticatedError();

    const signedTransaction = notification.payload.data?.signedTransactionInfo;
    if (signedTransaction === undefined) return null;
    const transaction = await this.#verifyTransaction(signedTransaction);
    if (!transaction) throw new UnauthenticatedError();
    return this.#createReference(transaction);
  }

  #verifyTransaction(signedData: string): Promise<Verified<JWSTransactionDecodedPayload> | null> {
    return this.#verifyInAnyEnvironment((verifier) =>
      verifier.verifyAndDecodeTransaction(signedData),
    );
  }

  /** Returns null when the signature, the app or the environment is wrong for every verifier. */
  async #verifyInAnyEnvironment<Payload>(
    decodePayload: (verifier: SignedDataVerifier) => Promise<Payload>,
  ): Promise<Verified<Payload> | null> {
    for (const environment of this.#environments) {
      try {
        return { environment, payload: await decodePayload(environment.offlineVerifier) };
      } catch (error) {
        if (!(error instanceof VerificationException)) throw error;
      }
    }
    return null;
  }

  #createReference({
    environment,
    payload: { productId, transactionId, originalTransactionId },
  }: Verified<JWSTransactionDecodedPayload>): PurchaseReference | null {
    const plan = findPlan(this.#productIds, productId);
    if (!plan || !transactionId || !originalTransactionId) return null;
    const fetchPlanState = plan === 'lifetime' ? fetchLifetimeState : fetchSubscriptionState;
    return {
      id: `apple ${environment.name} ${originalTransactionId}`,
      fetchState: () =>
        fetchPlanState(environment, this.#productIds, transactionId).catch((error: unknown) => {
          throw convertLibraryError(error);
        }),
    };
  }
}
