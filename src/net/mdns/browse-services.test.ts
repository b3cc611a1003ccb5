import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { createCannedPrimitives } from '../../../test/canned/create-canned-primitives';
import type { CannedUdpHandler } from '../../../test/canned/network';
import {
  createMdnsRecords,
  createMdnsResponder,
  encodeMdnsResponse,
} from '../../../test/support/discovery';
import { browseServices } from './browse-services';

const IP = '192.0.2.20';
const RECORDS = createMdnsRecords(IP, 'printer.local', [
  {
    name: 'Office Printer',
    type: '_ipp._tcp',
    port: 631,
    txt: ['TY=Laser=2', 'ty=other', 'duplex'],
  },
]);
const SERVICE = {
  name: 'Office Printer',
  type: '_ipp._tcp',
  host: 'printer.local',
  ip: IP,
  port: 631,
  txt: { ty: 'Laser=2', duplex: '' },
};

async function browseResponder(handler: CannedUdpHandler) {
  const primitives = createCannedPrimitives({ hosts: { [IP]: { udp: { 5353: handler } } } });
  const browsing = browseServices(primitives, '_ipp._tcp');
  await vi.runAllTimersAsync();
  return { services: await browsing, primitives };
}

describe('browseServices', () => {
  beforeEach(() => void vi.useFakeTimers());
  afterEach(() => void vi.useRealTimers());

  test('asks for the SRV, TXT and A records that an answer leaves out', async () => {
    const { services } = await browseResponder(createMdnsResponder(RECORDS));
    expect(services).toEqual([SERVICE]);
  });

  test('repeats a follow-up to the group when the responder ignores unicast', async () => {
    const respond = createMdnsResponder(RECORDS);
    const { services } = await browseResponder((query) => (query.ip === IP ? [] : respond(query)));
    expect(services).toEqual([SERVICE]);
  });

  test('sends no follow-up after a complete answer', async () => {
    const { primitives } = await browseResponder(() => [encodeMdnsResponse(RECORDS)]);
    expect(primitives.calls).toHaveLength(1);
  });

  test('keeps a service whose TXT and A records never arrive', async () => {
    const records = RECORDS.filter(({ type }) => type === 'PTR' || type === 'SRV');
    const { services } = await browseResponder(createMdnsResponder(records));
    expect(services).toEqual([{ ...SERVICE, txt: {} }]);
  });

  test('reads the records that follow a malformed one', async () => {
    const response = encodeMdnsResponse([{ name: 'x', type: 'TXT', data: ['a'] }, ...RECORDS]);
    const firstTypeOffset = 12 + 3 + 1;
    response[firstTypeOffset] = 33; // An SRV record with two bytes of data.
    const { services } = await browseResponder(() => [response]);
    expect(services).toEqual([SERVICE]);
  });

  test('ignores a goodbye', async () => {
    const goodbye = encodeMdnsResponse(RECORDS.map((record) => ({ ...record, ttl: 0 })));
    const { services } = await browseResponder(() => [goodbye]);
    expect(services).toEqual([]);
  });

  test('stops following up on a responder that keeps naming new instances', async () => {
    let instanceCount = 0;
    const createPointer = () => ({
      name: '_ipp._tcp.local',
      type: 'PTR' as const,
      data: `${(instanceCount += 1)}._ipp._tcp.local`,
    });
    const startedAtMs = Date.now();
    await browseResponder(() => [encodeMdnsResponse(Array.from({ length: 10 }, createPointer))]);
    expect(Date.now() - startedAtMs).toBeLessThanOrEqual(3000);
  });

  test("uses only the system's browser where there is one", async () => {
    const primitives = createCannedPrimitives({
      capabilities: { hasSystemServiceBrowser: true, canMulticast: false },
      systemServices: [{ ...SERVICE, txt: { TY: 'Laser' } }],
    });
    const browsing = browseServices(primitives, ['_ipp._tcp']);
    await vi.runAllTimersAsync();
    expect(await browsing).toEqual([{ ...SERVICE, txt: { ty: 'Laser' } }]);
    expect(primitives.sentDatagrams).toEqual([]);
  });
});
