import { decode, encode, type Answer, type Packet } from '@dnsquery/dns-packet';
import * as recordTypes from '@dnsquery/dns-packet/types.js';
import type { CannedNetwork } from '../canned/network';

/** Values for the low four bits of a packet's `flags`. */
export const RCODES = { FORMERR: 1, SERVFAIL: 2, NXDOMAIN: 3, REFUSED: 5 };

export function encodeResponse(packet: Packet): Uint8Array {
  return encode({ type: 'response', ...packet });
}

/** Encodes a response that repeats the ID and the question of `query`, unless `packet` sets them. */
export function encodeReply(query: Uint8Array, packet: Packet = {}): Uint8Array {
  const { id, questions } = decode(query);
  return encodeResponse({ id, questions, ...packet });
}

/** A system resolver. `getPacket` returns the response's contents, or null for a timeout. */
export function createResolver(
  getPacket: (name: string, type: string) => Packet | null,
): NonNullable<CannedNetwork['answerSystemDns']> {
  return ({ name, recordType }) => {
    const type = recordTypes.toString(recordType);
    const packet = getPacket(name, type);
    return packet && encodeResponse({ questions: [{ name, type }], ...packet });
  };
}

/** Answers from a list of records. A name that has none does not exist. */
export function findInZone(records: Answer[], name: string, type: string): Packet {
  const ownedRecords = records.filter((record) => record.name.toLowerCase() === name.toLowerCase());
  if (ownedRecords.length === 0) return { flags: RCODES.NXDOMAIN };
  return { answers: ownedRecords.filter((record) => record.type === type) };
}

export function createZoneResolver(
  records: Answer[],
): NonNullable<CannedNetwork['answerSystemDns']> {
  return createResolver((name, type) => findInZone(records, name, type));
}
