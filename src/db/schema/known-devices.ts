import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** As of the last scan that found the device. Times are milliseconds since the Unix epoch. */
export interface KnownDevice {
  identities: string[];
  ip: string;
  hostname: string | null;
  name: string | null;
  kind: string;
  isRouter: boolean;
  /** Whether the last scan of its address found it. */
  isPresent: boolean;
  firstSeenAt: number;
  lastSeenAt: number;
}

/** A network is recognized by the identities of its devices, and never by its Wi-Fi name. */
export const knownNetworks = sqliteTable('known_networks', {
  id: text('id').primaryKey(),
  subnet: text('subnet').notNull(),
  /** The CIDR ranges that a scan has covered to its end. Only there can a device be new. */
  scannedRanges: text('scanned_ranges', { mode: 'json' }).$type<string[]>().notNull(),
  lastScanAt: integer('last_scan_at').notNull(),
  /** One column, because every scan reads and replaces all of them. */
  devices: text('devices', { mode: 'json' }).$type<KnownDevice[]>().notNull(),
});

/** Names that the user gave. They belong to identities, so they outlive a forgotten network. */
export const deviceNames = sqliteTable('device_names', {
  id: text('id').primaryKey(),
  name: text('name').notNull(),
  identities: text('identities', { mode: 'json' }).$type<string[]>().notNull(),
  /** Identities of other devices in the same scan. They confine a host name to its network. */
  neighborIdentities: text('neighbor_identities', { mode: 'json' }).$type<string[]>().notNull(),
});

export type KnownNetwork = typeof knownNetworks.$inferSelect;
export type DeviceName = typeof deviceNames.$inferSelect;
