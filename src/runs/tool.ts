import type { GenericSchema } from 'valibot';
import type { Database } from '../db/database';
import type { SharedFile } from '../ports/device';
import type { NetworkState } from '../ports/network';
import type { Probes } from '../ports/probes';
import type { Tone } from '../text/tone';
import type { IconName } from '../ui/icon-set';
import type { RunStatus } from './run-status';
import type { ToolUi } from './tool-ui';

export type ToolGroup = 'discover' | 'diagnose' | 'inspect' | 'utilities';

/**
 * Form fields as typed. The main field is named `target`. Favourites, history, links and the
 * `probe` command all carry this form. Lists are comma-separated; switches are "true" or "false".
 */
export type FormValues = Readonly<Partial<Record<string, string>>>;

/** A message for the user, keyed by field name. */
export type FieldErrors = Readonly<Partial<Record<string, string>>>;

export const DEFAULT_PING_INTERVAL_MS = 1000;

export interface FormEnvironment {
  network: NetworkState;
  pingIntervalMs: number;
}

export interface ValidInput<Params> {
  ok: true;
  params: Params;
  /** Canonical text that names the run in History and matches it with earlier runs. May be empty. */
  target: string;
  /** Values that repeat this run. They are stored, so they must hold no password. */
  values: FormValues;
  /** The hosts that the run contacts directly. A local one needs the local network permission. */
  hosts?: string[];
  /** Remarks shown under a field, such as what will be used when it differs from the typed text. */
  notes?: FieldErrors;
}

export type ParsedInput<Params> = ValidInput<Params> | { ok: false; errors: FieldErrors };

export interface RunContext<Event> {
  probes: Probes;
  /** The network when the run started. */
  network: NetworkState;
  apiUrl: string | null;
  database: Database;
  /** Aborts on Stop, suspension and network change. Pass it to every probe. */
  signal: AbortSignal;
  /** Milliseconds since the Unix epoch. */
  now: () => number;
  emit: (event: Event) => void;
  /** Charges a premium tool's daily run for one step of a guided check. False if it is used up. */
  claimPremiumStep: (toolId: string) => Promise<boolean>;
}

export interface Summary {
  /** One plain sentence, such as "Trusted, expires in 54 days". */
  text: string;
  tone: Tone;
}

export interface Change {
  kind: 'added' | 'removed' | 'changed';
  text: string;
}

export interface Table {
  columns: string[];
  rows: (string | number | null)[][];
}

export interface EndedRun<Result> {
  result: Result;
  /** Anything but `success` means that the result is incomplete. */
  status: RunStatus;
  startedAt: Date;
}

export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
}

export interface ResultStorage<Result> {
  /** Stored as `version` beside the result's own fields. */
  version: number;
  /** Parses the stored fields on read. Keys that it does not name are not stored. */
  schema: GenericSchema<unknown, Result>;
  /** Converts an older stored form to the current one. Required once `version` passes 1. */
  migrate?(stored: unknown, storedVersion: number): unknown;
}

export interface Tool<Params, Event, Result extends object> {
  id: string;
  title: string;
  /** The tile's caption, at most about 40 characters. */
  tagline: string;
  /** One or two sentences for the screen's empty state. */
  description: string;
  icon: IconName;
  group: ToolGroup;
  isPremium: boolean;
  /** Set only on guided checks: the premium tools whose daily runs its steps may use. */
  premiumSteps?: string[];
  /** `lan` needs Wi-Fi, Ethernet or a hotspot, and the local network permission. */
  requirement: 'none' | 'network' | 'lan';
  /** Offers the tool for hosts in other results, where `parseInput` accepts them as `target`. */
  opensHosts?: boolean;
  /** Replaces "Run" on the button. */
  runLabel?: string;

  getDefaultValues(environment: FormEnvironment): FormValues;
  /** Receives the defaults overlaid with what was typed. Runs on every keystroke. */
  parseInput(values: FormValues, environment: FormEnvironment): ParsedInput<Params>;
  /** A question that the user must accept before the run starts. */
  getConfirmation?(params: Params, network: NetworkState): Confirmation | null;
  /** A result to show as the user types, without a run. */
  previewResult?(params: Params, network: NetworkState): Result;

  /** Resolves on success. Throws a `RunFailure` or a `ProbeError` on failure. */
  run(params: Params, context: RunContext<Event>): Promise<void>;
  createResult(params: Params): Result;
  /** Pure. Receives all events since the last redraw. The result is plain JSON of bounded size. */
  reduceEvents(result: Result, events: Event[]): Result;
  /** Adds what needs the whole run, however it ended, before it is saved. */
  finalizeResult?(run: EndedRun<Result>, database: Database): Promise<Result>;
  storage: ResultStorage<Result>;

  /** Whether there is anything to show yet. The methods below are called only when there is. */
  hasData(result: Result): boolean;
  summarizeResult(result: Result, status: RunStatus): Summary;
  /** The body of the copied or shared text. The title, time and summary are added to it. */
  formatText(result: Result): string;
  /** From 0 to 1, or null when the run has no known end. */
  getProgress?(result: Result): number | null;
  /** A toast to show when this value first becomes non-null during a run. */
  getToast?(result: Result): string | null;
  /** Brings a result up to date with later edits, such as a device's new name, before an export. */
  refreshResult?(result: Result, database: Database): Promise<Result>;
  toTable?(result: Result): Table;
  /** An extra export format, such as PEM. */
  toFile?(result: Result): SharedFile & { label: string };
  /** What differs from the last successful run on the same target; null if not comparable. */
  compareRuns?(previous: EndedRun<Result>, current: EndedRun<Result>): Change[] | null;
  /** A measured round trip to the gateway, for the widget. */
  findGatewayRtt?(result: Result, gatewayIp: string): number | null;

  /** Loaded on demand, so that the tool's logic also runs without React Native. */
  loadUi(): Promise<ToolUi<Result>>;
}

// eslint-disable-next-line @typescript-eslint/no-explicit-any -- TypeScript has no existential types
export type AnyTool = Tool<unknown, unknown, any>;
