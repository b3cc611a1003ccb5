import { beforeEach, describe, expect, jest, test } from '@jest/globals';
import { File } from 'expo-file-system';
import { getForegroundPermissionsAsync, type LocationPermissionResponse } from 'expo-location';
import { shareAsync } from 'expo-sharing';
import { AppState, type AppStateStatus } from 'react-native';
import WifiManager from 'react-native-wifi-reborn';
import { createPhoneDevice } from '../../src/adapters/phone-device';
import { createPhonePermissions } from '../../src/adapters/phone-permissions';
import { createPhoneWidget } from '../../src/adapters/phone-widget';
import { createFakePhoneServices } from './support/fake-phone-services';

jest.mock('expo-location', () => ({ getForegroundPermissionsAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-wifi-reborn', () => ({ getCurrentWifiSSID: jest.fn() }));

const GRANT = { status: 'granted', granted: true };
const SNAPSHOT = {
  localIp: '192.168.1.100',
  gateway: '192.168.1.1',
  latency: { rttMs: 3.2, measuredAt: 1_800_000_000_000 },
};

const services = createFakePhoneServices();
const permissions = createPhonePermissions(services);
const device = createPhoneDevice(services, permissions);
const widget = createPhoneWidget(services);

function setLocationResponse(response: object): void {
  jest
    .mocked(getForegroundPermissionsAsync)
    .mockResolvedValue(response as LocationPermissionResponse);
}

beforeEach(() => {
  jest.clearAllMocks();
});

test.each([
  { response: { status: 'undetermined', granted: false }, expected: 'undetermined' },
  {
    response: { status: 'denied', granted: false, ios: { accuracy: 'reduced' } },
    expected: 'denied',
  },
  { response: { ...GRANT, ios: { accuracy: 'full' } }, expected: 'granted' },
  { response: { ...GRANT, ios: { accuracy: 'reduced' } }, expected: 'approximate' },
  { response: { ...GRANT, android: { accuracy: 'fine' } }, expected: 'granted' },
  { response: { ...GRANT, android: { accuracy: 'coarse' } }, expected: 'approximate' },
])('location response %# reads as $expected', async ({ response, expected }) => {
  setLocationResponse(response);

  expect(await permissions.getLocation()).toBe(expected);
});

describe('readSsid', () => {
  test('uses react-native-wifi-reborn', async () => {
    setLocationResponse(GRANT);
    jest.mocked(WifiManager.getCurrentWifiSSID).mockResolvedValue('Office');

    expect(await device.readSsid()).toBe('Office');
  });

  test('falls back to the native module when the library fails', async () => {
    setLocationResponse(GRANT);
    jest.mocked(WifiManager.getCurrentWifiSSID).mockRejectedValue(new Error('couldNotDetectSSID'));

    expect(await device.readSsid()).toBe('Example Wi-Fi');
  });

  test('does not call the library, which would prompt, before location is granted', async () => {
    setLocationResponse({ status: 'undetermined', granted: false });

    expect(await device.readSsid()).toBeNull();
    expect(WifiManager.getCurrentWifiSSID).not.toHaveBeenCalled();
  });
});

test.each<{ cause: string; events: (AppStateStatus | 'hidden')[]; expected: boolean[] }>([
  { cause: 'an iOS prompt', events: ['inactive', 'active'], expected: [] },
  { cause: 'an Android share sheet', events: ['background', 'active'], expected: [] },
  { cause: 'another app', events: ['background', 'hidden', 'active'], expected: [false, true] },
])('$cause reports the foreground changes $expected', ({ events, expected }) => {
  const changes: boolean[] = [];
  device.subscribeToForeground((isForeground) => changes.push(isForeground));
  const [, handleChange] = jest.mocked(AppState.addEventListener).mock.calls[0]!;
  const [, handleHidden] = services.addListener.mock.calls[0]!;

  for (const event of events) {
    if (event === 'hidden') handleHidden();
    else handleChange(event);
  }

  expect(changes).toEqual(expected);
});

test('a shared file holds its content under a name without path separators', async () => {
  await device.shareFile({ name: 'lan 192.168.1.0/24.csv', mimeType: 'text/csv', content: 'a,b' });

  const [uri, options] = jest.mocked(shareAsync).mock.calls[0]!;
  expect(uri).toMatch(/\/shared\/lan-192\.168\.1\.0-24\.csv$/);
  expect(options).toEqual({ mimeType: 'text/csv' });
  expect(await new File(uri).text()).toBe('a,b');
});

describe('the widget store', () => {
  test('returns what was written', async () => {
    await widget.writeSnapshot(SNAPSHOT);

    expect(await widget.readSnapshot()).toEqual(SNAPSHOT);
  });

  test('never receives an SSID', async () => {
    const snapshotWithSsid = { ...SNAPSHOT, ssid: 'Office' };

    await widget.writeSnapshot(snapshotWithSsid);

    expect(services.writeWidgetSnapshot).toHaveBeenCalledWith(JSON.stringify(SNAPSHOT));
  });

  test('is deleted by a null snapshot', async () => {
    await widget.writeSnapshot(null);

    expect(services.writeWidgetSnapshot).toHaveBeenCalledWith(null);
  });

  test.each([null, '{', '{"localIp":1}'])('reads %s as no data', async (json) => {
    await services.writeWidgetSnapshot(json);

    expect(await widget.readSnapshot()).toBeNull();
  });
});
