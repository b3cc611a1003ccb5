import { useRecyclingState } from '@shopify/flash-list';
import { memo, useEffect, useRef, type ReactElement } from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { StyleSheet } from 'react-native-unistyles';
import { RUN_STATUS_LABELS, type RunStatus } from '../../runs/run-status';
import type { ListedRun } from '../../stores/history-store';
import { formatAge } from '../../text/time';
import type { Tone } from '../../text/tone';
import { Badge } from '../../ui/badge';
import { IconButton } from '../../ui/button';
import { ListRow } from '../../ui/list-row';
import { Text } from '../../ui/text';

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
  const swipeable = useRef<SwipeableMethods>(null);
  // The list recycles rows, so a row that shows another run must start closed.
  const [isSwiped, setIsSwiped] = useRecyclingState(false, [run.id]);
  useEffect(() => swipeable.current?.reset(), [run.id]);

  const { tool, target, status, summary } = run;
  const age = formatAge(run.startedAt, nowMs);
  const statusLabel = RUN_STATUS_LABELS[status];
  const needsAttention = summary.tone === 'bad' || summary.tone === 'warning';
  const name = `${tool.title} ${target}`.trim();

  const renderDeleteAction = (): ReactElement => (
    <View style={styles.action}>
      {isSwiped && (
        <IconButton
          label={`Delete ${name}`}
          icon="trash"
          variant="danger"
          onPress={() => onDelete(run)}
        />
      )}
    </View>
  );

  return (
    <Swipeable
      ref={swipeable}
      overshootRight={false}
      renderRightActions={renderDeleteAction}
      onSwipeableOpenStartDrag={() => setIsSwiped(true)}
      onSwipeableClose={() => setIsSwiped(false)}
    >
      <View style={styles.foreground}>
        <ListRow
          icon={tool.icon}
          title={target || tool.title}
          subtitle={target ? `${tool.title} · ${age}` : age}
          trailing={
            status !== 'success' && <Badge label={statusLabel} tone={STATUS_TONES[status]} />
          }
          isSelected={isSelected}

          accessibilityActions={DELETE_ACTIONS}
          onAccessibilityAction={() => onDelete(run)}
          onPress={() => !isSwiped && onOpen(run)}
        >
          {summary.text !== statusLabel && (
            <Text
              variant="caption"
              color={needsAttention ? summary.tone : 'text'}
              numberOfLines={4}
            >
              {summary.text}
            </Text>
          )}
        </ListRow>
      </View>
    </Swipeable>
  );
});

const styles = StyleSheet.create((theme) => ({
  foreground: { backgroundColor: theme.colors.surface },
  action: { width: 64, alignItems: 'flex-end', justifyContent: 'center' },
}));
