import { getIpFamily, getIpRange, stripZone } from '../../net/address';
import { findGateway, findLanLink } from '../../net/links';
import type { NetworkLink, NetworkState } from '../../ports/network';
import { ProbeError } from '../../ports/probe-error';
import { describeFailure } from '../../runs/run-failure';
import type { RunContext } from '../../runs/tool';
import type { GatewayPing } from './result';

/** The same limit as the Ping tool's, so that both agree on what counts as no reply. */
const GATEWAY_TIMEOUT_MS = 2000;

/** A link-local IPv6 address is only reachable together with the name of its interface. */
export function addZone(ip: string, link: NetworkLink): string {
  const needsZone = getIpFamily(ip) === 6 && getIpRange(ip) === 'linkLocal';
  return needsZone ? `${stripZone(ip)}%${link.interfaceName}` : ip;
}

export async function pingGateway(
  network: NetworkState,
  { probes, signal, emit }: RunContext<GatewayPing>,
): Promise<void> {
  const link = findLanLink(network);
  const ip = findGateway(link);
  if (link === undefined || ip === null) return;
  try {
    const { rttMs } = await probes.ping(addZone(ip, link), GATEWAY_TIMEOUT_MS, { signal });
    emit({ ip, rttMs, error: null });
  } catch (error) {
    if (signal.aborted || !(error instanceof ProbeError)) throw error;
    // The interface details are complete without the round trip, so the run still succeeds.
    emit({ ip, rttMs: null, error: describeFailure(error).message });
  }
}
