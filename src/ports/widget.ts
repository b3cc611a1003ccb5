/** What the home screen widgets read from the shared store. It never holds the SSID. */
export interface WidgetSnapshot {
  localIp: string | null;
  gateway: string | null;
  /** The last gateway round trip that a run measured, with its Unix time in milliseconds. */
  latency: { rttMs: number; measuredAt: number } | null;
}

export interface Widget {
  readSnapshot(): Promise<WidgetSnapshot | null>;
  /** Stores the snapshot and redraws the widgets. Null restores the "no data yet" state. */
  writeSnapshot(snapshot: WidgetSnapshot | null): Promise<void>;
}
