/** The outcome of parsing typed text. `message` is for the user and names the cause. */
export type Parsed<Value> =
  { ok: true; value: Value; message?: undefined } | { ok: false; message: string };

export function acceptValue<Value>(value: Value): Parsed<Value> {
  return { ok: true, value };
}

export function rejectValue(message: string): Parsed<never> {
  return { ok: false, message };
}

/** Arabic and Persian number pads type these. Each one's value is its code point's last digit. */
const ARABIC_DIGITS = /[\u0660-\u0669\u06f0-\u06f9]/g;
/** Joiners are part of Persian and Indic spelling, but mean nothing after an ASCII character. */
const STRAY_JOINERS = /(^|[ -~])[\u200c\u200d]+/g;

/** Undoes what keyboards and pasting add: other scripts' forms, invisible marks and padding. */
export function normalizeTypedText(text: string | undefined): string {
  return (text ?? '')
    .normalize('NFKC')
    .replace(/[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]|\ufe0f/g, '')
    .replace(STRAY_JOINERS, '$1')
    .replace(ARABIC_DIGITS, (digit) => String(digit.charCodeAt(0) & 0xf))
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/[\u066b\u3002]/g, '.')
    .trim();
}

/** Removes the padding, and the quotes or brackets, that a value was copied with. */
export function removeQuotes(text: string | undefined): string {
  return (text ?? '').trim().replace(/^[<("'“‘«`](.*)[>)"'”’»`]$/, '$1');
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
