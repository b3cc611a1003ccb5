// Runs each tool once, all at the same time, and prints a `RunToEndReport`.
import type { HistoryEntry } from '../../../src/runs/history-entry';
import { startToolById, toolIds } from './tool-runs';

export interface RunToEndReport {
  entries: Record<string, HistoryEntry>;
  /** How far the runs raised the process's peak resident memory. */
  memoryGrowthKilobytes: number;
}

const initialPeakKilobytes = process.resourceUsage().maxRSS;
const runs = await Promise.all(toolIds.map(startToolById));
const entries = await Promise.all(runs.map((run) => run.waitForEnd()));

const report: RunToEndReport = {
  entries: Object.fromEntries(entries.map((entry) => [entry.toolId, entry])),
  memoryGrowthKilobytes: process.resourceUsage().maxRSS - initialPeakKilobytes,
};
console.log(JSON.stringify(report));
