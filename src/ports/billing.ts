import type { Unsubscribe } from './subscription';

export type PaidPlan = 'monthly' | 'yearly' | 'lifetime';

export interface Entitlement {
  premium: boolean;
  plan: PaidPlan | 'none';
  expiresAt: Date | null;
  inTrial: boolean;
  lastCheckedAt: Date;
}

export interface Product {
  plan: PaidPlan;
  /** The store's localized price. */
  displayPrice: string;
  /** Null unless this user is eligible for the trial. */
  trialDays: number | null;
}

export type PurchaseOutcome = 'purchased' | 'pending' | 'cancelled';

export interface Billing {
  /** Starts handling transactions. Each is finished only after `saveEntitlement` resolves. */
  connect(saveEntitlement: (entitlement: Entitlement) => Promise<void>): Unsubscribe;
  getProducts(): Promise<Product[]>;
  purchase(plan: PaidPlan): Promise<PurchaseOutcome>;
  restore(): Promise<Entitlement>;
  /** Rejects unless the answer is definite. */
  getEntitlement(): Promise<Entitlement>;
  openSubscriptionManagement(): Promise<void>;
}
