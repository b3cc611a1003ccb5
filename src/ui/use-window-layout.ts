import { useWindowDimensions } from 'react-native';

/** From this width, two panes sit side by side. */
export const TWO_PANE_MIN_WIDTH = 768;
/** From this text scale, rows stack their parts. */
const LARGE_TEXT_MIN_SCALE = 1.4;

export interface WindowLayout {
  width: number;
  fontScale: number;
  isWide: boolean;
  hasLargeText: boolean;
}

export function useWindowLayout(): WindowLayout {
  const { width, fontScale } = useWindowDimensions();
  return {
    width,
    fontScale,
    isWide: width >= TWO_PANE_MIN_WIDTH,
    hasLargeText: fontScale >= LARGE_TEXT_MIN_SCALE,
  };
}
