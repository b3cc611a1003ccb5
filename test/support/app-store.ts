import { vi } from 'vitest';
import { openMemoryConnection, readMigrationBundle } from '../../dev/node-sqlite';
import { createClock } from '../../src/adapters/system-clock';
import { createProbes } from '../../src/net/create-probes';
import type { NetworkState } from '../../src/ports/network';
import type { Ports } from '../../src/ports/ports';
import type { WidgetSnapshot } from '../../src/ports/widget';
import { AppStore } from '../../src/stores/app-store';
import { createCannedPrimitives } from '../canned/create-canned-primitives';
import { WIFI_NETWORK } from './network';

function createEmitter<Value>() {
  const listeners = new Set<(value: Value) => void>();
  return {
    emit: (value: Value) => [...listeners].forEach((listener) => listener(value)),
    subscribe(listener: (value: Value) => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}

/** Launches the real stores, already onboarded, over stand-in ports. Use it with fake timers. */
export async function launchAppStore(
  overrides: { [Name in keyof Ports]?: Partial<Ports[Name]> } = {},
) {
  const networkEvents = createEmitter<NetworkState>();
  const foregroundEvents = createEmitter<boolean>();
  let widgetSnapshot: WidgetSnapshot | null = null;
  const ports = {
    apiUrl: null,
    billing: { connect: vi.fn(), getEntitlement: vi.fn(), ...overrides.billing },
    clock: createClock(() => Date.now()),
    database: overrides.database ?? openMemoryConnection(),
    device: {
      readSsid: async () => 'Home',
      playHaptic: vi.fn(),
      setKeepAwake: vi.fn(),
      subscribeToForeground: foregroundEvents.subscribe,
    },
    network: { getState: async () => WIFI_NETWORK, subscribe: networkEvents.subscribe },
    permissions: {
      getLocalNetwork: async () => 'granted',
      getLocation: async () => 'granted',
      ...overrides.permissions,
    },
    probes: createProbes(createCannedPrimitives({ hosts: { '192.168.1.1': { rttMs: 4 } } })),
    widget: {
      readSnapshot: async () => widgetSnapshot,
      writeSnapshot: async (snapshot: WidgetSnapshot | null) => void (widgetSnapshot = snapshot),
    },
  } as unknown as Ports;

  const app = new AppStore(ports, readMigrationBundle());
  await app.launch();
  await app.profile.completeOnboarding([], new Date());
  return { app, ports, setNetwork: networkEvents.emit, setForeground: foregroundEvents.emit };
}
