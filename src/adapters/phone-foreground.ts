import { AppRegistry, AppState } from 'react-native';
import type { RawPhoneServicesModule } from '../../modules/phone-services/src/raw-module';
import type { Unsubscribe } from '../ports/subscription';

const TIMER_TASK_KEY = 'KeepTimersRunning';

/**
 * Keeps timers running on Android while a dialog covers the app. The task does no work, and
 * VisibilityMonitor.kt both starts and finishes it.
 */
export function registerTimerTask(): void {
  AppRegistry.registerHeadlessTask(TIMER_TASK_KEY, () => () => new Promise(() => undefined));
}

export function subscribeToForeground(
  services: RawPhoneServicesModule,
  listener: (isForeground: boolean) => void,
): Unsubscribe {
  let isHidden = AppState.currentState === 'background';
  const subscriptions = [
    // On Android, AppState is also `background` under a share sheet or a permission dialog.
    services.addListener('onAppHidden', () => {
      isHidden = true;
      listener(false);
    }),
    AppState.addEventListener('change', (state) => {
      if (state !== 'active' || !isHidden) return;
      isHidden = false;
      listener(true);
    }),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}
