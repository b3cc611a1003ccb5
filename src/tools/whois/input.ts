import { getIpRange, stripZone, type IpRange } from '../../net/address';
import { describeHostUse, formatHostBothWays, parseHost } from '../../net/host';
import { acceptValue, rejectValue, type Parsed } from '../../net/parsed';
import type { FormValues, ParsedInput } from '../../runs/tool';

export interface WhoisParams {
  /** An IP address or an ASCII name. The backend reduces a name to its registrable domain. */
  query: string;
}

const PRIVATE_ADDRESS = 'a private address, used inside many homes and offices';

const UNREGISTERED_RANGES: Partial<Record<IpRange, string>> = {
  private: PRIVATE_ADDRESS,
  uniqueLocal: PRIVATE_ADDRESS,
  carrierGradeNat: 'a shared address, used inside many providers’ networks',
  linkLocal: 'an address that devices give themselves on a local network',
  loopback: 'the address that every device uses for itself',
  multicast: 'a group address, shared by many devices',
  broadcast: 'the address for everything on a local network',
  unspecified: 'a placeholder for “no address”',
};

const LOCAL_NAME = /(^|\.)(local|localhost|localdomain|lan|home|internal|home\.arpa)$/;

function parseAddressQuery(ip: string): Parsed<string> {
  const address = stripZone(ip);
  const description = UNREGISTERED_RANGES[getIpRange(address)];
  return description === undefined
    ? acceptValue(address)
    : rejectValue(`This is ${description}, so it has no registered owner. Try a public address.`);
}

function parseNameQuery(name: string): Parsed<string> {
  if (LOCAL_NAME.test(name)) {
    return rejectValue(
      'This name works only on a local network, so it has no registered owner. Try a public domain.',
    );
  }
  return /\.[a-z][a-z\d-]*$/.test(name)
    ? acceptValue(name)
    : rejectValue('Enter the whole domain with its ending, like example.com.');
}

export function parseWhoisInput(values: FormValues): ParsedInput<WhoisParams> {
  if (!values.target?.trim()) {
    return { ok: false, errors: { target: 'Enter a domain or an IP address.' } };
  }
  const target = parseHost(values.target);
  if (!target.ok) return { ok: false, errors: { target: target.message } };
  const { host, isIp } = target.value;
  const parsedQuery = isIp ? parseAddressQuery(host) : parseNameQuery(host);
  if (!parsedQuery.ok) return { ok: false, errors: { target: parsedQuery.message } };

  const query = parsedQuery.value;
  const mayBeSubdomain = !isIp && query.split('.').length > 2;
  const note = mayBeSubdomain
    ? `Will look up the domain that ${formatHostBothWays(query)} belongs to`
    : describeHostUse(values.target, query);
  return {
    ok: true,
    params: { query },
    target: query,
    values: { target: query },
    notes: { target: note },
  };
}
