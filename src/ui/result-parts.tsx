import { useIsFocused } from 'expo-router';
import { Fragment, use, useLayoutEffect, type ReactElement, type ReactNode } from 'react';
import { RowCard } from './card';
import { Column } from './layout';
import { EMPTY_LIST, ResultSlotsContext, type ListSlot } from './result-slots';
import { Panel, Sheet } from './sheet';

/** The root of a result made of cards. */
export function ResultPage({ children }: { children: ReactNode }): ReactElement {
  return <Column>{children}</Column>;
}

type ResultListProps<Item> = ListSlot<Item> & { header?: ReactNode };

/**
 * The root of a result with a long list: `header`, then the items as virtualized rows of one
 * card, then `footer`. Rows are recycled, so they must keep no state of their own.
 */
export function ResultList<Item>({
  header,
  items,
  getKey,
  renderItem,
  footer,
}: ResultListProps<Item>): ReactNode {
  const setList = use(ResultSlotsContext)?.setList;
  useLayoutEffect(() => {
    setList?.({ items, getKey, renderItem, footer });
    return () => setList?.(EMPTY_LIST);
  }, [setList, items, getKey, renderItem, footer]);

  if (setList) return header;
  // Inside a detail pane there is no list to fill, so the rows render in place.
  return (
    <Column>
      {header}
      {items.length > 0 && (
        <RowCard>
          {items.map((item) => (
            <Fragment key={getKey(item)}>{renderItem(item)}</Fragment>
          ))}
        </RowCard>
      )}
      {footer}
    </Column>
  );
}

interface DetailPaneProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** While mounted, shows its children beside the result on a wide window, and otherwise in a sheet. */
export function DetailPane({ title, onClose, children }: DetailPaneProps): ReactNode {
  const setDetail = use(ResultSlotsContext)?.setDetail;
  // A modal would stay on top of a screen that is opened from it.
  const isFocused = useIsFocused();
  useLayoutEffect(() => {
    setDetail?.(
      <Panel title={title} onClose={onClose}>
        {children}
      </Panel>,
    );
    return () => setDetail?.(null);
  }, [setDetail, title, onClose, children]);

  if (setDetail) return null;
  return (
    <Sheet title={title} isOpen={isFocused} onClose={onClose}>
      <ResultSlotsContext value={null}>{children}</ResultSlotsContext>
    </Sheet>
  );
}
