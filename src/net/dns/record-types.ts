import * as recordTypes from '@dnsquery/dns-packet/types.js';

/** The types that the app asks for or decodes into fields. */
export const RECORD_TYPE_CODES = {
  A: 1,
  NS: 2,
  CNAME: 5,
  SOA: 6,
  PTR: 12,
  HINFO: 13,
  MX: 15,
  TXT: 16,
  AAAA: 28,
  SRV: 33,
  DNAME: 39,
  OPT: 41,
  SVCB: 64,
  HTTPS: 65,
  ANY: 255,
  CAA: 257,
} as const;

export type RecordType = keyof typeof RECORD_TYPE_CODES;

/** Returns the mnemonic, or RFC 3597's "TYPE123" for a code that has none. */
export function getTypeName(typeCode: number): string {
  // dns-packet predates RFC 9460.
  if (typeCode === RECORD_TYPE_CODES.SVCB) return 'SVCB';
  if (typeCode === RECORD_TYPE_CODES.HTTPS) return 'HTTPS';
  return recordTypes.toString(typeCode).replace('UNKNOWN_', 'TYPE');
}

/** Converts a type name that dns-packet returned into the form of `getTypeName`. */
export function normalizeTypeName(libraryTypeName: string): string {
  return getTypeName(recordTypes.toType(libraryTypeName));
}
