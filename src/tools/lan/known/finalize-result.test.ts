import { beforeEach, describe, expect, test } from 'vitest';
import { openMemoryDatabase } from '../../../../dev/node-sqlite';
import { createTestDevice, createTestResult } from '../../../../test/support/lan-result';
import type { Database } from '../../../db/database';
import { listDeviceNames, saveDeviceName } from '../../../db/known-devices';
import type { RunStatus } from '../../../runs/run-status';
import { DAY_MS } from '../../../text/time';
import type { LanDevice, LanResult } from '../result';
import { applyDeviceNames, createDeviceName } from './device-names';
import { finalizeLanResult } from './finalize-result';

const ROUTER = createTestDevice(1, {
  role: 'router',
  kind: 'router',
  identities: ['upnp:router-a'],
});
const PRINTER = createTestDevice(20, {
  name: 'Printer',
  kind: 'printer',
  identities: ['uuid:printer-a', 'mdns:printer'],
});
const TV = createTestDevice(21, { name: 'TV', kind: 'tv', identities: ['cast:tv-a'] });
const LAPTOP = createTestDevice(30, { kind: 'computer', identities: ['mac:00:00:5e:00:53:01'] });
const GARAGE = createTestDevice(40, { identities: ['mdns:garage'] });
const HOME = [ROUTER, PRINTER, TV];
const OTHER_HOME = [
  { ...ROUTER, identities: ['upnp:router-b'] },
  { ...PRINTER, identities: ['uuid:printer-b', 'mdns:printer'] },
];

let database: Database;
let dayCount: number;

beforeEach(async () => {
  database = await openMemoryDatabase();
  dayCount = 0;
});

/** Each scan happens one day after the previous one. */
function finishScan(
  devices: LanDevice[],
  fields: Partial<LanResult> = {},
  status: RunStatus = 'success',
) {
  dayCount += 1;
  return finalizeLanResult(
    { result: createTestResult(devices, fields), status, startedAt: new Date(dayCount * DAY_MS) },
    database,
  );
}

function moveDevice(device: LanDevice, hostNumber: number): LanDevice {
  return { ...device, ip: `192.168.1.${hostNumber}` };
}

function listChanges({ devices, absentDevices }: LanResult): string[] {
  return [
    ...devices.filter(({ change }) => change !== null).map(({ ip, change }) => `${change} ${ip}`),
    ...absentDevices.filter(({ isNewlyGone }) => isNewlyGone).map(({ ip }) => `gone ${ip}`),
  ].map((text) => text.replace('192.168.1', ''));
}

async function compareScans(...scans: LanDevice[][]): Promise<string[]> {
  let changes: string[] = [];
  for (const devices of scans) changes = listChanges(await finishScan(devices));
  return changes;
}

describe('what changed', () => {
  const anonymous = createTestDevice(50);
  const leased = createTestDevice(50, { hostname: 'kim-phone.lan' });

  test.each<[string, LanDevice[][], string[]]>([
    ['nothing in a first scan', [HOME], []],
    ['a new device', [HOME, [...HOME, LAPTOP]], ['new .30']],
    ['a device that is gone', [HOME, [ROUTER, TV]], ['gone .20']],
    ['a gone device only once', [HOME, [ROUTER, TV], [ROUTER, TV]], []],
    ['a device that is back', [HOME, [ROUTER, TV], HOME], ['returned .20']],
    ['a new address as a move', [HOME, [ROUTER, TV, moveDevice(PRINTER, 77)]], ['moved .77']],
    [
      'a stranger on a known address',
      [HOME, [ROUTER, TV, moveDevice(LAPTOP, 20)]],
      ['new .20', 'gone .20'],
    ],
    ['a new device that announces nothing', [HOME, [...HOME, anonymous]], ['new .50']],
    ['a gone device that announced nothing', [[...HOME, anonymous], HOME], ['gone .50']],
    [
      'a move by its DHCP name',
      [
        [...HOME, leased],
        [...HOME, moveDevice(leased, 51)],
      ],
      ['moved .51'],
    ],
    [
      'nothing when an anonymous device may have moved',
      [
        [...HOME, anonymous],
        [...HOME, moveDevice(anonymous, 51)],
      ],
      [],
    ],
    ['nothing when a device stops announcing', [HOME, [ROUTER, TV, createTestDevice(20)]], []],
    [
      'nothing when a device starts announcing',
      [
        [...HOME, createTestDevice(30)],
        [...HOME, LAPTOP],
      ],
      [],
    ],
    [
      'nothing for a second interface',
      [
        [...HOME, LAPTOP],
        [...HOME, LAPTOP, moveDevice(LAPTOP, 31)],
      ],
      [],
    ],
    [
      'no new device for the ARP entry that a move leaves',
      [HOME, [ROUTER, TV, createTestDevice(20, { isAnswering: false }), moveDevice(PRINTER, 77)]],
      ['moved .77'],
    ],
  ])('reports %s', async (_name, scans, expected) => {
    expect(await compareScans(...scans)).toEqual(expected);
  });

  test('keeps when a gone device was first and last seen', async () => {
    await compareScans(HOME, HOME);
    const { absentDevices } = await finishScan([ROUTER, TV]);
    expect(absentDevices).toMatchObject([
      { name: 'Printer', firstSeenAt: DAY_MS, lastSeenAt: 2 * DAY_MS },
    ]);
  });

  test.each<RunStatus>(['cancelled', 'partial', 'failed'])(
    'claims nothing in a %s scan, or because of one',
    async (status) => {
      await finishScan(HOME);
      expect(listChanges(await finishScan([ROUTER, TV], {}, status))).toEqual([]);
      expect(listChanges(await finishScan(HOME))).toEqual([]);
    },
  );

  test('claims nothing gone outside a narrower range', async () => {
    await finishScan([...HOME, GARAGE]);
    expect(listChanges(await finishScan(HOME, { range: '192.168.1.0/27' }))).toEqual([]);
  });

  test('claims nothing new where no earlier scan looked', async () => {
    await finishScan(HOME, { range: '192.168.1.0/27' });
    expect(listChanges(await finishScan([...HOME, GARAGE]))).toEqual([]);
  });

  test('claims nothing behind a proxy', async () => {
    await finishScan([...HOME, anonymous]);
    expect(listChanges(await finishScan(HOME, { proxiedAddressCount: 250 }))).toEqual([]);
  });
});

