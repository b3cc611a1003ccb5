import { describe, expect, test } from 'vitest';
import { createCannedPrimitives } from '../../../test/canned/create-canned-primitives';
import {
  createUpnpHost,
  encodeSsdpResponse,
  renderUpnpDescription,
} from '../../../test/support/discovery';
import { fetchDescription, parseDescriptionUrl } from './fetch-description';
import { parseSsdpMessage } from './message';
import { parseDescription } from './parse-description';

const IP = '192.0.2.25';
const LOCATION = `http://${IP}:8200/root.xml`;

describe('parseSsdpMessage', () => {
  test('reads headers in any case', () => {
    const response = encodeSsdpResponse([
      `Location:${LOCATION}`,
      'usn: uuid:ABCD-1234::upnp:rootdevice',
      'WAKEUP: MAC=00:00:5e:00:53:01;Timeout=10',
    ]);
    expect(parseSsdpMessage(response)).toEqual({
      location: LOCATION,
      uuid: 'abcd-1234',
      wakeUpMac: '00:00:5e:00:53:01',
    });
  });

  test.each([
    ['a search', 'M-SEARCH * HTTP/1.1\r\nST: ssdp:all\r\n\r\n'],
    ['a goodbye', 'NOTIFY * HTTP/1.1\r\nNTS: ssdp:byebye\r\n\r\n'],
    ['an oversized message', `HTTP/1.1 200 OK\r\nUSN: ${'x'.repeat(3000)}\r\n\r\n`],
  ])('rejects %s', (_name, text) => {
    expect(parseSsdpMessage(new TextEncoder().encode(text))).toBeNull();
  });
});

describe('parseDescriptionUrl', () => {
  test("accepts the announcer's own address", () => {
    expect(parseDescriptionUrl(LOCATION, IP)).toMatchObject({
      host: IP,
      port: 8200,
      path: '/root.xml',
    });
  });

  test.each([
    'http://192.0.2.1/reboot',
    'http://example.com/',
    `http://${IP}@192.0.2.1/`,
    `http://${IP}.example.com/`,
    `ftp://${IP}/`,
    null,
  ])('refuses %s', (location) => {
    expect(parseDescriptionUrl(location, IP)).toBeNull();
  });
});

describe('parseDescription', () => {
  test('reads the root device and not an embedded one', () => {
    const xml = renderUpnpDescription(
      '<deviceList><device><friendlyName>Inner</friendlyName></device></deviceList><friendlyName>Outer</friendlyName><modelName>7590</modelName><UDN>uuid:ABCD</UDN>',
    );
    expect(parseDescription(xml)).toEqual({
      deviceType: null,
      friendlyName: 'Outer',
      manufacturer: null,
      modelName: '7590',
      uuid: 'abcd',
      mac: null,
    });
  });

  test('decodes character references', () => {
    const xml = renderUpnpDescription('<friendlyName>Kim&#39;s R&amp;D</friendlyName>');
    expect(parseDescription(xml)?.friendlyName).toBe("Kim's R&D");
  });

  test.each([
    [
      'a DTD',
      '<!DOCTYPE root [<!ENTITY a "b">]><root><device><modelName>&a;</modelName></device></root>',
    ],
    ['deep nesting', renderUpnpDescription('<a>'.repeat(50) + '</a>'.repeat(50))],
    ['a web page', '<html><body>Sign in</body></html>'],
  ])('rejects %s', (_name, xml) => {
    expect(parseDescription(xml)).toBeNull();
  });
});

describe('fetchDescription', () => {
  test.each([
    [
      'a redirect',
      'HTTP/1.1 302 Found\r\nLocation: http://192.0.2.1/\r\nContent-Length: 0\r\n\r\n',
    ],
    [
      'an oversized document',
      `HTTP/1.1 200 OK\r\n\r\n${renderUpnpDescription(`<modelName>${'x'.repeat(70_000)}</modelName>`)}`,
    ],
    ['a reply that is not HTTP', 'SSH-2.0-Example\r\n'],
  ])('gives up after one request on %s', async (_name, response) => {
    const primitives = createCannedPrimitives({
      hosts: { [IP]: createUpnpHost(LOCATION, 'abcd', response) },
    });
    const url = parseDescriptionUrl(LOCATION, IP)!;
    expect(await fetchDescription(primitives, url, new AbortController().signal)).toBeNull();
    expect(primitives.calls.map(({ name }) => name)).toEqual(['openStream']);
  });
});
