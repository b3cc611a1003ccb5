/**
 * A name is its labels joined by dots, with no trailing dot; the root is ".". Labels are UTF-8
 * (RFC 6762). A dot or backslash inside a label is escaped with a backslash, and a byte that is
 * not printable text as \DDD, so every name converts back to the same bytes.
 */
export const ROOT_NAME = '.';

/** RFC 1035 limits, in bytes on the wire. */
export const MAX_NAME_BYTES = 255;
export const MAX_LABEL_BYTES = 63;

const UTF8_DECODER = new TextDecoder('utf-8', { ignoreBOM: true });
const UTF8_ENCODER = new TextEncoder();
const ESCAPED_LABEL = /(?:\\[^]|[^.\\])+/g;
const PLAIN_LABEL = /^[\w -]+$/;
const LABEL_TOKEN = /\\(\d{3})|\\([^])|([^\\]+)/g;

function escapeByte(byte: number): string {
  return `\\${String(byte).padStart(3, '0')}`;
}

/** Formats bytes as zone file text: `specialCharacters` get a backslash, non-ASCII becomes \DDD. */
export function escapeBytes(bytes: ArrayLike<number>, specialCharacters: string): string {
  return Array.from(bytes, (byte) => {
    if (byte < 0x20 || byte > 0x7e) return escapeByte(byte);
    const character = String.fromCharCode(byte);
    return specialCharacters.includes(character) ? `\\${character}` : character;
  }).join('');
}

export function decodeUtf8(bytes: Uint8Array): string {
  return UTF8_DECODER.decode(bytes);
}

function escapeLabel(label: string): string {
  return label
    .replace(/[.\\]/g, '\\$&')
    .replace(/[^ -~\u0080-\uffff]/g, (control) => escapeByte(control.charCodeAt(0)));
}

export function decodeLabel(bytes: Uint8Array): string {
  const label = decodeUtf8(bytes);
  const isValidUtf8 = !label.includes('\ufffd');
  return isValidUtf8 ? escapeLabel(label) : escapeBytes(bytes, '.\\');
}

function encodeLabel(escapedLabel: string): number[] {
  // A scan encodes thousands of names, nearly all of them plain, and TextEncoder is slow per call.
  if (PLAIN_LABEL.test(escapedLabel))
    return escapedLabel.split('').map((character) => character.charCodeAt(0));

  return [...escapedLabel.matchAll(LABEL_TOKEN)].flatMap(([, byte, escapedCharacter, text]) =>
    byte === undefined ? [...UTF8_ENCODER.encode(escapedCharacter ?? text)] : [Number(byte)],
  );
}

function encodeLabels(name: string): number[][] {
  return (name.match(ESCAPED_LABEL) ?? []).map(encodeLabel);
}

/** Returns the unescaped labels: "v1\.2._ipp._tcp.local" starts with the label "v1.2". */
export function splitName(name: string): string[] {
  return encodeLabels(name).map((bytes) => decodeUtf8(Uint8Array.from(bytes)));
}

/** Returns the uncompressed wire form. Throws a RangeError for a name beyond RFC 1035's limits. */
export function encodeName(name: string): number[] {
  const labels = encodeLabels(name);
  const bytes = [...labels.flatMap((label) => [label.length, ...label]), 0];
  if (bytes.length > MAX_NAME_BYTES || labels.some((label) => label.length > MAX_LABEL_BYTES)) {
    throw new RangeError(`name=${name} exceeds the label or name length limit`);
  }
  return bytes;
}

/** Lower-cases ASCII letters only, which is how DNS compares names (RFC 4343). */
export function normalizeName(name: string): string {
  return name.replace(/[A-Z]+/g, (letters) => letters.toLowerCase());
}

export function isSameName(first: string, second: string): boolean {
  return normalizeName(first) === normalizeName(second);
}

/** Formats a name as zone files and dig do: ASCII only, with a trailing dot. */
export function formatAbsoluteName(name: string): string {
  const labels = encodeLabels(name).map((label) => escapeBytes(label, '."();\\@$'));
  return `${labels.join('.').replaceAll(' ', escapeByte(0x20))}.`;
}

/** Formats a name for display: ASCII only, so that it hides nothing, and with no trailing dot. */
export function formatName(name: string): string {
  return formatAbsoluteName(name).slice(0, -1) || ROOT_NAME;
}
