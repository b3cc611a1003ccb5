import { sanitizeLine } from '../../../text/strings';

// An identity is "scheme:value". An address and its reverse DNS name are not identities, since
// both can pass to another device.

/** Values that are meant to be unique in the world. */
const UNIQUE_SCHEMES = ['mac', 'uuid', 'upnp', 'cast', 'homekit'] as const;
/** Values that are unique only within one network. */
const HOSTNAME_SCHEMES = ['mdns', 'netbios'] as const;

type IdentityScheme = (typeof UNIQUE_SCHEMES)[number] | (typeof HOSTNAME_SCHEMES)[number];

const MAX_IDENTITY_LENGTH = 80;
/** Too short to be unique, or what firmware ships when nobody filled the field in. */
const PLACEHOLDER_VALUE = /^(.{0,7}|[0:-]+1?|[f:-]+|12345678-.*)$/;
/** Factory defaults, which any number of devices share. */
const DEFAULT_HOSTNAME =
  /^(|android|iphone|ipad|apple-tv|imac|mac|mac-mini|macbook(-air|-pro)?|localhost|linux|ubuntu|debian|fedora|raspberrypi|openwrt|espressif|esp32|none|unknown)(-\d+)?$/;

/** `same-hostname` proves nothing across networks. `unknown` means that no scheme is in both. */
export type IdentityMatch = 'same' | 'same-hostname' | 'different' | 'unknown';

function getScheme(identity: string): string {
  return identity.slice(0, identity.indexOf(':'));
}

export function isUniqueIdentity(identity: string): boolean {
  return UNIQUE_SCHEMES.some((scheme) => scheme === getScheme(identity));
}

export function createIdentities(
  valuesByScheme: Record<IdentityScheme, (string | null | undefined)[]>,
): string[] {
  const listIdentities = (scheme: IdentityScheme, rejectedValue: RegExp): string[] =>
    valuesByScheme[scheme]
      .map((value) => sanitizeLine(value ?? '', MAX_IDENTITY_LENGTH).toLowerCase())
      .filter((value) => !rejectedValue.test(value))
      .map((value) => `${scheme}:${value}`);
  return [
    ...new Set([
      ...UNIQUE_SCHEMES.flatMap((scheme) => listIdentities(scheme, PLACEHOLDER_VALUE)),
      ...HOSTNAME_SCHEMES.flatMap((scheme) => listIdentities(scheme, DEFAULT_HOSTNAME)),
    ]),
  ];
}

export function compareIdentities(
  first: readonly string[],
  second: readonly string[],
): IdentityMatch {
  const shared = first.filter((identity) => second.includes(identity));
  if (shared.some(isUniqueIdentity)) return 'same';
  const secondSchemes = second.map(getScheme);
  const comparable = first.filter((identity) => secondSchemes.includes(getScheme(identity)));
  if (comparable.some(isUniqueIdentity)) return 'different';
  if (shared.length > 0) return 'same-hostname';
  return comparable.length > 0 ? 'different' : 'unknown';
}

/** Keeps the stored schemes that this scan did not hear, since an announcement can be lost. */
export function mergeIdentities(stored: readonly string[], current: readonly string[]): string[] {
  const currentSchemes = current.map(getScheme);
  return [
    ...current,
    ...stored.filter((identity) => !currentSchemes.includes(getScheme(identity))),
  ];
}

/** Returns a function that lists the items that have any of the given keys. */
export function createKeyIndex<Item>(
  items: readonly Item[],
  getKeys: (item: Item) => readonly string[],
): (keys: readonly string[]) => Item[] {
  const itemsByKey = new Map<string, Item[]>();
  for (const item of items) {
    for (const key of getKeys(item)) {
      const keyItems = itemsByKey.get(key) ?? [];
      keyItems.push(item);
      itemsByKey.set(key, keyItems);
    }
  }
  return (keys) => keys.flatMap((key) => itemsByKey.get(key) ?? []);
}
