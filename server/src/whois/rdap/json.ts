import * as v from 'valibot';

/** An address in a nested entity's jCard is at depth 10. Formatting costs grow with the depth. */
const MAX_JSON_DEPTH = 32;

function isWithinDepth(value: unknown, maxDepth: number): boolean {
  if (typeof value !== 'object' || value === null) return true;
  return maxDepth > 0 && Object.values(value).every((child) => isWithinDepth(child, maxDepth - 1));
}

/** Returns null when `text` is not JSON or is nested deeper than `MAX_JSON_DEPTH`. */
export function parseBoundedJson(text: string): unknown {
  const { success, output } = v.safeParse(v.pipe(v.string(), v.parseJson()), text);
  return success && isWithinDepth(output, MAX_JSON_DEPTH) ? output : null;
}
