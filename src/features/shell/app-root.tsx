import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import type { AppStore } from '../../stores/app-store';
import { ValueActionsContext } from '../../ui/value-actions';
import { AppContext } from '../use-app';
import { useAsyncValue } from '../use-async-value';
import { ErrorScreen } from './error-screen';
import { createValueActions } from './value-actions';

/** Launches the stores behind the splash screen, then provides them to the screens. */
export function AppRoot({
  app,
  children,
}: {
  app: AppStore;
  children: ReactNode;
}): ReactElement | null {
  const [attempt, setAttempt] = useState({ launch: () => app.launch() });
  const launch = useAsyncValue(attempt.launch);
  const valueActions = useMemo(() => createValueActions(app), [app]);

  useEffect(() => {
    if (launch.status !== 'loading') SplashScreen.hide();
  }, [launch.status]);

  if (launch.status === 'loading') return null;
  if (launch.status === 'failed') {
    return (
      <ErrorScreen error={launch.error} retry={() => setAttempt({ launch: () => app.launch() })} />
    );
  }
  return (
    <GestureHandlerRootView>
      <AppContext value={app}>
        <ValueActionsContext value={valueActions}>{children}</ValueActionsContext>
      </AppContext>
    </GestureHandlerRootView>
  );
}
