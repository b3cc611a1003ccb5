import { calculateMedian } from '../../../net/icmp/statistics';
import { hasProbeErrorCode } from '../../../ports/probe-error';
import type { ConnectRequest } from '../../../ports/probe-primitives';
import { APPLE_SYNC_PORT } from '../describe/device-kind';
import { NEW_ADDRESS_INTERVAL_MS, PROBE_TIMEOUT_MS, type Scan } from './scan';

/** Linux sends three ARP requests, a second apart. A dozing phone may hear only the last. */
export const ARP_TIMEOUT_MS = 3000;
/** One for each 128 addresses of a /22, since a socket blocks after about 260 unanswered ones. */
const NEIGHBOR_SOCKET_COUNT = 8;

/** The first echo waits for ARP, so the second gives the real round trip. It also covers a loss. */
const ECHO_ROUND_COUNT = 2;
const ECHO_ROUND_INTERVAL_MS = 250;

/** What firewalled devices most often leave open. A refusal proves a device as well. */
export const QUICK_PASS_PORTS = [80, 443, 22, 445, APPLE_SYNC_PORT, 8080];
const FULL_PASS_PORT = 80;
/** The quick pass waits this many times the network's median round trip, and at least 100 ms. */
const QUICK_TIMEOUT_RTT_FACTOR = 4;
export const MIN_QUICK_TIMEOUT_MS = 100;

type ConnectLimits = Pick<ConnectRequest, 'maxSockets' | 'connectIntervalMs'>;

/** Finds the addresses that answer ARP. Resolves to false if this system turns out to refuse it. */
export async function probeNeighbors(scan: Scan, ips: string[]): Promise<boolean> {
  const request = {
    ips,
    probeIntervalMs: NEW_ADDRESS_INTERVAL_MS,
    maxSockets: NEIGHBOR_SOCKET_COUNT,
    timeoutMs: ARP_TIMEOUT_MS,
    signal: scan.signal,
  };
  try {
    await scan.sockets.runWithSockets(request.maxSockets, () =>
      scan.probes.probeNeighbors(request, (neighbors) => {
        for (const { ip } of neighbors) {
          scan.devices.updateObservations(ip, (observations) => {
            observations.hasAnsweredArp = true;
          });
        }
      }),
    );
    return true;
  } catch (error) {
    if (hasProbeErrorCode(error, 'unsupported', 'system-error')) return false;
    throw error;
  }
}

/** Uses one socket, which the caller reserves. Without ICMP, the other probes carry the scan. */
export async function pingAddresses(scan: Scan, ips: string[]): Promise<void> {
  const request = {
    probes: ips.map((ip) => ({ ip })),
    roundCount: ECHO_ROUND_COUNT,
    roundIntervalMs: ECHO_ROUND_INTERVAL_MS,
    probeIntervalMs: NEW_ADDRESS_INTERVAL_MS,
    timeoutMs: PROBE_TIMEOUT_MS,
    signal: scan.signal,
  };
  try {
    await scan.probes.sendEchoes(request, (results) => {
      for (const { probeIndex, outcome, ip, rttMs } of results) {
        if (outcome !== 'reply' || rttMs === null || ip !== ips[probeIndex]) continue;
        scan.devices.updateObservations(ip, (observations) => {
          observations.icmpRttMs = Math.min(observations.icmpRttMs ?? rttMs, rttMs);
        });
      }
    });
  } catch (error) {
    if (!hasProbeErrorCode(error, 'icmp-unavailable')) throw error;
  }
}

async function connectToPort(
  scan: Scan,
  ips: string[],
  port: number,
  options: ConnectLimits & { timeoutMs: number },
): Promise<void> {
  if (ips.length === 0) return;
  const endpoints = ips.map((ip) => ({ ip, port }));
  const maxSockets = Math.min(options.maxSockets, endpoints.length);
  await scan.sockets.runWithSockets(maxSockets, () =>
    scan.probes.connectEndpoints(
      { ...options, endpoints, maxSockets, signal: scan.signal },
      (results) => {
        for (const { endpointIndex, state, rttMs } of results) {
          const ip = ips[endpointIndex];
          if (ip === undefined || state === 'filtered' || rttMs === null) continue;
          scan.devices.updateObservations(ip, (observations) => {
            observations.tcpRttMs = Math.min(observations.tcpRttMs ?? rttMs, rttMs);
            if (state === 'open') observations.openPorts.add(port);
          });
        }
      },
    ),
  );
}

function getQuickTimeoutMs(scan: Scan): number {
  const medianRttMs = calculateMedian(scan.devices.listRemoteRttsMs()) ?? MIN_QUICK_TIMEOUT_MS;
  const timeoutMs = Math.round(medianRttMs * QUICK_TIMEOUT_RTT_FACTOR);
  return Math.min(Math.max(timeoutMs, MIN_QUICK_TIMEOUT_MS), PROBE_TIMEOUT_MS);
}

/**
 * Looks for a TCP accept or refusal from the addresses that have no round trip yet: a quick pass
 * over several ports, and then the full timeout on one.
 */
export async function connectToSilentAddresses(
  scan: Scan,
  ips: string[],
  limits: ConnectLimits,
): Promise<void> {
  const listSilentIps = (): string[] => ips.filter((ip) => scan.devices.getRttMs(ip) === null);
  for (const port of QUICK_PASS_PORTS) {
    await connectToPort(scan, listSilentIps(), port, {
      ...limits,
      timeoutMs: getQuickTimeoutMs(scan),
    });
  }
  await connectToPort(scan, listSilentIps(), FULL_PASS_PORT, {
    ...limits,
    timeoutMs: PROBE_TIMEOUT_MS,
  });
}

export function checkAppleSyncPort(
  scan: Scan,
  ips: string[],
  limits: ConnectLimits,
): Promise<void> {
  return connectToPort(scan, ips, APPLE_SYNC_PORT, {
    ...limits,
    timeoutMs: getQuickTimeoutMs(scan),
  });
}
