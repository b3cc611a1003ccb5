import { describe, expect, test } from 'vitest';
import { createTestDevice, createTestResult } from '../../../test/support/lan-result';
import { describeProduct } from './labels';
import { createLanTable, formatLanText, summarizeLanResult } from './report';
import { reduceLanEvents } from './result';
import { searchDevices } from './search';

const PRINTER = createTestDevice(20, {
  name: 'Office Printer',
  customName: 'Upstairs',
  kind: 'printer',
  mac: '00:00:5E:00:53:01',
  vendor: 'Example',
  services: ['_ipp._tcp'],
  change: 'new',
});
const SILENT_DEVICE = createTestDevice(200, { isAnswering: false, rttMs: null });
const RESULT = createTestResult([PRINTER, SILENT_DEVICE], {
  absentDevices: [
    {
      ip: '192.168.1.21',
      name: 'TV',
      customName: null,
      kind: 'tv',
      identities: [],
      firstSeenAt: 0,
      lastSeenAt: 0,
      isNewlyGone: true,
    },
  ],
});

describe('the report', () => {
  test('counts new and gone devices in the summary', () => {
    expect(summarizeLanResult(RESULT, 'success').text).toBe('2 devices, 1 new, 1 gone');
  });

  test('says in the text that a device is only seen', () => {
    expect(formatLanText(RESULT)).toContain(
      '192.168.1.200  Unknown device\nStatus: Seen, not answering',
    );
  });

  test('has a table row for each found and each gone device', () => {
    const { columns, rows } = createLanTable(RESULT);
    expect(
      rows.map((row) => Object.fromEntries(columns.map((column, index) => [column, row[index]]))),
    ).toMatchObject([
      { Name: 'Upstairs', 'MAC vendor': 'Example', 'Response time (ms)': 2, Change: 'New' },
      { Name: null, 'Response time (ms)': null, Status: 'Seen, not answering' },
      { Name: 'TV', Change: 'Gone', 'Last seen': '1970-01-01T00:00:00.000Z' },
    ]);
  });
});

describe('describeProduct', () => {
  test.each([
    [{ vendor: 'Brother industries', model: 'Brother HL-L2350DW' }, 'Brother HL-L2350DW'],
    [{ vendor: 'Google', model: 'Chromecast' }, 'Google Chromecast'],
    [{ model: 'AudioAccessory5,1' }, 'HomePod'],
  ])('describes %o', (fields, expected) => {
    expect(describeProduct(createTestDevice(20, fields))).toBe(expected);
  });
});

describe('searchDevices', () => {
  test.each(['upstairs', 'OFFICE example', 'printing', '5e:00'])(
    'finds a device by "%s"',
    (query) => {
      expect(searchDevices(RESULT.devices, query)).toEqual([PRINTER]);
    },
  );
});

describe('reduceLanEvents', () => {
  test('keeps the object of an unchanged device, so that its row is not redrawn', () => {
    const event = { ...RESULT, updatedDevices: [createTestDevice(3)], removedIps: [] };
    expect(reduceLanEvents(RESULT, [event]).devices[1]).toBe(PRINTER);
  });
});
