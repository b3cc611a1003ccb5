import type { DiscoveredService, ProbePrimitives } from '../../ports/probe-primitives';
import type { BrowseOptions } from '../../ports/probes';
import { RECORD_TYPE_CODES } from '../dns/record-types';
import { MDNS_GROUP_IP, queryMdns } from './query-mdns';

/** Long enough for a dozing device to hear the query and its repeat. */
const DEFAULT_DURATION_MS = 2000;
/** Four for each address of the largest scan. Further services are ignored. */
const MAX_SERVICE_COUNT = 4096;

export type BrowsePrimitives = Pick<
  ProbePrimitives,
  'capabilities' | 'browseSystemServices' | 'exchangeDatagrams'
>;

/** Finds the instances of DNS-SD types such as "_ipp._tcp". TXT keys are lower case. */
export async function browseServices(
  primitives: BrowsePrimitives,
  type: string | readonly string[],
  { durationMs = DEFAULT_DURATION_MS, interfaceName, onService, signal }: BrowseOptions = {},
): Promise<DiscoveredService[]> {
  const types = typeof type === 'string' ? [type] : [...type];
  const services = new Map<string, DiscoveredService>();

  function addServices(discoveredServices: DiscoveredService[]): void {
    for (const discovered of discoveredServices) {
      const key = `${discovered.ip} ${discovered.type} ${discovered.name}`;
      if (services.has(key) || services.size >= MAX_SERVICE_COUNT) continue;
      const txt = Object.fromEntries(
        Object.entries(discovered.txt).map(([name, value]) => [name.toLowerCase(), value]),
      );
      const service = { ...discovered, txt };
      services.set(key, service);
      onService?.(service);
    }
  }

  if (primitives.capabilities.hasSystemServiceBrowser) {
    await primitives.browseSystemServices({ types, durationMs, signal }, addServices);
    return [...services.values()];
  }

  const questions = types.map((name) => ({
    name: `${name}.local`,
    typeCode: RECORD_TYPE_CODES.PTR,
  }));
  const responders = await queryMdns(primitives, {
    queries: [{ ip: MDNS_GROUP_IP, questions }],
    durationMs,
    interfaceName,
    signal,
    onRecords: (responder) => addServices(responder.listCompleteServices()),
  });
  addServices(responders.flatMap((responder) => responder.listServices()));
  return [...services.values()];
}
