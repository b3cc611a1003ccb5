import ipaddr from 'ipaddr.js';
import { decodeMessage, MDNS_CLASS_BIT, type DnsRecord } from '../../../src/net/dns/message';
import { decodeUtf8 } from '../../../src/net/dns/name';
import { parseMdnsResponse, ResponderRecords } from '../../../src/net/mdns/responder-records';
import { parseSsdpMessage } from '../../../src/net/ssdp/message';
import { parseDescription } from '../../../src/net/ssdp/parse-description';
import { findFieldMismatches, type CorpusSet } from '../corpus-set';
import { corpusSet as dnsCorpusSet } from './dns';

/** The samples have no transport headers, and so no source address. */
const PLACEHOLDER_RESPONDER_IP = '192.0.2.1';

function convertRecordData(record: DnsRecord): object {
  switch (record.type) {
    case 'A':
    case 'AAAA':
      return { address: ipaddr.parse(record.ip).toNormalizedString() };
    case 'PTR':
      return { data: record.target };
    case 'TXT':
      return { data: record.strings.map(decodeUtf8) };
    case 'SRV':
      return {
        priority: record.priority,
        weight: record.weight,
        port: record.port,
        target: record.target,
      };
    default:
      return {};
  }
}

function convertToDnsJsRecord(record: DnsRecord): object {
  const { name, typeCode, classCode, isCacheFlush, ttl } = record;
  return {
    name,
    type: typeCode,
    class: classCode | (isCacheFlush ? MDNS_CLASS_BIT : 0),
    ttl,
    ...convertRecordData(record),
  };
}

async function convertToDnsJs(bytes: Uint8Array, fileName: string): Promise<object | null> {
  const message = decodeMessage(bytes);
  if (message === null) return null;
  return {
    ...(await dnsCorpusSet.parseSample(bytes, fileName, 'dns-js')),
    answer: message.answers.map(convertToDnsJsRecord),
    authority: message.authorities.map(convertToDnsJsRecord),
    additional: message.additionals.map(convertToDnsJsRecord),
  };
}

function convertToMdnsJs(bytes: Uint8Array): object | null {
  const responder = new ResponderRecords(PLACEHOLDER_RESPONDER_IP);
  responder.addRecords(parseMdnsResponse(bytes));
  const instances = responder.listServices();
  const services = [...responder.listEnumeratedTypes(), ...instances.map(({ type }) => type)].map(
    (type) => {
      const [name, protocol] = type.split('.').map((label) => label.slice(1));
      return { name, protocol };
    },
  );
  if (services.length === 0) return null;
  const [instance] = instances;
  return {
    format: 'mdns-js',
    services,
    ...(instance && {
      host: instance.host,
      port: instance.port,
      fullname: `${instance.name}.${instance.type}.local`,
    }),
  };
}

async function parseByProtocol(
  bytes: Uint8Array,
  fileName: string,
  format: string | undefined,
): Promise<object | null> {
  if (fileName.startsWith('ssdp-')) return parseSsdpMessage(bytes);
  if (fileName.startsWith('upnp-')) {
    const description = parseDescription(new TextDecoder().decode(bytes));
    return description && { format: 'upnp', ...description };
  }
  return format === 'dns-js' ? convertToDnsJs(bytes, fileName) : convertToMdnsJs(bytes);
}

export const corpusSet: CorpusSet<object> = {
  requiredScore: 1,
  // A sample with no expected value still has to yield something.
  async parseSample(bytes, fileName, format) {
    const value = await parseByProtocol(bytes, fileName, format);
    if (value === null) throw new Error(`Nothing could be read from fileName=${fileName}`);
    return value;
  },
  findMismatches: findFieldMismatches,
};
