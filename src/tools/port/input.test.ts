import { describe, expect, it } from 'vitest';
import { WIFI_NETWORK } from '../../../test/support/network';
import { parsePortInput } from './input';

const ENVIRONMENT = { network: WIFI_NETWORK };

describe('parsePortInput', () => {
  it('expands Top 100 to 100 different ports', () => {
    expect(parsePortInput({ target: 'example.com', ports: 'Top 100' }, ENVIRONMENT)).toMatchObject({
      values: { ports: 'top100' },
      notes: { ports: '100 ports' },
    });
  });

  it('adds the port of a pasted URL and says so', () => {
    expect(
      parsePortInput({ target: 'https://Example.com:8443/a?b', ports: '22' }, ENVIRONMENT),
    ).toMatchObject({
      params: {
        host: 'example.com',
        ranges: [
          [22, 22],
          [8443, 8443],
        ],
      },
      notes: { target: 'Will use example.com, and include port 8443' },
    });
  });

  it('accepts 10,000 ports, counting overlaps once', () => {
    expect(
      parsePortInput({ target: 'example.com', ports: '1-10000, 5-9000' }, ENVIRONMENT).ok,
    ).toBe(true);
  });

  it('rejects 10,001 ports', () => {
    expect(parsePortInput({ target: 'example.com', ports: '1-10001' }, ENVIRONMENT)).toMatchObject({
      errors: { ports: 'That is 10,001 ports. Scan at most 10,000 at a time.' },
    });
  });
});
