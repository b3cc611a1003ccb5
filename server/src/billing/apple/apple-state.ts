import {
  OfferDiscountType,
  Status,
  type LastTransactionsItem,
} from '@apple/app-store-server-library';
import type { PurchaseState } from '../../../../src/wire/billing';
import type { ProductIds } from '../settings';
import { createPurchaseState, findPlan } from '../store-verifier';
import type { AppleEnvironment } from './apple-environments';

const STATUSES = new Map<number | undefined, PurchaseState['status']>([
  [Status.ACTIVE, 'active'],
  [Status.EXPIRED, 'expired'],
  [Status.BILLING_RETRY, 'suspended'],
  [Status.BILLING_GRACE_PERIOD, 'grace'],
  [Status.REVOKED, 'refunded'],
]);

/** Returns null for a product that is not a premium plan. */
async function readSubscriptionState(
  { onlineVerifier }: AppleEnvironment,
  productIds: ProductIds,
  { status: statusCode, signedTransactionInfo = '', signedRenewalInfo = '' }: LastTransactionsItem,
): Promise<PurchaseState | null> {
  const transaction = await onlineVerifier.verifyAndDecodeTransaction(signedTransactionInfo);
  const plan = findPlan(productIds, transaction.productId);
  if (!plan) return null;
  const status = STATUSES.get(statusCode);
  if (!status) throw new Error(`Unknown subscription status ${statusCode}`);

  const renewal =
    status === 'grace' ? await onlineVerifier.verifyAndDecodeRenewalInfo(signedRenewalInfo) : null;
  return createPurchaseState({
    status: transaction.revocationDate === undefined ? status : 'refunded',
    plan,
    expiresAtMs: renewal?.gracePeriodExpiresDate ?? transaction.expiresDate,
    inTrial: transaction.offerDiscountType === OfferDiscountType.FREE_TRIAL,
  });
}

/** Of all the customer's subscriptions, returns a premium one if any, and the latest to expire. */
export async function fetchSubscriptionState(
  environment: AppleEnvironment,
  productIds: ProductIds,
  transactionId: string,
): Promise<PurchaseState> {
  const { data: groups = [] } = await environment.client.getAllSubscriptionStatuses(transactionId);
  const states = await Promise.all(
    groups
      .flatMap((group) => group.lastTransactions ?? [])
      .map((item) => readSubscriptionState(environment, productIds, item)),
  );
  const latestFirst = states
    .filter((state) => state !== null)
    .sort((first, second) => (second.expiresAtMs ?? 0) - (first.expiresAtMs ?? 0));
  const state = latestFirst.find(({ premium }) => premium) ?? latestFirst[0];
  if (!state) throw new Error('The status response lists no premium subscription');
  return state;
}

export async function fetchLifetimeState(
  { client, onlineVerifier }: AppleEnvironment,
  productIds: ProductIds,
  transactionId: string,
): Promise<PurchaseState> {
  const { signedTransactionInfo = '' } = await client.getTransactionInfo(transactionId);
  const transaction = await onlineVerifier.verifyAndDecodeTransaction(signedTransactionInfo);
  if (transaction.productId !== productIds.lifetime) {
    throw new Error('The transaction response has a different productId than the receipt');
  }
  const status = transaction.revocationDate === undefined ? 'active' : 'refunded';
  return createPurchaseState({ status, plan: 'lifetime' });
}