describe('two homes on one subnet', () => {
  const silentRouter = { ...ROUTER, identities: [] };

  test.each<[string, LanDevice[], LanDevice[], string]>([
    ['share nothing', HOME, OTHER_HOME, 'first-scan'],
    ["share the user's laptop", [...HOME, LAPTOP], [...OTHER_HOME, LAPTOP], 'uncertain'],
    [
      'have only that laptop announcing',
      [silentRouter, LAPTOP],
      [silentRouter, LAPTOP, createTestDevice(50)],
      'uncertain',
    ],
    ['have routers with one factory UUID', HOME, [ROUTER, ...OTHER_HOME.slice(1)], 'uncertain'],
    ['announce nothing', [silentRouter, createTestDevice(50)], [silentRouter], 'uncertain'],
  ])('are not compared when they %s', async (_name, firstHome, secondHome, state) => {
    await finishScan(firstHome);
    const result = await finishScan(secondHome);
    expect(result.comparison).toEqual({ state });
    expect(listChanges(result)).toEqual([]);
  });

  test('are each compared with their own last scan', async () => {
    await compareScans(HOME, OTHER_HOME);
    const result = await finishScan([...HOME, LAPTOP]);
    expect(result.comparison).toEqual({ state: 'compared', previousScanAt: DAY_MS });
    expect(listChanges(result)).toEqual(['new .30']);
  });
});

describe('a name', () => {
  const anonymous = createTestDevice(50, { hostname: 'host-50.lan' });

  async function nameDevice(device: LanDevice): Promise<LanResult> {
    const result = await finishScan([ROUTER, TV, device]);
    await saveDeviceName(database, createDeviceName('name-id', 'Mine', device, result));
    return result;
  }

  function listNamedIps({ devices }: LanResult): string[] {
    return devices.filter(({ customName }) => customName === 'Mine').map(({ ip }) => ip);
  }

  test.each([
    ['UUID', PRINTER],
    ['UPnP identity', createTestDevice(25, { identities: ['upnp:media-a'] })],
    ['MAC', LAPTOP],
    ['mDNS host name', GARAGE],
  ])('follows its %s to a new address, and leaves the old one unnamed', async (_name, device) => {
    await nameDevice(device);
    const result = await finishScan([
      ROUTER,
      TV,
      { ...anonymous, ip: device.ip },
      moveDevice(device, 77),
    ]);
    expect(listNamedIps(result)).toEqual(['192.168.1.77']);
  });

  test.each([
    ['with the same address and host name', PRINTER, [ROUTER, TV, ...OTHER_HOME.slice(1)]],
    ['with the same host name in another home', GARAGE, [...OTHER_HOME, GARAGE]],
    ['that announces nothing, like the named device', anonymous, [ROUTER, TV, anonymous]],
  ])('does not pass to a stranger %s', async (_name, device, laterDevices) => {
    await nameDevice(device);
    expect(listNamedIps(await finishScan(laterDevices))).toEqual([]);
  });

  test('stays in its own scan for a device that announces nothing', async () => {
    const result = await nameDevice(anonymous);
    expect(listNamedIps(applyDeviceNames(result, await listDeviceNames(database)))).toEqual([
      anonymous.ip,
    ]);
  });

  test('is shown for a device that is gone', async () => {
    await nameDevice(PRINTER);
    expect((await finishScan([ROUTER, TV])).absentDevices).toMatchObject([{ customName: 'Mine' }]);
  });
});
