import { describe, expect, it } from 'vitest';
import { parsePortList } from './port-list';

describe('parsePortList', () => {
  it.each([
    {
      text: '22, 80,443 8000–8010',
      expected: [
        [22, 22],
        [80, 80],
        [443, 443],
        [8000, 8010],
      ],
    },
    { text: '1 - 1024', expected: [[1, 1024]] },
    { text: '90-100; 80-95, 101, 80,', expected: [[80, 101]] },
    { text: '22/tcp', expected: [[22, 22]] },
    { text: '65535', expected: [[65535, 65535]] },
  ])('accepts "$text"', ({ text, expected }) => {
    expect(parsePortList(text)).toEqual({ ok: true, value: expected });
  });

  it.each([
    ['100-50', 'A range goes from low to high. Try 50-100.'],
    ['0', 'Ports start at 1.'],
    ['65536', 'The highest port is 65535.'],
    ['22, ssh', '“ssh” is not a port or a range.'],
    ['80-', '“80-” is not a port or a range.'],
    ['53/udp', 'Only TCP ports'],
    ['8,080', 'Commas go between ports'],
    ['1-10,000', 'Commas go between ports'],
    ['1e3', '“1e3” is not a port or a range.'],
    [' , ', 'Enter ports or ranges'],
  ])('rejects "%s" with its own message', (text, message) => {
    expect(parsePortList(text).message).toContain(message);
  });
});
