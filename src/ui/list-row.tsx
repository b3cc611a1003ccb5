import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import type { Tone } from '../text/tone';
import { Icon, IconCircle, type IconSource } from './icon';
import { Column, Row } from './layout';
import { Text } from './text';
import { Touchable, type TouchableProps } from './touchable';
import { useWindowLayout } from './use-window-layout';

interface ListRowProps extends Pick<
  TouchableProps,
  'accessibilityHint' | 'accessibilityActions' | 'onAccessibilityAction'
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
  /** Marks a row that opens more detail. */
  hasChevron?: boolean;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  icon,
  iconTone = 'accent',
  trailing,
  children,
  accessibilityLabel,
  isSelected,
  hasChevron,
  onPress,
  ...touchableProps
}: ListRowProps): ReactElement {
  const { hasLargeText } = useWindowLayout();
  const content = (
    <>
      {icon && !hasLargeText && <IconCircle icon={icon} tone={iconTone} />}
      <Column gap="none" isFlexible>
        {/* Large text needs the width, so only an icon whose tone carries meaning stays. */}
        {icon && hasLargeText && iconTone !== 'accent' && iconTone !== 'neutral' && (
          <Icon isInline icon={icon} color={iconTone} size={18} />
        )}
        <Text variant="strong" color={isSelected ? 'accent' : 'text'}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="caption" color="muted">
            {subtitle}
          </Text>
        )}
        {children}
        {hasLargeText && trailing && <Row style={styles.stackedTrailing}>{trailing}</Row>}
      </Column>
      {!hasLargeText && trailing}
      {hasChevron && <Icon icon="chevron-right" color="muted" />}
    </>
  );
  if (!onPress) {
    return (
      <View accessible role="group" aria-label={accessibilityLabel} style={styles.row}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      {...touchableProps}
      label={accessibilityLabel ?? null}
      accessibilityState={{ selected: isSelected }}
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
  stackedTrailing: { paddingTop: theme.space.xs },
}));
