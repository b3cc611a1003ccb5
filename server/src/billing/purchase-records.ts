import { createHash } from 'node:crypto';
import { and, eq, gt, inArray } from 'drizzle-orm';
import type { PurchaseState } from '../../../src/wire/billing';
import type { ServerContext } from '../context';
import { premiumPurchases, retiredPurchases } from '../db/schema/billing';

const DAY_MS = 86_400_000;
/** Outlasts the app's daily check, so an active subscriber always has a row. */
const RETENTION_DAYS = 3;

export type RetiredStatus = typeof retiredPurchases.$inferSelect.status;

/** A Google token is a bearer credential, so the database holds only hashes. */
function hashId(id: string): string {
  return createHash('sha256').update(id).digest('base64url');
}

/** Keeps a premium state for use during a store outage. Any other state deletes it. */
export async function saveCheckedState(
  { database, now }: ServerContext,
  id: string,
  state: PurchaseState,
): Promise<void> {
  const idHash = hashId(id);
  if (!state.premium) {
    await database.run((orm) =>
      orm.delete(premiumPurchases).where(eq(premiumPurchases.idHash, idHash)),
    );
    return;
  }
  const expiresAt = new Date((Math.floor(now() / DAY_MS) + RETENTION_DAYS) * DAY_MS);
  await database.run((orm) =>
    orm
      .insert(premiumPurchases)
      .values({ idHash, state, expiresAt })
      .onConflictDoUpdate({ target: premiumPurchases.idHash, set: { state, expiresAt } }),
  );
}

/** Returns the last checked state if it was premium and its paid period has not ended. */
export async function findPremiumState(
  { database, now }: ServerContext,
  id: string,
): Promise<PurchaseState | null> {
  const isRetained = gt(premiumPurchases.expiresAt, new Date(now()));
  const [row] = await database.run((orm) =>
    orm
      .select()
      .from(premiumPurchases)
      .where(and(eq(premiumPurchases.idHash, hashId(id)), isRetained)),
  );
  return row && (row.state.expiresAtMs ?? Infinity) > now() ? row.state : null;
}

export async function retirePurchase(
  { database }: ServerContext,
  id: string,
  status: RetiredStatus,
): Promise<void> {
  const idHash = hashId(id);
  await database.run(async (orm) => {
    await orm.insert(retiredPurchases).values({ idHash, status }).onConflictDoNothing();
    await orm.delete(premiumPurchases).where(eq(premiumPurchases.idHash, idHash));
  });
}

export async function findRetiredStatus(
  { database }: ServerContext,
  ids: string[],
): Promise<RetiredStatus | null> {
  const [row] = await database.run((orm) =>
    orm
      .select()
      .from(retiredPurchases)
      .where(inArray(retiredPurchases.idHash, ids.map(hashId))),
  );
  return row?.status ?? null;
}
