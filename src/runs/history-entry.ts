import * as v from 'valibot';
import type { HistoryListRow, HistoryRow } from '../db/history';
import { TONES } from '../text/tone';
import type { FailureText } from './run-failure';
import { RUN_STATUSES, type RunStatus } from './run-status';
import type { AnyTool, FormValues, Summary } from './tool';

/** A run as lists show it. */
export interface HistoryItem {
  id: string;
  toolId: string;
  target: string;
  params: FormValues;
  status: RunStatus;
  startedAt: Date;
  durationMs: number;
  summary: Summary;
  /** Why a failed or partial run ended. */
  failure: FailureText | null;
}

export interface HistoryEntry<Result = object> extends HistoryItem {
  /** Null while there is nothing to show. */
  result: Result | null;
}

const UNREADABLE_RESULT: FailureText = {
  message: 'This saved result cannot be opened',
  advice:
    'It is damaged, or was saved by a newer version of the app. Run it again for a fresh one.',
};

const paramsSchema = v.fallback(
  v.pipe(v.string(), v.parseJson(), v.record(v.string(), v.string())),
  {},
);
const statusSchema = v.fallback(v.picklist(RUN_STATUSES), 'failed');
const toneSchema = v.fallback(v.picklist(TONES), 'neutral');
const storedResultSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.looseObject({ version: v.number() }),
);

/** Returns the stored form of a result: the fields that its schema names, and its version. */
export function encodeResult(tool: AnyTool, result: object): object {
  return { ...v.parse(tool.storage.schema, result), version: tool.storage.version };
}

function decodeResult({ storage }: AnyTool, resultJson: string): object {
  const { version, ...fields } = v.parse(storedResultSchema, resultJson);
  if (version > storage.version) {
    throw new Error(`Stored result version ${version} is newer than version ${storage.version}`);
  }
  return v.parse(
    storage.schema,
    version < storage.version ? storage.migrate?.(fields, version) : fields,
  );
}

export function encodeHistoryRow(tool: AnyTool, entry: HistoryEntry): HistoryRow {
  return {
    id: entry.id,
    tool: entry.toolId,
    target: entry.target,
    params: JSON.stringify(entry.params),
    status: entry.status,
    startedAt: entry.startedAt,
    durationMs: entry.durationMs,
    resultSummary: entry.summary.text,
    resultTone: entry.summary.tone,
    failureMessage: entry.failure?.message ?? null,
    failureAdvice: entry.failure?.advice ?? null,
    resultJson: entry.result && JSON.stringify(encodeResult(tool, entry.result)),
  };
}

/** Never throws: a damaged column falls back to a harmless value. */
export function decodeHistoryItem(row: HistoryListRow): HistoryItem {
  return {
    id: row.id,
    toolId: row.tool,
    target: row.target,
    params: v.parse(paramsSchema, row.params),
    status: v.parse(statusSchema, row.status),
    startedAt: row.startedAt,
    durationMs: row.durationMs,
    summary: { text: row.resultSummary, tone: v.parse(toneSchema, row.resultTone) },
    failure:
      row.failureMessage === null
        ? null
        : { message: row.failureMessage, advice: row.failureAdvice ?? '' },
  };
}

/** Never throws: an unreadable result becomes a failure that says so. */
export function decodeHistoryEntry(tool: AnyTool, row: HistoryRow): HistoryEntry {
  const item = decodeHistoryItem(row);
  try {
    return { ...item, result: row.resultJson === null ? null : decodeResult(tool, row.resultJson) };
  } catch {
    return { ...item, result: null, failure: UNREADABLE_RESULT };
  }
}
