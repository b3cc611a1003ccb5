import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidManifest,
  withPlugins,
  withStringsXml,
} from 'expo/config-plugins';
import { WIDGET_URL } from '../src/config/app-identity.ts';
import { WIDGET_COLORS } from './widget-colors.ts';

const PROVIDER_CLASS = 'expo.modules.phoneservices.NetworkWidgetProvider';

const RECEIVER = {
  $: {
    'android:name': PROVIDER_CLASS,
    'android:exported': 'false' as const,
    'android:label': '@string/network_widget_label',
  },
  'intent-filter': [
    { action: [{ $: { 'android:name': 'android.appwidget.action.APPWIDGET_UPDATE' } }] },
  ],
  'meta-data': [
    {
      $: {
        'android:name': 'android.appwidget.provider',
        'android:resource': '@xml/network_widget_info',
      },
    },
  ],
};

const withReceiver: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    const others = application.receiver?.filter(({ $ }) => $['android:name'] !== PROVIDER_CLASS);
    application.receiver = [...(others ?? []), RECEIVER];
    return mod;
  });

const withUrl: ConfigPlugin = (config) =>
  withStringsXml(config, (mod) => {
    const item = AndroidConfig.Resources.buildResourceItem({
      name: 'network_widget_url',
      value: WIDGET_URL,
      translatable: false,
    });
    mod.modResults = AndroidConfig.Strings.setStringItem([item], mod.modResults);
    return mod;
  });

const withColors: ConfigPlugin<'light' | 'dark'> = (config, scheme) => {
  const withResources = scheme === 'light' ? withAndroidColors : withAndroidColorsNight;
  return withResources(config, (mod) => {
    for (const [name, color] of Object.entries(WIDGET_COLORS)) {
      mod.modResults = AndroidConfig.Colors.assignColorValue(mod.modResults, {
        name: `network_widget_${name}`,
        value: color[scheme],
      });
    }
    return mod;
  });
};

/** Registers the widget provider of modules/phone-services, with the app's link and colors. */
const withAndroidWidget: ConfigPlugin = (config) =>
  withPlugins(config, [withReceiver, withUrl, [withColors, 'light'], [withColors, 'dark']]);

export default withAndroidWidget;
