import { useWindowDimensions } from 'react-native';

/** From this width, two panes sit side by side. */
export const TWO_PANE_MIN_WIDTH = 768;
/** Below this width, at a text scale of 1, rows leave out decoration. */
const REGULAR_MIN_WIDTH = 350;
/** From this text scale, rows stack their parts. */
const LARGE_TEXT_MIN_SCALE = 1.4;

export interface WindowLayout {
  width: number;
  fontScale: number;
  isWide: boolean;
  isNarrow: boolean;
  hasLargeText: boolean;
}

export function useWindowLayout(): WindowLayout {
  const { width, fontScale } = useWindowDimensions();
  return {
    width,
    fontScale,
    isWide: width >= TWO_PANE_MIN_WIDTH,
    isNarrow: width / fontScale < REGULAR_MIN_WIDTH,
    hasLargeText: fontScale >= LARGE_TEXT_MIN_SCALE,
  };
}
