import type { RunContext } from '../../../runs/tool';

/** A step returns what it measured, and emits nothing. */
export type StepContext = Omit<RunContext<never>, 'emit'>;
