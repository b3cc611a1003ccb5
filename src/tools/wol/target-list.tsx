import { useState, type ReactElement } from 'react';
import type { WolTarget } from '../../db/schema/wol-targets';
import { IconButton } from '../../ui/button';
import { ConfirmSheet } from '../../ui/confirm-sheet';
import { Column, Divider, Row } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Text } from '../../ui/text';
import { getTargetLabel } from './report';

interface TargetActions {
  isDisabled: boolean;
  onSelect: (target: WolTarget) => void;
  onDelete: (target: WolTarget) => void;
}

type TargetRowProps = TargetActions & { target: WolTarget; isSelected: boolean };

function TargetRow({
  target,
  isSelected,
  isDisabled,
  onSelect,
  onDelete,
}: TargetRowProps): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  const label = getTargetLabel(target);
  const subtitle = label === target.mac ? undefined : target.mac || 'Needs a MAC address';
  return (
    <Row>
      <Column isFlexible>
        <ListRow
          title={label}
          subtitle={subtitle}
          accessibilityLabel={[label, subtitle, isSelected && 'selected']
            .filter(Boolean)
            .join(', ')}
          icon={isSelected ? 'check' : 'power'}
          iconTone={isSelected ? 'accent' : 'neutral'}
          isSelected={isSelected}
          onPress={isDisabled ? undefined : () => onSelect(target)}
        />
      </Column>
      <IconButton
        label={`Delete ${label}`}
        icon="trash"
        isDisabled={isDisabled}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        title={`Delete ${label}?`}
        message="To wake it later, you will need to enter its MAC address again."
        confirmLabel="Delete"
        isDestructive
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        onConfirm={() => onDelete(target)}
      />
    </Row>
  );
}

type TargetListProps = TargetActions & { targets: WolTarget[]; selectedId: string | undefined };

export function TargetList({ targets, selectedId, ...actions }: TargetListProps): ReactElement {
  return (
    <Column gap="none">
      <Text variant="label" color="muted">
        Saved targets
      </Text>
      {targets.map((target) => (
        <TargetRow
          key={target.id}
          target={target}
          isSelected={target.id === selectedId}
          {...actions}
        />
      ))}
      <Divider />
    </Column>
  );
}
