import { decode, encode } from '@dnsquery/dns-packet';
import { getReverseName } from '../../src/net/dns/reverse';
import type { CannedHost, CannedUdpHandler } from '../canned/network';

export interface TestRecord {
  name: string;
  type: 'A' | 'AAAA' | 'PTR' | 'SRV' | 'TXT';
  data: string | string[] | { port: number; target: string };
  ttl?: number;
}

export interface TestService {
  name: string;
  type: string;
  port?: number;
  txt?: string[];
}

export function encodeMdnsResponse(records: TestRecord[]): Uint8Array {
  const answers = records.map((record) => ({
    ttl: 10,
    ...record,
    data: Array.isArray(record.data) ? [...record.data] : record.data,
  }));
  return encode({ type: 'response', answers } as Parameters<typeof encode>[0]);
}

export function createMdnsRecords(
  ip: string,
  hostname: string,
  services: TestService[],
): TestRecord[] {
  return [
    { name: hostname, type: 'A', data: ip },
    { name: getReverseName(ip), type: 'PTR', data: hostname },
    ...services.flatMap(({ name, type, port = 80, txt = [''] }): TestRecord[] => [
      { name: '_services._dns-sd._udp.local', type: 'PTR', data: `${type}.local` },
      { name: `${type}.local`, type: 'PTR', data: `${name}.${type}.local` },
      { name: `${name}.${type}.local`, type: 'SRV', data: { port, target: hostname } },
      { name: `${name}.${type}.local`, type: 'TXT', data: txt },
    ]),
  ];
}

/** Answers exactly what is asked, with no additional records, so every step needs a follow-up. */
export function createMdnsResponder(records: TestRecord[]): CannedUdpHandler {
  return ({ bytes }) => {
    const questions = decode(bytes).questions ?? [];
    const answers = records.filter((record) =>
      questions.some(({ name, type }) => name === record.name && type === record.type),
    );
    return answers.length === 0 ? [] : [encodeMdnsResponse(answers)];
  };
}

export function createMdnsHost(
  ip: string,
  hostname: string,
  services: TestService[] = [],
): CannedHost {
  return { udp: { 5353: createMdnsResponder(createMdnsRecords(ip, hostname, services)) } };
}

export function encodeNodeStatus(name: string, macBytes: number[]): Uint8Array {
  const encodeText = (text: string): number[] => [...new TextEncoder().encode(text)];
  const data = [
    2,
    ...[...encodeText('WORKGROUP'.padEnd(15)), 0x00, 0x84, 0x00],
    ...[...encodeText(name.padEnd(15)), 0x00, 0x04, 0x00],
    ...macBytes,
  ];
  const header = [0, 1, 0x84, 0, 0, 0, 0, 1, 0, 0, 0, 0];
  const recordName = [32, ...encodeText('CK'.padEnd(32, 'A')), 0];
  return Uint8Array.from([
    ...header,
    ...recordName,
    ...[0, 0x21, 0, 1, 0, 0, 0, 0, 0, data.length],
    ...data,
  ]);
}

export function encodeSsdpResponse(headers: string[]): Uint8Array {
  return new TextEncoder().encode(['HTTP/1.1 200 OK', ...headers, '\r\n'].join('\r\n'));
}

export function renderUpnpDescription(deviceXml: string): string {
  return `<?xml version="1.0"?><root xmlns="urn:schemas-upnp-org:device-1-0"><device>${deviceXml}</device></root>`;
}

/** Answers SSDP with `location`, and any request to port 8200 with `httpResponse`. */
export function createUpnpHost(location: string, uuid: string, httpResponse: string): CannedHost {
  return {
    udp: {
      1900: () => [
        encodeSsdpResponse([`LOCATION: ${location}`, `USN: uuid:${uuid}::upnp:rootdevice`]),
      ],
    },
    tcp: {
      8200: {
        async onConnection(connection) {
          await connection.read();
          connection.write(httpResponse);
          connection.end();
        },
      },
    },
  };
}
