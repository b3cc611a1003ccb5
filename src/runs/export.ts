import type { SharedFile } from '../ports/device';
import { formatDateTime, formatLocalDay } from '../text/time';
import { encodeResult, type HistoryEntry } from './history-entry';
import { RUN_STATUS_LABELS } from './run-status';
import type { AnyTool, Table } from './tool';

/** What spreadsheets read as the start of a formula, also after padding or in full-width form. */
const FORMULA_START = /^\s*[=+\-@＝＋－＠]|^[\t\r\n]/;
/** A formula after a separator that some locales split on, even inside a quoted cell. */
const SEPARATED_FORMULA = /([;\t\r\n])(?=[ "]*[=+\-@])/g;

export function formatEntryText(tool: AnyTool, entry: HistoryEntry): string {
  const { target, status, summary, failure, result } = entry;
  const heading = [
    target === '' ? tool.title : `${tool.title}: ${target}`,
    status === 'success'
      ? formatDateTime(entry.startedAt)
      : `${formatDateTime(entry.startedAt)} (${RUN_STATUS_LABELS[status]})`,
    summary.text,
    ...(failure && failure.message !== summary.text ? [failure.message] : []),
  ].join('\n');
  return result ? `${heading}\n\n${tool.formatText(result)}` : heading;
}

/** The public JSON form of a run, used by the JSON export and the `probe` command. */
export function convertEntryToJson(tool: AnyTool, entry: HistoryEntry): object {
  return {
    id: entry.id,
    tool: entry.toolId,
    target: entry.target,
    params: entry.params,
    resultSummary: entry.summary.text,
    resultJson: entry.result && encodeResult(tool, entry.result),
    status: entry.status,
    failure: entry.failure,
    startedAt: entry.startedAt,
    durationMs: entry.durationMs,
  };
}

export async function formatCsv(table: Table): Promise<string> {
  const { default: papaparse } = await import('papaparse');
  const rows = table.rows.map((row) =>
    row.map((cell) => (typeof cell === 'string' ? cell.replace(SEPARATED_FORMULA, "$1'") : cell)),
  );
  const csv = papaparse.unparse(
    { fields: table.columns, data: rows },
    { escapeFormulae: FORMULA_START },
  );
  // Excel reads a CSV file as UTF-8 only when it starts with a byte order mark.
  return `\ufeff${csv}`;
}

function formatFileName(entry: HistoryEntry, extension: string): string {
  const parts = [
    entry.toolId,
    entry.target.slice(0, 60),
    formatLocalDay(entry.startedAt.getTime()),
  ];
  return `${parts.join('-').replace(/[^\w.]+/g, '-')}.${extension}`;
}

export function createJsonFile(tool: AnyTool, entry: HistoryEntry): SharedFile {
  const content = JSON.stringify(convertEntryToJson(tool, entry), null, 2);
  return { name: formatFileName(entry, 'json'), mimeType: 'application/json', content };
}

export async function createCsvFile(entry: HistoryEntry, table: Table): Promise<SharedFile> {
  return {
    name: formatFileName(entry, 'csv'),
    mimeType: 'text/csv',
    content: await formatCsv(table),
  };
}
