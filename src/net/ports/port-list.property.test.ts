import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { MAX_PORT } from '../parsed';
import { parsePortList } from './port-list';
import { addPorts, formatRanges, listPorts } from './port-ranges';

const portArbitrary = fc.oneof(
  fc.integer({ min: 1, max: 20 }),
  fc.integer({ min: 1, max: MAX_PORT }),
);
const textArbitrary = fc.oneof(
  fc.string({ unit: 'binary' }),
  fc.string({ unit: fc.constantFrom(...'0123456789-–, ') }),
);

describe('parsePortList', () => {
  it('reads back the ports that formatRanges wrote', async () => {
    await fc.assert(
      fc.property(fc.array(portArbitrary, { minLength: 1 }), (ports) => {
        const parsed = parsePortList(formatRanges(addPorts([], ports)));
        const expected = [...new Set(ports)].sort((left, right) => left - right);
        expect(parsed.ok && listPorts(parsed.value)).toEqual(expected);
      }),
    );
  });

  it('returns either a message or valid, disjoint, ascending ranges', async () => {
    await fc.assert(
      fc.property(textArbitrary, (text) => {
        const parsed = parsePortList(text);
        if (!parsed.ok) return parsed.message !== '';
        return parsed.value.every(
          ([first, last], index) =>
            first > (parsed.value[index - 1]?.[1] ?? 0) && first <= last && last <= MAX_PORT,
        );
      }),
    );
  });
});
