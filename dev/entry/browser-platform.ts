import { setStringAsync } from 'expo-clipboard';
import { reaction } from 'mobx';
import { createNetworkMonitor } from '../../modules/net-probe/src/create-network-monitor';
import { createProbePrimitives } from '../../modules/net-probe/src/create-probe-primitives';
import { openExpoSqlite } from '../../src/adapters/expo-sqlite';
import type { Device, SharedFile } from '../../src/ports/device';
import type { Permissions } from '../../src/ports/permissions';
import { connectProbeHost } from '../probe-host/connect-probe-host';
import type { DevStore } from './dev-store';
import type { DevPlatform } from './platform';

async function downloadFile({ name, mimeType, content }: SharedFile): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  link.download = name;
  link.click();
  URL.revokeObjectURL(link.href);
}

function createBrowserDevice(dev: DevStore): Device {
  return {
    readSsid: async () => dev.state.ssid,
    copyText: async (text) => void (await setStringAsync(text)),
    shareText: (content) => downloadFile({ name: 'result.txt', mimeType: 'text/plain', content }),
    shareFile: downloadFile,
    openUrl: async (url) => void window.open(url, '_blank', 'noopener'),
    // A desktop has no haptics, and neither sleeps a page nor suspends its sockets.
    playHaptic: () => undefined,
    setKeepAwake: () => undefined,
    subscribeToForeground: (listener) =>
      // Changing a permission in the dev panel stands for a return from the system's settings.
      reaction(
        () =>
          [dev.state.localNetworkPermission, dev.state.locationPermission, dev.state.ssid].join(),
        () => listener(true),
      ),
  };
}

/** A prompt grants the permission, unless the dev panel has already given another answer. */
function createSimulatedPermissions(dev: DevStore): Permissions {
  return {
    getLocalNetwork: async () => dev.state.localNetworkPermission,
    getLocation: async () => dev.state.locationPermission,
    async requestLocalNetwork() {
      if (dev.state.localNetworkPermission === 'undetermined')
        await dev.update({ localNetworkPermission: 'granted' });
      return dev.state.localNetworkPermission;
    },
    async requestLocation() {
      if (dev.state.locationPermission === 'undetermined')
        await dev.update({ locationPermission: 'granted' });
      return dev.state.locationPermission;
    },
    openSystemSettings: async () => dev.setPanelOpen(true),
  };
}

export async function createBrowserPlatform(dev: DevStore): Promise<DevPlatform> {
  const probeHost = await connectProbeHost(dev.services.probeHostUrl);
  return {
    primitives: createProbePrimitives(probeHost),
    network: createNetworkMonitor(probeHost),
    database: openExpoSqlite(),
    device: createBrowserDevice(dev),
    permissions: createSimulatedPermissions(dev),
    widget: {
      readSnapshot: async () => dev.widgetSnapshot,
      writeSnapshot: async (snapshot) => dev.setWidgetSnapshot(snapshot),
    },
  };
}
