import { describe, expect, it } from 'vitest';
import { rateValidity } from './validity';

const NINETY_DAYS = { notBefore: '2030-01-01T00:00:00Z', notAfter: '2030-04-01T00:00:00Z' };

describe('rateValidity', () => {
  it.each([
    ['2029-12-29T00:00:00Z', 'not-yet-valid', 'Not valid yet, starts in 3 days'],
    ['2030-01-01T00:00:00Z', 'valid', 'Expires in 90 days'],
    ['2030-03-18T00:00:00Z', 'valid', 'Expires in 14 days'],
    ['2030-03-18T00:00:01Z', 'expiring', 'Expires in 13 days'],
    ['2030-04-01T00:00:00Z', 'expiring', 'Expires in less than a day'],
    ['2030-04-01T00:00:01Z', 'expired', 'Expired less than a day ago'],
    ['2030-04-02T12:00:00Z', 'expired', 'Expired 1 day ago'],
  ])('at %s is %s', (time, status, label) => {
    expect(rateValidity(NINETY_DAYS, Date.parse(time))).toMatchObject({ status, label });
  });

  it('does not warn about a six-day certificate before its renewal point', () => {
    const sixDays = { ...NINETY_DAYS, notAfter: '2030-01-07T00:00:00Z' };
    expect(rateValidity(sixDays, Date.parse('2030-01-03T00:00:00Z')).status).toBe('valid');
  });
});
