import { sleep } from '../../net/abort';
import type { DnsServer } from '../../net/dns/server-query';
import { findVpnLink } from '../../net/links';
import { isInSubnet } from '../../net/subnet';
import { TaskGroup } from '../../net/task-group';
import type { NetworkState } from '../../ports/network';
import type { RunContext } from '../../runs/tool';
import { listScanAddresses, type LanParams, type ScanLink } from './input';
import type { LanEvent } from './result';
import { browseAllServices, searchSsdpGroup } from './scan/announcements';
import { DeviceTable } from './scan/device-table';
import {
  discoverByArp,
  discoverByReplies,
  estimateArpDiscoveryMs,
  estimateReplyDiscoveryMs,
} from './scan/discovery';
import { DeviceIdentifier } from './scan/identification';
import { ScanReporter } from './scan/reporter';
import { BUDGETED_SOCKET_COUNT, type Scan } from './scan/scan';
import { SocketBudget } from './scan/socket-budget';

/** Under half of the redraw interval, so that a new device waits for one redraw at most. */
const REPORT_INTERVAL_MS = 40;

/**
 * A VPN's resolver knows no local names, so the LAN's own server is asked instead. Null stands for
 * the system's resolver. Private DNS forbids plain queries.
 */
function findLocalDnsServer(scanLink: ScanLink | null, network: NetworkState): DnsServer | null {
  if (scanLink === null || findVpnLink(network) === undefined) return null;
  const link = network.links.find(({ interfaceName }) => interfaceName === scanLink.interfaceName);
  const ip = link?.dnsServers.find((server) => isInSubnet(server, scanLink.address));
  return ip === undefined || link?.isPrivateDnsActive ? null : { ip };
}

async function discoverDevices(
  scan: Scan,
  reporter: ScanReporter,
  onLinkIps: string[],
  routedIps: string[],
): Promise<void> {
  let isArpConclusive = false;
  if (scan.probes.capabilities.canProbeNeighbors && onLinkIps.length > 0) {
    reporter.canFindSilentDevices = routedIps.length === 0;
    reporter.setRemainingTime(
      estimateArpDiscoveryMs(onLinkIps.length) + estimateReplyDiscoveryMs(routedIps.length),
    );
    isArpConclusive = await discoverByArp(scan, onLinkIps);
  }
  const remainingIps = isArpConclusive ? routedIps : [...onLinkIps, ...routedIps];
  reporter.canFindSilentDevices = remainingIps.length === 0;
  reporter.setRemainingTime(estimateReplyDiscoveryMs(remainingIps.length));
  await discoverByReplies(scan, remainingIps);
  scan.signal.throwIfAborted();
  scan.devices.listingPolicies.tcp = 'all';
}

export async function runLanScan(params: LanParams, context: RunContext<LanEvent>): Promise<void> {
  const { link } = params;
  const { onLinkIps, routedIps } = listScanAddresses(params);
  const tasks = new TaskGroup(context.signal);
  const scan: Scan = {
    probes: context.probes,
    devices: new DeviceTable([onLinkIps, routedIps], link),
    sockets: new SocketBudget(BUDGETED_SOCKET_COUNT, tasks.signal),
    tasks,
    signal: tasks.signal,
  };
  const reporter = new ScanReporter(scan, context.emit);
  const identifier = new DeviceIdentifier(scan, findLocalDnsServer(link, context.network));

  void tasks.startTask(() => discoverDevices(scan, reporter, onLinkIps, routedIps));
  if (link) {
    void tasks.startTask(() => browseAllServices(scan, link.interfaceName));
    void tasks.startTask(() => searchSsdpGroup(scan, link.interfaceName));
  }

  try {
    while (tasks.hasPendingTasks) {
      await sleep(REPORT_INTERVAL_MS, scan.signal);
      const isIdle = !tasks.hasPendingTasks;
      identifier.addDevices(reporter.reportChanges());
      if (isIdle) identifier.startPendingBatches();
    }
    reporter.markFinished();
  } finally {
    reporter.reportChanges();
    await tasks.waitForAll();
  }
}
