/** The values at a gauge's evenly spaced marks. */
export type GaugeScale = readonly number[];

export const SPEED_SCALE_MBPS: GaugeScale = [0, 5, 25, 100, 250, 500, 1000];
export const LATENCY_SCALE_MS: GaugeScale = [0, 10, 25, 50, 100, 150, 300];

/** The position of `value` on the dial, from 0 to 1. It is linear between two marks. */
export function getScaleFraction(scale: GaugeScale, value: number): number {
  const upperIndex = scale.findIndex((mark) => mark > value);
  const lowerMark = scale[upperIndex - 1];
  const upperMark = scale[upperIndex];
  if (upperMark === undefined) return 1;
  if (lowerMark === undefined) return 0;
  return (upperIndex - 1 + (value - lowerMark) / (upperMark - lowerMark)) / (scale.length - 1);
}
