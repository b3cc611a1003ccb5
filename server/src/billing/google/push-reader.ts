import { auth } from '@googleapis/androidpublisher';
import * as v from 'valibot';
import { parseRequest } from '../../api-error';
import type { GoogleSettings } from '../settings';
import { UnauthenticatedError, type NotificationRequest } from '../store-verifier';

const ID_TOKEN_ISSUERS = ['https://accounts.google.com', 'accounts.google.com'];

const notificationSchema = v.object({
  packageName: v.string(),
  subscriptionNotification: v.optional(v.object({ purchaseToken: v.string() })),
  oneTimeProductNotification: v.optional(v.object({ purchaseToken: v.string(), sku: v.string() })),
  voidedPurchaseNotification: v.optional(
    v.object({ purchaseToken: v.string(), orderId: v.string(), productType: v.number() }),
  ),
});

const pushBodySchema = v.object({
  message: v.object({
    data: v.pipe(
      v.string(),
      v.transform((data) => Buffer.from(data, 'base64').toString()),
      v.parseJson(),
      notificationSchema,
    ),
  }),
});

export type DeveloperNotification = v.InferOutput<typeof notificationSchema>;

/** Authenticates and decodes the real-time developer notifications that Pub/Sub pushes. */
export class PushReader {
  readonly #client: InstanceType<typeof auth.OAuth2>;
  readonly #settings: GoogleSettings;

  constructor(settings: GoogleSettings, fetchFromStore: typeof fetch) {
    this.#client = new auth.OAuth2({ transporterOptions: { fetchImplementation: fetchFromStore } });
    this.#settings = settings;
  }

  async readNotification({ headers, body }: NotificationRequest): Promise<DeveloperNotification> {
    const idToken = /^Bearer (\S+)$/.exec(headers.authorization ?? '')?.[1];
    if (!idToken || !(await this.#isFromPushAccount(idToken))) throw new UnauthenticatedError();
    return parseRequest(pushBodySchema, body).message.data;
  }

  async #isFromPushAccount(idToken: string): Promise<boolean> {
    const { pushAudience, pushEmail } = this.#settings;
    // Two steps instead of verifyIdToken, to tell an outage of the key server from a bad token.
    const { certs } = await this.#client.getFederatedSignonCertsAsync();
    const ticket = await this.#client
      .verifySignedJwtWithCertsAsync(idToken, certs, pushAudience, ID_TOKEN_ISSUERS)
      .catch(() => null);
    // Any Google account can obtain a token for any audience, so the email is what authenticates.
    const claims = ticket?.getPayload();
    return claims?.email === pushEmail && claims.email_verified === true;
  }
}
