/** IANA's name for each TCP port. It says what a port is assigned to, not what runs on it. */
export type ServiceNames = ReadonlyMap<number, string>;

export async function loadServiceNames(): Promise<ServiceNames> {
  const { SERVICE_NAME_TABLE } = await import('./service-names.generated');
  const serviceNames = new Map<number, string>();
  for (const row of SERVICE_NAME_TABLE.split('\n')) {
    const separatorIndex = row.indexOf(' ');
    serviceNames.set(Number(row.slice(0, separatorIndex)), row.slice(separatorIndex + 1));
  }
  return serviceNames;
}
