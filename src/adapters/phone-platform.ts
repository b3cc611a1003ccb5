import { defaultDatabaseDirectory } from 'expo-sqlite';
import { createNetworkMonitor } from '../../modules/net-probe/src/create-network-monitor';
import { createProbePrimitives } from '../../modules/net-probe/src/create-probe-primitives';
import type { Ports } from '../ports/ports';
import type { ProbePrimitives } from '../ports/probe-primitives';
import { openExpoSqlite } from './expo-sqlite';
import { requireNetProbe, requirePhoneServices } from './native-modules';
import { createPhoneDevice } from './phone-device';
import { registerTimerTask } from './phone-foreground';
import { createPhonePermissions } from './phone-permissions';
import { createPhoneWidget } from './phone-widget';

export interface PhonePlatform extends Pick<
  Ports,
  'database' | 'device' | 'network' | 'permissions' | 'widget'
> {
  primitives: ProbePrimitives;
}

/** Builds every adapter that wraps the phone itself, and keeps the database out of its backups. */
export function createPhonePlatform(): PhonePlatform {
  const netProbe = requireNetProbe();
  const services = requirePhoneServices();
  const permissions = createPhonePermissions(services);
  // Every launch repeats this, so a failure does not have to stop this one.
  void services.excludeFromBackup(defaultDatabaseDirectory as string);
  registerTimerTask();
  return {
    database: openExpoSqlite(),
    device: createPhoneDevice(services, permissions),
    network: createNetworkMonitor(netProbe),
    permissions,
    primitives: createProbePrimitives(netProbe),
    widget: createPhoneWidget(services),
  };
}
