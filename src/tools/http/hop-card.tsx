import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native-unistyles';
import { formatBytes, formatCount } from '../../text/numbers';
import { Badge } from '../../ui/badge';
import { RowCard } from '../../ui/card';
import { Disclosure } from '../../ui/disclosure';
import { TONE_ICONS } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { CopyTouchable, HostTouchable, ValueRow } from '../../ui/values';
import { HIDDEN_VALUE } from './redaction';
import type { HopResponse, HttpHop } from './result';
import { formatStatus, getRedirectLocation, rateStatus } from './status';
import { Waterfall } from './waterfall';

/** A redirect to a sign-in page can carry kilobytes of query. Copy gives all of it. */
const MAX_URL_LINE_COUNT = 6;

function StatusBadge({ response }: { response: HopResponse | null }): ReactElement {
  if (!response) return <Badge label="Not sent" tone="bad" icon={TONE_ICONS.bad} />;
  const tone = rateStatus(response.status);
  const icon = getRedirectLocation(response) === null ? TONE_ICONS[tone] : 'arrow-right';
  return <Badge label={formatStatus(response)} tone={tone} icon={icon} />;
}

function HeaderList({ response }: { response: HopResponse }): ReactElement {
  const omittedCount = response.sentHeaderCount - response.headers.length;
  return (
    <Column gap="xs">
      {response.headers.map(({ name, value }, index) => (
        <CopyTouchable
          key={index}
          value={value}
          label={`${name}: ${value}`}
          style={styles.touchable}
        >
          <Text variant="caption" color="muted">
            {name}
          </Text>
          <Text variant="monoSmall">{value}</Text>
        </CopyTouchable>
      ))}
      {omittedCount > 0 && (
        <Text
          variant="caption"
          color="muted"
        >{`${formatCount(omittedCount, 'more header')} not shown.`}</Text>
      )}
      {response.headers.some(({ value }) => value.includes(HIDDEN_VALUE)) && (
        <Text variant="caption" color="muted">
          Cookie values and passwords are hidden, and never saved or shared.
        </Text>
      )}
    </Column>
  );
}

interface HopCardProps {
  hop: HttpHop;
  /** Such as "2 · GET". */
  caption: string;
}

export function HopCard({ hop, caption }: HopCardProps): ReactElement {
  const { response } = hop;
  return (
    <RowCard>
      <Column gap="xs" style={styles.header}>
        <Row justify="space-between" isWrapping>
          <Text variant="label" color="muted">
            {caption}
          </Text>
          <StatusBadge response={response} />
        </Row>
        <HostTouchable value={hop.url} label={hop.url} style={styles.touchable}>
          <Text variant="mono" color="accent" numberOfLines={MAX_URL_LINE_COUNT}>
            {hop.url}
          </Text>
        </HostTouchable>
      </Column>
      <Waterfall timing={hop.timing} />
      <ValueRow label="Address" value={hop.ip} kind="host" />
      {response?.body && response.body.byteCount > 0 && (
        <ValueRow label="Body" value={formatBytes(response.body.byteCount)} />
      )}
      {response && (
        <Disclosure
          title={`Headers (${response.sentHeaderCount})`}
          isInitiallyOpen={getRedirectLocation(response) === null}
        >
          <HeaderList response={response} />
        </Disclosure>
      )}
    </RowCard>
  );
}

const styles = StyleSheet.create((theme) => ({
  header: { paddingTop: theme.space.md, paddingBottom: theme.space.xs },
  touchable: { justifyContent: 'center' },
}));
