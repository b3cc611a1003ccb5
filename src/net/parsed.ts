/** The outcome of parsing typed text. `message` is for the user and names the cause. */
export type Parsed<Value> =
  { ok: true; value: Value; message?: undefined } | { ok: false; message: string };

export function acceptValue<Value>(value: Value): Parsed<Value> {
  return { ok: true, value };
}

export function rejectValue(message: string): Parsed<never> {
  return { ok: false, message };
}

/** Undoes what keyboards and pasting add: full-width forms, invisible marks, dashes and padding. */
export function normalizeTypedText(text: string | undefined): string {
  return (text ?? '')
    .normalize('NFKC')
    .replace(/[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]/g, '')
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/\u3002/g, '.')
    .trim();
}

export interface IntegerRange {
  min: number;
  max: number;
  /** The subject of the error message, such as "The port". */
  subject: string;
}

export function parseInteger(text: string | undefined, range: IntegerRange): Parsed<number> {
  const digits = normalizeTypedText(text);
  const value = Number(digits);
  if (!/^\d+$/.test(digits) || value < range.min || value > range.max) {
    return rejectValue(
      `${range.subject} must be a whole number from ${range.min} to ${range.max}.`,
    );
  }
  return acceptValue(value);
}

export const MAX_PORT = 65535;

export function parsePort(text: string | undefined): Parsed<number> {
  return parseInteger(text, { min: 1, max: MAX_PORT, subject: 'The port' });
}
