import { describe, expect, test } from 'vitest';
import { encodeNodeStatus } from '../../../test/support/discovery';
import { createNodeStatusQuery, parseNodeStatus } from './node-status';

const RESPONSE = encodeNodeStatus('STUDY-PC', [0x00, 0x00, 0x5e, 0x00, 0x53, 0x01]);

describe('parseNodeStatus', () => {
  test('tells the computer name from the workgroup, and reads the MAC', () => {
    expect(parseNodeStatus(RESPONSE)).toEqual({ name: 'STUDY-PC', mac: '00005e005301' });
  });

  test('keeps the name of a response that ends before the MAC', () => {
    expect(parseNodeStatus(RESPONSE.slice(0, -3))).toEqual({ name: 'STUDY-PC', mac: null });
  });

  test('rejects a response that ends inside the name table', () => {
    expect(parseNodeStatus(RESPONSE.slice(0, -12))).toBeNull();
  });

  test('rejects a query', () => {
    expect(parseNodeStatus(createNodeStatusQuery('192.0.2.1').bytes)).toBeNull();
  });
});
