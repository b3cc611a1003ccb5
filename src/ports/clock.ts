import type { Unsubscribe } from './subscription';

/** The calendar clock. Durations use `performance.now()` instead. */
export interface Clock {
  /** Milliseconds since the Unix epoch. */
  now(): number;
  /** Calls the listener at the start of every minute, and so at local midnight. */
  subscribe(listener: () => void): Unsubscribe;
}
