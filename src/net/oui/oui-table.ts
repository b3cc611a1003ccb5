/**
 * The IEEE registries in a form that is searched without being parsed whole. A block's text is its
 * entries in prefix order, joined by "|". An entry is its distance from the previous prefix in base
 * 36 (empty for 1), then ":" and the vendor, or "#" and a base 36 index into `sharedVendors`.
 */
export interface OuiTable {
  /** The vendors that hold several prefixes, most frequent first. */
  sharedVendors: string[];
  /** Longest prefix first. */
  registries: OuiRegistry[];
}

export interface OuiRegistry {
  /** Hexadecimal digits in a prefix: 9 for MA-S, 7 for MA-M and 6 for MA-L. */
  digitCount: number;
  blocks: [firstPrefix: number, text: string][];
}

export const OUI_NUMBER_BASE = 36;

const ENTRY = /([\da-z]*)([:#])([^|]+)/g;

function searchRegistry(table: OuiTable, registry: OuiRegistry, macDigits: string): string | null {
  const prefix = parseInt(macDigits.slice(0, registry.digitCount), 16);
  const block = registry.blocks.findLast(([firstPrefix]) => firstPrefix <= prefix);
  if (block === undefined) return null;

  const [firstPrefix, text] = block;
  let entryPrefix = firstPrefix;
  for (const [, distance, marker, value = ''] of text.matchAll(ENTRY)) {
    entryPrefix += distance ? parseInt(distance, OUI_NUMBER_BASE) : 1;
    if (entryPrefix > prefix) break;
    if (entryPrefix < prefix) continue;
    return marker === ':' ? value : (table.sharedVendors[parseInt(value, OUI_NUMBER_BASE)] ?? null);
  }
  return null;
}

/** Returns the holder of the longest prefix of `mac`, which is in the form "00:00:5E:00:53:01". */
export function searchOuiTable(table: OuiTable, mac: string): string | null {
  const macDigits = mac.replaceAll(':', '');
  for (const registry of table.registries) {
    const vendor = searchRegistry(table, registry, macDigits);
    if (vendor !== null) return vendor;
  }
  return null;
}
