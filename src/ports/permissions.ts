export type LocalNetworkPermission = 'undetermined' | 'granted' | 'denied';

/** `approximate` is a grant without precise location, which is not enough to read the SSID. */
export type LocationPermission = 'undetermined' | 'granted' | 'approximate' | 'denied';

/** Only the `request` methods may raise a system prompt. */
export interface Permissions {
  getLocalNetwork(): Promise<LocalNetworkPermission>;
  requestLocalNetwork(): Promise<LocalNetworkPermission>;
  getLocation(): Promise<LocationPermission>;
  requestLocation(): Promise<LocationPermission>;
  openSystemSettings(): Promise<void>;
}
