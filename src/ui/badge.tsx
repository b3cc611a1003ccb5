import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { formatMs } from '../text/numbers';
import { rateLatency, type Tone } from '../text/tone';
import { Icon, type IconSource } from './icon';
import { Text } from './text';

interface BadgeProps {
  label: string;
  tone?: Tone | 'accent';
  icon?: IconSource;
}

/** Put it in a `Row`, which sizes it to its text. */
export const Badge = memo(function Badge({
  label,
  tone = 'neutral',
  icon,
}: BadgeProps): ReactElement {
  return (
    <View style={styles.badge(tone)}>
      {icon && <Icon isInline icon={icon} color={tone} size={13} />}
      <Text variant="label" color={tone}>
        {label}
      </Text>
    </View>
  );
});

/** A round trip in its latency color. Anything but green also gets a word. Null is a timeout. */
export function LatencyBadge({ rttMs }: { rttMs: number | null }): ReactElement {
  const { tone, label } = rateLatency(rttMs);
  if (rttMs === null) return <Badge tone={tone} label={label} />;
  return (
    <Badge
      tone={tone}
      label={tone === 'good' ? formatMs(rttMs) : `${formatMs(rttMs)} · ${label}`}
    />
  );
}

const styles = StyleSheet.create((theme) => ({
  badge: (tone: Tone | 'accent') => ({
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    gap: theme.space.xs,
    paddingHorizontal: theme.space.sm,
    paddingVertical: 3,
    borderRadius: theme.radius.field,
    backgroundColor: theme.colors[`${tone}Soft`],
  }),
}));
