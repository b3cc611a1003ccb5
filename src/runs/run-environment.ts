import type { Database } from '../db/database';
import type { Device } from '../ports/device';
import type { NetworkMonitor } from '../ports/network';
import type { LocalNetworkPermission } from '../ports/permissions';
import type { Probes } from '../ports/probes';
import type { FormEnvironment } from './tool';

/** What the run life cycle needs from its host: the app's stores, or the `probe` command. */
export interface RunEnvironment {
  probes: Probes;
  apiUrl: string | null;
  database: Database;
  now: () => number;
  isPremium: () => boolean;
  getFormEnvironment: () => FormEnvironment;
  /** Resolves once the user has answered the system's prompt, if there is one. */
  requestLocalNetwork: () => Promise<LocalNetworkPermission>;
  subscribeToNetwork: NetworkMonitor['subscribe'];
  subscribeToForeground: Device['subscribeToForeground'];
}
