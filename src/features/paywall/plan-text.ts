import type { Entitlement, PaidPlan, Product } from '../../ports/billing';
import { formatDate } from '../../text/time';

export const PLAN_NAMES: Record<PaidPlan, string> = {
  monthly: 'Monthly',
  yearly: 'Yearly',
  lifetime: 'Lifetime',
};

const PLAN_PERIODS: Record<PaidPlan, string> = {
  monthly: 'a month',
  yearly: 'a year',
  lifetime: 'once',
};

export function formatBilledAmount(product: Product): string {
  return `${product.displayPrice} ${PLAN_PERIODS[product.plan]}`;
}

export function formatPurchaseLabel(product: Product): string {
  return `${product.plan === 'lifetime' ? 'Buy' : 'Subscribe'} for ${formatBilledAmount(product)}`;
}

export function describePlan({ plan, trialDays }: Product): string {
  if (plan === 'lifetime') return 'Pay once and keep it';
  return trialDays === null ? 'Renews until you cancel' : `After a ${trialDays}-day free trial`;
}

/** The renewal terms that both stores require beside the purchase button. */
export function describeTerms(product: Product): string {
  if (product.plan === 'lifetime') {
    return `One payment of ${product.displayPrice}, charged to your store account. Nothing renews.`;
  }
  const amount = formatBilledAmount(product);
  const charge =
    product.trialDays === null ? amount : `Free for ${product.trialDays} days, then ${amount}`;
  return `${charge}, charged to your store account. It renews automatically unless you cancel in your store account at least 24 hours before the period ends.`;
}

export function describeActivePlan(entitlement: Entitlement, nowMs: number): string {
  const { expiresAt } = entitlement;
  if (expiresAt === null) return 'Yours for good';
  if (expiresAt.getTime() < nowMs) return 'Waiting for the store to confirm the renewal';
  return `${entitlement.inTrial ? 'Free trial' : 'Active'} until ${formatDate(expiresAt)}`;
}
