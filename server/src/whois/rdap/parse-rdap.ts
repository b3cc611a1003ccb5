import * as v from 'valibot';
import type { DomainRecord, NetworkRecord, WhoisRecord } from '../../../../src/wire/whois';
import { parseDay } from '../dates';
import { cleanField, cleanList, isRedactionNotice, parseHostName, selectOwner } from '../values';
import { rdapDocumentSchema, type RdapDocument, type RdapEntity } from './schema';

export type ParsedRdap =
  | {
      outcome: 'registered';
      record: WhoisRecord;
      /** Null for an IP network. */
      domainName: string | null;
      /** The URL of the registrar's copy of the record. */
      referral: string | null;
    }
  | { outcome: 'error'; errorCode: number }
  | { outcome: 'unrecognized' };

function findEntities(document: RdapDocument, role: string): RdapEntity[] {
  return document.entities.filter((entity) => entity.roles.includes(role));
}

function getProperty(entity: RdapEntity, name: string): string | null {
  return cleanField(entity.vcardArray.find((property) => property.name === name)?.value);
}

function findEventDay(document: RdapDocument, ...actions: string[]): string | null {
  const [event] = actions.flatMap((action) =>
    document.events.filter(({ eventAction }) => eventAction.toLowerCase() === action),
  );
  return parseDay(cleanField(event?.eventDate) ?? '');
}

function declaresOwnerRedacted(document: RdapDocument): boolean {
  const remarks = findEntities(document, 'registrant').flatMap((entity) => entity.remarks);
  return (
    remarks.some(({ title, type }) => isRedactionNotice(`${title} ${type}`)) ||
    document.redacted.some(({ name }) =>
      /^registrant (name|org)/i.test(name.type ?? name.description ?? ''),
    )
  );
}

function readOwnerNames(document: RdapDocument): (string | null)[] {
  return findEntities(document, 'registrant').flatMap((entity) =>
    // RIPE lists maintainer objects as registrants, named only by their handles.
    [getProperty(entity, 'org'), getProperty(entity, 'fn')].filter(
      (name) => name !== entity.handle,
    ),
  );
}

function readCommonFields(
  document: RdapDocument,
  ownerCandidates: (string | null)[],
): Omit<WhoisRecord, 'kind' | 'statuses'> {
  const { owner, isOwnerRedacted } = selectOwner(ownerCandidates);
  const abuseEmails = document.entities
    .flatMap((entity) => [entity, ...entity.entities])
    .filter((entity) => entity.roles.includes('abuse'))
    .map((entity) => getProperty(entity, 'email'));
  return {
    owner,
    isOwnerRedacted: isOwnerRedacted || (owner === null && declaresOwnerRedacted(document)),
    createdOn: findEventDay(document, 'registration'),
    updatedOn: findEventDay(document, 'last changed', 'last update'),
    abuseEmail: cleanList(abuseEmails)[0] ?? null,
  };
}

function readDomainRecord(document: RdapDocument): DomainRecord {
  const registrarNames = findEntities(document, 'registrar').flatMap((entity) => [
    getProperty(entity, 'fn'),
    getProperty(entity, 'org'),
  ]);
  return {
    kind: 'domain',
    ...readCommonFields(document, readOwnerNames(document)),
    registrar: cleanList(registrarNames)[0] ?? null,
    expiresOn: findEventDay(document, 'expiration', 'registrar expiration'),
    nameServers: cleanList(document.nameservers.map(({ ldhName }) => parseHostName(ldhName))),
    statuses: cleanList(document.status),
    isDnssecSigned: document.secureDNS?.delegationSigned ?? null,
  };
}

function readNetworkRecord(document: RdapDocument): NetworkRecord {
  // APNIC often names the holder only in a remark.
  const description = document.remarks.find(({ title }) => title === 'description')?.description[0];
  return {
    kind: 'network',
    ...readCommonFields(document, [...readOwnerNames(document), description ?? null]),
    networkName: cleanField(document.name),
    range: cleanField(`${document.startAddress} - ${document.endAddress}`),
    country: cleanField(document.country),
    statuses: cleanList([document.type]),
  };
}

function findReferral(document: RdapDocument): string | null {
  const link = document.links.find(
    ({ rel, type, href }) =>
      rel === 'related' && href.includes('/domain/') && (type === null || type.includes('json')),
  );
  return link?.href ?? null;
}

/** Reads an RFC 9083 domain, IP network or error response. */
export function parseRdap(json: unknown): ParsedRdap {
  const { success, output: document } = v.safeParse(rdapDocumentSchema, json);
  if (!success) return { outcome: 'unrecognized' };
  if (document.errorCode !== null) return { outcome: 'error', errorCode: document.errorCode };

  const domainName = parseHostName(document.ldhName ?? document.unicodeName ?? '');
  if (domainName !== null) {
    const record = readDomainRecord(document);
    return { outcome: 'registered', record, domainName, referral: findReferral(document) };
  }
  if (document.startAddress !== null && document.endAddress !== null) {
    return {
      outcome: 'registered',
      record: readNetworkRecord(document),
      domainName,
      referral: null,
    };
  }
  return { outcome: 'unrecognized' };
}
