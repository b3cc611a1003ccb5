import { getTableColumns } from 'drizzle-orm';
import type { Entitlement } from '../ports/billing';
import type { Database } from './database';
import { entitlements } from './schema/entitlement';

const ENTITLEMENT_ID = 1;

export async function findEntitlement(database: Database): Promise<Entitlement | null> {
  const { id, ...columns } = getTableColumns(entitlements);
  return (await database.select(columns).from(entitlements).get()) ?? null;
}

export async function saveEntitlement(database: Database, entitlement: Entitlement): Promise<void> {
  await database
    .insert(entitlements)
    .values({ ...entitlement, id: ENTITLEMENT_ID })
    .onConflictDoUpdate({ target: entitlements.id, set: entitlement });
}
