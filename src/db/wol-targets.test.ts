import { expect, test } from 'vitest';
import { openMemoryDatabase } from '../../dev/node-sqlite';
import type { WolTarget } from './schema/wol-targets';
import { deleteWolTarget, listWolTargets, saveWolTarget } from './wol-targets';

function createTarget(name: string): WolTarget {
  return {
    id: name,
    name,
    mac: '00:00:5E:00:53:01',
    broadcastIp: '192.168.1.255',
    port: 9,
    deviceIp: '192.168.1.24',
  };
}

async function createDatabaseWithTargets(...names: string[]) {
  const database = await openMemoryDatabase();
  for (const name of names) await saveWolTarget(database, createTarget(name));
  return database;
}

test('lists targets by name, ignoring case', async () => {
  const database = await createDatabaseWithTargets('Study PC', 'nas', 'Attic');
  expect((await listWolTargets(database)).map(({ name }) => name)).toEqual([
    'Attic',
    'nas',
    'Study PC',
  ]);
});

test('saving under an existing ID replaces the target', async () => {
  const database = await createDatabaseWithTargets('nas');
  const editedTarget = { ...createTarget('nas'), name: 'Backup', port: 7, deviceIp: null };
  await saveWolTarget(database, editedTarget);
  expect(await listWolTargets(database)).toEqual([editedTarget]);
});

test('deletes only the named target', async () => {
  const database = await createDatabaseWithTargets('nas', 'Attic');
  await deleteWolTarget(database, 'nas');
  expect(await listWolTargets(database)).toEqual([createTarget('Attic')]);
});
