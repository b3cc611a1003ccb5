import { searchOuiTable } from './oui-table';

const LOCALLY_ADMINISTERED_BIT = 0x02;

/** Whether the device chose `mac` itself, as phones do for privacy. Such a MAC has no vendor. */
export function isLocallyAdministered(mac: string): boolean {
  return (parseInt(mac.slice(0, 2), 16) & LOCALLY_ADMINISTERED_BIT) !== 0;
}

/** Loads the IEEE table at the first call that needs it. */
export async function lookUpVendor(mac: string): Promise<string | null> {
  if (isLocallyAdministered(mac)) return null;
  const { OUI_TABLE } = await import('./oui-table.generated');
  return searchOuiTable(OUI_TABLE, mac);
}
