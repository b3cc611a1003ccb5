import * as v from 'valibot';

export const VERIFY_PURCHASE_PATH = '/v1/billing/verify';
/** Followed by `/apple` or `/google`. Only the stores call it. */
export const STORE_NOTIFICATIONS_PATH = '/v1/billing/notifications';

/** Apple's signed transaction carries three certificates and has about 6 KB. */
const MAX_TOKEN_LENGTH = 16 * 1024;
const MAX_PRODUCT_ID_LENGTH = 150;
/** The largest value that `Date` represents. */
const MAX_TIMESTAMP_MS = 8.64e15;

export const STORE_NAMES = ['apple', 'google'] as const;
export const PAID_PLANS = ['monthly', 'yearly', 'lifetime'] as const;

/** The request body. It identifies a purchase, and neither a user nor a device. */
export const receiptSchema = v.object({
  store: v.picklist(STORE_NAMES),
  productId: v.pipe(v.string(), v.maxLength(MAX_PRODUCT_ID_LENGTH)),
  /** Apple's signed transaction, or Google's purchase token. */
  token: v.pipe(v.string(), v.maxLength(MAX_TOKEN_LENGTH), v.regex(/^[\w-][!-~]*$/)),
});

export type Receipt = v.InferOutput<typeof receiptSchema>;

export type StoreName = Receipt['store'];

/** The response body: the store's current state of one purchase. */
export const purchaseStateSchema = v.object({
  premium: v.boolean(),
  status: v.picklist([
    'active',
    // A renewal failed, and the store keeps access open while it retries the payment.
    'grace',
    // The first payment has not arrived.
    'pending',
    // Paused, or unpaid past the grace period. It can become active again.
    'suspended',
    'expired',
    'refunded',
    // A plan change issued another token.
    'replaced',
  ]),
  plan: v.picklist(PAID_PLANS),
  /** Null for lifetime, and when the store gives no date. During grace, the end of grace. */
  expiresAtMs: v.nullable(v.pipe(v.number(), v.minValue(0), v.maxValue(MAX_TIMESTAMP_MS))),
  inTrial: v.boolean(),
});

export type PurchaseState = v.InferOutput<typeof purchaseStateSchema>;

/** None of these means "not premium". Only a `PurchaseState` does. */
export type BillingErrorCode =
  'not-configured' | 'store-unavailable' | 'invalid-receipt' | 'unauthenticated';
