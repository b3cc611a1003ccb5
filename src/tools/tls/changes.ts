import { getShortName, type CertificateFields } from '../../net/x509/certificate';
import type { Change, EndedRun } from '../../runs/tool';
import { formatList } from '../../text/strings';
import { formatDate } from '../../text/time';
import { formatPublicKey, formatSan, getCertificateTitle, VERDICT_TOPICS } from './labels';
import type { TlsInspection, TlsResult } from './result';

/** A shared certificate can gain or lose hundreds of names at once. */
const MAX_LISTED_NAMES = 5;

/** An unknown value on either side is not a change. */
function compareValues(label: string, previous: string | null, current: string | null): Change[] {
  if (previous === null || current === null || previous === current) return [];
  return [{ kind: 'changed', text: `${label}: ${current} (was ${previous})` }];
}

function subtractItems<Item>(
  items: Item[],
  others: Item[],
  getKey: (item: Item) => string,
): Item[] {
  const otherKeys = new Set(others.map(getKey));
  return items.filter((item) => !otherKeys.has(getKey(item)));
}

function describeNames(
  kind: Change['kind'],
  prefix: string,
  source: CertificateFields,
  other: CertificateFields,
): Change[] {
  const names = subtractItems(source.sans, other.sans, ({ value }) => value.toLowerCase()).map(
    formatSan,
  );
  if (names.length === 0) return [];
  const listedNames = names.slice(0, MAX_LISTED_NAMES);
  if (names.length > MAX_LISTED_NAMES) listedNames.push(`${names.length - MAX_LISTED_NAMES} more`);
  return [{ kind, text: `${prefix} ${formatList(listedNames)}` }];
}

function compareLeaves(
  { chain: [previousLeaf] }: TlsInspection,
  { chain: [currentLeaf] }: TlsInspection,
): Change[] {
  if (previousLeaf?.sha256 === currentLeaf?.sha256) return [];
  const previous = previousLeaf?.fields;
  const current = currentLeaf?.fields;
  if (!previous || !current) return [{ kind: 'changed', text: 'A different certificate' }];
  return [
    { kind: 'changed', text: 'A different certificate' },
    ...compareValues('Valid until', formatDate(previous.notAfter), formatDate(current.notAfter)),
    ...compareValues('Issuer', getShortName(previous.issuer), getShortName(current.issuer)),
    ...compareValues('Key', formatPublicKey(previous.key), formatPublicKey(current.key)),
    ...describeNames('added', 'Now covers', current, previous),
    ...describeNames('removed', 'No longer covers', previous, current),
  ];
}

function describeIssuers(
  kind: Change['kind'],
  prefix: string,
  source: TlsInspection,
  other: TlsInspection,
): Change[] {
  return subtractItems(source.chain.slice(1), other.chain.slice(1), ({ sha256 }) => sha256).map(
    (certificate) => ({ kind, text: `${prefix} “${getCertificateTitle(certificate)}”` }),
  );
}

function compareVerdicts(
  { verdicts: previous }: TlsInspection,
  { verdicts: current }: TlsInspection,
): Change[] {
  // Statuses are compared rather than labels, which count the days down.
  return VERDICT_TOPICS.filter(
    ({ key }) => previous[key].status !== current[key].status && current[key].status !== 'unknown',
  ).map(({ key, topic }) => ({ kind: 'changed', text: `${topic}: now “${current[key].label}”` }));
}

/** Ignores the address, timings and the order of names and issuers, which vary between runs. */
export function compareTlsRuns(
  { result: { inspection: previous } }: Pick<EndedRun<TlsResult>, 'result'>,
  { result: { inspection: current } }: Pick<EndedRun<TlsResult>, 'result'>,
): Change[] | null {
  if (!previous || !current) return null;
  return [
    ...compareVerdicts(previous, current),
    ...compareLeaves(previous, current),
    ...describeIssuers('added', 'The chain now includes', current, previous),
    ...describeIssuers('removed', 'The chain no longer includes', previous, current),
    ...compareValues('Version', previous.connection.tlsVersion, current.connection.tlsVersion),
    ...compareValues('Cipher', previous.connection.cipher, current.connection.cipher),
  ];
}
