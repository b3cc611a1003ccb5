import { answer, RECURSION_DESIRED } from '@dnsquery/dns-packet';
import { INTERNET_CLASS, MDNS_CLASS_BIT } from './message';
import { encodeName, ROOT_NAME } from './name';

/** The largest payload that crosses a minimum-MTU IPv6 path without fragments. */
const EDNS_PAYLOAD_BYTES = 1232;

export interface QueryQuestion {
  name: string;
  typeCode: number;
  /** mDNS only: asks responders to reply by unicast. */
  isUnicastResponse?: boolean;
}

/** The defaults suit mDNS: ID 0, no recursion and no EDNS. */
export interface QueryOptions {
  id?: number;
  isRecursionDesired?: boolean;
  hasEdns?: boolean;
}

export function encodeUint16(value: number): number[] {
  return [value >> 8, value & 0xff];
}

/** dns-packet can encode neither a dot inside a label nor the unicast-response bit. */
function encodeQuestion({ name, typeCode, isUnicastResponse }: QueryQuestion): number[] {
  const classField = INTERNET_CLASS | (isUnicastResponse ? MDNS_CLASS_BIT : 0);
  return [...encodeName(name), ...encodeUint16(typeCode), ...encodeUint16(classField)];
}

function encodeEdnsRecord(): Uint8Array {
  const record = { name: ROOT_NAME, udpPayloadSize: EDNS_PAYLOAD_BYTES, data: [] };
  return answer.encode({ type: 'OPT', ...record });
}

export function encodeQuery(
  questions: readonly QueryQuestion[],
  { id = 0, isRecursionDesired = false, hasEdns = false }: QueryOptions = {},
): Uint8Array {
  const flagField = isRecursionDesired ? RECURSION_DESIRED : 0;
  const sectionCounts = [questions.length, 0, 0, hasEdns ? 1 : 0];
  return Uint8Array.from([
    ...[id, flagField, ...sectionCounts].flatMap(encodeUint16),
    ...questions.flatMap(encodeQuestion),
    ...(hasEdns ? encodeEdnsRecord() : []),
  ]);
}
