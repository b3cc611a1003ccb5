import type { Entitlement } from '../ports/billing';
import { DAY_MS, HOUR_MS } from '../text/time';

/** How long past its expiry a cached subscription is honored while the backend gives no answer. */
const OFFLINE_GRACE_MS = 16 * DAY_MS;
/** Often enough to notice a refund. */
const CHECK_INTERVAL_MS = DAY_MS;
/** Often enough to notice a renewal. */
const EXPIRED_CHECK_INTERVAL_MS = HOUR_MS;

export function grantsPremium(entitlement: Entitlement | null, nowMs: number): boolean {
  if (!entitlement?.premium) return false;
  return (
    entitlement.expiresAt === null || nowMs <= entitlement.expiresAt.getTime() + OFFLINE_GRACE_MS
  );
}

/** Never true without a purchase, so a free user causes no traffic. */
export function isCheckDue(entitlement: Entitlement | null, nowMs: number): boolean {
  if (!entitlement || entitlement.plan === 'none') return false;
  const isExpired = entitlement.expiresAt !== null && entitlement.expiresAt.getTime() <= nowMs;
  const intervalMs =
    entitlement.premium && isExpired ? EXPIRED_CHECK_INTERVAL_MS : CHECK_INTERVAL_MS;
  return Math.abs(nowMs - entitlement.lastCheckedAt.getTime()) >= intervalMs;
}
