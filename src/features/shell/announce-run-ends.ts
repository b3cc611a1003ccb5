import { reaction } from 'mobx';
import { RUN_STATUS_LABELS } from '../../runs/run-status';
import type { ToolSession } from '../../stores/tool-session';

/** Calls `announce` once for each run of `session` that ends. */
export function announceRunEnds(session: ToolSession, announce: (message: string) => void): void {
  reaction(
    () => (session.isRunning ? undefined : session.entry?.id),
    () => {
      const { tool, entry, isRunning } = session;
      if (!entry || isRunning) return;
      announce(`${tool.title}: ${RUN_STATUS_LABELS[entry.status]}. ${entry.summary.text}`);
    },
  );
}
