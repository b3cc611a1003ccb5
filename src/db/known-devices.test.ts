import { describe, expect, test } from 'vitest';
import {
  openMemoryConnection,
  openMemoryDatabase,
  readMigrationBundle,
} from '../../dev/node-sqlite';
import { listKnownNetworks, MAX_KNOWN_NETWORKS, saveKnownNetwork } from './known-devices';
import { migrateDatabase } from './migrate';
import type { KnownNetwork } from './schema/known-devices';

const SUBNET = '192.168.0.0/22';

/** One row for each table of the first migration. */
const FIRST_VERSION_ROWS = {
  daily_usage: { date: '2027-01-01', tool: 'lan', runs: 1 },
  entitlements: { id: 1, premium: 1, plan: 'lifetime', in_trial: 0, last_checked_at: 5 },
  favourites: {
    id: 'f',
    tool: 'dns',
    target: 'example.org',
    params: '{}',
    label: 'Site',
    created_at: 5,
  },
  history_entries: {
    id: 'h',
    tool: 'ping',
    target: '192.0.2.1',
    params: '{}',
    status: 'success',
    started_at: 5,
    duration_ms: 9,
    result_summary: 'Fast',
    result_tone: 'good',
    result_json: '{"version":1}',
  },
  profiles: {
    id: 'p',
    goals: '[]',
    onboarded_at: 5,
    notice_accepted_at: 5,
    theme: 'dark',
    ping_interval_ms: 1000,
  },
  wol_targets: {
    id: 'w',
    name: 'PC',
    mac: '00:00:5E:00:53:01',
    broadcast_ip: '192.0.2.255',
    port: 9,
  },
};

function createNetwork(lastScanAt: number, deviceCount = 1): KnownNetwork {
  const devices = Array.from({ length: deviceCount }, (_, index) => ({
    identities: [`upnp:device-${index}`],
    ip: `192.168.${index >> 8}.${index & 0xff}`,
    hostname: null,
    name: null,
    kind: 'unknown',
    isRouter: false,
    isPresent: true,
    firstSeenAt: lastScanAt,
    lastSeenAt: lastScanAt,
  }));
  return {
    id: `network-${lastScanAt}`,
    subnet: SUBNET,
    scannedRanges: [SUBNET],
    lastScanAt,
    devices,
  };
}

describe('known networks', () => {
  test('replaces the devices of a network that is saved again', async () => {
    const database = await openMemoryDatabase();
    await saveKnownNetwork(database, createNetwork(1));
    await saveKnownNetwork(database, createNetwork(1, 1000));
    expect(await listKnownNetworks(database, SUBNET)).toEqual([createNetwork(1, 1000)]);
  });

  test('forgets the network scanned longest ago', async () => {
    const database = await openMemoryDatabase();
    for (let scanTime = 0; scanTime <= MAX_KNOWN_NETWORKS; scanTime += 1) {
      await saveKnownNetwork(database, createNetwork(scanTime));
    }
    expect((await listKnownNetworks(database, SUBNET)).at(-1)?.id).toBe('network-1');
  });

  test('opens a database made by the first migration alone, with all of its rows', async () => {
    const connection = openMemoryConnection();
    const firstMigration = Object.entries(readMigrationBundle().migrations).slice(0, 1);
    await migrateDatabase(connection, { migrations: Object.fromEntries(firstMigration) });
    for (const [table, row] of Object.entries(FIRST_VERSION_ROWS)) {
      const columns = Object.keys(row);
      await connection.execute(
        `INSERT INTO ${table} (${columns.join()}) VALUES (${columns.map(() => '?').join()})`,
        Object.values(row),
      );
    }

    const database = await openMemoryDatabase(connection);

    for (const [table, row] of Object.entries(FIRST_VERSION_ROWS)) {
      expect(
        await connection.execute(`SELECT ${Object.keys(row).join()} FROM ${table}`, []),
      ).toEqual([Object.values(row)]);
    }
    expect(await listKnownNetworks(database, SUBNET)).toEqual([]);
  });
});
