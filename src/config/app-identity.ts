// The one place for identifiers and addresses. app.config.ts loads this file in Node without a
// bundler, so it must not import anything.

/** The launcher label. Home screens truncate the full name. */
export const APP_SHORT_NAME = 'Net Toolkit';

/** The iOS bundle identifier and the Android application ID. */
export const BUNDLE_ID = 'org.example.nettoolkit';

/** The iOS container that the app shares with its widget extension. */
export const APP_GROUP_ID = `group.${BUNDLE_ID}`;

export const URL_SCHEME = 'nettoolkit';

/** The link that a tap on a widget opens. */
export const WIDGET_URL = `${URL_SCHEME}://tool/netinfo`;

/** The same IDs in App Store Connect and Play Console. */
export const PRODUCT_IDS = {
  monthly: 'premium_monthly',
  yearly: 'premium_yearly',
  lifetime: 'premium_lifetime',
} as const;

export const TERMS_URL = 'https://nettoolkit.example/terms';

export const PRIVACY_URL = 'https://nettoolkit.example/privacy';

/**
 * Validates the backend's base URL and removes trailing slashes. Returns null when `value` is unset.
 * Throws for a scheme other than https, or other than http and https when `isRelease` is false.
 */
export function parseApiUrl(value: string | undefined, isRelease: boolean): string | null {
  if (!value) return null;
  const pattern = isRelease
    ? /^https:\/\/[^\s/?#@]+(\/[^\s?#]*)?$/
    : /^https?:\/\/[^\s/?#@]+(\/[^\s?#]*)?$/;
  if (!pattern.test(value)) {
    const schemes = isRelease ? 'https' : 'http or https';
    throw new Error(`EXPO_PUBLIC_API_URL must be an ${schemes} URL, got "${value}"`);
  }
  return value.replace(/\/+$/, '');
}

/** The backend's base URL. Expo inlines EXPO_PUBLIC_API_URL when it bundles the app. */
export function getApiUrl(isRelease: boolean): string | null {
  return parseApiUrl(process.env.EXPO_PUBLIC_API_URL, isRelease);
}
