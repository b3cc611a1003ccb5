import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import type { Tone } from '../text/tone';
import { Card } from './card';
import { Text } from './text';
import { Touchable } from './touchable';
import { useWindowLayout } from './use-window-layout';
import { useValueActions } from './value-actions';

export interface Stat {
  label: string;
  value: string;
  unit?: string;
  /** A word that rates the figure, such as the result of `rateLatency`. */
  rating?: { tone: Tone; label: string };
}

interface StatCellProps extends Omit<Stat, 'rating'> {
  ratingLabel?: string;
  ratingTone?: Tone;
  columnCount: number;
}

const StatCell = memo(function StatCell({
  label,
  value,
  unit,
  ratingLabel,
  ratingTone,
  columnCount,
}: StatCellProps): ReactElement {
  const { copyText } = useValueActions();
  const valueText = unit === undefined ? value : `${value} ${unit}`;
  const ratingText = ratingLabel !== undefined ? `, ${ratingLabel}` : '';
  return (
    <Touchable
      label={`${label}: ${valueText}${ratingText}`}
      accessibilityHint="Copies the value"
      onPress={() => copyText(valueText)}
      style={styles.cell(columnCount)}
    >
      <Text variant="caption" color="muted">
        {label}
      </Text>
      <Text variant="figure">
        {value}
        {unit !== undefined && <Text variant="label" color="muted">{` ${unit}`}</Text>}
      </Text>
      {ratingLabel !== undefined && (
        <Text variant="label" color={ratingTone}>
          {ratingLabel}
        </Text>
      )}
    </Touchable>
  );
});

/** A card of headline figures. Cells that do not fit their column wrap to the next line. */
export function StatGrid({ stats }: { stats: Stat[] }): ReactElement {
  const { hasLargeText } = useWindowLayout();
  const columnCount = hasLargeText || stats.length === 2 || stats.length === 4 ? 2 : 3;
  return (
    <Card>
      <View style={styles.grid}>
        {stats.map(({ rating, ...stat }) => (
          <StatCell
            key={stat.label}
            {...stat}
            ratingLabel={rating?.label}
            ratingTone={rating?.tone}
            columnCount={columnCount}
          />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create((theme) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: theme.space.lg },
  cell: (columnCount: number) => ({
    minWidth: `${Math.floor(100 / columnCount)}%`,
    paddingRight: theme.space.sm,
  }),
}));
