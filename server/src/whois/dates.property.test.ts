import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { parseDay } from './dates';

test('a day is read back from each unambiguous notation', async () => {
  const range = { min: new Date('1985-01-01'), max: new Date('2100-01-01'), noInvalidDate: true };
  await fc.assert(
    fc.property(fc.date(range), (date) => {
      const day = date.toISOString().slice(0, 10);
      const texts = [
        date.toISOString(),
        date.toUTCString(),
        day.replaceAll('-', ''),
        day.split('-').reverse().join('.'),
      ];
      expect(texts.map(parseDay)).toEqual(texts.map(() => day));
    }),
  );
});

test('any text gives a real calendar day or null', async () => {
  const field = fc.oneof(
    fc.nat(32).map(String),
    fc.integer({ min: 1890, max: 3010 }).map(String),
    fc.constantFrom('Feb', 'september', '1st', '00', '12:00:00 GMT'),
  );
  const fields = fc.array(field, { minLength: 3, maxLength: 5 });
  await fc.assert(
    fc.property(fields, fc.constantFrom('-', '.', '/', ' ', ', ', ''), (parts, separator) => {
      const day = parseDay(parts.join(separator));
      expect(day && new Date(day).toISOString().slice(0, 10)).toBe(day);
    }),
  );
});
