import * as v from 'valibot';
import { expect, test } from 'vitest';
import { createCounterTool } from '../../test/support/counter-tool';
import { createHistoryRow } from '../../test/support/history';
import { decodeHistoryEntry, decodeHistoryItem, encodeResult } from './history-entry';

const tool = createCounterTool();

test('only the fields in the schema are stored', () => {
  expect(encodeResult(tool, { total: 2, secret: 'x' })).toEqual({ total: 2, version: 1 });
});

test.each([
  ['truncated JSON', '{"total":'],
  ['the wrong shape', '{"total":"many","version":1}'],
  ['a newer version', '{"total":1,"version":2}'],
])('a result with %s is reported as unreadable', (_name, resultJson) => {
  expect(decodeHistoryEntry(tool, createHistoryRow({ resultJson }))).toMatchObject({
    result: null,
    failure: { message: 'This saved result cannot be opened' },
  });
});

test('an older stored form is migrated on read', () => {
  const storage = {
    version: 2,
    schema: v.object({ sum: v.number() }),
    migrate: ({ total }) => ({ sum: total }),
  };
  expect(decodeHistoryEntry({ ...tool, storage }, createHistoryRow()).result).toEqual({ sum: 1 });
});

test('a row with damaged columns still lists', () => {
  const row = createHistoryRow({ params: '{', status: 'unknown', resultTone: 'pink' });
  expect(decodeHistoryItem(row)).toMatchObject({
    params: {},
    status: 'failed',
    summary: { tone: 'neutral' },
  });
});
