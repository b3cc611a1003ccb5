import type { Entitlement } from '../../ports/billing';

export interface Evidence {
  cached: Entitlement | null;
  /** The backend's answers, one for each purchase token that it could check. */
  verified: Entitlement[];
  /** True when the store listed its purchases and the backend answered for every token. */
  isComplete: boolean;
}

function findLongestLasting(entitlements: Entitlement[]): Entitlement | undefined {
  const getEndMs = ({ expiresAt }: Entitlement): number =>
    expiresAt?.getTime() ?? Number.MAX_SAFE_INTEGER;
  return [...entitlements].sort((first, second) => getEndMs(second) - getEndMs(first))[0];
}

/**
 * Returns the entitlement to save, or null when the cached one must stand. One verified purchase
 * is enough to grant premium, but only complete evidence ends or shortens it.
 */
export function chooseEntitlement({ cached, verified, isComplete }: Evidence): Entitlement | null {
  const granted = verified.filter((entitlement) => entitlement.premium);
  if (!isComplete) {
    const longest = findLongestLasting(cached?.premium ? [...granted, cached] : granted);
    return longest && longest !== cached ? longest : null;
  }
  return (
    findLongestLasting(granted) ??
    findLongestLasting(verified) ?? {
      premium: false,
      plan: cached?.plan ?? 'none',
      expiresAt: null,
      inTrial: false,
      lastCheckedAt: new Date(),
      purchaseToken: null,
    }
  );
}
