import { getBackendUrl, parseResponseJson } from '../../net/backend/client';
import {
  purchaseStateSchema,
  VERIFY_PURCHASE_PATH,
  type PurchaseState,
  type Receipt,
} from '../../wire/billing';

/** Covers the 10 seconds that the backend allows a store, plus a slow link. */
const VERIFY_TIMEOUT_MS = 15_000;
/** A `PurchaseState` has about 100 characters. */
const MAX_RESPONSE_LENGTH = 4096;

export type VerifyReceipt = (receipt: Receipt) => Promise<PurchaseState>;

/**
 * Rejects for every status but 200. That includes `invalid-receipt`, which a misconfigured backend
 * would also answer for genuine purchases, and which therefore must not end premium.
 */
export async function verifyReceipt(apiUrl: string, receipt: Receipt): Promise<PurchaseState> {
  const response = await fetch(getBackendUrl({ apiUrl }, VERIFY_PURCHASE_PATH), {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(receipt),
    credentials: 'omit',
    signal: AbortSignal.timeout(VERIFY_TIMEOUT_MS),
  });
  const text = await response.text();
  if (response.status !== 200) throw new Error(`Verification failed with HTTP ${response.status}`);
  if (text.length > MAX_RESPONSE_LENGTH) {
    throw new Error(`Verification response exceeds ${MAX_RESPONSE_LENGTH} characters`);
  }
  return parseResponseJson(purchaseStateSchema, text);
}
