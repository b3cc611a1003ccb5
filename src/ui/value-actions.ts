import { createContext, use } from 'react';
import type { MenuItem } from './menu-sheet';

/** What a tap on a value in a result can do. */
export interface ValueActions {
  /** Copies and confirms with a toast. */
  copyText: (text: string) => void;
  /** One item for each tool that can open `host`. */
  listHostActions: (host: string) => MenuItem[];
}

export const ValueActionsContext = createContext<ValueActions | null>(null);

export function useValueActions(): ValueActions {
  const actions = use(ValueActionsContext);
  if (!actions) throw new Error('useValueActions requires a ValueActionsContext provider');
  return actions;
}
