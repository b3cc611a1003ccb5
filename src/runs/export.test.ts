import papaparse from 'papaparse';
import { expect, test } from 'vitest';
import { createCounterTool } from '../../test/support/counter-tool';
import { createHistoryRow } from '../../test/support/history';
import { createJsonFile, formatCsv, formatEntryText } from './export';
import { decodeHistoryEntry } from './history-entry';

const tool = createCounterTool();
const createEntry = (overrides) => decodeHistoryEntry(tool, createHistoryRow(overrides));

async function exportCell(cell) {
  return papaparse.parse(await formatCsv({ columns: ['a', 'b'], rows: [[cell, 1]] }), {
    delimiter: ',',
  }).data[1][0];
}

test.each(['=1+1', '+1', '-1+2', '@SUM(A1)', ' =1', '\t=1', '＝1'])(
  'CSV keeps %j from being a formula',
  async (cell) => {
    expect(await exportCell(cell)).toMatch(/^'/);
  },
);

test('CSV guards a formula after a semicolon, which some locales split on', async () => {
  expect(await exportCell('name;=1+1')).toBe("name;'=1+1");
});

test('CSV leaves a negative number alone', async () => {
  expect(await exportCell(-3)).toBe('-3');
});

test('CSV keeps quotes, commas and line breaks', async () => {
  expect(await exportCell('a "b",\nc')).toBe('a "b",\nc');
});

test('shared text says that a run was stopped', () => {
  expect(formatEntryText(tool, createEntry({ status: 'cancelled' }))).toMatch(
    /^Counter: example\.com\n.* \(Stopped\)\nCounted 1\n\nTotal: 1$/,
  );
});

test('the JSON export holds the versioned result', () => {
  expect(JSON.parse(createJsonFile(tool, createEntry()).content)).toMatchObject({
    tool: 'counter',
    resultJson: { total: 1, version: 1 },
  });
});

test('a file name holds no path separator from its target', () => {
  expect(createJsonFile(tool, createEntry({ target: 'https://example.com/a' })).name).toMatch(
    /^counter-https-example\.com-a-[\d-]+\.json$/,
  );
});
