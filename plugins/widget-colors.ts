import { DARK_PALETTE, LIGHT_PALETTE } from '../src/ui/palette.ts';

const COLOR_NAMES = ['surface', 'text', 'muted', 'accent', 'good', 'warning', 'bad'] as const;

/** The part of the palette that both widgets use. */
export const WIDGET_COLORS = Object.fromEntries(
  COLOR_NAMES.map((name) => [name, { light: LIGHT_PALETTE[name], dark: DARK_PALETTE[name] }]),
);
