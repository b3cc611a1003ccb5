import type { ReactElement } from 'react';
import { GOALS, type Goal } from '../../db/schema/profile';
import { IconCircle } from '../../ui/icon';
import { Column } from '../../ui/layout';
import { OptionCard } from '../../ui/option-card';
import { Text } from '../../ui/text';
import { useWindowLayout } from '../../ui/use-window-layout';
import { GOAL_DETAILS } from '../goals';

interface GoalPickerProps {
  goals: Goal[];
  onChange: (goals: Goal[]) => void;
}

export function GoalPicker({ goals, onChange }: GoalPickerProps): ReactElement {
  const { hasLargeText } = useWindowLayout();
  return (
    <Column gap="sm" role="group" aria-label="Goals">
      {GOALS.map((goal) => {
        const { title, caption, icon } = GOAL_DETAILS[goal];
        const isSelected = goals.includes(goal);
        return (
          <OptionCard
            key={goal}
            role="checkbox"
            label={title}
            accessibilityHint={caption}
            isSelected={isSelected}
            onPress={() =>
              onChange(isSelected ? goals.filter((other) => other !== goal) : [...goals, goal])
            }
          >
            {!hasLargeText && <IconCircle icon={icon} />}
            <Column gap="none" isFlexible>
              <Text variant="strong">{title}</Text>
              <Text variant="caption" color="muted">
                {caption}
              </Text>
            </Column>
          </OptionCard>
        );
      })}
    </Column>
  );
}
