export const RUN_STATUSES = ['running', 'success', 'partial', 'failed', 'cancelled'] as const;

export type RunStatus = (typeof RUN_STATUSES)[number];

export const RUN_STATUS_LABELS: Record<RunStatus, string> = {
  running: 'Running',
  success: 'Finished',
  partial: 'Incomplete',
  failed: 'Failed',
  cancelled: 'Stopped',
};
