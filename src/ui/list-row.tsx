import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import type { Tone } from '../text/tone';
import { IconCircle, type IconSource } from './icon';
import { Column, Row } from './layout';
import { Text } from './text';
import { Touchable, type TouchableProps } from './touchable';
import { useWindowLayout } from './use-window-layout';

interface ListRowProps extends Pick<
  TouchableProps,
  'accessibilityActions' | 'onAccessibilityAction'
> {
  title: string;
  subtitle?: string;
  icon?: IconSource;
  iconTone?: Tone | 'accent';
  /** Shown at the end of the row, or under the text when the text is large. Not a control. */
  trailing?: ReactNode;
  /** Further lines under the subtitle. */
  children?: ReactNode;
  /** Defaults to the visible text. */
  accessibilityLabel?: string;
  isSelected?: boolean;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  icon,
  iconTone,
  trailing,
  children,
  accessibilityLabel,
  isSelected,
  onPress,
  ...touchableProps
}: ListRowProps): ReactElement {
  const { hasLargeText } = useWindowLayout();
  const content = (
    <>
      {icon && <IconCircle icon={icon} tone={iconTone} />}
      <Column gap="none" isFlexible>
        <Text variant="strong" color={isSelected ? 'accent' : 'text'}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="caption" color="muted">
            {subtitle}
          </Text>
        )}
        {children}
        {hasLargeText && <Row isWrapping>{trailing}</Row>}
      </Column>
      {!hasLargeText && trailing}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      {...touchableProps}
      label={accessibilityLabel ?? null}
      onPress={() => onPress()}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.space.md,
    paddingVertical: theme.space.md,
  },
}));
