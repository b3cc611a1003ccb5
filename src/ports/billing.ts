import type { Unsubscribe } from './subscription';

export type PaidPlan = 'monthly' | 'yearly' | 'lifetime';

export interface Entitlement {
  premium: boolean;
  plan: PaidPlan | 'none';
  expiresAt: Date | null;
  inTrial: boolean;
  lastCheckedAt: Date;
  /** Lets the backend be asked about a purchase that the phone's store no longer lists. */
  purchaseToken: string | null;
}

export interface EntitlementCache {
  read(): Entitlement | null;
  save(entitlement: Entitlement): Promise<void>;
}

export interface Product {
  plan: PaidPlan;
  /** The store's localized price. */
  displayPrice: string;
  /** Null unless this user is eligible for the trial. */
  trialDays: number | null;
}

export type PurchaseOutcome =
  /** Paid, verified and saved. */
  | 'purchased'
  /** Bought earlier, and now verified and saved. Nothing was charged. */
  | 'restored'
  /** Bought earlier, but suspended or not verified. Nothing was charged. */
  | 'already-owned'
  /** Paid, but not yet verified and saved. Billing keeps retrying. */
  | 'unconfirmed'
  /** Awaiting approval or payment. */
  | 'pending'
  | 'cancelled'
  /** The store declined the payment or the account. */
  | 'refused'
  /** The store was unreachable or faulty. */
  | 'failed';

export interface Billing {
  /** Starts handling transactions. Each is finished only after `cache.save` resolves. */
  connect(cache: EntitlementCache): Unsubscribe;
  getProducts(): Promise<Product[]>;
  /** Never rejects. */
  purchase(plan: PaidPlan): Promise<PurchaseOutcome>;
  restore(): Promise<Entitlement>;
  /** Rejects unless the answer is definite. */
  getEntitlement(): Promise<Entitlement>;
  openSubscriptionManagement(): Promise<void>;
}
