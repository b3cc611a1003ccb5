import { use, useMemo, type ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import { useUnistyles } from 'react-native-unistyles';
import {
  LineChart,
  LineChartDimensionsContext,
  type LineChartProps,
} from 'react-native-wagmi-charts';
import { formatCount } from '../../text/numbers';
import { ChartFrame, getPlotY, PLOT_GUTTER, PLOT_HEIGHT } from '../../ui/chart-frame';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { createChartModel, describeChart, type ChartModel, type ChartPoint } from './chart-model';
import type { PingSample } from './result';

/** wagmi-charts reserves this much of its height for cursor labels, which this chart lacks. */
const CURSOR_LABEL_HEIGHT = 40;
const BASELINE_Y = PLOT_HEIGHT - PLOT_GUTTER;
const CROSS_RADIUS = 3;

/** A linear d3 curve with a gap before each point that is not connected. */
function createGapCurve(points: ChartPoint[]): LineChartProps['shape'] {
  return (path) => {
    let pointIndex = 0;
    return {
      areaStart: () => undefined,
      areaEnd: () => undefined,
      lineStart: () => (pointIndex = 0),
      lineEnd: () => undefined,
      point(x, y) {
        if (!points[pointIndex]?.isConnected) path.moveTo(x, y);
        // After a move this segment has no length, and its round cap draws an isolated sample.
        path.lineTo(x, y);
        pointIndex += 1;
      },
    };
  };
}

interface LayerProps {
  model: ChartModel;
  width: number;
}

/** An SVG path of the area under the line: one trapezoid for each two connected points. */
function createAreaPath(
  { points, axisLimitMs }: ChartModel,
  getX: (seq: number) => number,
): string {
  const formatPoint = ({ seq, rttMs }: ChartPoint): string =>
    `${getX(seq)},${getPlotY(rttMs, axisLimitMs)}`;
  const trapezoids = points.map((point, index) => {
    const previous = points[index - 1];
    if (!previous || !point.isConnected) return '';
    return `M${formatPoint(previous)}L${formatPoint(point)}V${BASELINE_Y}H${getX(previous.seq)}Z`;
  });
  return trapezoids.join('');
}

/** The area under the line, and a tinted column with a cross for each lost sample. */
function BackgroundLayer({ model, width }: LayerProps): ReactElement {
  const { colors } = useUnistyles().theme;
  const [minSeq, maxSeq] = model.seqDomain;
  const slotWidth = width / (maxSeq - minSeq);
  const getX = (seq: number): number => (seq - minSeq) * slotWidth;
  const lostXs = model.lostSeqs.map(getX);
  const columns = lostXs.map((x) => `M${x},${PLOT_GUTTER}V${BASELINE_Y}`);
  const crosses = lostXs.map((x) => {
    const [left, right] = [x - CROSS_RADIUS, x + CROSS_RADIUS];
    const [top, bottom] = [PLOT_GUTTER - CROSS_RADIUS, PLOT_GUTTER + CROSS_RADIUS];
    return `M${left},${top}L${right},${bottom}M${left},${bottom}L${right},${top}`;
  });
  return (
    <Svg width={width} height={PLOT_HEIGHT}>
      <Path d={columns.join('')} stroke={colors.badSoft} strokeWidth={slotWidth} />
      <Path d={createAreaPath(model, getX)} fill={colors.accent} fillOpacity={0.12} />
      <Path d={crosses.join('')} stroke={colors.bad} strokeWidth={1.5} strokeLinecap="round" />
    </Svg>
  );
}

/**
 * Draws the enclosing `LineChart`'s path. `LineChart.Path` animates between paths, which distorts
 * the gaps, and it forwards the `isTransitionEnabled` option to the SVG element as an invalid prop.
 */
function StaticLine(): ReactElement {
  const { colors } = useUnistyles().theme;
  const { path, width, chartDrawingHeight } = use(LineChartDimensionsContext);
  return (
    <Svg width={width} height={chartDrawingHeight}>
      <Path
        d={path}
        fill="none"
        stroke={colors.accent}
        strokeWidth={2.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}

function LineLayer({ model, width }: LayerProps): ReactElement {
  return (
    <LineChart.Provider
      data={model.points.map(({ seq, rttMs }) => ({ timestamp: seq, value: rttMs }))}
      xDomain={model.seqDomain}
      yRange={{ min: 0, max: model.axisLimitMs }}
    >
      <LineChart
        absolute
        width={width}
        height={PLOT_HEIGHT + CURSOR_LABEL_HEIGHT}
        yGutter={PLOT_GUTTER}
        shape={createGapCurve(model.points)}
      >
        <StaticLine />
      </LineChart>
    </LineChart.Provider>
  );
}

export function PingChart({ samples }: { samples: PingSample[] }): ReactElement {
  const model = useMemo(() => createChartModel(samples), [samples]);
  return (
    <Column gap="sm" accessible role="img" aria-label={describeChart(samples)}>
      <ChartFrame
        axisLimit={model.axisLimitMs}
        unit="ms"
        renderPlot={(width) => (
          <>
            <BackgroundLayer model={model} width={width} />
            {model.points.length > 0 && <LineLayer model={model} width={width} />}
          </>
        )}
      />
      <Row justify="space-between" isWrapping>
        <Text variant="caption" color="muted">{`Last ${formatCount(samples.length, 'ping')}`}</Text>
        {model.lostSeqs.length > 0 && (
          <Row gap="xs">
            <Icon icon="x" color="bad" size={14} />
            <Text variant="label" color="bad">{`${model.lostSeqs.length} lost`}</Text>
          </Row>
        )}
      </Row>
    </Column>
  );
}
