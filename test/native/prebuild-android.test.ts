import { rmSync } from 'node:fs';
import { basename, dirname, join } from 'node:path';
import { AndroidConfig, XML } from 'expo/config-plugins';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { URL_SCHEME, WIDGET_URL } from '../../src/config/app-identity';
import { listFiles, PROJECT_ROOT, readText } from './support/commands';
import { prebuildCopy } from './support/prebuild';

const APP_MAIN = 'android/app/src/main';
const MODULE_MAIN = 'modules/phone-services/android/src/main';

let root: string;
let manifest: AndroidConfig.Manifest.AndroidManifest;
let application: AndroidConfig.Manifest.ManifestApplication;

beforeAll(async () => {
  root = await prebuildCopy('android');
  const path = join(root, APP_MAIN, 'AndroidManifest.xml');
  manifest = await AndroidConfig.Manifest.readAndroidManifestAsync(path);
  application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
});
afterAll(() => rmSync(root, { recursive: true }));

/** Returns `type/name` for each match. `pattern` captures the type and then the name. */
function listResources(paths: string[], pattern: RegExp): string[] {
  return paths.flatMap((path) =>
    [...readText(path).matchAll(pattern)].map(([, type, name]) => `${type}/${name}`),
  );
}

test('the app and its npm libraries declare only the permissions in use', () => {
  const declarations = manifest.manifest['uses-permission']!.map(({ $ }) => $);
  const names = new Set(declarations.map((attributes) => attributes['android:name']));
  for (const path of listFiles(
    '{modules,node_modules,node_modules/@*}/*/android/src/main/AndroidManifest.xml',
  )) {
    for (const [, name] of readText(path).matchAll(/<uses-permission\s+android:name="(.+?)"/g)) {
      names.add(name!);
    }
  }
  for (const attributes of declarations) {
    if (attributes['tools:node'] === 'remove') names.delete(attributes['android:name']);
  }

  expect([...names].sort()).toEqual([
    'android.permission.ACCESS_COARSE_LOCATION',
    'android.permission.ACCESS_FINE_LOCATION',
    'android.permission.ACCESS_NETWORK_STATE',
    'android.permission.ACCESS_WIFI_STATE',
    'android.permission.CHANGE_WIFI_MULTICAST_STATE',
    'android.permission.INTERNET',
    'android.permission.VIBRATE',
    'com.android.vending.BILLING',
  ]);
});

test('the SDK levels allow DnsResolver and need no local network permission', () => {
  const properties = readText(root, 'android/gradle.properties');

  expect(properties).toContain('android.minSdkVersion=29');
  expect(properties).toContain('android.targetSdkVersion=36');
});

test('backups and device transfer are off', () => {
  expect(application.$).toMatchObject({
    'android:allowBackup': 'false',
    'android:dataExtractionRules': '@xml/no_data_extraction',
  });
});

test('cleartext traffic stays off', () => {
  expect(application.$).not.toHaveProperty('android:usesCleartextTraffic');
});

test('native libraries are built and packaged for 16 KB pages', () => {
  expect(readText('modules/net-probe/android/build.gradle')).toContain(
    '-DANDROID_SUPPORT_FLEXIBLE_PAGE_SIZES=ON',
  );
  expect(readText(root, 'android/gradle.properties')).toContain('expo.useLegacyPackaging=false');
});

test('the activity rotates and resizes', () => {
  const { $: attributes } = AndroidConfig.Manifest.getMainActivityOrThrow(manifest);

  expect(attributes['android:screenOrientation']).toBe('unspecified');
  expect(attributes['android:resizeableActivity']).not.toBe('false');
});

test("the widget's receiver names a provider class that exists", () => {
  const [receiver] = application.receiver!;
  const classPath = receiver!.$['android:name'].replaceAll('.', '/');

  expect(JSON.stringify(receiver)).toContain('android.appwidget.action.APPWIDGET_UPDATE');
  expect(readText(MODULE_MAIN, 'java', `${classPath}.kt`)).toContain(
    `class ${basename(classPath)} : AppWidgetProvider()`,
  );
});

test("the app handles the widget's link", () => {
  expect(readText(root, APP_MAIN, 'res/values/strings.xml')).toContain(`>${WIDGET_URL}</string>`);
  expect(AndroidConfig.Scheme.getSchemesFromManifest(manifest)).toContain(URL_SCHEME);
});

test.each(['values', 'values-night'])('%s overrides every widget color', (directory) => {
  const pattern = /<(color) name="(network_widget_\w+)"/g;
  const overrides = listResources([join(root, APP_MAIN, 'res', directory, 'colors.xml')], pattern);

  expect(overrides).not.toEqual([]);
  expect(overrides).toEqual(listResources([`${MODULE_MAIN}/res/values/colors.xml`], pattern));
});

test.each(listFiles(`${MODULE_MAIN}/res/*/*.xml`))('%s is well-formed', async (path) => {
  await expect(XML.readXMLAsync({ path: join(PROJECT_ROOT, path) })).resolves.toBeTypeOf('object');
});

test("every resource that the widget's code and layouts name is defined", () => {
  const xmlPaths = listFiles(`${MODULE_MAIN}/res/*/*.xml`);
  const definitions = [
    ...xmlPaths.map((path) => `${basename(dirname(path))}/${basename(path, '.xml')}`),
    ...listResources(xmlPaths, /<(color|string|style) name="([\w.]+)"/g),
    ...listResources(xmlPaths, /@\+(id)\/(\w+)/g),
  ];
  const references = [
    ...listResources(xmlPaths, /@(\w+)\/([\w.]+)/g),
    ...listResources([join(root, APP_MAIN, 'AndroidManifest.xml')], /@(xml)\/(\w+)/g),
    ...listResources(listFiles(`${MODULE_MAIN}/**/*.kt`), /(?<![\w.])R\.(\w+)\.(\w+)/g),
  ];

  expect(references).toContain('layout/network_widget_medium');
  expect(references.filter((reference) => !definitions.includes(reference))).toEqual([]);
});
