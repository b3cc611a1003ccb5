import { ADDRESS_BITS, getIpFamily } from '../../net/address';
import { findIpv4Address, findLanLink } from '../../net/links';
import {
  acceptValue,
  normalizeTypedText,
  parseInteger,
  rejectValue,
  type Parsed,
} from '../../net/parsed';
import { parseSubnet, type Subnet } from '../../net/subnet';
import type { FormEnvironment, FormValues, ParsedInput } from '../../runs/tool';

export interface SubnetParams {
  subnet: Subnet;
  /** The prefix length of the smaller subnets to list; null for no split. */
  splitPrefixLength: number | null;
}

function formatTarget({ ip, prefixLength }: Subnet): string {
  return `${ip}/${prefixLength}`;
}

export function getDefaultValues({ network }: FormEnvironment): FormValues {
  const address = findIpv4Address(findLanLink(network));
  return { target: address ? formatTarget(address) : '', split: '' };
}

function parseSplit(typedText: string | undefined, subnet: Subnet): Parsed<number | null> {
  const text = normalizeTypedText(typedText).replace(/^\//, '');
  if (text === '') return acceptValue(null);
  const addressBits = ADDRESS_BITS[getIpFamily(subnet.ip)];
  if (subnet.prefixLength === addressBits) return rejectValue('A single address cannot be split.');
  return parseInteger(text, {
    min: subnet.prefixLength + 1,
    max: addressBits,
    subject: 'The new prefix',
  });
}

export function parseInput(values: FormValues): ParsedInput<SubnetParams> {
  const subnet = parseSubnet(values.target);
  if (!subnet.ok) return { ok: false, errors: { target: subnet.message } };
  const split = parseSplit(values.split, subnet.value);
  if (!split.ok) return { ok: false, errors: { split: split.message } };

  const target = formatTarget(subnet.value);
  return {
    ok: true,
    params: { subnet: subnet.value, splitPrefixLength: split.value },
    target,
    values: { target, split: String(split.value ?? '') },
    notes: { target: values.target?.trim() === target ? undefined : `Read as ${target}` },
  };
}
