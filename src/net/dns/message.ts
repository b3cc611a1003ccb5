import {
  AUTHENTIC_DATA,
  AUTHORITATIVE_ANSWER,
  CHECKING_DISABLED,
  RECURSION_AVAILABLE,
  RECURSION_DESIRED,
  TRUNCATED_RESPONSE,
} from '@dnsquery/dns-packet';
import * as responseCodes from '@dnsquery/dns-packet/rcodes.js';
import { MessageReader } from './reader';
import { readRecordData, type RecordData } from './record-data';
import { getTypeName, RECORD_TYPE_CODES } from './record-types';

export const INTERNET_CLASS = 1;
/** mDNS uses the top bit of the class: unicast-response in a question, cache-flush in a record. */
export const MDNS_CLASS_BIT = 0x8000;
/** The most that TCP's two-byte length prefix allows. */
const MAX_MESSAGE_BYTES = 65_535;
/** These bound the decoding time, since two bytes can expand to a name of 127 labels. */
const MAX_QUESTION_COUNT = 256;
export const MAX_RECORD_COUNT = 512;

const FLAG_MASKS = [
  ['qr', 0x8000],
  ['aa', AUTHORITATIVE_ANSWER],
  ['tc', TRUNCATED_RESPONSE],
  ['rd', RECURSION_DESIRED],
  ['ra', RECURSION_AVAILABLE],
  ['z', 0x0040],
  ['ad', AUTHENTIC_DATA],
  ['cd', CHECKING_DISABLED],
] as const;

export type HeaderFlag = (typeof FLAG_MASKS)[number][0];

export interface DnsQuestion {
  name: string;
  typeCode: number;
  classCode: number;
  isUnicastResponse: boolean;
}

interface RecordHeader {
  name: string;
  typeCode: number;
  classCode: number;
  isCacheFlush: boolean;
  /** In seconds. */
  ttl: number;
}

export type DnsRecord = RecordHeader & RecordData;

export interface DnsMessage {
  id: number;
  opcode: number;
  /** The flags that are set. `qr` marks a response and `tc` a truncated one. */
  flags: HeaderFlag[];
  /** Such as "NOERROR" or "NXDOMAIN". */
  rcode: string;
  questions: DnsQuestion[];
  answers: DnsRecord[];
  authorities: DnsRecord[];
  /** Without the EDNS pseudo-record. */
  additionals: DnsRecord[];
  /** Declared records that are missing, malformed or past the limit. They are left out above. */
  malformedRecordCount: number;
}

/** A record's fixed fields, with readers for its name and data, which are not yet decoded. */
interface RecordFrame {
  nameReader: MessageReader;
  typeCode: number;
  classField: number;
  ttl: number;
  dataReader: MessageReader;
}

/** Returns null when `decode` throws, which is how every decoder here reports malformed input. */
function decodeOrNull<Value>(decode: () => Value): Value | null {
  try {
    return decode();
  } catch {
    return null;
  }
}

function readQuestion(reader: MessageReader): DnsQuestion {
  const name = reader.readName();
  const typeCode = reader.readUint16();
  const classField = reader.readUint16();
  return {
    name,
    typeCode,
    classCode: classField & ~MDNS_CLASS_BIT,
    isUnicastResponse: (classField & MDNS_CLASS_BIT) !== 0,
  };
}

function readFrame(reader: MessageReader): RecordFrame {
  const nameReader = new MessageReader(reader.message, reader.offset);
  reader.skipName();
  return {
    nameReader,
    typeCode: reader.readUint16(),
    classField: reader.readUint16(),
    ttl: reader.readUint32(),
    dataReader: reader.readRange(reader.readUint16()),
  };
}

/** Stops at the first record whose end cannot be found, since the next one's start is unknown. */
function readFrames(reader: MessageReader, recordCount: number): RecordFrame[] {
  const frames: RecordFrame[] = [];
  while (frames.length < Math.min(recordCount, MAX_RECORD_COUNT)) {
    const frame = decodeOrNull(() => readFrame(reader));
    if (frame === null) break;
    frames.push(frame);
  }
  return frames;
}

function decodeRecord(frame: RecordFrame): DnsRecord {
  const { nameReader, typeCode, classField, ttl, dataReader } = frame;
  const data = readRecordData(getTypeName(typeCode), dataReader);
  if (dataReader.remainingByteCount > 0) {
    throw new RangeError(`Record with typeCode=${typeCode} has trailing bytes`);
  }
  return {
    name: nameReader.readName(),
    typeCode,
    classCode: classField & ~MDNS_CLASS_BIT,
    isCacheFlush: (classField & MDNS_CLASS_BIT) !== 0,
    ttl,
    ...data,
  };
}

function readMessage(reader: MessageReader): DnsMessage {
  const id = reader.readUint16();
  const flagField = reader.readUint16();
  const questionCount = reader.readUint16();
  const answersEnd = reader.readUint16();
  const authoritiesEnd = answersEnd + reader.readUint16();
  const recordCount = authoritiesEnd + reader.readUint16();
  if (questionCount > MAX_QUESTION_COUNT) {
    throw new RangeError(`questionCount=${questionCount} exceeds ${MAX_QUESTION_COUNT}`);
  }
  const questions = Array.from({ length: questionCount }, () => readQuestion(reader));
  const records = readFrames(reader, recordCount).map((frame) =>
    decodeOrNull(() => decodeRecord(frame)),
  );

  const isEdns = (record: DnsRecord | null): boolean => record?.typeCode === RECORD_TYPE_CODES.OPT;
  const listDecoded = (startIndex: number, endIndex?: number): DnsRecord[] =>
    records.slice(startIndex, endIndex).filter((record) => record !== null);
  // EDNS keeps the upper eight bits of the response code in the top byte of its TTL field.
  const upperRcode = (records.find(isEdns)?.ttl ?? 0) >>> 24;
  return {
    id,
    opcode: (flagField >> 11) & 0xf,
    flags: FLAG_MASKS.filter(([, mask]) => flagField & mask).map(([flag]) => flag),
    rcode: responseCodes.toString((upperRcode << 4) | (flagField & 0xf)),
    questions,
    answers: listDecoded(0, answersEnd),
    authorities: listDecoded(answersEnd, authoritiesEnd),
    additionals: listDecoded(authoritiesEnd).filter((record) => !isEdns(record)),
    malformedRecordCount: recordCount - listDecoded(0).length,
  };
}

/**
 * Decodes a DNS or mDNS message record by record, so that a malformed record costs no other.
 * Never throws. Returns null when the header or a question is malformed.
 */
export function decodeMessage(bytes: Uint8Array): DnsMessage | null {
  if (bytes.length > MAX_MESSAGE_BYTES) return null;
  return decodeOrNull(() => readMessage(new MessageReader(bytes)));
}
