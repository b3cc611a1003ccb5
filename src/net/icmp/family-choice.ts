import type { IpFamily } from '../../ports/network';
import { getIpFamily } from '../address';
import type { HostTarget } from '../host';
import { acceptValue, rejectValue, type Parsed } from '../parsed';

export const FAMILY_OPTIONS = [
  { value: 'auto', label: 'Automatic', family: null },
  { value: '4', label: 'IPv4', family: 4 },
  { value: '6', label: 'IPv6', family: 6 },
] as const;

/** Parses the address family to resolve `target` in. Null leaves the choice to the system. */
export function parseFamilyChoice(
  text: string | undefined,
  target: Parsed<HostTarget>,
): Parsed<IpFamily | null> {
  const option = FAMILY_OPTIONS.find(({ value }) => value === (text ?? 'auto'));
  if (!option) return rejectValue('Choose Automatic, IPv4 or IPv6.');
  const literalFamily = target.ok && target.value.isIp ? getIpFamily(target.value.host) : null;
  if (option.family !== null && literalFamily !== null && option.family !== literalFamily) {
    return rejectValue(
      `The host is an IPv${literalFamily} address. Choose Automatic or IPv${literalFamily}.`,
    );
  }
  return acceptValue(option.family);
}

/** The message and advice for a name that does not resolve in the chosen family. */
export function describeMissingFamily(family: IpFamily): [message: string, advice: string] {
  return [`No IPv${family} address for this name`, 'Check the spelling, or choose Automatic.'];
}
