import { observer } from 'mobx-react-lite';
import { Screen, ScreenTitle, ScrollColumn } from '../../ui/screen';
import { orderGroups } from '../goals';
import { useApp } from '../use-app';
import { NetworkCard } from './network-card';
import { ShortcutStrip } from './shortcut-strip';
import { ToolGroupSection } from './tool-group';

/** The Favourites tab lists the rest. */
const MAX_FAVOURITE_SHORTCUTS = 12;

const Shortcuts = observer(function Shortcuts() {
  const { history, favourites } = useApp();
  const recents = history.recents.map((run) => ({
    ...run,
    label: run.target,
    isRunning: run.status === 'running',
  }));
  return (
    <>
      <ShortcutStrip title="Recents" shortcuts={recents} />
      <ShortcutStrip
        title="Favourites"
        shortcuts={favourites.favourites.slice(0, MAX_FAVOURITE_SHORTCUTS)}
      />
    </>
  );
});

export const HomeScreen = observer(function HomeScreen() {
  const { profile } = useApp();
  return (
    <Screen>
      <ScrollColumn maxWidth={960}>
        <ScreenTitle title="Your network" />
        <NetworkCard />
        <Shortcuts />
        {orderGroups(profile.goals).map((group) => (
          <ToolGroupSection key={group} group={group} />
        ))}
      </ScrollColumn>
    </Screen>
  );
});
