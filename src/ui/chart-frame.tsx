import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Divider, Row } from './layout';
import { Text } from './text';

export const PLOT_HEIGHT = 160;
/** Half the height of an axis label, so that the outer grid lines meet the labels' centers. */
export const PLOT_GUTTER = 9;
/** Larger labels would leave the plot no room. */
const MAX_AXIS_LABEL_SCALE = 1.3;

/** The vertical position of `value` in a plot whose axis runs from 0 to `axisLimit`. */
export function getPlotY(value: number, axisLimit: number): number {
  return PLOT_GUTTER + (1 - value / axisLimit) * (PLOT_HEIGHT - 2 * PLOT_GUTTER);
}

interface ChartFrameProps {
  axisLimit: number;
  unit: string;
  /** Draws `PLOT_HEIGHT` high, over the grid. */
  renderPlot: (width: number) => ReactNode;
}

/** A value axis and its grid lines. */
export function ChartFrame({ axisLimit, unit, renderPlot }: ChartFrameProps): ReactElement {
  const [width, setWidth] = useState(0);
  const gridValues = [axisLimit, axisLimit / 2, 0];
  return (
    <Row align="stretch">
      <View style={styles.axis}>
        {gridValues.map((value) => (
          <Text
            key={value}
            variant="caption"
            color="muted"
            maxFontSizeMultiplier={MAX_AXIS_LABEL_SCALE}
          >
            {`${value} ${unit}`}
          </Text>
        ))}
      </View>
      <View style={styles.plot} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
        <View style={styles.grid}>
          {gridValues.map((value) => (
            <Divider key={value} />
          ))}
        </View>
        <View>{width > 0 && renderPlot(width)}</View>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  axis: { alignItems: 'flex-end', justifyContent: 'space-between' },
  plot: { flex: 1, height: PLOT_HEIGHT, overflow: 'hidden' },
  grid: {
    position: 'absolute',
    top: PLOT_GUTTER,
    right: 0,
    bottom: PLOT_GUTTER,
    left: 0,
    justifyContent: 'space-between',
  },
});
