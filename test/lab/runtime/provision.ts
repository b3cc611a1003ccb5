import { readFileSync } from 'node:fs';

import type { HostSpec, InterfaceSpec, ServiceSpec } from '../topology/types';
import type { Sandbox } from './sandbox';
import { waitUntil } from './wait-until';

const SERVICE_EXIT_MARKER = 'lab: service exited';

/** Addresses are usable at once, and ICMP errors are limited only by an explicit fault. */
const DEFAULT_SYSCTLS = {
  'net.ipv6.conf.*.accept_dad': '0',
  'net.ipv6.conf.*.router_solicitations': '0',
  'net.ipv6.conf.*.keep_addr_on_down': '1',
  'net.ipv4.icmp_ratemask': '0',
  'net.ipv6.icmp.ratelimit': '0',
};

export function getRunDirectory(hostName: string): string {
  return `/run/lab/hosts/${hostName}/run`;
}

/** The name, in the switch's namespace, of the veth peer of a host's interface. */
export function getSwitchPortName(hosts: HostSpec[], hostName: string, name: string): string {
  const hostIndex = hosts.findIndex((host) => host.name === hostName);
  if (!hosts[hostIndex]?.interfaces.some((candidate) => candidate.name === name)) {
    throw new Error(`This lab has no interface ${name} on host ${hostName}`);
  }
  return `h${hostIndex}-${name}`;
}

function getLogPath(host: HostSpec, serviceIndex: number): string {
  return `${getRunDirectory(host.name)}/service-${serviceIndex}.log`;
}

function quoteCommand(command: string[]): string {
  return command.map((word) => `'${word.replaceAll("'", `'\\''`)}'`).join(' ');
}

function renderHeredoc(command: string, lines: string[]): string {
  return [`${command} <<'END'`, ...lines, 'END'].join('\n');
}

function renderLinkCommands(hosts: HostSpec[], host: HostSpec, link: InterfaceSpec): string[] {
  const port = getSwitchPortName(hosts, host.name, link.name);
  const address = link.mac ? `address ${link.mac}` : '';
  return [
    `link add name ${port} type veth peer name ${link.name} ${address} netns ${host.name}`,
    `link set dev ${port} addrgenmode none`,
    `link set dev ${port} master ${link.segment} up`,
  ];
}

function renderSwitchScript(hosts: HostSpec[]): string {
  const segments = new Set(hosts.flatMap((host) => host.interfaces.map((link) => link.segment)));
  return renderHeredoc('ip -batch -', [
    ...[...segments].flatMap((segment) => [
      `link add name ${segment} type bridge mcast_snooping 0`,
      `link set dev ${segment} addrgenmode none`,
      `link set dev ${segment} up`,
    ]),
    ...hosts.flatMap((host) => [
      `netns add ${host.name}`,
      ...host.interfaces.flatMap((link) => renderLinkCommands(hosts, host, link)),
    ]),
  ]);
}

function renderNetworkScript(host: HostSpec): string {
  const sysctlCommands = Object.entries({ ...DEFAULT_SYSCTLS, ...host.sysctls }).map(
    ([key, value]) =>
      `for file in /proc/sys/${key.replaceAll('.', '/')}; do echo '${value}' >"$file"; done`,
  );
  const ipCommands = [
    'link set dev lo up',
    ...host.interfaces.flatMap(({ name, addresses }) => [
      ...addresses.map(
        (address) =>
          `address add ${address} ${address.includes(':') ? 'nodad' : 'brd +'} dev ${name}`,
      ),
      `link set dev ${name} up`,
    ]),
    ...(host.routes ?? []).map((route) => `route add ${route}`),
  ];
  return [
    ...sysctlCommands,
    renderHeredoc('ip -batch -', ipCommands),
    host.firewall ? renderHeredoc('nft -f -', [host.firewall]) : '',
  ].join('\n');
}

function writeHostFiles(sandbox: Sandbox, host: HostSpec): void {
  const runDirectory = getRunDirectory(host.name);
  const files = {
    'resolv.conf': host.resolvConf ?? 'nameserver 127.0.0.1\n',
    hosts: `127.0.0.1 localhost\n::1 ip6-localhost\n127.0.1.1 ${host.name}\n`,
    'nsswitch.conf': 'passwd: files\ngroup: files\nhosts: files dns\n',
    'network.sh': renderNetworkScript(host),
    ...host.files,
  };
  for (const [path, contents] of Object.entries(files)) {
    sandbox.writeFile(`${runDirectory}/${path}`, contents);
  }
  host.services?.forEach((_service, index) => sandbox.writeFile(getLogPath(host, index), ''));

  const mounts = { '/etc/hosts': 'hosts', '/etc/nsswitch.conf': 'nsswitch.conf', ...host.mounts };
  const mountCommands = [
    `mount -n --rbind -o X-mount.mkdir /run/lab ${runDirectory}/lab`,
    `mount -n --bind -o X-mount.mkdir /run/postgresql ${runDirectory}/postgresql`,
    ...Object.entries(mounts).map(
      ([target, source]) => `mount -n --bind ${runDirectory}/${source} ${target}`,
    ),
  ];
  sandbox.writeFile(`/run/lab/hosts/${host.name}/mounts.sh`, mountCommands.join('\n'));
}

function renderServiceCommands(host: HostSpec): string[] {
  const setupScript = (host.setupCommands ?? []).map(quoteCommand).join('\n');
  return [
    ...(setupScript ? [quoteCommand(['on-host', host.name, 'sh', '-ec', setupScript])] : []),
    ...(host.services ?? []).map(({ command }, index) => {
      const service = quoteCommand(['on-host', host.name, ...command]);
      return `(set +e; ${service}; echo '${SERVICE_EXIT_MARKER}') >>${getLogPath(host, index)} 2>&1 &`;
    }),
  ];
}

async function waitForService(service: ServiceSpec, logPath: string): Promise<void> {
  const readLog = (): string => readFileSync(logPath, 'utf8');
  await waitUntil(
    () => {
      const log = readLog();
      if (log.includes(SERVICE_EXIT_MARKER)) {
        throw new Error(`${service.command[0]} exited during startup:\n${log}`);
      }
      return service.readyPattern.test(log);
    },
    () => `${service.command[0]} to start:\n${readLog()}`,
  );
}

/** Creates the hosts and links in `sandbox`, and resolves when every service is ready. */
export async function provisionHosts(sandbox: Sandbox, hosts: HostSpec[]): Promise<void> {
  for (const host of hosts) writeHostFiles(sandbox, host);
  const script = [
    renderSwitchScript(hosts),
    ...hosts.map(
      ({ name }) => `nsenter --net=/run/netns/${name} sh -e ${getRunDirectory(name)}/network.sh`,
    ),
    ...hosts.flatMap(renderServiceCommands),
  ];
  sandbox.writeFile('/run/lab/provision.sh', script.join('\n'));

  const { exitCode, stderr } = await sandbox.spawn(['sh', '-e', '/run/lab/provision.sh']).result;
  if (exitCode !== 0) throw new Error(`Provisioning the lab failed:\n${stderr}`);

  for (const host of hosts) {
    for (const [index, service] of (host.services ?? []).entries()) {
      await waitForService(service, sandbox.resolvePath(getLogPath(host, index)));
    }
  }
}
