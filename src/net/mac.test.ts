import { expect, test } from 'vitest';
import { parseMac } from './mac';

test.each([
  '00:00:5e:00:53:01',
  '00-00-5e-00-53-01',
  '00005E005301',
  '0000.5e00.5301',
  '00005e-005301',
  '"00.00.5e.00.53.01"',
  '0:0:5e:0:53:1',
  ' 00–00–5E–00–53–01 ',
])('parseMac reads %j', (text) => {
  expect(parseMac(text)).toEqual({ ok: true, value: '00:00:5E:00:53:01' });
});

test.each(['zz:11', '00:00:5e:00:53', '00005E00530', '00:00:5e:00:53:01:02', ''])(
  'parseMac rejects %j',
  (text) => {
    expect(parseMac(text).message).toContain('six pairs');
  },
);
