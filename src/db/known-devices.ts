import { desc, eq, notInArray } from 'drizzle-orm';
import type { Database } from './database';
import {
  deviceNames,
  knownNetworks,
  type DeviceName,
  type KnownNetwork,
} from './schema/known-devices';

/** Beyond this, the network that was scanned longest ago is forgotten. */
export const MAX_KNOWN_NETWORKS = 50;

/** Returns the networks that use `subnet`, the most recently scanned first. */
export function listKnownNetworks(database: Database, subnet: string): Promise<KnownNetwork[]> {
  return database
    .select()
    .from(knownNetworks)
    .where(eq(knownNetworks.subnet, subnet))
    .orderBy(desc(knownNetworks.lastScanAt));
}

export async function saveKnownNetwork(database: Database, network: KnownNetwork): Promise<void> {
  const keptIds = database
    .select({ id: knownNetworks.id })
    .from(knownNetworks)
    .orderBy(desc(knownNetworks.lastScanAt))
    .limit(MAX_KNOWN_NETWORKS);
  await database.batch([
    database.delete(knownNetworks).where(eq(knownNetworks.id, network.id)),
    database.insert(knownNetworks).values(network),
    database.delete(knownNetworks).where(notInArray(knownNetworks.id, keptIds)),
  ]);
}

export function listDeviceNames(database: Database): Promise<DeviceName[]> {
  return database.select().from(deviceNames);
}

export async function saveDeviceName(database: Database, deviceName: DeviceName): Promise<void> {
  await database
    .insert(deviceNames)
    .values(deviceName)
    .onConflictDoUpdate({ target: deviceNames.id, set: deviceName });
}

export async function deleteDeviceName(database: Database, id: string): Promise<void> {
  await database.delete(deviceNames).where(eq(deviceNames.id, id));
}
