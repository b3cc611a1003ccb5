import { reaction } from 'mobx';
import { Platform } from 'react-native';
import { createClock } from '../../src/adapters/system-clock';
import { createProbes } from '../../src/net/create-probes';
import type { Clock } from '../../src/ports/clock';
import type { Ports } from '../../src/ports/ports';
import { createBrowserPlatform } from './browser-platform';
import type { DevStore } from './dev-store';
import type { DevPlatform } from './platform';
import { createSandboxBilling } from './sandbox-billing';
import { simulateConnection } from './simulated-network';

function createShiftedClock(dev: DevStore): Clock {
  const clock = createClock(() => Date.now() + dev.state.clockOffsetMs);
  return {
    now: clock.now,
    subscribe(listener) {
      let stopTicks = clock.subscribe(listener);
      const stopWatchingOffset = reaction(
        () => dev.state.clockOffsetMs,
        () => {
          stopTicks();
          stopTicks = clock.subscribe(listener);
          listener();
        },
      );
      return () => {
        stopTicks();
        stopWatchingOffset();
      };
    },
  };
}

async function loadPlatform(dev: DevStore): Promise<DevPlatform> {
  if (Platform.OS === 'web') return createBrowserPlatform(dev);
  // Loaded late, because its native modules throw at import in a browser.
  const { createPhonePlatform } = await import('../../src/adapters/phone-platform');
  return createPhonePlatform();
}

export async function createDevPorts(dev: DevStore): Promise<Ports> {
  const platform = await loadPlatform(dev);
  const { primitives, network, ...platformPorts } =
    (await globalThis.adaptDevPlatform?.(platform, dev)) ?? platform;
  const clock = createShiftedClock(dev);
  return {
    ...platformPorts,
    apiUrl: dev.services.apiUrl,
    billing: createSandboxBilling(dev, clock),
    clock,
    network: simulateConnection(network, dev),
    probes: createProbes(primitives),
  };
}
