import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native-unistyles';
import { isSameName } from '../../net/dns/name';
import { formatTtl } from '../../net/dns/ttl';
import { formatHostBothWays } from '../../net/host';
import type { ResultViewProps } from '../../runs/tool-ui';
import { RowCard, Section } from '../../ui/card';
import { Disclosure } from '../../ui/disclosure';
import { Row } from '../../ui/layout';
import { ResultPage } from '../../ui/result-parts';
import { Footnote, Text } from '../../ui/text';
import { CopyTouchable, HostTouchable, LatencyRow, ValueRow } from '../../ui/values';
import { TYPE_DESCRIPTIONS } from './query-types';
import { describeEmptyTypes, describeQuery, describeServer, describeStatus } from './report';
import {
  getElapsedMs,
  getRecordKey,
  listEmptyTypes,
  listUniqueRecords,
  type DnsResult,
  type ResultRecord,
} from './result';

interface RecordRowProps {
  record: ResultRecord;
  queriedName: string;
}

function RecordRow({ record, queriedName }: RecordRowProps): ReactElement {
  const { name, ttl, value, host } = record;
  const RowTouchable = host === null ? CopyTouchable : HostTouchable;
  return (
    <RowTouchable value={host ?? value} label={null} style={styles.record}>
      <Row justify="space-between" align="baseline" isWrapping>
        <Text variant="mono" color={host === null ? 'text' : 'accent'}>
          {value || '(empty)'}
        </Text>
        <Text variant="caption" color="muted">
          {`TTL ${formatTtl(ttl)}`}
        </Text>
      </Row>
      {!isSameName(name, queriedName) && (
        <Text variant="caption" color="muted">{`for ${name}`}</Text>
      )}
    </RowTouchable>
  );
}

export function DnsView({ result }: ResultViewProps<DnsResult>): ReactElement {
  const records = listUniqueRecords(result.queries);
  const recordTypes = [...new Set(records.map((record) => record.type))];
  const emptyTypes = listEmptyTypes(result);
  const elapsedMs = getElapsedMs(result);
  return (
    <ResultPage>
      {recordTypes.map((type) => (
        <Section key={type} title={type} caption={TYPE_DESCRIPTIONS[type]}>
          <RowCard>
            {records
              .filter((record) => record.type === type)
              .map((record) => (
                <RecordRow key={getRecordKey(record)} record={record} queriedName={result.name} />
              ))}
          </RowCard>
        </Section>
      ))}
      {records.length > 0 && emptyTypes.length > 0 && (
        <Footnote>{describeEmptyTypes(emptyTypes)}</Footnote>
      )}
      <RowCard>
        <ValueRow label="Asked for" kind="mono" value={formatHostBothWays(result.name)} />
        <ValueRow label="Status" kind="mono" value={describeStatus(result)} />
        <ValueRow label="Server" value={describeServer(result)} />
        <LatencyRow label="Time" latencyMs={elapsedMs} />
        <Disclosure title="Each query">
          {result.queries.map((query) => (
            <ValueRow
              key={query.type}
              label={query.type}
              kind="mono"
              value={describeQuery(query)}
            />
          ))}
        </Disclosure>
      </RowCard>
    </ResultPage>
  );
}

const styles = StyleSheet.create((theme) => ({
  record: { justifyContent: 'center', paddingVertical: theme.space.md },
}));
