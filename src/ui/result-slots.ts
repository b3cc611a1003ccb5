import { createContext, type ReactNode } from 'react';

export interface ListSlot<Item> {
  items: readonly Item[];
  getKey(item: Item): string;
  renderItem(item: Item): ReactNode;
  footer?: ReactNode;
}

export const EMPTY_LIST: ListSlot<unknown> = { items: [], getKey: String, renderItem: () => null };

/** Lets a result's view place content in the `ResultLayout` around it. */
export interface ResultSlots {
  setList: (list: ListSlot<unknown>) => void;
  /** Null when there is no room for a side pane. */
  setDetail: ((detail: ReactNode) => void) | null;
}

export const ResultSlotsContext = createContext<ResultSlots | null>(null);
