import { expect } from 'vitest';
import { formatEntryText } from '../../src/runs/export';
import type { HistoryEntry } from '../../src/runs/history-entry';
import type { AnyTool } from '../../src/runs/tool';

/** The fallback for an unexpected error, and what a value that is missing prints as. */
const PROGRAMMER_TEXT = /Something went wrong|Details:|\b(undefined|null|NaN|Infinity)\b|\[object/;
/** Control characters other than tab and line feed. */
const UNPRINTABLE_CHARACTER = /[^\P{Cc}\t\n]/u;

/** Checks the summary, the failure and the shared text of an entry. */
export function expectReadableEntry(tool: AnyTool, entry: HistoryEntry): void {
  const text = `${formatEntryText(tool, entry)}\n${entry.failure?.advice ?? ''}`;
  expect(text).not.toMatch(PROGRAMMER_TEXT);
  expect(text).not.toMatch(UNPRINTABLE_CHARACTER);
  expect(entry.summary.text).not.toBe('');
  if (entry.status === 'failed' || entry.status === 'partial') {
    expect(entry.failure?.advice).toBeTruthy();
  }
}
