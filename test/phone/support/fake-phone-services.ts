import { jest } from '@jest/globals';
import type { RawPhoneServicesModule } from '../../../modules/phone-services/src/raw-module';
import type { LocalNetworkPermission } from '../../../src/ports/permissions';

/** An in-memory PhoneServices module whose user grants the local network permission. */
export function createFakePhoneServices(): jest.Mocked<RawPhoneServicesModule> {
  let permission: LocalNetworkPermission = 'undetermined';
  let snapshotJson: string | null = null;
  return {
    getLocalNetworkPermission: jest.fn(async () => permission),
    requestLocalNetworkPermission: jest.fn(async () => (permission = 'granted' as const)),
    readSsid: jest.fn(async () => 'Example Wi-Fi'),
    readWidgetSnapshot: jest.fn(async () => snapshotJson),
    writeWidgetSnapshot: jest.fn(async (json) => {
      snapshotJson = json;
    }),
    excludeFromBackup: jest.fn(async () => undefined),
    addListener: jest.fn(() => ({ remove: () => undefined })),
  };
}
