import { memo, type ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';
import { Icon } from './icon';

const FILL_TRANSITION_MS = 150;

export const ProgressBar = memo(function ProgressBar({
  fraction,
  label,
}: {
  fraction: number;
  label: string;
}): ReactElement {
  const isMotionReduced = useReducedMotion();
  const percent = Math.round(Math.min(1, Math.max(0, fraction)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <Animated.View
        style={{
          flex: 1,
          transform: [{ translateX: `${percent - 100}%` }],
          transitionProperty: 'transform',
          transitionDuration: isMotionReduced ? 0 : FILL_TRANSITION_MS,
        }}
      >
        <View style={styles.fill} />
      </Animated.View>
    </View>
  );
});

export const Spinner = memo(function Spinner({ label }: { label: string }): ReactElement {
  const { theme } = useUnistyles();
  if (useReducedMotion()) return <Icon icon="clock" color="accent" />;
  return <ActivityIndicator accessible aria-label={label} color={theme.colors.accent} />;
});

const styles = StyleSheet.create((theme) => ({
  track: {
    height: 8,
    overflow: 'hidden',
    borderRadius: theme.radius.pill,
    backgroundColor: theme.colors.accentSoft,
  },
  fill: { height: '100%', borderRadius: theme.radius.pill, backgroundColor: theme.colors.accent },
}));
