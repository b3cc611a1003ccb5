import { writeFileSync } from 'node:fs';
import { addFirewallTable, ADDRESSES, type Lab } from '..';

const PORTAL_PORT = 2050;

/** Redirects plain http to a sign-in page on the router, and forwards nothing. DNS still works. */
export async function addPortal(lab: Lab): Promise<void> {
  const response = [
    'HTTP/1.1 302 Found',
    `Location: http://${ADDRESSES.router.ipv4}:${PORTAL_PORT}/sign-in`,
    'Content-Length: 0',
    '\r\n',
  ];
  writeFileSync(lab.resolveRunPath('router', 'portal-response'), response.join('\r\n'));
  await lab
    .spawn('router', [
      ...['socat', '-d', '-d', `TCP6-LISTEN:${PORTAL_PORT},ipv6only=0,fork`],
      'SYSTEM:cat /run/portal-response; cat >/dev/null',
    ])
    .waitForOutput(/listening on/);
  await addFirewallTable(
    lab,
    'router',
    `chain prerouting {
      type nat hook prerouting priority dstnat;
      iifname "lan0" tcp dport 80 redirect to :${PORTAL_PORT}
    }
    chain forward { type filter hook forward priority filter; policy drop; }`,
  );
}

/** Makes a host drop the incoming packets that `match` selects, or all of them. */
export async function dropInput(lab: Lab, hostName: string, match = ''): Promise<void> {
  const chain = `chain input { type filter hook input priority filter; ${match} drop; }`;
  await addFirewallTable(lab, hostName, chain);
}
