import type { FastifyRequest } from 'fastify';
import {
  PAID_PLANS,
  type BillingErrorCode,
  type PurchaseState,
  type Receipt,
} from '../../../src/wire/billing';
import { ApiError } from '../api-error';
import type { ProductIds } from './settings';

/** The purchase that a receipt or a notification refers to. Neither is trusted for its state. */
export interface PurchaseReference {
  /** Unique across stores, and the same for every renewal. */
  id: string;
  /** Any rejection other than an `ApiError` or a database outage counts as a store outage. */
  fetchState(): Promise<PurchaseState>;
}

export type NotificationRequest = Pick<FastifyRequest, 'body' | 'headers'>;

export interface StoreVerifier {
  readReceipt(receipt: Receipt): Promise<PurchaseReference>;
  /** Authenticates the request. Resolves with null when it concerns no premium purchase. */
  readNotification(request: NotificationRequest): Promise<PurchaseReference | null>;
}

export class InvalidReceiptError extends ApiError<BillingErrorCode> {
  constructor(message: string) {
    super(422, 'invalid-receipt', message);
  }
}

export class UnauthenticatedError extends ApiError<BillingErrorCode> {
  constructor() {
    super(401, 'unauthenticated', 'The store did not sign this request for this app');
  }
}

export function findPlan(
  productIds: ProductIds,
  productId: string | undefined,
): PurchaseState['plan'] | undefined {
  return PAID_PLANS.find((plan) => productIds[plan] === productId);
}

export function createPurchaseState({
  status,
  plan,
  expiresAtMs = null,
  inTrial = false,
}: Pick<PurchaseState, 'status' | 'plan'> & Partial<PurchaseState>): PurchaseState {
  const premium = status === 'active' || status === 'grace';
  // The app reads a premium state without an expiry as lifetime.
  if (premium && plan !== 'lifetime' && expiresAtMs === null) {
    throw new Error(`The store gave no expiry for a subscription with status "${status}"`);
  }
  return { premium, status, plan, expiresAtMs, inTrial: inTrial && status === 'active' };
}
