import type { ComponentType } from 'react';
import type { Database } from '../db/database';
import type { NetworkState } from '../ports/network';
import type { ProbeCapabilities } from '../ports/probe-primitives';
import type { RunStatus } from './run-status';
import type { EndedRun, FormValues } from './tool';

/** What a tool's components may use in place of the stores. */
export interface ToolServices {
  database: Database;
  capabilities: ProbeCapabilities;
  /** The live state; components re-render when it changes. */
  network: NetworkState;
  /** The SSID, or why it is unknown, for display only. Null when not on Wi-Fi. */
  wifiLabel: string | null;
  /** Milliseconds since the Unix epoch, updated every minute. */
  nowMs: number;
  /** Opens a tool with its form prefilled. */
  openTool: (toolId: string, values: FormValues) => void;
}

/** Spread into `TextField`, `ChoiceChips`, `MultiChoiceChips` or `SwitchField`. */
export interface FieldBinding {
  value: string;
  onChange: (value: string) => void;
  onSubmit: () => void;
  error: string | undefined;
  note: string | undefined;
  isDisabled: boolean;
}

export interface FormProps {
  values: FormValues;
  setValues: (changes: FormValues) => void;
  bindField: (name: string) => FieldBinding;
  isRunning: boolean;
  services: ToolServices;
}

export interface ResultViewProps<Result> {
  result: Result;
  status: RunStatus;
  /** True for a result opened from History. */
  isStored: boolean;
  /** This tool's successful runs, newest first. The function's identity changes with History. */
  loadPastRuns: (limit: number) => Promise<EndedRun<Result>[]>;
  services: ToolServices;
}

/** The exports of a tool's `ui` module. The screen adds the summary, progress and actions. */
export interface ToolUi<Result> {
  Form?: ComponentType<FormProps>;
  /** Its root must be one `ResultPage`, or one `ResultList` for a long list. */
  ResultView: ComponentType<ResultViewProps<Result>>;
}
