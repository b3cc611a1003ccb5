import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native-unistyles';
import { formatMeasurement } from '../../text/numbers';
import { rateLatency } from '../../text/tone';
import { Card } from '../../ui/card';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useWindowLayout } from '../../ui/use-window-layout';
import { CopyTouchable } from '../../ui/values';
import { Gauge, type GaugeReading } from './gauge';
import { LATENCY_SCALE_MS, SPEED_SCALE_MBPS } from './gauge-scale';
import type { MeasuringPhase, SpeedResult } from './result';

const LIVE_GAUGE_WIDTH = 248;
const MIN_GAUGE_WIDTH = 76;
const MAX_GAUGE_WIDTH = 132;
/** Holds a figure at twice the default text size. The gauges then wrap onto separate lines. */
const LARGE_TEXT_GAUGE_WIDTH = 190;
const GAUGE_GAP = 14;

const PHASE_TITLES: Record<MeasuringPhase, string> = {
  latency: 'Latency',
  download: 'Download',
  upload: 'Upload',
};

function getReading(result: SpeedResult, phase: MeasuringPhase): GaugeReading {
  if (phase === 'latency') {
    const value = result.latencyMs;
    return { value, unit: 'ms', scale: LATENCY_SCALE_MS, color: rateLatency(value).tone };
  }
  const value = phase === 'download' ? result.downloadMbps : result.uploadMbps;
  return { value, unit: 'Mbps', scale: SPEED_SCALE_MBPS, color: 'accent' };
}

interface GaugeCardProps {
  result: SpeedResult;
  isRunning: boolean;
}

function describePhase(
  { result, isRunning }: GaugeCardProps,
  phase: MeasuringPhase,
): string | null {
  if (result.phase === phase) return isRunning ? 'Measuring' : 'Not finished';
  return phase === 'latency' ? rateLatency(result.latencyMs).label : null;
}

function PhaseGauge(
  props: GaugeCardProps & { phase: MeasuringPhase; width: number },
): ReactElement {
  const { result, phase, width } = props;
  const reading = getReading(result, phase);
  const note = describePhase(props, phase);
  const valueText =
    reading.value === null ? 'Not measured' : `${formatMeasurement(reading.value)} ${reading.unit}`;
  return (
    <CopyTouchable
      value={valueText}
      label={`${valueText}, ${PHASE_TITLES[phase]}${note === null ? '' : `, ${note}`}`}
      style={styles.phaseGauge}
    >
      <Gauge reading={reading} width={width} />
      <Text variant="strong">{PHASE_TITLES[phase]}</Text>
      {note !== null && (
        <Text variant="label" color={result.phase === phase ? 'muted' : reading.color}>
          {note}
        </Text>
      )}
    </CopyTouchable>
  );
}

/** A gauge for each phase and, during a run, a large one for the phase in progress. */
export function GaugeCard(props: GaugeCardProps): ReactElement {
  const { result, isRunning } = props;
  const { hasLargeText } = useWindowLayout();
  const [rowWidth, setRowWidth] = useState(0);
  const columnWidth = Math.floor((rowWidth - 2 * GAUGE_GAP) / 3);
  const width = hasLargeText
    ? LARGE_TEXT_GAUGE_WIDTH
    : Math.min(Math.max(columnWidth, MIN_GAUGE_WIDTH), MAX_GAUGE_WIDTH);
  return (
    <Card>
      {isRunning && result.phase !== 'done' && (
        <Row justify="center">
          <Gauge
            key={result.phase}
            reading={getReading(result, result.phase)}
            width={LIVE_GAUGE_WIDTH}
            isLarge
          />
        </Row>
      )}
      <Row
        isWrapping
        align="flex-start"
        style={styles.gauges}
        onLayout={(event) => setRowWidth(event.nativeEvent.layout.width)}
      >
        <PhaseGauge {...props} phase="latency" width={width} />
        <PhaseGauge {...props} phase="download" width={width} />
        <PhaseGauge {...props} phase="upload" width={width} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create((theme) => ({
  gauges: { justifyContent: 'space-around', gap: GAUGE_GAP },
  phaseGauge: { alignItems: 'center', gap: theme.space.xs },
}));
