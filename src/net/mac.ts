import { acceptValue, normalizeTypedText, rejectValue, removeQuotes, type Parsed } from './parsed';

/** Colons, dots, dashes or spaces between octets. macOS prints them without leading zeros. */
const SEPARATED_MAC = /^[\da-f]{1,2}([:.\s-][\da-f]{1,2}){5}$/i;
/** No separators, the groups of four that Cisco and Huawei print, or HP's groups of six. */
const PACKED_MAC = /^([\da-f]{4}([.-]?[\da-f]{4}){2}|[\da-f]{6}-[\da-f]{6})$/i;

/** Parses any common notation into "00:00:5E:00:53:01". */
export function parseMac(text: string | undefined): Parsed<string> {
  const mac = normalizeTypedText(removeQuotes(text)).toUpperCase();
  if (!SEPARATED_MAC.test(mac) && !PACKED_MAC.test(mac)) {
    return rejectValue('A MAC address has six pairs of 0–9 and A–F, like AA:BB:CC:DD:EE:FF.');
  }
  const octets = mac.match(/[\dA-F]{1,2}/g) ?? [];
  return acceptValue(octets.map((octet) => octet.padStart(2, '0')).join(':'));
}
