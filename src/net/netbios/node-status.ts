import type { Datagram } from '../../ports/probe-primitives';
import { encodeQuery } from '../dns/query';
import { MessageReader } from '../dns/reader';

export const NETBIOS_NAME_PORT = 137;

// Wire format from RFC 1002, sections 4.2.17 and 4.2.18. It shares DNS's header and questions.
const NODE_STATUS_TYPE = 0x21;
/** The wildcard name "*", in first-level encoding. */
const WILDCARD_NAME = 'CK'.padEnd(32, 'A');
const RESPONSE_FLAG = 0x8000;
const GROUP_NAME_FLAG = 0x8000;
const NAME_BYTES = 15;
const MAC_BYTES = 6;
/** The workstation and file server services, which are registered under the computer's name. */
const COMPUTER_NAME_SUFFIXES = [0x00, 0x20];

const NODE_STATUS_QUERY = encodeQuery([{ name: WILDCARD_NAME, typeCode: NODE_STATUS_TYPE }], {
  id: 1,
});

export interface NodeStatus {
  name: string | null;
  /** Twelve hexadecimal digits as sent. Samba sends zeros. */
  mac: string | null;
}

interface NameEntry {
  name: string;
  suffix: number;
  isGroup: boolean;
}

export function createNodeStatusQuery(ip: string): Datagram {
  return { ip, port: NETBIOS_NAME_PORT, bytes: NODE_STATUS_QUERY };
}

function readNameEntry(reader: MessageReader): NameEntry {
  // Bytes above ASCII are in an OEM code page that the reply does not name.
  const name = String.fromCharCode(...reader.readBytes(NAME_BYTES))
    .replaceAll('\0', ' ')
    .replace(/[^ -~]/g, '?')
    .trim();
  return {
    name,
    suffix: reader.readUint8(),
    isGroup: (reader.readUint16() & GROUP_NAME_FLAG) !== 0,
  };
}

function readNodeStatus(reader: MessageReader): NodeStatus | null {
  reader.readUint16(); // ID
  const isResponse = (reader.readUint16() & RESPONSE_FLAG) !== 0;
  reader.readBytes(8); // Section counts
  reader.skipName();
  if (!isResponse || reader.readUint16() !== NODE_STATUS_TYPE) return null;
  reader.readBytes(8); // Class, TTL and data length

  const entries = Array.from({ length: reader.readUint8() }, () => readNameEntry(reader)).filter(
    ({ name, suffix }) => name !== '' && COMPUTER_NAME_SUFFIXES.includes(suffix),
  );
  const macBytes = reader.remainingByteCount >= MAC_BYTES ? reader.readBytes(MAC_BYTES) : null;
  return {
    name: entries.find((entry) => !entry.isGroup)?.name ?? null,
    mac: macBytes && Array.from(macBytes, (byte) => byte.toString(16).padStart(2, '0')).join(''),
  };
}

/** Returns null for anything but a well-formed node status response. */
export function parseNodeStatus(bytes: Uint8Array): NodeStatus | null {
  try {
    return readNodeStatus(new MessageReader(bytes));
  } catch {
    return null;
  }
}
