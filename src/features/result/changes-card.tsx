import { useCallback, useState, type ReactElement } from 'react';
import type { HistoryEntry } from '../../runs/history-entry';
import { compareWithPreviousRun } from '../../runs/past-runs';
import type { AnyTool, Change } from '../../runs/tool';
import { formatInteger } from '../../text/numbers';
import { formatDateTime } from '../../text/time';
import { Button } from '../../ui/button';
import { Card, RowCard, Section } from '../../ui/card';
import { Icon } from '../../ui/icon';
import type { IconName } from '../../ui/icon-set';
import { Row } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Text } from '../../ui/text';
import { useApp } from '../use-app';
import { useAsyncValue } from '../use-async-value';

const CHANGE_ICONS: Record<Change['kind'], IconName> = {
  added: 'circle-plus',
  removed: 'circle-minus',
  changed: 'refresh-cw',
};
const INITIAL_CHANGE_COUNT = 4;
const CHANGE_PAGE_SIZE = 50;

export function ChangesCard({
  tool,
  entry,
}: {
  tool: AnyTool;
  entry: HistoryEntry;
}): ReactElement | null {
  const { database } = useApp();
  const [shownCount, setShownCount] = useState(INITIAL_CHANGE_COUNT);
  const comparison = useAsyncValue(
    useCallback(() => compareWithPreviousRun(database, tool, entry), [database, tool, entry]),
  ).value;
  if (!comparison) return null;

  const { changes, previousStartedAt } = comparison;
  const hiddenCount = changes.length - shownCount;
  const since = `Since ${formatDateTime(previousStartedAt)}`;
  if (changes.length === 0) {
    return (
      <RowCard>
        <ListRow icon="check" iconTone="neutral" title="No changes found" subtitle={since} />
      </RowCard>
    );
  }
  return (
    <Section title="What changed" caption={since}>
      <Card>
        {changes.slice(0, shownCount).map((change, index) => (
          <Row key={index} align="flex-start">
            <Icon isInline icon={CHANGE_ICONS[change.kind]} color="muted" />
            <Text>{change.text}</Text>
          </Row>
        ))}
        {hiddenCount > 0 && (
          <Button
            label={`Show more (${formatInteger(hiddenCount)})`}
            variant="secondary"
            onPress={() => setShownCount(shownCount + CHANGE_PAGE_SIZE)}
          />
        )}
      </Card>
    </Section>
  );
}
