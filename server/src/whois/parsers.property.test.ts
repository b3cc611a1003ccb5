import * as fc from 'fast-check';
import * as v from 'valibot';
import { expect, test } from 'vitest';
import { whoisAnswerSchema, type WhoisRecord } from '../../../src/wire/whois';
import { createEntity, createRdapDomain } from '../../test/registry-samples';
import { parseRdap } from './rdap/parse-rdap';
import { createReply } from './responses';
import { parseDomainText, parseNetworkText } from './text/parse-whois-text';

const LABELS = [
  'Domain',
  'Registrar',
  'Registrant',
  'Name',
  'Expires',
  'nserver',
  'Status',
  'inetnum',
  'refer',
  '%',
  '',
];

const valueArbitrary = fc.oneof(
  fc.string({ unit: 'binary', maxLength: 400, size: 'max' }),
  fc.domain(),
  fc.date().map(String),
  fc.constant(''),
);
const lineArbitrary = fc
  .tuple(fc.constantFrom(...LABELS), fc.constantFrom(': ', '\t', '...: ', ''), valueArbitrary)
  .map((parts) => parts.join(''));
const textArbitrary = fc.array(lineArbitrary, { maxLength: 30 }).map((lines) => lines.join('\n'));

function findSchemaIssues(record: WhoisRecord, text: string) {
  const replies = [createReply('whois', 'whois.example', text)];
  return v.safeParse(whoisAnswerSchema, { outcome: 'registered', subject: '', record, replies })
    .issues;
}

test('any text yields records that fit the wire schema', async () => {
  await fc.assert(
    fc.property(textArbitrary, (text) => {
      expect(findSchemaIssues(parseDomainText(text).record, text)).toBeUndefined();
      expect(findSchemaIssues(parseNetworkText(text).record, text)).toBeUndefined();
    }),
  );
});

test('an RDAP domain with any other members yields a record that fits the wire schema', async () => {
  const entitiesArbitrary = fc.array(
    fc
      .tuple(fc.constantFrom('registrar', 'registrant'), valueArbitrary)
      .map(([role, fn]) => createEntity(role, { fn })),
  );
  const membersArbitrary = fc.dictionary(
    fc.constantFrom(
      'status',
      'events',
      'entities',
      'nameservers',
      'links',
      'redacted',
      'secureDNS',
    ),
    fc.oneof(fc.jsonValue(), fc.array(valueArbitrary), entitiesArbitrary),
  );
  await fc.assert(
    fc.property(membersArbitrary, (members) => {
      const parsed = parseRdap({ ...createRdapDomain('example.com'), ...members });
      expect.assert(parsed.outcome === 'registered');
      expect(findSchemaIssues(parsed.record, '')).toBeUndefined();
    }),
  );
});
