import { expect, test } from 'vitest';
import { parseDay } from './dates';

test.each([
  '2021-03-04T23:30:00-08:00',
  '2021/03/04 (JST)',
  '2021. 03. 04.',
  '2021-Mar-04.',
  '04-mar-2021 10:00:00 UTC',
  'Thursday 4th March, 2021',
  'Thu Mar 04 2021',
  'Thu Mar 4 10:00:00 GMT 2021',
  '4.3.2021 09:48:01',
  '20210304 #1234',
])('reads %s as 4 March 2021', (text) => {
  expect(parseDay(text)).toBe('2021-03-04');
});

test('reads the month first when the day cannot be first', () => {
  expect(parseDay('03/28/2021')).toBe('2021-03-28');
});

test.each(['', 'before Aug-1996', '2021-02-30', '0000-00-00'])('finds no day in "%s"', (text) => {
  expect(parseDay(text)).toBeNull();
});
