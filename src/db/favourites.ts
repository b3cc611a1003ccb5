import { desc, eq } from 'drizzle-orm';
import type { Database } from './database';
import { favourites, type Favourite } from './schema/favourites';

export async function listFavourites(database: Database): Promise<Favourite[]> {
  return database.select().from(favourites).orderBy(desc(favourites.createdAt));
}

export async function insertFavourite(database: Database, favourite: Favourite): Promise<void> {
  await database.insert(favourites).values(favourite).onConflictDoNothing();
}

export async function renameFavourite(
  database: Database,
  id: string,
  label: string,
): Promise<void> {
  await database.update(favourites).set({ label }).where(eq(favourites.id, id));
}

export async function deleteFavourite(database: Database, id: string): Promise<void> {
  await database.delete(favourites).where(eq(favourites.id, id));
}
