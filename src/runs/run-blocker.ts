import { findLanLink, isLocalHost, isOffline } from '../net/links';
import type { NetworkState } from '../ports/network';
import type { FailureText } from './run-failure';
import type { AnyTool } from './tool';

/** A state of the phone in which a tool cannot run. */
export type RunBlocker = 'offline' | 'needs-lan' | 'permission-denied';

export const BLOCKER_TEXTS: Record<RunBlocker, FailureText> = {
  offline: { message: 'No connection', advice: 'Turn on Wi-Fi or mobile data to use this tool.' },
  'needs-lan': {
    message: 'A Wi-Fi connection is needed',
    advice:
      'This tool works on a local network. Join Wi-Fi, plug in Ethernet or turn on your hotspot.',
  },
  'permission-denied': {
    message: 'Local network access is off',
    advice:
      'The app needs it to reach devices on your network. Turn it on in Settings, then come back.',
  },
};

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
