import * as expoIap from 'expo-iap';
import { AppState, Platform } from 'react-native';
import type { Billing } from '../../ports/billing';
import { StoreBilling } from './store-billing';
import { verifyReceipt } from './verify-receipt';

/** App Store or Google Play billing, verified by the backend at `apiUrl`. */
export function createStoreBilling(apiUrl: string | null): Billing {
  return new StoreBilling({
    api: expoIap,
    store: Platform.OS === 'ios' ? 'apple' : 'google',
    verifyReceipt: apiUrl === null ? null : (receipt) => verifyReceipt(apiUrl, receipt),
    subscribeToResume(listener) {
      const subscription = AppState.addEventListener('change', (state) => {
        if (state === 'active') listener();
      });
      return () => subscription.remove();
    },
  });
}
