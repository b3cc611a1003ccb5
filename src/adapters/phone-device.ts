import { setStringAsync } from 'expo-clipboard';
import { Directory, File, Paths } from 'expo-file-system';
import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { shareAsync } from 'expo-sharing';
import { Linking, Share } from 'react-native';
import type { RawPhoneServicesModule } from '../../modules/phone-services/src/raw-module';
import type { Device, HapticFeedback, SharedFile } from '../ports/device';
import type { Permissions } from '../ports/permissions';
import { subscribeToForeground } from './phone-foreground';
import { readSsid } from './phone-ssid';

const KEEP_AWAKE_TAG = 'run';

const HAPTICS: Record<HapticFeedback, () => Promise<void>> = {
  selection: () => selectionAsync(),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  error: () => notificationAsync(NotificationFeedbackType.Error),
};

/** Haptics and keep-awake fail without a motor or an activity, and neither affects a result. */
function ignoreFailure(): void {}

async function shareFile({ name, mimeType, content }: SharedFile): Promise<void> {
  // An Android app may read the file after the sheet closes, so it stays until the next share.
  const directory = new Directory(Paths.cache, 'shared');
  if (directory.exists) directory.delete();
  directory.create();
  // Names are built from targets, which can hold the colons and slashes of a URL or a subnet.
  const file = new File(directory, name.replace(/[^\w.-]+/g, '-'));
  file.create();
  await file.write(content);
  await shareAsync(file.uri, { mimeType });
}

export function createPhoneDevice(
  services: RawPhoneServicesModule,
  permissions: Permissions,
): Device {
  return {
    readSsid: () => readSsid(services, permissions),
    copyText: async (text) => {
      await setStringAsync(text);
    },
    shareText: async (text) => {
      await Share.share({ message: text });
    },
    shareFile,
    openUrl: async (url) => {
      await Linking.openURL(url);
    },
    playHaptic: (feedback) => {
      HAPTICS[feedback]().catch(ignoreFailure);
    },
    setKeepAwake: (isEnabled) => {
      const setState = isEnabled ? activateKeepAwakeAsync : deactivateKeepAwake;
      setState(KEEP_AWAKE_TAG).catch(ignoreFailure);
    },
    subscribeToForeground: (listener) => subscribeToForeground(services, listener),
  };
}
