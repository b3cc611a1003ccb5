import { calculateMedian } from '../../../net/icmp/statistics';
import { discardWarmUp } from '../../../net/throughput/rate';
import type { Direction } from '../../../net/throughput/transfers';
import type { LossCounts, Point } from '../result';

/** The round trips to one address, from the idle phase through the load. */
export class RttSeries {
  readonly ip: string;
  private readonly fallbackMs: number | null;
  /** By probe index. A probe that a later one has overtaken counts as lost until it is answered. */
  private readonly samplesMs: (number | null)[] = [];
  private idleCount = Infinity;
  private loadStartIndex = 0;
  private readonly loadedMs: Record<Direction, number | null> = { download: null, upload: null };

  /** `fallbackMs` stands in for the idle median if no probe is answered. */
  constructor(ip: string, fallbackMs: number | null = null) {
    this.ip = ip;
    this.fallbackMs = fallbackMs;
  }

  addSample(index: number, rttMs: number | null): void {
    while (this.samplesMs.length < index) this.samplesMs.push(null);
    this.samplesMs[index] = rttMs;
  }

  endIdlePhase(): void {
    this.idleCount = this.samplesMs.length;
  }

  startLoadPhase(): void {
    this.loadStartIndex = this.samplesMs.length;
  }

  endLoadPhase(direction: Direction): void {
    // Probes are evenly spaced, so an index serves as a time.
    const samples = this.samplesMs
      .slice(this.loadStartIndex)
      .map((rttMs, index) => ({ rttMs, elapsedMs: index }));
    this.loadedMs[direction] = calculateMedian(discardWarmUp(samples).map(({ rttMs }) => rttMs));
  }

  /** Null until a probe is answered or times out. */
  countIdleLoss(): LossCounts | null {
    const samplesMs = this.samplesMs.slice(0, this.idleCount);
    const lostCount = samplesMs.filter((rttMs) => rttMs === null).length;
    return samplesMs.length === 0 ? null : { sentCount: samplesMs.length, lostCount };
  }

  summarizePoint(): Point | null {
    const lossCounts = this.countIdleLoss();
    if (lossCounts === null) return null;
    const sortedMs = this.samplesMs
      .slice(0, this.idleCount)
      .filter((rttMs) => rttMs !== null)
      .sort((left, right) => left - right);
    return {
      ip: this.ip,
      ...lossCounts,
      idleMs: calculateMedian(sortedMs) ?? this.fallbackMs,
      idleP90Ms: sortedMs[Math.ceil(sortedMs.length * 0.9) - 1] ?? null,
      downloadMs: this.loadedMs.download,
      uploadMs: this.loadedMs.upload,
    };
  }
}
