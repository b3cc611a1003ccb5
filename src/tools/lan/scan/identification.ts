import pLimit from 'p-limit';
import { splitIntoChunks } from '../../../net/chunks';
import { lookUpHostname } from '../../../net/dns/reverse';
import type { DnsServer } from '../../../net/dns/server-query';
import { queryMdnsHosts, queryNetbiosAndSsdp } from './announcements';
import { checkAppleSyncPort, connectToSilentAddresses, pingAddresses } from './presence';
import { PROBE_TIMEOUT_MS, type Scan } from './scan';

/** New devices are queried in batches, which share their sockets. */
const BATCH_INTERVAL_MS = 300;
/** The core opens a further socket for each 128 destinations of a call. */
const MAX_BATCH_SIZE = 100;
/** With the next two limits, this normally leaves the sweeps the sockets that they need. */
const MAX_CONCURRENT_BATCHES = 4;
const CONNECT_LIMITS = { maxSockets: 14 };
const MAX_CONCURRENT_LOOKUPS = 8;
/** A dead resolver costs every look-up its timeout. This many of those end the look-ups. */
const MAX_TIMED_OUT_LOOKUPS = 24;

/** Asks each listed device for its names, services and round trip. */
export class DeviceIdentifier {
  private readonly scan: Scan;
  private readonly dnsServer: DnsServer | null;
  private readonly limitBatches = pLimit(MAX_CONCURRENT_BATCHES);
  private readonly limitLookups = pLimit(MAX_CONCURRENT_LOOKUPS);
  private pendingIps: string[] = [];
  private lastBatchAtMs = performance.now();
  private timedOutLookupCount = 0;

  /** A null `dnsServer` is the system's resolver. */
  constructor(scan: Scan, dnsServer: DnsServer | null) {
    this.scan = scan;
    this.dnsServer = dnsServer;
  }

  /** Must be called regularly, also with no addresses, since it starts the batches that are due. */
  addDevices(ips: string[]): void {
    for (const ip of ips) {
      void this.scan.tasks.startTask(() => this.limitLookups(() => this.lookUpName(ip)));
    }
    this.pendingIps.push(...ips.filter((ip) => this.scan.devices.getRole(ip) !== 'self'));
    if (performance.now() - this.lastBatchAtMs >= BATCH_INTERVAL_MS) this.startPendingBatches();
  }

  startPendingBatches(): void {
    for (const ips of splitIntoChunks(this.pendingIps, MAX_BATCH_SIZE)) {
      void this.scan.tasks.startTask(() => this.limitBatches(() => this.queryBatch(ips)));
      this.lastBatchAtMs = performance.now();
    }
    this.pendingIps = [];
  }

  private async queryBatch(ips: string[]): Promise<void> {
    const { scan } = this;
    const answeringIps = ips.filter((ip) => scan.devices.getRttMs(ip) !== null);
    const queries = [
      () => queryMdnsHosts(scan, ips),
      () => queryNetbiosAndSsdp(scan, ips),
      () => scan.sockets.runWithSockets(1, () => pingAddresses(scan, ips)),
      () => checkAppleSyncPort(scan, answeringIps, CONNECT_LIMITS),
      () => connectToSilentAddresses(scan, ips, CONNECT_LIMITS),
    ];
    await Promise.all(queries.map((query) => scan.tasks.startTask(query)));
  }

  private async lookUpName(ip: string): Promise<void> {
    const { probes, sockets, devices, signal } = this.scan;
    if (this.timedOutLookupCount >= MAX_TIMED_OUT_LOOKUPS) return;
    await sockets.runWithSockets(1, async () => {
      const startedAtMs = performance.now();
      const hostname = await lookUpHostname(probes, ip, {
        server: this.dnsServer,
        timeoutMs: PROBE_TIMEOUT_MS,
        signal,
      });
      if (hostname !== null) {
        devices.updateObservations(ip, (observations) => {
          observations.dnsHostname = hostname;
        });
      } else if (performance.now() - startedAtMs > PROBE_TIMEOUT_MS / 2) {
        this.timedOutLookupCount += 1;
      }
    });
  }
}
