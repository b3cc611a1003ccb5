const UNITS = [
  { symbol: 'd', seconds: 86_400 },
  { symbol: 'h', seconds: 3600 },
  { symbol: 'min', seconds: 60 },
];

/** Formats a TTL exactly, in the largest unit that divides it: "1 h", "5 min" or "287 s". */
export function formatTtl(ttlSeconds: number): string {
  const unit = UNITS.find(({ seconds }) => ttlSeconds > 0 && ttlSeconds % seconds === 0);
  return unit ? `${ttlSeconds / unit.seconds} ${unit.symbol}` : `${ttlSeconds} s`;
}
