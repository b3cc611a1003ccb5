import type { TaskGroup } from '../../../net/task-group';
import type { Probes } from '../../../ports/probes';
import type { DeviceTable } from './device-table';
import type { SocketBudget } from './socket-budget';

/** Across every kind of probe that one scan has open. */
const MAX_SCAN_SOCKETS = 64;
/** A finished DNS look-up or HTTP request closes its socket on another thread, a moment later. */
const CLOSING_SOCKET_RESERVE = 12;
export const BUDGETED_SOCKET_COUNT = MAX_SCAN_SOCKETS - CLOSING_SOCKET_RESERVE;
export const PROBE_TIMEOUT_MS = 1000;
/** 500 new addresses a second. Each costs an ARP broadcast, and Wi-Fi drops bursts of those. */
export const NEW_ADDRESS_INTERVAL_MS = 2;

/** What the concurrent parts of one scan share. */
export interface Scan {
  probes: Probes;
  devices: DeviceTable;
  sockets: SocketBudget;
  tasks: TaskGroup;
  /** Aborts on Stop, and when any task fails. */
  signal: AbortSignal;
}
