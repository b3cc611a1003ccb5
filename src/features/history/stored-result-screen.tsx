import { useLocalSearchParams } from 'expo-router';
import { observer } from 'mobx-react-lite';
import { useWindowLayout } from '../../ui/use-window-layout';
import { leaveScreen } from '../navigation';
import { NotFoundScreen } from '../shell/not-found-screen';
import { StackScreen } from '../shell/stack-screen';
import { useApp } from '../use-app';
import { StoredResult } from './stored-result';

export const StoredResultScreen = observer(function StoredResultScreen() {
  const { entryId } = useLocalSearchParams<{ entryId: string }>();
  const { width } = useWindowLayout();
  const run = useApp().history.runs.find(({ id }) => id === entryId);
  if (!run) return <NotFoundScreen />;
  return (
    <StackScreen title={run.tool.title}>
      <StoredResult key={run.id} run={run} width={width} onDelete={leaveScreen} />
    </StackScreen>
  );
});
