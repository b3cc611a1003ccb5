import { generateKeyPairSync, randomUUID } from 'node:crypto';
import type { androidpublisher_v3 } from '@googleapis/androidpublisher';
import { BUNDLE_ID, PRODUCT_IDS } from '../../../src/config/app-identity';
import { getDateInDays } from '../../../test/support/certificates';
import {
  readVerifiedClaims,
  signJwt,
  startLocalServer,
  type LocalRequest,
  type LocalResponse,
} from './local-server';

export const PUSH_AUDIENCE = 'https://api.example.net/v1/billing/notifications/google';
export const PUSH_EMAIL = 'push@accounts.example';
const ACCESS_TOKEN = 'test-access-token';
const SIGNING_KEY_ID = 'test-key';
const PURCHASE_PATH =
  /^\/androidpublisher\/v3\/applications\/([^/]+)\/purchases\/(.+)\/tokens\/([^/:]+)(:acknowledge)?$/;

export interface GooglePurchase<Resource> {
  receipt: { store: 'google'; productId: string; token: string };
  packageName: string;
  /** Google Play's current record. Tests change it. */
  resource: Resource;
  acknowledgeCount: number;
}

type Subscription = androidpublisher_v3.Schema$SubscriptionPurchaseV2;
type ProductPurchase = androidpublisher_v3.Schema$ProductPurchase;

function generateRsaKeys() {
  return generateKeyPairSync('rsa', {
    modulusLength: 2048,
    publicKeyEncoding: { type: 'spki', format: 'pem' },
    privateKeyEncoding: { type: 'pkcs8', format: 'pem' },
  });
}

export function createGoogleError(status: number, reason: string): LocalResponse {
  const errors = [{ domain: 'androidpublisher', reason, message: reason }];
  return { status, body: { error: { code: status, message: reason, errors } } };
}

/** The Play Developer API, Google's token endpoint and its ID token keys, on loopback. */
export async function startFakeGooglePlay() {
  const signingKeys = generateRsaKeys();
  const serviceAccount = {
    type: 'service_account',
    client_email: 'verifier@accounts.example',
    private_key: generateRsaKeys().privateKey,
  };
  const purchases = new Map<string, GooglePurchase<Subscription | ProductPurchase>>();

  function answerTokenRequest({ body }: LocalRequest): LocalResponse {
    const assertion = new URLSearchParams(body.toString()).get('assertion') ?? '';
    const { iss, scope } = readVerifiedClaims(assertion, serviceAccount.private_key);
    return iss === serviceAccount.client_email &&
      scope === 'https://www.googleapis.com/auth/androidpublisher'
      ? {
          status: 200,
          body: { access_token: ACCESS_TOKEN, expires_in: 3599, token_type: 'Bearer' },
        }
      : { status: 400, body: { error: 'invalid_grant' } };
  }

  function answerApiRequest({ method, path, headers }: LocalRequest): LocalResponse {
    if (headers.authorization !== `Bearer ${ACCESS_TOKEN}`)
      return createGoogleError(401, 'required');
    const [, packageName, collection, token = '', action = ''] = PURCHASE_PATH.exec(path) ?? [];
    const purchase = purchases.get(token);
    if (!purchase) return createGoogleError(400, 'invalid');
    if (purchase.packageName !== packageName) {
      return createGoogleError(400, 'purchaseTokenDoesNotMatchPackageName');
    }

    const { productId } = purchase.receipt;
    const isSubscription = 'lineItems' in purchase.resource;
    switch (`${method} ${collection}${action}`) {
      case isSubscription ? 'GET subscriptionsv2' : `GET products/${productId}`:
        return { status: 200, body: purchase.resource };
      case `POST ${isSubscription ? 'subscriptions' : 'products'}/${productId}:acknowledge`:
        purchase.resource.acknowledgementState = isSubscription
          ? 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED'
          : 1;
        purchase.acknowledgeCount += 1;
        return { status: 204 };
      default:
        return createGoogleError(400, 'invalid');
    }
  }

  function addPurchase<Resource extends Subscription | ProductPurchase>(
    productId: string,
    resource: Resource,
  ): GooglePurchase<Resource> {
    const receipt = { store: 'google' as const, productId, token: `token.${randomUUID()}` };
    const purchase = { receipt, packageName: BUNDLE_ID, resource, acknowledgeCount: 0 };
    purchases.set(receipt.token, purchase);
    return purchase;
  }

  return {
    serviceAccount,
    apiServer: await startLocalServer(answerApiRequest),
    tokenServer: await startLocalServer(answerTokenRequest),
    keyServer: await startLocalServer(() => ({
      status: 200,
      body: { [SIGNING_KEY_ID]: signingKeys.publicKey },
    })),

    buySubscription(
      plan: 'monthly' | 'yearly',
      fields: Subscription = {},
      itemFields: androidpublisher_v3.Schema$SubscriptionPurchaseLineItem = {},
    ) {
      const lineItem = {
        productId: PRODUCT_IDS[plan],
        expiryTime: getDateInDays(30).toISOString(),
        autoRenewingPlan: { autoRenewEnabled: true },
        latestSuccessfulOrderId: `GPA.${randomUUID()}`,
        offerPhase: { basePrice: {} },
        ...itemFields,
      };
      const purchase = addPurchase<Subscription>(PRODUCT_IDS[plan], {
        kind: 'androidpublisher#subscriptionPurchaseV2',
        subscriptionState: 'SUBSCRIPTION_STATE_ACTIVE',
        acknowledgementState: 'ACKNOWLEDGEMENT_STATE_PENDING',
        lineItems: [lineItem],
        ...fields,
      });
      return Object.assign(purchase, { lineItem });
    },

    buyLifetime(fields: ProductPurchase = {}) {
      return addPurchase<ProductPurchase>(PRODUCT_IDS.lifetime, {
        kind: 'androidpublisher#productPurchase',
        orderId: `GPA.${randomUUID()}`,
        purchaseState: 0,
        acknowledgementState: 0,
        ...fields,
      });
    },

    /** The ID token that Pub/Sub attaches to an authenticated push. */
    createIdToken(claimOverrides = {}, privateKeyPem = signingKeys.privateKey): string {
      const nowSeconds = Math.floor(Date.now() / 1000);
      const claims = {
        iss: 'https://accounts.google.com',
        aud: PUSH_AUDIENCE,
        email: PUSH_EMAIL,
        email_verified: true,
        iat: nowSeconds,
        exp: nowSeconds + 3600,
        ...claimOverrides,
      };
      return signJwt({ alg: 'RS256', kid: SIGNING_KEY_ID }, claims, privateKeyPem);
    },

    createPushBody(fields: object): object {
      const notification = {
        version: '1.0',
        packageName: BUNDLE_ID,
        eventTimeMillis: String(Date.now()),
        ...fields,
      };
      const data = Buffer.from(JSON.stringify(notification)).toString('base64');
      return {
        message: { data, messageId: randomUUID() },
        subscription: 'projects/example/subscriptions/play',
      };
    },
  };
}
