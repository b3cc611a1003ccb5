import { existsSync, readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { APP_GROUP_ID, BUNDLE_ID, URL_SCHEME, WIDGET_URL } from '../../src/config/app-identity';
import { SERVICE_TYPES } from '../../src/net/mdns/service-types';
import { listFiles, readText } from './support/commands';
import { prebuildCopy, readPlist } from './support/prebuild';

const INFO_PLIST = 'ios/NetToolkit/Info.plist';
const ENTITLEMENTS = 'ios/NetToolkit/NetToolkit.entitlements';

const BASE_ENTITLEMENTS = {
  'com.apple.security.application-groups': [APP_GROUP_ID],
  'com.apple.developer.networking.wifi-info': true,
};

function listCaptures(filePattern: string, pattern: RegExp): string[] {
  const sources = listFiles(filePattern).map((path) => readText(path));
  return [...new Set([...sources.join('\n').matchAll(pattern)].map((match) => match[1]!))];
}

describe('by default', () => {
  let root: string;
  let info: Record<string, unknown>;

  beforeAll(async () => {
    root = await prebuildCopy('ios');
    info = readPlist(root, INFO_PLIST);
  });
  afterAll(() => rmSync(root, { recursive: true }));

  test('the app has only the app group and Wi-Fi entitlements', () => {
    expect(readPlist(root, ENTITLEMENTS)).toEqual(BASE_ENTITLEMENTS);
  });

  test('the shell is told that multicast is unavailable', () => {
    expect(info.HasMulticastEntitlement).toBe(false);
  });

  test('only the local network and when-in-use location have usage descriptions', () => {
    const entries = Object.entries(info).filter(([key]) => key.includes('UsageDescription'));

    expect(Object.fromEntries(entries)).toEqual({
      NSLocalNetworkUsageDescription: expect.stringContaining('devices on your network'),
      NSLocationWhenInUseUsageDescription: expect.stringContaining('name of your Wi-Fi'),
    });
  });

  test('every Bonjour type of the scan and of the permission check is declared', () => {
    expect(info.NSBonjourServices).toEqual(
      expect.arrayContaining([...SERVICE_TYPES, info.PermissionCheckServiceType]),
    );
  });

  test('every Info.plist key that Swift reads is present', () => {
    const keys = listCaptures('modules/*/ios/*.swift', /forInfoDictionaryKey: "(\w+)"/g);

    expect(keys).not.toEqual([]);
    expect(Object.keys(info)).toEqual(expect.arrayContaining(keys));
  });

  test('iPad multitasking is allowed', () => {
    expect(info.UIRequiresFullScreen).toBeFalsy();
    expect(info['UISupportedInterfaceOrientations~ipad']).toHaveLength(4);
  });

  test("the app handles the widget's URL scheme", () => {
    expect(info.CFBundleURLTypes).toContainEqual({
      CFBundleURLSchemes: expect.arrayContaining([URL_SCHEME]),
    });
  });

  test('the App Store icon has no alpha channel', () => {
    const path = 'ios/NetToolkit/Images.xcassets/AppIcon.appiconset/App-Icon-1024x1024@1x.png';
    const pngColorTypeOffset = 25;
    const rgbColorType = 2;

    expect(readFileSync(join(root, path))[pngColorTypeOffset]).toBe(rgbColorType);
  });

  test.each(['ios/NetToolkit', 'targets/widget'])('%s declares no tracking', (directory) => {
    expect(readPlist(root, directory, 'PrivacyInfo.xcprivacy').NSPrivacyTracking).toBe(false);
  });

  test('the privacy manifest gives a reason for reading the monotonic clock', () => {
    const manifest = readPlist(root, 'ios/NetToolkit/PrivacyInfo.xcprivacy');

    expect(manifest.NSPrivacyAccessedAPITypes).toContainEqual({
      NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategorySystemBootTime',
      NSPrivacyAccessedAPITypeReasons: ['35F9.1'],
    });
  });

  test.each([
    'productType = "com.apple.product-type.app-extension"',
    `PRODUCT_BUNDLE_IDENTIFIER = ${BUNDLE_ID}.widget`,
    'NetworkWidgetExtension.appex in Embed Foundation Extensions',
    'INFOPLIST_FILE = ../targets/widget/Info.plist',
    'CODE_SIGN_ENTITLEMENTS = .targets/NetworkWidgetExtension/generated.entitlements',
  ])('the Xcode project has the widget setting %s', (setting) => {
    expect(readText(root, 'ios/NetToolkit.xcodeproj/project.pbxproj')).toContain(setting);
  });

  test('the widget can read the shared store and the SSID', () => {
    const path = 'ios/.targets/NetworkWidgetExtension/generated.entitlements';

    expect(readPlist(root, path)).toEqual(BASE_ENTITLEMENTS);
    expect(readPlist(root, 'targets/widget/Info.plist').NSWidgetWantsLocation).toBe(true);
  });

  test("the widget's source receives the app group and the link", () => {
    const source = readText(root, 'targets/widget/AppIdentity.generated.swift');

    expect(source).toContain(`appGroupId = "${APP_GROUP_ID}"`);
    expect(source).toContain(`widgetUrl = "${WIDGET_URL}"`);
  });

  test('every color that the widget names has a dark variant', () => {
    const names = listCaptures('targets/widget/*.swift', /\bColor\("([^"]+)"\)/g);
    const namesWithDarkVariant = names.filter((name) => {
      const path = join(root, `targets/widget/Assets.xcassets/${name}.colorset/Contents.json`);
      return existsSync(path) && readText(path).includes('"dark"');
    });

    expect(names).not.toEqual([]);
    expect(namesWithDarkVariant).toEqual(names);
  });
});

describe('with IOS_MULTICAST_ENTITLEMENT=1', () => {
  let root: string;

  beforeAll(async () => {
    root = await prebuildCopy('ios', { IOS_MULTICAST_ENTITLEMENT: '1' });
  });
  afterAll(() => rmSync(root, { recursive: true }));

  test('the app also has the multicast entitlement', () => {
    expect(readPlist(root, ENTITLEMENTS)).toEqual({
      ...BASE_ENTITLEMENTS,
      'com.apple.developer.networking.multicast': true,
    });
  });

  test('the shell is told that multicast is available', () => {
    expect(readPlist(root, INFO_PLIST).HasMulticastEntitlement).toBe(true);
  });
});
