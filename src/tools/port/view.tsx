import { memo, useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native-unistyles';
import { formatHostPort } from '../../net/host';
import { countPorts, formatRanges } from '../../net/ports/port-ranges';
import type { ServiceNames } from '../../net/ports/service-names';
import type { PortState } from '../../ports/probe-primitives';
import type { ResultViewProps } from '../../runs/tool-ui';
import { formatCount, formatInteger } from '../../text/numbers';
import type { Tone } from '../../text/tone';
import { Badge } from '../../ui/badge';
import { RowCard } from '../../ui/card';
import { Disclosure } from '../../ui/disclosure';
import { Column, Row } from '../../ui/layout';
import { ResultList } from '../../ui/result-parts';
import { StatGrid } from '../../ui/stat-grid';
import { Text } from '../../ui/text';
import { CopyTouchable, HostTouchable, ValueRow } from '../../ui/values';
import type { PortResult } from './result';
import { listPortRows, type OpenPortRow, type PortRangeRow, type PortRow } from './rows';
import { useServiceNames } from './use-service-names';

const STATES: Record<PortState, { label: string; tone: Tone; meaning: string }> = {
  open: {
    label: 'Open',
    tone: 'good',
    meaning: 'A program accepted the connection. The name beside the port is its usual use.',
  },
  closed: {
    label: 'Closed',
    tone: 'neutral',
    meaning: 'The host answered, but nothing is listening.',
  },
  filtered: {
    label: 'Filtered',
    tone: 'warning',
    meaning: 'Nothing answered. A firewall is probably in the way.',
  },
};

interface RowHeadingProps {
  ports: string;
  caption: string | null;
  state: PortState;
}

const RowHeading = memo(function RowHeading({
  ports,
  caption,
  state,
}: RowHeadingProps): ReactElement {
  return (
    <Row justify="space-between" isWrapping>
      <Row align="baseline" isWrapping>
        <Text variant="strong" color={state === 'open' ? 'accent' : 'text'}>
          {ports}
        </Text>
        {caption !== null && <Text color="muted">{caption}</Text>}
      </Row>
      <Badge label={STATES[state].label} tone={STATES[state].tone} />
    </Row>
  );
});

function OpenPortItem({ row, host }: { row: OpenPortRow; host: string }): ReactElement {
  const { port, service, state, greeting } = row;
  return (
    <HostTouchable
      value={formatHostPort(host, port)}
      label={[`Port ${port}`, service, state, greeting].filter(Boolean).join(', ')}
      style={styles.item}
    >
      <RowHeading ports={String(port)} caption={service} state={state} />
      {greeting !== null && (
        <Text variant="monoSmall" color="muted">
          {greeting}
        </Text>
      )}
    </HostTouchable>
  );
}

function RangeItem({
  row,
  serviceNames,
}: {
  row: PortRangeRow;
  serviceNames: ServiceNames | null;
}): ReactElement {
  const { range, state } = row;
  const ports = formatRanges([range]);
  const portCount = countPorts([range]);
  const caption =
    portCount === 1 ? (serviceNames?.get(range[0]) ?? null) : `(${formatCount(portCount, 'port')})`;
  return (
    <CopyTouchable
      value={ports}
      label={[`Port ${ports}`, caption, state].filter(Boolean).join(', ')}
      style={styles.item}
    >
      <RowHeading ports={ports} caption={caption} state={state} />
    </CopyTouchable>
  );
}

const PortDetails = memo(function PortDetails({ ip }: { ip: string | null }): ReactElement {
  return (
    <RowCard>
      <ValueRow label="Address" value={ip} kind="host" />
      <Disclosure title="What the states mean">
        <Column>
          {Object.values(STATES).map(({ label, tone, meaning }) => (
            <Column key={label} gap="none">
              <Text variant="label" color={tone}>
                {label}
              </Text>
              <Text variant="caption" color="muted">
                {meaning}
              </Text>
            </Column>
          ))}
        </Column>
      </Disclosure>
    </RowCard>
  );
});

function getRowKey(row: PortRow): string {
  return String(row.state === 'open' ? row.port : row.range[0]);
}

export function PortView({ result, status }: ResultViewProps<PortResult>): ReactElement {
  // During a scan the ranges split and merge at every redraw, so only the open ports are listed.
  const rows = useMemo(
    () => listPortRows(status === 'running' ? { ...result, closed: [], filtered: [] } : result),
    [result, status],
  );
  const serviceNames = useServiceNames();
  return (
    <ResultList
      header={
        <StatGrid
          stats={[
            { label: STATES.open.label, value: formatInteger(result.open.length) },
            { label: STATES.closed.label, value: formatInteger(countPorts(result.closed)) },
            { label: STATES.filtered.label, value: formatInteger(countPorts(result.filtered)) },
          ]}
        />
      }
      items={rows}
      getKey={getRowKey}
      renderItem={(row) =>
        row.state === 'open' ? (
          <OpenPortItem row={row} host={result.host} />
        ) : (
          <RangeItem row={row} serviceNames={serviceNames} />
        )
      }
      footer={<PortDetails ip={result.ip} />}
    />
  );
}

const styles = StyleSheet.create((theme) => ({
  item: { justifyContent: 'center', gap: theme.space.xs, paddingVertical: theme.space.md },
}));
