// C0 and C1 controls, line separators, and the bidirectional overrides that reorder nearby text.
const UNSAFE_CHARACTERS = /[\u0000-\u001f\u007f-\u009f\u2028-\u202e\u2066-\u2069]+/g;

/** Reduces text from the network to one bounded line that is safe to display, share and print. */
export function sanitizeLine(text: string, maxLength = 255): string {
  const line = text.replace(UNSAFE_CHARACTERS, ' ').trim();
  if (line.length <= maxLength) return line;
  // The cut can fall inside a surrogate pair.
  return `${line.slice(0, maxLength - 1).replace(/[\ud800-\udbff]$/, '')}…`;
}

/** Joins as "a, b and c". Hermes has no `Intl.ListFormat`. */
export function formatList(items: readonly string[]): string {
  if (items.length <= 1) return items.join('');
  return `${items.slice(0, -1).join(', ')} and ${items.at(-1)}`;
}

/** Formats "Label: value" lines for shared text, leaving out missing values. */
export function formatFields(
  fields: [label: string, value: string | number | null | undefined][],
): string {
  return fields
    .filter(([, value]) => value !== null && value !== undefined && value !== '')
    .map(([label, value]) => `${label}: ${value}`)
    .join('\n');
}
