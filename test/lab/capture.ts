import { setTimeout as sleep } from 'node:timers/promises';

import type { Lab } from './runtime/lab';
import { requirePrograms } from './runtime/prerequisites';

export interface CapturedPacket {
  /** Milliseconds since the Unix epoch. */
  timestampMs: number;
  /** tcpdump's one-line description. */
  summary: string;
  /** The packet without its Ethernet header. */
  bytes: Buffer;
}

export interface Capture {
  stop: () => Promise<CapturedPacket[]>;
}

/** tcpdump discards the packets that it has not read when it is interrupted. */
const DRAIN_DELAY_MS = 200;

/** Parses `tcpdump -tt -x`: a summary line for each packet, then indented lines of hex. */
function parsePackets(output: string): CapturedPacket[] {
  return [...output.matchAll(/^(\d+\.\d+) (.*)\n((?:\t.*\n)*)/gm)].map(
    ([, seconds, summary = '', hexDump = '']) => ({
      timestampMs: Number(seconds) * 1000,
      summary,
      bytes: Buffer.from(hexDump.replace(/0x\w+:|\s/g, ''), 'hex'),
    }),
  );
}

/** Captures the packets that match the pcap `filter` on a host's first interface. */
export async function startCapture(lab: Lab, hostName: string, filter = ''): Promise<Capture> {
  // As user ID 0, tcpdump calls setgroups, which an ordinary user's namespace denies.
  const setgroupsPolicy = await lab.execChecked(hostName, 'cat /proc/self/setgroups');
  const programs = setgroupsPolicy.trim() === 'deny' ? ['fakeroot', 'tcpdump'] : ['tcpdump'];
  requirePrograms(programs);
  const interfaceName = lab.getHost(hostName).interfaces[0]?.name ?? 'lo';
  const tcpdump = lab.spawn(hostName, [
    ...programs,
    ...['-i', interfaceName, '-n', '-tt', '-x', '-Z', 'root'],
    ...['--immediate-mode', '--snapshot-length=2048', '--buffer-size=16384', filter],
  ]);
  await tcpdump.waitForOutput(/listening on/);
  return {
    async stop() {
      await sleep(DRAIN_DELAY_MS);
      const { stdout, stderr } = await tcpdump.stop('SIGINT');
      if (!/^0 packets dropped by kernel$/m.test(stderr)) {
        throw new Error(`The capture is incomplete: ${stderr}`);
      }
      return parsePackets(stdout);
    },
  };
}
