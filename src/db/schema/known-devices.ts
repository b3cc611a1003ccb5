import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** A network is recognized by the identities of its devices, and never by its Wi-Fi name. */
export const knownNetworks = sqliteTable('known_networks', {
  id: text('id').primaryKey(),
  subnet: text('subnet').notNull(),
  /** The CIDR ranges that a scan has covered to its end. Only there can a device be new. */
  scannedRanges: text('scanned_ranges', { mode: 'json' }).$type<string[]>().notNull(),
  lastScanAt: integer('last_scan_at').notNull(),
});

export const knownDevices = sqliteTable(
  'known_devices',
  {
    id: integer('id').primaryKey(),
    networkId: text('network_id').notNull(),
    identities: text('identities', { mode: 'json' }).$type<string[]>().notNull(),
    // The next five are as of the last scan that found the device.
    ip: text('ip').notNull(),
    hostname: text('hostname'),
    name: text('name'),
    kind: text('kind').notNull(),
    isRouter: integer('is_router', { mode: 'boolean' }).notNull(),
    /** Whether the last scan of its address found it. */
    isPresent: integer('is_present', { mode: 'boolean' }).notNull(),
    firstSeenAt: integer('first_seen_at').notNull(),
    lastSeenAt: integer('last_seen_at').notNull(),
  },
  (table) => [index('known_devices_network_id').on(table.networkId)],
);

/** Names that the user gave. They belong to identities, so they outlive the rows above. */
export const deviceNames = sqliteTable('device_names', {
  id: text('id').primaryKey(),
  name: text('name').notNull(),
  identities: text('identities', { mode: 'json' }).$type<string[]>().notNull(),
  /** Identities of other devices in the same scan. They confine a host name to its network. */
  neighborIdentities: text('neighbor_identities', { mode: 'json' }).$type<string[]>().notNull(),
});

export type KnownDevice = Omit<typeof knownDevices.$inferSelect, 'id' | 'networkId'>;
export type KnownNetwork = typeof knownNetworks.$inferSelect & { devices: KnownDevice[] };
export type DeviceName = typeof deviceNames.$inferSelect;
