import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withPlugins,
} from 'expo/config-plugins';

/** Play infers these from the permissions, and would hide the app from devices that lack one. */
const OPTIONAL_FEATURES = ['android.hardware.location', 'android.hardware.wifi'];

/** The rules are a resource of modules/phone-services. */
const withoutDeviceTransfer: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$['android:dataExtractionRules'] = '@xml/no_data_extraction';
    return mod;
  });

const withOptionalFeatures: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const { manifest } = mod.modResults;
    const others = manifest['uses-feature']?.filter(
      ({ $ }) => !OPTIONAL_FEATURES.includes($['android:name']),
    );
    manifest['uses-feature'] = [
      ...(others ?? []),
      ...OPTIONAL_FEATURES.map((name) => ({
        $: { 'android:name': name, 'android:required': 'false' as const },
      })),
    ];
    return mod;
  });

const withAndroidManifestPolicy: ConfigPlugin = (config) =>
  withPlugins(config, [withoutDeviceTransfer, withOptionalFeatures]);

export default withAndroidManifestPolicy;
