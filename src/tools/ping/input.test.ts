import { describe, expect, it } from 'vitest';
import { WIFI_NETWORK } from '../../../test/support/network';
import { listFormFieldNames } from '../../runs/start-run';
import { parsePingInput } from './input';
import { pingTool } from './tool';

const VALUES = { target: 'example.com', intervalSeconds: '1', count: '' };

const ENVIRONMENT = { network: WIFI_NETWORK, pingIntervalMs: 1000 };

describe('parsePingInput', () => {
  it.each([
    ['0,5', 500],
    ['.25', 250],
    [' 2 ', 2000],
  ])('reads the interval "%s" as %i ms', (intervalSeconds, intervalMs) => {
    expect(parsePingInput({ ...VALUES, intervalSeconds }, ENVIRONMENT)).toMatchObject({
      params: { intervalMs },
    });
  });

  it.each(['', '0', '0.05', '61', '1e1', '1,2,3', '-1'])(
    'rejects the interval "%s"',
    (intervalSeconds) => {
      expect(parsePingInput({ ...VALUES, intervalSeconds }, ENVIRONMENT)).toMatchObject({
        errors: { intervalSeconds: 'The interval must be from 0.1 to 60 seconds.' },
      });
    },
  );

  it('prefers intervalMs to the default interval', () => {
    expect(parsePingInput({ ...VALUES, intervalMs: '20' }, ENVIRONMENT)).toMatchObject({
      params: { intervalMs: 20 },
    });
  });

  it('reads an empty count as no limit', () => {
    expect(parsePingInput(VALUES, ENVIRONMENT)).toMatchObject({ params: { count: null } });
  });

  it('rejects an IP version that contradicts the address', () => {
    expect(
      parsePingInput({ ...VALUES, target: '192.0.2.1', family: '6' }, ENVIRONMENT),
    ).toMatchObject({
      errors: { family: 'The host is an IPv4 address. Choose Automatic or IPv4.' },
    });
  });
});

it('does not let a link set intervalMs, which the form does not show', () => {
  expect(listFormFieldNames(pingTool, ENVIRONMENT)).toEqual([
    'target',
    'family',
    'intervalSeconds',
    'count',
  ]);
});
