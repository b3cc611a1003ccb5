import { memo, type ReactElement } from 'react';
import { RUN_STATUS_LABELS, type RunStatus } from '../../runs/run-status';
import type { ListedRun } from '../../stores/history-store';
import { formatAge } from '../../text/time';
import type { Tone } from '../../text/tone';
import { Badge } from '../../ui/badge';
import { ListRow } from '../../ui/list-row';
import { Text } from '../../ui/text';
import { SwipeToDelete } from './swipe-to-delete';

const STATUS_TONES: Record<RunStatus, Tone> = {
  running: 'good',
  success: 'good',
  partial: 'warning',
  failed: 'bad',
  cancelled: 'neutral',
};
const DELETE_ACTIONS = [{ name: 'delete', label: 'Delete' }];

interface HistoryRowProps {
  run: ListedRun;
  nowMs: number;
  isSelected: boolean;
  onOpen: (run: ListedRun) => void;
  onDelete: (run: ListedRun) => void;
}

export const HistoryRow = memo(function HistoryRow({
  run,
  nowMs,
  isSelected,
  onOpen,
  onDelete,
}: HistoryRowProps) {
  const { tool, target, status, summary } = run;
  const age = formatAge(run.startedAt, nowMs);
  const statusLabel = RUN_STATUS_LABELS[status];
  const needsAttention = summary.tone === 'bad' || summary.tone === 'warning';
  const name = `${tool.title} ${target}`.trim();

  const renderRow = (isSwiped: boolean): ReactElement => (
    <ListRow
      icon={tool.icon}
      title={target || tool.title}
      subtitle={target ? `${tool.title} · ${age}` : age}
      trailing={status !== 'success' && <Badge label={statusLabel} tone={STATUS_TONES[status]} />}
      isSelected={isSelected}

      accessibilityActions={DELETE_ACTIONS}
      onAccessibilityAction={() => onDelete(run)}
      onPress={() => !isSwiped && onOpen(run)}
    >
      {summary.text !== statusLabel && (
        <Text variant="caption" color={needsAttention ? summary.tone : 'text'} numberOfLines={4}>
          {summary.text}
        </Text>
      )}
    </ListRow>
  );

  return (
    <SwipeToDelete
      rowId={run.id}
      deleteLabel={`Delete ${name}`}
      onDelete={() => onDelete(run)}
      renderRow={renderRow}
    />
  );
});
