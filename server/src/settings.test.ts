import { describe, expect, it } from 'vitest';
import { parseSettings } from './settings';

describe('parseSettings', () => {
  it('defaults to loopback, no database and no trusted proxy', () => {
    expect(parseSettings({ DATABASE_URL: '' })).toMatchObject({
      host: '127.0.0.1',
      port: 8787,
      databaseUrl: null,
      trustedProxies: [],
    });
  });

  it('splits the list of trusted proxies', () => {
    const { trustedProxies } = parseSettings({ TRUSTED_PROXIES: '192.0.2.1, 2001:db8::/32' });

    expect(trustedProxies).toEqual(['192.0.2.1', '2001:db8::/32']);
  });

  it.each([
    ['HOST', 'http://example.com'],
    ['PORT', '65536'],
    ['DATABASE_URL', 'mysql://localhost/test'],
    ['TRUSTED_PROXIES', 'true'],
    ['TRUSTED_PROXIES', '192.0.2.0/33'],
    ['TRUSTED_PROXIES', '0.0.0.0/0'],
    ['BUDGET_SECRET', 'short'],
    ['SPEED_MEGABYTES_PER_HOUR', '0'],
    ['LOG_LEVEL', 'trace'],
  ])('rejects %s=%s', (name, value) => {
    expect(() => parseSettings({ [name]: value })).toThrow(`Invalid settings: ${name} must`);
  });

  it('does not quote an invalid value', () => {
    expect(() => parseSettings({ DATABASE_URL: 'user:password@host' })).toThrow(
      /^Invalid settings: DATABASE_URL must start with postgresql:\/\/$/,
    );
  });
});
