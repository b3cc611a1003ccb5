import { useRecyclingState } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { StyleSheet } from 'react-native-unistyles';
import { IconButton } from '../../ui/button';

interface SwipeToDeleteProps {
  /** The list recycles rows, so a row that gets another ID starts closed. */
  rowId: string;
  deleteLabel: string;
  onDelete: () => void;
  renderRow: (isSwiped: boolean) => ReactNode;
}

export function SwipeToDelete({
  rowId,
  deleteLabel,
  onDelete,
  renderRow,
}: SwipeToDeleteProps): ReactElement {
  const swipeable = useRef<SwipeableMethods>(null);
  const [isSwiped, setIsSwiped] = useRecyclingState(false, [rowId]);
  useEffect(() => {
    const swipedRow = isSwiped ? swipeable.current : null;
    return () => swipedRow?.reset();
  }, [isSwiped, rowId]);

  const renderDeleteAction = (): ReactElement => (
    <View style={styles.action}>
      {isSwiped && (
        <IconButton label={deleteLabel} icon="trash" variant="danger" onPress={onDelete} />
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
      <View style={styles.foreground}>{renderRow(isSwiped)}</View>
    </Swipeable>
  );
}

const styles = StyleSheet.create((theme) => ({
  foreground: { backgroundColor: theme.colors.surface },
  action: { width: 64, alignItems: 'flex-end', justifyContent: 'center' },
}));
