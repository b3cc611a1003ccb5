import { domainToASCII } from 'node:url';
import { MAX_FIELD_LENGTH, MAX_LIST_LENGTH, type WhoisRecord } from '../../../src/wire/whois';

/** Controls other than tab and line feed, lone surrogates, and bidirectional overrides. */
const UNSAFE_CHARACTERS = /(?![\t\n])[\p{Cc}\p{Cs}\u2028-\u202e\u2066-\u2069]/gu;

const HOST_NAME = /^([a-z\d_][a-z\d_-]{0,62}\.)+[a-z][a-z\d-]{1,62}$/;

/** What registries and privacy services write in place of an owner. */
const REDACTION_NOTICES = [
  /redacted|withheld|undisclosed|not (disclosed|shown|published)|non-public/i,
  /gdpr|data protected|statutory masking|^hidden\W*($|upon|by|for)/i,
  /private (person|registra|by design)|by proxy/i,
  /privacy ?(service|protect)|(whois|domain|contact|perfect) ?(privacy|guard|protect)/i,
];

export function removeUnsafeCharacters(text: string): string {
  return text.replace(UNSAFE_CHARACTERS, '');
}

/** Returns one bounded line, or null when `text` is blank or a placeholder such as "n/a". */
export function cleanField(text: string | null | undefined): string | null {
  const line = (text ?? '').replace(/\s+/g, ' ').trim().slice(0, MAX_FIELD_LENGTH);
  const field = removeUnsafeCharacters(line);
  return /^([-. ]*|n\/a|none|null)$/i.test(field) ? null : field;
}

/** Removes blanks and duplicates, and bounds the list. */
export function cleanList(items: (string | null)[]): string[] {
  return [...new Set(items.flatMap((item) => cleanField(item) ?? []))].slice(0, MAX_LIST_LENGTH);
}

/** Returns the lower-case ASCII form of a name of two or more labels, or null. */
export function parseHostName(text: string): string | null {
  if (text.length > MAX_FIELD_LENGTH || !/^[\p{L}\p{M}\p{N}_.-]+$/u.test(text)) return null;
  const name = domainToASCII(text.replace(/\.$/, ''));
  return name.length <= MAX_FIELD_LENGTH && HOST_NAME.test(name) ? name : null;
}

export function isRedactionNotice(text: string): boolean {
  return REDACTION_NOTICES.some((pattern) => pattern.test(text));
}

/** Selects the first of `candidates` that names someone. */
export function selectOwner(
  candidates: (string | null)[],
): Pick<WhoisRecord, 'owner' | 'isOwnerRedacted'> {
  const names = cleanList(candidates);
  const owner = names.find((name) => !isRedactionNotice(name)) ?? null;
  return { owner, isOwnerRedacted: owner === null && names.length > 0 };
}
