/** The meaning of a value: green, amber, red or grey. Always shown with a word or an icon. */
export const TONES = ['good', 'warning', 'bad', 'neutral'] as const;

export type Tone = (typeof TONES)[number];

const GOOD_LATENCY_LIMIT_MS = 50;
const FAIR_LATENCY_LIMIT_MS = 150;

/** Rates a round trip. A null `rttMs` is a timeout. */
export function rateLatency(rttMs: number | null): { tone: Tone; label: string } {
  if (rttMs === null) return { tone: 'bad', label: 'No reply' };
  if (rttMs < GOOD_LATENCY_LIMIT_MS) return { tone: 'good', label: 'Fast' };
  if (rttMs <= FAIR_LATENCY_LIMIT_MS) return { tone: 'warning', label: 'Fair' };
  return { tone: 'bad', label: 'Slow' };
}
