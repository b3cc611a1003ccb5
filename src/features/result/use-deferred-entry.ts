import { useDeferredValue, useState } from 'react';
import type { HistoryEntry } from '../../runs/history-entry';

/** How far the result on screen may trail its run. */
const MAX_LAG_MS = 500;

/**
 * Lets a large result render at low priority, so that Stop stays responsive. Each redraw restarts
 * a deferred render, so on a slow phone it would never finish: a lagging result renders at once.
 */
export function useDeferredEntry(entry: HistoryEntry): HistoryEntry {
  const deferredEntry = useDeferredValue(entry);
  const [urgentEntry, setUrgentEntry] = useState(entry);
  const hasEndedByItself = entry.status !== 'running' && entry.status !== 'cancelled';
  if (hasEndedByItself || deferredEntry === entry) return entry;

  const shownEntry =
    deferredEntry.durationMs > urgentEntry.durationMs ? deferredEntry : urgentEntry;
  const isLagging = entry.durationMs - shownEntry.durationMs > MAX_LAG_MS;
  if (entry.status === 'running' && isLagging) setUrgentEntry(entry);
  return shownEntry;
}
