// First, because Unistyles must be configured before any style sheet is created.
import './ui/theme';

import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import type { ComponentType } from 'react';
import migrations from './db/migrations/migrations';
import { AppRoot } from './features/shell/app-root';
import { startUiReactions } from './features/shell/ui-reactions';
import type { Ports } from './ports/ports';
import { AppStore } from './stores/app-store';

export function createRootComponent(ports: Ports): ComponentType {
  const app = new AppStore(ports, migrations);
  const routes = require.context('./app');
  startUiReactions(app);
  return function Root() {
    return (
      <AppRoot app={app}>
        <ExpoRoot context={routes} />
      </AppRoot>
    );
  };
}

export function start(ports: Ports): void {
  void SplashScreen.preventAutoHideAsync();
  registerRootComponent(createRootComponent(ports));
}
