/** In display order. */
export const QUERY_TYPES = [
  'A',
  'AAAA',
  'CNAME',
  'MX',
  'NS',
  'TXT',
  'SOA',
  'SRV',
  'CAA',
  'PTR',
  'HTTPS',
] as const;

export type QueryType = (typeof QUERY_TYPES)[number];

export const DEFAULT_QUERY_TYPES: QueryType[] = ['A', 'AAAA', 'CNAME', 'MX', 'NS', 'TXT'];

/** What each record type holds, in the user's words. */
export const TYPE_DESCRIPTIONS: Partial<Record<string, string>> = {
  A: 'IPv4 addresses',
  AAAA: 'IPv6 addresses',
  CNAME: 'Aliases',
  MX: 'Mail servers',
  NS: 'Name servers',
  TXT: 'Text',
  SOA: 'Zone authority',
  SRV: 'Services',
  CAA: 'Certificate issuers',
  PTR: 'Pointers',
  HTTPS: 'Connection hints',
} satisfies Record<QueryType, string>;
