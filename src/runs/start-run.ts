import { chargeFreeRun, listUsedUpTools } from '../db/daily-usage';
import { createRowId } from '../db/database';
import { buildHistoryInsert } from '../db/history';
import { formatLocalDay } from '../text/time';
import { ActiveRun, type RunListener } from './active-run';
import { encodeHistoryRow, type HistoryEntry } from './history-entry';
import { findNetworkBlocker, needsLocalNetworkPermission, type RunBlocker } from './run-blocker';
import type { RunEnvironment } from './run-environment';
import { RUN_STATUS_LABELS } from './run-status';
import type {
  AnyTool,
  Confirmation,
  FieldErrors,
  FormEnvironment,
  FormValues,
  ParsedInput,
} from './tool';

export interface RunRequest {
  tool: AnyTool;
  values: FormValues;
  /** Whether the user has accepted the tool's confirmation, if it has one. */
  isConfirmed: boolean;
  onUpdate: RunListener;
}

/** Anything but `started` costs no free run and leaves no history. */
export type StartOutcome =
  | { kind: 'started'; run: ActiveRun }
  | { kind: 'invalid-input'; errors: FieldErrors }
  | { kind: 'blocked'; blocker: RunBlocker }
  | { kind: 'needs-premium' }
  | { kind: 'needs-confirmation'; confirmation: Confirmation }
  | { kind: 'storage-failed' };

export function listFieldNames(tool: AnyTool, environment: FormEnvironment): string[] {
  return Object.keys({ target: '', ...tool.getDefaultValues(environment) });
}

/** Leaves out the fields that have no default: only the `probe` command may set those. */
export function listFormFieldNames(tool: AnyTool, environment: FormEnvironment): string[] {
  return Object.entries({ target: '', ...tool.getDefaultValues(environment) })
    .filter(([, defaultValue]) => defaultValue !== undefined)
    .map(([name]) => name);
}

export function parseFormValues(
  tool: AnyTool,
  values: FormValues,
  environment: FormEnvironment,
): ParsedInput<unknown> {
  return tool.parseInput({ ...tool.getDefaultValues(environment), ...values }, environment);
}

/** The first half of the run life cycle: checks the request, charges it and writes its row. */
export async function startRun(
  request: RunRequest,
  environment: RunEnvironment,
): Promise<StartOutcome> {
  const { tool } = request;
  const { database } = environment;
  const formEnvironment = environment.getFormEnvironment();
  const { network } = formEnvironment;

  const input = parseFormValues(tool, request.values, formEnvironment);
  if (!input.ok) return { kind: 'invalid-input', errors: input.errors };

  const blocker = findNetworkBlocker(tool, network);
  if (blocker) return { kind: 'blocked', blocker };
  if (
    needsLocalNetworkPermission(tool, input.hosts, network) &&
    (await environment.requestLocalNetwork()) !== 'granted'
  ) {
    return { kind: 'blocked', blocker: 'permission-denied' };
  }

  const isMetered = tool.isPremium && !environment.isPremium();
  const usage = { date: formatLocalDay(environment.now()), tool: tool.id };
  const confirmation = request.isConfirmed ? null : tool.getConfirmation?.(input.params, network);
  if (confirmation) {
    const isUsedUp = isMetered && (await listUsedUpTools(database, usage.date)).includes(tool.id);
    return isUsedUp ? { kind: 'needs-premium' } : { kind: 'needs-confirmation', confirmation };
  }

  const entry: HistoryEntry = {
    id: createRowId(),
    toolId: tool.id,
    target: input.target,
    params: input.values,
    status: 'running',
    startedAt: new Date(environment.now()),
    durationMs: 0,
    summary: { text: RUN_STATUS_LABELS.running, tone: 'neutral' },
    failure: null,
    result: null,
  };
  const historyInsert = buildHistoryInsert(database, encodeHistoryRow(tool, entry));
  let hasRow = true;
  try {
    if (!isMetered) await database.batch(historyInsert);
    else if (!(await chargeFreeRun(database, usage, historyInsert)))
      return { kind: 'needs-premium' };
  } catch {
    // Full storage stops only a run that must be counted. Others try to save again at their end.
    if (isMetered) return { kind: 'storage-failed' };
    hasRow = false;
  }

  const run = new ActiveRun(
    { tool, params: input.params, network, entry, hasRow, onUpdate: request.onUpdate },
    environment,
  );
  return { kind: 'started', run };
}
