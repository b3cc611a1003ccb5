import { ROOT_NAME } from '../../net/dns/name';
import { getReverseName } from '../../net/dns/reverse';
import { parseServerChoice, type NamedServer } from '../../net/dns/server-choice';
import { describeHostUse, parseHost } from '../../net/host';
import { acceptValue, normalizeTypedText, rejectValue, type Parsed } from '../../net/parsed';
import type { FormEnvironment, FormValues, ParsedInput } from '../../runs/tool';
import { formatList, sanitizeLine } from '../../text/strings';
import { QUERY_TYPES, type QueryType } from './query-types';

export interface DnsParams {
  /** The ASCII name to ask for. */
  name: string;
  types: QueryType[];
  /** Null for the system's resolver. */
  server: NamedServer | null;
  serverLabel: string;
}

/** Takes what any host field takes, and also the root and a wildcard name. */
function parseTarget(typedText: string | undefined): Parsed<{ host: string; isIp: boolean }> {
  const text = normalizeTypedText(typedText);
  if (text === '') return rejectValue('Enter a domain name, like example.com.');
  if (text === ROOT_NAME) return acceptValue({ host: ROOT_NAME, isIp: false });
  if (!/^\*\.\w/.test(text)) return parseHost(text);
  // A valid label of the same length stands in for the asterisk while the name is validated.
  const parsed = parseHost(text.replace('*', '_'));
  return parsed.ok
    ? acceptValue({ ...parsed.value, host: parsed.value.host.replace(/^_\./, '*.') })
    : parsed;
}

function parseTypes(text: string | undefined): Parsed<QueryType[]> {
  const names: string[] =
    normalizeTypedText(text)
      .toUpperCase()
      .match(/[^\s,]+/g) ?? [];
  const unknownName = names.find((name) => !QUERY_TYPES.some((type) => type === name));
  if (unknownName !== undefined) {
    return rejectValue(
      `“${sanitizeLine(unknownName, 20)}” cannot be looked up. The types are ${formatList(QUERY_TYPES)}.`,
    );
  }
  if (names.length === 0) return rejectValue('Choose at least one record type.');
  return acceptValue(QUERY_TYPES.filter((type) => names.includes(type)));
}

export function parseInput(
  values: FormValues,
  { network }: FormEnvironment,
): ParsedInput<DnsParams> {
  const target = parseTarget(values.target);
  const types = parseTypes(values.types);
  const choice = parseServerChoice(values.server, network);
  if (!target.ok || !types.ok || !choice.ok) {
    return {
      ok: false,
      errors: { target: target.message, types: types.message, server: choice.message },
    };
  }
  const { host, isIp } = target.value;
  const { server, label: serverLabel } = choice.value;
  return {
    ok: true,
    params: isIp
      ? { name: getReverseName(host), types: ['PTR'], server, serverLabel }
      : { name: host, types: types.value, server, serverLabel },
    target: host,
    values: { target: host, types: types.value.join(','), server: choice.value.text },
    hosts: server ? [server.host] : [],
    notes: {
      target: isIp
        ? `Will look up the PTR record of ${host}`
        : describeHostUse(values.target, host),
      server: choice.value.note,
    },
  };
}
