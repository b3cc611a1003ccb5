import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';
import { formatMeasurement } from '../../text/numbers';
import type { ForegroundColor } from '../../ui/palette';
import { Text } from '../../ui/text';
import { getScaleFraction, type GaugeScale } from './gauge-scale';

// The dial is drawn in a square of 100 units, cut off below the ends of its arc.
const CENTER = 50;
const DIAL_HEIGHT = 86;
const ARC_RADIUS = 45;
const MARK_RADIUS = 34;
const SWEEP_RADIANS = 1.5 * Math.PI;
const ARC_LENGTH = ARC_RADIUS * SWEEP_RADIANS;
/** A narrower dial cannot hold four digits at full size. */
const FULL_FIGURE_MIN_WIDTH = 92;
const MARK_WIDTH = 40;
const MARK_HEIGHT = 18;
/** A little longer than the gap between redraws, so that the arc never stands still. */
const ANIMATION_DURATION_MS = 250;

function getDialPoint(fraction: number, radius: number): { x: number; y: number } {
  const angle = (fraction - 0.5) * SWEEP_RADIANS;
  return { x: CENTER + radius * Math.sin(angle), y: CENTER - radius * Math.cos(angle) };
}

const ARC_START = getDialPoint(0, ARC_RADIUS);
const ARC_END = getDialPoint(1, ARC_RADIUS);
const ARC_PATH = `M ${ARC_START.x} ${ARC_START.y} A ${ARC_RADIUS} ${ARC_RADIUS} 0 1 1 ${ARC_END.x} ${ARC_END.y}`;

const AnimatedPath = Animated.createAnimatedComponent(Path);

export interface GaugeReading {
  value: number | null;
  unit: string;
  scale: GaugeScale;
  color: ForegroundColor;
}

interface GaugeProps {
  reading: GaugeReading;
  width: number;
  /** Adds the scale's marks and a larger figure. */
  isLarge?: boolean;
}

function ScaleMarks({ scale, width }: { scale: GaugeScale; width: number }): ReactElement[] {
  return scale.map((mark, index) => {
    const { x, y } = getDialPoint(index / (scale.length - 1), MARK_RADIUS);
    return (
      <View key={mark} style={styles.mark((x * width) / 100, (y * width) / 100)}>
        <Text variant="caption" color="muted" isCentered allowFontScaling={false}>
          {mark}
        </Text>
      </View>
    );
  });
}

/** Hidden from screen readers: its parent speaks the reading. */
export function Gauge({ reading, width, isLarge = false }: GaugeProps): ReactElement {
  const { theme } = useUnistyles();
  const { value, unit, scale, color } = reading;
  const fraction = useSharedValue(0);
  const targetFraction = getScaleFraction(scale, value ?? 0);
  useEffect(() => {
    fraction.set(
      withTiming(targetFraction, { duration: ANIMATION_DURATION_MS, easing: Easing.linear }),
    );
  }, [fraction, targetFraction]);
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: ARC_LENGTH * (1 - fraction.get()),
  }));

  const smallVariant = width < FULL_FIGURE_MIN_WIDTH ? 'heading' : 'figure';
  const height = (width * DIAL_HEIGHT) / 100;
  const arcProps = {
    d: ARC_PATH,
    fill: 'none',
    strokeLinecap: 'round',
    strokeWidth: isLarge ? 6 : 8,
  } as const;
  return (
    <View aria-hidden>
      <Svg width={width} height={height} viewBox={`0 0 100 ${DIAL_HEIGHT}`}>
        <Path {...arcProps} stroke={theme.colors.surfaceMuted} />
        {value !== null && (
          <AnimatedPath
            {...arcProps}
            stroke={theme.colors[color]}
            strokeDasharray={[ARC_LENGTH, 2 * ARC_LENGTH]}
            animatedProps={animatedProps}
          />
        )}
      </Svg>
      {isLarge && <ScaleMarks scale={scale} width={width} />}
      <View style={styles.readout(width - height)}>
        <Text
          variant={isLarge ? 'display' : smallVariant}
          maxFontSizeMultiplier={2}
          style={styles.figure}
        >
          {formatMeasurement(value)}
        </Text>
        <Text variant="label" color="muted" maxFontSizeMultiplier={2}>
          {unit}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  readout: (top: number) => ({
    position: 'absolute',
    top,
    right: 0,
    bottom: 0,
    left: 0,
    alignItems: 'center',
    justifyContent: 'center',
  }),
  figure: { fontVariant: ['tabular-nums'] },
  mark: (centerX: number, centerY: number) => ({
    position: 'absolute',
    left: centerX - MARK_WIDTH / 2,
    top: centerY - MARK_HEIGHT / 2,
    width: MARK_WIDTH,
  }),
});
