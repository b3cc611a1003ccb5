import { toRcode } from '@dnsquery/dns-packet/rcodes.js';
import {
  decodeMessage,
  type DnsMessage,
  type DnsRecord,
  type HeaderFlag,
} from '../../../src/net/dns/message';
import { formatAbsoluteName, formatName } from '../../../src/net/dns/name';
import { formatRecordData } from '../../../src/net/dns/record-data';
import { getTypeName } from '../../../src/net/dns/record-types';
import { findFieldMismatches, type CorpusSet } from '../corpus-set';

function convertSections(
  message: DnsMessage,
  convertRecord: (record: DnsRecord) => object,
): object {
  return {
    answer: message.answers.map(convertRecord),
    authority: message.authorities.map(convertRecord),
    additional: message.additionals.map(convertRecord),
  };
}

function convertToDnslib(message: DnsMessage): object {
  return {
    format: 'dnslib',
    id: message.id,
    rcode: message.rcode,
    flags: message.flags,
    question: message.questions.map(({ name, typeCode }) => ({
      name: formatAbsoluteName(name),
      type: getTypeName(typeCode),
    })),
    ...convertSections(message, (record) => ({
      name: formatAbsoluteName(record.name),
      ttl: record.ttl,
      type: getTypeName(record.typeCode),
      data: formatRecordData(record),
    })),
  };
}

function convertToDnsJsRecord(record: DnsRecord): object {
  const header = {
    name: record.name,
    type: record.typeCode,
    class: record.classCode,
    ttl: record.ttl,
  };
  if (record.type !== 'SOA') return { ...header, data: formatRecordData(record, formatName) };
  return {
    ...header,
    primary: record.primaryServer,
    admin: record.mailbox,
    serial: record.serial,
    refresh: record.refreshSeconds,
    retry: record.retrySeconds,
    expiration: record.expireSeconds,
    minimum: record.minimumSeconds,
  };
}

function convertToDnsJs(message: DnsMessage): object {
  const getBit = (flag: HeaderFlag): number => Number(message.flags.includes(flag));
  return {
    format: 'dns-js',
    header: {
      id: message.id,
      qr: getBit('qr'),
      opcode: message.opcode,
      aa: getBit('aa'),
      tc: getBit('tc'),
      rd: getBit('rd'),
      ra: getBit('ra'),
      res1: getBit('z'),
      res2: getBit('ad'),
      res3: getBit('cd'),
      rcode: toRcode(message.rcode),
    },
    question: message.questions.map(({ name, typeCode, classCode }) => ({
      name,
      type: typeCode,
      class: classCode,
    })),
    ...convertSections(message, convertToDnsJsRecord),
  };
}

export const corpusSet: CorpusSet<object> = {
  requiredScore: 1,
  // A sample with no expected value still has to decode down to its last record.
  parseSample(bytes: Uint8Array, _fileName: string, format?: string) {
    const message = decodeMessage(bytes);
    if (message === null) throw new Error('Malformed header or question');
    if (message.malformedRecordCount > 0) {
      throw new Error(`malformedRecordCount=${message.malformedRecordCount}`);
    }
    return format === 'dns-js' ? convertToDnsJs(message) : convertToDnslib(message);
  },
  findMismatches: findFieldMismatches,
};
