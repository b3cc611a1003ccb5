import { expect, test } from 'vitest';
import {
  openMemoryConnection,
  openMemoryDatabase,
  readMigrationBundle,
} from '../../dev/node-sqlite';
import { createHistoryRow, insertHistoryRow } from '../../test/support/history';
import { chargeFreeRun, listUsedUpTools } from './daily-usage';
import { buildHistoryInsert, listHistoryRows, MAX_HISTORY_ENTRIES } from './history';
import { migrateDatabase } from './migrate';

test('entry 501 prunes the oldest, even after the clock was set back', async () => {
  const database = await openMemoryDatabase();
  for (let index = 0; index <= MAX_HISTORY_ENTRIES; index++) {
    await insertHistoryRow(database, { id: `run-${index}`, startedAt: new Date(1000 - index) });
  }
  const ids = (await listHistoryRows(database)).map(({ id }) => id);
  expect([ids.length, ids[0], ids.at(-1)]).toEqual([500, 'run-500', 'run-1']);
});

test('a free run is not charged when its history row cannot be written', async () => {
  const database = await openMemoryDatabase();
  await insertHistoryRow(database);
  const duplicateInsert = buildHistoryInsert(database, createHistoryRow());
  await expect(
    chargeFreeRun(database, { date: '2027-01-08', tool: 'tls' }, duplicateInsert),
  ).rejects.toThrow();
  expect(await listUsedUpTools(database, '2027-01-08')).toEqual([]);
});

test('a migration that fails leaves the data as it was', async () => {
  const connection = openMemoryConnection();
  const database = await openMemoryDatabase(connection);
  await insertHistoryRow(database);
  const migrations = {
    ...readMigrationBundle().migrations,
    '9999_bad.sql': 'DELETE FROM history_entries;--> statement-breakpoint\nNOT SQL',
  };
  await expect(migrateDatabase(connection, { migrations })).rejects.toThrow();
  expect(await listHistoryRows(await openMemoryDatabase(connection))).toHaveLength(1);
});
