import { useEffect, useRef, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { RowCard } from './card';
import { Icon, type IconSource } from './icon';
import { Sheet, type SheetProps } from './sheet';
import { Text } from './text';
import { Touchable } from './touchable';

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
          <Touchable
            key={item.label}
            label={item.label}
            onPress={() => chooseItem(item)}
            style={styles.item}
          >
            <Icon isInline icon={item.icon} color="accent" />
            <Text>{item.label}</Text>
          </Touchable>
        ))}
      </RowCard>
    </Sheet>
  );
}

const styles = StyleSheet.create((theme) => ({
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.space.lg,
    paddingVertical: theme.space.md,
  },
}));
