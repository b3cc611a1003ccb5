import type { FlashListRef } from '@shopify/flash-list';
import {
  useMemo,
  useRef,
  useState,
  type ComponentRef,
  type ReactElement,
  type ReactNode,
} from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { CardList, MAX_LIST_WIDTH } from './card-list';
import { Row } from './layout';
import { EMPTY_LIST, ResultSlotsContext } from './result-slots';
import { FittedScrollView } from './screen';
import { useFieldReveal } from './use-field-reveal';
import { useGradualItems } from './use-gradual-items';
import { useResultReveal, type RevealedRun } from './use-result-reveal';
import { TWO_PANE_MIN_WIDTH } from './use-window-layout';

const THREE_PANE_MIN_WIDTH = 1140;

const MAX_ACTIONS_WIDTH = 480;

interface ResultLayoutProps {
  /** The width available to the layout. */
  width: number;
  form?: ReactNode;
  /** Buttons that stay in view: under the form in its own pane, or else along the bottom edge. */
  actions: ReactNode;
  /** The run that the form started. Its result is scrolled into view. */
  run?: RevealedRun;
  /** The tab bar already clears the bottom safe area. */
  isAboveTabBar?: boolean;
  children: ReactNode;
}

/**
 * Arranges a form, a result and the result's detail. It owns the one scrolling list, so that the
 * form keeps its focus while results come and go, and a `ResultList` inside can be virtualized.
 */
export function ResultLayout({
  width,
  form,
  actions,
  run,
  isAboveTabBar,
  children,
}: ResultLayoutProps): ReactElement {
  const [list, setList] = useState(EMPTY_LIST);
  const [detail, setDetail] = useState<ReactNode>(null);
  const isWide = width >= TWO_PANE_MIN_WIDTH;
  const hasFormPane =
    form !== undefined && isWide && (detail === null || width >= THREE_PANE_MIN_WIDTH);
  const slots = useMemo(() => ({ setList, setDetail: isWide ? setDetail : null }), [isWide]);
  const items = useGradualItems(list.items);

  const listRef = useRef<FlashListRef<unknown>>(null);
  const viewportRef = useRef<ComponentRef<typeof View>>(null);
  const scrollOffset = useRef(0);
  const [formHeight, setFormHeight] = useState(0);
  const [listHeight, setListHeight] = useState(0);
  const revealProps = useResultReveal({
    listRef,
    scrollOffset,
    run,
    formHeight: hasFormPane ? 0 : formHeight,
    listHeight,
  });
  useFieldReveal(viewportRef, (distance) =>
    listRef.current?.scrollToOffset({ offset: scrollOffset.current + distance, animated: false }),
  );

  return (
    <View style={styles.panes}>
      {hasFormPane && (
        <View style={styles.formPane}>
          <FittedScrollView>{form}</FittedScrollView>
          <Row>{actions}</Row>
        </View>
      )}
      <View style={styles.resultPane}>
        <View
          ref={viewportRef}
          style={styles.viewport}
          onLayout={(event) => setListHeight(event.nativeEvent.layout.height)}
        >
          <CardList
            ref={listRef}
            items={items}
            keyExtractor={list.getKey}
            {...revealProps}
            onScroll={(event) => {
              scrollOffset.current = event.nativeEvent.contentOffset.y;
            }}
            ListHeaderComponent={
              <View style={[styles.column, styles.header]}>
                {!hasFormPane && form !== undefined && (
                  <View onLayout={(event) => setFormHeight(event.nativeEvent.layout.height)}>
                    {form}
                  </View>
                )}
                <ResultSlotsContext value={slots}>{children}</ResultSlotsContext>
              </View>
            }
            renderRow={list.renderItem}
            ListFooterComponent={
              <View style={[styles.column, styles.footer, hasFormPane && styles.bottomInset]}>
                {list.footer}
              </View>
            }
          />
        </View>
        {!hasFormPane && (
          <View style={[styles.actionBar, !isAboveTabBar && styles.bottomInset]}>
            <Row style={styles.actions}>{actions}</Row>
          </View>
        )}
      </View>
      {detail !== null && <View style={styles.detailPane}>{detail}</View>}
    </View>
  );
}

const styles = StyleSheet.create((theme, runtime) => ({
  panes: { flex: 1, flexDirection: 'row' },
  formPane: {
    width: 350,
    gap: theme.space.md,
    paddingTop: theme.space.sm,
    paddingBottom: runtime.insets.bottom + theme.space.md,
    paddingLeft: theme.space.lg,
  },
  resultPane: { flex: 1 },
  viewport: { flex: 1 },
  detailPane: { width: 390, borderLeftWidth: 1, borderLeftColor: theme.colors.border },
  column: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_LIST_WIDTH,
    paddingHorizontal: theme.space.lg,
  },
  header: { gap: theme.space.md, paddingTop: theme.space.sm, paddingBottom: theme.space.md },
  footer: { gap: theme.space.md, paddingVertical: theme.space.md },
  actionBar: {
    alignItems: 'center',
    paddingHorizontal: theme.space.lg,
    paddingVertical: theme.space.md,
    borderTopWidth: 1,
    borderTopColor: theme.colors.border,
  },
  actions: { width: '100%', maxWidth: MAX_ACTIONS_WIDTH },
  bottomInset: { paddingBottom: runtime.insets.bottom + theme.space.md },
}));
