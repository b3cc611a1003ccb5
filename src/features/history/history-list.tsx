import { observer } from 'mobx-react-lite';
import { useCallback, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import type { ListedRun } from '../../stores/history-store';
import { TOOLS } from '../../tools/registry';
import { Button } from '../../ui/button';
import { CardList } from '../../ui/card-list';
import { Chip } from '../../ui/chips';
import { ConfirmSheet } from '../../ui/confirm-sheet';
import { EmptyState } from '../../ui/empty-state';
import { ScreenTitle } from '../../ui/screen';
import { SearchField } from '../../ui/search-field';
import { saveOrShowError } from '../../ui/toast';
import { useApp } from '../use-app';
import { HistoryRow } from './history-row';

interface HistoryListProps {
  selectedId: string | undefined;
  onOpen: (run: ListedRun) => void;
}

export const HistoryList = observer(function HistoryList({ selectedId, onOpen }: HistoryListProps) {
  const { history, clock } = useApp();
  const { nowMs } = clock;
  const [searchText, setSearchText] = useState('');
  const [chosenToolId, setChosenToolId] = useState<string | null>(null);
  const [isClearOpen, setIsClearOpen] = useState(false);
  const deleteRun = useCallback(
    (run: ListedRun) => void saveOrShowError(history.remove(run.id)),
    [history],
  );

  const renderRow = useCallback(
    (run: ListedRun) => (
      <HistoryRow
        run={run}
        nowMs={nowMs}
        isSelected={run.id === selectedId}
        onOpen={onOpen}
        onDelete={deleteRun}
      />
    ),
    [nowMs, selectedId, onOpen, deleteRun],
  );

  const usedTools = TOOLS.filter((tool) => history.runs.some((run) => run.tool === tool));
  const toolId = usedTools.some((tool) => tool.id === chosenToolId) ? chosenToolId : null;
  const runs = history.filterRuns(toolId, searchText);

  const header = (
    <>
      <View style={styles.header}>
        <ScreenTitle
          title="History"
          accessory={
            <Button label="Clear all" variant="plain" onPress={() => setIsClearOpen(true)} />
          }
        />
        <SearchField label="Search by target" value={searchText} onChange={setSearchText} />
      </View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
      >
        <View role="radiogroup" aria-label="Filter by tool" style={styles.filters}>
          <Chip
            role="radio"
            label="All tools"
            isSelected={toolId === null}
            onPress={() => setChosenToolId(null)}
          />
          {usedTools.map((tool) => (
            <Chip
              key={tool.id}
              role="radio"
              label={tool.title}
              isSelected={toolId === tool.id}
              onPress={() => setChosenToolId(tool.id)}
            />
          ))}
        </View>
      </ScrollView>
    </>
  );

  return (
    <>
      <CardList
        items={runs}
        keyExtractor={(run) => run.id}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <EmptyState
            icon="search"
            title="No runs match"
            message="Try another search, or choose All tools."
          />
        }
        ListFooterComponent={<View style={styles.footer} />}
        renderRow={renderRow}
      />
      <ConfirmSheet
        isDestructive
        isOpen={isClearOpen}
        title="Clear all history?"
        message="Every saved run is deleted from this phone. Favourites stay."
        confirmLabel="Clear history"
        onConfirm={() => void saveOrShowError(history.clear())}
        onClose={() => setIsClearOpen(false)}
      />
    </>
  );
});

const styles = StyleSheet.create((theme) => ({
  header: { gap: theme.space.sm, padding: theme.space.lg, paddingBottom: 0 },
  filters: {
    flexDirection: 'row',
    gap: theme.space.sm,
    paddingHorizontal: theme.space.lg,
    paddingVertical: theme.space.md,
  },
  footer: { height: theme.space.lg },
}));
