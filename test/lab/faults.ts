import { randomUUID } from 'node:crypto';
import { accessSync, constants } from 'node:fs';

import { SWITCH, type Lab } from './runtime/lab';
import { PrerequisiteError, requirePrograms } from './runtime/prerequisites';
import { ADDRESSES } from './topology/addresses';
import { PING_GROUP_RANGES, type IcmpMode } from './topology/home';

export interface Fault {
  remove: () => Promise<void>;
}

/** Each link is one host's connection to its bridge. A fault affects both directions. */
const LINKS = {
  wifi: { hostName: 'phone', interfaceName: 'wlan0', segment: 'lan' },
  provider: { hostName: 'router', interfaceName: 'wan0', segment: 'provider-1' },
  dns: { hostName: 'dns', interfaceName: 'eth0', segment: 'servers' },
  web: { hostName: 'web', interfaceName: 'eth0', segment: 'servers' },
  backend: { hostName: 'backend', interfaceName: 'eth0', segment: 'servers' },
};
export type LinkName = keyof typeof LINKS;

/** The token bucket holds this much traffic, so that a late timer does not lower the rate. */
const BURST_DURATION_MS = 4;
const MIN_BURST_BYTES = 2 * 1514;
const DEFAULT_QUEUE_MS = 20;
/** Packets queued in front of wirefilter, so that bursts are not dropped while it waits for CPU. */
const DELAY_QUEUE_LENGTH = 10_000;

function getSwitchPort(lab: Lab, link: LinkName): string {
  return lab.getSwitchPortName(LINKS[link].hostName, LINKS[link].interfaceName);
}

/**
 * Adds an nftables table that holds `chains`, for example
 * `chain input { type filter hook input priority filter; udp dport 53 drop; }`.
 */
export async function addFirewallTable(
  lab: Lab,
  hostName: string,
  chains: string,
  family: 'inet' | 'bridge' = 'inet',
): Promise<Fault> {
  const table = `table ${family} fault-${randomUUID()}`;
  await lab.execChecked(hostName, ['nft', `${table} {\n${chains}\n}`]);
  return {
    async remove() {
      await lab.execChecked(hostName, ['nft', `delete ${table}`]);
    },
  };
}

/** Drops `percent` of the frames in each direction at random, ARP included. */
export function addLoss(lab: Lab, link: LinkName, percent: number): Promise<Fault> {
  const port = getSwitchPort(lab, link);
  const verdict = `numgen random mod 100 offset 1 <= ${percent} drop`;
  const chain = `chain forward {
    type filter hook forward priority filter;
    iifname "${port}" ${verdict}
    oifname "${port}" ${verdict}
  }`;
  return addFirewallTable(lab, SWITCH, chain, 'bridge');
}

/** Limits each direction to `megabitsPerSecond`, behind a queue that holds `queueMs` of traffic. */
export async function limitRate(
  lab: Lab,
  link: LinkName,
  {
    megabitsPerSecond,
    queueMs = DEFAULT_QUEUE_MS,
  }: { megabitsPerSecond: number; queueMs?: number },
): Promise<Fault> {
  const { hostName, interfaceName } = LINKS[link];
  const port = getSwitchPort(lab, link);
  const bytesPerMs = (megabitsPerSecond * 1000) / 8;
  const burstBytes = Math.max(MIN_BURST_BYTES, Math.round(bytesPerMs * BURST_DURATION_MS));
  const qdisc = `root tbf rate ${megabitsPerSecond}mbit burst ${burstBytes} latency ${queueMs}ms`;
  await lab.execChecked(SWITCH, `tc qdisc add dev ${port} ${qdisc}`);
  await lab.execChecked(hostName, `tc qdisc add dev ${interfaceName} ${qdisc}`);
  return {
    async remove() {
      await lab.execChecked(SWITCH, `tc qdisc delete dev ${port} root`);
      await lab.execChecked(hostName, `tc qdisc delete dev ${interfaceName} root`);
    },
  };
}

function requireTunDevice(): void {
  try {
    accessSync('/dev/net/tun', constants.R_OK | constants.W_OK);
  } catch {
    throw new PrerequisiteError('Adding delay needs access to /dev/net/tun. Run this as root.');
  }
}

/**
 * Adds `roundTripMs` ± `jitterMs` to the round trip, half in each direction. Not every kernel has
 * netem, so frames take this path: switch port, bridge, tap, vde_switch, wirefilter, tap, segment.
 */
