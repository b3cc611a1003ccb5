export const LIGHT_PALETTE = {
  background: '#F5F2FB',
  surface: '#FFFFFF',
  surfaceMuted: '#F1ECF8',
  border: '#E4DDEF',
  borderStrong: '#8B819C',
  text: '#1E1729',
  muted: '#625873',
  accent: '#9321A8',
  accentSoft: '#F4E2F9',
  onAccent: '#FFFFFF',
  good: '#12703F',
  goodSoft: '#E1F4E8',
  warning: '#845200',
  warningSoft: '#FCEFD2',
  bad: '#B42318',
  badSoft: '#FDE8E5',
  neutral: '#5B5568',
  neutralSoft: '#EBE7F1',
  scrim: 'rgba(30, 23, 41, 0.45)',
};

export type Palette = typeof LIGHT_PALETTE;

export const DARK_PALETTE: Palette = {
  background: '#130F1A',
  surface: '#1F1929',
  surfaceMuted: '#2B2338',
  border: '#372E47',
  borderStrong: '#7E7394',
  text: '#F4EFFA',
  muted: '#B0A6C2',
  accent: '#E39BF5',
  accentSoft: '#3A2247',
  onAccent: '#2B0A33',
  good: '#6FDBA0',
  goodSoft: '#173324',
  warning: '#F5C463',
  warningSoft: '#3A2C12',
  bad: '#FF9C91',
  badSoft: '#431C1E',
  neutral: '#B8B1C6',
  neutralSoft: '#2F283C',
  scrim: 'rgba(0, 0, 0, 0.65)',
};

/** Colors that keep a contrast of 4.5 as text. */
export type ForegroundColor =
  'text' | 'muted' | 'accent' | 'onAccent' | 'good' | 'warning' | 'bad' | 'neutral';
