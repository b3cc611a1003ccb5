import { expect, test } from 'vitest';
import { joinUrl } from './bootstrap';

test.each(['https://rdap.example', 'https://rdap.example/', 'https://rdap.example '])(
  'joinUrl resolves a path under %j',
  (baseUrl) => {
    expect(joinUrl(baseUrl, 'domain/example.com').href).toBe(
      'https://rdap.example/domain/example.com',
    );
  },
);
