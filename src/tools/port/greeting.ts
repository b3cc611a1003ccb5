import { sanitizeLine } from '../../text/strings';

/** Holds the first line of any usual SSH, SMTP, FTP or IMAP greeting. */
const MAX_GREETING_LENGTH = 160;

/**
 * Returns one line of readable text from the bytes that a service sent unprompted, or null.
 * From a binary greeting, such as MySQL's, it takes the runs of four or more printable characters.
 */
export function decodeGreeting(bytes: Uint8Array | null): string | null {
  if (bytes === null) return null;
  const text = new TextDecoder().decode(bytes);
  const isBinary = /[^\t\n\r -\ufffc]/.test(text);
  const readableText = isBinary ? (text.match(/[ -~]{4,}/g) ?? []).join(' ') : text;
  return sanitizeLine(readableText, MAX_GREETING_LENGTH) || null;
}
