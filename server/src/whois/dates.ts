const MONTH_ABBREVIATIONS = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');

const YEAR = String.raw`(?<year>(?:19|2\d)\d\d)`;
const MONTH_NUMBER = String.raw`(?<month>\d\d?)`;
const MONTH_NAME = `(?<month>${MONTH_ABBREVIATIONS.join('|')})[a-z]*`;
const DAY = String.raw`(?<day>\d\d?)(?:st|nd|rd|th)?`;
const SEPARATOR = '[-./, ]{1,3}';
const TIME_AND_ZONE = String.raw`\d\d:\d\d:\d\d(?: [a-z]+)?`;

const DATE_FORMATS = [
  [YEAR, MONTH_NUMBER, DAY],
  [YEAR, MONTH_NAME, DAY],
  [DAY, MONTH_NAME, YEAR],
  [MONTH_NAME, DAY, YEAR],
  [MONTH_NAME, DAY, TIME_AND_ZONE, YEAR],
  // Nearly all registries put the day first, so month-first applies only where that is no date.
  [DAY, MONTH_NUMBER, YEAR],
  [MONTH_NUMBER, DAY, YEAR],
  [String.raw`${YEAR}(?<month>\d\d)(?<day>\d\d)(?:\d{6})?`],
].map((parts) => new RegExp(String.raw`(?<!\d)${parts.join(SEPARATOR)}(?!\d)`, 'i'));

function matchDay(text: string, format: RegExp): string | null {
  const { year, month, day } = format.exec(text)?.groups ?? {};
  if (month === undefined) return null;
  const monthIndex = /\d/.test(month)
    ? Number(month) - 1
    : MONTH_ABBREVIATIONS.indexOf(month.toLowerCase());
  const date = new Date(Date.UTC(Number(year), monthIndex, Number(day)));
  // Date rolls an out-of-range day or month over into another month.
  return date.getUTCMonth() === monthIndex ? date.toISOString().slice(0, 10) : null;
}

/** Returns the calendar day in `text` as YYYY-MM-DD, with no time zone conversion, or null. */
export function parseDay(text: string): string | null {
  return DATE_FORMATS.map((format) => matchDay(text, format)).find((day) => day !== null) ?? null;
}
