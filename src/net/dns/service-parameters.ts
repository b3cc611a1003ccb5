import { Buffer } from 'buffer';
import { convertBytesToIp } from '../address';
import { escapeBytes } from './name';
import type { MessageReader } from './reader';

/** The SvcParamKeys of RFC 9460 and RFC 9461, indexed by key number. */
const KEY_NAMES = [
  'mandatory',
  'alpn',
  'no-default-alpn',
  'port',
  'ipv4hint',
  'ech',
  'ipv6hint',
  'dohpath',
];

function getKeyName(key: number): string {
  return KEY_NAMES[key] ?? `key${key}`;
}

function readParameterValue(keyName: string, reader: MessageReader): string {
  switch (keyName) {
    case 'mandatory':
      return reader.readList(() => getKeyName(reader.readUint16())).join(',');
    case 'alpn':
      return `"${reader.readList(() => escapeBytes(reader.readCharacterString(), '",\\')).join(',')}"`;
    case 'port':
      return String(reader.readUint16());
    case 'ipv4hint':
      return reader.readList(() => convertBytesToIp(reader.readBytes(4))).join(',');
    case 'ipv6hint':
      return reader.readList(() => convertBytesToIp(reader.readBytes(16))).join(',');
    case 'ech':
      return Buffer.from(reader.readRemainingBytes()).toString('base64');
    default:
      return `"${escapeBytes(reader.readRemainingBytes(), '"\\')}"`;
  }
}

/** Reads one parameter of an HTTPS or SVCB record as zone file text, such as `port=8443`. */
export function readServiceParameter(reader: MessageReader): string {
  const keyName = getKeyName(reader.readUint16());
  const valueReader = reader.readRange(reader.readUint16());
  return valueReader.remainingByteCount === 0
    ? keyName
    : `${keyName}=${readParameterValue(keyName, valueReader)}`;
}
