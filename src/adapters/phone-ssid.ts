import WifiManager from 'react-native-wifi-reborn';
import type { RawPhoneServicesModule } from '../../modules/phone-services/src/raw-module';
import type { Permissions } from '../ports/permissions';

async function readSsidFromLibrary(): Promise<string | null> {
  try {
    return (await WifiManager.getCurrentWifiSSID()) || null;
  } catch {
    // It rejects off Wi-Fi, and is null where its legacy module is not linked or cannot load.
    return null;
  }
}

export async function readSsid(
  services: RawPhoneServicesModule,
  permissions: Permissions,
): Promise<string | null> {
  // Without a grant, the library raises the iOS location prompt by itself.
  if ((await permissions.getLocation()) !== 'granted') return null;
  return (await readSsidFromLibrary()) ?? (await services.readSsid());
}
