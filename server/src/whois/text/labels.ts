/**
 * The labels that registries use, as regular expression sources over `normalizeLabel`'s output.
 * Within a list, an earlier label is preferred to a later one.
 */
const LABEL_SOURCES = {
  domain: [
    'domain( ?name)?( ascii)?',
    'complete domain name',
    'nom de domaine',
    '(nombre de )?dominio',
    'query',
    'ace',
  ],
  registrar: [
    '(sponsoring )?registrar (organi[sz]ation|company)( name)?',
    '(sponsoring |current |domain )?registr?ar( name| of record)?',
    'registration service provider',
    'authorized agency',
    'record maintained by',
    'registered (by|through)',
    'bureau d enregistrement',
    'registrar handle',
  ],
  createdOn: [
    '(domain |record |entry |first )?(creation|created?|registration|registered)( date| on| time| at)?',
    '(domain )?date ?(of )?(creation|created|registration|registered)',
    'domain name commencement date',
    '(domain record )?activat(ed|ion)( date| on)?',
    'reg ?date',
    'fecha de (creacion|registro|activacion)',
    'date de creation',
    'data de (criacao|registo|registro)',
    'assigned',
  ],
  expiresOn: [
    'registry expir(y|ation) date',
    '(domain |record )?(currently )?(expir(y|ation|e|es|ed)|exp)( date| on| time| at)?',
    '(registrar )?(registration )?expir(y|ation) date',
    'paid till',
    'valid(ity| until| till| to| date)',
    '(domain )?(date)?billed ?until',
    'renewal( date)?',
    'fecha de (vencimiento|expiracion|corte)',
    'date d expiration',
    'data de expiracao',
  ],
  updatedOn: [
    '(domain )?(record |entry )?(last )?(updated?|modified|modification|changed|edited)( date| on| time)?',
    'domain datelastmodified',
    'ultima actualizacion',
    'derniere modification',
  ],
  nameServer: [
    '(domain |current )?name ?servers?( information| in listed order| host ?name)?',
    '(domain |dns )?servers( in listed order)?',
    '(primary|secondary|third|fourth) (name ?)?(server|dns|ns)( hostname)?',
    'nserver',
    'ns( name)?',
    'dns( server)?',
    'host ?name',
    'servidor( ?es)? de nombres?( de dominio)?',
    'serveurs? (de noms?|dns)',
  ],
  status: ['(domain |registration |epp |query )?(status|state)', 'eppstatus', 'statut', 'estado'],
  dnssec: ['dnssec( signed| status)?', '(domain )?signed'],
  owner: [
    '(registrant|owner|(domain )?holder)( contact)? (org|organi[sz]ation|company)( ?name)?',
    '(registrant|owner|(domain )?holder) ?name',
  ],
  ownerContact: ['(registrant|owner|holder) contact( name)?'],
  /** Labels whose value is the owner's name at some registries, and a handle at others. */
  ownerOrHandle: [
    '(domain )?(registrant|owner|holder)',
    'holder of domain name',
    'titular',
    'titulaire',
  ],
  organization: ['(org|organi[sz]ation|organizacion|company)( english)?( ?name)?'],
  name: ['(full |contact )?name', 'person( ?name)?', 'contact', 'nom', 'nombre'],
  description: ['descr(iption)?'],
  handle: ['nic (hdl|handle)( br)?', 'contact( id)?', 'handle'],
  ownerHandle: ['(holder|owner) c', 'registrant (id|handle)'],
  abuseEmail: ['(registrar )?abuse (contact )?(e ?mail|mailbox)', 'orgabuseemail'],
  referral: ['(registrar )?whois( server)?', 'refer', 'referralserver'],
  range: ['netrange', 'inet6?num', 'ipv[46] address'],
  networkName: ['net(work )?name'],
  networkType: ['nettype'],
  country: ['country( code)?'],
};

/** Headings, and first labels of a paragraph, that say whose details follow. */
const SECTION_SOURCES = {
  domain: ['domain( information| details)?', 'relevant dates'],
  registrar: ['(sponsoring )?registrar( information| info| details)?'],
  owner: [
    '(domain )?(registrant|owner|holder)( contact)?( information| info| details)?',
    'holder of domain name',
    'organi[sz]ation( using domain name)?',
    'titular',
    'titulaire',
  ],
  contact: [
    '(registrar )?(admin|administrative|administrator|tech|technical|billing|zone|on ?site)( contacts?| c)?( information| info| details)?',
    'contacto?( administrativo| tecnico| de cobranza)?',
    'nic hdl( br)?',
    'person( ?name)?',
    'role',
    'reseller',
    'nsset',
    'keyset',
  ],
  /** Verisign lists host records whose names start with the domain before the domain's own. */
  host: ['server name'],
};

export type FieldKind = keyof typeof LABEL_SOURCES;
export type Section = keyof typeof SECTION_SOURCES;

function compileTable<Key extends string>(table: Record<Key, string[]>): [Key, RegExp][] {
  return (Object.keys(table) as Key[]).flatMap((key) =>
    table[key].map((source): [Key, RegExp] => [key, new RegExp(`^(?:${source})$`)]),
  );
}

const LABEL_PATTERNS = compileTable(LABEL_SOURCES);
const SECTION_PATTERNS = compileTable(SECTION_SOURCES);

/**
 * Reduces a label to unaccented lower-case words. It drops remarks in parentheses, a trailing
 * index ("Name Server 2") and the local-language half of "Estado / Status".
 */
export function normalizeLabel(text: string): string {
  return text
    .normalize('NFD')
    .toLowerCase()
    .replace(/\p{M}|\([^()]*\)/gu, '')
    .replace(/^.* \/ /, '')
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim()
    .replace(/ ?\d{1,2}$/, '');
}

export function getLabelPatterns(kind: FieldKind): RegExp[] {
  return LABEL_PATTERNS.filter(([key]) => key === kind).map(([, pattern]) => pattern);
}

export function findSection(label: string): Section | null {
  return SECTION_PATTERNS.find(([, pattern]) => pattern.test(label))?.[0] ?? null;
}

export function isKnownLabel(label: string): boolean {
  return findSection(label) !== null || LABEL_PATTERNS.some(([, pattern]) => pattern.test(label));
}
