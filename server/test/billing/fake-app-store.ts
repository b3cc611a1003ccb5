import { generateKeyPairSync, randomInt, randomUUID } from 'node:crypto';
import { BUNDLE_ID, PRODUCT_IDS } from '../../../src/config/app-identity';
import { getDateInDays } from '../../../test/support/certificates';
import { signPayload, startAppleAuthority } from './apple-authority';
import {
  readVerifiedClaims,
  startLocalServer,
  type LocalRequest,
  type LocalResponse,
} from './local-server';

export const APPLE_APP_ID = 1234567890;
export const APPLE_ISSUER_ID = '00000000-0000-4000-8000-000000000001';
/** The `status` values of Get All Subscription Statuses. */
export const APPLE_STATUS = { active: 1, expired: 2, billingRetry: 3, grace: 4, revoked: 5 };

export interface ApplePurchase {
  /** The signed transaction that the phone received. Later changes do not affect it. */
  receipt: { store: 'apple'; productId: string; token: string };
  /** The fields below are the App Store's current record. Tests change them. */
  status: number;
  transaction: Record<string, unknown>;
  renewal: Record<string, unknown>;
}

/** The App Store Server API's production and sandbox hosts, on loopback. */
export async function startFakeAppStore() {
  const authority = await startAppleAuthority();
  const apiKeyPem = generateKeyPairSync('ec', { namedCurve: 'P-256' })
    .privateKey.export({ type: 'pkcs8', format: 'pem' })
    .toString();
  const purchases = new Map<string, ApplePurchase>();

  function createStatusBody({ status, transaction, renewal }: ApplePurchase): object {
    const { environment, originalTransactionId } = transaction;
    const item = {
      originalTransactionId,
      status,
      signedTransactionInfo: signPayload(store.signer, transaction),
      signedRenewalInfo: signPayload(store.signer, {
        environment,
        originalTransactionId,
        ...renewal,
      }),
    };
    const data = [{ subscriptionGroupIdentifier: '21000001', lastTransactions: [item] }];
    return { environment, bundleId: BUNDLE_ID, data };
  }

  function answerApiRequest(environment: string, { path, headers }: LocalRequest): LocalResponse {
    const bearerToken = headers.authorization?.replace('Bearer ', '') ?? '';
    const { iss, aud, bid } = readVerifiedClaims(bearerToken, apiKeyPem);
    if (iss !== APPLE_ISSUER_ID || aud !== 'appstoreconnect-v1' || bid !== BUNDLE_ID) {
      return { status: 401 };
    }
    const [, resource, id] = /^\/inApps\/v1\/(subscriptions|transactions)\/(\d+)$/.exec(path) ?? [];
    const purchase = purchases.get(`${environment} ${id}`);
    if (!purchase) {
      return {
        status: 404,
        body: { errorCode: 4040010, errorMessage: 'Transaction id not found.' },
      };
    }
    if (resource === 'subscriptions') {
      return purchase.transaction.type === 'Non-Consumable'
        ? { status: 200, body: { environment, bundleId: BUNDLE_ID, data: [] } }
        : { status: 200, body: createStatusBody(purchase) };
    }
    return {
      status: 200,
      body: { signedTransactionInfo: signPayload(store.signer, purchase.transaction) },
    };
  }

  const store = {
    authority,
    apiKeyPem,
    signer: authority.issueSigner(),
    productionServer: await startLocalServer((request) => answerApiRequest('Production', request)),
    sandboxServer: await startLocalServer((request) => answerApiRequest('Sandbox', request)),

    buyPlan(plan: keyof typeof PRODUCT_IDS, transactionFields: object = {}): ApplePurchase {
      const id = String(randomInt(1e13, 1e14));
      const transaction = {
        transactionId: id,
        originalTransactionId: id,
        bundleId: BUNDLE_ID,
        productId: PRODUCT_IDS[plan],
        environment: 'Production',
        inAppOwnershipType: 'PURCHASED',
        purchaseDate: Date.now(),
        ...(plan === 'lifetime'
          ? { type: 'Non-Consumable' }
          : { type: 'Auto-Renewable Subscription', expiresDate: getDateInDays(30).getTime() }),
        ...transactionFields,
      };
      const token = signPayload(store.signer, transaction);
      const purchase: ApplePurchase = {
        receipt: { store: 'apple', productId: PRODUCT_IDS[plan], token },
        status: APPLE_STATUS.active,
        transaction,
        renewal: { autoRenewStatus: 1 },
      };
      purchases.set(`${transaction.environment} ${id}`, purchase);
      return purchase;
    },

    /** A version 2 notification with the purchase's current record. */
    createNotification(notificationType: string, purchase: ApplePurchase | null, dataFields = {}) {
      const environment = purchase?.transaction.environment ?? 'Production';
      const data = {
        environment,
        bundleId: BUNDLE_ID,
        // The sandbox omits this field.
        appAppleId: environment === 'Production' ? APPLE_APP_ID : undefined,
        status: purchase?.status,
        signedTransactionInfo: purchase
          ? signPayload(store.signer, purchase.transaction)
          : undefined,
        ...dataFields,
      };
      const payload = { notificationType, notificationUUID: randomUUID(), version: '2.0', data };
      return { signedPayload: signPayload(store.signer, payload) };
    },
  };
  return store;
}
