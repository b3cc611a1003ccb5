import { sanitizeLine } from '../../text/strings';
import { convertBytesToIp, convertIpToBytes, getIpRange } from '../address';
import { decodeUtf8, escapeBytes, formatAbsoluteName } from './name';
import { formatQuotedString, readOpaqueData } from './opaque-data';
import type { MessageReader } from './reader';
import { readServiceParameter } from './service-parameters';

interface SoaData {
  type: 'SOA';
  primaryServer: string;
  mailbox: string;
  serial: number;
  refreshSeconds: number;
  retrySeconds: number;
  expireSeconds: number;
  minimumSeconds: number;
}

export type RecordData =
  | { type: 'A'; ip: string }
  | { type: 'AAAA'; ip: string }
  | { type: 'CNAME'; target: string }
  | { type: 'DNAME'; target: string }
  | { type: 'NS'; target: string }
  | { type: 'PTR'; target: string }
  | { type: 'MX'; priority: number; target: string }
  | { type: 'SRV'; priority: number; weight: number; port: number; target: string }
  | { type: 'HTTPS'; priority: number; target: string; parameters: string[] }
  | { type: 'SVCB'; priority: number; target: string; parameters: string[] }
  | { type: 'TXT'; strings: Uint8Array[] }
  | { type: 'HINFO'; strings: Uint8Array[] }
  | { type: 'CAA'; flags: number; tag: string; value: Uint8Array }
  | SoaData
  | { type: 'OTHER'; text: string };

/** Reads the RDATA that `reader` is limited to. Throws when it is malformed. */
export function readRecordData(type: string, reader: MessageReader): RecordData {
  switch (type) {
    case 'A':
      return { type, ip: convertBytesToIp(reader.readBytes(4)) };
    case 'AAAA':
      return { type, ip: convertBytesToIp(reader.readBytes(16)) };
    case 'CNAME':
    case 'DNAME':
    case 'NS':
    case 'PTR':
      return { type, target: reader.readName() };
    case 'MX':
      return { type, priority: reader.readUint16(), target: reader.readName() };
    case 'SRV':
      return {
        type,
        priority: reader.readUint16(),
        weight: reader.readUint16(),
        port: reader.readUint16(),
        target: reader.readName(),
      };
    case 'HTTPS':
    case 'SVCB':
      return {
        type,
        priority: reader.readUint16(),
        target: reader.readName(),
        parameters: reader.readList(() => readServiceParameter(reader)),
      };
    case 'TXT':
    case 'HINFO':
      return { type, strings: reader.readList(() => reader.readCharacterString()) };
    case 'CAA':
      return {
        type,
        flags: reader.readUint8(),
        tag: escapeBytes(reader.readCharacterString(), '"\\'),
        value: reader.readRemainingBytes(),
      };
    case 'SOA':
      return {
        type,
        primaryServer: reader.readName(),
        mailbox: reader.readName(),
        serial: reader.readUint32(),
        refreshSeconds: reader.readUint32(),
        retrySeconds: reader.readUint32(),
        expireSeconds: reader.readUint32(),
        minimumSeconds: reader.readUint32(),
      };
    default:
      return { type: 'OTHER', text: readOpaqueData(type, reader) };
  }
}

/** An IPv4-mapped address ends in dotted decimal (RFC 5952, section 5). */
function formatIpv6(ip: string): string {
  return getIpRange(ip) === 'ipv4Mapped'
    ? `::ffff:${convertIpToBytes(ip).slice(-4).join('.')}`
    : ip;
}

/** Formats a record's data as zone files and dig do. The text is printable ASCII. */
export function formatRecordData(data: RecordData, formatName = formatAbsoluteName): string {
  switch (data.type) {
    case 'A':
      return data.ip;
    case 'AAAA':
      return formatIpv6(data.ip);
    case 'CNAME':
    case 'DNAME':
    case 'NS':
    case 'PTR':
      return formatName(data.target);
    case 'MX':
      return `${data.priority} ${formatName(data.target)}`;
    case 'SRV':
      return `${data.priority} ${data.weight} ${data.port} ${formatName(data.target)}`;
    case 'HTTPS':
    case 'SVCB':
      return [data.priority, formatName(data.target), ...data.parameters].join(' ');
    case 'TXT':
    case 'HINFO':
      return data.strings.map(formatQuotedString).join(' ');
    case 'CAA':
      return `${data.flags} ${data.tag} ${formatQuotedString(data.value)}`;
    case 'SOA':
      return [
        formatName(data.primaryServer),
        formatName(data.mailbox),
        data.serial,
        data.refreshSeconds,
        data.retrySeconds,
        data.expireSeconds,
        data.minimumSeconds,
      ].join(' ');
    case 'OTHER':
      return data.text;
  }
}

/**
 * Joins a TXT record's strings with nothing between. Text that is not valid UTF-8, or that holds
 * control characters, is shown with \DDD escapes so that no byte is hidden.
 */
export function joinTxtStrings(strings: readonly Uint8Array[]): string {
  const bytes = Uint8Array.from(strings.flatMap((string) => [...string]));
  const text = decodeUtf8(bytes);
  const isPrintable =
    !text.includes('\ufffd') && sanitizeLine(`"${text}"`, Infinity) === `"${text}"`;
  return isPrintable ? text : escapeBytes(bytes, '\\');
}
