import * as v from 'valibot';

export const DEV_SERVICES_PATH = '/dev/services';
export const DEV_STATE_PATH = '/dev/state';

export interface DevServices {
  probeHostUrl: string;
  apiUrl: string | null;
}

export const CONNECTIONS = ['actual', 'wifi', 'vpn', 'cellular', 'offline'] as const;
export const LOCAL_NETWORK_PERMISSIONS = ['undetermined', 'granted', 'denied'] as const;
export const LOCATION_PERMISSIONS = ['undetermined', 'granted', 'approximate', 'denied'] as const;
export const STORE_ANSWERS = [
  'purchased',
  'pending',
  'unconfirmed',
  'cancelled',
  'refused',
  'unreachable',
] as const;

const sandboxPurchaseSchema = v.object({
  plan: v.picklist(['monthly', 'yearly', 'lifetime']),
  purchasedAtMs: v.number(),
  hasTrial: v.boolean(),
  isPending: v.boolean(),
});

/** The simulated phone and store account. The dev server keeps it, so it outlives a reinstall. */
export const devStateSchema = v.object({
  connection: v.fallback(v.picklist(CONNECTIONS), 'actual'),
  localNetworkPermission: v.fallback(v.picklist(LOCAL_NETWORK_PERMISSIONS), 'undetermined'),
  locationPermission: v.fallback(v.picklist(LOCATION_PERMISSIONS), 'undetermined'),
  ssid: v.fallback(v.string(), 'Dev Wi-Fi'),
  clockOffsetMs: v.fallback(v.number(), 0),
  storeAnswer: v.fallback(v.picklist(STORE_ANSWERS), 'purchased'),
  purchase: v.fallback(v.nullable(sandboxPurchaseSchema), null),
  hasSubscribedBefore: v.fallback(v.boolean(), false),
});

export type DevState = v.InferOutput<typeof devStateSchema>;
