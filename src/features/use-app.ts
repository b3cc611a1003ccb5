import { createContext, use } from 'react';
import type { AppStore } from '../stores/app-store';

export const AppContext = createContext<AppStore | null>(null);

export function useApp(): AppStore {
  const app = use(AppContext);
  if (!app) throw new Error('useApp requires an AppContext provider');
  return app;
}
