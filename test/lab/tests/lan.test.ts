import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import {
  ADDRESSES,
  describeDevice,
  DEVICES,
  enableProxyArp,
  runProbe,
  startCapture,
  startLab,
  startProbe,
  withLab,
  type CapturedPacket,
  type Lab,
} from '..';
import { openMemoryDatabase } from '../../../dev/node-sqlite';
import { saveDeviceName } from '../../../src/db/known-devices';
import { createDeviceName } from '../../../src/tools/lan/known/device-names';
import { finalizeLanResult } from '../../../src/tools/lan/known/finalize-result';
import type { LanResult } from '../../../src/tools/lan/result';
import {
  discoverWithNmap,
  listFoundIps,
  listLabIps,
  listMisnamedIps,
  scanLab,
  type ScanReport,
} from '../lan/scan';

const PRINTER_IP = '192.168.1.20';
const MEDIA_SERVER_IP = '192.168.1.25';
const ROUTER_AND_PHONE = [ADDRESSES.router.ipv4, ADDRESSES.phone.ipv4];

function describeDevices(...names: string[]) {
  return DEVICES.filter(({ name }) => names.includes(name)).map((device) => describeDevice(device));
}

function findDevice({ devices }: LanResult, ip: string) {
  return devices.find((device) => device.ip === ip);
}

describe('an unprivileged scan of the default range', () => {
  let lab: Lab;
  let report: ScanReport;
  let arpRequests: CapturedPacket[];

  beforeAll(async () => {
    lab = await startLab({ parts: ['devices'] });
    const capture = await startCapture(
      lab,
      'phone',
      `arp src host ${ADDRESSES.phone.ipv4} and ether broadcast`,
    );
    report = await scanLab(lab);
    arpRequests = await capture.stop();
  });
  afterAll(() => lab.stop());

  test('finds the same hosts as nmap does with privileges', async () => {
    const { ips } = await discoverWithNmap(lab, report.result.range);
    expect(listFoundIps(report.result)).toEqual(listLabIps());
    expect(ips.sort()).toEqual(listLabIps().sort());
  });

  test('names devices by mDNS, NetBIOS, UPnP and reverse DNS', () => {
    expect(listMisnamedIps(report.result)).toEqual([]);
  });

  test.each([
    [ADDRESSES.router.ipv4, { role: 'router', kind: 'router' }],
    [ADDRESSES.phone.ipv4, { role: 'self' }],
    [
      PRINTER_IP,
      {
        hostname: 'printer.local',
        kind: 'printer',
        model: 'Brother HL-L2350DW',
        services: ['_ipp._tcp'],
      },
    ],
    ['192.168.1.22', { kind: 'tv', mac: 'F0:18:98:00:00:22', vendor: 'Apple' }],
    ['192.168.1.24', { kind: 'computer', mac: null }],
    [MEDIA_SERVER_IP, { kind: 'storage', model: 'Media Box 2' }],
  ])('describes %s', (ip, expected) => {
    expect(findDevice(report.result, ip)).toMatchObject(expected);
  });

  test('marks exactly the devices that drop every packet as not answering', () => {
    const silentIps = DEVICES.filter(({ behavior }) => behavior === 'silent').map(({ ip }) => ip);
    expect(
      report.result.devices.filter(({ isAnswering }) => !isAnswering).map(({ ip }) => ip),
    ).toEqual(silentIps);
  });

  test('spreads its first ARP requests at 500 a second', () => {
    const firstRequestTimes = new Map(
      arpRequests.map(({ summary, timestampMs }) => [summary, timestampMs] as const).reverse(),
    );
    const spanMs =
      Math.max(...firstRequestTimes.values()) - Math.min(...firstRequestTimes.values());
    expect(firstRequestTimes.size).toBeGreaterThan(240);
    // The first request can leave a few milliseconds late, which shortens the span.
    expect(spanMs).toBeGreaterThan(480);
  });

  test('keeps the devices found when it is stopped', async () => {
    const probe = startProbe<LanResult | null>(lab, 'lan');
    await probe.waitForEntry(
      ({ resultJson }) => resultJson !== null && findDevice(resultJson, PRINTER_IP) !== undefined,
    );
    const { entry } = await probe.stop();
    expect(entry).toMatchObject({ status: 'cancelled', resultJson: { comparison: null } });
    expect(listFoundIps(entry.resultJson!)).toContain(PRINTER_IP);
  });
});

