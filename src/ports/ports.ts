import type { Billing } from './billing';
import type { Clock } from './clock';
import type { SqlConnection } from './database';
import type { Device } from './device';
import type { NetworkMonitor } from './network';
import type { Permissions } from './permissions';
import type { Probes } from './probes';
import type { Widget } from './widget';

/** Everything that an entry point hands to `start`. */
export interface Ports {
  /** The backend's base URL, or null when the build has none. */
  apiUrl: string | null;
  billing: Billing;
  clock: Clock;
  database: SqlConnection;
  device: Device;
  network: NetworkMonitor;
  permissions: Permissions;
  probes: Probes;
  widget: Widget;
}
