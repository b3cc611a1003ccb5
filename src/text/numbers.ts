/** Shown in place of a value that was not measured. */
export const MISSING_VALUE = '–';

const INTEGER_FORMAT = new Intl.NumberFormat('en');

export function formatInteger(value: number): string {
  return INTEGER_FORMAT.format(Math.round(value));
}

/** Formats a measurement with about three significant digits: 0.42, 12.3, 240. */
export function formatMeasurement(value: number | null): string {
  if (value === null) return MISSING_VALUE;
  if (value >= 100) return formatInteger(value);
  return value.toFixed(value < 1 ? 2 : 1);
}

export function formatMs(valueMs: number | null): string {
  return valueMs === null ? MISSING_VALUE : `${formatMeasurement(valueMs)} ms`;
}

export function formatPercent(percent: number | null): string {
  return percent === null ? MISSING_VALUE : `${Number(percent.toFixed(1))}%`;
}

/** Uses decimal units, as carriers do. */
export function formatBytes(byteCount: number): string {
  if (byteCount < 1e3) return formatCount(byteCount, 'byte');
  if (byteCount < 1e6) return `${formatMeasurement(byteCount / 1e3)} kB`;
  return `${formatMeasurement(byteCount / 1e6)} MB`;
}

export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatInteger(count)} ${count === 1 ? singular : plural}`;
}
