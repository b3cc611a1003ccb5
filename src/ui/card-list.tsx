import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
  type ListRenderItemInfo,
} from '@shopify/flash-list';
import { memo, useCallback, type ReactElement, type ReactNode, type Ref } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Divider } from './layout';

/** In a wider row, a value is too far from its label. */
export const MAX_LIST_WIDTH = 840;
/** New rows arrive at the top, and must push the others down. */
const CONTENT_POSITION_OPTIONS = { disabled: true };

interface CardListRowProps<Item> {
  item: Item;
  isFirst: boolean;
  isLast: boolean;
  renderRow(item: Item): ReactNode;
}

const CardListRow = memo(function CardListRow({
  item,
  isFirst,
  isLast,
  renderRow,
}: CardListRowProps<unknown>) {
  return (
    <View style={styles.column}>
      <View style={[styles.segment, isFirst && styles.firstSegment, isLast && styles.lastSegment]}>
        {!isFirst && <Divider />}
        {renderRow(item)}
      </View>
    </View>
  );
});

interface CardListProps<Item> extends Omit<FlashListProps<Item>, 'data' | 'renderItem'> {
  ref?: Ref<FlashListRef<Item>>;
  items: readonly Item[];
  /** While its identity stays the same, only the rows whose item changed render again. */
  renderRow: (item: Item) => ReactNode;
}

/** A virtualized list whose rows together look like one `RowCard`. */
export function CardList<Item>({
  items,
  renderRow,
  ...listProps
}: CardListProps<Item>): ReactElement {
  const lastIndex = items.length - 1;
  const renderItem = useCallback(
    ({ item, index }: ListRenderItemInfo<Item>) => (
      <CardListRow
        item={item}
        isFirst={index === 0}
        isLast={index === lastIndex}
        renderRow={renderRow}
      />
    ),
    [lastIndex, renderRow],
  );
  return (
    <FlashList
      {...listProps}
      data={items}
      renderItem={renderItem}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={CONTENT_POSITION_OPTIONS}
    />
  );
}

const styles = StyleSheet.create((theme) => ({
  column: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_LIST_WIDTH,
    paddingHorizontal: theme.space.lg,
  },
  segment: { backgroundColor: theme.colors.surface, paddingHorizontal: theme.space.lg },
  firstSegment: {
    borderTopLeftRadius: theme.radius.card,
    borderTopRightRadius: theme.radius.card,
    paddingTop: theme.space.xs,
  },
  lastSegment: {
    borderBottomLeftRadius: theme.radius.card,
    borderBottomRightRadius: theme.radius.card,
    paddingBottom: theme.space.xs,
  },
}));
