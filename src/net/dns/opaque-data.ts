import { dnskey, ds, nsec, rrsig, type Codec } from '@dnsquery/dns-packet';
import { Buffer } from 'buffer';
import { escapeBytes, formatAbsoluteName } from './name';
import type { MessageReader } from './reader';
import { normalizeTypeName } from './record-types';

/** dns-packet's record codecs start at the RDLENGTH field that precedes the data. */
const DATA_LENGTH_BYTES = 2;

export function formatQuotedString(bytes: Uint8Array): string {
  return `"${escapeBytes(bytes, '"\\')}"`;
}

function formatHex(bytes: Uint8Array): string {
  return Buffer.from(bytes).toString('hex').toUpperCase();
}

/** Formats Unix seconds as YYYYMMDDHHmmSS in UTC (RFC 4034). */
function formatSignatureTime(seconds: number): string {
  return new Date(seconds * 1000).toISOString().replace(/\D/g, '').slice(0, 14);
}

/** dns-packet checks no bounds, so it gets a message that ends where the record does. */
function decodeWithCodec<Data>(codec: Codec<Data>, reader: MessageReader, minBytes: number): Data {
  const lengthOffset = reader.offset - DATA_LENGTH_BYTES;
  reader.readBytes(Math.max(minBytes, reader.remainingByteCount));
  return codec.decode(reader.message.subarray(0, reader.endOffset), lengthOffset);
}

function readFields(typeName: string, reader: MessageReader): (string | number)[] {
  switch (typeName) {
    case 'DNSKEY': {
      const { flags, algorithm, key } = decodeWithCodec(dnskey, reader, 4);
      return [flags, dnskey.PROTOCOL_DNSSEC, algorithm, Buffer.from(key).toString('base64')];
    }
    case 'DS': {
      const { keyTag, algorithm, digestType, digest } = decodeWithCodec(ds, reader, 4);
      return [keyTag, algorithm, digestType, formatHex(digest)];
    }
    case 'NSEC': {
      const { nextDomain, rrtypes } = decodeWithCodec(nsec, reader, 1);
      return [formatAbsoluteName(String(nextDomain)), ...rrtypes.map(normalizeTypeName)];
    }
    case 'RRSIG': {
      const data = decodeWithCodec(rrsig, reader, 19);
      return [
        normalizeTypeName(data.typeCovered),
        data.algorithm,
        data.labels,
        data.originalTTL,
        formatSignatureTime(data.expiration),
        formatSignatureTime(data.inception),
        data.keyTag,
        formatAbsoluteName(data.signersName),
        Buffer.from(data.signature).toString('base64'),
      ];
    }
    case 'NAPTR':
      return [
        reader.readUint16(),
        reader.readUint16(),
        formatQuotedString(reader.readCharacterString()),
        formatQuotedString(reader.readCharacterString()),
        formatQuotedString(reader.readCharacterString()),
        formatAbsoluteName(reader.readName()),
      ];
    case 'SSHFP':
      return [reader.readUint8(), reader.readUint8(), formatHex(reader.readRemainingBytes())];
    default:
      // RFC 3597's generic form.
      return ['\\#', reader.remainingByteCount, formatHex(reader.readRemainingBytes())];
  }
}

/** Reads the data of a type that the app only displays, as zone file text. */
export function readOpaqueData(typeName: string, reader: MessageReader): string {
  return readFields(typeName, reader).join(' ').trimEnd();
}
