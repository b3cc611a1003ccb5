import type { DomainRecord } from '../../../../src/wire/whois';
import { parseDay } from '../dates';
import { cleanField, cleanList, parseHostName, selectOwner } from '../values';
import { findValue, selectFields, selectValues, type Field } from './fields';
import type { Section } from './labels';

/** Labels that describe a contact, and not the domain, when they stand in a contact's section. */
const CONTACT_LABEL = /^(state|estado|status|created|registered|changed|updated|last update)$/;

/** A registry's identifier for a contact, such as "mmr-171440" or "SEAG1084-NICAT". */
const CONTACT_HANDLE = /^(?=.*\d{2})[\w.:-]+$/;

function selectSection(fields: Field[], section: Section): Field[] {
  return fields.filter((field) => field.section === section);
}

function isOutsideContacts(field: Field): boolean {
  return field.section === null || field.section === 'domain';
}

export function findHostNames(text: string): string[] {
  return text.split(/[\s,;:"'()[\]]+/).flatMap((word) => parseHostName(word) ?? []);
}

export function readDomainName(fields: Field[]): string | null {
  const values = [
    ...selectValues(fields, 'domain'),
    ...selectValues(selectSection(fields, 'domain'), 'name'),
  ];
  return values.flatMap(findHostNames)[0] ?? null;
}

/** Where the registrar has both a name and a one-word handle, returns "Name (handle)". */
function readRegistrar(fields: Field[]): string | null {
  const [name, ...aliases] = cleanList([
    ...selectValues(selectSection(fields, 'registrar'), 'organization', 'name'),
    ...selectValues(fields, 'registrar').slice(0, 1),
  ]);
  if (name === undefined) return null;
  const handle = aliases.find((alias) => !alias.includes(' ') && !name.includes(alias));
  return cleanField(handle ? `${name} (${handle})` : name.replace(/ \( ?https?:.*\)$/, ''));
}

/** Returns the paragraph that describes the contact whose handle the domain names as its owner. */
function findOwnerContact(fields: Field[]): Field[] {
  const ownerHandles = new Set(selectValues(fields, 'ownerHandle', 'ownerOrHandle'));
  const handleField = selectFields(fields, 'handle').find(({ value }) => ownerHandles.has(value));
  return fields.filter(
    (field) =>
      field.paragraphIndex === handleField?.paragraphIndex && field.value !== handleField.value,
  );
}

function readOwnerCandidates(fields: Field[]): string[] {
  return [
    ...selectValues(fields, 'owner'),
    ...selectValues(selectSection(fields, 'owner'), 'organization', 'name'),
    ...selectValues(findOwnerContact(fields), 'organization', 'name'),
    ...selectValues(fields, 'ownerOrHandle', 'ownerContact'),
    ...selectValues(fields.filter(isOutsideContacts), 'organization', 'description'),
  ].filter((candidate) => !CONTACT_HANDLE.test(candidate));
}

function readNameServers(fields: Field[]): string[] {
  const domainName = readDomainName(fields);
  // Some registries write zone file lines, which start with the domain itself.
  const findServer = (text: string): string | null =>
    findHostNames(text).find((name) => name !== domainName) ?? null;
  return cleanList(
    selectFields(fields, 'nameServer').flatMap(({ value, isContinuation }) =>
      // Prose can follow the list, so a continuation line counts only by its first word.
      (isContinuation ? value.replace(/^\W+/, '').split(' ', 1) : value.split(',')).map(findServer),
    ),
  );
}

function readStatuses(fields: Field[]): string[] {
  return cleanList(
    selectFields(fields, 'status').flatMap(({ value }) =>
      value.replace(/ (\(|https?:|-+ ).*$/, '').split(/,| (?=(?:client|server)[A-Z])/),
    ),
  );
}

/** Third-level .jp domains give their expiry only in the status: "Connected (2030/09/30)". */
function parseStatusExpiry(status: string): string | null {
  return /^(Connected|Registered) \(/.test(status) ? parseDay(status) : null;
}

function parseDnssec(value: string): boolean | null {
  if (/^(unsigned|no|not|false|inactive|disabled)\b/i.test(value)) return false;
  return /^(signed|yes|true|active|enabled)/i.test(value) ? true : null;
}

export function readDomainRecord(fields: Field[]): DomainRecord {
  const domainFields = [
    ...fields.filter(isOutsideContacts),
    ...fields.filter((field) => !isOutsideContacts(field) && !CONTACT_LABEL.test(field.label)),
  ];
  return {
    kind: 'domain',
    registrar: readRegistrar(fields),
    ...selectOwner(readOwnerCandidates(fields)),
    createdOn: findValue(domainFields, 'createdOn', parseDay),
    updatedOn: findValue(domainFields, 'updatedOn', parseDay),
    expiresOn:
      findValue(domainFields, 'expiresOn', parseDay) ??
      findValue(domainFields, 'status', parseStatusExpiry),
    nameServers: readNameServers(fields),
    statuses: readStatuses(domainFields),
    isDnssecSigned: findValue(fields, 'dnssec', parseDnssec),
    abuseEmail: selectValues(fields, 'abuseEmail')[0] ?? null,
  };
}
