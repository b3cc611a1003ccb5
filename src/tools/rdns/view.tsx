import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native-unistyles';
import { formatAnsweringServer } from '../../net/dns/server-choice';
import { formatTtl } from '../../net/dns/ttl';
import { formatHostBothWays } from '../../net/host';
import type { ResultViewProps } from '../../runs/tool-ui';
import { formatCount } from '../../text/numbers';
import { formatList } from '../../text/strings';
import { Badge } from '../../ui/badge';
import { RowCard } from '../../ui/card';
import { Row } from '../../ui/layout';
import { ResultPage } from '../../ui/result-parts';
import { Footnote, Text } from '../../ui/text';
import { HostTouchable, LatencyRow, ValueRow } from '../../ui/values';
import { FORWARD_CHECK_TEXT } from './report';
import type { RdnsResult, ReverseName } from './result';

function NameRow({ name, isRunning }: { name: ReverseName; isRunning: boolean }): ReactElement {
  const { hostname, ttl, forwardCheck, addresses } = name;
  const { label, tone } = FORWARD_CHECK_TEXT[forwardCheck];
  const checkLabel = forwardCheck === 'unchecked' && isRunning ? 'Checking…' : label;
  const addressText = forwardCheck === 'mismatch' ? ` · points to ${formatList(addresses)}` : '';
  const caption = `TTL ${formatTtl(ttl)}${addressText}`;
  return (
    <HostTouchable value={hostname} label={null} style={styles.name}>
      <Row justify="space-between" isWrapping>
        <Text variant="mono" color="accent">
          {formatHostBothWays(hostname)}
        </Text>
        <Badge label={checkLabel} tone={tone} />
      </Row>
      <Text variant="caption" color="muted">
        {caption}
      </Text>
    </HostTouchable>
  );
}

export function RdnsView({ result, status }: ResultViewProps<RdnsResult>): ReactElement {
  const { names, response, reverseName, serverLabel } = result;
  const omittedNameCount = response?.omittedNameCount ?? 0;
  return (
    <ResultPage>
      {names.length > 0 && (
        <RowCard>
          {names.map((name) => (
            <NameRow key={name.hostname} name={name} isRunning={status === 'running'} />
          ))}
        </RowCard>
      )}
      {omittedNameCount > 0 && (
        <Footnote>{`${formatCount(omittedNameCount, 'more record')} cannot be shown`}</Footnote>
      )}
      {response && (
        <RowCard>
          <ValueRow label="Asked for" kind="mono" value={reverseName} />
          <ValueRow label="Status" kind="mono" value={response.status} />
          <ValueRow label="Server" value={formatAnsweringServer(serverLabel, response.server)} />
          <LatencyRow label="Time" latencyMs={response.elapsedMs} />
        </RowCard>
      )}
    </ResultPage>
  );
}

const styles = StyleSheet.create((theme) => ({
  name: { gap: theme.space.xs, paddingVertical: theme.space.md },
}));
