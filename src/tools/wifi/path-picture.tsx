import RadioTower from 'lucide-react-native/icons/radio-tower';
import Router from 'lucide-react-native/icons/router';
import { Fragment, type ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import type { Tone } from '../../text/tone';
import { Badge } from '../../ui/badge';
import { Card } from '../../ui/card';
import { Icon, IconCircle, type IconSource } from '../../ui/icon';
import { Column, Divider, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useWindowLayout } from '../../ui/use-window-layout';
import { listStatusLines } from './report';
import { LINKS, type Link, type PartStatus, type Verdict, type WifiResult } from './result';
import { getPartLabel, STATUS_RATINGS } from './wording';

const NODE_SIZE = 40;
const LINE_WIDTH = 3;
/** The window width, at a text scale of 1, below which the four labels do not fit in a row. */
const MIN_HORIZONTAL_WIDTH = 300;

/** Each node with the link that leads to it. */
const NODES: { label: string; icon: IconSource; link: Link | null }[] = [
  { label: 'Phone', icon: 'smartphone', link: null },
  { label: 'Router', icon: Router, link: 'wifi' },
  { label: 'Provider', icon: RadioTower, link: 'provider' },
  { label: 'Internet', icon: 'globe', link: 'internet' },
];

const STATUS_ICONS: Record<PartStatus, IconSource> = {
  good: 'circle-check',
  weak: 'circle-alert',
  down: 'circle-x',
  blocked: 'lock',
  suspect: 'triangle-alert',
  unchecked: 'circle-minus',
};

interface PathProps {
  /** Undefined until there is a verdict. */
  statuses: Verdict['statuses'] | undefined;
}

function getTone(status: PartStatus | undefined): Tone {
  return status === undefined ? 'neutral' : STATUS_RATINGS[status].tone;
}

export function StatusBadge({ status }: { status: PartStatus }): ReactElement {
  return <Badge {...STATUS_RATINGS[status]} icon={STATUS_ICONS[status]} />;
}

function HorizontalLink({ status }: { status: PartStatus | undefined }): ReactElement {
  const tone = getTone(status);
  return (
    <Row gap="none" isFlexible>
      <View style={[styles.horizontalLine, styles.lineColor(tone)]} />
      {status && <Icon icon={STATUS_ICONS[status]} color={tone} size={18} />}
      <View style={[styles.horizontalLine, styles.lineColor(tone)]} />
    </Row>
  );
}

function HorizontalPath({ statuses }: PathProps): ReactElement {
  return (
    <Column gap="xs">
      {statuses && (
        <View style={styles.linkLabels}>
          {LINKS.map((link) => (
            <Column key={link} isFlexible>
              <Text variant="label" color={getTone(statuses[link])} isCentered>
                {STATUS_RATINGS[statuses[link]].label}
              </Text>
            </Column>
          ))}
        </View>
      )}
      <View style={styles.nodes}>
        {NODES.map(({ label, icon, link }) => (
          <Fragment key={label}>
            {link && <HorizontalLink status={statuses?.[link]} />}
            <IconCircle icon={icon} tone="neutral" size={NODE_SIZE} />
          </Fragment>
        ))}
      </View>
      <Row gap="none" justify="space-between" align="flex-start">
        {NODES.map(({ label }) => (
          <Text key={label} variant="caption" isCentered style={styles.nodeLabel}>
            {label}
          </Text>
        ))}
      </Row>
    </Column>
  );
}

function VerticalPath({ statuses }: PathProps): ReactElement {
  return (
    <View>
      {NODES.map(({ label, icon, link }) => (
        <Fragment key={label}>
          {link && (
            <Row gap="md" align="stretch">
              <View style={[styles.verticalLine, styles.lineColor(getTone(statuses?.[link]))]} />
              <View style={styles.verticalStatus}>
                {statuses && <StatusBadge status={statuses[link]} />}
              </View>
            </Row>
          )}
          <Row gap="md">
            <IconCircle icon={icon} tone="neutral" size={NODE_SIZE} />
            <Text variant="strong">{label}</Text>
          </Row>
        </Fragment>
      ))}
    </View>
  );
}

function describePicture(result: WifiResult): string {
  const statusLines = result.verdict ? listStatusLines(result.verdict, result) : ['No answer yet'];
  return ['Your connection from phone to internet', ...statusLines].join('. ');
}

/** Phone, router, provider and internet, with the state of each link between them. */
export function PathPicture({ result }: { result: WifiResult }): ReactElement {
  const { hasLargeText, width, fontScale } = useWindowLayout();
  const isVertical = hasLargeText || width / fontScale < MIN_HORIZONTAL_WIDTH;
  const statuses = result.verdict?.statuses;
  return (
    <Card>
      <Column accessible role="img" aria-label={describePicture(result)}>
        {isVertical ? <VerticalPath statuses={statuses} /> : <HorizontalPath statuses={statuses} />}
        {statuses && (
          <>
            <Divider />
            <Row justify="space-between" isWrapping>
              <Text variant="caption">{getPartLabel('dns', result)}</Text>
              <StatusBadge status={statuses.dns} />
            </Row>
          </>
        )}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create((theme) => ({
  // The insets center each link's label over its line, and each node's label under its circle.
  linkLabels: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    paddingHorizontal: theme.space.sm + NODE_SIZE / 2,
  },
  nodes: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: theme.space.sm },
  nodeLabel: { minWidth: NODE_SIZE + 2 * theme.space.sm },
  horizontalLine: { flex: 1, height: LINE_WIDTH },
  verticalLine: { width: LINE_WIDTH, marginHorizontal: (NODE_SIZE - LINE_WIDTH) / 2 },
  verticalStatus: { flex: 1, flexDirection: 'row', paddingVertical: theme.space.md },
  lineColor: (tone: Tone) => ({
    backgroundColor: tone === 'neutral' ? theme.colors.border : theme.colors[tone],
  }),
}));
