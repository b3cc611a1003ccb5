import { lazy, Suspense, type ReactElement } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { createRootComponent } from '../../src/start';
import { DevPanel } from './dev-panel';
import { createDevPorts } from './dev-ports';
import { DevStore } from './dev-store';

// The root must register at once, but the ports need the dev server's answer first.
const AppWithPanel = lazy(async () => {
  const dev = await DevStore.load();
  const ports = await createDevPorts(dev);
  const App = createRootComponent(ports);
  return {
    default: () => (
      <>
        <App />
        <DevPanel dev={dev} ports={ports} />
      </>
    ),
  };
});

export function DevRoot(): ReactElement {
  return (
    <SafeAreaProvider>
      <Suspense>
        <AppWithPanel />
      </Suspense>
    </SafeAreaProvider>
  );
}
