import * as fc from 'fast-check';
import * as v from 'valibot';
import { describe, expect, test } from 'vitest';
import {
  createMdnsRecords,
  encodeMdnsResponse,
  encodeNodeStatus,
  encodeSsdpResponse,
  renderUpnpDescription,
} from '../../../../test/support/discovery';
import { createMdnsDatagrams } from '../../../net/mdns/query-mdns';
import { parseMdnsResponse, ResponderRecords } from '../../../net/mdns/responder-records';
import { parseNodeStatus } from '../../../net/netbios/node-status';
import { parseDescriptionUrl } from '../../../net/ssdp/fetch-description';
import { parseSsdpMessage } from '../../../net/ssdp/message';
import { parseDescription } from '../../../net/ssdp/parse-description';
import { lanResultSchema } from '../result';
import { describeDevice } from './describe-device';
import { createObservations, type Observations } from './observations';

const IP = '192.0.2.20';

/** Overwrites a few bytes of a valid message, which reaches deeper than random bytes do. */
function corruptBytes(message: Uint8Array): fc.Arbitrary<Uint8Array> {
  const edits = fc.array(fc.tuple(fc.nat(message.length - 1), fc.nat(255)), { maxLength: 6 });
  return fc
    .tuple(edits, fc.option(fc.nat(message.length), { freq: 2 }))
    .map(([byteEdits, length]) => {
      const bytes = Uint8Array.from(message);
      for (const [offset, value] of byteEdits) bytes[offset] = value;
      return bytes.slice(0, length ?? bytes.length);
    });
}

function expectStorableDevice(observations: Partial<Observations>): void {
  const device = describeDevice({ ...createObservations(IP), ...observations }, null);
  expect(v.is(lanResultSchema.entries.devices, [device])).toBe(true);
  const texts = [
    device.name,
    device.hostname,
    device.model,
    device.manufacturer,
    ...device.services,
    ...device.identities,
  ];
  expect(texts.join('')).not.toMatch(/\p{Cc}/u);
}

describe('a corrupt announcement still gives a storable, printable device', () => {
  test('mDNS', async () => {
    const response = encodeMdnsResponse([
      ...createMdnsRecords(IP, 'printer.local', [
        { name: 'Office', type: '_ipp._tcp', txt: ['ty=Laser', 'mac=00005E005301'] },
      ]),
      { name: 'printer.local', type: 'AAAA', data: 'fe80::200:5eff:fe00:5301' },
    ]);
    await fc.assert(
      fc.property(corruptBytes(response), (bytes) => {
        const responder = new ResponderRecords(IP);
        responder.addRecords(parseMdnsResponse(bytes));
        expect(() =>
          createMdnsDatagrams({ ip: IP, questions: responder.listMissingQuestions() }),
        ).not.toThrow();
        expectStorableDevice({
          services: responder.listServices(),
          mdnsHostname: responder.findHostname(),
          ipv6Addresses: responder.listIpv6Addresses(),
        });
      }),
    );
  });

  test('NetBIOS', async () => {
    await fc.assert(
      fc.property(corruptBytes(encodeNodeStatus('STUDY-PC', [0, 0, 0x5e, 0, 0x53, 1])), (bytes) => {
        expectStorableDevice({ nodeStatus: parseNodeStatus(bytes) });
      }),
    );
  });

  test('SSDP', async () => {
    const response = encodeSsdpResponse([
      `LOCATION: http://${IP}:8200/a/root.xml?b`,
      'USN: uuid:abcd-1234-5678',
      'WAKEUP: MAC=00:00:5e:00:53:01',
    ]);
    await fc.assert(
      fc.property(corruptBytes(response), (bytes) => {
        const announcement = parseSsdpMessage(bytes);
        expect(parseDescriptionUrl(announcement?.location ?? null, IP)?.path ?? '/').toMatch(
          /^\/[!-~]*$/,
        );
        expectStorableDevice({ announcements: announcement ? [announcement] : [] });
      }),
    );
  });

  test('UPnP', async () => {
    const xml = renderUpnpDescription(
      '<friendlyName>A&#38;B&amp;</friendlyName><modelName><![CDATA[Box]]></modelName><UDN>uuid:abcd-1234</UDN>',
    );
    await fc.assert(
      fc.property(corruptBytes(new TextEncoder().encode(xml)), (bytes) => {
        const description = parseDescription(new TextDecoder().decode(bytes));
        expectStorableDevice({ descriptions: description ? [description] : [] });
      }),
    );
  });
});
