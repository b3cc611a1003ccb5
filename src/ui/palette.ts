export const LIGHT_PALETTE = {
  background: '#F5F2FB',
  surface: '#FFFFFF',
  surfaceMuted: '#F1ECF8',
  sheet: '#F5F2FB',
  border: '#E4DDEF',
  borderStrong: '#8B819C',
  text: '#1E1729',
  muted: '#625873',
  accent: '#9321A8',
  accentSoft: '#F4E2F9',
  onAccent: '#FFFFFF',
  hero: '#9321A8',
  onHero: '#FFFFFF',
  inverse: '#2A2138',
  onInverse: '#FFFFFF',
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
  sheet: '#2D253C',
  border: '#372E47',
  borderStrong: '#7E7394',
  text: '#F4EFFA',
  muted: '#B0A6C2',
  accent: '#E39BF5',
  accentSoft: '#462856',
  onAccent: '#2B0A33',
  hero: '#6E2382',
  onHero: '#FFFFFF',
  inverse: '#EDE7F5',
  onInverse: '#1E1729',
  good: '#6FDBA0',
  goodSoft: '#173324',
  warning: '#F5C463',
  warningSoft: '#3A2C12',
  bad: '#FF9C91',
  badSoft: '#4F2124',
  neutral: '#B8B1C6',
  neutralSoft: '#2F283C',
  scrim: 'rgba(0, 0, 0, 0.65)',
};

/** Colors that keep a contrast of 4.5 as text. */
export type ForegroundColor =
  | 'text'
  | 'muted'
  | 'accent'
  | 'onAccent'
  | 'onHero'
  | 'onInverse'
  | 'good'
  | 'warning'
  | 'bad'
  | 'neutral';
