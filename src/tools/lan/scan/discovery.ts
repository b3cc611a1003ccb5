import { sleep } from '../../../net/abort';
import { splitIntoChunks } from '../../../net/chunks';
import { queryUnknownAddresses } from './announcements';
import {
  ARP_TIMEOUT_MS,
  connectToSilentAddresses,
  MIN_QUICK_TIMEOUT_MS,
  pingAddresses,
  probeNeighbors,
  QUICK_PASS_PORTS,
} from './presence';
import { NEW_ADDRESS_INTERVAL_MS, PROBE_TIMEOUT_MS, type Scan } from './scan';

/** At three datagrams each, this stays under the 260 that block a socket while ARP is unanswered. */
const ADDRESSES_PER_SOCKET = 64;
/** Leaves 8 sockets for naming the devices that were found already. */
const TCP_SWEEP_SOCKET_COUNT = 44;
/** After the last ARP request, an awake device has answered by then. */
const ARP_REPLY_WAIT_MS = 40;

type ChunkProbe = (scan: Scan, ips: string[]) => Promise<void>;

/** Runs each probe over all addresses, one socket for each chunk, at the rate for new addresses. */
async function sweepAddresses(scan: Scan, ips: string[], chunkProbes: ChunkProbe[]): Promise<void> {
  const chunkTasks: Promise<void>[] = [];
  for (const chunk of splitIntoChunks(ips, ADDRESSES_PER_SOCKET)) {
    // The pause starts when the chunk has its sockets, so chunks that had to wait do not bunch up.
    await new Promise<void>((markStarted) => {
      const probeChunk = (): Promise<unknown> => {
        markStarted();
        return Promise.all(
          chunkProbes.map((probe) => scan.tasks.startTask(() => probe(scan, chunk))),
        );
      };
      const task = scan.tasks.startTask(() =>
        scan.sockets.runWithSockets(chunkProbes.length, probeChunk),
      );
      chunkTasks.push(task.finally(markStarted));
    });
    await sleep(chunk.length * NEW_ADDRESS_INTERVAL_MS, scan.signal);
  }
  await Promise.all(chunkTasks);
}

/**
 * Finds on-link devices by ARP, which also shows those that drop every packet. Resolves to false if
 * ARP proves nothing here, because the system refused the probe or a proxy answers it.
 */
export async function discoverByArp(scan: Scan, ips: string[]): Promise<boolean> {
  const { listingPolicies } = scan.devices;
  let isSupported = false;
  await Promise.all([
    scan.tasks.startTask(async () => {
      isSupported = await probeNeighbors(scan, ips);
    }),
    // In the same order and at the same rate, so the echoes add no ARP requests.
    scan.tasks.startTask(() => sweepAddresses(scan, ips, [pingAddresses])),
    scan.tasks.startTask(async () => {
      await sleep(ips.length * NEW_ADDRESS_INTERVAL_MS + ARP_REPLY_WAIT_MS, scan.signal);
      listingPolicies.arp = 'if-plausible';
    }),
  ]);
  scan.signal.throwIfAborted();
  listingPolicies.arp = 'all';
  return isSupported && !scan.devices.isProxyDetected();
}

/** Finds the devices that answer ICMP, UDP or TCP: all that iOS or a routed range allows. */
export async function discoverByReplies(scan: Scan, ips: string[]): Promise<void> {
  await sweepAddresses(scan, ips, [pingAddresses, queryUnknownAddresses]);
  await connectToSilentAddresses(scan, ips, {
    maxSockets: TCP_SWEEP_SOCKET_COUNT,
    connectIntervalMs: NEW_ADDRESS_INTERVAL_MS,
  });
}

export function estimateArpDiscoveryMs(addressCount: number): number {
  return addressCount === 0 ? 0 : addressCount * NEW_ADDRESS_INTERVAL_MS + ARP_TIMEOUT_MS;
}

/** Assumes that most addresses are unused, and so cost every timeout. */
export function estimateReplyDiscoveryMs(addressCount: number): number {
  if (addressCount === 0) return 0;
  const connectMs = QUICK_PASS_PORTS.length * MIN_QUICK_TIMEOUT_MS + PROBE_TIMEOUT_MS;
  return (
    PROBE_TIMEOUT_MS + addressCount * (NEW_ADDRESS_INTERVAL_MS + connectMs / TCP_SWEEP_SOCKET_COUNT)
  );
}
