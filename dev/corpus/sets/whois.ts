import { parseDomainText } from '../../../server/src/whois/text/parse-whois-text';
import type { CorpusSet } from '../corpus-set';
import { convertRecord, findRegistrationMismatches, type Registration } from '../registration';

function parseSample(bytes: Uint8Array): Registration {
  const { outcome, domainName, record } = parseDomainText(new TextDecoder().decode(bytes));
  switch (outcome) {
    case 'registered':
      return convertRecord(domainName, record);
    case 'not-registered':
      return { domain: domainName, found: false };
    case 'rate-limited':
      return { rateLimited: true };
    case 'unavailable':
      return { unavailable: true };
    case 'unrecognized':
      return {};
  }
}

function findMismatches(actual: Registration, expected: Registration, bytes: Uint8Array): string[] {
  // One source takes a "not found" sample's domain from its file name; the reply may not hold it.
  const replyText = new TextDecoder().decode(bytes).toLowerCase();
  const isDomainAbsent = expected.found === false && !replyText.includes(expected.domain ?? '');
  return findRegistrationMismatches(
    actual,
    isDomainAbsent ? { ...expected, domain: null } : expected,
  );
}

export const corpusSet: CorpusSet<Registration> = {
  requiredScore: 0.97,
  parseSample,
  findMismatches,
};
