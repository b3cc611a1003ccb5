import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { openMemoryConnection, openMemoryDatabase } from '../../dev/node-sqlite';
import { launchAppStore } from '../../test/support/app-store';
import { createLink } from '../../test/support/network';
import { saveEntitlement } from '../db/entitlement';
import { wolTargets } from '../db/schema/wol-targets';
import { MINUTE_MS } from '../text/time';
import { findTool } from '../tools/registry';

const LIFETIME = {
  premium: true,
  plan: 'lifetime',
  expiresAt: null,
  inTrial: false,
  lastCheckedAt: new Date(0),
};

beforeEach(() => void vi.useFakeTimers({ now: new Date(2027, 0, 8, 23, 50) }));
afterEach(() => void vi.useRealTimers());

const flushTasks = () => vi.advanceTimersByTimeAsync(0);

async function runOnGateway(app, toolId, values = {}) {
  const session = app.getSession(findTool(toolId));
  await session.prefill({ target: '192.168.1.1', ...values });
  await session.start();
  await vi.advanceTimersByTimeAsync(5000);
  return session;
}

async function launchWithCachedPurchase(getEntitlement) {
  const connection = openMemoryConnection();
  await saveEntitlement(await openMemoryDatabase(connection), LIFETIME);
  const launched = await launchAppStore({ database: connection, billing: { getEntitlement } });
  await flushTasks();
  return launched;
}

describe('runs', () => {
  test('a double tap starts one run', async () => {
    const { app } = await launchAppStore();
    const session = app.getSession(findTool('trace'));
    await session.prefill({ target: '192.168.1.1' });
    const outcomes = await Promise.all([session.start(), session.start()]);
    expect(outcomes.map((outcome) => outcome?.kind)).toEqual(['started', undefined]);
  });

  test('the free run comes back at midnight with the app open', async () => {
    const { app } = await launchAppStore();
    await runOnGateway(app, 'trace');
    expect(app.premium.isUsedUp('trace')).toBe(true);
    await vi.advanceTimersByTimeAsync(10 * MINUTE_MS);
    expect(app.premium.isUsedUp('trace')).toBe(false);
  });

  test('the screen stays awake only during a run', async () => {
    const { app, ports } = await launchAppStore();
    const session = await runOnGateway(app, 'ping');
    expect(ports.device.setKeepAwake.mock.calls).toEqual([[true]]);
    await session.stop();
    expect(ports.device.setKeepAwake).toHaveBeenLastCalledWith(false);
  });
});

describe('the entitlement', () => {
  test('a free user causes no check', async () => {
    const { ports, setForeground } = await launchAppStore();
    setForeground(true);
    await flushTasks();
    expect(ports.billing.getEntitlement).not.toHaveBeenCalled();
  });

  test.each([
    ['never answers', () => new Promise(() => undefined)],
    ['fails', () => Promise.reject(new Error('503'))],
  ])('the cache opens the app as premium when the backend %s', async (_name, getEntitlement) => {
    const { app } = await launchWithCachedPurchase(getEntitlement);
    expect(app.premium.isPremium).toBe(true);
  });

  test('a definite no ends premium', async () => {
    const { app } = await launchWithCachedPurchase(async () => ({ ...LIFETIME, premium: false }));
    expect(app.premium.isPremium).toBe(false);
  });
});

describe('the widget', () => {
  test('gets the gateway round trip that a run measured', async () => {
    const { app, ports } = await launchAppStore();
    await runOnGateway(app, 'ping', { count: '1' });
    expect(await ports.widget.readSnapshot()).toEqual({
      localIp: '192.168.1.100',
      gateway: '192.168.1.1',
      latency: { rttMs: 4, measuredAt: expect.any(Number) },
    });
  });

  test('loses the latency on another network', async () => {
    const { app, ports, setNetwork } = await launchAppStore();
    await runOnGateway(app, 'ping', { count: '1' });
    setNetwork({ links: [createLink({ gateways: ['192.168.1.254'] })] });
    await flushTasks();
    expect(await ports.widget.readSnapshot()).toMatchObject({
      gateway: '192.168.1.254',
      latency: null,
    });
  });

  test('is emptied by "Clear all data", even in the middle of a run', async () => {
    const { app, ports } = await launchAppStore();
    await runOnGateway(app, 'ping');
    await app.clearAllData();
    await flushTasks();
    expect(await ports.widget.readSnapshot()).toBeNull();
  });
});

test('"Clear all data" spares only the entitlement', async () => {
  const { app, ports } = await launchAppStore();
  await runOnGateway(app, 'trace');
  await app.favourites.add(findTool('ping'), 'example.com', {});
  await app.database
    .insert(wolTargets)
    .values({ id: 'pc', name: 'PC', mac: '00:00:5E:00:53:01', broadcastIp: '192.168.1.255' });
  await saveEntitlement(app.database, LIFETIME);

  await app.clearAllData();

  const tablesWithRows = [];
  for (const [name] of await ports.database.execute(
    "SELECT name FROM sqlite_master WHERE type = 'table'",
    [],
  )) {
    if ((await ports.database.execute(`SELECT 1 FROM ${name}`, [])).length > 0)
      tablesWithRows.push(name);
  }
  expect(tablesWithRows).toEqual(['entitlements']);
});

test.each([
  ['granted', 'Home'],
  ['denied', 'Unknown (location off)'],
  ['approximate', 'Unknown (precise location needed)'],
])('with location %s the Wi-Fi reads %j', async (permission, expected) => {
  const { app } = await launchAppStore({ permissions: { getLocation: async () => permission } });
  expect(app.network.wifiLabel).toBe(expected);
});

test('permissions are read again on return from the system settings', async () => {
  let permission = 'denied';
  const { app, setForeground } = await launchAppStore({
    permissions: { getLocalNetwork: async () => permission },
  });
  permission = 'granted';
  setForeground(true);
  await flushTasks();
  expect(app.network.localNetworkPermission).toBe('granted');
});
