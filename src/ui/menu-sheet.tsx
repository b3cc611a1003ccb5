import { useEffect, useRef, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { RowCard } from './card';
import type { IconSource } from './icon';
import { ListRow } from './list-row';
import { Sheet, type SheetProps } from './sheet';

export interface MenuItem {
  label: string;
  icon: IconSource;
  onPress: () => void;
}

type MenuSheetProps = Pick<SheetProps, 'title' | 'isOpen' | 'onClose'> & { items: MenuItem[] };

/** Runs the chosen item after closing: iOS cannot present a share sheet while a modal is leaving. */
export function MenuSheet({ items, ...sheetProps }: MenuSheetProps): ReactElement {
  const chosenItem = useRef<MenuItem | null>(null);

  function chooseItem(item: MenuItem): void {
    chosenItem.current = item;
    sheetProps.onClose();
  }

  function runChosenItem(): void {
    chosenItem.current?.onPress();
    chosenItem.current = null;
  }

  // Android has no `onDismiss` event, and needs no wait.
  useEffect(() => {
    if (!sheetProps.isOpen && Platform.OS !== 'ios') runChosenItem();
  }, [sheetProps.isOpen]);

  return (
    <Sheet {...sheetProps} onDismiss={runChosenItem}>
      <RowCard>
        {items.map((item) => (
          <ListRow
            key={item.label}
            title={item.label}
            icon={item.icon}
            onPress={() => chooseItem(item)}
          />
        ))}
      </RowCard>
    </Sheet>
  );
}
