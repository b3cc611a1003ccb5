import type { DnsMessage } from './message';

export const DNS_OUTCOMES = [
  /** The name exists. It may have no records of the type. */
  'answered',
  'name-not-found',
  /** The server does not recurse, and only named the servers to ask. */
  'referral',
  'refused',
  'server-error',
  'no-response',
] as const;

export type DnsOutcome = (typeof DNS_OUTCOMES)[number];

export type DnsFailureKind = Exclude<DnsOutcome, 'answered'> | 'server-not-found';

/** In the user's words. */
export const DNS_FAILURES: Record<DnsFailureKind, [message: string, advice: string]> = {
  'name-not-found': [
    'No such name',
    'The server says that this name does not exist (NXDOMAIN). Check the spelling.',
  ],
  referral: [
    'This server does not look up that name',
    'It only answers for its own domains. Try another DNS server.',
  ],
  refused: [
    'The DNS server refused to answer',
    'It may only serve its own network or its own domains. Try another DNS server.',
  ],
  'server-error': [
    'The DNS server could not get an answer',
    'The domain’s name servers may be down or its DNSSEC broken. Try another DNS server.',
  ],
  'no-response': [
    'The DNS server did not answer',
    'Check your connection and the server’s address, or try another DNS server.',
  ],
  'server-not-found': [
    'The DNS server’s own name was not found',
    'Check its spelling, or enter the server’s IP address.',
  ],
};

/** RFC 2308, section 2.2: an empty answer with name servers and no SOA is not "no records". */
function isReferral({ flags, answers, authorities }: DnsMessage): boolean {
  return (
    answers.length === 0 &&
    !flags.includes('aa') &&
    authorities.some((record) => record.type === 'NS') &&
    !authorities.some((record) => record.type === 'SOA')
  );
}

export function classifyResponse(message: DnsMessage): DnsOutcome {
  switch (message.rcode) {
    case 'NOERROR':
      return isReferral(message) ? 'referral' : 'answered';
    case 'NXDOMAIN':
      return 'name-not-found';
    case 'REFUSED':
      return 'refused';
    default:
      return 'server-error';
  }
}
