import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import type { HttpTiming } from '../../net/http/request';
import { formatMs } from '../../text/numbers';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { CopyTouchable } from '../../ui/values';
import { formatPhases, listPhases } from './phases';

/** Each phase as a bar that starts where the one before it ended. */
export function Waterfall({ timing }: { timing: HttpTiming }): ReactElement {
  const phases = listPhases(timing);
  const endMs = Math.max(
    Number.EPSILON,
    ...phases.map(({ startMs, durationMs }) => startMs + durationMs),
  );
  const convertToPercent = (valueMs: number): number => (valueMs / endMs) * 100;
  const text = formatPhases(timing);
  return (
    <CopyTouchable value={text} label={`Timing: ${text}`} style={styles.waterfall}>
      {phases.map(({ label, startMs, durationMs }, index) => {
        const isTotal = index === phases.length - 1;
        return (
          <Column key={label} gap="xs">
            <Row justify="space-between" isWrapping>
              <Text variant={isTotal ? 'label' : 'caption'} color={isTotal ? 'text' : 'muted'}>
                {label}
              </Text>
              <Text variant={isTotal ? 'label' : 'caption'}>{formatMs(durationMs)}</Text>
            </Row>
            <View style={styles.track}>
              <View style={styles.span(convertToPercent(startMs))} />
              <View style={[styles.span(convertToPercent(durationMs)), styles.bar(isTotal)]} />
            </View>
          </Column>
        );
      })}
    </CopyTouchable>
  );
}

const BAR_HEIGHT = 6;

const styles = StyleSheet.create((theme) => ({
  waterfall: { gap: theme.space.sm, paddingTop: theme.space.md, paddingBottom: theme.space.lg },
  track: {
    flexDirection: 'row',
    height: BAR_HEIGHT,
    borderRadius: theme.radius.pill,
    backgroundColor: theme.colors.surfaceMuted,
  },
  span: (percent: number) => ({ width: `${percent}%`, flexShrink: 1 }),
  bar: (isTotal: boolean) => ({
    minWidth: BAR_HEIGHT,
    borderRadius: theme.radius.pill,
    backgroundColor: isTotal ? theme.colors.borderStrong : theme.colors.accent,
  }),
}));
