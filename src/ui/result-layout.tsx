import { FlashList } from '@shopify/flash-list';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { CardSegment } from './card';
import { ResultSlotsContext, type ListSlot } from './result-slots';
import { TWO_PANE_MIN_WIDTH } from './use-window-layout';

const THREE_PANE_MIN_WIDTH = 1140;

interface ResultLayoutProps {
  /** The width available to the layout. */
  width: number;
  form?: ReactNode;
  children: ReactNode;
}

/**
 * Arranges a form, a result and the result's detail. It owns the one scrolling list, so that the
 * form keeps its focus while results come and go, and a `ResultList` inside can be virtualized.
 */
export function ResultLayout({ width, form, children }: ResultLayoutProps): ReactElement {
  const [list, setList] = useState<ListSlot<unknown> | null>(null);
  const [detail, setDetail] = useState<ReactNode>(null);
  const isWide = width >= TWO_PANE_MIN_WIDTH;
  const hasFormPane =
    form !== undefined && isWide && (detail === null || width >= THREE_PANE_MIN_WIDTH);
  const slots = useMemo(() => ({ setList, setDetail: isWide ? setDetail : null }), [isWide]);
  const items = list?.items ?? [];

  return (
    <View style={styles.panes}>
      {hasFormPane && (
        <View style={styles.formPane}>
          <ScrollView keyboardShouldPersistTaps="handled">
            <View style={styles.formContent}>{form}</View>
          </ScrollView>
        </View>
      )}
      <View style={styles.resultPane}>
        <FlashList
          data={items}
          extraData={list}
          keyExtractor={(item) => list?.getKey(item) ?? ''}
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={{ disabled: true }}
          ListHeaderComponent={
            <View style={styles.header}>
              {!hasFormPane && form}
              <ResultSlotsContext value={slots}>{children}</ResultSlotsContext>
            </View>
          }
          renderItem={({ item, index }) => (
            <View style={styles.item}>
              <CardSegment isFirst={index === 0} isLast={index === items.length - 1}>
                {list?.renderItem(item)}
              </CardSegment>
            </View>
          )}
          ListFooterComponent={<View style={styles.footer}>{list?.footer}</View>}
        />
      </View>
      {detail !== null && <View style={styles.detailPane}>{detail}</View>}
    </View>
  );
}

const styles = StyleSheet.create((theme, runtime) => ({
  panes: { flex: 1, flexDirection: 'row' },
  formPane: { width: 350 },
  formContent: { padding: theme.space.lg, paddingRight: 0, paddingTop: theme.space.sm },
  resultPane: { flex: 1 },
  detailPane: { width: 390, borderLeftWidth: 1, borderLeftColor: theme.colors.border },
  header: {
    gap: theme.space.md,
    paddingHorizontal: theme.space.lg,
    paddingTop: theme.space.sm,
    paddingBottom: theme.space.md,
  },
  item: { paddingHorizontal: theme.space.lg },
  footer: {
    gap: theme.space.md,
    paddingHorizontal: theme.space.lg,
    paddingTop: theme.space.md,
    paddingBottom: runtime.insets.bottom + theme.space.lg,
  },
}));
