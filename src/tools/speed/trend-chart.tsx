import type { ReactElement } from 'react';
import Svg, { Circle, G, Line, Polyline } from 'react-native-svg';
import { useUnistyles } from 'react-native-unistyles';
import { formatDateTime } from '../../text/time';
import { ChartFrame, getPlotY, PLOT_GUTTER, PLOT_HEIGHT } from '../../ui/chart-frame';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { describeTrend, getAxisMaxMbps, type TrendPoint } from './trend';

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

interface SeriesLinesProps {
  points: TrendPoint[];
  maxMbps: number;
  width: number;
}

function SeriesLines({ points, maxMbps, width }: SeriesLinesProps): ReactElement {
  const { theme } = useUnistyles();
  const getX = (index: number): number =>
    PLOT_GUTTER + (index / (points.length - 1)) * (width - 2 * PLOT_GUTTER);
  const getY = (mbps: number): number => getPlotY(mbps, maxMbps);
  return (
    <Svg width={width} height={PLOT_HEIGHT}>
      {SERIES.map(({ key, color, dashes }) => (
        <G key={key} fill={theme.colors[color]}>
          <Polyline
            points={points.map((point, index) => `${getX(index)},${getY(point[key])}`).join(' ')}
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
  );
}

/** One evenly spaced point for each test. Needs at least two. */
export function TrendChart({ points }: { points: TrendPoint[] }): ReactElement {
  const maxMbps = getAxisMaxMbps(points);
  const dateLabels = [points[0], points.at(-1)].map(
    (point) => point && formatDateTime(point.startedAt),
  );
  return (
    <Column gap="sm" accessible role="img" aria-label={describeTrend(points)}>
      <Legend />
      <ChartFrame
        axisLimit={maxMbps}
        unit="Mbps"
        renderPlot={(width) => <SeriesLines points={points} maxMbps={maxMbps} width={width} />}
      />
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
