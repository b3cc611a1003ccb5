import type { DiscoveredService } from '../../ports/probe-primitives';
import { decodeMessage, type DnsRecord } from '../dns/message';
import { decodeUtf8, normalizeName, splitName } from '../dns/name';
import type { QueryQuestion } from '../dns/query';
import { RECORD_TYPE_CODES } from '../dns/record-types';
import { getReverseName } from '../dns/reverse';

/** Lists the service types that a responder offers (RFC 6763, section 9). */
export const TYPE_ENUMERATION_NAME = '_services._dns-sd._udp.local';

/** A bridge with 50 services needs about 200 records. Further ones are ignored. */
const MAX_RECORD_COUNT = 256;
/** Printers publish the most keys, about 40. */
const MAX_TXT_KEY_COUNT = 64;

/** Apple devices also enumerate subtypes, which count as their parent type. */
const TYPE_NAME = /(?:^|_sub\.)(_[\w-]+\._(?:tcp|udp))\.local$/i;
const INSTANCE_NAME = /^(.+)\.(_[\w-]+\._(?:tcp|udp))\.local$/i;

type RecordOfType<Type> = Extract<DnsRecord, { type: Type }>;

/** Returns the records of an mDNS response, without goodbyes (TTL 0) and malformed records. */
export function parseMdnsResponse(bytes: Uint8Array): DnsRecord[] {
  const message = decodeMessage(bytes);
  if (!message?.flags.includes('qr')) return [];
  return [...message.answers, ...message.additionals].filter((record) => record.ttl > 0);
}

/** Keys are lower-cased, and the first of duplicate keys wins (RFC 6763, section 6.4). */
function parseTxtStrings(strings: readonly Uint8Array[] = []): Record<string, string> {
  const entries = new Map<string, string>();
  for (const bytes of strings.slice(0, MAX_TXT_KEY_COUNT)) {
    const [key = '', ...valueParts] = decodeUtf8(bytes).split('=');
    const lowerCaseKey = key.toLowerCase();
    if (key !== '' && !entries.has(lowerCaseKey)) entries.set(lowerCaseKey, valueParts.join('='));
  }
  return Object.fromEntries(entries);
}

/** A name has one SRV and one TXT record, but may have several addresses or pointers. */
function getRecordValueKey(record: DnsRecord): string {
  if (record.type === 'A' || record.type === 'AAAA') return record.ip;
  return record.type === 'PTR' ? normalizeName(record.target) : '';
}

function removeDuplicates<Item>(items: Item[], getKey: (item: Item) => string): Item[] {
  return [...new Map(items.map((item) => [getKey(item), item])).values()];
}

/** What one mDNS responder has said. Responders are kept apart so that none can alter another's. */
export class ResponderRecords {
  readonly ip: string;
  private readonly records: DnsRecord[] = [];
  private readonly recordSets = new Map<string, DnsRecord[]>();

  constructor(ip: string) {
    this.ip = ip;
  }

  addRecords(records: readonly DnsRecord[]): void {
    for (const record of records) {
      if (this.records.length >= MAX_RECORD_COUNT) return;
      const recordSet = this.findRecords(record.name, record.type);
      const valueKey = getRecordValueKey(record);
      if (recordSet.some((known) => getRecordValueKey(known) === valueKey)) continue;
      this.records.push(record);
      this.recordSets.set(`${record.type} ${normalizeName(record.name)}`, [...recordSet, record]);
    }
  }

  /** The types from the responder's enumeration, such as "_ipp._tcp". */
  listEnumeratedTypes(): string[] {
    return this.findRecords(TYPE_ENUMERATION_NAME, 'PTR').flatMap(
      ({ target }) => TYPE_NAME.exec(normalizeName(target))?.[1] ?? [],
    );
  }

  /** The questions whose answers would complete the services that the responder has named. */
  listMissingQuestions(): QueryQuestion[] {
    const typeQuestions = this.listEnumeratedTypes()
      .map((type) => ({ name: `${type}.local`, typeCode: RECORD_TYPE_CODES.PTR }))
      .filter(({ name }) => this.findRecords(name, 'PTR').length === 0);
    const instanceQuestions = this.listInstanceNames().flatMap((name) =>
      this.listMissingInstanceQuestions(name),
    );
    const questions = [...typeQuestions, ...instanceQuestions];
    return removeDuplicates(questions, ({ name, typeCode }) => `${typeCode} ${name}`);
  }

  /** The services whose SRV, TXT and A records have all arrived. */
  listCompleteServices(): DiscoveredService[] {
    return this.listInstanceNames()
      .filter((name) => this.listMissingInstanceQuestions(name).length === 0)
      .flatMap((name) => this.resolveService(name) ?? []);
  }

  /** Every service with an SRV record. One without an A record gets the responder's address. */
  listServices(): DiscoveredService[] {
    return this.listInstanceNames().flatMap((name) => this.resolveService(name) ?? []);
  }

  /** The responder's own name, such as "printer.local". */
  findHostname(): string | null {
    const pointer = this.findRecords(getReverseName(this.ip), 'PTR')[0];
    const address = this.records.find((record) => record.type === 'A' && record.ip === this.ip);
    return pointer?.target ?? address?.name ?? null;
  }

  listIpv6Addresses(): string[] {
    return this.findRecords(this.findHostname() ?? '', 'AAAA').map(({ ip }) => ip);
  }

  /** Apple devices add this TXT record, which has no SRV record, to their other answers. */
  findDeviceInfoModel(): string | null {
    const record = this.records.find(
      (candidate): candidate is RecordOfType<'TXT'> =>
        candidate.type === 'TXT' && /\._device-info\._tcp\.local$/i.test(candidate.name),
    );
    return parseTxtStrings(record?.strings).model ?? null;
  }

  private findRecords<Type extends DnsRecord['type']>(
    name: string,
    type: Type,
  ): RecordOfType<Type>[] {
    return (this.recordSets.get(`${type} ${normalizeName(name)}`) ?? []) as RecordOfType<Type>[];
  }

  private listInstanceNames(): string[] {
    const names = this.records
      .flatMap((record) => {
        if (record.type === 'PTR') return record.target;
        return record.type === 'SRV' ? record.name : [];
      })
      .filter((name) => INSTANCE_NAME.test(name) && !name.includes('._sub.'));
    return removeDuplicates(names, normalizeName);
  }

  private listMissingInstanceQuestions(name: string): QueryQuestion[] {
    const host = this.findRecords(name, 'SRV')[0]?.target;
    const requiredRecords = [
      { name, type: 'SRV' } as const,
      { name, type: 'TXT' } as const,
      ...(host === undefined ? [] : [{ name: host, type: 'A' } as const]),
    ];
    return requiredRecords
      .filter((required) => this.findRecords(required.name, required.type).length === 0)
      .map((missing) => ({ name: missing.name, typeCode: RECORD_TYPE_CODES[missing.type] }));
  }

  private resolveService(instanceName: string): DiscoveredService | null {
    const [, instance, type] = INSTANCE_NAME.exec(instanceName) ?? [];
    const location = this.findRecords(instanceName, 'SRV')[0];
    if (instance === undefined || type === undefined || location === undefined) return null;
    const ips = this.findRecords(location.target, 'A').map(({ ip }) => ip);
    return {
      // Some responders split an instance name into several labels at its dots.
      name: splitName(instance).join('.'),
      type: normalizeName(type),
      host: location.target,
      ip: ips.includes(this.ip) ? this.ip : (ips[0] ?? this.ip),
      port: location.port,
      txt: parseTxtStrings(this.findRecords(instanceName, 'TXT')[0]?.strings),
    };
  }
}
