import { lookUpVendor } from '../../../net/oui/vendor';
import { describeDevice } from '../describe/describe-device';
import type { Observations } from '../describe/observations';
import type { LanDevice, LanEvent } from '../result';
import type { Scan } from './scan';

/** Once the estimate has run out, the progress bar slows down instead of reaching the end. */
const MIN_REMAINING_MS = 500;

/** Every event costs a redraw, so one that changes nothing is dropped. */
function hasChanges(event: LanEvent, lastEvent: LanEvent | null): boolean {
  return (
    event.updatedDevices.length + event.removedIps.length > 0 ||
    event.progress !== lastEvent?.progress ||
    event.proxiedAddressCount !== lastEvent.proxiedAddressCount ||
    event.canFindSilentDevices !== lastEvent.canFindSilentDevices
  );
}

/** Turns changes in the device table into events. */
export class ScanReporter {
  canFindSilentDevices = false;
  private readonly scan: Scan;
  private readonly emit: (event: LanEvent) => void;
  private readonly vendorsByMac = new Map<string, string | null>();
  private lastEvent: LanEvent | null = null;
  private progress = 0;
  private reportedAtMs = performance.now();
  private expectedEndMs = performance.now();

  constructor(scan: Scan, emit: (event: LanEvent) => void) {
    this.scan = scan;
    this.emit = emit;
  }

  setRemainingTime(remainingMs: number): void {
    this.expectedEndMs = performance.now() + remainingMs;
  }

  markFinished(): void {
    this.progress = 1;
  }

  /** Emits at most one event, and returns the addresses that it lists for the first time. */
  reportChanges(): string[] {
    const { addedIps, updated, removedIps, proxiedAddressCount } = this.scan.devices.takeChanges();
    this.advanceProgress();
    const event: LanEvent = {
      updatedDevices: updated.map((observations) => this.describeWithVendor(observations)),
      removedIps,
      progress: Math.floor(this.progress * 100) / 100,
      proxiedAddressCount,
      canFindSilentDevices: this.canFindSilentDevices,
    };
    if (hasChanges(event, this.lastEvent)) this.emit(event);
    this.lastEvent = event;
    return addedIps;
  }

  /** Spreads what is left of the bar over the remaining time, so that it never moves backwards. */
  private advanceProgress(): void {
    const nowMs = performance.now();
    const elapsedMs = nowMs - this.reportedAtMs;
    const remainingMs = Math.max(this.expectedEndMs - nowMs, MIN_REMAINING_MS);
    this.progress += ((1 - this.progress) * elapsedMs) / (elapsedMs + remainingMs);
    this.reportedAtMs = nowMs;
  }

  private describeWithVendor(observations: Observations): LanDevice {
    const device = describeDevice(observations, this.scan.devices.getRole(observations.ip));
    const { ip, mac } = device;
    if (mac === null) return device;
    if (!this.vendorsByMac.has(mac)) {
      void this.scan.tasks.startTask(async () => {
        this.vendorsByMac.set(mac, await lookUpVendor(mac));
        this.scan.devices.markChanged(ip);
      });
    }
    return { ...device, vendor: this.vendorsByMac.get(mac) ?? null };
  }
}