export async function addDelay(
  lab: Lab,
  link: LinkName,
  { roundTripMs, jitterMs = 0 }: { roundTripMs: number; jitterMs?: number },
): Promise<Fault> {
  requirePrograms(['vde_switch', 'wirefilter']);
  requireTunDevice();
  const { segment } = LINKS[link];
  const port = getSwitchPort(lab, link);
  const [bridge, hostTap, segmentTap] = [`${link}-delay`, `${link}-tap0`, `${link}-tap1`];
  const socketDirectory = `/run/lab/${bridge}`;

  await lab.execChecked(
    SWITCH,
    `echo ${DELAY_QUEUE_LENGTH} >/proc/sys/net/unix/max_dgram_qlen
    ip link add name ${bridge} type bridge mcast_snooping 0
    ip tuntap add dev ${hostTap} mode tap
    ip tuntap add dev ${segmentTap} mode tap
    ip link set dev ${hostTap} master ${bridge}
    ip link set dev ${segmentTap} master ${segment}
    for device in ${bridge} ${hostTap} ${segmentTap}; do
      ip link set dev $device addrgenmode none txqueuelen ${DELAY_QUEUE_LENGTH}
      ip link set dev $device up
    done`,
  );
  // Both programs exit at the end of their standard input.
  const hub = lab.spawn(
    SWITCH,
    `sleep infinity | vde_switch --hub --tap ${hostTap} --sock ${socketDirectory}`,
  );
  await lab.waitForSuccess(SWITCH, `test -S ${socketDirectory}/ctl`);
  const wire = lab.spawn(
    SWITCH,
    `sleep infinity | wirefilter -v ${socketDirectory}:tap://${segmentTap} -d ${roundTripMs / 2}+${jitterMs / 2}`,
  );
  for (const tap of [hostTap, segmentTap]) {
    await lab.waitForSuccess(SWITCH, `ip -details link show dev ${tap} | grep 'state forwarding'`);
  }
  await lab.execChecked(SWITCH, `ip link set dev ${port} master ${bridge}`);

  return {
    async remove() {
      await Promise.all([wire.stop(), hub.stop()]);
      await lab.execChecked(
        SWITCH,
        `for device in ${bridge} ${hostTap} ${segmentTap}; do ip link delete dev $device; done
        ip link set dev ${port} master ${segment}
        rm -rf ${socketDirectory}`,
      );
    },
  };
}

/** Takes the host's interface down, which also removes its routes. */
export async function setLinkDown(lab: Lab, link: LinkName): Promise<Fault> {
  const { hostName, interfaceName } = LINKS[link];
  const { routes = [] } = lab.getHost(hostName);
  await lab.execChecked(hostName, `ip link set dev ${interfaceName} down`);
  return {
    async remove() {
      const commands = [
        `ip link set dev ${interfaceName} up`,
        ...routes.map((route) => `ip route replace ${route}`),
      ];
      await lab.execChecked(hostName, commands.join('\n'));
    },
  };
}

/**
 * Makes the router answer ARP for every address of the LAN. With `answersIp`, it also answers
 * the pings and connections that it then receives.
 */
export async function enableProxyArp(lab: Lab, { answersIp = false } = {}): Promise<Fault> {
  // proxy_arp_pvlan allows a proxy reply on the interface that the request arrived on.
  const sysctlPath = '/proc/sys/net/ipv4/conf/lan0/proxy_arp_pvlan';
  await lab.execChecked(
    'router',
    `echo 0 >/proc/sys/net/ipv4/neigh/lan0/proxy_delay; echo 1 >${sysctlPath}`,
  );
  const match = `ip saddr ${ADDRESSES.phone.ipv4} ip daddr 192.168.0.0/16 meta pkttype host`;
  const redirection = answersIp
    ? await addFirewallTable(
        lab,
        'router',
        `chain prerouting { type nat hook prerouting priority dstnat; ${match} redirect; }`,
      )
    : null;
  return {
    async remove() {
      await redirection?.remove();
      await lab.execChecked('router', `echo 0 >${sysctlPath}`);
      await lab.execChecked('phone', 'ip neighbor flush all');
    },
  };
}

/** Makes a host drop pings to itself above `repliesPerSecond`. It still forwards everything. */
export function limitPingReplies(
  lab: Lab,
  hostName: string,
  repliesPerSecond: number,
): Promise<Fault> {
  const verdict = `limit rate over ${repliesPerSecond}/second burst 1 packets drop`;
  const chain = `chain input {
    type filter hook input priority filter;
    icmp type echo-request ${verdict}
    icmpv6 type echo-request ${verdict}
  }`;
  return addFirewallTable(lab, hostName, chain);
}

/** Switching to `raw` needs root. The `icmpMode` option of `startLab` works for any user. */
export async function setIcmpMode(lab: Lab, mode: IcmpMode): Promise<void> {
  await lab.execChecked(
    'phone',
    `echo ${PING_GROUP_RANGES[mode]} >/proc/sys/net/ipv4/ping_group_range`,
  );
}
