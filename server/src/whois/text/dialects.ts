/** How one port 43 server expects its query, and how it encodes its reply. */
export interface Dialect {
  queryPrefix: string;
  querySuffix: string;
  /** A `TextDecoder` label. RFC 3912 gives a reply no way to declare its encoding. */
  encoding: string;
}

const DEFAULT_DIALECT: Dialect = { queryPrefix: '', querySuffix: '', encoding: 'utf-8' };

const DIALECTS = new Map<string, Partial<Dialect>>([
  // Without the keyword, Verisign also matches name servers and registrars.
  ['whois.verisign-grs.com', { queryPrefix: 'domain ' }],
  ['ccwhois.verisign-grs.com', { queryPrefix: 'domain ' }],
  // Without the flags, DENIC gives only the status, and rejects punycode.
  ['whois.denic.de', { queryPrefix: '-T dn,ace ' }],
  // English labels.
  ['whois.jprs.jp', { querySuffix: '/e' }],
  // Networks only, each in full.
  ['whois.arin.net', { queryPrefix: 'n + ' }],
  ['whois.registro.br', { encoding: 'iso-8859-1' }],
  ['whois.lacnic.net', { encoding: 'iso-8859-1' }],
  ['whois.fi', { encoding: 'iso-8859-1' }],
  ['whois.norid.no', { encoding: 'iso-8859-1' }],
  ['whois.kg', { encoding: 'windows-1251' }],
]);

export function getDialect(host: string): Dialect {
  return { ...DEFAULT_DIALECT, ...DIALECTS.get(host) };
}
