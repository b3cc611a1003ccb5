import type { NetworkRecord } from '../../../../src/wire/whois';
import { parseDay } from '../dates';
import { cleanField, cleanList, selectOwner } from '../values';
import { findValue, selectFields, selectValues, type Field } from './fields';

const ORGANIZATION_HANDLE = /^ORG-\S+$/;
/** RIPE, APNIC and AFRINIC give the abuse contact in a comment. */
const ABUSE_COMMENT = /^% Abuse contact for .* is '(.+)'$/m;

export function readNetworkRecord(allFields: Field[], lines: string[]): NetworkRecord {
  // ARIN lists every enclosing network, the most specific one last.
  const rangeField = selectFields(allFields, 'range').findLast((field) => !field.isContinuation);
  const fields = rangeField ? allFields.slice(allFields.indexOf(rangeField)) : [];
  const ownerCandidates = selectValues(fields, 'organization', 'ownerOrHandle', 'description');
  const networkFields = fields.filter(
    (field) => field.paragraphIndex === rangeField?.paragraphIndex,
  );
  return {
    kind: 'network',
    networkName: selectValues(networkFields, 'networkName')[0] ?? null,
    range: rangeField?.value ?? null,
    country: selectValues(fields, 'country')[0] ?? null,
    ...selectOwner(ownerCandidates.filter((name) => !ORGANIZATION_HANDLE.test(name))),
    createdOn: findValue(networkFields, 'createdOn', parseDay),
    updatedOn: findValue(networkFields, 'updatedOn', parseDay),
    statuses: cleanList(selectValues(networkFields, 'status', 'networkType')),
    abuseEmail: cleanField(
      ABUSE_COMMENT.exec(lines.join('\n'))?.[1] ?? selectValues(fields, 'abuseEmail')[0],
    ),
  };
}
