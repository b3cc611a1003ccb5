import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { rateLoss, type RttStatistics } from '../../net/icmp/statistics';
import { formatMs, formatPercent } from '../../text/numbers';
import { Badge, LatencyBadge } from '../../ui/badge';
import { Column, Row } from '../../ui/layout';
import type { ForegroundColor } from '../../ui/palette';
import { Text } from '../../ui/text';
import { useWindowLayout } from '../../ui/use-window-layout';
import { CopyTouchable, HostTouchable } from '../../ui/values';
import type { Hop, Responder } from './result';
import type { SilentRow } from './rows';

function HopNumber({ ttl }: { ttl: number }): ReactElement {
  return (
    <View style={styles.number}>
      <Text variant="label" color="neutral">
        {ttl}
      </Text>
    </View>
  );
}

function ResponderItem({ responder }: { responder: Responder }): ReactElement {
  const { ip, hostname } = responder;
  return (
    <HostTouchable value={ip} label={null} style={styles.responder}>
      <Text variant="mono" color="accent">
        {ip}
      </Text>
      {hostname !== null && (
        <Text variant="caption" color="muted">
          {hostname}
        </Text>
      )}
    </HostTouchable>
  );
}

function HopStatistics({ statistics }: { statistics: RttStatistics }): ReactElement {
  const { hasLargeText } = useWindowLayout();
  const { lostCount, lossPercent, minMs, averageMs, maxMs } = statistics;
  const figures: { label: string; value: string; color?: ForegroundColor }[] = [
    {
      label: 'Loss',
      value: formatPercent(lossPercent),
      color: lostCount > 0 ? rateLoss(lossPercent).tone : 'text',
    },
    { label: 'Best', value: formatMs(minMs) },
    { label: 'Average', value: formatMs(averageMs) },
    { label: 'Worst', value: formatMs(maxMs) },
  ];
  const text = figures.map(({ label, value }) => `${label} ${value}`).join(', ');
  return (
    <CopyTouchable value={text} label={text} style={styles.figures}>
      {figures.map(({ label, value, color }, index) => (
        <View
          key={label}
          style={[
            styles.figure,
            index === 0 && styles.lossFigure,
            hasLargeText && styles.largeFigure,
          ]}
        >
          <Text variant="caption" color="muted">
            {label}
          </Text>
          <Text variant="label" color={color}>
            {value}
          </Text>
        </View>
      ))}
    </CopyTouchable>
  );
}

export function AnsweredHopItem({
  hop,
  hasStatistics,
}: {
  hop: Hop;
  hasStatistics: boolean;
}): ReactElement {
  const { ttl, responders, statistics } = hop;
  return (
    <Row align="flex-start" gap="md" style={styles.item}>
      <HopNumber ttl={ttl} />
      <Column gap="none" isFlexible>
        <Row gap="xs" isWrapping>
          <View style={styles.responders}>
            {responders.map((responder) => (
              <ResponderItem key={responder.ip} responder={responder} />
            ))}
          </View>
          <LatencyBadge rttMs={hasStatistics ? statistics.lastMs : statistics.averageMs} />
        </Row>
        {hasStatistics && <HopStatistics statistics={statistics} />}
      </Column>
    </Row>
  );
}

export function SilentHopsItem({
  row,
  isRunning,
}: {
  row: SilentRow;
  isRunning: boolean;
}): ReactElement {
  const { kind, firstTtl, lastTtl } = row;
  return (
    <Row gap="md" style={styles.item}>
      <HopNumber ttl={firstTtl} />
      <Row justify="space-between" isFlexible isWrapping>
        <Text color="muted">
          {firstTtl === lastTtl ? 'Unknown router' : `Hops ${firstTtl} to ${lastTtl}`}
        </Text>
        {kind === 'silent' ? (
          <LatencyBadge rttMs={null} />
        ) : (
          <Badge label={isRunning ? 'Waiting' : 'Not measured'} />
        )}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create((theme) => ({
  item: { paddingVertical: theme.space.sm },
  number: {
    minWidth: 28,
    minHeight: 28,
    marginVertical: theme.space.sm,
    paddingHorizontal: theme.space.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: theme.radius.pill,
    backgroundColor: theme.colors.neutralSoft,
  },
  // The basis fits an IPv4 address. With less room than that, the badge wraps to the next line.
  responders: { flexGrow: 1, flexShrink: 1, flexBasis: 130 },
  responder: { justifyContent: 'center' },
  figures: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  figure: { minWidth: '27%', paddingRight: theme.space.sm, paddingVertical: theme.space.xs },
  lossFigure: { minWidth: '18%', paddingRight: theme.space.xs },
  largeFigure: { minWidth: '50%' },
}));
