import { makeAutoObservable } from 'mobx';
import type { Clock } from '../ports/clock';
import { formatLocalDay } from '../text/time';

export class ClockStore {
  nowMs: number;

  constructor(private readonly clock: Clock) {
    this.nowMs = clock.now();
    makeAutoObservable<this, 'clock'>(this, { clock: false });
    clock.subscribe(() => this.refresh());
  }

  get today(): string {
    return formatLocalDay(this.nowMs);
  }

  refresh(): void {
    this.nowMs = this.clock.now();
  }
}
