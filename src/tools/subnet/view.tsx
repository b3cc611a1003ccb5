import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native-unistyles';
import type { ResultViewProps } from '../../runs/tool-ui';
import { Card, RowCard, Section } from '../../ui/card';
import { Column } from '../../ui/layout';
import { ResultList } from '../../ui/result-parts';
import { Text } from '../../ui/text';
import { CopyTouchable, ValueRow } from '../../ui/values';
import { BitPicture } from './bit-picture';
import { RANGE_KIND_LABELS } from './range-kind';
import { describeSplit, formatHostRange, formatRangeCidr, listFields } from './report';
import type { SubnetRange, SubnetResult } from './result';

const NO_SUBNETS: SubnetRange[] = [];

function renderSubnet(range: SubnetRange): ReactElement {
  const cidr = formatRangeCidr(range);
  return (
    <CopyTouchable value={cidr} label={null} style={styles.subnet}>
      <Text variant="mono">{cidr}</Text>
      <Text variant="monoSmall" color="muted">
        {formatHostRange(range)}
      </Text>
    </CopyTouchable>
  );
}

export function SubnetView({ result }: ResultViewProps<SubnetResult>): ReactElement {
  return (
    <ResultList
      header={
        <Column>
          <RowCard>
            {listFields(result).map(([label, value]) => (
              <ValueRow key={label} label={label} kind="mono" value={value} />
            ))}
            <ValueRow label="Kind of range" value={RANGE_KIND_LABELS[result.rangeKind]} />
          </RowCard>
          <Card>
            <BitPicture subnet={result} />
          </Card>
          {result.split && <Section title={describeSplit(result.split)} />}
        </Column>
      }
      items={result.split?.subnets ?? NO_SUBNETS}
      getKey={formatRangeCidr}
      renderItem={renderSubnet}
    />
  );
}

const styles = StyleSheet.create((theme) => ({
  subnet: { paddingVertical: theme.space.md },
}));
