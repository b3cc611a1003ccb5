import type { ReactElement } from 'react';
import { Button } from './button';
import { Sheet, type SheetProps } from './sheet';
import { Text } from './text';

interface ConfirmSheetProps extends Pick<SheetProps, 'title' | 'isOpen' | 'onClose'> {
  message: string;
  confirmLabel: string;
  isDestructive?: boolean;
  /** Called after `onClose`. */
  onConfirm: () => void;
}

export function ConfirmSheet({
  message,
  confirmLabel,
  isDestructive,
  onConfirm,
  ...sheetProps
}: ConfirmSheetProps): ReactElement {
  function handleConfirm(): void {
    sheetProps.onClose();
    onConfirm();
  }

  return (
    <Sheet {...sheetProps}>
      <Text color="muted">{message}</Text>
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        onPress={handleConfirm}
      />
      <Button label="Cancel" variant="plain" onPress={sheetProps.onClose} />
    </Sheet>
  );
}
