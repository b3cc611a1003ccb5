import type { Database } from './database';
import { profiles, type Profile } from './schema/profile';

/** The table holds one row. */
const PROFILE_ID = 'profile';

export async function findProfile(database: Database): Promise<Profile | null> {
  return (await database.select().from(profiles).get()) ?? null;
}

export async function insertProfile(
  database: Database,
  profile: Omit<Profile, 'id'>,
): Promise<void> {
  await database
    .insert(profiles)
    .values({ ...profile, id: PROFILE_ID })
    .onConflictDoNothing();
}

export async function updateProfile(database: Database, changes: Partial<Profile>): Promise<void> {
  await database.update(profiles).set(changes);
}
