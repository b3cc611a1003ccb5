import { desc, eq, notInArray } from 'drizzle-orm';
import { splitIntoChunks } from '../net/chunks';
import type { Database } from './database';
import {
  deviceNames,
  knownDevices,
  knownNetworks,
  type DeviceName,
  type KnownNetwork,
} from './schema/known-devices';

/** Beyond this, the network that was scanned longest ago is forgotten. */
export const MAX_KNOWN_NETWORKS = 50;
/** At ten columns, this stays under the 999 parameters that any SQLite build allows. */
const ROWS_PER_INSERT = 90;

/** Returns the networks that use `subnet`, the most recently scanned first. */
export async function listKnownNetworks(
  database: Database,
  subnet: string,
): Promise<KnownNetwork[]> {
  const networks = await database
    .select()
    .from(knownNetworks)
    .where(eq(knownNetworks.subnet, subnet))
    .orderBy(desc(knownNetworks.lastScanAt));
  return Promise.all(
    networks.map(async (network) => {
      const rows = await database
        .select()
        .from(knownDevices)
        .where(eq(knownDevices.networkId, network.id));
      return {
        ...network,
        devices: rows.map(({ id: _id, networkId: _networkId, ...device }) => device),
      };
    }),
  );
}

/** Replaces the network and its devices in one transaction. */
export async function saveKnownNetwork(
  database: Database,
  { devices, ...network }: KnownNetwork,
): Promise<void> {
  const rows = devices.map((device) => ({ ...device, networkId: network.id }));
  const keptIds = database
    .select({ id: knownNetworks.id })
    .from(knownNetworks)
    .orderBy(desc(knownNetworks.lastScanAt))
    .limit(MAX_KNOWN_NETWORKS);
  await database.batch([
    database
      .insert(knownNetworks)
      .values(network)
      .onConflictDoUpdate({ target: knownNetworks.id, set: network }),
    database.delete(knownDevices).where(eq(knownDevices.networkId, network.id)),
    ...splitIntoChunks(rows, ROWS_PER_INSERT).map((chunk) =>
      database.insert(knownDevices).values(chunk),
    ),
    database.delete(knownDevices).where(notInArray(knownDevices.networkId, keptIds)),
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
