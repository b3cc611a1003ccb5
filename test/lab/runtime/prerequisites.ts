import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

/** The machine lacks something that the lab needs. The message is one line that names it. */
export class PrerequisiteError extends Error {}

/** An ordinary user's PATH often lacks the directories of ip, nft and the daemons. */
export const SEARCH_PATH = [process.env.PATH, '/usr/sbin', '/sbin'].join(delimiter);

/** Programs whose Debian package has a different name. */
const DEBIAN_PACKAGES: Record<string, string> = {
  dig: 'bind9-dnsutils',
  dnsmasq: 'dnsmasq-base',
  ip: 'iproute2',
  minidlnad: 'minidlna',
  mtr: 'mtr-tiny',
  nft: 'nftables',
  nginx: 'nginx-light',
  nmbd: 'samba',
  nsenter: 'util-linux',
  ping: 'iputils-ping',
  setpriv: 'util-linux',
  sysctl: 'procps',
  tc: 'iproute2',
  unshare: 'util-linux',
  vde_switch: 'vde-switch',
  wirefilter: 'vde-wirefilter',
};

function isInstalled(program: string): boolean {
  return SEARCH_PATH.split(delimiter).some((directory) => existsSync(join(directory, program)));
}

/** Throws for the first program that is not on the search path. Explicit paths are not checked. */
export function requirePrograms(programs: string[]): void {
  const missingProgram = programs.find(
    (program) => !program.includes('/') && !isInstalled(program),
  );
  if (missingProgram !== undefined) {
    const packageName = DEBIAN_PACKAGES[missingProgram] ?? missingProgram;
    throw new PrerequisiteError(
      `The lab needs ${missingProgram}, which is not installed (Debian package: ${packageName}).`,
    );
  }
}
