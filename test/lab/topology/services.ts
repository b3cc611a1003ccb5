import type { ServiceSpec } from './types';

/** Accepts TCP connections over IPv4 and IPv6, sends `greeting` if given, and never replies. */
export function describeTcpListener(port: number, greeting?: string): ServiceSpec {
  const listenAddress = `TCP6-LISTEN:${port},ipv6only=0,reuseaddr,fork,backlog=128`;
  const addresses =
    greeting === undefined
      ? ['-u', listenAddress, 'OPEN:/dev/null']
      : [listenAddress, `SYSTEM:echo ${greeting}; cat >/dev/null`];
  return { command: ['socat', '-d', '-d', ...addresses], readyPattern: /listening on/ };
}

/** A ruleset that drops all input except neighbor discovery and what `acceptRules` accept. */
export function renderDropPolicy(acceptRules: string[] = []): string {
  return `table inet firewall {
    chain input {
      type filter hook input priority filter; policy drop;
      icmpv6 type { nd-neighbor-solicit, nd-neighbor-advert } accept
      ${acceptRules.join('\n')}
    }
  }`;
}
