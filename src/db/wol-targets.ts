import { eq, sql } from 'drizzle-orm';
import type { Database } from './database';
import { wolTargets, type WolTarget } from './schema/wol-targets';

export function listWolTargets(database: Database): Promise<WolTarget[]> {
  return database
    .select()
    .from(wolTargets)
    .orderBy(sql`${wolTargets.name} COLLATE NOCASE`, wolTargets.mac);
}

/** Inserts the target, or replaces the one with the same `id`. */
export async function saveWolTarget(database: Database, target: WolTarget): Promise<void> {
  await database
    .insert(wolTargets)
    .values(target)
    .onConflictDoUpdate({ target: wolTargets.id, set: target });
}

export async function deleteWolTarget(database: Database, id: string): Promise<void> {
  await database.delete(wolTargets).where(eq(wolTargets.id, id));
}
