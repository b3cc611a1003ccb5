import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import type { Tone } from '../text/tone';
import { Icon, TONE_ICONS, type IconSource } from './icon';
import { Column } from './layout';
import { Text } from './text';
import { Touchable } from './touchable';
import { useWindowLayout } from './use-window-layout';

interface BannerProps {
  tone: Tone;
  title: string;
  message?: string;
  icon?: IconSource;
  action?: { label: string; onPress: () => void };
}

export function Banner({ tone, title, message, icon, action }: BannerProps): ReactElement {
  const { hasLargeText } = useWindowLayout();
  return (
    <View style={[styles.banner(tone), !hasLargeText && styles.horizontal]}>
      <Icon isInline icon={icon ?? TONE_ICONS[tone]} color={tone} size={22} />
      <Column gap="xs" isFlexible={!hasLargeText}>
        <Text variant="strong">{title}</Text>
        {message !== undefined && <Text variant="caption">{message}</Text>}
        {action && (
          <Touchable label={action.label} onPress={() => action.onPress()} style={styles.action}>
            <Text variant="strong" color="accent">
              {action.label}
            </Text>
          </Touchable>
        )}
      </Column>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  banner: (tone: Tone) => ({
    gap: theme.space.md,
    padding: theme.space.lg,
    borderRadius: theme.radius.card,
    backgroundColor: theme.colors[`${tone}Soft`],
  }),
  horizontal: { flexDirection: 'row' },
  action: {
    alignSelf: 'flex-start',
    justifyContent: 'center',
    marginTop: theme.space.xs,
    paddingHorizontal: theme.space.lg,
    borderRadius: theme.radius.card,
    backgroundColor: theme.colors.surface,
  },
}));
