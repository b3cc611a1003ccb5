import type { FormValues } from '../../runs/tool';

/** Above any real host, URL or port list. */
const MAX_LINK_VALUE_LENGTH = 2048;

/** Picks the values of known fields out of a link's query. Null if it has none. */
export function pickLinkValues(
  query: Record<string, string | string[] | undefined>,
  fieldNames: string[],
): FormValues | null {
  const entries = fieldNames.flatMap((name) => {
    const value = query[name];
    return typeof value === 'string' && value.length <= MAX_LINK_VALUE_LENGTH
      ? [[name, value] as const]
      : [];
  });
  return entries.length === 0 ? null : Object.fromEntries(entries);
}
