import { afterAll, afterEach, beforeAll, expect, jest, test } from '@jest/globals';
import { act, fireEvent, render, screen } from '@testing-library/react-native/pure';
import { requestForegroundPermissionsAsync } from 'expo-location';
import { router } from 'expo-router';
import { AppRegistry, Linking } from 'react-native';
import { createProbePrimitives } from '../../modules/net-probe/src/create-probe-primitives';
import { URL_SCHEME, WIDGET_URL } from '../../src/config/app-identity';
import { DAY_MS } from '../../src/text/time';
import { findTool, TOOLS } from '../../src/tools/registry';
import { createCannedPrimitives } from '../canned/create-canned-primitives';
import { WIFI_NETWORK } from '../support/network';
import { API_URL, EXAMPLE_NETWORK, SITE_IP } from './support/example-network';
import { createFakePhoneServices } from './support/fake-phone-services';

// One launch of index.ts, with only its native modules replaced. The tests run in order.

jest.mock('../../modules/net-probe/src/create-probe-primitives');
jest.mock('expo-sqlite', () => jest.requireActual('./support/fake-expo-sqlite'));
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('expo-location', () => {
  let response = { status: 'undetermined', granted: false };
  return {
    getForegroundPermissionsAsync: async () => response,
    requestForegroundPermissionsAsync: jest.fn(
      async () => (response = { status: 'granted', granted: true }),
    ),
  };
});

/** expo-iap's native module, for a store with no products and no purchases. */
const EMPTY_STORE = {
  initConnection: async () => true,
  endConnection: async () => true,
  setPurchaseUpdatedListenerOptions: async () => undefined,
  fetchProducts: async () => [],
  getAvailableItems: async () => [],
  getPendingTransactionsIOS: async () => [],
};

const TOOL_VALUES: Record<string, Record<string, string>> = {
  lan: { target: '192.168.1.0/27' },
  ping: { target: 'example.com', count: '3' },
  rdns: { target: SITE_IP },
  subnet: { target: '192.168.1.10/24' },
  wol: { target: '00:00:5E:00:53:01' },
};
const DEFAULT_VALUES = { target: 'example.com' };

/** The example backend has no payloads, so the speed test fails after its latency phase. */
const RUN_STATUSES: Record<string, RegExp> = { speed: /^Failed ·/ };

/** In fake time. */
const RUN_WAIT_OPTIONS = { timeout: 120_000, interval: 500 };

const services = createFakePhoneServices();
const primitives = createCannedPrimitives(EXAMPLE_NETWORK);
const consoleError = jest.spyOn(console, 'error');
const consoleWarn = jest.spyOn(console, 'warn');

async function pressButton(name: string | RegExp): Promise<void> {
  await fireEvent.press(await screen.findByRole('button', { name }));
}

async function openScreen(pathname: string, params?: Record<string, string>): Promise<void> {
  await act(() => {
    if (router.canDismiss()) router.dismissAll();
    router.navigate({ pathname, params });
  });
}

async function deliverLink(url: string): Promise<void> {
  const [, handleLink] = jest.mocked(Linking.addEventListener).mock.lastCall!;
  await act(() => handleLink({ url }));
}

beforeAll(async () => {
  jest.useFakeTimers();
  process.env.EXPO_PUBLIC_API_URL = API_URL;
  jest.mocked(createProbePrimitives).mockReturnValue(primitives);
  Object.assign(globalThis.expo.modules, {
    ExpoIap: EMPTY_STORE,
    NetProbe: { getNetworkState: async () => WIFI_NETWORK },
    PhoneServices: services,
  });
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');

  await import('../../index');

  const [, getRootComponent] = registerComponent.mock.calls.find(([name]) => name === 'main')!;
  const Root = getRootComponent();
  await render(<Root />);
});
afterEach(() => {
  const errors = [...consoleError.mock.calls];
  consoleError.mockClear();
  expect(errors).toEqual([]);
});
afterAll(() => screen.unmount());

test('a first launch shows onboarding', async () => {
  expect(await screen.findByText('What brings you here?')).toBeTruthy();
});

test('launching logs no warning', () => {
  expect(consoleWarn).not.toHaveBeenCalled();
});

test('launching raises no permission prompt', () => {
  expect(services.requestLocalNetworkPermission).not.toHaveBeenCalled();
  expect(requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});

test("launching excludes the database's directory from backups", () => {
  expect(services.excludeFromBackup).toHaveBeenCalledWith('/documents/SQLite');
});

test('onboarding leads to Home, which shows the SSID', async () => {
  for (const name of ['Continue', 'I understand', 'Continue', 'Continue']) await pressButton(name);

  expect(await screen.findByText('Example Wi-Fi')).toBeTruthy();
});

test('the widget receives the addresses', async () => {
  expect(JSON.parse((await services.readWidgetSnapshot())!)).toEqual({
    localIp: '192.168.1.100',
    gateway: '192.168.1.1',
    latency: null,
  });
});

test.each([
  ['/history', 'No runs yet'],
  ['/favourites', 'No favourites yet'],
  ['/settings', 'Clear all data'],
  ['/paywall', 'Premium'],
  ['/no-such-screen', 'There is nothing here'],
])('%s renders', async (pathname, text) => {
  await openScreen(pathname);

  expect(await screen.findByText(text)).toBeTruthy();
});

test("the widget's link opens Network info", async () => {
  await deliverLink(WIDGET_URL);

  expect(await screen.findByRole('heading', { name: 'Network info' })).toBeTruthy();
});

test('a link prefills a tool', async () => {
  await deliverLink(`${URL_SCHEME}://tool/ping?target=example.org`);

  expect(await screen.findByDisplayValue('example.org')).toBeTruthy();
});

test('neither the launch nor a link has started a probe', async () => {
  await act(() => jest.advanceTimersByTimeAsync(1000));

  expect(primitives.calls).toEqual([]);
});

test.each([...TOOLS])('$id renders its form and its result', async (tool) => {
  // A guided check uses up other tools' free runs, so each tool runs on its own day.
  jest.setSystemTime(Date.now() + DAY_MS);
  await openScreen(`/tool/${tool.id}`, TOOL_VALUES[tool.id] ?? DEFAULT_VALUES);

  await pressButton(tool.runLabel ?? 'Run');

  const status = RUN_STATUSES[tool.id] ?? /^Finished ·/;
  expect(await screen.findByText(status, {}, RUN_WAIT_OPTIONS)).toBeTruthy();
  expect(screen.getByRole('heading', { name: tool.title })).toBeTruthy();
});

test('a stored result renders', async () => {
  await openScreen('/history');

  await pressButton(new RegExp(`^(?!Delete).*${findTool('subnet')!.title}`));

  expect(await screen.findByRole('button', { name: 'Delete result' })).toBeTruthy();
});

test('"Clear all data" clears the widget', async () => {
  await openScreen('/settings');

  await pressButton('Clear all data');
  await pressButton('Delete everything');

  await screen.findByText('What brings you here?');
  expect(await services.readWidgetSnapshot()).toBeNull();
});
