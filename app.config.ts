// Node loads these imports without a bundler, so they need their extensions.
import type { ExpoConfig } from 'expo/config';
import {
  APP_GROUP_ID,
  APP_SHORT_NAME,
  BUNDLE_ID,
  getApiUrl,
  URL_SCHEME,
} from './src/config/app-identity.ts';
import { SERVICE_TYPES } from './src/net/mdns/service-types.ts';
import { DARK_PALETTE, LIGHT_PALETTE } from './src/ui/palette.ts';

/** DnsResolver, which respects Private DNS, and the ALPN API both start at Android 10. */
const ANDROID_MIN_SDK = 29;
const ANDROID_TARGET_SDK = 36;
/** Below this target the permission is implicit, and must not be requested. */
const ANDROID_LOCAL_NETWORK_SDK = 37;

/** The service that the app publishes to itself to learn whether local network access is granted. */
const PERMISSION_CHECK_SERVICE_TYPE = '_lan-check._tcp';

/** Signing fails with the entitlement until Apple has granted it to the team. */
const hasMulticastEntitlement = process.env.IOS_MULTICAST_ENTITLEMENT === '1';

const buildProfile = process.env.EAS_BUILD_PROFILE ?? 'development';
const apiUrl = getApiUrl(process.env.NODE_ENV === 'production' || buildProfile !== 'development');
if (buildProfile === 'production' && apiUrl === null) {
  throw new Error('EXPO_PUBLIC_API_URL must be set for the production build profile');
}

const ios: ExpoConfig['ios'] = {
  bundleIdentifier: BUNDLE_ID,
  appleTeamId: process.env.APPLE_TEAM_ID,
  icon: { light: './assets/icon.png', dark: './assets/icon-dark.png' },
  supportsTablet: true,
  config: { usesNonExemptEncryption: false },
  entitlements: {
    'com.apple.security.application-groups': [APP_GROUP_ID],
    'com.apple.developer.networking.wifi-info': true,
    ...(hasMulticastEntitlement && { 'com.apple.developer.networking.multicast': true }),
  },
  infoPlist: {
    NSLocalNetworkUsageDescription: `${APP_SHORT_NAME} needs this to find, test and wake the devices on your network.`,
    NSBonjourServices: [...SERVICE_TYPES, PERMISSION_CHECK_SERVICE_TYPE],
    // The Swift shells read the next three keys.
    AppGroupId: APP_GROUP_ID,
    HasMulticastEntitlement: hasMulticastEntitlement,
    PermissionCheckServiceType: PERMISSION_CHECK_SERVICE_TYPE,
  },
  privacyManifests: {
    NSPrivacyTracking: false,
    NSPrivacyCollectedDataTypes: [
      {
        NSPrivacyCollectedDataType: 'NSPrivacyCollectedDataTypePurchaseHistory',
        NSPrivacyCollectedDataTypeLinked: false,
        NSPrivacyCollectedDataTypeTracking: false,
        NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
      },
    ],
    NSPrivacyAccessedAPITypes: Object.entries({
      // Round-trip times.
      SystemBootTime: '35F9.1',
      // React Native's own settings.
      UserDefaults: 'CA92.1',
      // SQLite's stat and statfs calls on the app's database.
      FileTimestamp: 'C617.1',
      DiskSpace: 'E174.1',
    }).map(([category, reason]) => ({
      NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
      NSPrivacyAccessedAPITypeReasons: [reason],
    })),
  },
};

const android: ExpoConfig['android'] = {
  package: BUNDLE_ID,
  adaptiveIcon: {
    foregroundImage: './assets/adaptive-icon.png',
    monochromeImage: './assets/adaptive-icon.png',
    backgroundColor: LIGHT_PALETTE.accent,
  },
  allowBackup: false,
  permissions: [
    'ACCESS_NETWORK_STATE',
    'ACCESS_WIFI_STATE',
    'CHANGE_WIFI_MULTICAST_STATE',
    ...(ANDROID_TARGET_SDK >= ANDROID_LOCAL_NETWORK_SDK ? ['ACCESS_LOCAL_NETWORK'] : []),
  ].map((name) => `android.permission.${name}`),
  // Expo's template, expo-file-system and react-native-wifi-reborn declare these.
  blockedPermissions: [
    'CHANGE_NETWORK_STATE',
    'CHANGE_WIFI_STATE',
    'READ_EXTERNAL_STORAGE',
    'SYSTEM_ALERT_WINDOW',
    'WRITE_EXTERNAL_STORAGE',
  ].map((name) => `android.permission.${name}`),
};

const config: ExpoConfig = {
  name: APP_SHORT_NAME,
  slug: 'network-analyzer-toolkit',
  version: '1.0.0',
  scheme: URL_SCHEME,
  platforms: ['ios', 'android'],
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  primaryColor: LIGHT_PALETTE.accent,
  icon: './assets/icon.png',
  ios,
  android,
  plugins: [
    'expo-router',
    'expo-iap',
    [
      'expo-build-properties',
      { android: { minSdkVersion: ANDROID_MIN_SDK, targetSdkVersion: ANDROID_TARGET_SDK } },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: `${APP_SHORT_NAME} uses location only to show the name of your Wi-Fi network. The name is never stored or sent.`,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        locationFullAccuracyPermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 200,
        backgroundColor: LIGHT_PALETTE.background,
        dark: { image: './assets/splash-dark.png', backgroundColor: DARK_PALETTE.background },
      },
    ],
    './plugins/with-android-manifest-policy.ts',
    './plugins/with-android-widget.ts',
    './plugins/with-ios-widget.ts',
  ],
};

export default config;
