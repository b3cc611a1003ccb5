import { expect, test } from 'vitest';
import { parseApiUrl } from './app-identity';

test.each([undefined, ''])('an address of %j means that the build has no backend', (value) => {
  expect(parseApiUrl(value, true)).toBeNull();
});

test('a trailing slash is removed', () => {
  expect(parseApiUrl('https://api.example.com/toolkit/', true)).toBe(
    'https://api.example.com/toolkit',
  );
});

test.each([
  'http://api.example.com',
  'api.example.com',
  'https://',
  'https://user:secret@api.example.com',
])('a release refuses %s', (value) => {
  expect(() => parseApiUrl(value, true)).toThrow('must be an https URL');
});

test('a development build accepts http', () => {
  expect(parseApiUrl('http://192.0.2.10:8080', false)).toBe('http://192.0.2.10:8080');
});
