import type * as ExpoIap from 'expo-iap';

/** The expo-iap functions that billing calls. */
export type StoreApi = Pick<
  typeof ExpoIap,
  | 'deepLinkToSubscriptions'
  | 'fetchProducts'
  | 'finishTransaction'
  | 'getAvailablePurchases'
  | 'getPendingTransactionsIOS'
  | 'initConnection'
  | 'isEligibleForIntroOfferIOS'
  | 'purchaseErrorListener'
  | 'purchaseUpdatedListener'
  | 'requestPurchase'
  | 'restorePurchases'
>;

/** Precedes every use of the store, because the attempt at launch may have failed. Idempotent. */
export async function connectToStore(api: StoreApi): Promise<void> {
  if (!(await api.initConnection())) throw new Error('initConnection resolved with false');
}
