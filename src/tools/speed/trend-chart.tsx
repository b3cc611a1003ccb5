import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Line, Polyline } from 'react-native-svg';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';
import { formatDateTime } from '../../text/time';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { describeTrend, getAxisMaxMbps, type TrendPoint } from './trend';

const PLOT_HEIGHT = 150;
/** Half a line of axis text, so that each grid line meets the middle of its label. */
const PLOT_INSET = 9;
const POINT_RADIUS = 3.5;
const LEGEND_LINE_WIDTH = 20;

/** The dashes tell the two lines apart without color. */
const SERIES = [
  { key: 'uploadMbps', title: 'Upload', color: 'muted', dashes: [5, 4] },
  { key: 'downloadMbps', title: 'Download', color: 'accent', dashes: undefined },
] as const;

function Legend(): ReactElement {
  const { theme } = useUnistyles();
  return (
    <Row gap="lg" isWrapping>
      {[...SERIES].reverse().map(({ key, title, color, dashes }) => (
        <Row key={key} gap="xs">
          <Svg width={LEGEND_LINE_WIDTH} height={4}>
            <Line
              x1={0}
              x2={LEGEND_LINE_WIDTH}
              y1={2}
              y2={2}
              stroke={theme.colors[color]}
              strokeWidth={2.5}
              strokeDasharray={dashes}
            />
          </Svg>
          <Text variant="label">{title}</Text>
        </Row>
      ))}
    </Row>
  );
}

/** One evenly spaced point for each test. Needs at least two. */
export function TrendChart({ points }: { points: TrendPoint[] }): ReactElement {
  const { theme } = useUnistyles();
  const [width, setWidth] = useState(0);
  const maxMbps = getAxisMaxMbps(points);
  const gridValues = [maxMbps, maxMbps / 2, 0];
  const getX = (index: number): number =>
    PLOT_INSET + (index / (points.length - 1)) * (width - 2 * PLOT_INSET);
  const getY = (mbps: number): number =>
    PLOT_INSET + (1 - mbps / maxMbps) * (PLOT_HEIGHT - 2 * PLOT_INSET);
  const dateLabels = [points[0], points.at(-1)].map(
    (point) => point && formatDateTime(point.startedAt),
  );

  return (
    <Column gap="sm" accessible role="img" aria-label={describeTrend(points)}>
      <Row justify="space-between" isWrapping>
        <Text variant="caption" color="muted">
          Mbps
        </Text>
        <Legend />
      </Row>
      <Row align="stretch">
        <View style={styles.axis}>
          {gridValues.map((mbps) => (
            <Text key={mbps} variant="caption" color="muted">
              {mbps}
            </Text>
          ))}
        </View>
        <View style={styles.plot} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
          <Svg width="100%" height={PLOT_HEIGHT}>
            {gridValues.map((mbps) => (
              <Line
                key={mbps}
                x1={0}
                x2={width}
                y1={getY(mbps)}
                y2={getY(mbps)}
                stroke={theme.colors.border}
              />
            ))}
            {SERIES.map(({ key, color, dashes }) => (
              <G key={key} fill={theme.colors[color]}>
                <Polyline
                  points={points
                    .map((point, index) => `${getX(index)},${getY(point[key])}`)
                    .join(' ')}
                  fill="none"
                  stroke={theme.colors[color]}
                  strokeWidth={2.5}
                  strokeLinejoin="round"
                  strokeDasharray={dashes}
                />
                {points.map((point, index) => (
                  <Circle key={index} cx={getX(index)} cy={getY(point[key])} r={POINT_RADIUS} />
                ))}
              </G>
            ))}
          </Svg>
        </View>
      </Row>
      <Row justify="space-between" isWrapping>
        {dateLabels.map((label, index) => (
          <Text key={index} variant="caption" color="muted">
            {label}
          </Text>
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  axis: { alignItems: 'flex-end', justifyContent: 'space-between' },
  plot: { flex: 1 },
});