// Each test has a lab of its own, and mostly waits for timeouts.
describe.concurrent('other networks', () => {
  test.each([
    [true, []],
    // MiniDLNA binds its SSDP socket to the group address, so it never hears a unicast search.
    [false, [MEDIA_SERVER_IP]],
  ])(
    "iOS's methods find all that answer, within 64 sockets, with canMulticast=%s",
    (canMulticast, unnamedIps) =>
      withLab({ parts: ['devices'] }, async (lab) => {
        const { result, peakSocketCount } = await scanLab(lab, {
          capabilities: { canProbeNeighbors: false, canMulticast },
        });
        expect(listFoundIps(result)).toEqual(listLabIps(({ behavior }) => behavior !== 'silent'));
        expect(listMisnamedIps(result)).toEqual(unnamedIps);
        expect(peakSocketCount).toBeLessThanOrEqual(64);
      }),
  );

  test.each([
    ['ARP', false, 0],
    ["ARP after Linux's default delay", false, 80],
    ['ARP, ping and TCP', true, 0],
  ])(
    'a router that answers %s for every address gives a warning and no invented device',
    (_name, answersIp, delayCentiseconds) =>
      withLab({ extraHosts: describeDevices('printer') }, async (lab) => {
        await enableProxyArp(lab, { answersIp });
        await lab.execChecked(
          'router',
          `echo ${delayCentiseconds} >/proc/sys/net/ipv4/neigh/lan0/proxy_delay`,
        );
        const { result } = await scanLab(lab, { target: '192.168.1.0/25' });
        expect(listFoundIps(result)).toEqual(listLabIps(({ name }) => name === 'printer'));
        expect(result.proxiedAddressCount).toBeGreaterThan(90);
      }),
  );

  test("a device that has just left, and lingers in the kernel's cache, is seen but not answering", () =>
    withLab({ extraHosts: describeDevices('printer') }, async (lab) => {
      await lab.execChecked('phone', ['ping', '-c', '1', PRINTER_IP]);
      await lab.execChecked('printer', 'ip link set eth0 down');
      const { entry } = await runProbe<LanResult>(lab, 'lan', `${PRINTER_IP}/32`);
      expect(entry.resultJson.devices).toMatchObject([{ ip: PRINTER_IP, isAnswering: false }]);
    }));

  test('a routed range shows only the hosts that answer', () =>
    withLab({ parts: ['dns', 'blackhole'] }, async (lab) => {
      const { result } = await scanLab(lab, { target: '198.51.100.0/25' });
      expect(listFoundIps(result)).toEqual([ADDRESSES.serverGateway.ipv4, ADDRESSES.dns.ipv4]);
    }));

  test('on a /20, the default is the /22 around the phone', () =>
    withLab({ lanPrefixLength: 20 }, async (lab) => {
      const { result } = await scanLab(lab);
      expect(result).toMatchObject({ range: '192.168.0.0/22', broadcastIp: '192.168.15.255' });
      expect(listFoundIps(result)).toEqual(ROUTER_AND_PHONE);
    }));

  test('a name follows the printer to a new address, and not the stranger that takes its old one', () =>
    withLab({ extraHosts: describeDevices('printer', 'media', 'sensor-2') }, async (lab) => {
      const database = await openMemoryDatabase();
      async function scanAndRecord() {
        const { result } = await scanLab(lab, { target: '192.168.1.0/27' });
        return finalizeLanResult({ result, status: 'success', startedAt: new Date() }, database);
      }
      const moveHost = (name: string, ip: string) =>
        lab.execChecked(name, `ip -4 address flush dev eth0 && ip address add ${ip}/24 dev eth0`);

      const firstResult = await scanAndRecord();
      await saveDeviceName(
        database,
        createDeviceName('id', 'Upstairs', findDevice(firstResult, PRINTER_IP)!, firstResult),
      );
      await moveHost('printer', '192.168.1.10');
      await moveHost('sensor-2', PRINTER_IP);
      await lab.waitForSuccess(
        'phone',
        'dig +short +time=1 +tries=1 -p 5353 @192.168.1.10 -x 192.168.1.10',
      );
      const result = await scanAndRecord();

      expect(findDevice(result, '192.168.1.10')).toMatchObject({
        customName: 'Upstairs',
        change: 'moved',
        previousIp: PRINTER_IP,
      });
      expect(findDevice(result, PRINTER_IP)).toMatchObject({ customName: null, change: 'new' });
    }));
});
