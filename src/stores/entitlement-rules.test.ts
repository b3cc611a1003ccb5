import { expect, test } from 'vitest';
import { DAY_MS, HOUR_MS } from '../text/time';
import { grantsPremium, isCheckDue } from './entitlement-rules';

const MONTHLY = {
  premium: true,
  plan: 'monthly',
  expiresAt: new Date(30 * DAY_MS),
  inTrial: false,
  lastCheckedAt: new Date(0),
};

test.each([
  ['a subscription 16 days past its expiry', true, MONTHLY, 46 * DAY_MS],
  ['a subscription more than 16 days past its expiry', false, MONTHLY, 46 * DAY_MS + 1],
  [
    'lifetime after ten years without a check',
    true,
    { ...MONTHLY, plan: 'lifetime', expiresAt: null },
    3650 * DAY_MS,
  ],
  ['a refunded subscription before its expiry', false, { ...MONTHLY, premium: false }, 0],
  ['no entitlement', false, null, 0],
])('grantsPremium for %s is %s', (_name, expected, entitlement, nowMs) => {
  expect(grantsPremium(entitlement, nowMs)).toBe(expected);
});

test.each([
  ['a user who never bought', false, null, 99 * DAY_MS],
  [
    'a restore that found nothing',
    false,
    { ...MONTHLY, premium: false, plan: 'none' },
    99 * DAY_MS,
  ],
  ['a purchase checked an hour ago', false, MONTHLY, HOUR_MS],
  ['a purchase checked a day ago', true, MONTHLY, DAY_MS],
  [
    'an expired purchase checked an hour ago',
    true,
    { ...MONTHLY, expiresAt: new Date(1) },
    HOUR_MS,
  ],
])('isCheckDue for %s is %s', (_name, expected, entitlement, nowMs) => {
  expect(isCheckDue(entitlement, nowMs)).toBe(expected);
});
