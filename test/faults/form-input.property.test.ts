import * as fc from 'fast-check';
import * as v from 'valibot';
import { expect, test } from 'vitest';
import { listFormFieldNames, parseFormValues } from '../../src/runs/start-run';
import { findTool, TOOLS } from '../../src/tools/registry';
import { parseWhoisInput } from '../../src/tools/whois/input';
import { whoisRequestSchema } from '../../src/wire/whois';
import { WIFI_NETWORK } from '../support/network';

const ENVIRONMENT = { network: WIFI_NETWORK, pingIntervalMs: 1000 };

const HOSTS = [
  'example.com',
  'mañana.example',
  '_dmarc.example.com',
  '192.0.2.10',
  '[2001:db8::1]:443',
  'fe80::1%wlan0',
  'https://user:secret@www.example.com:8443/a?b#c',
];
const SUBNETS = ['192.168.1.10/24', '192.0.2.10 255.255.255.0', '2001:db8::/48'];
const TARGETS_BY_TOOL: Record<string, string[]> = {
  lan: SUBNETS,
  subnet: SUBNETS,
  wol: ['00:00:5e:00:53:01', '0000.5e00.5301'],
};
const FIELD_SAMPLES: Record<string, string[]> = {
  count: ['10'],
  deviceIp: ['192.168.1.20', 'fe80::1%wlan0'],
  ports: ['22, 80,443 8000–8010'],
  server: ['192.0.2.53', '@ns.example.com#5353'],
  split: ['/26'],
};

const insertionArbitrary = fc.oneof(
  fc.constantFrom(
    ...'0129af.,:/\\%@#?*_-[]"\' \n\0',
    '::',
    '%25',
    'xn--',
    '\u202e',
    'ß',
    'İ',
    '。',
  ),
  fc.string({ unit: 'binary', maxLength: 1 }),
);

/** Edits a valid text in a few places, so that much of the input is accepted or nearly so. */
function editText(samples: string[]): fc.Arbitrary<string> {
  const edits = fc.array(fc.tuple(fc.nat(), fc.nat(2), insertionArbitrary), { maxLength: 3 });
  return fc.tuple(fc.constantFrom(...samples), edits).map(([sample, textEdits]) =>
    textEdits.reduce((text, [position, deletedCount, insertion]) => {
      const index = position % (text.length + 1);
      return text.slice(0, index) + insertion + text.slice(index + deletedCount);
    }, sample),
  );
}

const formArbitrary = fc.oneof(
  ...TOOLS.map((tool) => {
    const defaults = tool.getDefaultValues(ENVIRONMENT);
    const samples = { ...FIELD_SAMPLES, target: TARGETS_BY_TOOL[tool.id] ?? HOSTS };
    const samplesByField = new Map(Object.entries(samples));
    const fields = listFormFieldNames(tool, ENVIRONMENT).map(
      (name) => [name, editText(samplesByField.get(name) ?? [defaults[name] ?? ''])] as const,
    );
    return fc.record({
      toolId: fc.constant(tool.id),
      values: fc.record(Object.fromEntries(fields), { requiredKeys: ['target'] }),
    });
  }),
);

function parseForm(toolId: string, values: Partial<Record<string, string>>) {
  return parseFormValues(findTool(toolId)!, values, ENVIRONMENT);
}

test('any form gives a printable target, or a printable message for a field', async () => {
  await fc.assert(
    fc.property(formArbitrary, ({ toolId, values }) => {
      const input = parseForm(toolId, values);
      const texts = input.ok
        ? [input.target, ...Object.values(input.notes ?? {})]
        : Object.values(input.errors);
      expect(input.ok || texts.join('') !== '').toBe(true);
      expect(texts.join('')).not.toMatch(/[\p{Cc}\u202a-\u202e]/u);
    }),
  );
});

test('the values that a run stores repeat the same run', async () => {
  await fc.assert(
    fc.property(formArbitrary, ({ toolId, values }) => {
      const input = parseForm(toolId, values);
      fc.pre(input.ok);
      expect(parseForm(toolId, input.values)).toMatchObject({
        target: input.target,
        values: input.values,
      });
    }),
  );
});

test('the backend accepts any WHOIS query that the form does', async () => {
  await fc.assert(
    fc.property(editText(HOSTS), (target) => {
      const input = parseWhoisInput({ target });
      fc.pre(input.ok);
      expect(v.is(whoisRequestSchema, input.params)).toBe(true);
    }),
  );
});
