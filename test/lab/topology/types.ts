export interface InterfaceSpec {
  name: string;
  /** Interfaces with the same segment name are ports of one bridge. At most 15 characters. */
  segment: string;
  /** IPv4 and IPv6 addresses in CIDR notation. */
  addresses: string[];
  mac?: string;
}

export interface ServiceSpec {
  /** Runs in the foreground until the lab stops. */
  command: [program: string, ...args: string[]];
  /** Matches the service's output once it accepts requests. */
  readyPattern: RegExp;
}

export interface HostSpec {
  name: string;
  interfaces: InterfaceSpec[];
  /** Arguments of `ip route add`. */
  routes?: string[];
  sysctls?: Record<string, string>;
  /** An nftables ruleset. */
  firewall?: string;
  resolvConf?: string;
  /** File contents by path relative to the host's private /run. */
  files?: Record<string, string>;
  /** Bind mounts that only this host sees: target path to source path relative to its /run. */
  mounts?: Record<string, string>;
  /** Commands that run to completion before the services start. */
  setupCommands?: ServiceSpec['command'][];
  services?: ServiceSpec[];
  /** Added to the environment of every command on this host. */
  environment?: Record<string, string>;
}
