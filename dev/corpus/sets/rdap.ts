import * as v from 'valibot';
import { bootstrapSchema } from '../../../server/src/whois/rdap/bootstrap';
import { parseRdap } from '../../../server/src/whois/rdap/parse-rdap';
import type { CorpusSet } from '../corpus-set';
import { convertRecord, findRegistrationMismatches, type Registration } from '../registration';

function parseSample(bytes: Uint8Array): Registration {
  const json: unknown = JSON.parse(new TextDecoder().decode(bytes));
  const bootstrap = v.safeParse(bootstrapSchema, json);
  if (bootstrap.success) {
    const { publication, services } = bootstrap.output;
    const tlds = services.flatMap(([entries]) => entries);
    return { publication, services: services.length, tlds: tlds.length };
  }

  const parsed = parseRdap(json);
  switch (parsed.outcome) {
    case 'registered':
      return convertRecord(parsed.domainName, parsed.record);
    case 'error':
      return { errorCode: parsed.errorCode, ...(parsed.errorCode === 404 && { found: false }) };
    case 'unrecognized':
      return {};
  }
}

export const corpusSet: CorpusSet<Registration> = {
  requiredScore: 1,
  parseSample,
  // `expectedFrom` says where the expected values came from, and is not one of them.
  findMismatches: (actual, expected) =>
    findRegistrationMismatches(actual, { ...expected, expectedFrom: undefined }),
};
