import { router } from 'expo-router';
import { observer } from 'mobx-react-lite';
import { useCallback, useState } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import type { ListedRun } from '../../stores/history-store';
import { EmptyState } from '../../ui/empty-state';
import { Screen } from '../../ui/screen';
import { useWindowLayout } from '../../ui/use-window-layout';
import { openTool } from '../navigation';
import { EmptyTab } from '../shell/empty-tab';
import { useApp } from '../use-app';
import { HistoryList } from './history-list';
import { StoredResult } from './stored-result';

const LIST_PANE_WIDTH = 380;

export const HistoryScreen = observer(function HistoryScreen() {
  const app = useApp();
  const { width, isWide } = useWindowLayout();
  const [selectedId, setSelectedId] = useState<string>();
  const selectedRun = isWide ? app.history.runs.find(({ id }) => id === selectedId) : undefined;

  const openRun = useCallback(
    (run: ListedRun) => {
      if (run.status === 'running') void openTool(app, run.tool);
      else if (isWide) setSelectedId(run.id);
      else router.navigate(`/result/${run.id}`);
    },
    [app, isWide],
  );

  if (app.history.runs.length === 0) {
    return (
      <EmptyTab
        screenTitle="History"
        icon="clock"
        title="No runs yet"
        message="Every run is saved here, on this phone only, so you can look back or repeat it."
      />
    );
  }
  return (
    <Screen>
      <View style={styles.panes}>
        <View style={isWide ? styles.listPane : styles.onlyPane}>
          <HistoryList selectedId={selectedRun?.id} onOpen={openRun} />
        </View>
        {isWide && (
          <View style={styles.resultPane}>
            {selectedRun ? (
              <StoredResult
                key={selectedRun.id}
                run={selectedRun}
                width={width - LIST_PANE_WIDTH}
                isAboveTabBar
              />
            ) : (
              <EmptyState
                icon="file-text"
                title="No run selected"
                message="Choose a run to see its result here."
              />
            )}
          </View>
        )}
      </View>
    </Screen>
  );
});

const styles = StyleSheet.create((theme) => ({
  panes: { flex: 1, flexDirection: 'row' },
  onlyPane: { flex: 1 },
  listPane: { width: LIST_PANE_WIDTH },
  resultPane: {
    flex: 1,
    justifyContent: 'center',
    paddingTop: theme.space.sm,
    borderLeftWidth: 1,
    borderLeftColor: theme.colors.border,
  },
}));
