import { androidpublisher, auth, type androidpublisher_v3 } from '@googleapis/androidpublisher';
import * as v from 'valibot';
import type { GoogleSettings } from '../settings';
import { InvalidReceiptError } from '../store-verifier';

const PUBLISHER_SCOPE = 'https://www.googleapis.com/auth/androidpublisher';

const lineItemSchema = v.object({
  productId: v.string(),
  /** Absent while the item is unpaid, or waits for a deferred plan change. */
  expiryTime: v.optional(v.pipe(v.string(), v.transform(Date.parse), v.integer())),
  latestSuccessfulOrderId: v.optional(v.string()),
  offerPhase: v.optional(v.object({ freeTrial: v.optional(v.object({})) })),
});

const subscriptionSchema = v.object({
  subscriptionState: v.string(),
  acknowledgementState: v.optional(v.string()),
  linkedPurchaseToken: v.optional(v.string()),
  lineItems: v.array(lineItemSchema),
});

const productPurchaseSchema = v.object({
  purchaseState: v.number(),
  acknowledgementState: v.optional(v.number()),
  productId: v.optional(v.string()),
});

export type PlaySubscription = v.InferOutput<typeof subscriptionSchema>;
export type PlayProductPurchase = v.InferOutput<typeof productPurchaseSchema>;

/** Omits the library's message, which can quote the purchase token. */
class PlayApiError extends Error {
  readonly status: number;

  constructor(status: number) {
    super(`The API answered HTTP ${status}`);
    this.name = 'PlayApiError';
    this.status = status;
  }
}

function convertLibraryError(error: unknown): unknown {
  if (!v.is(v.object({ status: v.number() }), error)) return error;
  return error.status === 400 || error.status === 404
    ? new InvalidReceiptError('Google Play does not know token for this app')
    : new PlayApiError(error.status);
}

/** The Google Play Developer API for one app. */
export class PlayApi {
  readonly #credentials: InstanceType<typeof auth.JWT>;
  readonly #packageName: string;
  readonly #purchases: androidpublisher_v3.Resource$Purchases;

  constructor({ serviceAccount, packageName }: GoogleSettings, fetchFromStore: typeof fetch) {
    // Never GoogleAuth: its search for default credentials calls a cloud metadata address.
    this.#credentials = new auth.JWT({
      email: serviceAccount.email,
      key: serviceAccount.privateKey,
      scopes: [PUBLISHER_SCOPE],
      transporterOptions: { fetchImplementation: fetchFromStore },
    });
    this.#packageName = packageName;
    // The app and Pub/Sub retry, so retries here would only multiply the load during an outage.
    const client = androidpublisher({ version: 'v3', auth: this.#credentials, retry: false });
    this.#purchases = client.purchases;
  }

  /** Resolves with null when Google has discarded the token, 60 days after its expiry. */
  async fetchSubscription(token: string): Promise<PlaySubscription | null> {
    try {
      const { data } = await this.#sendRequest(() =>
        this.#purchases.subscriptionsv2.get({ packageName: this.#packageName, token }),
      );
      return v.parse(subscriptionSchema, data, { message: 'Invalid subscription resource' });
    } catch (error) {
      if (error instanceof PlayApiError && error.status === 410) return null;
      throw error;
    }
  }

  async fetchProductPurchase(productId: string, token: string): Promise<PlayProductPurchase> {
    const { data } = await this.#sendRequest(() =>
      this.#purchases.products.get({ packageName: this.#packageName, productId, token }),
    );
    return v.parse(productPurchaseSchema, data, { message: 'Invalid product purchase resource' });
  }

  async acknowledgeSubscription(subscriptionId: string, token: string): Promise<void> {
    const request = { packageName: this.#packageName, subscriptionId, token, requestBody: {} };
    await this.#sendRequest(() => this.#purchases.subscriptions.acknowledge(request));
  }

  async acknowledgeProductPurchase(productId: string, token: string): Promise<void> {
    const request = { packageName: this.#packageName, productId, token, requestBody: {} };
    await this.#sendRequest(() => this.#purchases.products.acknowledge(request));
  }

  async #sendRequest<Response>(send: () => Promise<Response>): Promise<Response> {
    // Outside the try block: the token endpoint's 400 means a revoked key, not an invalid receipt.
    await this.#credentials.getAccessToken();
    try {
      return await send();
    } catch (error) {
      throw convertLibraryError(error);
    }
  }
}
