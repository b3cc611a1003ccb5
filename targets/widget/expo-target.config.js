// @bacons/apple-targets reads this module's namespace as the target's configuration.
import { APP_GROUP_ID, APP_SHORT_NAME } from '../../src/config/app-identity.ts';
import { WIDGET_COLORS } from '../../plugins/widget-colors.ts';

export const type = 'widget';
export const name = 'NetworkWidgetExtension';
export const displayName = APP_SHORT_NAME;
export const bundleIdentifier = '.widget';
export const deploymentTarget = '16.4';
export const frameworks = ['NetworkExtension'];

export const entitlements = {
  'com.apple.security.application-groups': [APP_GROUP_ID],
  'com.apple.developer.networking.wifi-info': true,
};

const { accent, surface, ...textColors } = WIDGET_COLORS;

export const colors = { $accent: accent, $widgetBackground: surface, ...textColors };
