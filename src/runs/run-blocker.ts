import { findLanLink, isLocalHost, isOffline } from '../net/links';
import type { NetworkState } from '../ports/network';
import type { AnyTool } from './tool';

/** A state of the phone in which a tool cannot run. */
export type RunBlocker = 'offline' | 'needs-lan' | 'permission-denied';

export function findNetworkBlocker(tool: AnyTool, network: NetworkState): RunBlocker | null {
  if (tool.requirement === 'none') return null;
  if (isOffline(network)) return 'offline';
  return tool.requirement === 'lan' && !findLanLink(network) ? 'needs-lan' : null;
}

export function needsLocalNetworkPermission(
  tool: AnyTool,
  hosts: readonly string[] | undefined,
  network: NetworkState,
): boolean {
  return tool.requirement === 'lan' || (hosts ?? []).some((host) => isLocalHost(host, network));
}
