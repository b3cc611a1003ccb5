import { findLanLink, findLocalIp, isOffline } from '../net/links';
import type { NetworkLink, NetworkState } from '../ports/network';
import type { FailureText } from './run-failure';
import type { AnyTool } from './tool';

/** The ways in which a run ends through no act of the user. */
export const INTERRUPTIONS = {
  networkLost: { message: 'The connection was lost', advice: 'Reconnect, then run it again.' },
  networkChanged: {
    message: 'The network changed during the run',
    advice: 'Run it again on this network.',
  },
  suspended: {
    message: 'The app went to the background',
    advice: 'Run it again, and keep the app open until it finishes.',
  },
  killed: { message: 'The app closed during the run', advice: 'Run it again for a full result.' },
} satisfies Record<string, FailureText>;

function findSameLink(link: NetworkLink, network: NetworkState): NetworkLink | undefined {
  const localIp = findLocalIp(link);
  return network.links.find(
    ({ interfaceName, addresses }) =>
      interfaceName === link.interfaceName &&
      (localIp === null || addresses.some(({ ip }) => ip === localIp)),
  );
}

/** Ignores changes that leave the run's path alone, such as a new IPv6 address or an idle link. */
export function findNetworkInterruption(
  tool: AnyTool,
  initial: NetworkState,
  current: NetworkState,
): FailureText | null {
  if (tool.requirement === 'none') return null;
  if (isOffline(current)) return INTERRUPTIONS.networkLost;
  const lanLink = findLanLink(initial);
  const hasLostLan = lanLink !== undefined && !findSameLink(lanLink, current);
  const hasLostDefaultRoute = initial.links.some(
    (link) => link.isDefault && !findSameLink(link, current)?.isDefault,
  );
  return hasLostLan || hasLostDefaultRoute ? INTERRUPTIONS.networkChanged : null;
}
